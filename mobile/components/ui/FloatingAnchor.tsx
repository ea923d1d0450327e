import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from './useScreenLayout';

interface FloatingAnchorProps {
  alignItems: 'center' | 'flex-end';
  children: ReactNode;
}

/** Holds a control above the bottom of the screen, and lets touches beside it through. */
export function FloatingAnchor({ alignItems, children }: FloatingAnchorProps) {
  const { sideMargin, bottomMargin } = useScreenLayout();
  const position = { left: sideMargin, right: sideMargin, bottom: bottomMargin };
  return <View style={[styles.anchor, position, { alignItems }]}>{children}</View>;
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', pointerEvents: 'box-none' } });
