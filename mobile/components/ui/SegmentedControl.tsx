import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useStyles } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { ColorName, Theme } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  accessibilityHint?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'onFill';
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            accessibilityHint={option.accessibilityHint}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => {
              haptics.signalSelection();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={color} isCentered style={styles.label}>
              {option.label}
            </AppText>
            {option.icon && <Icon name={option.icon} size={16} color={option.iconColor ?? color} />}
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: TRACK_PADDING,
      borderRadius: radii.input,
      backgroundColor: colors.fill,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.input - TRACK_PADDING,
    },
    selectedSegment: {
      backgroundColor: colors.selectedSegment,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    label: { flexShrink: 1 },
  });
}
