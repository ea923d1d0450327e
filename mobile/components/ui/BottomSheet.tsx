import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { useStyles } from '@/context/ThemeContext';
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';
import { text } from '@/text';

import { AppText } from './AppText';
import { OverlayLayer } from './OverlayLayer';
import { useScreenLayout } from './useScreenLayout';
import { useSheetDrag } from './useSheetDrag';

interface SheetPanelProps {
  onClose(): void;
  title?: string;
  /** Mounted only while visible, inside a ScrollView, so they cannot hold a virtualised list. */
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }) {
  if (!isVisible) return null;
  return (
    <OverlayLayer onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </OverlayLayer>
  );
}

function SheetPanel({ onClose, title, children }: SheetPanelProps) {
  const styles = useStyles(createStyles);
  const { insets, bottomMargin } = useScreenLayout();
  const { gesture, dragStyle } = useSheetDrag(onClose);
  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={text.common.dismiss}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.anchor, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={styles.frame}
        >
          <Animated.View style={[styles.panel, dragStyle]}>
            <GestureDetector gesture={gesture}>
              <View collapsable={false} style={styles.dragArea}>
                <View style={styles.handle} />
                {title ? (
                  <AppText role="heading" variant="title" isCentered numberOfLines={2}>
                    {title}
                  </AppText>
                ) : null}
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: bottomMargin + spacing.xs }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    anchor: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    frame: { flexShrink: 1, width: '100%', maxWidth: sizes.maxSheetWidth },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    dragArea: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      borderRadius: radii.round,
      backgroundColor: colors.inputBorder,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  });
}
