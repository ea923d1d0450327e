import { subtle } from 'node:crypto';
import type { Stats } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { formatMebibytes } from './fileErrors';

/** FAT and some network shares round modification times to 2 s. */
const TIMESTAMP_RESOLUTION_MS = 2_000;

export interface FileContent {
  bytes: Buffer;
  digest: string;
  signature: string;
  /** Any later edit changes the signature. False while an edit could still get the same time. */
  isSignatureReliable: boolean;
}

function formatSignature(stats: Stats): string {
  return [stats.ino, stats.size, stats.mtimeMs, stats.ctimeMs].join(':');
}

export async function readSignature(path: string): Promise<string> {
  return formatSignature(await stat(path));
}

export async function computeFileDigest(bytes: Uint8Array): Promise<string> {
  return Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
}

export async function assertSignature(path: string, expectedSignature: string): Promise<void> {
  if ((await readSignature(path)) !== expectedSignature) {
    throw new Error('another program is saving it');
  }
}

/** Reads a whole file, and rejects if it changed during the read. */
export async function readStableFile(path: string, maxFileBytes: number): Promise<FileContent> {
  const startTime = Date.now();
  const stats = await stat(path);
  if (stats.size > maxFileBytes) {
    const limit = formatMebibytes(maxFileBytes);
    throw new Error(`it has ${formatMebibytes(stats.size)}, and the limit is ${limit}`);
  }
  if (stats.size === 0) throw new Error('it is empty');
  const signature = formatSignature(stats);
  const bytes = await readFile(path);
  await assertSignature(path, signature);
  const isSignatureReliable = Math.abs(startTime - stats.mtimeMs) > TIMESTAMP_RESOLUTION_MS;
  return { bytes, digest: await computeFileDigest(bytes), signature, isSignatureReliable };
}
