import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { ChunkedStorage } from './ChunkedStorage';

const LONG_TEXT = `x${'😀'.repeat(600_000)}`;

async function openStorage(storage) {
  const chunkedStorage = new ChunkedStorage(storage, randomUUID);
  await chunkedStorage.load();
  return chunkedStorage;
}

/** Lets `writeCount` more writes through, as a disk that fills up or an app that is killed. */
function limitWrites(storage, writeCount) {
  let remainingCount = writeCount;
  const setItem = (key, value) =>
    remainingCount-- > 0 ? storage.setItem(key, value) : Promise.reject(new Error('interrupted'));
  return { ...storage, setItem };
}

describe('ChunkedStorage', () => {
  it('splits no surrogate pair', async () => {
    const storage = createFakeStorage();
    await (await openStorage(storage)).write('key', LONG_TEXT);
    expect([...storage.items.values()].every((value) => value.isWellFormed())).toBe(true);
  });

  it.each([0, 1, 2, 3])(
    'keeps the old text when a write ends after %i items',
    async (writeCount) => {
      const storage = createFakeStorage();
      await (await openStorage(storage)).write('key', LONG_TEXT);
      const interrupted = await openStorage(limitWrites(storage, writeCount));
      await expect(interrupted.write('key', `y${LONG_TEXT}`)).rejects.toThrow('interrupted');
      const [text] = await (await openStorage(storage)).read(['key']);
      expect(text === LONG_TEXT).toBe(true);
    },
  );

  it('removes the chunks of replaced text', async () => {
    const storage = createFakeStorage();
    const chunkedStorage = await openStorage(storage);
    await chunkedStorage.write('key', LONG_TEXT);
    await chunkedStorage.write('key', '{}');
    expect([...storage.items.values()]).toEqual(['{}']);
  });

  it('removes at launch the chunks of a first write that was interrupted', async () => {
    const storage = createFakeStorage();
    await (
      await openStorage(limitWrites(storage, 2))
    )
      .write('key', LONG_TEXT)
      .catch(() => undefined);
    await openStorage(storage);
    expect(storage.items.size).toBe(0);
  });
});
