import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useStyles } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { ToastTone } from './showToast';
import { useScreenLayout } from './useScreenLayout';

const TONE_ICONS: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
};

const TOAST_CONFIG = Object.fromEntries(
  Object.keys(TONE_ICONS).map((tone) => [
    tone,
    (params: ToastConfigParams<unknown>) => <ToastCard {...params} tone={tone as ToastTone} />,
  ]),
);

export function ToastHost() {
  const { insets } = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

function ToastCard({
  tone,
  text1: title,
  text2: message,
  isVisible,
  hide,
}: ToastConfigParams<unknown> & { tone: ToastTone }) {
  const styles = useStyles(createStyles);
  if (!title) return null;
  return (
    <Pressable
      testID="toast"
      role="alert"
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={styles.card}
    >
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={40} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      width: '92%',
      maxWidth: sizes.maxSheetWidth,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 6px 16px ${colors.floatingShadow}`,
    },
    texts: { flex: 1 },
  });
}
