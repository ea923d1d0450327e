import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Moves a sheet with a downward drag, and calls `onDismiss` after a long or fast one. */
export function useSheetDrag(onDismiss: () => void) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      offset.set(withTiming(0));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}
