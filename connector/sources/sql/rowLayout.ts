import type { FieldValue, FieldValues } from '@rowpad/protocol/record';
import { sql } from 'kysely';

import type { RowKey, SourceRow } from '../Source';
import type { ResolvedSelection } from './Catalog';
import { decodeText } from './codecs';
import { computeDigest } from './computeDigest';
import {
  referenceColumn,
  referenceLookupColumn,
  selectColumn,
  selectFromLookup,
} from './fragments';
import type { SqlValue } from './SqlConnection';
import type { Sql, SqlColumn } from './SqlDialect';

/** `length` reads no blob content; its rows are decoded only after digests replace the lengths. */
export type BlobMode = 'digest' | 'length';

interface ResultEntry {
  column: SqlColumn;
  /** In a result row. */
  index: number;
}

/**
 * The result columns of a row, in order: scalar columns (the key first), blob columns, the texts
 * of each lookup, the hash of the scalar columns if the engine computes it, the object of the JSON
 * columns if there are any, and the row identity.
 */
export interface RowLayout {
  scalarColumns: SqlColumn[];
  blobColumns: SqlColumn[];
  hashedColumns: SqlColumn[];
  jsonColumns: SqlColumn[];
  /** The other selected columns. */
  valueEntries: ResultEntry[];
  /** The columns of the rowVersion that the engine does not hash. */
  versionEntries: ResultEntry[];
  hashIndex: number;
  jsonIndex: number;
  identityIndex: number;
}

const layouts = new WeakMap<ResolvedSelection, RowLayout>();

const isBlob = (column: SqlColumn) => column.schema.dataType === 'blob';
const isScalar = (column: SqlColumn) => !isBlob(column);

function createRowLayout(selection: ResolvedSelection): RowLayout {
  const { dialect, table, keyColumns, forwardedColumns, versionColumns, lookups } = selection;
  const jsonColumns = forwardedColumns.filter((column) => dialect.json?.supportsColumn(column));
  const valueColumns = selection.columns.filter((column) => !jsonColumns.includes(column));
  const hashedColumns = dialect.hashColumns ? versionColumns.filter(isScalar) : [];
  const unhashedColumns = versionColumns.filter((column) => !hashedColumns.includes(column));
  const fetchedColumns = [...valueColumns, ...unhashedColumns];
  const scalarColumns = [...new Set([...keyColumns, ...fetchedColumns.filter(isScalar)])];
  // All or none, because the digests of a row are cached together.
  const blobColumns = fetchedColumns.some(isBlob) ? table.columns.filter(isBlob) : [];
  const resultColumns = [...scalarColumns, ...blobColumns];
  const createEntry = (column: SqlColumn) => ({ column, index: resultColumns.indexOf(column) });
  const hashIndex = resultColumns.length + lookups.flatMap((lookup) => lookup.textColumns).length;
  const jsonIndex = hashIndex + (hashedColumns.length > 0 ? 1 : 0);
  return {
    scalarColumns,
    blobColumns,
    hashedColumns,
    jsonColumns,
    valueEntries: valueColumns.map(createEntry),
    versionEntries: unhashedColumns.map(createEntry),
    hashIndex,
    jsonIndex,
    identityIndex: jsonIndex + (jsonColumns.length > 0 ? 1 : 0),
  };
}

export function getRowLayout(selection: ResolvedSelection): RowLayout {
  const layout = layouts.get(selection) ?? createRowLayout(selection);
  layouts.set(selection, layout);
  return layout;
}

export function buildRowResults(
  selection: ResolvedSelection,
  blobMode: BlobMode,
): { results: Sql[]; digestIndexes: number[] } {
  const { dialect, table, lookups } = selection;
  const { scalarColumns, blobColumns, hashedColumns, jsonColumns } = getRowLayout(selection);
  const results = [
    ...scalarColumns.map((column) => selectColumn(referenceColumn(table, column), column)),
    ...blobColumns.map((column) => {
      const reference = referenceColumn(table, column);
      if (blobMode === 'length') return sql`length(${reference})`;
      return dialect.digestBlob?.(reference) ?? reference;
    }),
    ...lookups.flatMap((lookup) =>
      lookup.textColumns.map((column) =>
        selectFromLookup(selection, lookup, selectColumn(referenceLookupColumn(column), column)),
      ),
    ),
  ];
  if (dialect.hashColumns && hashedColumns.length > 0) {
    results.push(dialect.hashColumns(table, hashedColumns));
  }
  if (dialect.json && jsonColumns.length > 0) {
    results.push(dialect.json.buildObject(table, jsonColumns));
  }
  if (table.rowIdentity && blobColumns.length > 0) results.push(table.rowIdentity);
  const isHashedByWorker = blobMode === 'digest' && !dialect.digestBlob;
  const blobIndexes = blobColumns.map((_, index) => scalarColumns.length + index);
  return { results, digestIndexes: isHashedByWorker ? blobIndexes : [] };
}

function decodeValue(column: SqlColumn, storedValue: SqlValue = null): FieldValue {
  if (storedValue === null) return null;
  return isBlob(column) ? decodeText(storedValue) : column.codec.decode(storedValue);
}

/** Decodes the leading result columns. */
export function decodeKey({ keyColumns }: ResolvedSelection, resultRow: SqlValue[]): RowKey {
  return keyColumns.map(({ codec }, index) => {
    const storedValue = resultRow[index] ?? '';
    return codec.decodeKey?.(storedValue) ?? String(codec.decode(storedValue));
  });
}

function computeRowVersion(layout: RowLayout, resultRow: SqlValue[]): string {
  const parts: string[] = [];
  for (const { column, index } of layout.versionEntries) {
    const storedValue = resultRow[index] ?? null;
    // Nulls are omitted, so that adding or dropping an empty column changes no rowVersion.
    if (storedValue === null) continue;
    const text = decodeText(storedValue);
    parts.push(`${column.schema.name}\0${typeof storedValue}\0${text.length}\0${text}`);
  }
  const engineHash = layout.hashedColumns.length > 0 ? String(resultRow[layout.hashIndex]) : '';
  if (parts.length === 0) return engineHash;
  if (engineHash) parts.push(engineHash);
  return computeDigest(parts.sort().join('\0'));
}

export function decodeRow(selection: ResolvedSelection, resultRow: SqlValue[]): SourceRow {
  const layout = getRowLayout(selection);
  const values: FieldValues = {};
  for (const { column, index } of layout.valueEntries) {
    values[column.schema.name] = decodeValue(column, resultRow[index]);
  }
  const lookupTexts: Record<string, string> = {};
  let textIndex = layout.scalarColumns.length + layout.blobColumns.length;
  for (const { column, textColumns } of selection.lookups) {
    const texts = textColumns
      .map((textColumn) => decodeValue(textColumn, resultRow[textIndex++]))
      .filter((text) => text !== null && text !== '');
    if (texts.length > 0) lookupTexts[column.schema.name] = texts.join(' ');
  }
  const rowVersion = computeRowVersion(layout, resultRow);
  const row: SourceRow = { key: decodeKey(selection, resultRow), values, lookupTexts, rowVersion };
  if (layout.jsonColumns.length > 0) row.valuesJson = String(resultRow[layout.jsonIndex]);
  return row;
}
