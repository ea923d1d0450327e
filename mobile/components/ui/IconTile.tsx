import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { toneColors, type Tone } from '@/styles/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'success', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const { fill, text } = toneColors[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
