import type { FileRow } from '../FileDocument';
import type { GridRow } from './Grid';
import type { ColumnProfile } from './profileColumn';

const ROW_NUMBERS_PER_BLOCK = 256;

/** Neighbouring rows with what was derived from them, which a save keeps unless it changes one. */
export interface RowBlock {
  rows: GridRow[];
  profilesByPosition: Map<number, ColumnProfile>;
  decoded?: { columnsJson: string; rows: FileRow[] };
}

const blocksByFirstRow = new WeakMap<GridRow, RowBlock>();

export function getBlockIndex(rowNumber: number): number {
  return Math.floor(rowNumber / ROW_NUMBERS_PER_BLOCK);
}

function getBlock(firstRow: GridRow, rows: GridRow[]): RowBlock {
  const cachedBlock = blocksByFirstRow.get(firstRow);
  const isCached =
    cachedBlock?.rows.length === rows.length &&
    cachedBlock.rows.every((row, index) => row === rows[index]);
  const block = isCached ? cachedBlock : { rows, profilesByPosition: new Map() };
  blocksByFirstRow.set(firstRow, block);
  return block;
}

/** The same row objects give the same block object, so a GridRow must never be mutated. */
export function splitIntoBlocks(rows: GridRow[]): RowBlock[] {
  const groups: [GridRow, ...GridRow[]][] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    if (group && getBlockIndex(group[0].rowNumber) === getBlockIndex(row.rowNumber))
      group.push(row);
    else groups.push([row]);
  }
  return groups.map((group) => getBlock(group[0], group));
}
