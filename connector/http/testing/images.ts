/** A 1×1 PNG. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A 1×1, 24-bit BMP. */
export const BMP_BYTES = Buffer.from(
  'Qk06AAAAAAAAADYAAAAoAAAAAQAAAAEAAAABABgAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAD/AA==',
  'base64',
);

/** `byteCount` bytes that start like a JPEG. */
export function createJpegBytes(byteCount = 64, fillByte = 0) {
  return Buffer.alloc(byteCount, fillByte).fill(Buffer.from('ffd8ffe0', 'hex'), 0, 4);
}

/** Wraps `image` as Access does, with `className` making the header's length vary. */
export function wrapInOleObject(image, className = 'PBrush') {
  const imageLength = Buffer.alloc(4);
  imageLength.writeUInt32LE(image.length);
  const header = Buffer.from(`\x15\x1c\x2f\0\x02\0\0\0${className}\0`, 'latin1');
  return Buffer.concat([header, imageLength, image, Buffer.from('01050000c7ad05fe', 'hex')]);
}
