import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useStyles } from '@/context/ThemeContext';
import { sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScreenLayout } from './useScreenLayout';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays above the scrolling body. Its first child overlaps the header. */
  pinned?: ReactNode;
  /** Laid out as a row. In portrait it rides on the keyboard; landscape has no room for that. */
  footer?: ReactNode;
  /** Fills the body edge to edge. Without `pinned`, its first card overlaps the header. */
  children: ReactNode;
}

export function Screen({ pinned, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles(createStyles);
  const { isLandscape, sideMargin, bottomMargin } = useScreenLayout();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, { marginTop: isLandscape ? spacing.sm : -sizes.headerOverlap }]}>
        {pinned ? (
          <View style={[styles.pinned, { paddingHorizontal: sideMargin }]}>{pinned}</View>
        ) : null}
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView enabled={!isLandscape} offset={{ opened: bottomMargin - spacing.md }}>
          <View
            style={[
              styles.footer,
              isLandscape && styles.landscapeFooter,
              { paddingHorizontal: sideMargin, paddingBottom: bottomMargin },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    pinned: { gap: spacing.md, paddingBottom: spacing.md },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    landscapeFooter: { paddingTop: spacing.sm },
  });
}
