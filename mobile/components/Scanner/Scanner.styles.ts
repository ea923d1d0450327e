import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

const FRAME_SIZE = 264;
const CORNER_SIZE = 48;
const CORNER_WIDTH = 4;
const CORNER_RADIUS = radii.header;
/** Wider than any screen, so that the frame's outline dims everything around it. */
const SHADE_SPREAD = 1400;

export function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    body: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
    frame: {
      flexShrink: 1,
      width: FRAME_SIZE,
      height: FRAME_SIZE,
      borderRadius: CORNER_RADIUS,
      outlineStyle: 'solid',
      outlineWidth: SHADE_SPREAD,
      outlineColor: colors.viewfinderButton,
    },
    corner: {
      position: 'absolute',
      width: CORNER_SIZE,
      height: CORNER_SIZE,
      borderTopWidth: CORNER_WIDTH,
      borderLeftWidth: CORNER_WIDTH,
      borderTopLeftRadius: CORNER_RADIUS,
      borderColor: colors.brandHighlight,
    },
    topLeft: { top: 0, left: 0 },
    topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
    bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
    bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
    message: { width: '100%', maxWidth: 400, minHeight: 64 },
    hint: {
      alignSelf: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.viewfinderButton,
    },
  });
}
