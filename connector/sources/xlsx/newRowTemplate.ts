import { type GridRow, isFilledCell } from '../files/grid/Grid';
import { type CellAddress, formatAddress } from './cellRange';
import { formatFormula } from './cellXml';
import { shiftFormula } from './formulaText';
import { getFormulaText, getStyleIndex } from './parseSheet';
import type { SheetTable } from './readSheetTables';

/** The style of the last record that has a value in the column, preferring one that is not text. */
export function findColumnStyleIndex(sheetTable: SheetTable, position: number): number {
  const { sheet, recordRows, firstDataRowNumber } = sheetTable;
  const isFilled = ({ cells }: GridRow) => isFilledCell(cells[position]);
  const templateRow =
    recordRows.findLast((row) => typeof row.cells[position] !== 'string' && isFilled(row)) ??
    recordRows.findLast(isFilled);
  const templateRowNumber = templateRow?.rowNumber ?? firstDataRowNumber;
  const row = sheet.rows.findLast(({ rowNumber }) => rowNumber === templateRowNumber);
  return getStyleIndex(sheet, row, position);
}

/** The `f` element for a new record's cell in a column of formulas, as Excel would fill it down. */
export function createColumnFormula(
  sheetTable: SheetTable,
  columnIndex: number,
  address: CellAddress,
  prefix: string,
): string | undefined {
  const { sheet, table, tableObject, recordRows, firstDataRowNumber } = sheetTable;
  const templateRow = recordRows.findLast((row) =>
    row.formulaPositions?.includes(address.position),
  );
  const formula =
    templateRow &&
    sheet.formulas.findLast(
      ({ rowNumber, position }) =>
        position === address.position && rowNumber === templateRow.rowNumber,
    );
  if (formula && table.schema.columns[columnIndex]?.isGenerated) {
    const arrayAddress = formula.arrayRange && formatAddress(address);
    return formatFormula(getFormulaText(formula, address), prefix, arrayAddress);
  }
  const declaredFormula = tableObject?.columns[columnIndex]?.formula;
  if (!declaredFormula || table.rows.length > 0) return undefined;
  return formatFormula(
    shiftFormula(declaredFormula, address.rowNumber - firstDataRowNumber, 0),
    prefix,
  );
}
