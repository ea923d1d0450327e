import { expect, it } from 'vitest';

import { type ContractContext, createFixtureClient, orderLinesTable } from '../contractSupport';
import type { FixtureTable } from '../SourceHarness';

const sitesTable: FixtureTable = {
  name: 'sites',
  columns: [{ name: 'id', type: 'int' }],
  key: ['id'],
  rows: [['1'], ['2']],
};

const assetsTable: FixtureTable = {
  name: 'assets',
  columns: [
    { name: 'id', type: 'int', isAutoIncrement: true },
    { name: 'code', type: 'text', isRequired: true, isUnique: true },
    { name: 'price', type: 'decimal' },
    { name: 'site_id', type: 'int', references: { table: 'sites', column: 'id' } },
    { name: 'store_id', type: 'int', references: { table: 'sites', column: 'id' } },
  ],
  key: ['id'],
  rows: [],
};

export function describeConstraintContract({ openTables }: ContractContext): void {
  async function openAssets() {
    const assets = await openTables(assetsTable, sitesTable);
    await assets.insertRow({ code: 'A-1042', site_id: '1' });
    return assets;
  }

  it('describes keys and the rules of columns', async () => {
    const { source } = await openAssets();
    const table = (await source.listTables()).find(({ name }) => name === 'assets');
    expect(table).toMatchObject({
      primaryKey: ['id'],
      columns: [
        { name: 'id', dataType: 'int', isGenerated: true, isNullable: false },
        { name: 'code', maxLength: 100, isNullable: false, hasDefault: false, isGenerated: false },
        { name: 'price', dataType: 'decimal', scale: 2, isNullable: true, hasDefault: false },
        { name: 'site_id' },
        { name: 'store_id' },
      ],
    });
    expect(table.foreignKeys).toContainEqual({
      columns: ['site_id'],
      referencedTable: 'sites',
      referencedColumns: ['id'],
    });
  });

  it('lists a composite primary key in its own order', async () => {
    const { source } = await openTables({ ...orderLinesTable, key: ['line_id', 'order_id'] });
    expect((await source.listTables())[0].primaryKey).toEqual(['line_id', 'order_id']);
  });

  it('does not report the columns of a composite key as generated', async () => {
    const [table] = await (await openTables(orderLinesTable)).source.listTables();
    expect(table.columns.filter((column) => column.isGenerated)).toEqual([]);
  });

  it('returns the key that an auto-increment column assigns', async () => {
    const row = await (await openAssets()).insertRow({ id: null, code: 'B-7' });
    expect(row).toMatchObject({ key: ['2'], values: { id: '2', code: 'B-7' } });
  });

  it.each([
    { code: 'value_required', column: 'code', values: { price: '1.00' } },
    { code: 'value_required', column: 'code', values: { code: null, price: '1.00' } },
    { code: 'value_too_long', column: 'code', values: { code: 'x'.repeat(101), price: '1.00' } },
    { code: 'value_invalid', column: 'price', values: { code: 'B-7', price: '1.005' } },
    {
      code: 'value_out_of_range',
      column: 'price',
      values: { code: 'B-7', price: '12345678901234567890.12' },
    },
    { code: 'duplicate_value', column: 'code', values: { code: 'A-1042', price: '1.00' } },
    {
      code: 'missing_reference',
      column: 'site_id',
      values: { code: 'B-7', site_id: '9', store_id: '1' },
    },
    {
      code: 'missing_reference',
      column: 'store_id',
      values: { code: 'B-7', site_id: '1', store_id: '9' },
    },
    { code: 'unknown_field', column: 'colour', values: { code: 'B-7', colour: 'red' } },
  ])('refuses an insert with $code at $column', async ({ code, column, values }) => {
    await expect((await openAssets()).insertRow(values)).rejects.toMatchObject({ code, column });
  });

  it('keeps the refused value out of the error', async () => {
    const error = await (await openAssets()).insertRow({ code: 'A-1042' }).catch((cause) => cause);
    expect(error.code).toBe('duplicate_value');
    expect(`${error.stack} ${JSON.stringify(error)} ${error.cause}`).not.toContain('A-1042');
  });

  it('refuses to delete or rekey a referenced row with still_referenced', async () => {
    const sites = createFixtureClient((await openAssets()).source, sitesTable);
    await expect(sites.deleteRow('1')).rejects.toMatchObject({ code: 'still_referenced' });
    await expect(sites.updateRow(['1'], { id: '5' })).rejects.toMatchObject({
      code: 'still_referenced',
    });
  });

  it('refuses an insert without a key that nothing assigns', async () => {
    const lines = await openTables(orderLinesTable);
    await expect(lines.insertRow({ order_id: '7', item: 'Seal' })).rejects.toMatchObject({
      code: 'value_required',
      column: 'line_id',
    });
  });

  it('changes nothing when a key without a constraint matches several rows', async () => {
    const { source, readValues } = await openTables(orderLinesTable);
    const lines = createFixtureClient(source, { ...orderLinesTable, key: ['order_id'] });
    await expect(lines.deleteRow('7')).rejects.toMatchObject({ name: 'SourceError' });
    expect(await readValues()).toEqual(orderLinesTable.rows);
  });

  it('refuses to repeat a key that has no constraint', async () => {
    const { source } = await openTables(orderLinesTable);
    const lines = createFixtureClient(source, { ...orderLinesTable, key: ['item'] });
    const insertion = lines.insertRow({ order_id: '9', line_id: '1', item: 'Nut' });
    await expect(insertion).rejects.toMatchObject({ code: 'duplicate_value', column: 'item' });
  });
}
