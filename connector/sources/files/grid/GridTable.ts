import type { FileRow, FileTable, ValuesByIndex } from '../FileDocument';
import { forEachYielding } from '../forEachYielding';
import { type ColumnFormat, decodeCell, encodeCell } from './ColumnFormat';
import type { Cell, GridRow } from './Grid';
import type { RowBlock } from './rowBlocks';
import type { Footer } from './splitFooter';

export interface GridColumn {
  /** Zero-based position in the grid, which may have empty columns before and between. */
  position: number;
  format: ColumnFormat;
}

/** A table with what is needed to write to the grid that it came from. */
export interface GridTable {
  table: FileTable;
  columns: GridColumn[];
  recordRows: GridRow[];
  firstDataRowNumber: number;
  footer: Footer | undefined;
}

export function decodeRow(row: GridRow, columns: GridColumn[]): FileRow {
  const { rowNumber, cells, scales, formulaPositions } = row;
  const values = columns.map(({ position, format }) =>
    decodeCell(cells[position], format, scales?.[position]),
  );
  const formulaIndexes = formulaPositions?.map((position) =>
    columns.findIndex((column) => column.position === position),
  );
  return { rowNumber, values, formulaIndexes };
}

export async function decodeBlocks(blocks: RowBlock[], columns: GridColumn[]): Promise<FileRow[]> {
  const columnsJson = JSON.stringify(columns);
  const rows: FileRow[] = [];
  await forEachYielding(blocks, (block) => {
    if (block.decoded?.columnsJson !== columnsJson) {
      block.decoded = { columnsJson, rows: block.rows.map((row) => decodeRow(row, columns)) };
    }
    rows.push(...block.decoded.rows);
  });
  return rows;
}

/** The cells that hold `values`, by grid position. */
export function encodeValues(values: ValuesByIndex, columns: GridColumn[]): Map<number, Cell> {
  const cells = new Map<number, Cell>();
  for (const [index, { position, format }] of columns.entries()) {
    const value = values.get(index);
    if (value !== undefined) cells.set(position, encodeCell(value, format));
  }
  return cells;
}
