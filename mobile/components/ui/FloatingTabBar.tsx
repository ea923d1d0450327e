import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useStyles, useTheme } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

import { AppText } from './AppText';
import { FloatingAnchor } from './FloatingAnchor';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export interface TabItem {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  badge?: { count: number; description: string };
}

interface FloatingTabBarProps extends BottomTabBarProps {
  /** By route name. */
  items: Record<string, TabItem>;
}

export function FloatingTabBar({ state, navigation, items }: FloatingTabBarProps) {
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const { haptics } = useServices();
  return (
    <FloatingAnchor alignItems="center">
      <View style={styles.shadow}>
        <BlurView tint={isDark ? 'dark' : 'light'} style={styles.blur}>
          <View role="tablist" style={styles.bar}>
            {Object.entries(items).map(([routeName, item]) => (
              <TabButton
                key={routeName}
                item={item}
                isSelected={state.routes[state.index]?.name === routeName}
                onPress={() => {
                  haptics.signalSelection();
                  navigation.navigate(routeName);
                }}
              />
            ))}
          </View>
        </BlurView>
      </View>
    </FloatingAnchor>
  );
}

interface TabButtonProps {
  item: TabItem;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ item, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'accent' : 'secondaryText';
  const badge = item.badge?.count ? item.badge : undefined;
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${item.label}, ${badge.description}` : item.label}
      aria-selected={isSelected}
      pressedScale={0.85}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? item.selectedIcon : item.icon} size={24} color={color} />
        {badge && (
          <View style={styles.badgeAnchor}>
            <AppText
              variant="tag"
              color="onBadge"
              isCentered
              allowFontScaling={false}
              style={styles.badge}
            >
              {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="tag" color={color}>
        {item.label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    shadow: { borderRadius: radii.tabBar, boxShadow: `0 6px 20px ${colors.floatingShadow}` },
    blur: { borderRadius: radii.tabBar, overflow: 'hidden' },
    bar: {
      flexDirection: 'row',
      borderRadius: radii.tabBar,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.tabBar,
    },
    tab: {
      minWidth: 124,
      minHeight: sizes.tabBar - 2,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    badgeAnchor: { position: 'absolute', top: -4, left: 16, width: 44, alignItems: 'flex-start' },
    badge: {
      minWidth: 18,
      paddingHorizontal: spacing.xs,
      paddingVertical: 1,
      borderRadius: 9,
      overflow: 'hidden',
      backgroundColor: colors.badge,
    },
  });
}
