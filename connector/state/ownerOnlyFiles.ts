import { execFileSync } from 'node:child_process';
import { chmodSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';

import writeFileAtomic from 'write-file-atomic';

import { describeFileError, hasErrorCode } from './errors';

export const OWNER_ONLY_FILE_MODE = 0o600;
export const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const GROUP_AND_OTHER_MODE_BITS = 0o077;
const WINDOWS_SYSTEM_ACCOUNT = '*S-1-5-18';

/** Windows ignores modes. SYSTEM keeps access, so that the connector can run as a service. */
function restrictToOwner(directory: string): void {
  if (process.platform !== 'win32') return chmodSync(directory, OWNER_ONLY_DIRECTORY_MODE);
  const grants = [userInfo().username, WINDOWS_SYSTEM_ACCOUNT].map((user) => `${user}:(OI)(CI)F`);
  execFileSync('icacls', [directory, '/inheritance:r', '/grant:r', ...grants], { stdio: 'pipe' });
}

/** Refuses a shared directory that holds files: restricting it would lock their users out. */
export function createOwnerOnlyDirectory(path: string): void {
  try {
    mkdirSync(path, { recursive: true });
    const isShared = (statSync(path).mode & GROUP_AND_OTHER_MODE_BITS) !== 0;
    if (isShared && readdirSync(path).length > 0) {
      throw new Error('it holds other files and is not owner-only; choose a new or empty one');
    }
    restrictToOwner(path);
  } catch (error) {
    const cause = describeFileError(error);
    throw new Error(`Cannot use ${path} as the data directory: ${cause}`, { cause: error });
  }
}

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
