import {
  type CellRange,
  formatColumnLetters,
  MAX_COLUMN_POSITION,
  MAX_ROW_NUMBER,
  parseColumnPosition,
  parseRange,
} from './cellRange';

const NAME_CHARACTER = String.raw`[\p{L}\p{N}_.]`;
const SHEET = String.raw`'(?:[^']|'')+'|(?:\[\d+\])?${NAME_CHARACTER}+`;
const CELL = String.raw`\$?[A-Z]{1,3}\$?\d+`;
const RANGE = String.raw`${CELL}(?::${CELL})?|\$?[A-Z]{1,3}:\$?[A-Z]{1,3}|\$?\d+:\$?\d+`;
const BRACKET_TEXT = String.raw`'.|[^\[\]']`;
const SELECTOR = String.raw`\[(?:${BRACKET_TEXT}|\[(?:${BRACKET_TEXT})*\])*\]`;
/** Text literals, names and numbers are matched too, so that no part of one passes for a range. */
const TOKEN_PATTERN = new RegExp(
  [
    '"(?:[^"]|"")*"',
    String.raw`(?:(${SHEET})!)?(${RANGE})(?!${NAME_CHARACTER}|[(\[!])`,
    String.raw`([\p{L}_\\]${NAME_CHARACTER}*)(${SELECTOR})?`,
    String.raw`\d[\d.]*(?:E[+-]?\d+)?`,
  ].join('|'),
  'gu',
);
const AGGREGATE_PATTERN = /^(?:SUM|SUBTOTAL|AVERAGE|COUNTA?|MIN|MAX)\([^()]*\)$/i;

export type FormulaReference =
  | { sheetName: string | undefined; range: CellRange }
  /** A defined name, a function, or a table with a selector such as `[[#This Row],[Qty]]`. */
  | { name: string; selector: string };

export function findReferences(formula: string): FormulaReference[] {
  return [...formula.matchAll(TOKEN_PATTERN)].flatMap<FormulaReference>(
    ([, sheet, range, name, selector = '']) => {
      if (name) return { name, selector };
      if (!range) return [];
      const sheetName = sheet?.replace(/^'(.*)'$/, '$1').replaceAll("''", "'");
      return { sheetName, range: parseRange(range) };
    },
  );
}

/** Replaces each range and each selection from a table. Defined names stay. */
export function replaceReferences(formula: string, replace: (text: string) => string): string {
  return formula.replace(TOKEN_PATTERN, (token, _sheet, range, _name, selector) =>
    range || selector ? replace(token) : token,
  );
}

/** Whether `formula` is one aggregate over cells above it in its own column. */
export function isColumnAggregate(formula: string, rowNumber: number, position: number): boolean {
  if (!AGGREGATE_PATTERN.test(formula)) return false;
  const references = findReferences(formula).filter((reference) => 'range' in reference);
  const isAbove = ({ sheetName, range }: (typeof references)[number]) =>
    sheetName === undefined &&
    range.left === position &&
    range.right === position &&
    range.bottom < rowNumber;
  return references.length > 0 && references.every(isAbove);
}

/** References wrap around the edges of the sheet, as they do in Excel's shared formulas. */
function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

function shiftRange(range: string, rowOffset: number, columnOffset: number): string {
  return range.replace(/\$?(?:[A-Z]+|\d+)/g, (part) => {
    if (part.startsWith('$')) return part;
    if (/\d/.test(part)) return String(wrapIndex(Number(part) - 1 + rowOffset, MAX_ROW_NUMBER) + 1);
    const position = parseColumnPosition(part) + columnOffset;
    return formatColumnLetters(wrapIndex(position, MAX_COLUMN_POSITION + 1));
  });
}

/** The formula as Excel would copy it to another cell: relative references move along. */
export function shiftFormula(formula: string, rowOffset: number, columnOffset: number): string {
  return formula.replace(TOKEN_PATTERN, (token, _sheet, range: string | undefined) =>
    range ? token.slice(0, -range.length) + shiftRange(range, rowOffset, columnOffset) : token,
  );
}
