import { expect, it } from 'vitest';

import { type ContractContext, createNamesTable, orderLinesTable } from '../contractSupport';

export function describeReadContract({ openTables }: ContractContext): void {
  it('lists a table with its columns in order', async () => {
    const { source } = await openTables(createNamesTable('Bolt'));
    expect(await source.listTables()).toMatchObject([
      {
        name: 'items',
        isReadOnly: false,
        columns: [
          { name: 'id', dataType: 'int' },
          { name: 'name', dataType: 'string' },
        ],
      },
    ]);
  });

  it('orders integer keys by value', async () => {
    const table = createNamesTable();
    table.rows = ['10', '9', '100'].map((id) => [id, 'Bolt']);
    expect(await (await openTables(table)).readKeys()).toEqual(['9', '10', '100']);
  });

  it('returns at most limit rows after the given key', async () => {
    const items = await openTables(createNamesTable('a', 'b', 'c', 'd'));
    expect(await items.readKeys({ after: ['1'], limit: 2 })).toEqual(['2', '3']);
  });

  it('continues after a key whose row was deleted', async () => {
    const items = await openTables(createNamesTable('a', 'b', 'c'));
    await items.deleteRow('2');
    expect(await items.readKeys({ after: ['2'] })).toEqual(['3']);
  });

  it.each([false, true])('pages a composite key with isDescending %s', async (isDescending) => {
    const lines = await openTables(orderLinesTable);
    const keys = orderLinesTable.rows.map((row) => row.slice(0, 2));
    expect(await lines.readKeysByPage(isDescending)).toEqual(isDescending ? keys.reverse() : keys);
  });

  it('filters by the value of a column', async () => {
    const lines = await openTables(orderLinesTable);
    const filter = { column: 'order_id', value: '7' };
    expect(await lines.readKeys({ filter })).toEqual(['7,1', '7,2', '7,3']);
  });

  it.each(['abc', '1abc', '1.5', '', '99999999999999999999999', '1\0'])(
    'matches no row when an integer key or filter is %j',
    async (value) => {
      const items = await openTables(createNamesTable('a', 'b'));
      expect(await items.readKeys({ key: [value] })).toEqual([]);
      expect(await items.readKeys({ filter: { column: 'id', value } })).toEqual([]);
    },
  );

  it('returns only the selected columns', async () => {
    const { source, selection } = await openTables(createNamesTable('Bolt'));
    const [row] = await source.readRows({ ...selection, columns: ['name'] }, { limit: 1 });
    expect(row).toMatchObject({ key: ['1'] });
    expect(row.values).toEqual({ name: 'Bolt' });
  });

  it('rejects an unknown column with unknown_field', async () => {
    const { source, selection } = await openTables(createNamesTable('Bolt'));
    const reading = source.readRows({ ...selection, columns: ['colour'] }, { limit: 1 });
    await expect(reading).rejects.toMatchObject({ code: 'unknown_field', column: 'colour' });
  });

  it.each([
    { names: ['a', 'b'], isUnique: true },
    { names: ['a', 'a'], isUnique: false },
    { names: ['a', null], isUnique: false },
  ])('reports isUniqueKey $isUnique for $names', async ({ names, isUnique }) => {
    const { source } = await openTables(createNamesTable(...names));
    expect(await source.isUniqueKey('items', ['name'])).toBe(isUnique);
  });
}
