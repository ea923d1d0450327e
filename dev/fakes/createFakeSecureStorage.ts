import type { SecureStorage } from '@/device/types';

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_LENGTH = 2048;

export interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" must match ${KEY_PATTERN}`);
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`value of "${key}" exceeds ${MAX_VALUE_LENGTH} characters`);
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
