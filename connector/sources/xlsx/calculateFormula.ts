import { ExpressionError } from '@rowpad/protocol/expression/ExpressionError';
import { parseExpression } from '@rowpad/protocol/expression/parseExpression';
import type { Expression } from '@rowpad/protocol/expression/syntaxTree';
import { Decimal } from 'decimal.js';

import { replaceReferences } from './formulaText';

const ROUND_PATTERN = /^ROUND\((.+),\s*(\d{1,2})\)$/;
const DECIMAL_METHODS = { '+': 'plus', '-': 'minus', '*': 'times', '/': 'dividedBy' } as const;
/** Propagates through every operation. */
const UNKNOWN = new Decimal(NaN);

/** The numbers in the cells that a reference names; NaN for a cell that holds anything else. */
export type ReferenceReader = (referenceText: string) => Promise<number[]>;

function evaluateExpression(expression: Expression, operands: number[][]): Decimal {
  const evaluate = (operand: Expression) => evaluateExpression(operand, operands);
  switch (expression.kind) {
    case 'number':
      return new Decimal(expression.value);
    case 'reference': {
      const [number = NaN, ...otherNumbers] = operands[Number(expression.name)] ?? [];
      return otherNumbers.length === 0 ? new Decimal(number) : UNKNOWN;
    }
    case 'negation':
      return evaluate(expression.operand).negated();
    case 'arithmetic': {
      const method = DECIMAL_METHODS[expression.operator];
      const result = evaluate(expression.left)[method](evaluate(expression.right));
      return result.isFinite() ? result : UNKNOWN;
    }
    case 'aggregate': {
      const { aggregateFunction, operand } = expression;
      if (aggregateFunction !== 'SUM') return UNKNOWN;
      if (operand.kind !== 'reference') return evaluate(operand);
      return Decimal.sum(0, ...(operands[Number(operand.name)] ?? [NaN]));
    }
    default:
      return UNKNOWN;
  }
}

/**
 * The result of a formula of numbers, cells, `+ - * /`, `SUM` of one range and an outer `ROUND`.
 * Undefined for any other formula, and where Excel would show an error.
 */
export async function calculateFormula(formula: string, readReference: ReferenceReader) {
  const [, arithmeticText = formula, decimalPlaces] = ROUND_PATTERN.exec(formula) ?? [];
  const referenceTexts: string[] = [];
  // With `[0]`, `[1]` and so on for its references, this subset is a formula of a form.
  const source = replaceReferences(arithmeticText, (text) => `[${referenceTexts.push(text) - 1}]`);
  let expression: Expression;
  try {
    expression = parseExpression(source);
  } catch (error) {
    if (error instanceof ExpressionError) return undefined;
    throw error;
  }
  const operands: number[][] = [];
  for (const text of referenceTexts) operands.push(await readReference(text));
  const result = evaluateExpression(expression, operands);
  const number = (
    decimalPlaces ? result.toDecimalPlaces(Number(decimalPlaces)) : result
  ).toNumber();
  return Number.isFinite(number) ? number : undefined;
}
