import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition, type FlatListPropsWithLayout } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, spacing } from '@/styles/metrics';

import { useScreenContentStyle } from './useScreenLayout';

/** Mounts the rows of this many screen heights, however long the list is. */
const WINDOW_SIZE = 7;
const INITIAL_ROW_COUNT = 12;
const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface ScreenListProps<Item> extends FlatListPropsWithLayout<Item> {
  /** Leaves room under the last row for the tab bar or a FloatingButton. */
  hasFloatingControl?: boolean;
  /** Cards above the rows. Takes no room when they render nothing. */
  header?: ReactNode;
}

/** A Screen's body as a virtualised list of cards. */
export function ScreenList<Item>({
  hasFloatingControl,
  header,
  ...listProps
}: ScreenListProps<Item>) {
  const contentStyle = useScreenContentStyle({ hasFloatingControl });
  return (
    <Animated.FlatList
      itemLayoutAnimation={ROW_TRANSITION}
      windowSize={WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      // Android's default detaches rows natively, also while Reanimated animates them.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View />
        </View>
      }
      ListHeaderComponentStyle={styles.headerCell}
      {...listProps}
    />
  );
}

// The cell cancels the list's gap, and the header's last, empty view restores it after any content.
const styles = StyleSheet.create({
  headerCell: { marginBottom: -spacing.md },
  header: { gap: spacing.md },
});
