import { parseNumberInput } from '@rowpad/protocol/values/number';

export type DecimalSeparator = '.' | ',';

export const DECIMAL_SEPARATORS: DecimalSeparator[] = ['.', ','];

const PLAIN_NUMBER_PATTERNS = {
  '.': /^(?:0|-?[1-9]\d*|-?(?:0|[1-9]\d*)\.\d*[1-9]0*)$/,
  ',': /^(?:0|-?[1-9]\d*|-?(?:0|[1-9]\d*),\d*[1-9]0*)$/,
};
const NUMBER_CHARACTERS_PATTERN = /^[-+−(]?[\p{Nd}.,，．][\p{Nd}.,，．'’\seE+-]*\)?$/u;
/** `(7.75)` and `7.75-`, as accounting programs write negative amounts. */
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;
/** A leading zero, a phone number's plus, or an `e` between bare digits. */
const CODE_PATTERN = /^0\d+$|^\+\d{7,}$|^\d+e\d+$/i;
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Text that a parser would accept as a number, and would not write back the same. */
export function isCodeText(text: string): boolean {
  return CODE_PATTERN.test(text);
}

/** `1.234` and `1,234` are each a fraction in one convention and an integer in the other. */
export function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_NUMBER_PATTERN.test(text);
}

function getGroupingSeparator(text: string, decimalSeparator: DecimalSeparator): string {
  if (/\s/.test(text)) return ' ';
  if (/['’]/.test(text)) return "'";
  return decimalSeparator === '.' ? ',' : '.';
}

/** The canonical number that `text` spells with `decimalSeparator`, if any. */
export function parseNumberCell(text: string, decimalSeparator: DecimalSeparator) {
  if (PLAIN_NUMBER_PATTERNS[decimalSeparator].test(text)) return text.replace(',', '.');
  // A leading zero belongs to a code or a date, never to a quantity.
  if (!NUMBER_CHARACTERS_PATTERN.test(text) || isCodeText(text) || /^0\d/.test(text)) {
    return undefined;
  }
  const signedText = text.replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2');
  const grouping = getGroupingSeparator(text, decimalSeparator);
  if (grouping !== '.' && decimalSeparator === ',' && text.includes('.')) return undefined;
  return parseNumberInput(signedText, { decimal: decimalSeparator, grouping });
}

/** The decimal separator that `text` proves, if it is a number in one convention only. */
export function findDecimalSeparator(text: string): DecimalSeparator | undefined {
  const position = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (position === -1) return undefined;
  const separator = text[position] === '.' ? '.' : ',';
  const otherSeparator = separator === '.' ? ',' : '.';
  const isFraction = parseNumberCell(text, separator) !== undefined;
  const isGroupedInteger =
    /[.,]\d{3}\D?$/.test(text) && parseNumberCell(text, otherSeparator) !== undefined;
  if (isFraction === isGroupedInteger) return undefined;
  return isFraction ? separator : otherSeparator;
}
