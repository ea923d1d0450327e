import { Decimal } from 'decimal.js';

import type { DataType } from '../form';
import type { FieldValue } from '../record';
import { getScale, parseNumberText } from './number';
import { formatDatetime, isCanonicalDate, parseDatetime } from './temporal';

/** The type rules of a control or of a column. */
export interface ValueRules {
  dataType: DataType;
  maxLength?: number;
  scale?: number;
  /** Undefined accepts a datetime with or without an offset. */
  hasOffset?: boolean;
}

export type ValueProblem =
  | 'not_text'
  | 'too_long'
  | 'not_a_number'
  | 'not_an_integer'
  | 'too_many_decimals'
  | 'not_a_date'
  | 'not_a_datetime'
  | 'not_a_boolean';

export type NormalizedValue = { value: FieldValue } | { problem: ValueProblem };

/** Doubles hold every decimal of up to 15 significant digits. */
export const MAX_EXACT_DOUBLE_DIGITS = 15;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;
/** NUL and unpaired surrogates, which databases refuse or replace. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/;

export function isEmptyValue(value: FieldValue | undefined): boolean {
  return value === null || value === undefined || (typeof value === 'string' && !value.trim());
}

function normalizeText(text: string, { maxLength }: ValueRules): NormalizedValue {
  const textWithOneUnitPerCodePoint = text.replace(SURROGATE_PAIR_PATTERN, '_');
  if (UNSTORABLE_CHARACTER_PATTERN.test(textWithOneUnitPerCodePoint)) {
    return { problem: 'not_text' };
  }
  const isTooLong = maxLength !== undefined && textWithOneUnitPerCodePoint.length > maxLength;
  return isTooLong ? { problem: 'too_long' } : { value: text };
}

function normalizeNumber(text: string, rules: ValueRules): NormalizedValue {
  const value = parseNumberText(text);
  if (value === undefined) return { problem: 'not_a_number' };
  const maxScale = rules.dataType === 'int' ? 0 : rules.scale;
  if (maxScale === undefined || getScale(value) <= maxScale) return { value };
  const number = new Decimal(value);
  if (number.decimalPlaces() <= maxScale) return { value: number.toFixed(maxScale) };
  return { problem: maxScale === 0 ? 'not_an_integer' : 'too_many_decimals' };
}

function normalizeDatetime(text: string, { hasOffset }: ValueRules): NormalizedValue {
  const parts = parseDatetime(text);
  const isValid = parts && (hasOffset === undefined || hasOffset === (parts.offset !== ''));
  return isValid ? { value: formatDatetime(parts) } : { problem: 'not_a_datetime' };
}

function isExactNumber(value: number): boolean {
  if (Number.isInteger(value)) return Number.isSafeInteger(value);
  return new Decimal(value).precision() <= MAX_EXACT_DOUBLE_DIGITS;
}

/** Converts a value from JSON to its canonical form. It never rounds or truncates. */
export function normalizeValue(input: FieldValue | number, rules: ValueRules): NormalizedValue {
  if (input === null) return { value: null };
  if (typeof input === 'number' && !isExactNumber(input)) return { problem: 'not_a_number' };
  const text = String(input);
  if (text === '' && rules.dataType !== 'string') return { value: null };
  switch (rules.dataType) {
    case 'bool':
      return typeof input === 'boolean' ? { value: input } : { problem: 'not_a_boolean' };
    case 'int':
    case 'decimal':
      return normalizeNumber(text, rules);
    case 'date':
      return isCanonicalDate(text) ? { value: text } : { problem: 'not_a_date' };
    case 'datetime':
      return normalizeDatetime(text, rules);
    case 'string':
    case 'blob':
      return typeof input === 'boolean' ? { problem: 'not_text' } : normalizeText(text, rules);
  }
}
