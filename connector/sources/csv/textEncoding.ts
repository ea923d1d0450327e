import iconv from 'iconv-lite';

import { FileContentError } from '../files/fileErrors';

export const DEFAULT_ENCODING = 'utf-8';
export const BYTE_ORDER_MARK = '\ufeff';

/** A byte order mark is an ordinary character here, so that it is written back as it was read. */
export function encodeText(text: string, encoding: string): Buffer {
  return iconv.encode(text, encoding, { addBOM: false });
}

export function canEncodeText(text: string, encoding: string): boolean {
  return iconv.decode(encodeText(text, encoding), encoding, { stripBOM: false }) === text;
}

/** Rejects bytes that would not be written back unchanged. */
export function decodeText(bytes: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding)) {
    throw new FileContentError(`--encoding ${String(encoding)} is not a known encoding`);
  }
  const text = iconv.decode(bytes, encoding, { stripBOM: false });
  if (encodeText(text, encoding).equals(bytes)) return text;
  const lineNumber = text.slice(0, text.indexOf('\ufffd') + 1).split('\n').length;
  throw new FileContentError(
    `line ${lineNumber} is not ${encoding} text. Run init with the file's --encoding, ` +
      'such as windows-1252, shift_jis or utf-16le, or save the file as CSV UTF-8',
  );
}
