import { hash } from 'node:crypto';

/** 50 characters of up to 4 bytes each stay under the 255-byte limit of common file systems. */
const MAX_STEM_LENGTH = 50;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/;

/** Lower-case letters, digits, `_` and `-` only: a name that Windows, macOS and Linux accept. */
export function createSafeName(text: string): string {
  const characters = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, '_')
    .replace(/^[_-]+|_+$/g, '');
  const name = [...characters].slice(0, MAX_STEM_LENGTH).join('') || 'form';
  return WINDOWS_DEVICE_NAME_PATTERN.test(name) ? `${name}_form` : name;
}

/** Different ids get names that differ on a case-insensitive disk too. */
export function getFormFileName(formId: string): string {
  const stem = createSafeName(formId);
  return stem === formId ? `${stem}.json` : `${stem}.${hash('sha256', formId).slice(0, 8)}.json`;
}
