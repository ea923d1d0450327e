import type { KeyValueStorage } from '@/device/types';

/** Android's AsyncStorage accepts a larger value, and then cannot read it back. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While full, `setItem` rejects. */
  setFull(isFull: boolean): void;
}

function isReadable(value: string): boolean {
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_READABLE_VALUE_BYTES) return true;
  return new Blob([value]).size <= MAX_READABLE_VALUE_BYTES;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  let isFull = false;

  function readItem(key: string): string | null {
    const value = items.get(key) ?? null;
    if (value !== null && !isReadable(value)) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value;
  }

  return {
    items,
    setFull(value) {
      isFull = value;
    },
    getItem: async (key) => readItem(key),
    getItems: async (keys) => keys.map(readItem),
    async setItem(key, value) {
      if (isFull) throw new Error('database or disk is full');
      items.set(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
