import { expect, it } from 'vitest';

import { createForm } from '../testing/createForm';
import { checkFormDesign } from './checkFormDesign';

const lineForm = createForm([{ field: 'Qty', dataType: 'int' }], { id: 'lines' });
const link = { id: 'Lines', formId: 'lines', parentField: 'id', childField: 'order_id' };

function findIssues(controls, subForms = [link]) {
  const form = createForm(controls, { subForms });
  return checkFormDesign(form, [form, lineForm]).map(({ path, message }) => `${path}: ${message}`);
}

it.each([
  ['1 +', 'received the end at position 4'],
  ['2 * [Missing]', '[Missing] names no field or formula of the form at position 5'],
  ['SUM([Lines.Missing])', '[Lines.Missing] names no field or formula of the form at position 5'],
  ['[Lines.Qty]', '[Lines.Qty] is valid only inside SUM, AVG or COUNT at position 1'],
  ['SUM(1)', 'SUM needs fields of exactly one sub form, received 0 at position 1'],
  ['SUM(SUM([Lines.Qty]))', 'aggregates cannot be nested at position 5'],
  ['1 + "a"', 'expected a number at position 5'],
  ['1 + [total]', 'circular reference total -> total at position 5'],
])('refuses the formula %s', (expression, reason) => {
  const issues = findIssues([{ id: 'total', type: 'formula', expression }]);
  expect(issues).toEqual([expect.stringMatching(/^controls\[0\].expression: control "total": /)]);
  expect(issues[0]).toContain(reason);
});

it.each([
  [{ visibleWhen: '1 + 1' }, 'visibleWhen', 'expected a condition at position 1'],
  [{ dataType: 'int', defaultValue: 'many' }, 'defaultValue', '"many"'],
  [{ dataType: 'int', min: 1, defaultValue: 0 }, 'defaultValue', 'min'],
  [{ dataType: 'int', defaultValue: { from: 'today' } }, 'defaultValue', 'needs dataType date'],
  [{ type: 'image', defaultValue: 'a' }, 'defaultValue', 'takes no defaultValue'],
  [{ min: 1 }, 'min', 'needs a number or date dataType'],
  [{ dataType: 'date', max: 5 }, 'max', 'is not a valid date'],
  [{ dataType: 'int', min: 2, max: 1 }, 'min', 'greater than max'],
  [{ type: 'combo' }, 'options', 'needs options or lookup'],
  [{ type: 'radio', dataType: 'int', options: ['1', 'two'] }, 'options[1]', '"two"'],
  [{ type: 'button', action: 'scan' }, 'field', 'no control shows field "a"'],
])('refuses the control %j', (rules, path, reason) => {
  const issues = findIssues([{ field: 'a', ...rules }]);
  expect(issues).toEqual([expect.stringContaining(`controls[0].${path}: control "a": `)]);
  expect(issues[0]).toContain(reason);
});

it('refuses two controls whose visibility depends on each other', () => {
  const issues = findIssues([
    { field: 'a', visibleWhen: '[b] = ""' },
    { field: 'b', visibleWhen: '[a] = ""' },
  ]);
  expect(issues).toEqual([
    'controls[1].visibleWhen: control "b": circular reference a -> b -> a at position 1',
  ]);
});

it('refuses a page whose visibility depends on its own control', () => {
  const issues = findIssues([{ id: 'page', type: 'page', visibleWhen: '[a]' }, { field: 'a' }]);
  expect(issues).toEqual([expect.stringContaining('control "page": circular reference')]);
});

it('accepts two controls of which either is required', () => {
  const controls = [
    { field: 'phone', requiredWhen: '[email] = ""' },
    { field: 'email', requiredWhen: '[phone] = ""' },
  ];
  expect(findIssues(controls)).toEqual([]);
});

it('refuses two controls that edit one column', () => {
  expect(findIssues([{ field: 'a' }, { id: 'b', field: 'a' }])).toEqual([
    'controls[1].field: control "b": field "a" is already used by control "a"',
  ]);
});

it('refuses a sub form whose form does not exist', () => {
  expect(findIssues([], [{ ...link, formId: 'parts' }])).toEqual([
    'subForms[0].formId: no form has id "parts"',
  ]);
});
