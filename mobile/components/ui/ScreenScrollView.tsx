import type { ComponentProps } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/styles/metrics';

import { useScreenContentStyle, useScreenLayout } from './useScreenLayout';

/** Room between the caret and the keyboard for a field's border and error line. */
const FIELD_CLEARANCE = 48;
const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** A Screen's scrolling body. Keeps the focused input above the keyboard and the footer. */
export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: ScreenScrollViewProps) {
  const { isLandscape } = useScreenLayout();
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={isLandscape ? spacing.xxl : FIELD_CLEARANCE + FOOTER_HEIGHT}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
