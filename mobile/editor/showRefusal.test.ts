import { expect, it } from 'vitest';

import { getInputName } from './inputValues';
import { showRefusal } from './showRefusal';
import { createLines, createOrderStack, openLine, typeInput } from './testing/editorFixtures';

const session = { resolveKey: (_formId, key) => key };
const refusal = { code: 'value_invalid', formId: 'lines', key: '1', field: 'Qty' };

it('opens the refused row with the error at its field', () => {
  const stack = createOrderStack(createLines(2));
  openLine(stack, 1);
  typeInput(stack, 'Qty', '3');
  stack.applyChild();
  showRefusal(stack, refusal, session);
  expect(stack.top.record.edit.key).toBe('1');
  expect(stack.top.inputs.getFieldState(getInputName('Qty')).error.message).toBe('value_invalid');
});

it('puts back a row whose deletion was refused', () => {
  const stack = createOrderStack(createLines(2));
  openLine(stack, 1);
  stack.deleteChild();
  showRefusal(stack, { ...refusal, code: 'still_referenced', field: null }, session);
  expect(stack.root.record.childLists[0].rows).toHaveLength(2);
});

it('returns false for a field that has no control', () => {
  const stack = createOrderStack([]);
  const unknownField = { ...refusal, formId: 'orders', key: '7', field: 'dropped' };
  expect(showRefusal(stack, unknownField, session)).toBe(false);
});
