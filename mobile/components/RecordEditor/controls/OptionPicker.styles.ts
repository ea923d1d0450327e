import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';
import { fontFamilies, typography } from '@/styles/typography';

export function createOptionPickerStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { flex: 1 },
    hiddenButton: { display: 'none' },
    card: {
      position: 'relative',
      top: 0,
      flex: 1,
      maxHeight: '100%',
      borderRadius: radii.raisedCard,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    searchRow: { padding: spacing.md, borderBottomColor: colors.border },
    searchInput: {
      minWidth: 0,
      minHeight: sizes.input,
      paddingHorizontal: 14,
      borderRadius: radii.input,
      borderColor: colors.inputBorder,
      outlineColor: colors.accent,
      backgroundColor: colors.inputFill,
      color: colors.text,
    },
    text: { ...typography.input, color: colors.text },
    option: {
      height: 'auto',
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    selectedOption: { backgroundColor: colors.successFill },
    selectedText: { fontFamily: fontFamilies.semiBold, color: colors.successText },
    separator: { marginHorizontal: spacing.lg, backgroundColor: colors.border },
    message: { ...typography.body, textAlign: 'center', color: colors.secondaryText },
  });
}
