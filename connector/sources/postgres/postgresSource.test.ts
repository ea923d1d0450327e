import { describe, expect, it } from 'vitest';

import { createTableClient } from '../testing/contractSupport';
import { expectKeyTypeUsable } from '../testing/expectKeyTypeUsable';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createPostgresDatabase } from '../testing/testDatabases';

const UUID = '0b9f1c52-6f1e-4c0a-9d55-1a2b3c4d5e6f';
const VALUE_BY_TYPE = {
  uuid: UUID,
  json: '{"n": 12345678901234567890.10}',
  jsonb: '{"n": 12345678901234567890.10}',
  'integer[]': '{1,NULL,3}',
  time: '02:30:00.5',
  interval: '1 day 02:00:00',
  money: '-1234.50',
  inet: '192.0.2.1',
  point: '(1.5,2)',
  'char(8)': 'A-1',
  numeric: '123456789012345678901234567890.1230',
  real: '1.1',
  'double precision': '0.30000000000000004',
  'timestamp(6)': '2027-03-14T02:30:00.123456',
};

describe.skipIf(!process.env.TEST_POSTGRES_URL)('PostgreSQL source (TEST_POSTGRES_URL)', () => {
  async function openItems(script: string, encoding?: string) {
    const fixture = await openScriptedSource(await createPostgresDatabase(encoding), script);
    return { ...fixture, items: fixture.getClient('items') };
  }

  it("names the column whose domain's check fails", async () => {
    const { items } = await openItems(
      'create domain positive as int check (value > 0); create table items (id int primary key, qty positive)',
    );
    await expect(items.insertRow({ id: '1', qty: '-1' })).rejects.toMatchObject({ column: 'qty' });
  });

  it('round-trips every other type as text', async () => {
    const columns = Object.keys(VALUE_BY_TYPE).map((type) => `"${type}" ${type}`);
    const { items } = await openItems(`create table items (id serial primary key, ${columns})`);
    await items.insertRow(VALUE_BY_TYPE);
    expect((await items.readRow('1')).values).toEqual({ id: '1', ...VALUE_BY_TYPE });
    expect(await items.searchKeys('192.0', ...Object.keys(VALUE_BY_TYPE))).toEqual(['1']);
  });

  it('forwards as JSON the same values that it decodes', async () => {
    const values = {
      ...VALUE_BY_TYPE,
      text: 'a "quoted" \\ line\nwith 東京 😀',
      'varchar(8)': null,
      bigint: '9007199254740993',
      'numeric(5,2)': '-0.50',
      boolean: false,
      date: '2027-03-14',
    };
    const columns = Object.keys(values);
    const definitions = columns.map((type) => `"${type}" ${type}`);
    const { source, items } = await openItems(
      `create table items (id serial primary key, ${definitions})`,
    );
    const { rowVersion } = await items.insertRow(values);
    const selection = { table: 'items', keyColumns: ['id'], columns, lookups: [] };
    const [row] = await source.readRows({ ...selection, forwardedColumns: columns }, { limit: 1 });
    expect({ ...row.values, ...JSON.parse(row.valuesJson) }).toEqual(values);
    expect(row.rowVersion).toBe(rowVersion);
  });

  it('forwards a column whose name has quotes and a backslash', async () => {
    const name = `it's a \\ "size"`;
    const { source, items } = await openItems(
      `create table items (id serial primary key, "${name.replaceAll('"', '""')}" text)`,
    );
    await items.insertRow({ [name]: 'L' });
    const selection = { ...items.selection, forwardedColumns: [name] };
    const [row] = await source.readRows(selection, { limit: 1 });
    expect(JSON.parse(row.valuesJson)).toEqual({ [name]: 'L' });
  });

  it('evaluates no unselected column when it omits the rowVersion', async () => {
    const { source } = await openItems(`create table items (id int primary key);
      insert into items values (1);
      create view ratios as select id, 1 / (id - 1) as ratio, int4send(1 / (id - 1)) as photo from items`);
    const selection = { table: 'ratios', keyColumns: ['id'], columns: ['id'], lookups: [] };
    const rows = await source.readRows({ ...selection, omitsRowVersion: true }, { limit: 1 });
    expect(rows).toMatchObject([{ values: { id: '1' } }]);
  });

  it('names the column whose type refuses a text', async () => {
    const { items } = await openItems('create table items (id int primary key, data json)');
    await expect(items.insertRow({ id: '1', data: '{secret' })).rejects.toMatchObject({
      code: 'value_invalid',
      column: 'data',
      message: expect.not.stringContaining('secret'),
    });
  });

  it('keeps the instant of a timestamptz', async () => {
    const { items } = await openItems('create table items (id int primary key, at timestamptz)');
    const { values } = await items.insertRow({ id: '1', at: '2027-03-14T02:30:00.25+05:30' });
    expect(new Date(values.at).toISOString()).toBe('2027-03-13T21:00:00.250Z');
  });

  it.each([
    ['timestamp', "'2027-03-14 02:30:00.000001'", "'2027-03-14 02:30:00.000002'"],
    ['timestamptz', "'2027-03-14 02:30:00.000001Z'", "'infinity'"],
    ['uuid', `'${UUID}'`, "'ffffffff-ffff-ffff-ffff-ffffffffffff'"],
    ['bytea', "'\\x00ff'", "'\\x80'"],
    ['real', '1.1', '1.2'],
    ['date', "'2027-03-14'", "'2027-03-15'"],
  ])('pages and updates by a %s key', (...keyCase) => expectKeyTypeUsable('postgres', keyCase));

  it('lists the labels of an enum, and the rules of a domain', async () => {
    const { getTable } = await openItems(`create type grade as enum ('pass', 'fail');
      create domain code as varchar(8) not null; create table items (grade grade, code code)`);
    expect(getTable('items').columns).toMatchObject([
      { dataType: 'string', options: ['pass', 'fail'] },
      { maxLength: 8, isNullable: false },
    ]);
  });

  it('qualifies tables outside the default schema', async () => {
    const { getTable, getClient } = await openItems(`create schema stock;
      create table stock.items (id int primary key); create table items (id int references stock.items)`);
    expect(getTable('items').foreignKeys[0].referencedTable).toBe('stock.items');
    expect((await getClient('stock.items').insertRow({ id: '1' })).key).toEqual(['1']);
  });

  it('resolves a lookup between columns of different types', async () => {
    const { source } = await openItems(`create table sites (id int primary key, name text);
      create table items (id int primary key, site text);
      insert into sites values (7, 'Depot'); insert into items values (1, '7')`);
    const lookup = { column: 'site', table: 'sites', valueColumn: 'id', textColumns: ['name'] };
    const items = createTableClient(source, 'items', ['id'], ['site'], [lookup]);
    expect((await items.readRow('1')).lookupTexts).toEqual({ site: 'Depot' });
  });

  it.each(['WIN1251', 'SQL_ASCII'])('searches a %s database in any case', async (encoding) => {
    const { items } = await openItems(
      "create table items (id int primary key, name text); insert into items values (1, 'Йошкар kiosk')",
      encoding,
    );
    expect(await items.searchKeys('йОШКАР KI', 'name')).toEqual(['1']);
    expect(await items.searchKeys('東京', 'name')).toEqual([]);
  });

  it('returns what an AFTER trigger changed', async () => {
    const { items } = await openItems(`create table items (id int primary key, code text);
      create function assign_code() returns trigger language plpgsql as
        $$ begin update items set code = 'A-' || id where id = new.id; return null; end $$;
      create trigger assign_code after insert on items for each row execute function assign_code()`);
    expect((await items.insertRow({ id: '1' })).values.code).toBe('A-1');
  });

  it('refuses text that is stored with characters replaced', async () => {
    const { items } = await openItems(`create table items (id int primary key, name text);
      create function keep_ascii() returns trigger language plpgsql as
        $$ begin new.name = regexp_replace(new.name, '[^ -~]', '?', 'g'); return new; end $$;
      create trigger keep_ascii before insert on items for each row execute function keep_ascii()`);
    await expect(items.insertRow({ id: '1', name: '東京' })).rejects.toMatchObject({
      code: 'value_invalid',
      column: 'name',
    });
  });

  it("goes on reading after a column's type is altered", async () => {
    const { database, items } = await openItems(
      'create table items (id int primary key, qty int); insert into items values (1, 5)',
    );
    await items.readRows();
    await database.execute('alter table items alter qty type numeric(5, 1)');
    expect(await items.readValues()).toEqual([['1', '5.0']]);
  });

  it('rejects a transaction that continued after a failed statement', async () => {
    const { source, items } = await openItems('create table items (id int primary key)');
    const writing = source.runTransaction(async (transaction) => {
      await transaction.insertRow(items.selection, { id: '1' });
      await transaction.insertRow(items.selection, { id: '1' }).catch(() => undefined);
    });
    await expect(writing).rejects.toMatchObject({ code: 'source_refused' });
  });

  it('reports the outcome of a transaction by its id', async () => {
    const { source, items } = await openItems('create table items (id int primary key)');
    const committedId = await source.runTransaction(async (transaction) => {
      await transaction.insertRow(items.selection, { id: '1' });
      const id = await transaction.getTransactionId();
      expect(await source.getTransactionOutcome(id)).toBe('in_progress');
      return id;
    });
    const abortedId = await source
      .runTransaction(async (transaction) => Promise.reject(await transaction.getTransactionId()))
      .catch((id) => id);
    expect(await source.getTransactionOutcome(committedId)).toBe('committed');
    expect(await source.getTransactionOutcome(abortedId)).toBe('aborted');
    expect(await source.getTransactionOutcome('999999999999')).toBe('unknown');
  });
});
