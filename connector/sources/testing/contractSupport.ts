import { it, onTestFinished } from 'vitest';

import type { LookupJoin, RowKey, RowQuery, Source, WriteValues } from '../Source';
import type { Capability, FixtureTable, SourceHarness } from './SourceHarness';

/** Row operations on one table, each write in a transaction of its own. */
export function createTableClient(
  source: Source,
  table: string,
  keyColumns: string[],
  columns: string[],
  lookups: LookupJoin[] = [],
) {
  const selection = { table, keyColumns, columns, lookups };
  const readRows = (query: Partial<RowQuery> = {}) =>
    source.readRows(selection, { limit: 100, ...query });
  const readKeys = async (query?: Partial<RowQuery>) =>
    (await readRows(query)).map((row) => row.key.join());
  return {
    source,
    selection,
    readRows,
    readKeys,
    readRow: async (...key: RowKey) => (await readRows({ key }))[0],
    readValues: async () =>
      (await readRows()).map((row) => columns.map((name) => row.values[name])),
    searchKeys: (text: string, ...searchedColumns: string[]) =>
      readKeys({ search: { text, columns: searchedColumns } }),
    /** Reads pages of one row to the end. */
    async readKeysByPage(isDescending = false) {
      const keys: RowKey[] = [];
      while (keys.length < 100) {
        const [row] = await readRows({ after: keys.at(-1), limit: 1, isDescending });
        if (!row) break;
        keys.push(row.key);
      }
      return keys;
    },
    insertRow: (values: WriteValues) =>
      source.runTransaction((transaction) => transaction.insertRow(selection, values)),
    updateRow: (key: RowKey, values: WriteValues) =>
      source.runTransaction((transaction) => transaction.updateRow(selection, key, values)),
    deleteRow: (...key: RowKey) =>
      source.runTransaction((transaction) => transaction.deleteRow(selection, key)),
  };
}

export function createFixtureClient(source: Source, table: FixtureTable, lookups?: LookupJoin[]) {
  const columns = table.columns.map((column) => column.name);
  return createTableClient(source, table.name, table.key, columns, lookups);
}

export function createContractContext(harness: SourceHarness) {
  return {
    /** Returns a client of the first table. The fixture is removed when the test finishes. */
    async openTables(table: FixtureTable, ...otherTables: FixtureTable[]) {
      const fixture = await harness.createFixture([...otherTables, table]);
      onTestFinished(() => fixture.dispose());
      await fixture.source.listTables();
      return {
        ...createFixtureClient(fixture.source, table),
        openOtherClient: async () => createFixtureClient(await fixture.openOtherSource(), table),
      };
    },
    /** Declares a test only for sources with `capability`; it is not reported as skipped. */
    itWith(capability: Capability, title: string, test: () => Promise<void>) {
      if (harness.capabilities.includes(capability)) it(title, test);
    },
    hasCapability: (capability: Capability) => harness.capabilities.includes(capability),
  };
}

export type ContractContext = ReturnType<typeof createContractContext>;

/** A table of `id`, numbered from 1, and `name`. */
export function createNamesTable(...names: (string | null)[]): FixtureTable {
  return {
    name: 'items',
    columns: [
      { name: 'id', type: 'int' },
      { name: 'name', type: 'text' },
    ],
    key: ['id'],
    rows: names.map((name, index) => [String(index + 1), name]),
  };
}

export const orderLinesTable: FixtureTable = {
  name: 'order_lines',
  columns: [
    { name: 'order_id', type: 'int' },
    { name: 'line_id', type: 'int' },
    { name: 'item', type: 'text' },
  ],
  key: ['order_id', 'line_id'],
  rows: [
    ['7', '1', 'Bolt'],
    ['7', '2', 'Nut'],
    ['7', '3', 'Washer'],
    ['8', '1', 'Valve'],
    ['10', '2', 'Pump'],
  ],
};
