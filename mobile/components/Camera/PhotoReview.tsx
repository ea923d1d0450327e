import { MAX_ATTACHMENT_BYTES } from '@rowpad/protocol/limits';
import { Image, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/context/FormatterContext';
import { useStyles } from '@/context/ThemeContext';
import type { EncodedImage } from '@/device/types';
import { formatByteCount } from '@/format/formatByteCount';
import { text } from '@/text';

import { createStyles } from './PhotoCamera.styles';
import { ViewfinderLayout } from './ViewfinderLayout';

interface PhotoReviewProps {
  title: string;
  photo: EncodedImage;
  isTooLarge: boolean;
  isBusy: boolean;
  onRetake(): void;
  onShrink(): void;
  onAccept(): void;
  onClose(): void;
}

export function PhotoReview({ title, photo, isTooLarge, isBusy, ...handlers }: PhotoReviewProps) {
  const styles = useStyles(createStyles);
  const { separators } = useFormatter();
  const mainAction = isTooLarge
    ? ({ label: text.capture.makeSmaller, icon: 'contract', onPress: handlers.onShrink } as const)
    : ({ label: text.capture.usePhoto, icon: 'checkmark', onPress: handlers.onAccept } as const);

  return (
    <ViewfinderLayout
      title={title}
      onClose={handlers.onClose}
      backdrop={
        <Image
          accessible
          aria-label={text.capture.photoPreview}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <View style={styles.reviewPanel}>
        {isTooLarge && (
          <Banner
            tone="error"
            icon="alert-circle"
            message={text.capture.photoTooLarge(
              formatByteCount(photo.byteCount, separators),
              formatByteCount(MAX_ATTACHMENT_BYTES, separators),
            )}
          />
        )}
        <View style={styles.reviewActions}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={text.capture.retake}
            isDisabled={isBusy}
            onPress={handlers.onRetake}
            style={styles.reviewAction}
          />
          <Button {...mainAction} isBusy={isBusy} style={styles.reviewAction} />
        </View>
      </View>
    </ViewfinderLayout>
  );
}
