import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BMP_BYTES, createJpegBytes, PNG_BYTES, wrapInOleObject } from '../http/testing/images';
import { detectImageFormat, findImage } from './findImage';

const SAMPLE_DATA_DIRECTORY = process.env.SAMPLE_DATA_DIRECTORY;
const IMAGES = [
  { format: 'jpg', bytes: createJpegBytes() },
  { format: 'png', bytes: PNG_BYTES },
  { format: 'bmp', bytes: BMP_BYTES },
];

it.each(IMAGES)('finds a plain $format', (image) => {
  expect(findImage(image.bytes)).toEqual(image);
});

it.each(['', 'BM', 'BMW service history, 2027', '<svg/>', 'GIF89a'])('finds none in %j', (text) => {
  expect(findImage(Buffer.from(text))).toBeUndefined();
});

it('removes an OLE header of any length, and the trailer', () => {
  const className = fc.string({ maxLength: 300, size: 'max' }).map((text) => `BM${text}`);
  fc.assert(
    fc.property(fc.constantFrom(...IMAGES), className, (image, name) => {
      expect(findImage(wrapInOleObject(image.bytes, name))).toEqual(image);
    }),
  );
});

it('returns an image or nothing for a truncated or corrupted OLE object', () => {
  const blob = wrapInOleObject(BMP_BYTES);
  const offset = fc.nat(blob.length);
  fc.assert(
    fc.property(offset, offset, fc.uint8Array(), (corruptionOffset, length, noise) => {
      const corruptedBlob = Buffer.from(blob);
      Buffer.from(noise).copy(corruptedBlob, corruptionOffset);
      const image = findImage(corruptedBlob.subarray(0, length));
      expect(image?.format).toBe(image && detectImageFormat(image.bytes));
    }),
    { numRuns: 1000 },
  );
});

describe.skipIf(!SAMPLE_DATA_DIRECTORY)('a picture from Access (SAMPLE_DATA_DIRECTORY)', () => {
  it('is the whole 172×120 bitmap', () => {
    const blob = readFileSync(join(SAMPLE_DATA_DIRECTORY, 'ole-bitmap', 'category-picture.bin'));
    const { format, bytes } = findImage(blob);
    expect(format).toBe('bmp');
    expect([bytes.readInt32LE(18), bytes.readInt32LE(22)]).toEqual([172, 120]);
    expect(bytes).toHaveLength(bytes.readUInt32LE(2));
  });
});
