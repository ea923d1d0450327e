import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

interface CardProps extends ViewProps {
  /** For the card that overlaps the header. */
  isRaised?: boolean;
  /** Removes the padding and the gap, for ListRows and Dividers. */
  isFlush?: boolean;
}

export function Card({ isRaised, isFlush, style, ...viewProps }: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      {...viewProps}
      style={[styles.card, isRaised && styles.raised, !isFlush && styles.padded, style]}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    raised: {
      borderRadius: radii.raisedCard,
      borderColor: colors.card,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    padded: { padding: spacing.lg, gap: spacing.lg },
  });
}
