import { useState, type ComponentProps } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { text } from '@/text';

export function PasswordField(fieldProps: ComponentProps<typeof TextField>) {
  const [isRevealed, setRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? text.lock.hidePassword : text.lock.showPassword}
          isDisabled={fieldProps.readOnly}
          onPress={() => setRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
