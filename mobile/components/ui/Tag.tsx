import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import { toneColors, type Tone } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'neutral' }: TagProps) {
  const { colors } = useTheme();
  const { fill, text } = toneColors[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="tag" color={text} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** A row of Tags that wraps. */
export function TagRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
