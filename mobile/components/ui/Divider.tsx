import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/styles/metrics';

/** `isInset` adds the side margin that a flush Card lacks. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  const { colors } = useTheme();
  const marginHorizontal = isInset ? spacing.lg : 0;
  return <View style={{ height: 1, marginHorizontal, backgroundColor: colors.border }} />;
}
