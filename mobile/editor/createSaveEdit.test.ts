import { createForm } from '@rowpad/protocol/testing/createForm';
import { describe, expect, it } from 'vitest';

import { createSaveEdit } from './createSaveEdit';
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

function getSaveEdit(stack, isRepair = false) {
  return createSaveEdit(stack.root.record, { forms: stack.designs, isRepair });
}

describe('entered values', () => {
  const form = createForm([
    { field: 'name' },
    { field: 'price', dataType: 'decimal' },
    { field: 'reason', visibleWhen: '[name] = "broken"' },
  ]);
  const values = { name: 'pump', price: '4.20', reason: 'old' };

  it('holds the changed column only', () => {
    const stack = createStack([form], { values });
    typeInput(stack, 'name', 'valve');
    expect(getSaveEdit(stack).values).toEqual({ name: 'valve' });
  });

  it('omits a column that was typed back to its stored value', () => {
    const stack = createStack([form], { values });
    typeInput(stack, 'name', 'valve');
    typeInput(stack, 'name', 'pump');
    expect(getSaveEdit(stack).values).toEqual({});
  });

  it('writes null for a cleared column', () => {
    const stack = createStack([form], { values });
    typeInput(stack, 'name', '');
    expect(getSaveEdit(stack).values).toEqual({ name: null });
  });

  it('converts a number from the locale', () => {
    const stack = createStack([form], { values, separators: GERMAN });
    typeInput(stack, 'price', '1.012,75');
    expect(getSaveEdit(stack).values).toEqual({ price: '1012.75' });
  });

  it('omits the edit of a control that is hidden again', () => {
    const stack = createStack([form], { values });
    typeInput(stack, 'name', 'broken');
    typeInput(stack, 'reason', 'leak');
    typeInput(stack, 'name', 'repaired');
    expect(getSaveEdit(stack).values).toEqual({ name: 'repaired' });
  });

  it('omits a column that the design has dropped since it was typed', () => {
    const stack = createStack([form], { values });
    typeInput(stack, 'name', 'valve');
    typeInput(stack, 'price', '5');
    stack.setDesigns([createForm([{ field: 'name' }])]);
    expect(getSaveEdit(stack).values).toEqual({ name: 'valve' });
  });
});

describe('stored formulas', () => {
  it('leaves an outdated total alone when none of its inputs changed', () => {
    const stack = createOrderStack(createLines(2), '99.00');
    typeInput(stack, 'note', 'urgent');
    expect(getSaveEdit(stack).values).toEqual({ note: 'urgent' });
  });

  it('writes the total when a line changed', () => {
    const stack = createOrderStack(createLines(2));
    openLine(stack, 0);
    typeInput(stack, 'Qty', '3');
    stack.applyChild();
    expect(getSaveEdit(stack).values).toEqual({ total: '5.50' });
  });

  it('does not write a total over lines that are not known', () => {
    const stack = createOrderStack(null);
    openLine(stack);
    typeInput(stack, 'Qty', '3');
    stack.applyChild();
    expect(getSaveEdit(stack).values).toEqual({});
  });

  it('corrects a total that counted a refused line', () => {
    const stack = createOrderStack(createLines(2), '11.90');
    expect(getSaveEdit(stack, true).values).toEqual({ total: '4.40' });
  });
});

describe('children', () => {
  it('leaves the link field to the queue', () => {
    const stack = createStack([orderForm, lineForm]);
    openLine(stack);
    typeInput(stack, 'Qty', '3');
    stack.applyChild();
    expect(getSaveEdit(stack).children.Lines[0].values).toEqual({ Qty: '3' });
  });

  it('sends a deleted row and no untouched one', () => {
    const stack = createOrderStack(createLines(3));
    openLine(stack, 1);
    stack.deleteChild();
    expect(getSaveEdit(stack).children.Lines).toMatchObject([{ key: '1', isDeleted: true }]);
  });

  it('sends nothing for a row that was added and deleted', () => {
    const stack = createOrderStack([]);
    openLine(stack);
    stack.applyChild();
    openLine(stack, 0);
    stack.deleteChild();
    expect(getSaveEdit(stack).children).toEqual({});
  });
});
