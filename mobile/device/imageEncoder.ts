import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import { fitImageSize } from './fitImageSize';
import { createTemporaryDirectory } from './temporaryFiles';
import type { ImageEncoder } from './types';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const imageEncoder: ImageEncoder = {
  async encodePhoto(uri, { maxPx, format }) {
    const context = ImageManipulator.manipulate(uri);
    // Full-size bitmaps live in native memory, which the garbage collector is slow to free.
    const nativeObjects: { release(): void }[] = [context];
    try {
      // Loading applies the EXIF orientation, so this size is upright and the file's may not be.
      const upright = await context.renderAsync();
      nativeObjects.push(upright);
      const resized = await context.resize(fitImageSize(upright, maxPx)).renderAsync();
      nativeObjects.push(resized);
      const saved = await resized.saveAsync({
        format: SAVE_FORMATS[format],
        compress: JPEG_QUALITY,
      });
      const byteCount = new File(saved.uri).size;
      return { uri: saved.uri, width: saved.width, height: saved.height, byteCount };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },

  async captureView(view) {
    // A `tmpfile` result is a bare path on iOS and can be on external storage on Android.
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const file = new File(createTemporaryDirectory(), `${randomUUID()}.png`);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  async deleteTemporaryImage(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
