import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/styles/metrics';

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 12;
const SWIPE_DISTANCE = 80;
/** A flick counts with the distance that its velocity covers in this time. */
const PROJECTION_SECONDS = 0.1;
const END_RESISTANCE = 0.2;
/** The strip at the left edge that belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface PageSwiperProps {
  /** The current page's index among the visible pages. */
  position: number;
  pageCount: number;
  isLocked: boolean;
  onSwipe(position: number): void;
  /** The current page alone, so a form's cost does not grow with its page count. */
  children: ReactNode;
}

export function PageSwiper({ position, pageCount, isLocked, onSwipe, children }: PageSwiperProps) {
  const { width } = useWindowDimensions();
  const translation = useSharedValue(0);
  const previousPosition = useRef(position);

  useLayoutEffect(() => {
    const direction = Math.sign(position - previousPosition.current);
    previousPosition.current = position;
    if (direction === 0) return;
    translation.set((direction * width) / 2);
    translation.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [position, width, translation]);

  const gesture = Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(pageCount > 1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onUpdate(({ translationX }) => {
      const hasNeighbour = translationX < 0 ? position < pageCount - 1 : position > 0;
      translation.set(translationX * (hasNeighbour ? 1 : END_RESISTANCE));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const target = position - Math.sign(distance);
      const isSwipe = isCompleted && Math.abs(distance) > SWIPE_DISTANCE;
      if (isSwipe && target >= 0 && target < pageCount) scheduleOnRN(onSwipe, target);
      else translation.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  const pageStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(translation.get()) / width),
    transform: [{ translateX: translation.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.viewport, isLocked && styles.locked]}>
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  locked: { pointerEvents: 'none' },
  page: { flex: 1 },
});
