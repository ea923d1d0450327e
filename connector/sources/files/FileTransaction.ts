import type { FieldValue } from '@rowpad/protocol/record';
import { isEmptyValue, normalizeValue } from '@rowpad/protocol/values/normalizeValue';

import type {
  RowKey,
  RowQuery,
  RowSelection,
  SourceRow,
  SourceTransaction,
  WriteValues,
} from '../Source';
import { SourceError } from '../SourceError';
import type { FileDocument, FileDraft, FileRow, FileTable, ValuesByIndex } from './FileDocument';
import { getNextSequenceValue } from './inferPrimaryKey';
import { createLookupReaders, createRowConverter, findRow, queryRows } from './queryRows';
import { getRowIndex } from './RowIndex';
import { getColumn, getColumns, getTable, type IndexedColumn } from './tableSchema';

function normalizeWriteValue(column: IndexedColumn, value: WriteValues[string]): FieldValue {
  const options = { column: column.name };
  if (column.isGenerated) {
    throw new SourceError('read_only', `Column "${column.name}" holds formulas`, options);
  }
  if (value instanceof Uint8Array) {
    throw new SourceError('value_invalid', `Column "${column.name}" cannot hold an image`, options);
  }
  // A checkbox on a column of another type stores 1 or 0.
  const isFlag = typeof value === 'boolean' && column.dataType !== 'bool';
  const normalized = normalizeValue(isFlag ? Number(value) : value, column);
  // A cell has no difference between empty text and no value.
  if ('value' in normalized) return normalized.value === '' ? null : normalized.value;
  const code = normalized.problem === 'too_long' ? 'value_too_long' : 'value_invalid';
  const message = `Invalid ${column.dataType} for column "${column.name}": ${normalized.problem}`;
  throw new SourceError(code, message, options);
}

function normalizeWriteValues(table: FileTable, values: WriteValues): ValuesByIndex {
  return new Map(
    Object.entries(values).map(([name, value]) => {
      const column = getColumn(table, name);
      return [column.index, normalizeWriteValue(column, value)];
    }),
  );
}

async function getRow(table: FileTable, keyColumns: string[], key: RowKey): Promise<FileRow> {
  const row = await findRow(table, keyColumns, key);
  if (row) return row;
  throw new SourceError('source_refused', `No row of "${table.schema.name}" has this key`);
}

/** Rejects `values` if they leave `row`, or a new row, with an empty key or that of another row. */
async function assertKeyIsFree(
  table: FileTable,
  keyColumns: string[],
  values: ValuesByIndex,
  row?: FileRow,
): Promise<void> {
  const key = getColumns(table, keyColumns).map(({ name, index }) => {
    const value = values.has(index) ? values.get(index) : row?.values[index];
    if (!isEmptyValue(value)) return String(value);
    throw new SourceError('value_required', `Key column "${name}" needs a value`, { column: name });
  });
  const rows = (await getRowIndex(table, keyColumns)).findRows(key);
  const otherRow = rows.find((candidate) => candidate !== row);
  if (otherRow) {
    const message = `The key is already used in ${table.rowNoun} ${otherRow.rowNumber}`;
    throw new SourceError('duplicate_value', message, { column: keyColumns[0] });
  }
}

/** Stages writes in memory. Its own reads see them; the file and other readers do not. */
export class FileTransaction implements SourceTransaction {
  readonly #document: FileDocument;
  #tables: FileTable[];
  #draft: FileDraft | undefined;

  constructor(document: FileDocument) {
    this.#document = document;
    this.#tables = document.tables;
  }

  /** Undefined if nothing was written. */
  getStagedChanges(): { draft: FileDraft; changedTables: FileTable[] } | undefined {
    const changedTables = this.#tables.filter((table) => !this.#document.tables.includes(table));
    if (!this.#draft || changedTables.length === 0) return undefined;
    return { draft: this.#draft, changedTables };
  }

  lockRows(selection: RowSelection, query: RowQuery): Promise<SourceRow[]> {
    return queryRows(this.#tables, selection, query);
  }

  async insertRow(selection: RowSelection, writeValues: WriteValues): Promise<SourceRow> {
    const table = getTable(this.#tables, selection.table);
    const draft = await this.#getDraft(table);
    const values = normalizeWriteValues(table, writeValues);
    for (const [index, column] of table.schema.columns.entries()) {
      if (column.hasDefault && isEmptyValue(values.get(index))) {
        values.set(index, getNextSequenceValue(table, index));
      }
    }
    await assertKeyIsFree(table, selection.keyColumns, values);
    const row = await draft.insertRow(table, values);
    this.#stageRows(table, [...table.rows, row]);
    return this.#readStagedRow(selection, row);
  }

  async updateRow(selection: RowSelection, key: RowKey, writeValues: WriteValues) {
    const table = getTable(this.#tables, selection.table);
    const draft = await this.#getDraft(table);
    const values = normalizeWriteValues(table, writeValues);
    const row = await getRow(table, selection.keyColumns, key);
    if (values.size === 0) return this.#readStagedRow(selection, row);
    await assertKeyIsFree(table, selection.keyColumns, values, row);
    const updatedRow = await draft.updateRow(table, row, values);
    this.#stageRows(table, table.rows.with(table.rows.indexOf(row), updatedRow));
    return this.#readStagedRow(selection, updatedRow);
  }

  async deleteRow(selection: RowSelection, key: RowKey): Promise<void> {
    const table = getTable(this.#tables, selection.table);
    const draft = await this.#getDraft(table);
    const row = await getRow(table, selection.keyColumns, key);
    await draft.deleteRow(table, row);
    this.#stageRows(table, table.rows.toSpliced(table.rows.indexOf(row), 1));
  }

  async getTransactionId(): Promise<null> {
    return null;
  }

  async #getDraft({ schema }: FileTable): Promise<FileDraft> {
    if (schema.isReadOnly || !this.#document.createDraft) {
      throw new SourceError('read_only', `Table "${schema.name}" is read-only`);
    }
    this.#draft ??= await this.#document.createDraft();
    return this.#draft;
  }

  #stageRows(table: FileTable, rows: FileRow[]): void {
    this.#tables = this.#tables.with(this.#tables.indexOf(table), { ...table, rows });
  }

  async #readStagedRow(selection: RowSelection, row: FileRow): Promise<SourceRow> {
    const table = getTable(this.#tables, selection.table);
    const lookupReaders = await createLookupReaders(this.#tables, selection);
    const convertRow = createRowConverter(table, selection, lookupReaders);
    return convertRow(row);
  }
}
