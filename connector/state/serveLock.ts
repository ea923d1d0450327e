import { join } from 'node:path';

import Database from 'better-sqlite3';

import { hasErrorCode } from './errors';
import { createOwnerOnlyFile } from './ownerOnlyFiles';

/** Outlasts the moment for which `isServerRunning` holds the lock in another process. */
const LOCK_TIMEOUT_MS = 250;

/**
 * The lock is an exclusive transaction on an empty SQLite file. The operating system releases it
 * when its process ends, so a killed server leaves no stale lock.
 */
function tryLock(dataDirectory: string, timeout: number): Database.Database | undefined {
  const path = join(dataDirectory, 'serve.lock');
  createOwnerOnlyFile(path);
  const database = new Database(path, { timeout });
  try {
    return database.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    database.close();
    if (hasErrorCode(error, 'SQLITE_BUSY')) return undefined;
    throw error;
  }
}

export function acquireServeLock(dataDirectory: string): { close(): void } {
  const lock = tryLock(dataDirectory, LOCK_TIMEOUT_MS);
  if (!lock) throw new Error(`Another connector is already serving ${dataDirectory}`);
  return lock;
}

export function isServerRunning(dataDirectory: string): boolean {
  const lock = tryLock(dataDirectory, 0);
  lock?.close();
  return lock === undefined;
}
