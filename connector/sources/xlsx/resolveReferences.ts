import { type CellRange, MAX_ROW_NUMBER } from './cellRange';
import { findReferences } from './formulaText';
import type { Sheet, TableObject, Workbook } from './readWorkbook';

/** Ends the expansion of defined names that refer to each other. */
const MAX_NAME_DEPTH = 4;

export interface SheetRange extends CellRange {
  sheetName: string;
}

interface FormulaOrigin {
  workbook: Workbook;
  sheet: Sheet;
  rowNumber: number;
}

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** A whole column of a table is open-ended, because an append extends it. */
function resolveSelector(table: TableObject, selector: string, rowNumber: number): CellRange {
  const selectorText = selector.replace(/'(.)/g, '$1').toLowerCase();
  const positions = table.columns.flatMap(({ name }, index) =>
    selectorText.includes(`[${name.toLowerCase()}]`) ? table.range.left + index : [],
  );
  const isThisRow = selectorText.includes('[#this row]');
  return {
    top: isThisRow ? rowNumber : table.range.top,
    bottom: isThisRow ? rowNumber : MAX_ROW_NUMBER,
    left: positions[0] ?? table.range.left,
    right: positions.at(-1) ?? table.range.right,
  };
}

function resolveName(name: string, selector: string, origin: FormulaOrigin, depth: number) {
  const { sheets, definedNames } = origin.workbook;
  const tableRanges = sheets.flatMap((sheet) =>
    sheet.tableObjects
      .filter((table) => isSameName(table.name, name))
      .map((table) => ({
        sheetName: sheet.name,
        ...resolveSelector(table, selector, origin.rowNumber),
      })),
  );
  const namedRanges = definedNames
    .filter((definedName) => depth < MAX_NAME_DEPTH && isSameName(definedName.name, name))
    .flatMap(({ formula }) => resolveReferences(formula, origin, depth + 1));
  return [...tableRanges, ...namedRanges];
}

/** The cells of this workbook that `formula` names, directly or through a name or a table. */
export function resolveReferences(formula: string, origin: FormulaOrigin, depth = 0): SheetRange[] {
  return findReferences(formula).flatMap((reference) => {
    if ('name' in reference) return resolveName(reference.name, reference.selector, origin, depth);
    const { sheetName = origin.sheet.name, range } = reference;
    const sheet = origin.workbook.sheets.find(({ name }) => isSameName(name, sheetName));
    return sheet ? { sheetName: sheet.name, ...range } : [];
  });
}
