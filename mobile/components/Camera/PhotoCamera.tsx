import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useStyles, useTheme } from '@/context/ThemeContext';
import { text } from '@/text';

import { LiveViewfinder } from './LiveViewfinder';
import { createStyles, getViewfinderStyle } from './PhotoCamera.styles';
import { PhotoReview } from './PhotoReview';
import { usePhotoCamera, type CaptureHandler } from './usePhotoCamera';

interface PhotoCameraProps {
  title: string;
  onCapture: CaptureHandler;
  onClose(): void;
}

/** The content of a FullScreenOverlay: the viewfinder, then the review of its photo. */
export function PhotoCamera({ title, onCapture, onClose }: PhotoCameraProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const windowSize = useWindowDimensions();
  const isLandscape = windowSize.width > windowSize.height;
  const { viewfinder, review, isBusy, canTakePhoto, reportReady, takePhoto } =
    usePhotoCamera(onCapture);

  if (review) return <PhotoReview title={title} isBusy={isBusy} onClose={onClose} {...review} />;

  return (
    <LiveViewfinder
      ref={viewfinder}
      style={getViewfinderStyle(windowSize)}
      title={title}
      onReady={reportReady}
      onClose={onClose}
    >
      <View style={isLandscape ? styles.landscapeShutterArea : styles.portraitShutterArea}>
        <Touchable
          aria-label={text.capture.shutter}
          aria-busy={isBusy}
          disabled={!canTakePhoto}
          pressedScale={0.9}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>{isBusy && <ActivityIndicator color={colors.ink} />}</View>
        </Touchable>
      </View>
    </LiveViewfinder>
  );
}
