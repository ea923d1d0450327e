import type { DataType } from '@rowpad/protocol/form';
import { compareText } from '@rowpad/protocol/values/compareValues';
import { MAX_EXACT_DOUBLE_DIGITS } from '@rowpad/protocol/values/normalizeValue';
import { isCanonicalNumber } from '@rowpad/protocol/values/number';
import { Decimal } from 'decimal.js';

/** A numeric column may hold a note in place of a number, which stays a string. */
export type KeyPart = number | Decimal | string;

export function createKeyPart(text: string, dataType: DataType | undefined): KeyPart {
  const isNumeric = dataType === 'int' || dataType === 'decimal';
  if (!isNumeric || !isCanonicalNumber(text)) return text;
  return text.length <= MAX_EXACT_DOUBLE_DIGITS ? Number(text) : new Decimal(text);
}

/** Numbers precede strings. */
function compareKeyParts(left: KeyPart, right: KeyPart): number {
  if (typeof left === 'number' && typeof right === 'number') return left - right;
  if (typeof left === 'string') return typeof right === 'string' ? compareText(left, right) : 1;
  return typeof right === 'string' ? -1 : new Decimal(left).comparedTo(right);
}

export function compareKeys(left: KeyPart[], right: KeyPart[]): number {
  return left.reduce<number>(
    (order, part, index) => order || compareKeyParts(part, right[index] ?? part),
    0,
  );
}
