import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { foldSearchText } from '@rowpad/protocol/search';

import type { LookupJoin, RowKey, RowQuery, RowSelection, SourceRow } from '../Source';
import { SourceError } from '../SourceError';
import { computeDigest } from '../sql/computeDigest';
import type { FileRow, FileTable } from './FileDocument';
import { forEachYielding, mapYielding } from './forEachYielding';
import { getRowIndex, getRowKey } from './RowIndex';
import { getColumn, getColumns, getTable } from './tableSchema';

type TextReader = (row: FileRow) => string | undefined;

/** Leaves out formula results, which change without an edit, and empty cells of new columns. */
function computeRowVersion({ schema }: FileTable, row: FileRow): string {
  const entries = schema.columns.flatMap(({ name }, index) => {
    const value = row.values[index] ?? null;
    return value === null || row.formulaIndexes?.includes(index) ? [] : [name, value];
  });
  return computeDigest(JSON.stringify(entries));
}

function createColumnReader(table: FileTable, columnName: string): TextReader {
  const { index } = getColumn(table, columnName);
  return (row) => row.values[index]?.toString();
}

async function createLookupReader(tables: FileTable[], table: FileTable, lookup: LookupJoin) {
  const lookupTable = getTable(tables, lookup.table);
  const lookupIndex = await getRowIndex(lookupTable, [lookup.valueColumn]);
  const readValue = createColumnReader(table, lookup.column);
  const textReaders = lookup.textColumns.map((name) => createColumnReader(lookupTable, name));
  const findText = (value: string) => {
    const lookupRow = lookupIndex.findFirstRow([value]);
    return lookupRow ? textReaders.flatMap((read) => read(lookupRow) ?? []).join(' ') : null;
  };
  const textsByValue = new Map<string, string | null>();
  const readText: TextReader = (row) => {
    const value = readValue(row) ?? '';
    return getOrCreate(textsByValue, value, () => findText(value)) ?? undefined;
  };
  return [lookup.column, readText] as const;
}

/** The row with `key`. A key that several rows have is an error, never a choice among them. */
export async function findRow(table: FileTable, keyColumns: string[], key: RowKey) {
  const keyIndex = await getRowIndex(table, keyColumns);
  const rows = keyIndex.findRows(key);
  if (rows.length > 1) {
    throw new SourceError('source_unavailable', keyIndex.describeDuplicate(rows));
  }
  return rows[0];
}

async function getCandidateRows(table: FileTable, selection: RowSelection, query: RowQuery) {
  const { keyColumns, columns } = selection;
  if (query.key) {
    const row = await findRow(table, keyColumns, query.key);
    return row ? [row] : [];
  }
  const keyIndex = await getRowIndex(table, keyColumns);
  // Pages in key order would skip rows whose key is empty or repeated. That loses nothing if only
  // the values of one column are listed, as for the options of a lookup.
  const isValueList = !query.filter && new Set([...keyColumns, ...columns]).size === 1;
  const problem = isValueList ? undefined : keyIndex.describeProblem();
  if (problem) throw new SourceError('source_unavailable', problem);
  return keyIndex.iterateRows(query.after, query.isDescending ?? false);
}

async function createFilterPredicate(table: FileTable, filter: RowQuery['filter']) {
  if (!filter) return () => true;
  const filterIndex = await getRowIndex(table, [filter.column]);
  const matchingRows = new Set(filterIndex.findRows([filter.value]));
  return (row: FileRow) => matchingRows.has(row);
}

function createSearchPredicate(
  table: FileTable,
  search: RowQuery['search'],
  lookupReaders: Map<string, TextReader>,
) {
  if (!search?.text) return () => true;
  const searchText = foldSearchText(search.text);
  const readers = search.columns.map(
    (name) => lookupReaders.get(name) ?? createColumnReader(table, name),
  );
  return (row: FileRow) =>
    readers.some((read) => foldSearchText(read(row) ?? '').includes(searchText));
}

export async function createLookupReaders(tables: FileTable[], selection: RowSelection) {
  const table = getTable(tables, selection.table);
  return new Map(
    await Promise.all(selection.lookups.map((lookup) => createLookupReader(tables, table, lookup))),
  );
}

export function createRowConverter(
  table: FileTable,
  selection: RowSelection,
  lookupReaders: Map<string, TextReader>,
) {
  const columns = getColumns(table, selection.columns);
  const keyColumns = getColumns(table, selection.keyColumns);
  return (row: FileRow): SourceRow => ({
    key: getRowKey(row, keyColumns),
    values: Object.fromEntries(columns.map(({ name, index }) => [name, row.values[index] ?? null])),
    lookupTexts: Object.fromEntries(
      [...lookupReaders].flatMap(([name, readText]) => {
        const text = readText(row);
        return text === undefined ? [] : [[name, text] as const];
      }),
    ),
    rowVersion: selection.omitsRowVersion ? '' : computeRowVersion(table, row),
    formulaResults: row.formulaIndexes?.map((index) => row.values[index] ?? null),
  });
}

export async function queryRows(
  tables: FileTable[],
  selection: RowSelection,
  query: RowQuery,
  signal?: AbortSignal,
): Promise<SourceRow[]> {
  const table = getTable(tables, selection.table);
  const lookupReaders = await createLookupReaders(tables, selection);
  const convertRow = createRowConverter(table, selection, lookupReaders);
  const matchesFilter = await createFilterPredicate(table, query.filter);
  const matchesSearch = createSearchPredicate(table, query.search, lookupReaders);

  const rows: FileRow[] = [];
  await forEachYielding(
    await getCandidateRows(table, selection, query),
    (row) => {
      if (rows.length >= query.limit) return 'stop';
      if (matchesFilter(row) && matchesSearch(row)) rows.push(row);
    },
    signal,
  );
  return mapYielding(rows, convertRow);
}
