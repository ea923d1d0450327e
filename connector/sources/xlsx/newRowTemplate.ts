import { isFilledCell } from '../files/grid/Grid';
import { type CellAddress, formatAddress } from './cellRange';
import { formatFormula } from './cellXml';
import { shiftFormula } from './formulaText';
import { getFormulaText, getStyleIndex } from './parseSheet';
import type { SheetTable } from './readSheetTables';

function getRecordRowNumbers({ table }: SheetTable): Set<number> {
  return new Set(table.rows.map((row) => row.rowNumber));
}

/** The style of the last record that has a value in the column, preferring one that is not text. */
export function findColumnStyleIndex(sheetTable: SheetTable, position: number): number {
  const { sheet, firstDataRowNumber } = sheetTable;
  const rowNumbers = getRecordRowNumbers(sheetTable);
  const filledRows = sheet.rows.filter(
    ({ rowNumber, cells }) => rowNumbers.has(rowNumber) && isFilledCell(cells[position]),
  );
  const row =
    filledRows.findLast(({ cells }) => typeof cells[position] !== 'string') ??
    filledRows.at(-1) ??
    sheet.rows.find(({ rowNumber }) => rowNumber === firstDataRowNumber);
  return getStyleIndex(sheet, row, position);
}

/** The `f` element for a new record's cell in a column of formulas, as Excel would fill it down. */
export function createColumnFormula(
  sheetTable: SheetTable,
  columnIndex: number,
  address: CellAddress,
  prefix: string,
): string | undefined {
  const { sheet, table, tableObject, firstDataRowNumber } = sheetTable;
  const rowNumbers = getRecordRowNumbers(sheetTable);
  const formula = sheet.formulas.findLast(
    ({ rowNumber, position }) => position === address.position && rowNumbers.has(rowNumber),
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
