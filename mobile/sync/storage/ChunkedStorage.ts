import { getOrCreate } from '@rowpad/protocol/getOrCreate';

import type { KeyValueStorage } from '@/device/types';

import { ignoreFailure } from '../async/ignoreFailure';
import { Semaphore } from '../async/Semaphore';

const KEY_PREFIX = 'sync/';
/** At most 1.5 MB of UTF-8. Android cannot read back a value above 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_KEY_PATTERN = /^sync-chunk\/[^/]+\/\d+\/(.*)$/s;
const HEAD_PATTERN = /^chunks\/([^/]+)\/(\d+)$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(key: string, generation: string, chunkCount: number): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `sync-chunk/${generation}/${index}/${key}`,
  );
}

/**
 * Stores JSON text of any length, atomically for each key. Long text goes into new chunks, and
 * takes effect with the write of the head that names them. Writes happen in the order of the calls.
 */
export class ChunkedStorage {
  private readonly keys = new Set<string>();
  private readonly chunkKeysByKey = new Map<string, string[]>();
  private readonly mutex = new Semaphore();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createGeneration: () => string,
  ) {}

  async load(): Promise<void> {
    for (const storageKey of await this.storage.getAllKeys()) {
      if (storageKey.startsWith(KEY_PREFIX)) this.keys.add(storageKey.slice(KEY_PREFIX.length));
      const owner = CHUNK_KEY_PATTERN.exec(storageKey)?.[1];
      if (owner) getOrCreate(this.chunkKeysByKey, owner, () => []).push(storageKey);
    }
    const headlessKeys = [...this.chunkKeysByKey.keys()].filter((key) => !this.keys.has(key));
    await ignoreFailure(this.remove(headlessKeys));
  }

  listKeys(prefix: string): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** The text of each key, or null if it is absent or cannot be read. */
  read(keys: readonly string[]): Promise<(string | null)[]> {
    return this.mutex.run(async () => {
      const heads = await this.readItems(keys.map((key) => KEY_PREFIX + key));
      return Promise.all(keys.map((key, index) => this.joinChunks(key, heads[index] ?? null)));
    });
  }

  write(key: string, text: string): Promise<void> {
    return this.mutex.run(async () => {
      const isChunked = text.length > MAX_CHUNK_LENGTH;
      const { head, chunkKeys } = isChunked
        ? await this.writeChunks(key, text)
        : { head: text, chunkKeys: [] };
      await this.storage.setItem(KEY_PREFIX + key, head);
      this.keys.add(key);
      if (this.chunkKeysByKey.has(key)) await ignoreFailure(this.removeChunks(key, chunkKeys));
    });
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.mutex.run(async () => {
      await this.storage.removeItems(keys.map((key) => KEY_PREFIX + key));
      for (const key of keys) {
        this.keys.delete(key);
        if (this.chunkKeysByKey.has(key)) await ignoreFailure(this.removeChunks(key, []));
      }
    });
  }

  /** Includes the keys of the writes in progress. */
  async removeByPrefix(prefix: string): Promise<void> {
    await this.remove(await this.mutex.run(() => this.listKeys(prefix)));
  }

  private async writeChunks(key: string, text: string) {
    const generation = this.createGeneration();
    const chunks = splitText(text);
    const chunkKeys = getChunkKeys(key, generation, chunks.length);
    getOrCreate(this.chunkKeysByKey, key, () => []).push(...chunkKeys);
    for (const [index, chunkKey] of chunkKeys.entries()) {
      await this.storage.setItem(chunkKey, chunks[index] ?? '');
    }
    return { head: `chunks/${generation}/${chunks.length}`, chunkKeys };
  }

  private async removeChunks(key: string, keptKeys: string[]): Promise<void> {
    const chunkKeys = this.chunkKeysByKey.get(key) ?? [];
    await this.storage.removeItems(chunkKeys.filter((chunkKey) => !keptKeys.includes(chunkKey)));
    if (keptKeys.length > 0) this.chunkKeysByKey.set(key, keptKeys);
    else this.chunkKeysByKey.delete(key);
  }

  private async joinChunks(key: string, head: string | null): Promise<string | null> {
    const [, generation, chunkCount] = HEAD_PATTERN.exec(head ?? '') ?? [];
    if (!generation) return head;
    const chunks = await this.readItems(getChunkKeys(key, generation, Number(chunkCount)));
    return chunks.includes(null) ? null : chunks.join('');
  }

  /** One unreadable value fails a whole batch, so the batch is then read key by key. */
  private async readItems(storageKeys: string[]): Promise<(string | null)[]> {
    if (storageKeys.length === 0) return [];
    const readItem = (storageKey: string) => this.storage.getItem(storageKey).catch(() => null);
    return this.storage.getItems(storageKeys).catch(() => Promise.all(storageKeys.map(readItem)));
  }
}
