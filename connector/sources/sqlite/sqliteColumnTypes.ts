import { parseNumberText } from '@rowpad/protocol/values/number';
import { isCanonicalDate, parseDatetime } from '@rowpad/protocol/values/temporal';
import { Decimal } from 'decimal.js';

import {
  booleanCodec,
  convertToUtc,
  decodeDatetime,
  decodeNumber,
  decodeText,
  hexCodec,
  textCodec,
} from '../sql/codecs';
import type { SqlValue } from '../sql/SqlConnection';
import type { ColumnCodec, ColumnType, StoredValue } from '../sql/SqlDialect';

/** Later digits of a double are the noise of binary arithmetic. */
const DOUBLE_DIGIT_COUNT = 15;
/** Any 18 digits fit in 64 bits. */
const SMALL_INTEGER_PATTERN = /^-?\d{1,18}$/;
const TEMPORAL_TYPE_PATTERN = /DATE|TIMESTAMP/i;

/** Returns undefined for a number that neither an INTEGER nor a REAL holds exactly. */
function encodeNumber(text: string): StoredValue | undefined {
  if (SMALL_INTEGER_PATTERN.test(text)) return BigInt(text);
  const canonicalNumber = parseNumberText(text);
  if (canonicalNumber === undefined) return undefined;
  const number = new Decimal(canonicalNumber);
  if (number.isInteger()) {
    const integer = BigInt(number.toFixed());
    if (BigInt.asIntN(64, integer) === integer) return integer;
  }
  return number.equals(number.toNumber()) ? number.toNumber() : undefined;
}

function createNumberCodec(scale?: number): ColumnCodec {
  return {
    encode: encodeNumber,
    decode(storedValue) {
      const isNumber = typeof storedValue === 'bigint' || Number.isFinite(storedValue);
      if (!isNumber) return decodeText(storedValue);
      if (scale === undefined) return decodeNumber(storedValue);
      let number = new Decimal(decodeText(storedValue));
      if (number.decimalPlaces() > scale) number = number.toSignificantDigits(DOUBLE_DIGIT_COUNT);
      return number.toFixed(Math.max(scale, number.decimalPlaces()));
    },
  };
}

/** Spells a canonical date or datetime like `example`, with more digits only where it needs them. */
function spellLikeExample(text: string, example: string): string | undefined {
  const canonicalText = isCanonicalDate(text) ? `${text}T00:00:00` : text;
  const offset = parseDatetime(canonicalText)?.offset;
  const parts = parseDatetime(offset && example.endsWith('Z') ? convertToUtc(text) : canonicalText);
  if (!parts) return undefined;
  if (isCanonicalDate(example) && parts.time === '00:00:00' && !offset) return parts.date;
  const exampleTime = /^.{11}([\d:.]+)/.exec(example)?.[1] ?? '00:00:00';
  const time = parts.time.includes('.') ? parts.time : `${parts.time}.`;
  const shortestTime = time.replace(/\.?0*$/, '').replace(/^(\d\d:\d\d):00$/, '$1');
  const timeLength = Math.max(shortestTime.length, exampleTime.length);
  const spelledTime = time.padEnd(timeLength, '0').slice(0, timeLength);
  return `${parts.date}${example[10] ?? ' '}${spelledTime}${parts.offset}`;
}

function getTemporalType(isDateOnly: boolean, sample: string | undefined): ColumnType {
  const example = sample ?? (isDateOnly ? '2000-01-01' : '2000-01-01 00:00:00');
  const exampleParts = parseDatetime(example);
  if (!exampleParts && !isCanonicalDate(example)) return { dataType: 'string', codec: textCodec };
  const encode = (text: string) => spellLikeExample(text, example);
  const decode = (storedValue: StoredValue) => {
    const text = decodeDatetime(storedValue);
    return isCanonicalDate(text) ? `${text}T00:00:00` : text;
  };
  if (isDateOnly && decode(example).endsWith('T00:00:00')) {
    const decodeDate = (storedValue: StoredValue) => decode(storedValue).replace(/T00:00:00$/, '');
    return { dataType: 'date', codec: { encode, decode: decodeDate } };
  }
  const hasOffset = Boolean(exampleParts?.offset);
  return { dataType: 'datetime', hasOffset, codec: { encode, decode } };
}

function getSampledType(sample: SqlValue): ColumnType {
  if (typeof sample === 'bigint') return { dataType: 'int', codec: createNumberCodec() };
  if (typeof sample === 'number') return { dataType: 'decimal', codec: createNumberCodec() };
  return { dataType: sample instanceof Uint8Array ? 'blob' : 'string', codec: textCodec };
}

/** Whether the column's type or spelling is known only from a stored value. */
export function needsSample(declaredType: string): boolean {
  return !/INT|CHAR|CLOB|TEXT|BLOB|REAL|FLOA|DOUB|NUM|DEC|BOOL|BIT|MONEY/i.test(declaredType);
}

export function getSqliteColumnType(
  declaredType: string,
  sample: SqlValue,
  isKey: boolean,
): ColumnType {
  const [, size, scale] = /\(\s*(\d+)\s*(?:,\s*(\d+)\s*)?\)/.exec(declaredType) ?? [];
  const isBinary = /BLOB|BINARY|IMAGE/i.test(declaredType) || sample instanceof Uint8Array;
  if (isBinary) return { dataType: isKey ? 'string' : 'blob', codec: hexCodec };
  if (/^(?:BOOL|BIT\b)/i.test(declaredType)) return { dataType: 'bool', codec: booleanCodec };
  if (/INT(?:EGER|\d)?\b/i.test(declaredType) && !/POINT/i.test(declaredType)) {
    return { dataType: 'int', codec: createNumberCodec() };
  }
  if (/CHAR|CLOB|TEXT/i.test(declaredType)) {
    return { dataType: 'string', maxLength: Number(size) || undefined, codec: textCodec };
  }
  if (/REAL|FLOA|DOUB|NUM|DEC|MONEY/i.test(declaredType)) {
    const decimalScale = scale === undefined ? undefined : Number(scale);
    return { dataType: 'decimal', scale: decimalScale, codec: createNumberCodec(decimalScale) };
  }
  // A number in a date column may count seconds, milliseconds or days, so it stays a number.
  if (TEMPORAL_TYPE_PATTERN.test(declaredType) && (sample === null || typeof sample === 'string')) {
    return getTemporalType(/^DATE$/i.test(declaredType), sample ?? undefined);
  }
  return getSampledType(sample);
}
