import { getBlockIndex } from '../files/grid/rowBlocks';
import { parseSheet } from './parseSheet';
import { readTableObjects, type Sheet, type Workbook } from './readWorkbook';
import { listChunkBytes, type SheetChunks } from './sheetChunks';
import type { Parts } from './workbookParts';

/** `sheet` after a save. `changes` is its new part with only the row chunks that changed. */
export async function rereadSheet(
  workbook: Workbook,
  sheet: Sheet,
  changes: SheetChunks,
  parts: Parts,
): Promise<Sheet> {
  const part = Buffer.concat(listChunkBytes(changes));
  const content = await parseSheet(part, workbook, sheet.sharedFormulas);

  function mergeByRow<Item extends { rowNumber: number }>(items: Item[], changedItems: Item[]) {
    return items
      .filter(({ rowNumber }) => !changes.rowChunks.has(getBlockIndex(rowNumber)))
      .concat(changedItems)
      .sort((left, right) => left.rowNumber - right.rowNumber);
  }

  return {
    ...sheet,
    ...content,
    rows: mergeByRow(sheet.rows, content.rows),
    formulas: mergeByRow(sheet.formulas, content.formulas),
    // No write may touch a cell of an array formula.
    arrayRanges: sheet.arrayRanges,
    tableObjects: await readTableObjects(parts, sheet.path),
  };
}
