import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/styles/metrics';

export const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  centered: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  dashed: { borderStyle: 'dashed' },
  emptyRow: { paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginRight: -spacing.sm,
  },
  image: { flex: 1, alignSelf: 'stretch', borderRadius: radii.input - 1 },
  viewer: { flex: 1, justifyContent: 'center' },
  viewerSignature: { width: '100%', maxHeight: '100%', aspectRatio: 2 },
  locationBox: { gap: spacing.md, padding: spacing.sm, paddingRight: spacing.lg },
  locationTexts: { flex: 1 },
});
