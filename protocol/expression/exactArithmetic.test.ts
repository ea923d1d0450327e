import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createForm } from '../testing/createForm';
import { RecordEvaluator } from './RecordEvaluator';

// The reference calculation uses BigInt fractions and shares no code with the evaluator.

const STORED_SCALE = 4;

function formatScaledInteger(units, scale) {
  const digits = (units < 0n ? -units : units).toString().padStart(scale + 1, '0');
  const fraction = scale === 0 ? '' : `.${digits.slice(-scale)}`;
  return `${units < 0n ? '-' : ''}${digits.slice(0, digits.length - scale)}${fraction}`;
}

function combineFractions(operator, left, right) {
  if (!left || !right) return null;
  const [[a, b], [c, d]] = [left, right];
  if (operator === '+') return [a * d + c * b, b * d];
  if (operator === '-') return [a * d - c * b, b * d];
  if (operator === '*') return [a * c, b * d];
  if (c === 0n) return null;
  return c < 0n ? [-a * d, -b * c] : [a * d, b * c];
}

function getExpectedResult(fraction) {
  if (!fraction) return { kind: 'division_by_zero' };
  const [numerator, denominator] = fraction;
  const magnitude = numerator < 0n ? -numerator : numerator;
  if (magnitude > 10n ** 15n * denominator) return { kind: 'out_of_range' };
  const units = (2n * magnitude * 10n ** BigInt(STORED_SCALE) + denominator) / (2n * denominator);
  return { storedValue: formatScaledInteger(numerator < 0n ? -units : units, STORED_SCALE) };
}

const literal = fc
  .tuple(fc.bigInt({ min: -99_999n, max: 99_999n }), fc.integer({ min: 0, max: 3 }))
  .map(([units, scale]) => ({
    source: formatScaledInteger(units, scale),
    fraction: [units, 10n ** BigInt(scale)],
  }));

function createTermArbitrary(depth) {
  if (depth === 0) return literal;
  const operand = fc.oneof(literal, createTermArbitrary(depth - 1));
  return fc
    .tuple(operand, fc.constantFrom('+', '-', '*', '/'), operand)
    .map(([left, operator, right]) => ({
      source: `(${left.source} ${operator} ${right.source})`,
      fraction: combineFractions(operator, left.fraction, right.fraction),
    }));
}

function evaluateFormula(expression) {
  const form = createForm([{ id: 'result', type: 'formula', expression, scale: STORED_SCALE }]);
  return new RecordEvaluator({ form, storedValues: {} }).getFormulaResult(form.controls[0]);
}

it('agrees with exact fractions on random expressions', () => {
  fc.assert(
    fc.property(createTermArbitrary(3), ({ source, fraction }) => {
      expect(evaluateFormula(source)).toMatchObject(getExpectedResult(fraction));
    }),
    { numRuns: 3000 },
  );
});

it('rounds up a tie that passes through a repeating quotient', () => {
  expect(evaluateFormula('0.0001 / 3 * 1.5').storedValue).toBe('0.0001');
});

it('sees a zero divisor that passes through a repeating quotient', () => {
  expect(evaluateFormula('1 / (1 / 3 * 3 - 1)').kind).toBe('division_by_zero');
});
