import { useState } from 'react';
import { Image, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useInputFrameStyle } from '@/components/ui/useInputFrameStyle';
import { useTheme } from '@/context/ThemeContext';
import { radii } from '@/styles/metrics';
import type { ConnectionSession, ImageReference } from '@/sync/types';
import { text } from '@/text';

import { styles } from './Capture.styles';
import { ImageViewer } from './ImageViewer';
import { useRecordImage } from './useRecordImage';

const DEFAULT_HEIGHT = 180;
const PROBLEMS = {
  offline: { icon: 'cloud-offline-outline', message: text.capture.imageOffline },
  failed: { icon: 'image-outline', message: text.capture.imageFailed },
} as const;

interface RecordImageProps {
  session: ConnectionSession;
  image: ImageReference;
  label: string;
  height?: number;
  /** Shows the whole image on white, instead of filling the frame. */
  isSignature?: boolean;
  hasError?: boolean;
}

/** A record's photo or signature. A tap opens it full screen. */
export function RecordImage({
  session,
  image,
  label,
  height = DEFAULT_HEIGHT,
  isSignature = false,
  hasError,
}: RecordImageProps) {
  const { colors } = useTheme();
  const frameStyle = useInputFrameStyle({ hasError });
  const { state, retry, reportDecodeFailure } = useRecordImage(session, image);
  const [isViewerOpen, setViewerOpen] = useState(false);
  const closeViewer = () => setViewerOpen(false);

  if (state.status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={text.capture.fieldAction(text.common.loading, label)}
      >
        <Skeleton height={height} radius={radii.input} />
      </View>
    );
  }

  if (state.status !== 'loaded') {
    const { icon, message } = PROBLEMS[state.status];
    return (
      <Touchable onPress={retry} style={[frameStyle, styles.centered, { minHeight: height }]}>
        <Icon name={icon} />
        <AppText variant="caption" color="secondaryText" isCentered>
          {message}
        </AppText>
        <AppText variant="label" color="accent" isCentered>
          {text.common.tryAgain}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        aria-label={text.capture.fieldAction(text.capture.viewImage, label)}
        onPress={() => setViewerOpen(true)}
        style={[frameStyle, { height }, isSignature && { backgroundColor: colors.paper }]}
      >
        <Image
          source={{ uri: state.uri }}
          resizeMode={isSignature ? 'contain' : 'cover'}
          onError={reportDecodeFailure}
          style={styles.image}
        />
      </Touchable>
      <FullScreenOverlay isVisible={isViewerOpen} onClose={closeViewer}>
        <ImageViewer
          title={label}
          uri={state.uri}
          isSignature={isSignature}
          onClose={closeViewer}
        />
      </FullScreenOverlay>
    </>
  );
}
