import type { FieldValue } from '@rowpad/protocol/record';
import { formatNumberInput, getScale, parseNumberText } from '@rowpad/protocol/values/number';

import { SourceError } from '../../SourceError';
import { parseBooleanCell } from './classifyCell';
import {
  type DateOrder,
  type DateText,
  findDateOrders,
  formatDateText,
  parseDateText,
  splitDateText,
} from './dateSpelling';
import { type Cell, isFilledCell } from './Grid';
import { type DecimalSeparator, isAmbiguousNumber, parseNumberCell } from './numberSpelling';

/** A workbook stores numbers as doubles, and Excel shows and keeps 15 significant digits. */
const NATIVE_NUMBER_PRECISION = 15;
const NATIVE_CODE_PATTERN = /^[1-9]\d{0,14}$/;

export interface NumberFormat {
  dataType: 'int' | 'decimal';
  decimalSeparator: DecimalSeparator;
  /** False while no option and no value shows the separator. */
  isSeparatorKnown: boolean;
}

export interface DateFormat {
  dataType: 'date' | 'datetime';
  order: DateOrder;
  template: DateText;
}

/** How the values of one column are spelled. */
export type ColumnFormat = {
  name: string;
  /** Values are written as native cells instead of as text. */
  isNative: boolean;
} & ({ dataType: 'string' } | { dataType: 'bool'; example: string } | NumberFormat | DateFormat);

function formatNativeNumber(number: number): string {
  let text = String(number);
  if (text.length > NATIVE_NUMBER_PRECISION && !Number.isSafeInteger(number)) {
    text = String(Number(number.toPrecision(NATIVE_NUMBER_PRECISION)));
  }
  return text.includes('e') ? (parseNumberText(text) ?? text) : text;
}

function padScale(number: string, minScale: number): string {
  const scale = getScale(number);
  if (scale >= minScale) return number;
  return (scale === 0 ? `${number}.` : number) + '0'.repeat(minScale - scale);
}

function extendDate(value: string, dataType: ColumnFormat['dataType']): string {
  return dataType === 'datetime' && !value.includes('T') ? `${value}T00:00:00` : value;
}

function decodeDateText(text: string, format: DateFormat): string | undefined {
  const dateText = splitDateText(text);
  if (!dateText) return undefined;
  // A date that is valid in one order only, such as an ISO date, reads the same in any column.
  const [order, ...otherOrders] = findDateOrders(dateText);
  const value =
    parseDateText(dateText, format.order) ??
    (order && otherOrders.length === 0 ? parseDateText(dateText, order) : undefined);
  return value && extendDate(value, format.dataType);
}

function decodeText(text: string, format: ColumnFormat): FieldValue | undefined {
  switch (format.dataType) {
    case 'string':
      return undefined;
    case 'bool':
      return parseBooleanCell(text);
    case 'int':
      return parseNumberCell(text, format.decimalSeparator)?.replace(/\.0+$/, '');
    case 'decimal':
      return parseNumberCell(text, format.decimalSeparator);
    case 'date':
    case 'datetime':
      return decodeDateText(text, format);
  }
}

/** The canonical value of a cell. Text that does not fit the column's type is returned as it is. */
export function decodeCell(cell: Cell | undefined, format: ColumnFormat, minScale = 0): FieldValue {
  if (typeof cell === 'string' && format.dataType === 'string') return cell || null;
  if (!isFilledCell(cell)) return null;
  if (typeof cell === 'string') return decodeText(cell.trim(), format) ?? cell;
  if (typeof cell === 'number') {
    return padScale(formatNativeNumber(cell), format.dataType === 'decimal' ? minScale : 0);
  }
  if (typeof cell === 'object') return extendDate(cell.value, format.dataType);
  return format.dataType === 'bool' ? cell : String(cell).toUpperCase();
}

function encodeNumber(value: string, format: ColumnFormat & NumberFormat): Cell {
  if (!format.isNative) {
    const text = formatNumberInput(value, { decimal: format.decimalSeparator, grouping: '' });
    // The extra zero keeps the first fraction of a file from reading as thousands.
    return !format.isSeparatorKnown && isAmbiguousNumber(text) ? `${text}0` : text;
  }
  const significantDigits = value.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  if (significantDigits.length <= NATIVE_NUMBER_PRECISION && Number.isFinite(Number(value))) {
    return Number(value);
  }
  const message = `Column "${format.name}" holds ${NATIVE_NUMBER_PRECISION} significant digits`;
  throw new SourceError('value_out_of_range', message, { column: format.name });
}

function encodeBoolean(value: boolean, example: string): string {
  const text = String(value);
  if (example === example.toLowerCase()) return text;
  if (example === example.toUpperCase()) return text.toUpperCase();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The cell that holds a canonical value of the column's type, in the column's spelling. */
export function encodeCell(value: FieldValue, format: ColumnFormat): Cell {
  if (value === null) return null;
  switch (format.dataType) {
    case 'string':
      // A lookup formula does not find the text "4210" among codes that are stored as numbers.
      return format.isNative && NATIVE_CODE_PATTERN.test(String(value))
        ? Number(value)
        : String(value);
    case 'bool':
      return format.isNative ? value : encodeBoolean(value === true, format.example);
    case 'int':
    case 'decimal':
      return encodeNumber(String(value), format);
    case 'date':
    case 'datetime':
      return format.isNative
        ? { dataType: format.dataType, value: String(value) }
        : formatDateText(String(value), format.template, format.order);
  }
}
