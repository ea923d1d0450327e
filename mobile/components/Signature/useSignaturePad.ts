import { useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { CaptureHandler } from '@/components/Camera/usePhotoCamera';
import { useTemporaryImages } from '@/components/Camera/useTemporaryImages';
import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { useServices } from '@/context/ServicesContext';

import { fitStrokes, type Stroke } from './strokes';

export function useSignaturePad(onCapture: CaptureHandler, onClose: () => void) {
  const { imageEncoder } = useServices();
  const deleteOnUnmount = useTemporaryImages();
  const exportView = useRef<View>(null);
  const canvasWidth = useRef(0);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [isSaving, setSaving] = useState(false);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  function refitAfterRotation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The canvas has no size while the lock screen hides it.
    if (layout.width === 0 || layout.width === canvasWidth.current) return;
    canvasWidth.current = layout.width;
    setStrokes((previous) => fitStrokes(previous, layout));
  }

  async function saveSignature() {
    setSaving(true);
    await runStorageCommand(async () => {
      const uri = await imageEncoder.captureView(exportView);
      deleteOnUnmount(uri);
      await onCapture(uri, 'png');
    });
    setSaving(false);
  }

  return {
    exportView,
    strokes,
    isSaving,
    isConfirmingDiscard,
    refitAfterRotation,
    addStroke: (stroke: Stroke) => setStrokes((previous) => [...previous, stroke]),
    clearStrokes: () => setStrokes([]),
    saveSignature: () => void saveSignature(),
    requestClose: () => (strokes.length > 0 ? setConfirmingDiscard(true) : onClose()),
    cancelDiscard: () => setConfirmingDiscard(false),
  };
}
