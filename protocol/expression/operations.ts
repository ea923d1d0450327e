import { Decimal } from 'decimal.js';

import { compareText, compareValues } from '../values/compareValues';
import { getScale, parseNumberText } from '../values/number';
import type { AggregateFunction, ArithmeticOperator, ComparisonOperator } from './syntaxTree';

/** Sums and products of database values stay exact at this precision. */
const PreciseDecimal = Decimal.clone({ precision: 100, rounding: Decimal.ROUND_HALF_UP });

const QUOTIENT_SCALE = 60;

export interface NumberValue {
  kind: 'number';
  number: Decimal;
  /** Decimal places, by SQL's rules. Null once a division is involved. */
  scale: number | null;
}

/** `unavailable` stands for a result that needs child rows which are not known. */
type ErrorValue = { kind: 'division_by_zero' } | { kind: 'unavailable' };

export type Value =
  | NumberValue
  | ErrorValue
  | { kind: 'text'; text: string; isTemporal: boolean }
  | { kind: 'boolean'; isTrue: boolean }
  | { kind: 'empty' };

export const EMPTY: Value = { kind: 'empty' };
export const UNAVAILABLE: Value = { kind: 'unavailable' };

/** Unparsable text is empty. */
export function createNumberValue(text: string): Value {
  const canonicalNumber = parseNumberText(text);
  if (canonicalNumber === undefined) return EMPTY;
  const number = new PreciseDecimal(canonicalNumber);
  return { kind: 'number', number, scale: getScale(canonicalNumber) };
}

/** Drops the last digits of a quotient, where its rounding error is, so that 1/3*3 equals 1. */
export function removeRoundingError({ number, scale }: NumberValue): Decimal {
  return scale === null ? number.toDecimalPlaces(QUOTIENT_SCALE) : number;
}

export function convertToNumber(value: Value): Value {
  if (value.kind === 'text') return createNumberValue(value.text);
  return value.kind === 'boolean' ? createNumberValue(value.isTrue ? '1' : '0') : value;
}

/** Empty is false. Undefined means that the value is unavailable. */
export function convertToBoolean(value: Value): boolean | undefined {
  if (value.kind === 'unavailable') return undefined;
  if (value.kind === 'number') return !value.number.isZero();
  return value.kind === 'boolean' ? value.isTrue : value.kind === 'text';
}

export function createBooleanValue(isTrue: boolean | undefined): Value {
  return isTrue === undefined ? UNAVAILABLE : { kind: 'boolean', isTrue };
}

function findErrorValue(values: Value[]): Value | undefined {
  return (
    values.find((value) => value.kind === 'unavailable') ??
    values.find((value) => value.kind === 'division_by_zero')
  );
}

function combineNumbers(
  operator: ArithmeticOperator,
  left: NumberValue,
  right: NumberValue,
): Value {
  if (operator === '/') {
    if (removeRoundingError(right).isZero()) return { kind: 'division_by_zero' };
    return { kind: 'number', number: left.number.dividedBy(right.number), scale: null };
  }
  const scales = left.scale === null || right.scale === null ? null : [left.scale, right.scale];
  if (operator === '*') {
    const scale = scales && scales.reduce((sum, operandScale) => sum + operandScale);
    return { kind: 'number', number: left.number.times(right.number), scale };
  }
  const number = left.number.plus(operator === '+' ? right.number : right.number.negated());
  return { kind: 'number', number, scale: scales && Math.max(...scales) };
}

export function applyArithmetic(operator: ArithmeticOperator, left: Value, right: Value): Value {
  const leftNumber = convertToNumber(left);
  const rightNumber = convertToNumber(right);
  if (leftNumber.kind === 'number' && rightNumber.kind === 'number') {
    return combineNumbers(operator, leftNumber, rightNumber);
  }
  return findErrorValue([left, right]) ?? EMPTY;
}

/** Skips empty values. The SUM of none is 0, and the AVG of none is empty. */
export function applyAggregate(aggregateFunction: AggregateFunction, values: Value[]): Value {
  const errorValue = findErrorValue(values);
  if (errorValue) return errorValue;
  if (aggregateFunction === 'COUNT') {
    return createNumberValue(String(values.filter((value) => value.kind !== 'empty').length));
  }
  const numbers = values.map(convertToNumber).filter((value) => value.kind === 'number');
  const sum = numbers.reduce(
    (total: Value, value) => applyArithmetic('+', total, value),
    createNumberValue('0'),
  );
  if (aggregateFunction === 'SUM') return sum;
  if (numbers.length === 0) return EMPTY;
  return applyArithmetic('/', sum, createNumberValue(String(numbers.length)));
}

/** Negative, zero or positive; undefined if the operands have no order. */
function getOrder(left: Value, right: Value): number | undefined {
  if (left.kind === 'text' && right.kind === 'text') {
    const isTemporal = left.isTemporal || right.isTemporal;
    return isTemporal
      ? compareValues(left.text, right.text, 'datetime')
      : compareText(left.text, right.text);
  }
  if (left.kind === 'boolean' || right.kind === 'boolean') {
    return Number(convertToBoolean(left)) - Number(convertToBoolean(right));
  }
  const leftNumber = convertToNumber(left);
  const rightNumber = convertToNumber(right);
  if (leftNumber.kind !== 'number' || rightNumber.kind !== 'number') return undefined;
  return removeRoundingError(leftNumber).comparedTo(removeRoundingError(rightNumber));
}

const ORDER_TESTS: Record<ComparisonOperator, (order: number) => boolean> = {
  '=': (order) => order === 0,
  '<>': (order) => order !== 0,
  '<': (order) => order < 0,
  '<=': (order) => order <= 0,
  '>': (order) => order > 0,
  '>=': (order) => order >= 0,
};

/** An empty value equals only another empty value, and is neither less nor greater than any. */
export function applyComparison(operator: ComparisonOperator, left: Value, right: Value): Value {
  if (left.kind === 'unavailable' || right.kind === 'unavailable') return UNAVAILABLE;
  const order = getOrder(left, right);
  if (order !== undefined) return createBooleanValue(ORDER_TESTS[operator](order));
  const areBothEmpty = left.kind === 'empty' && right.kind === 'empty';
  return createBooleanValue(operator === (areBothEmpty ? '=' : '<>'));
}

/** Three-valued logic: an unavailable operand matters only if the other does not decide. */
export function applyLogical(operator: 'AND' | 'OR', left: Value, right: Value): Value {
  const decidingValue = operator === 'OR';
  const operands = [convertToBoolean(left), convertToBoolean(right)];
  if (operands.includes(decidingValue)) return createBooleanValue(decidingValue);
  return operands.includes(undefined) ? UNAVAILABLE : createBooleanValue(!decidingValue);
}
