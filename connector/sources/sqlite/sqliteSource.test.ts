import { copyFileSync, existsSync, renameSync, writeFileSync } from 'node:fs';

import { describe, expect, it, onTestFinished } from 'vitest';

import { openSource } from '../openSource';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createTestDatabase } from '../testing/testDatabases';

async function openItems(script: string) {
  const fixture = await openScriptedSource(await createTestDatabase('sqlite'), script);
  return { ...fixture, items: fixture.getClient('items') };
}

async function listTablesOfFile(path: string) {
  const source = await openSource(path);
  onTestFinished(() => source.close());
  return source.listTables();
}

describe('SQLite values', () => {
  it.each([
    ['datetime', '2021-01-01 00:00:00', '2027-03-14T02:30:00', '2027-03-14 02:30:00'],
    ['datetime', '2021-01-01T00:00:00.000', '2027-03-14T02:30:10', '2027-03-14T02:30:10.000'],
    ['datetime', '2021-01-01 00:00', '2027-03-14T02:30:00', '2027-03-14 02:30'],
    ['datetime', '2021-01-01 00:00', '2027-03-14T02:30:10', '2027-03-14 02:30:10'],
    ['datetime', '2021-01-01', '2027-03-14T00:00:00', '2027-03-14'],
    ['timestamp', '2021-01-01T00:00:00Z', '2027-03-14T02:30:00+01:00', '2027-03-14T01:30:00Z'],
    ['date', '2021-01-01 00:00:00', '2027-03-14', '2027-03-14 00:00:00'],
  ])(
    'writes a %s column that holds %s in that spelling',
    async (type, example, value, expected) => {
      const { database, items } = await openItems(
        `create table items (id integer primary key, at ${type}); insert into items values (1, '${example}')`,
      );
      await items.updateRow(['1'], { at: value });
      expect(await database.query('select at from items')).toEqual([{ at: expected }]);
    },
  );

  it('does not guess the meaning of a number or local spelling in a date column', async () => {
    const { getTable } = await openItems(`create table items (a datetime, b date);
      insert into items values (1700000000, '01/02/2021')`);
    expect(getTable('items').columns.map((column) => column.dataType)).toEqual(['int', 'string']);
  });

  it('shows a decimal at its scale, without rounding stored digits', async () => {
    const { items } =
      await openItems(`create table items (id integer primary key, price numeric(10,2));
      insert into items (price) values (2), (0.1 + 0.2), (1.005), ('n/a')`);
    expect((await items.readValues()).map(([, price]) => price)).toEqual([
      '2.00',
      '0.30',
      '1.005',
      'n/a',
    ]);
    expect(await items.searchKeys('2.00', 'price')).toEqual(['1']);
  });

  it.each(['id', 'at'])(
    'pages and updates mixed types and spellings in key %s',
    async (keyColumn) => {
      const { getClient } =
        await openItems(`create table items (id primary key, at datetime, name text);
      insert into items (id, at) values (5, '2021-01-01 10:00:00'), ('5', '2021-01-01T10:00:00'),
        (x'05', '2021-01-01 10:00'), (5.5, 'soon')`);
      const items = getClient('items', [keyColumn]);
      const keys = await items.readKeysByPage();
      for (const [index, key] of keys.entries()) await items.updateRow(key, { name: `n${index}` });
      expect((await items.readValues()).map(([, , name]) => name)).toEqual([
        'n0',
        'n1',
        'n2',
        'n3',
      ]);
    },
  );

  it('pages by a case-insensitive key', async () => {
    const { items } = await openItems(`create table items (id text collate nocase primary key);
      insert into items values ('a'), ('B'), ('c')`);
    expect((await items.readKeysByPage()).flat()).toEqual(['a', 'B', 'c']);
  });
});

describe('SQLite tables', () => {
  it('reports a trigger that uses a dropped table as a refusal, not an outage', async () => {
    const { items } =
      await openItems(`create table items (id integer primary key); create table log (id);
      create trigger audit after insert on items begin insert into log values (1); end; drop table log`);
    await expect(items.insertRow({})).rejects.toMatchObject({ code: 'source_refused' });
  });

  it('never replaces a row of a table with ON CONFLICT REPLACE', async () => {
    const { items } = await openItems(
      'create table items (id integer primary key on conflict replace); insert into items values (1)',
    );
    await expect(items.insertRow({ id: '1' })).rejects.toMatchObject({ code: 'duplicate_value' });
  });

  it('resolves a foreign key that omits its column and changes the case of its table', async () => {
    const { getTable } = await openItems(
      'create table Sites (Code text primary key); create table items (site references SITES)',
    );
    expect(getTable('items').foreignKeys).toEqual([
      { columns: ['site'], referencedTable: 'Sites', referencedColumns: ['Code'] },
    ]);
  });

  it('omits a view of a dropped table', async () => {
    const { tables } = await openItems(`create table items (id); create table old (id);
      create view broken as select * from old; drop table old`);
    expect(tables.map((table) => table.name)).toEqual(['items']);
  });

  it("keeps the text of a trigger's RAISE out of the error", async () => {
    const { items } = await openItems(`create table items (id integer primary key);
      create trigger guard before insert on items begin select raise(abort, 'secret'); end`);
    await expect(items.insertRow({})).rejects.toMatchObject({
      code: 'source_refused',
      message: expect.not.stringContaining('secret'),
    });
  });
});

describe('SQLite files', () => {
  const script = 'create table items (id integer primary key)';

  it('does not create a missing file', async () => {
    const path = `${(await openItems(script)).database.sourceText}.missing`;
    await expect(listTablesOfFile(path)).rejects.toThrow('does not exist');
    expect(existsSync(path)).toBe(false);
  });

  it('names the cause for a file that is not a database', async () => {
    const path = `${(await openItems(script)).database.sourceText}.db`;
    writeFileSync(path, 'Not a database. '.repeat(100));
    await expect(listTablesOfFile(path)).rejects.toThrow('file is not a database');
  });

  it('leaves the journal mode and the schema as they are', async () => {
    const { database, items } = await openItems(script);
    await items.insertRow({});
    expect(await database.query('pragma journal_mode')).toEqual([{ journal_mode: 'delete' }]);
    expect(await database.query('select name from sqlite_schema')).toEqual([{ name: 'items' }]);
  });

  it('follows a file that is replaced, as by a restored backup', async () => {
    const { database, items } = await openItems(script);
    copyFileSync(database.sourceText, `${database.sourceText}.backup`);
    await items.insertRow({});
    renameSync(`${database.sourceText}.backup`, database.sourceText);
    await expect.poll(() => items.readKeys(), { timeout: 30_000 }).toEqual([]);
  });
});
