import { expect, it } from 'vitest';

import { type ContractContext, createFixtureClient, createNamesTable } from '../contractSupport';
import type { FixtureTable } from '../SourceHarness';

const NAMES = ['Köhler', 'Kohler', 'МОСКВА', 'Οδός', '東京都', '서울', 'İzmir', 'Ko\u0308ln'];
const SYMBOL_NAMES = ['50%', '500', 'a_b', 'axb', 'c:\\tmp', 'a.b', "O'Neil", '[x](y)*'];

const peopleTable: FixtureTable = {
  name: 'people',
  columns: [
    { name: 'id', type: 'int' },
    { name: 'first_name', type: 'text' },
    { name: 'last_name', type: 'text' },
  ],
  key: ['id'],
  rows: [
    ['1', 'Leonie', 'Köhler'],
    ['2', null, 'Sato'],
  ],
};

const visitsTable: FixtureTable = {
  name: 'visits',
  columns: [
    { name: 'id', type: 'int' },
    { name: 'person_id', type: 'int' },
  ],
  key: ['id'],
  rows: [
    ['11', '2'],
    ['12', '1'],
    ['13', null],
    ['14', '9'],
  ],
};

export function describeSearchContract({ openTables, itWith }: ContractContext): void {
  async function openVisits() {
    const { source } = await openTables(visitsTable, peopleTable);
    const textColumns = ['first_name', 'last_name'];
    const lookup = { column: 'person_id', table: 'people', valueColumn: 'id', textColumns };
    return createFixtureClient(source, visitsTable, [lookup]);
  }

  async function searchEach(names: string[], texts: string[]) {
    const items = await openTables(createNamesTable(...names));
    const results = texts.map(async (text) => {
      const rows = await items.readRows({ search: { text, columns: ['name'] } });
      return rows.map((row) => row.values.name);
    });
    return Promise.all(results);
  }

  it('ignores case in every script, and keeps accents', async () => {
    const results = await searchEach(NAMES, [
      'KÖH',
      'koh',
      'осКв',
      'ΔΌΣ',
      '京',
      '울',
      'izm',
      'KÖL',
    ]);
    expect(results).toEqual(NAMES.map((name) => [name]));
  });

  it('treats wildcards, quotes and backslashes as literal', async () => {
    const results = await searchEach(SYMBOL_NAMES, ['0%', 'a_b', '\\t', '.', "'", '[x](y)*']);
    expect(results).toEqual([['50%'], ['a_b'], ['c:\\tmp'], ['a.b'], ["O'Neil"], ['[x](y)*']]);
  });

  it('matches any of the given columns, numbers included', async () => {
    const items = await openTables(createNamesTable('Size 2', 'Nut', 'Bolt'));
    expect(await items.searchKeys('2', 'id', 'name')).toEqual(['1', '2']);
  });

  it('ignores columns that are not given', async () => {
    const items = await openTables(createNamesTable('Size 2', 'Nut'));
    expect(await items.searchKeys('2', 'name')).toEqual(['1']);
  });

  it('pages through matches that are far apart', async () => {
    const names = Array.from({ length: 3_000 }, (_, index) => (index % 700 ? 'Nut' : 'Valve'));
    const items = await openTables(createNamesTable(...names));
    const search = { text: 'valve', columns: ['name'] };
    expect(await items.readKeys({ search, after: ['1'], limit: 3 })).toEqual([
      '701',
      '1401',
      '2101',
    ]);
  });

  it('searches in descending order', async () => {
    const items = await openTables(createNamesTable('Valve', 'Nut', 'Valve'));
    const search = { text: 'valve', columns: ['name'] };
    expect(await items.readKeys({ search, isDescending: true })).toEqual(['3', '1']);
  });

  itWith('multipleTables', 'joins the non-empty text columns of a lookup', async () => {
    const rows = await (await openVisits()).readRows();
    const expectedTexts = [{ person_id: 'Sato' }, { person_id: 'Leonie Köhler' }, {}, {}];
    expect(rows.map((row) => row.lookupTexts)).toEqual(expectedTexts);
  });

  itWith('multipleTables', 'matches a lookup column by its text, not its value', async () => {
    const visits = await openVisits();
    expect(await visits.searchKeys('NIE KÖH', 'person_id')).toEqual(['12']);
    expect(await visits.searchKeys('2', 'person_id')).toEqual([]);
  });

  itWith('multipleTables', 'returns the lookup text of a written value', async () => {
    const row = await (await openVisits()).updateRow(['13'], { person_id: '2' });
    expect(row.lookupTexts).toEqual({ person_id: 'Sato' });
  });
}
