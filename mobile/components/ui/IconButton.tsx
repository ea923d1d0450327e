import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { radii, sizes } from '@/styles/metrics';
import type { ColorName } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { fill: 'transparent', icon: 'secondaryText', radius: radii.round },
  filled: { fill: 'fill', icon: 'text', radius: radii.button },
  tinted: { fill: 'successFill', icon: 'successText', radius: radii.input },
  header: { fill: 'headerButton', icon: 'onHeader', radius: radii.round },
  viewfinder: { fill: 'viewfinderButton', icon: 'onViewfinder', radius: radii.round },
} satisfies Record<string, { fill: ColorName; icon: ColorName; radius: number }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].icon,
  size = sizes.touchTarget,
  isDisabled,
  isSelected,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, radius } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.92}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: radius, backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
