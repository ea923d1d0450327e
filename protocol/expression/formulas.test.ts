import { describe, expect, it } from 'vitest';

import { createForm } from '../testing/createForm';
import { RecordEvaluator } from './RecordEvaluator';

const lineForm = createForm(
  [
    { field: 'Qty', dataType: 'int' },
    { field: 'Price', dataType: 'decimal' },
    { id: 'Amount', type: 'formula', expression: '[Qty]*[Price]' },
  ],
  { id: 'lines' },
);

function createLine(Qty, Price) {
  return new RecordEvaluator({ form: lineForm, storedValues: { Qty, Price } });
}

function createOrderForm(expression, fields, formulaRules = {}) {
  return createForm(
    [
      { id: 'result', type: 'formula', expression, ...formulaRules },
      ...fields.map((field) => ({ field, dataType: 'decimal' })),
    ],
    { subForms: [{ id: 'Lines', formId: 'lines', parentField: 'id', childField: 'order_id' }] },
  );
}

function evaluateFormula(expression, storedValues = {}, { lines, ...formulaRules } = {}) {
  const form = createOrderForm(expression, Object.keys(storedValues), formulaRules);
  const evaluator = new RecordEvaluator({ form, storedValues, children: { Lines: lines } });
  return evaluator.getFormulaResult(form.controls[0]);
}

describe('arithmetic', () => {
  it.each([
    ['3 * 2.50', '7.50'],
    ['3 * 1.10', '3.30'],
    ['0.1 + 0.2', '0.3'],
    ['1.5 - 1.50', '0.00'],
    ['2 + 3 * 4', '14'],
    ['(2 + 3) * -4', '-20'],
    ['10 - 4 - 3', '3'],
    ['10.00 / 4', '2.5'],
    ['2 / 3', '0.666666666666667'],
    ['1 / 3 * 3', '1'],
    ['123456789.123 * 1000.0001', '123456801468.679'],
    ['1e15', '1000000000000000'],
  ])('shows %s as %s', (expression, displayValue) => {
    expect(evaluateFormula(expression)).toMatchObject({ displayValue });
  });

  it.each(['1e16 * 2.50', '-1e15 - 0.01'])('reports %s as out of range', (expression) => {
    expect(evaluateFormula(expression).kind).toBe('out_of_range');
  });

  it('carries a division by zero through later operations', () => {
    expect(evaluateFormula('1 / 0 + 5').kind).toBe('division_by_zero');
  });

  it.each([null, '', '4.2.1'])('gives an empty result for the operand %j', (Qty) => {
    expect(evaluateFormula('[Qty] + 1', { Qty }).kind).toBe('empty');
  });

  it('reads a column whose name holds a dot', () => {
    expect(evaluateFormula('[Lines.No.] * 2', { 'Lines.No.': '4' }).displayValue).toBe('8');
  });
});

describe('stored value', () => {
  it.each([
    ['1.005 * 1', { scale: 2 }, '1.01'],
    ['-1.005 * 1', { scale: 2 }, '-1.01'],
    ['-0.001 * 1', { scale: 2 }, '0.00'],
    ['5 / 2', { dataType: 'int' }, '3'],
    ['3 * 1.10', {}, '3.30'],
  ])('of %s under %j is %s', (expression, rules, storedValue) => {
    expect(evaluateFormula(expression, {}, rules)).toMatchObject({ storedValue });
  });
});

describe('aggregates', () => {
  const lines = [createLine('3', '2.50'), createLine('2', '1.10'), createLine('5', null)];

  it.each([
    ['SUM([Lines.Qty]*[Lines.Price])', '9.70'],
    ['SUM([Lines.Amount])', '9.70'],
    ['AVG([Lines.Price])', '1.8'],
    ['COUNT([Lines.Price])', '2'],
    ['sum([Lines.Qty]) + 1', '11'],
  ])('%s skips empty values and is %s', (expression, displayValue) => {
    expect(evaluateFormula(expression, {}, { lines })).toMatchObject({ displayValue });
  });

  it('sums no rows to 0', () => {
    expect(evaluateFormula('SUM([Lines.Qty])', {}, { lines: [] }).displayValue).toBe('0');
  });

  it('has no average of no rows', () => {
    expect(evaluateFormula('AVG([Lines.Qty])', {}, { lines: [] }).kind).toBe('empty');
  });

  it('is unavailable when the rows are not known', () => {
    expect(evaluateFormula('SUM([Lines.Qty]) + 1', {}, { lines: null }).kind).toBe('unavailable');
  });

  it('follows a parent field when the child evaluators are reused', () => {
    const form = createOrderForm('SUM([Lines.Qty] * [Rate])', ['Rate']);
    const totals = ['1', '2'].map((Rate) => {
      const evaluator = new RecordEvaluator({
        form,
        storedValues: { Rate },
        children: { Lines: lines },
      });
      return evaluator.getFormulaResult(form.controls[0]).displayValue;
    });
    expect(totals).toEqual(['10', '20']);
  });
});
