import MDBReader, { type Column, type Table, type Value } from 'mdb-reader';

import { getErrorMessage } from '../../state/errors';
import type { Source } from '../Source';
import type { FileDocument, FileRow, FileTable } from '../files/FileDocument';
import { FileContentError } from '../files/fileErrors';
import { forEachYielding } from '../files/forEachYielding';
import { inferPrimaryKey } from '../files/inferPrimaryKey';
import { openFileSource } from '../files/openFileSource';
import { convertValue, createColumnSchema, isReadableColumn } from './accessColumns';
import { readForeignKeys } from './readForeignKeys';

const MAX_ACCESS_BYTES = 500 * 2 ** 20;
const ROW_BATCH_SIZE = 5_000;
/** Logs of Access itself, and deleted tables that it keeps until the file is compacted. */
const INTERNAL_TABLE_PATTERN = /^(?:MSys|~TMP)/;

type AccessRow = Record<string, Value>;

function* readInBatches(table: Table, columns: string[]): Generator<AccessRow> {
  for (let rowOffset = 0; ; rowOffset += ROW_BATCH_SIZE) {
    const rows = table.getData({ columns, rowOffset, rowLimit: ROW_BATCH_SIZE });
    yield* rows;
    if (rows.length < ROW_BATCH_SIZE) return;
  }
}

function convertRow(accessRow: AccessRow, columns: Column[], rowNumber: number): FileRow {
  const row: FileRow = { rowNumber, values: [] };
  for (const [index, { name, type }] of columns.entries()) {
    const value = accessRow[name] ?? null;
    row.values.push(convertValue(value, type));
    if (value instanceof Uint8Array) (row.blobs ??= new Map()).set(index, value);
  }
  return row;
}

async function readTable(reader: MDBReader, name: string): Promise<FileTable> {
  const accessTable = reader.getTable(name);
  const accessColumns = accessTable.getColumns().filter(isReadableColumn);
  const columnNames = accessColumns.map((column) => column.name);
  const rows: FileRow[] = [];
  await forEachYielding(readInBatches(accessTable, columnNames), (row) =>
    rows.push(convertRow(row, accessColumns, rows.length + 1)),
  );
  const columns = accessColumns.map(createColumnSchema);
  // The reader exposes no indexes. An AutoNumber column is the key of nearly every table.
  const autoNumberColumn = columns.find((column) => column.isGenerated);
  const primaryKey = autoNumberColumn ? [autoNumberColumn.name] : [];
  const foreignKeys = readForeignKeys(reader, name);
  const schema = { name, columns, primaryKey, foreignKeys, isReadOnly: true };
  const table: FileTable = { schema, rows, rowNoun: 'row' };
  return autoNumberColumn ? table : inferPrimaryKey(table);
}

async function parseAccessDocument(bytes: Buffer): Promise<FileDocument> {
  try {
    const reader = new MDBReader(bytes);
    const tables: FileTable[] = [];
    for (const name of reader.getTableNames()) {
      if (!INTERNAL_TABLE_PATTERN.test(name)) tables.push(await readTable(reader, name));
    }
    return { tables };
  } catch (error) {
    throw new FileContentError(
      `it is not an Access database, has a password, or is not completely saved (${getErrorMessage(error)})`,
    );
  }
}

/** Reads an .mdb or .accdb file without Microsoft's driver. Every table is read-only. */
export function openAccessFileSource(path: string): Promise<Source> {
  return openFileSource(path, {
    maxFileBytes: MAX_ACCESS_BYTES,
    parseDocument: parseAccessDocument,
  });
}
