import { createForm } from '@rowpad/protocol/testing/createForm';
import { describe, expect, it } from 'vitest';

import { findUnsavableInput } from './findUnsavableInput';
import { getInputName } from './inputValues';
import {
  createLines,
  createOrderStack,
  createStack,
  GERMAN,
  lineForm,
  openLine,
  orderForm,
  typeInput,
} from './testing/editorFixtures';

function getErrorType(stack, field) {
  return stack.top.inputs.getFieldState(getInputName(field)).error?.type;
}

describe('validation', () => {
  it('refuses a canonical decimal point where the locale groups with it', async () => {
    const form = createForm([{ field: 'price', dataType: 'decimal' }]);
    const stack = createStack([form], { separators: GERMAN });
    typeInput(stack, 'price', '4.2');
    await stack.validateTop();
    expect(getErrorType(stack, 'price')).toBe('not_a_number');
  });

  it('reveals the failing control on the earliest page', async () => {
    const form = createForm([
      { field: 'late', required: true, pageIndex: 5 },
      { field: 'early', required: true, pageIndex: 2 },
    ]);
    const stack = createStack([form]);
    await stack.validateTop();
    expect(stack.root.store.getState()).toMatchObject({ pageIndex: 2, revealedControlId: 'early' });
  });

  it('clears an error when another field ends its condition', async () => {
    const form = createForm([{ field: 'result' }, { field: 'why', requiredWhen: '[result]="x"' }]);
    const stack = createStack([form]);
    typeInput(stack, 'result', 'x');
    await stack.validateTop();
    expect(getErrorType(stack, 'why')).toBe('required');
    typeInput(stack, 'result', 'y');
    expect(getErrorType(stack, 'why')).toBeUndefined();
  });

  it('does not require the link field of a child', async () => {
    const stack = createOrderStack([]);
    openLine(stack);
    typeInput(stack, 'Qty', '1');
    expect(await stack.validateTop()).toBe(true);
  });

  it('opens an edited row that breaks a rule', async () => {
    const stack = createOrderStack([]);
    openLine(stack);
    stack.applyChild();
    await stack.validateTop();
    expect(getErrorType(stack, 'Qty')).toBe('required');
  });
});

describe('evaluation', () => {
  it('reuses the evaluators of the 499 lines that did not change', () => {
    const stack = createOrderStack(createLines(500));
    const getEvaluators = () => stack.root.record.childLists[0].rows.map((row) => row.evaluator);
    const previousEvaluators = new Set(getEvaluators());
    openLine(stack, 250);
    typeInput(stack, 'Qty', '3');
    stack.applyChild();
    expect(getEvaluators().filter((it) => previousEvaluators.has(it))).toHaveLength(499);
  });

  it("keeps the child lists' identity while the parent is typed in", () => {
    const stack = createOrderStack(createLines(2));
    const { childLists } = stack.root.record;
    typeInput(stack, 'note', 'urgent');
    expect(stack.root.record.childLists).toBe(childLists);
  });

  it('stays clean when a row is opened and applied unchanged', () => {
    const stack = createOrderStack(createLines(2));
    openLine(stack, 0);
    stack.applyChild();
    expect(stack.isDirty()).toBe(false);
  });
});

describe('a changed design', () => {
  it('keeps the input of the open child editor', () => {
    const stack = createOrderStack([]);
    openLine(stack);
    typeInput(stack, 'Qty', '12');
    stack.setDesigns([structuredClone(orderForm), structuredClone(lineForm)]);
    expect(stack.top.inputs.getValues(getInputName('Qty'))).toBe('12');
  });

  it('reports the input of an open row whose sub form was removed', () => {
    const stack = createOrderStack([]);
    openLine(stack);
    typeInput(stack, 'Qty', '12');
    stack.setDesigns([createForm([{ field: 'note' }])]);
    expect(findUnsavableInput(stack.top.record.edit, stack.designs)).toEqual(['12']);
  });
});
