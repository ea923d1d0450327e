import { findDateOrders, splitDateText } from './dateSpelling';
import { type Cell, isFilledCell } from './Grid';
import { DECIMAL_SEPARATORS, isCodeText, parseNumberCell } from './numberSpelling';

/** `code` is digits that must stay text. `missing` is a marker such as `n/a` or `#DIV/0!`. */
export const CELL_KINDS = ['empty', 'number', 'date', 'bool', 'code', 'missing', 'text'] as const;
export type CellKind = (typeof CELL_KINDS)[number];

const MISSING_VALUE_PATTERN = /^(?:n\/?a|nan|null|none|tbd|-?inf(?:inity)?|[-–—?]+|#\S+)$/i;

export function parseBooleanCell(text: string): boolean | undefined {
  return /^(?:true|false)$/i.test(text) ? text.toLowerCase() === 'true' : undefined;
}

function classifyText(text: string): CellKind {
  if (isCodeText(text)) return 'code';
  const dateText = splitDateText(text);
  if (dateText && findDateOrders(dateText).length > 0) return 'date';
  if (DECIMAL_SEPARATORS.some((separator) => parseNumberCell(text, separator))) return 'number';
  if (parseBooleanCell(text) !== undefined) return 'bool';
  return MISSING_VALUE_PATTERN.test(text) ? 'missing' : 'text';
}

export function classifyCell(cell: Cell | undefined): CellKind {
  if (!isFilledCell(cell)) return 'empty';
  if (typeof cell === 'string') return classifyText(cell.trim());
  if (typeof cell === 'number') return 'number';
  return typeof cell === 'boolean' ? 'bool' : 'date';
}

/** A number, date, boolean or code: what a record holds, and a heading or a note does not. */
export function isValueCell(cell: Cell | undefined): boolean {
  return !['empty', 'missing', 'text'].includes(classifyCell(cell));
}
