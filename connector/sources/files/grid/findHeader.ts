import { FileContentError } from '../fileErrors';
import { classifyCell, isValueCell } from './classifyCell';
import { getFilledCells, type Grid, type GridRow } from './Grid';

const SAMPLE_ROW_COUNT = 100;
/** The header is among this many of the first rows that could be one. */
const MAX_CANDIDATE_COUNT = 5;

export interface Header {
  row: GridRow;
  /** The first row number that may hold a record. */
  firstDataRowNumber: number;
}

/** `Exported by:`, `Anna` and the like, above a table. */
function isDetailRow(row: GridRow): boolean {
  const [label, value, ...otherCells] = getFilledCells(row).map(String);
  return otherCells.length === 0 && !!label?.endsWith(':') && !value?.endsWith(':');
}

/** Text only, or text and years, as in `Region`, `2025`, `2026`. */
function isLabelRow(row: GridRow): boolean {
  const valueCells = row.cells.filter(isValueCell);
  const isYear = (cell: unknown) => /^(?:19|20)\d\d$/.test(String(cell));
  return valueCells.length === 0 || (valueCells.length > 1 && valueCells.every(isYear));
}

/** A row of units or subheadings: only text, above columns that otherwise hold values. */
function isSecondHeaderRow(row: GridRow, laterRows: GridRow[]): boolean {
  if (row.cells.some(isValueCell)) return false;
  const labelCount = row.cells.filter((cell, position) => {
    const laterKinds = laterRows.map((laterRow) => classifyCell(laterRow.cells[position]));
    const isValueColumn = laterRows.some((laterRow) => isValueCell(laterRow.cells[position]));
    return classifyCell(cell) === 'text' && isValueColumn && !laterKinds.includes('text');
  }).length;
  return labelCount > 1 || (labelCount === 1 && classifyCell(row.cells[0]) === 'empty');
}

function createAmbiguityError(grid: Grid, first: GridRow, second: GridRow): FileContentError {
  return new FileContentError(
    `both ${grid.rowNoun} ${first.rowNumber} and ${grid.rowNoun} ${second.rowNumber} of ` +
      `"${grid.name}" could be its header. Run init with --header-row and the right number`,
  );
}

function getWidth(row: GridRow): number {
  return getFilledCells(row).length;
}

/** The leading label rows that span most of the table. A title spans less. */
function findCandidateRows(sample: GridRow[]): GridRow[] {
  const tableWidth = Math.max(...sample.map(getWidth));
  const wideRows = sample.filter((row) => getWidth(row) * 2 > tableWidth && !isDetailRow(row));
  const firstIndex = wideRows.findIndex(isLabelRow);
  const firstRow = wideRows[firstIndex];
  // Values above a label row are export details only if the label row is wider than they are.
  if (
    !firstRow ||
    wideRows.slice(0, firstIndex).some((row) => getWidth(row) >= getWidth(firstRow))
  ) {
    return [];
  }
  const rows = wideRows.slice(firstIndex, firstIndex + MAX_CANDIDATE_COUNT);
  const valueRowIndex = rows.findIndex((row) => !isLabelRow(row));
  return valueRowIndex === -1 ? rows : rows.slice(0, valueRowIndex);
}

/** One wide row in the middle of a narrow list is a record with notes as likely as a header. */
function assertEndsTitle(grid: Grid, sample: GridRow[], row: GridRow): void {
  const rowIndex = sample.indexOf(row);
  const [firstRow, previousRow] = [sample[0], sample[rowIndex - 1]];
  if (!firstRow || previousRow?.rowNumber !== row.rowNumber - 1) return;
  const laterRows = sample.slice(rowIndex + 1);
  const isInList = laterRows.length > 0 || rowIndex >= MAX_CANDIDATE_COUNT;
  if (isInList && laterRows.every((laterRow) => getWidth(laterRow) <= getWidth(previousRow))) {
    throw createAmbiguityError(grid, firstRow, row);
  }
}

function chooseHeaderRow(grid: Grid, sample: GridRow[]): GridRow | undefined {
  const [firstRow, ...otherRows] = findCandidateRows(sample);
  if (!firstRow) {
    // Cells beside a narrow table can make its header span less than half of the widest row.
    return sample
      .slice(0, 1)
      .find((row) => getWidth(row) > 1 && isLabelRow(row) && !isDetailRow(row));
  }
  const widestRow = otherRows.reduce(
    (widest, row) => (getWidth(row) > getWidth(widest) ? row : widest),
    firstRow,
  );
  const nextRow = sample[sample.indexOf(widestRow) + 1];
  if (widestRow !== firstRow && (!nextRow || isLabelRow(nextRow))) {
    throw createAmbiguityError(grid, firstRow, widestRow);
  }
  assertEndsTitle(grid, sample, widestRow);
  return widestRow;
}

/** Unlike most records, a header starts with text, and any values in it are all of one kind. */
function canBeHeader(row: GridRow): boolean {
  const [firstCell, ...otherCells] = getFilledCells(row);
  const otherKinds = new Set(otherCells.map(classifyCell));
  return isLabelRow(row) || (!isValueCell(firstCell) && otherKinds.size === 1);
}

/**
 * Finds the header among `filledRows`, below any title. `headerRowNumber` settles it, except on a
 * sheet of a workbook where that row holds no labels. Undefined means that there is no table.
 */
export function findHeader(
  grid: Grid,
  filledRows: GridRow[],
  headerRowNumber: number | undefined,
): Header | undefined {
  const givenRow = filledRows.find((row) => row.rowNumber === headerRowNumber);
  const isGiven = givenRow !== undefined && (!grid.hasNativeTypes || canBeHeader(givenRow));
  const row = isGiven ? givenRow : chooseHeaderRow(grid, filledRows.slice(0, SAMPLE_ROW_COUNT));
  if (!row) return undefined;
  const rowIndex = filledRows.indexOf(row);
  const [nextRow, ...laterRows] = filledRows.slice(rowIndex + 1, rowIndex + SAMPLE_ROW_COUNT);
  if (!nextRow || !isSecondHeaderRow(nextRow, laterRows)) {
    return { row, firstDataRowNumber: row.rowNumber + 1 };
  }
  if (!isGiven) throw createAmbiguityError(grid, row, nextRow);
  return { row, firstDataRowNumber: nextRow.rowNumber + 1 };
}
