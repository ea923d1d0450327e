import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

/** Rowpad's mark: three rows on a pad. */
export function Emblem({ size = 88 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 88 88" aria-hidden>
      <Rect width={88} height={88} rx={26} fill={colors.paper} />
      <Rect x={20} y={24} width={48} height={9} rx={4.5} fill={colors.brandMark} />
      <Rect x={20} y={40} width={36} height={9} rx={4.5} fill={colors.brandHighlight} />
      <Rect x={20} y={56} width={20} height={9} rx={4.5} fill={colors.brandMark} />
    </Svg>
  );
}
