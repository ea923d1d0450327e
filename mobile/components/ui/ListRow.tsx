import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/styles/metrics';
import type { ColorName, Tone } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ColorName;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

/** A padded row for a flush Card. A screen reader reads all of its text. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={20} />,
  children,
  isDisabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="cardTitle" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
