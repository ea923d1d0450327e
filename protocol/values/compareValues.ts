import { Decimal } from 'decimal.js';

import type { DataType } from '../form';
import { parseDatetime } from './temporal';

/** Orders text by code unit, which is also the order of canonical dates. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Two instants are compared as instants; anything else by the wall clock that both have. */
function compareTemporalValues(left: string, right: string): number {
  const leftParts = parseDatetime(left);
  const rightParts = parseDatetime(right);
  if (!leftParts || !rightParts) {
    return compareText(leftParts?.date ?? left, rightParts?.date ?? right);
  }
  if (leftParts.offset && rightParts.offset) return Math.sign(Date.parse(left) - Date.parse(right));
  return compareText(leftParts.date + leftParts.time, rightParts.date + rightParts.time);
}

/** Orders two canonical values of `dataType`: negative, zero or positive. */
export function compareValues(left: string, right: string, dataType: DataType): number {
  if (dataType === 'int' || dataType === 'decimal') return new Decimal(left).comparedTo(right);
  if (dataType === 'date' || dataType === 'datetime') return compareTemporalValues(left, right);
  return compareText(left, right);
}
