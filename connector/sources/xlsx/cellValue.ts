import { formatDatetime, parseDatetime } from '@rowpad/protocol/values/temporal';

import { FileContentError } from '../files/fileErrors';
import type { Cell } from '../files/grid/Grid';
import {
  convertDateToSerial,
  convertSerialToDate,
  convertSerialToTime,
  convertTimeToSerial,
} from './dateSerial';
import { isDateStyle, type NumberStyle } from './numberFormats';
import { decodeCellText, encodeCellText } from './xmlText';

/** The workbook-wide tables that give the text of a cell its meaning. */
export interface CellContext {
  sharedStrings: string[];
  numberStyles: NumberStyle[];
  isDate1904: boolean;
}

function readNumber(number: number, style: NumberStyle | undefined, isDate1904: boolean): Cell {
  if (!style || number < 0) return number;
  if (style.kind === 'time') return convertSerialToTime(number);
  if (style.kind === 'digits' && Number.isSafeInteger(number)) {
    return String(number).padStart(style.digitCount, '0');
  }
  if (!isDateStyle(style)) return number;
  return convertSerialToDate(number, isDate1904, style.kind === 'datetime') ?? number;
}

function readIsoDate(text: string): Cell {
  const parts = parseDatetime(text.includes('T') ? text : `${text}T00:00`);
  if (!parts) return text;
  if (/^[0:.]+$/.test(parts.time)) return { dataType: 'date', value: parts.date };
  return { dataType: 'datetime', value: formatDatetime({ ...parts, offset: '' }) };
}

/** The value of a cell with the attributes `t` and `s`, and `text` in its `v` or `is` element. */
export function readCell(
  type: string | undefined,
  styleIndex: number,
  text: string,
  context: CellContext,
): Cell {
  if (text === '') return null;
  if (type === 's') {
    const sharedString = context.sharedStrings[Number(text)];
    if (sharedString !== undefined) return sharedString;
    throw new FileContentError(`the workbook lacks its shared string ${text}`);
  }
  if (type === 'b') return text === '1' || text === 'true';
  if (type === 'd') return readIsoDate(text);
  const number = type === undefined || type === 'n' ? Number(text) : NaN;
  if (!Number.isFinite(number)) return decodeCellText(text);
  return readNumber(number, context.numberStyles[styleIndex], context.isDate1904);
}

/** The number that `style` shows as `text`, if there is one. */
function convertTextToNumber(text: string, style: NumberStyle | undefined): number | undefined {
  if (style?.kind === 'time') return convertTimeToSerial(text);
  if (style?.kind !== 'digits' || !/^\d{1,15}$/.test(text)) return undefined;
  return text.length === style.digitCount ? Number(text) : undefined;
}

/** The `t` attribute and the child elements of a cell that holds `cell`. */
export function formatCellContent(
  cell: NonNullable<Cell>,
  style: NumberStyle | undefined,
  isDate1904: boolean,
  prefix: string,
): { type?: string; xml: string } {
  const formatValue = (value: number) => `<${prefix}v>${value}</${prefix}v>`;
  if (typeof cell === 'number') return { xml: formatValue(cell) };
  if (typeof cell === 'boolean') return { type: 'b', xml: formatValue(Number(cell)) };
  const text = typeof cell === 'string' ? cell : cell.value;
  const number =
    typeof cell !== 'string' && isDateStyle(style)
      ? convertDateToSerial(cell, isDate1904)
      : convertTextToNumber(text, style);
  if (number !== undefined) return { xml: formatValue(number) };
  // An inline string is never evaluated, whatever it starts with, and touches no other part.
  const textXml = `<${prefix}t xml:space="preserve">${encodeCellText(text)}</${prefix}t>`;
  return { type: 'inlineStr', xml: `<${prefix}is>${textXml}</${prefix}is>` };
}
