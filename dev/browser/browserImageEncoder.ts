import { CONTENT_TYPE_BY_IMAGE_FORMAT } from '@rowpad/protocol/imageFormat';
import { captureRef } from 'react-native-view-shot';

import { fitImageSize } from '@/device/fitImageSize';
import type { ImageEncoder } from '@/device/types';

export const browserImageEncoder: ImageEncoder = {
  async encodePhoto(sourceUri, { maxPx, format }) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const size = fitImageSize(image, maxPx);
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
    const uri = canvas.toDataURL(CONTENT_TYPE_BY_IMAGE_FORMAT[format]);
    const blob = await (await fetch(uri)).blob();
    return { uri, ...size, byteCount: blob.size };
  },
  captureView: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
  // A data URI has no file.
  deleteTemporaryImage: async () => {},
};
