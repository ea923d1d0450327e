import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning for a screen reader. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
