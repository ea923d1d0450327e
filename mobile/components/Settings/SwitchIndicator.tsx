import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import { ANIMATION_DURATION_MS, radii } from '@/styles/metrics';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws a switch. Its parent takes the press and carries the role. */
export function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }) {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS });
    return { transform: [{ translateX }] };
  });
  const offColor = isDisabled ? colors.border : colors.secondaryText;

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : offColor }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.card }, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
});
