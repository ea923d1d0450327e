import { existsSync } from 'node:fs';

import { describe, expect, it, onTestFinished } from 'vitest';

import { openSource } from '../openSource';
import { SqlSource } from '../sql/SqlSource';
import { createTableClient } from '../testing/contractSupport';
import { getOdbcSourceText } from '../testing/getOdbcSourceText';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createTestDatabase } from '../testing/testDatabases';
import { listOdbcDrivers } from './findAccessConnectionString';
import { createOdbcDialect } from './openOdbcSource';

const LONG_TEXT = '東京😀\r\n'.repeat(50_000);
const WIDE_DECIMAL = '-123456789012345678901234567890.1230';

async function openItems(engine: string, script: string) {
  const database = await createTestDatabase(engine);
  const fixture = await openScriptedSource(database, script, getOdbcSourceText(database));
  return { ...fixture, items: fixture.getClient('items') };
}

async function expectRoundTrip(engine: string, valueByType: Record<string, unknown>) {
  const columns = Object.keys(valueByType).map((type, index) => `c${index} ${type}`);
  const { items } = await openItems(engine, `create table items (id int primary key, ${columns})`);
  const entries = Object.values(valueByType).map((value, index) => [`c${index}`, value]);
  const values = { id: '1', ...Object.fromEntries(entries) };
  await items.insertRow(values);
  expect((await items.readRow('1')).values).toEqual(values);
}

function openSourceWithoutProfile(database) {
  const connectionString = getOdbcSourceText(database).replace('odbc:', '');
  const source = new SqlSource(async () => createOdbcDialect(connectionString, 'Unknown', '"'));
  onTestFinished(() => source.close());
  return source;
}

async function listTables(sourceText: string) {
  const source = await openSource(sourceText);
  onTestFinished(() => source.close());
  return source.listTables();
}

describe.skipIf(!process.env.TEST_ODBC_POSTGRES_DRIVER)('ODBC (TEST_ODBC_POSTGRES_DRIVER)', () => {
  it('round-trips long text, wide decimals and other types', () =>
    expectRoundTrip('postgres', {
      text: LONG_TEXT,
      'numeric(40,4)': WIDE_DECIMAL,
      'numeric(5,2)': '-123.45',
      numeric: '1.123456789',
      'double precision': '0.30000000000000004',
      timestamp: '2027-03-14T02:30:00.123456',
      uuid: '0B9F1C52-6F1E-4C0A-9D55-1A2B3C4D5E6F',
      money: '1234.50',
      json: '{"n": 1.10}',
      time: '02:30:00',
    }));

  it('keeps the instant of a timestamptz', async () => {
    const { items } = await openItems(
      'postgres',
      'create table items (id int primary key, at timestamptz)',
    );
    const { values } = await items.insertRow({ id: '1', at: '2027-03-14T02:30:00.25+05:30' });
    expect(new Date(values.at).toISOString()).toBe('2027-03-13T21:00:00.250Z');
  });

  it('qualifies tables outside the default schema', async () => {
    const { getTable, getClient } = await openItems(
      'postgres',
      `create schema stock;
      create table stock.items (id int primary key); create table items (id int references stock.items)`,
    );
    expect(getTable('items').foreignKeys[0].referencedTable).toBe('stock.items');
    expect((await getClient('stock.items').insertRow({ id: '1' })).key).toEqual(['1']);
  });

  it('finds the same keys by catalog functions as by its schema queries', async () => {
    const { database, tables } = await openItems(
      'postgres',
      `create table items (b serial, a int, primary key (a, b));
      create table parts (id serial primary key, x int, y int, foreign key (y, x) references items)`,
    );
    const getKeys = ({ primaryKey, foreignKeys, columns }) => [
      primaryKey,
      foreignKeys.map((key) => [key.columns, key.referencedColumns]),
      columns.map((column) => column.isGenerated),
    ];
    const tablesWithoutProfile = await openSourceWithoutProfile(database).listTables();
    expect(tablesWithoutProfile.map(getKeys)).toEqual(tables.map(getKeys));
  });

  it('locks a row by a no-op UPDATE in a DBMS without a profile', async () => {
    const { database } = await openItems(
      'postgres',
      "create table items (id int primary key, name text); insert into items values (1, 'Bolt')",
    );
    const source = openSourceWithoutProfile(database);
    const { selection } = createTableClient(source, 'public.items', ['id'], ['name']);
    await source.runTransaction(async (transaction) => {
      expect(await transaction.lockRows(selection, { key: ['1'], limit: 1 })).toHaveLength(1);
      await expect(database.query('select from items for update nowait')).rejects.toThrow('lock');
    });
  });
});

describe.skipIf(!process.env.TEST_ODBC_MYSQL_DRIVER)('ODBC (TEST_ODBC_MYSQL_DRIVER)', () => {
  it('round-trips long text, wide decimals and other types', () =>
    expectRoundTrip('mysql', {
      longtext: LONG_TEXT,
      'decimal(40,4)': WIDE_DECIMAL,
      'decimal(5,2)': '-123.45',
      'bigint unsigned': '18446744073709551615',
      'datetime(6)': '2027-03-14T02:30:00.123456',
      'bit(1)': true,
      'bit(8)': '5',
      'int zerofill': '42',
      'timestamp(3)': '2027-03-14T02:30:00.25Z',
      'binary(2)': '00ff',
      "enum('a','b')": 'b',
    }));

  it('marks a table without transactions as read-only', async () => {
    const { getTable } = await openItems('mysql', 'create table items (id int) engine MyISAM');
    expect(getTable('items').isReadOnly).toBe(true);
  });
});

describe.skipIf(!process.env.TEST_ODBC_SQLITE_DRIVER)('ODBC (TEST_ODBC_SQLITE_DRIVER)', () => {
  it('round-trips long text', () => expectRoundTrip('sqlite', { text: LONG_TEXT }));

  it('resolves a foreign key that omits its columns and respells its table', async () => {
    const { getTable } = await openItems(
      'sqlite',
      'create table Orders (no text primary key); create table items (order_no references ORDERS)',
    );
    expect(getTable('items').foreignKeys).toEqual([
      { columns: ['order_no'], referencedTable: 'Orders', referencedColumns: ['no'] },
    ]);
  });

  it('does not create a missing file', async () => {
    const { database } = await openItems('sqlite', 'create table items (id int)');
    const sourceText = `${database.sourceText}.missing`;
    await expect(
      listTables(getOdbcSourceText({ engine: 'sqlite', sourceText })),
    ).rejects.toMatchObject({
      code: 'source_unavailable',
    });
    expect(existsSync(sourceText)).toBe(false);
  });

  it('names a driver that is not installed', async () => {
    await expect(listTables('odbc:Driver={Absent};PWD=secret')).rejects.toThrow('Absent');
  });

  it('lists the installed drivers', async () => {
    expect(await listOdbcDrivers()).toContain(process.env.TEST_ODBC_SQLITE_DRIVER);
  });
});
