import { View } from 'react-native';

import type { CaptureHandler } from '@/components/Camera/usePhotoCamera';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FullScreenOverlay } from '@/components/ui/FullScreenOverlay';
import { Screen } from '@/components/ui/Screen';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useStyles } from '@/context/ThemeContext';
import { text } from '@/text';

import { Ink } from './Ink';
import { SignatureCanvas } from './SignatureCanvas';
import { createStyles, EXPORT_SIZE } from './SignaturePad.styles';
import { fitStrokes } from './strokes';
import { useSignaturePad } from './useSignaturePad';

interface SignaturePadProps {
  title: string;
  onCapture: CaptureHandler;
  onClose(): void;
}

/** Covers the screen while mounted. */
export function SignaturePad({ title, onCapture, onClose }: SignaturePadProps) {
  const styles = useStyles(createStyles);
  const { sideMargin } = useScreenLayout();
  const { exportView, strokes, ...pad } = useSignaturePad(onCapture, onClose);
  const isBlank = strokes.length === 0;

  const footer = (
    <>
      <Button
        variant="secondary"
        label={text.capture.clear}
        isDisabled={isBlank || pad.isSaving}
        onPress={pad.clearStrokes}
        style={styles.clearButton}
      />
      <Button
        icon="checkmark"
        label={text.common.done}
        isDisabled={isBlank}
        isBusy={pad.isSaving}
        onPress={pad.saveSignature}
        style={styles.doneButton}
      />
    </>
  );

  return (
    <>
      <FullScreenOverlay isVisible onClose={pad.requestClose}>
        <Screen title={title} onBack={pad.requestClose} footer={footer}>
          <View style={[styles.body, { marginHorizontal: sideMargin }]}>
            {/* The stored PNG is this view, which the canvas covers: the ink alone, cropped. */}
            <View
              ref={exportView}
              testID="signature-export"
              collapsable={false}
              aria-hidden
              style={styles.exportView}
            >
              <Ink strokes={fitStrokes(strokes, EXPORT_SIZE)} />
            </View>
            <SignatureCanvas
              strokes={strokes}
              onStroke={pad.addStroke}
              onLayout={pad.refitAfterRotation}
            />
          </View>
        </Screen>
      </FullScreenOverlay>
      <ConfirmSheet
        isVisible={pad.isConfirmingDiscard}
        isDestructive
        icon="trash-outline"
        title={text.capture.discardSignatureTitle}
        message={text.capture.discardSignatureMessage}
        confirmLabel={text.capture.discardSignature}
        cancelLabel={text.capture.keepSigning}
        onConfirm={onClose}
        onClose={pad.cancelDiscard}
      />
    </>
  );
}
