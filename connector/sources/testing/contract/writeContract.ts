import { expect, it } from 'vitest';

import { type ContractContext, createNamesTable, orderLinesTable } from '../contractSupport';

export function describeWriteContract({ openTables }: ContractContext): void {
  it('returns an inserted row as a later read returns it', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const row = await items.insertRow({ id: '2', name: 'Nut' });
    expect(row).toMatchObject({ key: ['2'], values: { id: '2', name: 'Nut' } });
    expect(await (await items.openOtherClient()).readRow('2')).toEqual(row);
  });

  it('refuses to insert an existing key', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const insertion = items.insertRow({ id: '1', name: 'Nut' });
    await expect(insertion).rejects.toMatchObject({ code: 'duplicate_value' });
    expect(await items.readValues()).toEqual([['1', 'Bolt']]);
  });

  it('returns an updated row as a later read returns it', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const row = await items.updateRow(['1'], { name: 'Nut' });
    expect(await (await items.openOtherClient()).readRow('1')).toEqual(row);
  });

  it('returns the new key of a row whose key is updated', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const row = await items.updateRow(['1'], { id: '5' });
    expect(row).toMatchObject({ key: ['5'], values: { name: 'Bolt' } });
  });

  it('updates one row of a composite key', async () => {
    const lines = await openTables(orderLinesTable);
    await lines.updateRow(['7', '2'], { item: 'Seal' });
    expect(await lines.readValues()).toEqual(orderLinesTable.rows.with(1, ['7', '2', 'Seal']));
  });

  it('deletes one row of a composite key', async () => {
    const lines = await openTables(orderLinesTable);
    await lines.deleteRow('7', '2');
    expect(await lines.readValues()).toEqual(orderLinesTable.rows.toSpliced(1, 1));
  });

  it('refuses to update a missing row', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    await expect(items.updateRow(['2'], { name: 'Nut' })).rejects.toMatchObject({
      name: 'SourceError',
    });
  });

  it('rolls back every write when the work rejects', async () => {
    const items = await openTables(createNamesTable('Bolt', 'Nut'));
    const failure = new Error('journal write failed');
    const writing = items.source.runTransaction(async (transaction) => {
      await transaction.updateRow(items.selection, ['1'], { name: 'Seal' });
      await transaction.deleteRow(items.selection, ['2']);
      throw failure;
    });
    await expect(writing).rejects.toBe(failure);
    expect(await items.readValues()).toEqual(createNamesTable('Bolt', 'Nut').rows);
  });

  it('hides a write from readers until it commits', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const valuesBeforeCommit = await items.source.runTransaction(async (transaction) => {
      await transaction.updateRow(items.selection, ['1'], { name: 'Seal' });
      return items.readValues();
    });
    expect(valuesBeforeCommit).toEqual([['1', 'Bolt']]);
  });

  it('loses no update between concurrent transactions that lock one row', async () => {
    const { source, selection, readValues } = await openTables(createNamesTable('x'));
    const appendLetter = () =>
      source.runTransaction(async (transaction) => {
        const [row] = await transaction.lockRows(selection, { key: ['1'], limit: 1 });
        await transaction.updateRow(selection, ['1'], { name: `${row.values.name}x` });
      });
    await Promise.all([appendLetter(), appendLetter(), appendLetter()]);
    expect(await readValues()).toEqual([['1', 'xxxx']]);
  });

  it('returns the same row from lockRows and readRows', async () => {
    const { source, selection, readRows } = await openTables(createNamesTable('Bolt'));
    const lockedRows = await source.runTransaction((transaction) =>
      transaction.lockRows(selection, { key: ['1'], limit: 1 }),
    );
    expect(lockedRows).toEqual(await readRows());
  });

  it('gives a row one rowVersion in every selection', async () => {
    const { source, selection, readRow } = await openTables(createNamesTable('Bolt'));
    const [row] = await source.readRows(
      { ...selection, keyColumns: ['name'], columns: [] },
      { limit: 1 },
    );
    expect(row.rowVersion).toBe((await readRow('1')).rowVersion);
  });

  it('changes rowVersion when another program changes an unselected column', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const selection = { ...items.selection, columns: ['id'] };
    const [rowBefore] = await items.source.readRows(selection, { limit: 1 });
    await (await items.openOtherClient()).updateRow(['1'], { name: 'bolt' });
    await expect
      .poll(async () => (await items.source.readRows(selection, { limit: 1 }))[0].rowVersion, {
        timeout: 30_000,
      })
      .not.toBe(rowBefore.rowVersion);
  });

  it('keeps rowVersion when an update changes no value', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    const { rowVersion } = await items.readRow('1');
    expect(await items.updateRow(['1'], { name: 'Bolt' })).toMatchObject({ rowVersion });
  });
}
