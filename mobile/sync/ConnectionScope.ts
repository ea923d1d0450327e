import type { Clock } from '@/device/types';
import type { SyncServices } from '@/models/Services';

import type { ChunkedStorage } from './storage/ChunkedStorage';
import {
  DocumentCollection,
  type DocumentFormat,
  type DocumentStorage,
} from './storage/DocumentCollection';

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNow()).toISOString();
}

/** The services and the part of the storage that belong to one connection. */
export class ConnectionScope {
  private isClosed = false;

  constructor(
    readonly connectionId: string,
    readonly services: SyncServices,
    private readonly storage: ChunkedStorage,
  ) {}

  openCollection<Data>(format: DocumentFormat<Data>): DocumentCollection<Data> {
    const { storage } = this;
    const scopedStorage: DocumentStorage = {
      listKeys: (prefix) => storage.listKeys(prefix),
      read: (keys) => storage.read(keys),
      write: (key, text) => this.runIfOpen(() => storage.write(key, text)),
      remove: (keys) => this.runIfOpen(() => storage.remove(keys)),
    };
    return new DocumentCollection(scopedStorage, this.connectionId, format);
  }

  /** Makes writes reject, so that a request that settles later changes nothing. */
  close(): void {
    this.isClosed = true;
  }

  removeDocuments(): Promise<void> {
    return this.storage.removeByPrefix(`${this.connectionId}/`);
  }

  private runIfOpen(write: () => Promise<void>): Promise<void> {
    return this.isClosed
      ? Promise.reject(new Error(`connection "${this.connectionId}" is closed`))
      : write();
  }
}
