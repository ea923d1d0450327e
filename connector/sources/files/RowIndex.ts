import { isEmptyValue } from '@rowpad/protocol/values/normalizeValue';

import type { RowKey } from '../Source';
import type { FileRow, FileTable } from './FileDocument';
import { forEachYielding, mapYielding } from './forEachYielding';
import { compareKeys, createKeyPart, type KeyPart } from './keyOrder';
import { getColumns, type IndexedColumn } from './tableSchema';

const MAX_LISTED_ROW_COUNT = 5;

export function getRowKey(row: FileRow, keyColumns: IndexedColumn[]): RowKey {
  return keyColumns.map(({ index }) => String(row.values[index] ?? ''));
}

/** A binary search: the rows for which `isLeading` holds must precede all others. */
function countLeadingRows(rows: FileRow[], isLeading: (row: FileRow) => boolean): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const row = rows[middle];
    if (row && isLeading(row)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rows of a table, sorted by some columns. Every save builds it anew, so it holds no keys. */
export class RowIndex {
  readonly #table: FileTable;
  readonly #columns: IndexedColumn[];
  readonly #rowsWithEmptyKey: FileRow[] = [];
  #sortedRows: FileRow[] = [];
  #duplicateRow: FileRow | undefined;

  private constructor(table: FileTable, columnNames: string[]) {
    this.#table = table;
    this.#columns = getColumns(table, columnNames);
  }

  static async build(table: FileTable, columnNames: string[]): Promise<RowIndex> {
    const index = new RowIndex(table, columnNames);
    await index.#addRows();
    return index;
  }

  findRows(key: RowKey): FileRow[] {
    const { start, end } = this.#findRange(key);
    return this.#sortedRows.slice(start, end);
  }

  findFirstRow(key: RowKey): FileRow | undefined {
    const { start, end } = this.#findRange(key);
    return start < end ? this.#sortedRows[start] : undefined;
  }

  /** Rows in key order, starting after the key `after`. */
  *iterateRows(after: RowKey | undefined, isDescending: boolean): Generator<FileRow> {
    const rows = this.#sortedRows;
    const { start, end } = after ? this.#findRange(after) : { start: rows.length, end: 0 };
    for (let index = isDescending ? start - 1 : end; ; index += isDescending ? -1 : 1) {
      const row = rows[index];
      if (!row) return;
      yield row;
    }
  }

  /** Why the columns do not identify each row, or undefined if they do. */
  describeProblem(): string | undefined {
    if (this.#duplicateRow) {
      return this.describeDuplicate(this.findRows(getRowKey(this.#duplicateRow, this.#columns)));
    }
    if (this.#rowsWithEmptyKey.length === 0) return undefined;
    return this.#describeRows('is empty', this.#rowsWithEmptyKey);
  }

  describeDuplicate(rows: FileRow[]): string {
    return this.#describeRows('has the same value', rows);
  }

  #describeRows(problem: string, rows: FileRow[]): string {
    const { schema, rowNoun } = this.#table;
    const columnNames = this.#columns.map((column) => `"${column.name}"`).join(', ');
    const rowNumbers = rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => row.rowNumber);
    const unlistedCount = rows.length - rowNumbers.length;
    const rowList = rowNumbers.join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
    return (
      `Key ${columnNames} of table "${schema.name}" ${problem} in ` +
      `${rowNoun}${rows.length > 1 ? 's' : ''} ${rowList}. ` +
      'Give each row its own key, or choose other columns with --key-field'
    );
  }

  #getParts({ values }: FileRow): KeyPart[] {
    return this.#columns.map(({ index, dataType }) =>
      createKeyPart(String(values[index]), dataType),
    );
  }

  /** Most tables are in the order of their key, which then needs no sort and has no duplicate. */
  async #addRows(): Promise<void> {
    let isAscending = true;
    let previousParts: KeyPart[] | undefined;
    await forEachYielding(this.#table.rows, (row) => {
      if (this.#columns.some(({ index }) => isEmptyValue(row.values[index]))) {
        this.#rowsWithEmptyKey.push(row);
        return;
      }
      const parts = this.#getParts(row);
      isAscending &&= !previousParts || compareKeys(previousParts, parts) < 0;
      previousParts = parts;
      this.#sortedRows.push(row);
    });
    if (!isAscending) await this.#sortRows();
  }

  async #sortRows(): Promise<void> {
    const entries = await mapYielding(this.#sortedRows, (row) => ({
      row,
      parts: this.#getParts(row),
    }));
    entries.sort((left, right) => compareKeys(left.parts, right.parts));
    this.#sortedRows = entries.map(({ row }) => row);
    this.#duplicateRow = entries.find(({ parts }, index) => {
      const nextEntry = entries[index + 1];
      return nextEntry && compareKeys(parts, nextEntry.parts) === 0;
    })?.row;
  }

  /** The indexes of the rows with `key`, or the empty range where they would be. */
  #findRange(key: RowKey): { start: number; end: number } {
    const parts = key.map((text, index) => createKeyPart(text, this.#columns[index]?.dataType));
    const compareRow = (row: FileRow) => compareKeys(this.#getParts(row), parts);
    return {
      start: countLeadingRows(this.#sortedRows, (row) => compareRow(row) < 0),
      end: countLeadingRows(this.#sortedRows, (row) => compareRow(row) <= 0),
    };
  }
}

const indexesByRows = new WeakMap<FileRow[], Map<string, Promise<RowIndex>>>();

export function getRowIndex(table: FileTable, columnNames: string[]): Promise<RowIndex> {
  const indexes = indexesByRows.get(table.rows) ?? new Map<string, Promise<RowIndex>>();
  indexesByRows.set(table.rows, indexes);
  const cacheKey = JSON.stringify(columnNames);
  const index = indexes.get(cacheKey) ?? RowIndex.build(table, columnNames);
  indexes.set(cacheKey, index);
  return index;
}
