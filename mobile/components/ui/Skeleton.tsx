import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import { text } from '@/text';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing block. */
export function Skeleton({ width = '100%', height = 14, radius = radii.tag }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View style={[shape, pulseStyle]} />;
}

/** Cards in the shape of list rows, which a screen reader reads as "Loading". */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label={text.common.loading} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width="40%" height={16} />
          <Skeleton width="75%" />
          <Skeleton width="55%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md }, row: { gap: spacing.sm } });
