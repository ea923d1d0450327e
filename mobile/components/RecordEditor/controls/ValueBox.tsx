import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useInputFrameStyle } from '@/components/ui/useInputFrameStyle';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

interface ValueBoxProps {
  label: string;
  value: string;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  /** Opens a picker. Without it the box is read-only. */
  onPress?(): void;
}

/** A value in the frame of an input. */
export function ValueBox({ label, value, placeholder, icon, hasError, onPress }: ValueBoxProps) {
  const frameStyle = [useInputFrameStyle({ hasError, isReadOnly: !onPress }), styles.box];
  const accessibility = {
    'aria-label': label,
    'aria-valuetext': value || text.editor.controls.notSet,
  };
  const content = (
    <>
      <AppText variant="input" color={value ? 'text' : 'secondaryText'} style={styles.value}>
        {value || (onPress && placeholder)}
      </AppText>
      {icon && <Icon name={icon} size={20} />}
    </>
  );
  return onPress ? (
    <Touchable {...accessibility} onPress={onPress} style={frameStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...accessibility} style={frameStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  value: { flex: 1 },
});
