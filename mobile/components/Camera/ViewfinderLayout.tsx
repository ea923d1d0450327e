import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useStyles } from '@/context/ThemeContext';
import { radii, sizes, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';
import { text } from '@/text';

interface ViewfinderLayoutProps {
  title: string;
  onClose(): void;
  /** A camera picture or an image, drawn edge to edge under everything else. */
  backdrop: ReactNode;
  /** An IconButton of variant `viewfinder`, opposite Close. */
  headerAction?: ReactNode;
  /** Fills the safe area under the header. */
  children?: ReactNode;
}

/** The black screen of the scanner, the camera and the full-screen image. */
export function ViewfinderLayout(props: ViewfinderLayoutProps) {
  const styles = useStyles(createStyles);
  const { insets, bottomMargin } = useScreenLayout();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: bottomMargin,
    paddingLeft: insets.left + sizes.screenMargin,
    paddingRight: insets.right + sizes.screenMargin,
  };
  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{props.backdrop}</View>
      <View style={[styles.controls, padding]}>
        <View style={styles.header}>
          <IconButton
            variant="viewfinder"
            icon="close"
            label={text.common.close}
            onPress={props.onClose}
          />
          <View style={styles.title}>
            <AppText
              role="heading"
              variant="cardTitle"
              color="onViewfinder"
              isCentered
              numberOfLines={2}
            >
              {props.title}
            </AppText>
          </View>
          <View style={styles.headerAction}>{props.headerAction}</View>
        </View>
        {props.children}
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewfinder },
    controls: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
    header: {
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
    },
    title: {
      flexShrink: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.raisedCard,
      backgroundColor: colors.viewfinderButton,
    },
    headerAction: { width: sizes.touchTarget },
  });
}
