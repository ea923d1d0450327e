import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';
import { ANIMATION_DURATION_MS } from '@/styles/metrics';
import type { ColorName } from '@/styles/theme';

import { OverlayLayer } from './OverlayLayer';

interface FullScreenOverlayProps {
  isVisible: boolean;
  onClose(): void;
  background?: ColorName;
  /** Mounted only while visible, edge to edge. A Screen fits here. */
  children: ReactNode;
}

export function FullScreenOverlay({
  isVisible,
  onClose,
  background = 'background',
  children,
}: FullScreenOverlayProps) {
  const { colors } = useTheme();
  if (!isVisible) return null;
  return (
    <OverlayLayer onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={{ flex: 1, backgroundColor: colors[background] }}
      >
        {children}
      </Animated.View>
    </OverlayLayer>
  );
}
