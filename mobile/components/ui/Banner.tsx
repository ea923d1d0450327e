import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import { toneColors, type Tone } from '@/styles/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** Bold, before the message. If set, it alone is announced, so `message` may count down. */
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { fill, text } = toneColors[tone];
  useAnnouncement(title ?? message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.content}>
        <Icon name={icon} size={20} color={text} />
        <AppText variant="detail" color={text} style={styles.message}>
          {title && (
            <AppText variant="label" color={text}>
              {title}
            </AppText>
          )}
          {title ? ` · ${message}` : message}
        </AppText>
      </View>
      {action && <Button variant="plain" color={text} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.input,
  },
  content: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
});
