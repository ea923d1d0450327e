import { fitImageSize } from '@/device/fitImageSize';
import type { ImageEncoder } from '@/device/types';

import { FAKE_IMAGE_URIS } from './fakeImageUris';

const PHOTO_SIZE = { width: 4032, height: 3024 };

export interface FakeImageEncoder extends ImageEncoder {
  /** The options of every encodePhoto call. */
  encodings: Parameters<ImageEncoder['encodePhoto']>[1][];
  deletedUris: string[];
  /** Decides the reported byteCount. Raise it to exceed the upload limit. */
  bytesPerPixel: { jpg: number; png: number };
}

export function createFakeImageEncoder(): FakeImageEncoder {
  const encoder: FakeImageEncoder = {
    encodings: [],
    deletedUris: [],
    bytesPerPixel: { jpg: 0.2, png: 2 },
    async encodePhoto(_uri, options) {
      encoder.encodings.push(options);
      const size = fitImageSize(PHOTO_SIZE, options.maxPx);
      const byteCount = Math.round(
        size.width * size.height * encoder.bytesPerPixel[options.format],
      );
      return { uri: FAKE_IMAGE_URIS[options.format], ...size, byteCount };
    },
    captureView: async () => FAKE_IMAGE_URIS.png,
    async deleteTemporaryImage(uri) {
      encoder.deletedUris.push(uri);
    },
  };
  return encoder;
}
