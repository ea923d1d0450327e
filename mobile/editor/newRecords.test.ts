import { createForm } from '@rowpad/protocol/testing/createForm';
import { expect, it } from 'vitest';

import { createDuplicateEdit, createNewEdit } from './newRecords';
import { createLines, createOrderStack, createStack, GERMAN } from './testing/editorFixtures';

function createContext(forms) {
  const now = new Date(2027, 2, 15, 9, 30);
  return { forms, now, user: 'Dana', separators: GERMAN, createTemporaryKey: () => 'temporary' };
}

it("formats a default number in the device's locale", () => {
  const form = createForm([{ field: 'rate', dataType: 'decimal', defaultValue: '1.5' }]);
  expect(createNewEdit(form, createContext([form])).values).toEqual({ rate: '1,5' });
});

it('starts a required checkbox as false', () => {
  const form = createForm([{ field: 'ok', type: 'checkbox', dataType: 'bool', required: true }]);
  expect(createNewEdit(form, createContext([form])).values).toEqual({ ok: false });
});

it("gives a duplicate today's date where that is the default", () => {
  const form = createForm([{ field: 'day', dataType: 'date', defaultValue: { from: 'today' } }]);
  const { root } = createStack([form], { values: { day: '2020-01-01' } });
  const duplicate = createDuplicateEdit(root.record, createContext([form]));
  expect(duplicate.values).toEqual({ day: '2027-03-15' });
});

it('duplicates lines without their link to the original', () => {
  const stack = createOrderStack(createLines(1));
  const duplicate = createDuplicateEdit(stack.root.record, createContext(stack.designs));
  expect(duplicate.children.Lines[0].values).toEqual({ Qty: '2', Price: '1,10' });
});
