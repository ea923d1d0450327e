import { StyleSheet } from 'react-native';

import { useStyles } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

import { Button, type ButtonProps } from './Button';
import { FloatingAnchor } from './FloatingAnchor';

/** The screen's main action. Render it after the list, which needs `hasFloatingControl`. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const styles = useStyles(createStyles);
  return (
    <FloatingAnchor alignItems="flex-end">
      <Button {...props} style={styles.button} />
    </FloatingAnchor>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: {
      paddingHorizontal: spacing.xl,
      borderRadius: radii.round,
      boxShadow: `0 6px 16px ${colors.floatingShadow}`,
    },
  });
}
