import { SourceError } from '../SourceError';
import type { FileRow } from '../files/FileDocument';
import { isFilledCell } from '../files/grid/Grid';
import { type CellAddress, containsCell, MAX_ROW_NUMBER } from './cellRange';
import type { SheetRow } from './parseSheet';
import { describeCell, type SheetTable } from './readSheetTables';

type RowReader = (rowNumber: number) => Promise<SheetRow>;

/** The first cell of the table's columns that keeps a record out of `row`. */
function findObstacle(sheetTable: SheetTable, row: SheetRow): CellAddress | undefined {
  const { sheet, columns, table, tableObject, footer } = sheetTable;
  const { rowNumber } = row;
  const otherTableRanges = sheet.tableObjects.flatMap((other) =>
    other === tableObject ? [] : other.range,
  );
  const reservedRanges = [...sheet.mergedRanges, ...sheet.arrayRanges, ...otherTableRanges];
  const isFooter = row.hasAggregate || rowNumber === footer?.rowNumber;
  const obstacle = columns.find(({ position }, index) => {
    if (reservedRanges.some((range) => containsCell(range, { rowNumber, position }))) return true;
    if (!row.formulaPositions?.includes(position)) return isFilledCell(row.cells[position]);
    // A formula filled down in advance is waiting for the record.
    return isFooter || (table.rows.length > 0 && !table.schema.columns[index]?.isGenerated);
  });
  const column = obstacle ?? (isFooter || rowNumber > MAX_ROW_NUMBER ? columns[0] : undefined);
  return column && { rowNumber, position: column.position };
}

/**
 * The row for a new record: the one below the last record or, if that is taken, one that a
 * deleted record left empty. Rows are never inserted, because that would move other cells.
 */
export async function findFreeRow(sheetTable: SheetTable, records: FileRow[], readRow: RowReader) {
  const { sheet, footer, firstDataRowNumber } = sheetTable;
  const usedRowNumbers = new Set(records.map((record) => record.rowNumber));
  const nextRowNumber = records.reduce(
    (next, record) => Math.max(next, record.rowNumber + 1),
    firstDataRowNumber,
  );
  const isSeparator = footer?.needsEmptyRowAbove && footer.rowNumber === nextRowNumber + 1;
  const obstacle = findObstacle(sheetTable, await readRow(nextRowNumber + Number(!!isSeparator)));
  if (!obstacle) return nextRowNumber;
  for (let rowNumber = nextRowNumber - 1; rowNumber >= firstDataRowNumber; rowNumber -= 1) {
    if (usedRowNumbers.has(rowNumber)) continue;
    if (!findObstacle(sheetTable, await readRow(rowNumber))) return rowNumber;
  }
  throw new SourceError(
    'source_refused',
    `There is no room for a new row: ${describeCell(sheet, obstacle)} is in the way. ` +
      'Insert empty rows above it in Excel',
  );
}
