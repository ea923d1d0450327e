import type { ImageFormat } from '@rowpad/protocol/imageFormat';

interface Image {
  format: ImageFormat;
  bytes: Buffer;
}

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
/** The signature, then the length and name of the IHDR chunk, which always comes first. */
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const BMP_SIGNATURE = Buffer.from('BM');
const BMP_FILE_SIZE_OFFSET = 2;
const BMP_INFO_HEADER_OFFSET = 14;
/** The sizes of BITMAPCOREHEADER up to BITMAPV5HEADER. Text that starts with "BM" has none. */
const BMP_INFO_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124];
const OLE_SIGNATURE = Buffer.from('151c', 'hex');
/** The header holds class names and, for a packaged file, its paths. */
const MAX_OLE_HEADER_BYTES = 4096;
const UINT32_BYTES = 4;

function hasPrefix(bytes: Buffer, prefix: Buffer): boolean {
  return bytes.subarray(0, prefix.length).equals(prefix);
}

function isBitmap(bytes: Buffer): boolean {
  return (
    hasPrefix(bytes, BMP_SIGNATURE) &&
    bytes.length >= BMP_INFO_HEADER_OFFSET + UINT32_BYTES &&
    BMP_INFO_HEADER_SIZES.includes(bytes.readUInt32LE(BMP_INFO_HEADER_OFFSET))
  );
}

/** The format that the bytes themselves declare, whatever their name or content type. */
export function detectImageFormat(bytes: Buffer): ImageFormat | undefined {
  if (hasPrefix(bytes, JPEG_SIGNATURE)) return 'jpg';
  if (hasPrefix(bytes, PNG_SIGNATURE)) return 'png';
  return isBitmap(bytes) ? 'bmp' : undefined;
}

/** Access wraps an image in an OLE object: a header, the image's length, the image, a trailer. */
function findImageInOleObject(blob: Buffer): Image | undefined {
  const maxOffset = Math.min(blob.length, MAX_OLE_HEADER_BYTES);
  for (let offset = OLE_SIGNATURE.length + UINT32_BYTES; offset < maxOffset; offset += 1) {
    const remainder = blob.subarray(offset);
    const format = detectImageFormat(remainder);
    if (!format) continue;
    // Paintbrush pads its data, so a bitmap's own size field is the exact one.
    const lengthOffset = format === 'bmp' ? offset + BMP_FILE_SIZE_OFFSET : offset - UINT32_BYTES;
    const bytes = remainder.subarray(0, blob.readUInt32LE(lengthOffset));
    if (detectImageFormat(bytes)) return { format, bytes };
  }
  return undefined;
}

/** The JPG, PNG or BMP in a stored blob, without any OLE wrapper. */
export function findImage(blob: Buffer): Image | undefined {
  if (hasPrefix(blob, OLE_SIGNATURE)) return findImageInOleObject(blob);
  const format = detectImageFormat(blob);
  return format && { format, bytes: blob };
}
