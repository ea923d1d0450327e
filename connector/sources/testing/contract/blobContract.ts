import { expect, it } from 'vitest';

import type { ContractContext } from '../contractSupport';
import type { FixtureTable } from '../SourceHarness';

const createBytes = (length: number, seed = 0) =>
  Buffer.from(Array.from({ length }, (_, index) => (index * 7 + seed) % 256));

const photosTable: FixtureTable = {
  name: 'photos',
  columns: [
    { name: 'id', type: 'int' },
    { name: 'photo', type: 'blob' },
    { name: 'caption', type: 'text' },
  ],
  key: ['id'],
  rows: [
    ['1', createBytes(1_000), 'Valve'],
    ['2', null, 'Pump'],
  ],
};

export function describeBlobContract({ openTables }: ContractContext): void {
  it('returns a short digest for a blob, and null for none', async () => {
    const rows = await (await openTables(photosTable)).readRows();
    expect(rows.map((row) => row.values.photo)).toEqual([
      expect.stringMatching(/^.{16,64}$/),
      null,
    ]);
  });

  it('reads back every byte of a large blob', async () => {
    const photos = await openTables(photosTable);
    const bytes = createBytes(1_000_000);
    await photos.updateRow(['2'], { photo: bytes });
    const storedBytes = await photos.source.readBlob(photos.selection, ['2'], 'photo');
    expect(bytes.equals(storedBytes)).toBe(true);
  });

  it('reads null for a cleared blob and for a missing row', async () => {
    const { source, selection, updateRow } = await openTables(photosTable);
    await updateRow(['1'], { photo: null });
    expect(await source.readBlob(selection, ['1'], 'photo')).toBeNull();
    expect(await source.readBlob(selection, ['9'], 'photo')).toBeNull();
  });

  it('changes the digest and rowVersion for other bytes of the same length', async () => {
    const photos = await openTables(photosTable);
    const rowBefore = await photos.readRow('1');
    await (await photos.openOtherClient()).updateRow(['1'], { photo: createBytes(1_000, 1) });
    const rowAfter = await photos.readRow('1');
    expect(rowAfter.values.photo).not.toBe(rowBefore.values.photo);
    expect(rowAfter.rowVersion).not.toBe(rowBefore.rowVersion);
  });

  it('keeps the digest when another column changes', async () => {
    const photos = await openTables(photosTable);
    const { values } = await photos.readRow('1');
    expect((await photos.updateRow(['1'], { caption: 'Seal' })).values.photo).toBe(values.photo);
  });

  it.each(['caption', 'photo'])(
    'reads the same %s when it omits the rowVersion',
    async (column) => {
      const { source, selection, readRow } = await openTables(photosTable);
      const lookupSelection = { ...selection, columns: [column], omitsRowVersion: true };
      const [row] = await source.readRows(lookupSelection, { limit: 1 });
      expect(row.values).toEqual({ [column]: (await readRow('1')).values[column] });
    },
  );

  it('returns the same row from a write, a first read and a repeated read', async () => {
    const photos = await openTables(photosTable);
    const row = await photos.insertRow({ id: '3', photo: createBytes(500) });
    expect([await photos.readRow('3'), await photos.readRow('3')]).toEqual([row, row]);
  });
}
