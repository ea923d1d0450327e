import { classifyCell, isValueCell } from './classifyCell';
import { getFilledCells, type GridRow, isFilledCell } from './Grid';

const TOTALS_LABEL_PATTERN =
  /^(?:(?:grand |sub)?totals?|sum|average|summe|gesamt(?:summe)?|totaal|totale|итого|всего|合計|合计|总计|합계):?$/i;
const NOTE_PATTERN = /^(?:[*#]|(?:notes?|sources?)\s?:|(?:generated|exported|printed) )/i;
const MIN_SENTENCE_WORD_COUNT = 4;
const SAMPLE_ROW_COUNT = 20;

export interface Footer {
  rowNumber: number;
  /** Only the empty row above it tells this note from a record. */
  needsEmptyRowAbove: boolean;
}

function isTotalsRow(row: GridRow): boolean {
  const labels = row.cells.filter((cell) => classifyCell(cell) === 'text');
  const hasTotalsLabel = labels.length === 1 && TOTALS_LABEL_PATTERN.test(String(labels[0]).trim());
  return row.hasAggregate === true || (hasTotalsLabel && getFilledCells(row)[0] === labels[0]);
}

/** The only cell of `row`, if that is text in a table of several columns. */
function getLoneText(row: GridRow, columnCount: number): string | undefined {
  const [cell, ...otherCells] = getFilledCells(row);
  const isLoneText = columnCount > 1 && otherCells.length === 0 && classifyCell(cell) === 'text';
  return isLoneText ? String(cell).trim() : undefined;
}

function classifyRow(rows: GridRow[], index: number, columnCount: number): Footer | undefined {
  const row = rows[index];
  if (!row) return undefined;
  const footer = { rowNumber: row.rowNumber, needsEmptyRowAbove: false };
  if (isTotalsRow(row)) return footer;
  const text = getLoneText(row, columnCount);
  if (text === undefined) return undefined;
  const position = row.cells.findIndex(isFilledCell);
  const sample = rows.slice(0, Math.min(index, SAMPLE_ROW_COUNT));
  const valueCount = sample.filter(({ cells }) => isValueCell(cells[position])).length;
  if (NOTE_PATTERN.test(text) || (position === 0 && valueCount * 2 > sample.length)) return footer;
  const isAfterEmptyRow = row.rowNumber - (rows[index - 1]?.rowNumber ?? row.rowNumber) > 1;
  const isSentence = text.split(/\s+/).length >= MIN_SENTENCE_WORD_COUNT;
  return isAfterEmptyRow && isSentence ? { ...footer, needsEmptyRowAbove: true } : undefined;
}

/** Separates the records from the totals and notes below them, and from subtotal formulas. */
export function splitFooter(rows: GridRow[], columnCount: number) {
  let footer: Footer | undefined;
  let recordCount = rows.length;
  for (let index = rows.length - 1; index >= 0; index -= 1) {
    const rowFooter = classifyRow(rows, index, columnCount);
    const row = rows[index];
    if (rowFooter) {
      footer = rowFooter;
      recordCount = index;
    } else if (!row || getLoneText(row, columnCount) === undefined) {
      // Lone text may be a further line of a note that starts higher up.
      break;
    }
  }
  return { recordRows: rows.slice(0, recordCount).filter((row) => !row.hasAggregate), footer };
}
