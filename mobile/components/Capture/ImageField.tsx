import { View } from 'react-native';

import { CameraPermissionNotice } from '@/components/Camera/CameraPermissionNotice';
import { PhotoCamera } from '@/components/Camera/PhotoCamera';
import { useCameraPermission } from '@/components/Camera/useCameraPermission';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { text } from '@/text';

import { styles } from './Capture.styles';
import { CaptureActions } from './CaptureActions';
import { CaptureTarget } from './CaptureTarget';
import { RecordImage } from './RecordImage';
import { useImageCapture, type ImageFieldProps } from './useImageCapture';

const TARGET_HEIGHT = 150;

export function ImageField(props: ImageFieldProps & { onOpenCamera?(): void }) {
  const { session, label, image, isReadOnly, hasError } = props;
  const { isDenied } = useCameraPermission();
  const capture = useImageCapture(props);

  function openCamera() {
    props.onOpenCamera?.();
    capture.open();
  }

  return (
    <View style={styles.field}>
      {image ? (
        <RecordImage session={session} image={image} label={label} hasError={hasError} />
      ) : (
        <CaptureTarget
          label={label}
          icon="camera-outline"
          actionText={text.capture.takePhoto}
          emptyText={text.capture.noPhoto}
          minHeight={TARGET_HEIGHT}
          isReadOnly={isReadOnly}
          isDisabled={isDenied}
          hasError={hasError}
          onPress={openCamera}
        />
      )}
      {image && !isReadOnly && (
        <CaptureActions
          label={label}
          onRemove={() => props.onChange(null)}
          replaceAction={{ label: text.capture.retake, isDisabled: isDenied, onPress: openCamera }}
        />
      )}
      {!isReadOnly && <CameraPermissionNotice />}
      <FullScreenOverlay isVisible={capture.isOpen} onClose={capture.close}>
        <PhotoCamera title={label} onCapture={capture.storeCapture} onClose={capture.close} />
      </FullScreenOverlay>
    </View>
  );
}
