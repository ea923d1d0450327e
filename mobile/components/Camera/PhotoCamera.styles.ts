import { StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

const SHUTTER_SIZE = 62;
const SENSOR_ASPECT_RATIO = 4 / 3;

/** The largest centred box of the sensor's shape. iOS crops a photo to its viewfinder's shape. */
export function getViewfinderStyle({
  width,
  height,
}: {
  width: number;
  height: number;
}): ViewStyle {
  const aspectRatio = width > height ? SENSOR_ASPECT_RATIO : 1 / SENSOR_ASPECT_RATIO;
  return { width: Math.min(width, height * aspectRatio), aspectRatio, margin: 'auto' };
}

export function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    portraitShutterArea: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.xxl,
    },
    landscapeShutterArea: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingBottom: sizes.touchTarget,
    },
    shutterRing: {
      padding: spacing.xs,
      borderWidth: 4,
      borderColor: colors.onViewfinder,
      borderRadius: radii.round,
      backgroundColor: colors.viewfinderButton,
    },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.onViewfinder,
    },
    reviewPanel: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: sizes.maxSheetWidth,
      marginTop: 'auto',
      gap: spacing.md,
    },
    reviewActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    reviewAction: { flexGrow: 1 },
  });
}
