import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { radii, spacing } from '@/styles/metrics';
import { toneColors, type Tone } from '@/styles/theme';

interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** Reveals `actions` on a swipe to the left. The caller also offers them without a swipe. */
export function SwipeableRow({
  actions,
  children,
}: {
  actions: SwipeAction[];
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          {actions.map(({ label, icon, tone, onPress }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors[toneColors[tone].fill] }]}
            >
              <Icon name={icon} color={toneColors[tone].text} />
              <AppText variant="tag" color={toneColors[tone].text}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
