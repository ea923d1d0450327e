import { useController, useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { text } from '@/text';

interface TextPromptProps {
  label: string;
  hint?: string;
  initialValue: string;
  inputProps?: TextInputProps;
  /** Resolves with a message to refuse the value, or with nothing to close the sheet. */
  onSubmit(value: string): Promise<string | undefined>;
  onClose(): void;
}

/** A sheet that edits one text. Visible while mounted. */
export function TextPromptSheet({ title, ...promptProps }: TextPromptProps & { title: string }) {
  return (
    <BottomSheet isVisible title={title} onClose={promptProps.onClose}>
      <TextPrompt {...promptProps} />
    </BottomSheet>
  );
}

function TextPrompt({ label, hint, initialValue, inputProps, onSubmit, onClose }: TextPromptProps) {
  const form = useForm({ defaultValues: { value: initialValue } });
  const { field, fieldState } = useController({ control: form.control, name: 'value' });
  const submit = form.handleSubmit(async ({ value }) => {
    const message = await onSubmit(value);
    if (message) form.setError('value', { message });
    else onClose();
  });
  return (
    <>
      <TextField
        {...inputProps}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={text.common.save}
        isBusy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
      <Button label={text.common.cancel} variant="secondary" onPress={onClose} />
    </>
  );
}
