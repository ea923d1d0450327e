import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '@/device/types';

import { createFakeFileStore } from '../fakes/createFakeFileStore';

/** The in-memory file store, mirrored to IndexedDB so that files survive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const files = createFakeFileStore();
  for (const [path, bytes] of await entries<string, Uint8Array>())
    await files.writeBytes(path, bytes);
  return {
    ...files,
    async importFile(temporaryUri, path) {
      await files.importFile(temporaryUri, path);
      await set(path, await files.readBytes(path));
    },
    async writeBytes(path, bytes) {
      await files.writeBytes(path, bytes);
      await set(path, bytes);
    },
    async deleteFile(path) {
      await files.deleteFile(path);
      await del(path);
    },
  };
}
