/** At three bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;
/** What a file system refuses, or a file URI reads as syntax. */
const RESERVED_CHARACTERS_PATTERN = /[\0-\x20\\/:*?"<>|#%[\]^`{}.]+/g;

export function createPdfFileName(formName: string, recordTitle: string): string {
  const name = `${formName} ${recordTitle}`.replace(RESERVED_CHARACTERS_PATTERN, ' ');
  return `${Array.from(name).slice(0, MAX_NAME_LENGTH).join('').trim() || 'Rowpad'}.pdf`;
}
