import type { DataType } from '@rowpad/protocol/form';
import { compareText, compareValues } from '@rowpad/protocol/values/compareValues';
import { isEmptyValue } from '@rowpad/protocol/values/normalizeValue';

import type { RowKey } from '../Source';
import type { FileRow, FileTable } from './FileDocument';
import { forEachYielding } from './forEachYielding';
import { getColumns, type IndexedColumn } from './tableSchema';

const CANONICAL_NUMBER_PATTERN = /^-?\d+(?:\.\d+)?$/;
const MAX_LISTED_ROW_COUNT = 5;

/** A numeric column may hold a note in place of a number, which then has no `number`. */
interface KeyPart {
  text: string;
  number?: number;
}

interface KeyGroup {
  parts: KeyPart[];
  rows: FileRow[];
}

function createKeyPart(text: string, dataType: DataType | undefined): KeyPart {
  const isNumeric = dataType === 'int' || dataType === 'decimal';
  if (!isNumeric || !CANONICAL_NUMBER_PATTERN.test(text)) return { text };
  // 2.50 and 2.5 are one key.
  return { text: text.includes('.') ? text.replace(/\.?0+$/, '') : text, number: Number(text) };
}

function compareKeyPart(left: KeyPart, right: KeyPart): number {
  if (left.number !== undefined && right.number !== undefined) {
    return left.number - right.number || compareValues(left.text, right.text, 'decimal');
  }
  if (left.number !== undefined) return -1;
  return right.number !== undefined ? 1 : compareText(left.text, right.text);
}

function compareKeys(left: KeyPart[], right: KeyPart[]): number {
  for (const [index, leftPart] of left.entries()) {
    const order = compareKeyPart(leftPart, right[index] ?? leftPart);
    if (order !== 0) return order;
  }
  return 0;
}

function formatKey(parts: KeyPart[]): string {
  const texts = parts.map((part) => part.text);
  return texts.length === 1 ? texts.join() : JSON.stringify(texts);
}

export function getRowKey(row: FileRow, keyColumns: IndexedColumn[]): RowKey {
  return keyColumns.map(({ index }) => String(row.values[index] ?? ''));
}

/** The rows of a table, grouped by the values of some columns. */
export class RowIndex {
  readonly #table: FileTable;
  readonly #columns: IndexedColumn[];
  readonly #groupsByKey = new Map<string, KeyGroup>();
  readonly #rowsWithEmptyKey: FileRow[] = [];
  #duplicateGroup: KeyGroup | undefined;
  #sortedGroups: KeyGroup[] | undefined;

  private constructor(table: FileTable, columnNames: string[]) {
    this.#table = table;
    this.#columns = getColumns(table, columnNames);
  }

  static async build(table: FileTable, columnNames: string[]): Promise<RowIndex> {
    const index = new RowIndex(table, columnNames);
    await forEachYielding(table.rows, (row) => index.#addRow(row));
    return index;
  }

  findRows(key: RowKey): FileRow[] {
    return this.#groupsByKey.get(formatKey(this.#createParts(key)))?.rows ?? [];
  }

  /** Rows in key order, starting after the key `after`. */
  *iterateRows(after: RowKey | undefined, isDescending: boolean): Generator<FileRow> {
    const groups = this.#getSortedGroups();
    const step = isDescending ? -1 : 1;
    let groupIndex = isDescending ? groups.length - 1 : 0;
    if (after) {
      const precedingCount = this.#countPrecedingGroups(this.#createParts(after));
      const equalCount = Math.min(this.findRows(after).length, 1);
      groupIndex = isDescending ? precedingCount - 1 : precedingCount + equalCount;
    }
    for (; groupIndex >= 0 && groupIndex < groups.length; groupIndex += step) {
      yield* groups[groupIndex]?.rows ?? [];
    }
  }

  /** Why the columns do not identify each row, or undefined if they do. */
  describeProblem(): string | undefined {
    if (this.#duplicateGroup) return this.describeDuplicate(this.#duplicateGroup.rows);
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

  #createParts(key: RowKey): KeyPart[] {
    return key.map((text, index) => createKeyPart(text, this.#columns[index]?.dataType));
  }

  #addRow(row: FileRow): void {
    const key = getRowKey(row, this.#columns);
    if (key.some(isEmptyValue)) {
      this.#rowsWithEmptyKey.push(row);
      return;
    }
    const parts = this.#createParts(key);
    const keyText = formatKey(parts);
    const group = this.#groupsByKey.get(keyText);
    if (group) {
      group.rows.push(row);
      this.#duplicateGroup ??= group;
    } else {
      this.#groupsByKey.set(keyText, { parts, rows: [row] });
    }
  }

  #getSortedGroups(): KeyGroup[] {
    this.#sortedGroups ??= [...this.#groupsByKey.values()].sort((left, right) =>
      compareKeys(left.parts, right.parts),
    );
    return this.#sortedGroups;
  }

  #countPrecedingGroups(parts: KeyPart[]): number {
    const groups = this.#getSortedGroups();
    let low = 0;
    let high = groups.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compareKeys(groups[middle]?.parts ?? [], parts) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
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
