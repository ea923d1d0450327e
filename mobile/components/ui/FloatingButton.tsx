import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

import { Button, type ButtonProps } from './Button';
import { useScreenLayout } from './useScreenLayout';

/** The screen's main action. Render it after the list, which needs `hasFloatingControl`. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const styles = useStyles(createStyles);
  const { sideMargin, bottomMargin } = useScreenLayout();
  return (
    <View style={[styles.anchor, { marginHorizontal: sideMargin, bottom: bottomMargin }]}>
      <Button {...props} style={styles.button} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'flex-end',
      pointerEvents: 'box-none',
    },
    button: {
      paddingHorizontal: spacing.xl,
      borderRadius: radii.round,
      boxShadow: `0 6px 16px ${colors.floatingShadow}`,
    },
  });
}
