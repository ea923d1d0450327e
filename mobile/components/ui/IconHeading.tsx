import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/metrics';
import type { Tone } from '@/styles/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useScreenLayout } from './useScreenLayout';

export interface IconHeadingProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of `icon`. */
  illustration?: ReactNode;
}

/** A centred icon, title and message: the top of an empty state or a sheet. */
export function IconHeading({ title, message, icon, tone, illustration }: IconHeadingProps) {
  // On a short screen the picture would push the buttons out of view.
  const { isShort } = useScreenLayout();
  const picture = illustration ?? (icon && <IconTile icon={icon} tone={tone} size={56} />);
  return (
    <View style={styles.heading}>
      {picture && !isShort ? <View style={styles.picture}>{picture}</View> : null}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
});
