import { View } from 'react-native';

import { SignaturePad } from '@/components/Signature/SignaturePad';
import { text } from '@/text';

import { styles } from './Capture.styles';
import { CaptureActions } from './CaptureActions';
import { CaptureTarget } from './CaptureTarget';
import { RecordImage } from './RecordImage';
import { useImageCapture, type ImageFieldProps } from './useImageCapture';

const SIGNATURE_HEIGHT = 112;

export function SignatureField(props: ImageFieldProps) {
  const { session, label, image, isReadOnly, hasError } = props;
  const capture = useImageCapture(props);

  return (
    <View style={styles.field}>
      {image ? (
        <RecordImage
          session={session}
          image={image}
          label={label}
          height={SIGNATURE_HEIGHT}
          hasError={hasError}
          isSignature
        />
      ) : (
        <CaptureTarget
          label={label}
          icon="pencil-outline"
          actionText={text.capture.sign}
          emptyText={text.capture.noSignature}
          minHeight={SIGNATURE_HEIGHT}
          isReadOnly={isReadOnly}
          hasError={hasError}
          onPress={capture.open}
        />
      )}
      {image && !isReadOnly && (
        <CaptureActions
          label={label}
          onRemove={() => props.onChange(null)}
          replaceAction={{ label: text.capture.signAgain, onPress: capture.open }}
        />
      )}
      {capture.isOpen && (
        <SignaturePad title={label} onCapture={capture.storeCapture} onClose={capture.close} />
      )}
    </View>
  );
}
