import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

import type { DeviceSystem } from '@/device/types';

const UUID_BYTE_COUNT = 16;
const TEMPORARY_KEY_PATTERN = /^temporary:([\da-f-]{36})$/;

export function createId(system: DeviceSystem): string {
  return uuid.v4({ random: [...system.getRandomBytes(UUID_BYTE_COUNT)] });
}

/** An id that is the same for the same text, and safe in a file name or a secure storage key. */
export function deriveId(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)).slice(0, UUID_BYTE_COUNT));
}

export function createTemporaryKey(system: DeviceSystem): string {
  return `temporary:${createId(system)}`;
}

/** The UUID inside a temporary key; undefined for any other key. */
export function getTemporaryKeyId(key: string): string | undefined {
  return TEMPORARY_KEY_PATTERN.exec(key)?.[1];
}
