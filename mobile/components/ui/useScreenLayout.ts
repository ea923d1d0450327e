import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/styles/metrics';

// In points divided by the font scale, so large text makes any phone narrow and short.
const NARROW_WIDTH = 370;
const SHORT_HEIGHT = 560;

/** The inset on iOS includes a gap above the home indicator. Android's ends at the navigation bar. */
function getBottomMargin(bottomInset: number): number {
  return Platform.OS === 'android' ? bottomInset + spacing.md : Math.max(bottomInset, spacing.md);
}

/** Follows rotation. `sideMargin` clears the notch and centres the content on a tablet. */
export function useScreenLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const maxWidth = isLandscape ? sizes.maxLandscapeContentWidth : sizes.maxPortraitContentWidth;
  const safeMargin = Math.max(insets.left, insets.right) + sizes.screenMargin;
  return {
    isLandscape,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    insets,
    sideMargin: Math.max(safeMargin, (width - maxWidth) / 2),
    bottomMargin: getBottomMargin(insets.bottom),
  };
}

/** The contentContainerStyle of a screen's scroll view or list. */
export function useScreenContentStyle({ hasFloatingControl = false } = {}) {
  const { sideMargin, bottomMargin } = useScreenLayout();
  const floatingHeight = hasFloatingControl ? sizes.tabBar + spacing.lg : 0;
  return {
    gap: spacing.md,
    paddingHorizontal: sideMargin,
    paddingBottom: bottomMargin + floatingHeight + spacing.sm,
  };
}
