import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

/** A sub form looks like one card, but each part is a list item and draws its own share of it. */
export function createSubFormStyles({ colors }: Theme) {
  const side = {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
  return StyleSheet.create({
    header: { marginTop: spacing.md, marginBottom: spacing.md },
    cardPart: { ...side, paddingHorizontal: 14 },
    firstPart: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastPart: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
    rowText: { flex: 1, gap: 2 },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    amount: { maxWidth: '45%', textAlign: 'right' },
    shrinking: { flexShrink: 1 },
    totals: { marginHorizontal: -spacing.sm, marginTop: spacing.xs },
  });
}
