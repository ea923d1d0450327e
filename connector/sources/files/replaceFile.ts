import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, realpath, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { hasErrorCode } from '../../state/errors';

/** Rejects while Excel or LibreOffice has the file open, or if it is write-protected. */
export async function assertFileIsWritable(path: string): Promise<void> {
  const filePath = await realpath(path);
  const fileName = basename(filePath);
  const lockFileName = [`~$${fileName}`, `.~lock.${fileName}#`].find((name) =>
    existsSync(join(dirname(filePath), name)),
  );
  if (lockFileName) {
    throw new Error(`it is open in Excel or LibreOffice (lock file ${lockFileName})`);
  }
  // Excel creates no lock file for CSV. Windows refuses to open the file for writing instead.
  await (await open(filePath, 'r+')).close();
}

/** Network shares and FAT volumes lack owners, modes or directory flushes. */
function ignoreUnsupported(error: unknown): void {
  if (!['EPERM', 'EINVAL', 'ENOTSUP'].some((code) => hasErrorCode(error, code))) throw error;
}

async function writeReplacement(path: string, bytes: Uint8Array, originalPath: string) {
  const { mode, uid, gid } = await stat(originalPath);
  const handle = await open(path, 'wx', mode);
  try {
    await handle.writeFile(bytes);
    // Only root may give a file to another user. Any member may keep its group.
    await handle.chown(process.getuid?.() === 0 ? uid : -1, gid).catch(ignoreUnsupported);
    await handle.chmod(mode).catch(ignoreUnsupported);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle
    .sync()
    .catch(ignoreUnsupported)
    .finally(() => handle.close());
}

/** Replaces a file atomically. `checkOriginal` runs last before the rename and may prevent it. */
export async function replaceFile(
  path: string,
  bytes: Uint8Array,
  checkOriginal: () => Promise<void>,
): Promise<void> {
  const filePath = await realpath(path);
  const temporaryPath = join(dirname(filePath), `.rowpad-${randomUUID()}.tmp`);
  try {
    await writeReplacement(temporaryPath, bytes, filePath);
    await checkOriginal();
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  await syncDirectory(dirname(filePath));
}
