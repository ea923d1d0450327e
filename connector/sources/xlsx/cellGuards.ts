import { SourceError } from '../SourceError';
import type { Cell } from '../files/grid/Grid';
import { type CellAddress, containsCell } from './cellRange';
import type { SheetRow } from './parseSheet';
import { describeCell, type SheetTable } from './readSheetTables';

const MAX_CELL_TEXT_LENGTH = 32_767;

export function assertCellIsWritable(
  { sheet, columns }: SheetTable,
  row: SheetRow,
  position: number,
  cell: Cell,
) {
  const address = { rowNumber: row.rowNumber, position };
  const options = { column: columns.find((column) => column.position === position)?.format.name };
  const cellName = describeCell(sheet, address);
  const isInArray = sheet.arrayRanges.some((range) => containsCell(range, address));
  if (isInArray || row.formulaPositions?.includes(position)) {
    throw new SourceError('read_only', `The value in ${cellName} comes from a formula`, options);
  }
  const mergedRange = sheet.mergedRanges.find((range) => containsCell(range, address));
  if (mergedRange && (mergedRange.top !== row.rowNumber || mergedRange.left !== position)) {
    throw new SourceError('read_only', `Another cell is merged over ${cellName}`, options);
  }
  if (typeof cell === 'string' && cell.length > MAX_CELL_TEXT_LENGTH) {
    const message = `A cell holds ${MAX_CELL_TEXT_LENGTH} characters, received ${cell.length}`;
    throw new SourceError('value_too_long', message, options);
  }
}

export function assertRowIsSeparable({ sheet }: SheetTable, cells: CellAddress[]): void {
  const sharedCell = cells.find((cell) => {
    const ownMergedRanges = sheet.mergedRanges.filter(
      ({ top, bottom }) => top === cell.rowNumber && bottom > top,
    );
    return [...ownMergedRanges, ...sheet.arrayRanges].some((range) => containsCell(range, cell));
  });
  if (!sharedCell) return;
  const message = `A merge or an array formula shares ${describeCell(sheet, sharedCell)} with other rows`;
  throw new SourceError('source_refused', message);
}
