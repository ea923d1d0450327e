import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

/** In points; the PNG has the screen's density. It fits under the canvas of a 320-wide phone. */
export const EXPORT_SIZE = { width: 280, height: 112 };

export function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    body: { flex: 1, marginBottom: spacing.md },
    exportView: {
      ...EXPORT_SIZE,
      position: 'absolute',
      top: radii.raisedCard,
      alignSelf: 'center',
      backgroundColor: colors.paper,
    },
    canvas: {
      flex: 1,
      borderRadius: radii.raisedCard,
      backgroundColor: colors.paper,
      boxShadow: `0 2px 8px ${colors.shadow}`,
      userSelect: 'none',
    },
    // Touches then target the canvas, and their coordinates are relative to it.
    drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    guide: {
      position: 'absolute',
      top: '68%',
      left: spacing.xxl,
      right: spacing.xxl,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.ink,
      opacity: 0.7,
    },
    clearButton: { flex: 1 },
    doneButton: { flex: 2 },
  });
}
