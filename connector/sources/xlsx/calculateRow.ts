import { calculateFormula } from './calculateFormula';
import { containsCell } from './cellRange';
import { addResult } from './cellXml';
import { type Formula, getFormulaText } from './parseSheet';
import type { Sheet } from './readWorkbook';
import { resolveReferences } from './resolveReferences';
import type { WorkbookEditor } from './WorkbookEditor';

async function readNumbers(editor: WorkbookEditor, sheet: Sheet, formula: Formula, text: string) {
  const { workbook } = editor;
  const [range] = resolveReferences(text, { workbook, sheet, rowNumber: formula.rowNumber });
  const rangeSheet = workbook.sheets.find(({ name }) => name === range?.sheetName);
  if (!range || !rangeSheet || range.top !== range.bottom) return [NaN];
  const { row } = await editor.readRow(rangeSheet, range.top);
  return Array.from({ length: range.right - range.left + 1 }, (_, index) => {
    const position = range.left + index;
    const cell = row.cells[position];
    if (typeof cell === 'number') return cell;
    const address = { rowNumber: range.top, position };
    const isCalculated =
      row.formulaPositions?.includes(position) ||
      rangeSheet.arrayRanges.some((arrayRange) => containsCell(arrayRange, address));
    return cell === undefined && !isCalculated ? 0 : NaN;
  });
}

/** Stores a result for each formula of one row that has none, where `calculateFormula` can. */
export async function calculateRow(editor: WorkbookEditor, sheet: Sheet, rowNumber: number) {
  const sheetXml = await editor.getSheetXml(sheet);
  let hasNewResult = false;
  for (const formula of (await editor.readRow(sheet, rowNumber)).formulas) {
    if (formula.hasResult || formula.arrayRange) continue;
    const result = await calculateFormula(getFormulaText(formula), (text) =>
      readNumbers(editor, sheet, formula, text),
    );
    if (result === undefined) continue;
    sheetXml.editCell(formula, (cellXml) => addResult(cellXml, result));
    hasNewResult = true;
  }
  // A formula may read one to its right.
  if (hasNewResult) await calculateRow(editor, sheet, rowNumber);
}
