import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { text } from '@/text';

import { styles } from './Capture.styles';

interface CaptureActionsProps {
  label: string;
  onRemove(): void;
  replaceAction?: ButtonProps;
}

/** The links under a filled capture field. */
export function CaptureActions({ label, onRemove, replaceAction }: CaptureActionsProps) {
  return (
    <View style={styles.actions}>
      <Button
        variant="plain"
        color="secondaryText"
        label={text.capture.remove}
        accessibilityLabel={text.capture.fieldAction(text.capture.remove, label)}
        onPress={onRemove}
      />
      {replaceAction && (
        <Button
          variant="plain"
          accessibilityLabel={text.capture.fieldAction(replaceAction.label, label)}
          {...replaceAction}
        />
      )}
    </View>
  );
}
