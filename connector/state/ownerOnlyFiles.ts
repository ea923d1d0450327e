import { writeFileSync } from 'node:fs';

import writeFileAtomic from 'write-file-atomic';

import { hasErrorCode } from './errors';

const OWNER_ONLY_FILE_MODE = 0o600;

/**
 * Creates an empty file unless it exists. An existing file is not opened: on POSIX, closing any
 * descriptor of a file releases the SQLite locks that this process holds on it.
 */
export function createOwnerOnlyFile(path: string): void {
  try {
    writeFileSync(path, '', { flag: 'wx', mode: OWNER_ONLY_FILE_MODE });
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  }
}

/** Replaces the file atomically, so a running server never reads part of it. */
export function writeOwnerOnlyFile(path: string, content: string): void {
  writeFileAtomic.sync(path, content, { mode: OWNER_ONLY_FILE_MODE });
}
