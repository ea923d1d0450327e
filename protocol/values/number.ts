import { Decimal } from 'decimal.js';

import { MAX_NUMBER_DIGITS } from '../limits';

export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

const PLAIN_NUMBER_PATTERN = /^(-?)(\d+)(?:\.(\d+))?$/;
/** No leading zero, and no sign on zero. */
const CANONICAL_NUMBER_PATTERN = /^(?:-(?=[0.]*[1-9]))?(?:0|[1-9]\d*)(?:\.\d+)?$/;
const NUMBER_PATTERN = /^[+-]?(?=\.?\d)\d*(?:\.(\d*))?(?:e([+-]?\d{1,4}))?$/i;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Groups of three (1_234_567), or the Indian system (12_34_567), with `_` as the separator. */
const GROUPED_INTEGER_PATTERN = /^[+-]?(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;

export function isCanonicalNumber(text: string): boolean {
  return CANONICAL_NUMBER_PATTERN.test(text);
}

/** The number of decimal places that a canonical number is written with. */
export function getScale(canonicalNumber: string): number {
  const pointIndex = canonicalNumber.indexOf('.');
  return pointIndex === -1 ? 0 : canonicalNumber.length - pointIndex - 1;
}

/** Converts `1.50` or `1e3` to a plain decimal string with the same scale; otherwise undefined. */
export function parseNumberText(text: string): string | undefined {
  if (text.length > MAX_NUMBER_DIGITS) return undefined;
  if (isCanonicalNumber(text)) return text;
  const match = NUMBER_PATTERN.exec(text);
  if (!match) return undefined;
  const exponent = Number(match[2] ?? 0);
  if (Math.abs(exponent) > MAX_NUMBER_DIGITS) return undefined;
  const scale = Math.max(0, (match[1] ?? '').length - exponent);
  const canonicalNumber = new Decimal(text).toFixed(scale);
  return canonicalNumber.length <= MAX_NUMBER_DIGITS ? canonicalNumber : undefined;
}

/** Maps full-width and Arabic digits, no-break spaces and typographic signs to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u2212', '-')
    .replaceAll('\u2019', "'");
}

/**
 * Parses a number typed with `separators`. A grouping separator is accepted only between whole
 * groups, so `12,75` is never read as 1275.
 */
export function parseNumberInput(input: string, separators: NumberSeparators): string | undefined {
  const text = normalizeCharacters(input).trim();
  const grouping = normalizeCharacters(separators.grouping);
  const [integerPart = '', ...fractionParts] = text.split(separators.decimal);
  const integerGroups = grouping === '' ? [integerPart] : integerPart.split(grouping);
  if (integerGroups.length > 1 && !GROUPED_INTEGER_PATTERN.test(integerGroups.join('_'))) {
    return undefined;
  }
  return parseNumberText([integerGroups.join(''), ...fractionParts].join('.'));
}

/** Formats a canonical number for reading. Any other text is returned unchanged. */
export function formatNumber(canonicalNumber: string, separators: NumberSeparators): string {
  const match = PLAIN_NUMBER_PATTERN.exec(canonicalNumber);
  if (!match) return canonicalNumber;
  const [, sign = '', integerDigits = '', fractionDigits] = match;
  const groupedDigits = integerDigits.replace(/\B(?=(?:\d{3})+$)/g, separators.grouping);
  return sign + groupedDigits + (fractionDigits ? separators.decimal + fractionDigits : '');
}

/** Formats a canonical number for editing: the locale's decimal separator and no grouping. */
export function formatNumberInput(canonicalNumber: string, separators: NumberSeparators): string {
  return formatNumber(canonicalNumber, { decimal: separators.decimal, grouping: '' });
}
