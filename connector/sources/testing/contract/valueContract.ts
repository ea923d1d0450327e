import { expect, it, onTestFinished, vi } from 'vitest';

import { type ContractContext, createNamesTable } from '../contractSupport';
import type { FixtureColumn, FixtureTable, FixtureValue } from '../SourceHarness';

const VALUES_BY_TYPE: [FixtureColumn['type'], FixtureValue[]][] = [
  ['text', ['東京 서울 Москва 😀', '"a", \'b\'; --', ' padded ', 'two\nlines', '=1+1', null]],
  ['int', ['0', '-2147483648', '2147483647', null]],
  ['decimal', ['-123.45', '2.50', '0.01', '99999999.99', null]],
  ['date', ['2027-03-14', '1962-02-18', null]],
  ['datetime', ['2027-03-14T02:30:00', '2021-01-01T00:00:00', null]],
  ['bool', [true, false, null]],
];

function createValuesTable(type: FixtureColumn['type'], values: FixtureValue[]): FixtureTable {
  return {
    name: 'items',
    columns: [
      { name: 'id', type: 'int' },
      { name: 'content', type },
    ],
    key: ['id'],
    rows: values.map((value, index) => [String(index + 1), value]),
  };
}

function createKeysTable(type: FixtureColumn['type'], keys: string[]): FixtureTable {
  return {
    name: 'items',
    columns: [
      { name: 'code', type },
      { name: 'name', type: 'text' },
    ],
    key: ['code'],
    rows: keys.map((key) => [key, 'old']),
  };
}

export function describeValueContract({ openTables, itWith }: ContractContext): void {
  async function expectValuesRewritten(type: FixtureColumn['type'], values: FixtureValue[]) {
    const items = await openTables(createValuesTable(type, values.toReversed()));
    for (const [index, content] of values.entries()) {
      await items.updateRow([String(index + 1)], { content });
    }
    const storedValues = await (await items.openOtherClient()).readValues();
    expect(storedValues.map(([, content]) => content)).toEqual(values);
  }

  async function expectNamesUsable(tableName: string, names: string[]) {
    const items = await openTables({
      name: tableName,
      columns: names.map((name) => ({ name, type: 'text' })),
      key: [names[0]],
      rows: [names.map(() => 'old')],
    });
    const createValues = (text: string) => Object.fromEntries(names.map((name) => [name, text]));
    await items.insertRow(createValues('added'));
    await items.updateRow(['old'], createValues('edited'));
    const rows = await items.readRows({ search: { text: 'ED', columns: names } });
    expect(rows.map((row) => row.values)).toEqual([createValues('added'), createValues('edited')]);
  }

  it.each(VALUES_BY_TYPE)('reads %s values exactly', async (type, values) => {
    const table = createValuesTable(type, values);
    expect(await (await openTables(table)).readValues()).toEqual(table.rows);
  });

  it.each(VALUES_BY_TYPE)('writes %s values exactly', expectValuesRewritten);

  itWith('emptyText', 'distinguishes empty text from null', () =>
    expectValuesRewritten('text', ['', null]),
  );

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'does not shift a date or datetime in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      await expectValuesRewritten('date', ['2027-03-14', '2027-09-26']);
      await expectValuesRewritten('datetime', ['2027-03-14T02:30:00', '2027-09-26T02:30:00']);
    },
  );

  it('keeps text keys that look like numbers apart', async () => {
    const items = await openTables(createKeysTable('text', ['004210', '12e3456', '4210']));
    await items.updateRow(['4210'], { name: 'new' });
    expect(await items.readValues()).toEqual([
      ['004210', 'old'],
      ['12e3456', 'old'],
      ['4210', 'new'],
    ]);
  });

  it('stores digits in a text column as typed', async () => {
    const items = await openTables(createNamesTable('Bolt'));
    expect((await items.updateRow(['1'], { name: '005' })).values.name).toBe('005');
  });

  itWith('bigIntegers', 'keeps keys above 2^53 apart', async () => {
    const keys = ['9007199254740992', '9007199254740993'];
    const items = await openTables(createKeysTable('bigint', keys));
    await items.updateRow([keys[1]], { name: 'new' });
    expect(await items.readValues()).toEqual([
      [keys[0], 'old'],
      [keys[1], 'new'],
    ]);
    expect(await items.readKeys({ after: [keys[0]] })).toEqual([keys[1]]);
  });

  it('pages by a datetime key', async () => {
    const keys = ['2027-03-14T02:30:00', '2027-03-14T02:30:01'];
    const items = await openTables(createKeysTable('datetime', keys));
    expect((await items.readKeysByPage()).flat()).toEqual(keys);
  });

  it('reads and writes names that look like syntax', () =>
    expectNamesUsable('Order v1.2', ['Ser. No.', 'Passed?', "Owner's name", 'Order', 'a"b`c $1']));

  itWith('unicodeNames', 'reads and writes names outside ASCII', () =>
    expectNamesUsable('検査', ['Größe', '数量']),
  );
}
