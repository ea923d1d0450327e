import { CONTENT_TYPE_BY_IMAGE_FORMAT, getFormatOfPath } from '@rowpad/protocol/imageFormat';

import type { FileStore } from '@/device/types';

export interface FakeFileStore extends FileStore {
  bytesByPath: Map<string, Uint8Array>;
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeDataUri(uri: string): Uint8Array {
  const [, base64] = uri.split(';base64,');
  if (base64 === undefined) throw new Error('temporaryUri must be a base64 data URI');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Temporary files and the results of `getUri` are base64 data URIs, which a browser can show. */
export function createFakeFileStore(): FakeFileStore {
  const bytesByPath = new Map<string, Uint8Array>();

  function getBytes(path: string): Uint8Array {
    const bytes = bytesByPath.get(path);
    if (!bytes) throw new Error(`file "${path}" does not exist`);
    return bytes;
  }

  return {
    bytesByPath,
    async importFile(temporaryUri, path) {
      bytesByPath.set(path, decodeDataUri(temporaryUri));
    },
    async writeBytes(path, bytes) {
      bytesByPath.set(path, bytes);
    },
    readBytes: async (path) => getBytes(path),
    readBase64: async (path) => encodeBase64(getBytes(path)),
    async deleteFile(path) {
      bytesByPath.delete(path);
    },
    listFiles: async (directory) =>
      [...bytesByPath]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, bytes]) => ({ path, byteCount: bytes.length })),
    getUri(path) {
      const base64 = encodeBase64(bytesByPath.get(path) ?? new Uint8Array());
      return `data:${CONTENT_TYPE_BY_IMAGE_FORMAT[getFormatOfPath(path)]};base64,${base64}`;
    },
  };
}
