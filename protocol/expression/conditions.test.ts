import { expect, it } from 'vitest';

import { createForm } from '../testing/createForm';
import { RecordEvaluator } from './RecordEvaluator';

function createEvaluator(visibleWhen, storedValues, changedValues = {}) {
  const form = createForm(
    [
      { field: 'Fault', visibleWhen },
      { field: 'Result' },
      { field: 'Qty', dataType: 'int' },
      { field: 'Urgent', dataType: 'bool' },
      { field: 'Due', dataType: 'datetime' },
    ],
    { subForms: [{ id: 'Lines', formId: 'lines', parentField: 'id', childField: 'order_id' }] },
  );
  return new RecordEvaluator({ form, storedValues, changedValues });
}

it.each([
  ['[Result] = "Fail"', { Result: 'Fail' }, true],
  ["[Result] = 'Fail'", { Result: 'Pass' }, false],
  ['[Result] <> "Pass"', {}, true],
  ['[Result] = ""', {}, true],
  ['[Result] != ""', { Result: ' ' }, false],
  ['[Qty] > 9', { Qty: '10' }, true],
  ['[Qty] = 2.0', { Qty: '2' }, true],
  ['[Qty] < 9', {}, false],
  ['[Qty] / 3 * 3 = 1', { Qty: '1' }, true],
  ['[Urgent]', { Urgent: true }, true],
  ['NOT [Urgent]', {}, true],
  ['[Urgent] = FALSE', {}, true],
  ['[Due] >= "2027-03-14"', { Due: '2027-03-14T02:30:00' }, true],
  ['[Due] < "2027-03-14T01:00:00Z"', { Due: '2027-03-14T02:30:00+02:00' }, true],
  ['TRUE OR TRUE AND FALSE', {}, true],
  ['NOT [Qty] = 1 AND FALSE', { Qty: '2' }, false],
  ['SUM([Lines.Qty]) > 5 AND FALSE', {}, false],
])('%s with %j is %s', (condition, values, expected) => {
  const evaluator = createEvaluator(condition, values);
  expect(evaluator.isVisible(evaluator.form.controls[0])).toBe(expected);
});

it('keeps the stored value of a hidden control that was edited', () => {
  const evaluator = createEvaluator('[Urgent]', { Fault: 'stored' }, { Fault: 'typed' });
  expect(evaluator.getFieldValue('Fault')).toBe('stored');
});

it('shows a control whose condition needs child rows that are not known', () => {
  const evaluator = createEvaluator('SUM([Lines.Qty]) > 5', {});
  expect(evaluator.isVisible(evaluator.form.controls[0])).toBe(true);
});

it('hides every control of a hidden page', () => {
  const form = createForm([
    { field: 'Notes', pageIndex: 1 },
    { id: 'page', type: 'page', pageIndex: 1, visibleWhen: 'FALSE' },
  ]);
  expect(new RecordEvaluator({ form, storedValues: {} }).isVisible(form.controls[0])).toBe(false);
});
