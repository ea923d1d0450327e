import { MAX_ATTACHMENT_BYTES } from '@rowpad/protocol/limits';
import { useRef, useState } from 'react';

import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import type { EncodedImage, ViewfinderHandle } from '@/device/types';
import { IMAGE_SIZES_PX } from '@/store/settingsStore';
import { text } from '@/text';

import { useTemporaryImages } from './useTemporaryImages';

/** Takes over the temporary file at `uri`. Rejects if it could not be stored. */
export type CaptureHandler = (uri: string, format: 'jpg' | 'png') => Promise<void>;

export function usePhotoCamera(onCapture: CaptureHandler) {
  const { imageEncoder, haptics } = useServices();
  const maxPx = useSettings((settings) => settings.imageMaxPx);
  const format = useSettings((settings) => settings.imageFormat);
  const deleteOnUnmount = useTemporaryImages();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isReady, setReady] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [photo, setPhoto] = useState<EncodedImage | null>(null);

  function runStep(step: () => Promise<unknown>) {
    setBusy(true);
    void step()
      .catch(() => showToast('error', text.capture.photoFailed))
      .finally(() => setBusy(false));
  }

  async function encodeForReview(uri: string, limitPx: number) {
    const encoded = await imageEncoder.encodePhoto(uri, { maxPx: limitPx, format });
    deleteOnUnmount(encoded.uri);
    setPhoto(encoded);
  }

  async function takePhoto() {
    if (!viewfinder.current) return;
    haptics.signalSelection();
    const { uri } = await viewfinder.current.takePhoto();
    deleteOnUnmount(uri);
    await encodeForReview(uri, maxPx);
  }

  function retake() {
    setReady(false);
    setPhoto(null);
  }

  return {
    viewfinder,
    isBusy,
    canTakePhoto: isReady && !isBusy,
    reportReady: () => setReady(true),
    takePhoto: () => runStep(takePhoto),
    review: photo && {
      photo,
      isTooLarge: photo.byteCount > MAX_ATTACHMENT_BYTES,
      onRetake: retake,
      // Even uncompressed, a Small photo is under the limit.
      onShrink: () => runStep(() => encodeForReview(photo.uri, IMAGE_SIZES_PX.small)),
      onAccept: () => runStep(() => runStorageCommand(() => onCapture(photo.uri, format))),
    },
  };
}
