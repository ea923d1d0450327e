import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { ColorName } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'fill', text: 'text' },
  danger: { fill: 'danger', text: 'onDanger' },
  outline: { fill: 'transparent', text: 'accent' },
  plain: { fill: 'transparent', text: 'accent' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Replaces the variant's text and outline colour. */
  color?: ColorName;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = VARIANT_COLORS[variant].text,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[VARIANT_COLORS[variant].fill] },
        variant === 'outline' && { borderWidth: 1.5, borderColor: colors[color] },
        variant === 'plain' && styles.plain,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={variant === 'plain' ? 'label' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  plain: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
