import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/styles/metrics';
import { text } from '@/text';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { IconButton } from './IconButton';
import { useScreenLayout } from './useScreenLayout';

/** The header never scrolls away, so like a system navigation bar it grows less than the body. */
const MAX_HEADER_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** One or two IconButtons of variant `header`. */
  headerActions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, headerActions }: ScreenHeaderProps) {
  const { isLandscape, isNarrow, insets, sideMargin } = useScreenLayout();
  const textProps = {
    color: 'onHeader',
    numberOfLines: isLandscape ? 1 : 2,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
    style: styles.shrinking,
  } as const;
  return (
    <BrandGradient
      style={[
        styles.header,
        isLandscape ? styles.landscapeHeader : styles.portraitHeader,
        { paddingHorizontal: sideMargin },
        { paddingTop: insets.top + (isLandscape ? spacing.xs : spacing.md) },
      ]}
    >
      {onBack && (
        <IconButton
          variant="header"
          icon="chevron-back"
          label={text.common.back}
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, isLandscape && styles.landscapeTitles]}>
        <AppText
          role="heading"
          variant={onBack || isLandscape || isNarrow ? 'title' : 'screenTitle'}
          {...textProps}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerActions}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portraitHeader: {
    paddingBottom: sizes.headerOverlap + spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  landscapeHeader: { paddingBottom: spacing.xs },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  landscapeTitles: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
