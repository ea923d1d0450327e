import { getScale, parseNumberText } from '@rowpad/protocol/values/number';
import { formatDatetime, parseDatetime } from '@rowpad/protocol/values/temporal';
import { Decimal } from 'decimal.js';

import type { ColumnCodec, StoredValue } from './SqlDialect';

/** Binary values are spelled in hexadecimal. */
export function decodeText(storedValue: StoredValue): string {
  if (typeof storedValue === 'string') return storedValue;
  return storedValue instanceof Uint8Array
    ? Buffer.from(storedValue).toString('hex')
    : String(storedValue);
}

/** Expands an exponent. Text that is not a number, such as NaN, is unchanged. */
export function decodeNumber(storedValue: StoredValue): string {
  const text = decodeText(storedValue);
  return /^-?\d+(?:\.\d+)?$/.test(text) ? text : (parseNumberText(text) ?? text);
}

/** Appends zeros to a canonical number. Other text is unchanged. */
export function padToScale(text: string, scale: number): string {
  const isShort = /^-?\d+(?:\.\d+)?$/.test(text) && getScale(text) < scale;
  return isShort ? new Decimal(text).toFixed(scale) : text;
}

/** Text that is not a calendar date and time, such as `infinity`, is unchanged. */
export function decodeDatetime(storedValue: StoredValue): string {
  const text = decodeText(storedValue);
  const parts = parseDatetime(text.replace(/(\.\d*[1-9])0+(?!\d)|\.0+(?!\d)/, '$1'));
  return parts ? formatDatetime(parts) : text;
}

/** The UTC time of a canonical datetime that has an offset, keeping every fractional digit. */
export function convertToUtc(text: string): string {
  const fraction = /\.\d+/.exec(text)?.[0] ?? '';
  return `${new Date(text.replace(fraction, '')).toISOString().slice(0, 19)}${fraction}Z`;
}

export const textCodec: ColumnCodec = {
  decode: decodeText,
  encode: (text) => (text.includes('\0') ? undefined : text),
};

/** A binary column of at most this length holds an identifier or a hash, never an image. */
export const MAX_HEX_BYTES = 255;

export const hexCodec: ColumnCodec = {
  decode: decodeText,
  encode: (text) => (/^(?:[\da-f]{2})*$/i.test(text) ? Buffer.from(text, 'hex') : undefined),
};

export const floatCodec: ColumnCodec = { decode: decodeNumber, encode: parseNumberText };

const FALSE_SPELLINGS = new Set(['0', '00', 'f', 'false', 'n', 'no', '']);
const DIGIT_BY_BOOLEAN_TEXT = new Map([
  ['true', 1],
  ['false', 0],
]);

export const booleanCodec: ColumnCodec = {
  decode: (storedValue) => !FALSE_SPELLINGS.has(decodeText(storedValue).toLowerCase()),
  encode: (text) => DIGIT_BY_BOOLEAN_TEXT.get(text),
};

/** For engines that take `YYYY-MM-DD HH:mm:ss` and would read other text as a zero date. */
export const zonelessCodec: ColumnCodec = {
  decode: decodeDatetime,
  encode: (text) =>
    /^\d{4}-\d\d-\d\d(?:[T ][\d:.]+)?$/.test(text) ? text.replace('T', ' ') : undefined,
};

export function createIntegerCodec(bitCount: number, isUnsigned = false): ColumnCodec {
  const wrapInteger = isUnsigned ? BigInt.asUintN : BigInt.asIntN;
  return {
    decode: decodeText,
    encode(text) {
      const isInRange =
        /^-?\d+$/.test(text) && wrapInteger(bitCount, BigInt(text)) === BigInt(text);
      return isInRange ? text : undefined;
    },
  };
}

export function createDecimalCodec(precision: number, scale: number): ColumnCodec {
  const upperBound = Decimal.pow(10, precision - scale);
  return {
    decode: decodeNumber,
    encode(text) {
      const canonicalNumber = parseNumberText(text);
      if (canonicalNumber === undefined) return undefined;
      const number = new Decimal(canonicalNumber);
      const isInRange = number.abs().lt(upperBound) && number.decimalPlaces() <= Math.max(scale, 0);
      return isInRange ? canonicalNumber : undefined;
    },
  };
}

export function createEnumCodec(options: string[]): ColumnCodec {
  return { decode: decodeText, encode: (text) => (options.includes(text) ? text : undefined) };
}
