import type { ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { radii, sizes } from '@/styles/metrics';

interface InputFrameState {
  isFocused?: boolean;
  hasError?: boolean;
  isReadOnly?: boolean;
}

/** The box of a text input, and of a control that looks like one. */
export function useInputFrameStyle({
  isFocused,
  hasError,
  isReadOnly,
}: InputFrameState): ViewStyle {
  const { colors } = useTheme();
  const restingColor = isReadOnly ? colors.border : colors.inputBorder;
  const highlightColor = hasError ? colors.errorText : colors.accent;
  const isHighlighted = hasError || isFocused;
  return {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: isHighlighted ? highlightColor : restingColor,
    // An outline thickens the border without moving the content.
    outlineStyle: 'solid',
    outlineWidth: isHighlighted ? 1 : 0,
    outlineColor: highlightColor,
    backgroundColor: isReadOnly ? colors.fill : colors.inputFill,
  };
}
