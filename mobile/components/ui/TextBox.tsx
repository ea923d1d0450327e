import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { sizes, spacing } from '@/styles/metrics';
import { MAX_FONT_SCALE, typography } from '@/styles/typography';

import { Icon, type IconName } from './Icon';
import { useInputFrameStyle } from './useInputFrameStyle';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leadingIcon?: IconName;
  /** Usually an IconButton. */
  trailing?: ReactNode;
}

/** A framed TextInput without a visible label; give it an `aria-label`. */
export function TextBox({ hasError, leadingIcon, trailing, style, ...inputProps }: TextBoxProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused, hasError, isReadOnly: inputProps.readOnly });
  return (
    <View style={frameStyle}>
      {leadingIcon && (
        <View style={styles.leadingIcon}>
          <Icon name={leadingIcon} size={20} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disableFullscreenUI
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  leadingIcon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
