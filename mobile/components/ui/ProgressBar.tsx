import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useStyles } from '@/context/ThemeContext';
import { radii } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: { height: 8, borderRadius: radii.round, backgroundColor: colors.fill },
    fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
  });
}
