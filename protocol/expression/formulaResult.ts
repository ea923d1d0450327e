import { Decimal } from 'decimal.js';

import type { Control } from '../form';
import { convertToNumber, removeRoundingError, type Value } from './operations';

const MAX_SIGNIFICANT_DIGITS = 15;
const MAX_MAGNITUDE = '1e15';

export type FormulaResult =
  | {
      kind: 'number';
      /** A canonical number of up to 15 significant digits; pass it to `formatNumber`. */
      displayValue: string;
      /** Rounded half up to the control's scale. */
      storedValue: string;
    }
  | { kind: 'empty' | 'division_by_zero' | 'out_of_range' | 'unavailable' };

/** Rounds before formatting, because `toFixed` alone keeps the sign of a value that rounds to 0. */
function roundToScale(number: Decimal, scale: number): string {
  return number.toDecimalPlaces(scale, Decimal.ROUND_HALF_UP).toFixed(scale);
}

function getDisplayValue(number: Decimal, scale: number | null): string {
  const rounded = number.toSignificantDigits(MAX_SIGNIFICANT_DIGITS, Decimal.ROUND_HALF_UP);
  if (scale === null) return rounded.toFixed();
  const maxScale = Math.max(0, MAX_SIGNIFICANT_DIGITS - 1 - rounded.e);
  return roundToScale(rounded, Math.min(scale, maxScale));
}

export function createFormulaResult(control: Control, expressionValue: Value): FormulaResult {
  const value = convertToNumber(expressionValue);
  if (value.kind === 'division_by_zero' || value.kind === 'unavailable') return value;
  if (value.kind !== 'number') return { kind: 'empty' };
  const number = removeRoundingError(value);
  if (number.abs().greaterThan(MAX_MAGNITUDE)) return { kind: 'out_of_range' };
  const displayValue = getDisplayValue(number, value.scale);
  const storedScale = control.dataType === 'int' ? 0 : (control.scale ?? value.scale);
  const storedValue = storedScale === null ? displayValue : roundToScale(number, storedScale);
  return { kind: 'number', displayValue, storedValue };
}
