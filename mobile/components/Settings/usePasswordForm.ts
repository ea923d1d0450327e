import { useController, useForm } from 'react-hook-form';

import { usePasswordCheck } from '@/components/Lock/usePasswordCheck';
import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useLock } from '@/context/SettingsContext';
import { hasValidLength, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/store/passwordHash';
import { text } from '@/text';

export type PasswordAction = 'set' | 'change' | 'remove';

const LENGTH_ERROR = text.settings.passwordLengthError(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);

export function usePasswordForm(action: PasswordAction, onDone: () => void) {
  const setPassword = useLock((lock) => lock.setPassword);
  const removePassword = useLock((lock) => lock.removePassword);
  const check = usePasswordCheck();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { password: '', repetition: '' },
  });
  const password = useController({
    control,
    name: 'password',
    rules: { validate: (value) => action === 'remove' || hasValidLength(value) || LENGTH_ERROR },
  });
  const repetition = useController({
    control,
    name: 'repetition',
    rules: { validate: (value, all) => value === all.password || text.settings.passwordsDiffer },
  });

  async function applyAction(values: { password: string }) {
    if (action !== 'set' && !(await check.verifyPassword())) return;
    const command = action === 'remove' ? removePassword : () => setPassword(values.password);
    if (!(await runStorageCommand(command))) return;
    showToast('success', text.settings.passwordActions[action].result);
    onDone();
  }

  function getFieldProps({ field, fieldState }: typeof password | typeof repetition) {
    const error = fieldState.error?.message;
    return { ref: field.ref, value: field.value, onChangeText: field.onChange, error };
  }

  return {
    check,
    passwordProps: getFieldProps(password),
    repetitionProps: getFieldProps(repetition),
    isSubmitting: formState.isSubmitting,
    setFocus,
    submit: () => void handleSubmit(applyAction)(),
  };
}
