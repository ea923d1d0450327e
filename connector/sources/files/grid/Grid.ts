/** A date that the file stores as such, with canonical text. */
export interface DateCell {
  dataType: 'date' | 'datetime';
  value: string;
}

/** CSV has text only. A workbook also has native numbers, booleans and dates. Null is empty. */
export type Cell = string | number | boolean | DateCell | null;

/** What a cell is formatted as, even while it is empty. */
type FormattedType = 'decimal' | DateCell['dataType'];

export interface GridRow {
  /** One-based. */
  rowNumber: number;
  /** By zero-based column position. */
  cells: Cell[];
  /** By column position, the decimal places that a native number always shows. */
  scales?: number[];
  /** Column positions of the cells that hold a formula. */
  formulaPositions?: number[];
  /** A formula of this row aggregates the cells above it. */
  hasAggregate?: boolean;
}

/** A sheet, or the lines of a CSV file, before any of it is known to be a table. */
export interface Grid {
  name: string;
  rowNoun: 'line' | 'row';
  /** In order. Empty rows may be absent. */
  rows: GridRow[];
  hasNativeTypes: boolean;
  /** The separator to write when no value shows one. */
  defaultDecimalSeparator: '.' | ',';
  /** Whether `1.234` is a fraction when no other value shows the decimal separator. */
  isPointDecimalByDefault: boolean;
  describeCell(rowNumber: number, position: number): string;
  getFormattedType?(rowNumber: number, position: number): FormattedType | undefined;
}

export function isFilledCell(cell: Cell | undefined): cell is NonNullable<Cell> {
  return cell !== null && cell !== undefined && (typeof cell !== 'string' || cell.trim() !== '');
}

export function getFilledCells(row: GridRow): NonNullable<Cell>[] {
  return row.cells.filter(isFilledCell);
}
