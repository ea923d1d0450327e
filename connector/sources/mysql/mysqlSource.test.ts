import { describe, expect, it } from 'vitest';

import { expectKeyTypeUsable } from '../testing/expectKeyTypeUsable';
import { openScriptedSource } from '../testing/openScriptedSource';
import { createTestDatabase } from '../testing/testDatabases';

const VALUE_BY_TYPE = {
  json: '{"n": 12345678901234567890.10}',
  'time(1)': '-102:30:00.5',
  year: '2027',
  'bigint unsigned': '18446744073709551615',
  'decimal(40,4)': '123456789012345678901234567890.1230',
  float: '1234567.1',
  double: '0.30000000000000004',
  'bit(1)': true,
  'bit(12)': '2049',
  'binary(2)': '00ff',
  "set('a','b')": 'a,b',
  point: 'POINT(1.5 2)',
  'datetime(6)': '2027-03-14T02:30:00.123456',
  'timestamp(3) null': '2027-03-14T02:30:00.25Z',
};

describe.skipIf(!process.env.TEST_MYSQL_URL)('MySQL source (TEST_MYSQL_URL)', () => {
  async function openItems(script: string) {
    const fixture = await openScriptedSource(await createTestDatabase('mysql'), script);
    return { ...fixture, items: fixture.getClient('items') };
  }

  it('round-trips every other type', async () => {
    const columns = Object.keys(VALUE_BY_TYPE).map((type) => `\`${type}\` ${type}`);
    const { items } = await openItems(`create table items (id serial primary key, ${columns})`);
    await items.insertRow(VALUE_BY_TYPE);
    expect((await items.readRow('1')).values).toEqual({ id: '1', ...VALUE_BY_TYPE });
    expect(await items.searchKeys('00FF', ...Object.keys(VALUE_BY_TYPE))).toEqual(['1']);
  });

  it.each([
    ['datetime(6)', "'2027-03-14 02:30:00.000001'", "'2027-03-14 02:30:00.000002'"],
    ['timestamp(6) default 0', "'2027-03-14 02:30:00.000001'", "'2027-03-14 02:30:00.000002'"],
    ['decimal(30)', '100000000000000000000001', '100000000000000000000002'],
    ['binary(2)', "x'00ff'", "x'8000'"],
    ['float', '1.1', '1.2'],
    ["enum('z','a')", "'z'", "'a'"],
    ['varchar(5) collate utf8mb4_general_ci', "'a'", "'B'"],
  ])('pages and updates by a %s key', (...keyCase) => expectKeyTypeUsable('mysql', keyCase));

  it('lists the members of an enum', async () => {
    const { getTable } = await openItems("create table items (grade enum('a,b', 'it''s'))");
    expect(getTable('items').columns[0].options).toEqual(['a,b', "it's"]);
  });

  it('returns a key that a default assigns', async () => {
    const { items } = await openItems("create table items (id char(3) default 'A-1' primary key)");
    expect((await items.insertRow({})).key).toEqual(['A-1']);
  });

  it('marks a table without transactions as read-only', async () => {
    const { getTable } = await openItems('create table items (id int primary key) engine MyISAM');
    expect(getTable('items').isReadOnly).toBe(true);
  });

  describe('with latin1 columns', () => {
    const script = `create table items (code varchar(9) primary key, name text) charset latin1;
      insert into items values ('A', 'Köhler')`;

    it('searches in any case', async () => {
      expect(await (await openItems(script)).items.searchKeys('KÖH', 'name')).toEqual(['A']);
    });

    it('matches no row for a key outside the character set', async () => {
      expect(await (await openItems(script)).items.readKeys({ key: ['東京'] })).toEqual([]);
    });

    it('refuses text outside the character set', async () => {
      const { items } = await openItems(script);
      await expect(items.insertRow({ code: 'B', name: '東京' })).rejects.toMatchObject({
        code: 'value_invalid',
        column: 'name',
      });
    });
  });
});
