import { StyleSheet } from 'react-native';

import { BlockedBanner } from '@/components/Lock/BlockedBanner';
import { PasswordField } from '@/components/Lock/PasswordField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/store/passwordHash';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { usePasswordForm, type PasswordAction } from './usePasswordForm';

export function PasswordForm({ action, onClose }: { action: PasswordAction; onClose(): void }) {
  const { check, setFocus, submit, ...form } = usePasswordForm(action, onClose);
  const { title, message } = text.settings.passwordActions[action];
  const isRemoval = action === 'remove';

  return (
    <>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {check.isBlocked && <BlockedBanner secondsLeft={check.blockedSeconds} />}
      {action !== 'set' && (
        <PasswordField
          label={text.settings.currentPassword}
          returnKeyType={isRemoval ? 'done' : 'next'}
          onSubmitEditing={isRemoval ? submit : () => setFocus('password')}
          {...check.fieldProps}
        />
      )}
      {!isRemoval && (
        <>
          <PasswordField
            label={text.settings.newPassword}
            hint={text.settings.passwordLengthHint(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('repetition')}
            {...form.passwordProps}
          />
          <PasswordField
            label={text.settings.repeatPassword}
            returnKeyType="done"
            onSubmitEditing={submit}
            {...form.repetitionProps}
          />
        </>
      )}
      <Button
        label={title}
        variant={isRemoval ? 'danger' : 'primary'}
        isBusy={form.isSubmitting}
        isDisabled={check.isBlocked}
        onPress={submit}
        style={styles.submitButton}
      />
      <Button label={text.common.cancel} variant="secondary" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ submitButton: { marginTop: spacing.sm } });
