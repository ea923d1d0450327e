import { expect, it, onTestFinished } from 'vitest';

import { openSource } from '../openSource';
import { describeEachDriver } from '../testing/describeEachDriver';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createTestDatabase } from '../testing/testDatabases';

const ITEMS_SCRIPT = `
  create table items (id integer primary key, name varchar(50), note varchar(50));
  insert into items values (1, 'Bolt', null), (2, 'Nut', null);
  create view item_names as select id, name from items;`;

describeEachDriver('A database that others use', ({ engine, getSourceText }) => {
  async function openItems(script = ITEMS_SCRIPT) {
    const database = await createTestDatabase(engine);
    const fixture = await openScriptedSource(database, script, getSourceText(database));
    return { ...fixture, items: fixture.getClient('items') };
  }

  it('answers source_unavailable until an open transaction of another program ends', async () => {
    const { database, items } = await openItems();
    // Two SQLite libraries in one process do not see each other's locks, so both use one driver.
    const otherProgram = await openSource(getSourceText(database));
    onTestFinished(() => otherProgram.close());
    await otherProgram.runTransaction(async (transaction) => {
      await transaction.updateRow(items.selection, ['1'], { name: 'Desk' });
      await expect(items.updateRow(['1'], { note: 'Phone' })).rejects.toMatchObject({
        code: 'source_unavailable',
      });
    });
    const row = await items.updateRow(['1'], { note: 'Phone' });
    expect(row.values).toEqual({ id: '1', name: 'Desk', note: 'Phone' });
  });

  it('keeps rowVersion after an UPDATE that changes no value', async () => {
    const { database, items } = await openItems();
    const rows = await items.readRows();
    await database.execute('update items set name = name');
    expect(await items.readRows()).toEqual(rows);
  });

  it('changes rowVersion when a value moves to another column', async () => {
    const { database, items } = await openItems();
    const { rowVersion } = await items.readRow('1');
    await database.execute('update items set note = name, name = null');
    expect((await items.readRow('1')).rowVersion).not.toBe(rowVersion);
  });

  it.each(['add colour varchar(50)', 'drop column note'])(
    'keeps rowVersion after "%s" of an empty column',
    async (alteration) => {
      const { database, source, items } = await openItems();
      const readRows = () =>
        source.readRows({ ...items.selection, columns: ['name'] }, { limit: 9 });
      const rows = await readRows();
      await database.execute(`alter table items ${alteration}`);
      await source.listTables();
      expect(await readRows()).toEqual(rows);
    },
  );

  it('goes on reading after an unselected column is dropped', async () => {
    const { database, source, items } = await openItems();
    await database.execute('alter table items drop column note');
    const rows = await source.readRows({ ...items.selection, columns: ['name'] }, { limit: 1 });
    expect(rows[0].values).toEqual({ name: 'Bolt' });
  });

  it('names a dropped column that a write uses', async () => {
    const { database, items } = await openItems();
    await database.execute('alter table items drop column note');
    await expect(items.updateRow(['1'], { note: 'Phone' })).rejects.toMatchObject({
      code: 'unknown_field',
      column: 'note',
    });
  });

  it('reads a table that was created after listTables', async () => {
    const { database, source } = await openItems();
    await database.execute(
      'create table sites (id integer primary key); insert into sites values (5)',
    );
    const selection = { table: 'sites', keyColumns: ['id'], columns: [], lookups: [] };
    expect(await source.readRows(selection, { limit: 1 })).toMatchObject([{ key: ['5'] }]);
  });

  it('reads a view and refuses to write it', async () => {
    const { getTable, getClient } = await openItems();
    const view = getClient('item_names', ['id']);
    expect(getTable('item_names').isReadOnly).toBe(true);
    expect(await view.searchKeys('NUT', 'name')).toEqual(['2']);
    await expect(view.deleteRow('1')).rejects.toMatchObject({ code: 'read_only' });
  });

  it('reports a computed column as generated', async () => {
    const { getTable } = await openItems(
      'create table items (id integer primary key, qty integer, total integer generated always as (qty * 2) stored)',
    );
    const writableColumns = getTable('items').columns.filter((column) => !column.isGenerated);
    expect(writableColumns.map((column) => column.name)).not.toContain('total');
  });

  it('reports ON DELETE RESTRICT as still_referenced', async () => {
    const { items } = await openItems(`${ITEMS_SCRIPT}
      create table parts (item_id integer, foreign key (item_id) references items (id) on delete restrict);
      insert into parts values (1)`);
    await expect(items.deleteRow('1')).rejects.toMatchObject({ code: 'still_referenced' });
  });

  it('reports a failed CHECK as value_invalid', async () => {
    const { items } = await openItems(
      'create table items (id integer primary key, qty integer check (qty > 0)); insert into items values (1, 1)',
    );
    await expect(items.updateRow(['1'], { qty: '-5' })).rejects.toMatchObject({
      code: 'value_invalid',
      column: 'qty',
    });
  });

  it('rejects a search whose signal is aborted', async () => {
    const { source, items } = await openItems();
    const query = { search: { text: 'nut', columns: ['name'] }, limit: 1 };
    await expect(
      source.readRows(items.selection, query, AbortSignal.abort()),
    ).rejects.toMatchObject({
      code: 'source_unavailable',
    });
  });
});
