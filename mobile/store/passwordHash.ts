import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { DeviceSystem } from '@/device/types';

export const PASSWORD_HASH_KEY = 'passwordHash';
export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 32;

const HASH_VERSION = 1;
const SALT_BYTES = 16;
/** Hermes interprets every iteration, and more would make unlocking slow. */
const ITERATION_COUNT = 10_000;
const YIELD_INTERVAL_MS = 100;

const passwordHashSchema = z.object({
  version: z.literal(HASH_VERSION),
  iterationCount: z.int().positive(),
  salt: z.string(),
  digest: z.string(),
});

/** Counts code points, so an emoji or a rare CJK character is one character. */
export function hasValidLength(password: string): boolean {
  const { length } = [...password.normalize('NFC')];
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}

async function computeDigest(password: string, salt: string, iterationCount: number) {
  // Keyboards differ in whether they send an accented letter as one code point or two.
  const digest = await pbkdf2Async(sha256, password.normalize('NFC'), hexToBytes(salt), {
    c: iterationCount,
    asyncTick: YIELD_INTERVAL_MS,
  });
  return bytesToHex(digest);
}

/** Returns the salted PBKDF2-SHA256 hash of `password`, as text for secure storage. */
export async function hashPassword(password: string, system: DeviceSystem): Promise<string> {
  const salt = bytesToHex(system.getRandomBytes(SALT_BYTES));
  const digest = await computeDigest(password, salt, ITERATION_COUNT);
  return JSON.stringify({ version: HASH_VERSION, iterationCount: ITERATION_COUNT, salt, digest });
}

/** Rejects if `passwordHash` is not a result of hashPassword. */
export async function matchesHash(password: string, passwordHash: string): Promise<boolean> {
  const { salt, iterationCount, digest } = passwordHashSchema.parse(JSON.parse(passwordHash));
  return (await computeDigest(password, salt, iterationCount)) === digest;
}
