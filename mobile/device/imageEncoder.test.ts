import { beforeEach, describe, expect, it, vi } from 'vitest';

import { imageEncoder } from './imageEncoder';

const manipulator = vi.hoisted(() => ({ uprightSize: undefined, liveObjectCount: 0 }));

// Both native modules apply the EXIF orientation while loading, and report the size after it.
vi.mock('expo-image-manipulator', () => {
  function createNativeObject(members) {
    manipulator.liveObjectCount += 1;
    return { ...members, release: () => (manipulator.liveObjectCount -= 1) };
  }
  function manipulate() {
    let size = manipulator.uprightSize;
    const context = createNativeObject({
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: async () =>
        createNativeObject({
          ...size,
          saveAsync: async ({ format }) => ({ ...size, uri: `file:///cache/result.${format}` }),
        }),
    });
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});
vi.mock('expo-file-system', () => ({
  File: class {
    size = 1234;
  },
}));
vi.mock('expo-crypto', () => ({}));
vi.mock('react-native-view-shot', () => ({}));

function encodePhoto(options) {
  return imageEncoder.encodePhoto('file:///cache/photo.jpg', {
    maxPx: 800,
    format: 'jpg',
    ...options,
  });
}

describe('encodePhoto', () => {
  beforeEach(() => {
    manipulator.uprightSize = { width: 1200, height: 1800 };
  });

  it('makes a 1800×1200 file with EXIF orientation 6 into 533×800 at Small', async () => {
    expect(await encodePhoto()).toMatchObject({ width: 533, height: 800 });
  });

  it('limits the width of a landscape photo', async () => {
    manipulator.uprightSize = { width: 4032, height: 3024 };

    expect(await encodePhoto({ maxPx: 1600 })).toMatchObject({ width: 1600, height: 1200 });
  });

  it('does not enlarge a photo', async () => {
    manipulator.uprightSize = { width: 640, height: 480 };

    expect(await encodePhoto()).toMatchObject({ width: 640, height: 480 });
  });

  it.each([
    ['jpg', 'file:///cache/result.jpeg'],
    ['png', 'file:///cache/result.png'],
  ])('saves as %s and reports the size of the file', async (format, uri) => {
    expect(await encodePhoto({ format })).toMatchObject({ uri, byteCount: 1234 });
  });

  it('releases the native bitmaps', async () => {
    await encodePhoto();

    expect(manipulator.liveObjectCount).toBe(0);
  });
});
