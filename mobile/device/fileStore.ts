import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createTemporaryDirectory } from './temporaryFiles';
import type { FileStore } from './types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveToDocuments(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const fileStore: FileStore = {
  importFile: (temporaryUri, path) => moveToDocuments(new File(temporaryUri), path),
  async writeBytes(path, bytes) {
    // File.write is not atomic, and a truncated file at `path` would be read as a whole one.
    const partialFile = new File(createTemporaryDirectory(), `${randomUUID()}.partial`);
    partialFile.write(bytes);
    await moveToDocuments(partialFile, path);
  },
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ path: `${directoryPath}/${file.name}`, byteCount: file.size }));
  },
  getUri: (path) => getFile(path).uri,
};
