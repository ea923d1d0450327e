import { createForm } from '@rowpad/protocol/testing/createForm';

import { FormStack } from '../FormStack';
import { getInputName } from '../inputValues';
import { createEmptyEdit } from '../recordEdits';

export const ENGLISH = { decimal: '.', grouping: ',' };
export const GERMAN = { decimal: ',', grouping: '.' };

export const lineForm = createForm(
  [
    { field: 'order_id', dataType: 'int', required: true },
    { field: 'Qty', dataType: 'int', required: true },
    { field: 'Price', dataType: 'decimal', scale: 2 },
    { id: 'amount', type: 'formula', expression: '[Qty]*[Price]' },
  ],
  { id: 'lines', table: 'lines' },
);

export const orderForm = createForm(
  [
    { field: 'note' },
    { type: 'formula', field: 'total', dataType: 'decimal', expression: 'SUM([Lines.amount])' },
  ],
  { subForms: [{ id: 'Lines', formId: 'lines', parentField: 'id', childField: 'order_id' }] },
);

export function createStoredRecord(formId, key, values, overrides = {}) {
  const stamps = { updatedAt: null, updatedBy: null, rowVersion: 'v1', pending: null };
  return { formId, key, values, lookupTexts: {}, ...stamps, ...overrides };
}

export function createLines(count) {
  return Array.from({ length: count }, (_, index) =>
    createStoredRecord('lines', `${index}`, { order_id: '7', Qty: '2', Price: '1.10' }),
  );
}

/** Opens `forms[0]`, on a stored record if `values` is given and on a new one otherwise. */
export function createStack(
  forms,
  { values, children = {}, separators = ENGLISH, createChildrenQuery } = {},
) {
  const base = values ? createStoredRecord(forms[0].id, '7', values) : null;
  const edit = createEmptyEdit(forms[0].id, '7', base);
  const session = { resolveKey: (_formId, key) => key, createChildrenQuery };
  const options = { forms, separators, session, isRestored: false, onChange: () => undefined };
  const stack = new FormStack(forms[0], edit, options);
  stack.replaceStoredRows(children);
  return stack;
}

export function createOrderStack(lines, total = '4.40') {
  const values = { id: '7', note: null, total };
  return createStack([orderForm, lineForm], { values, children: { Lines: lines } });
}

export function typeInput(stack, field, input) {
  stack.top.inputs.setValue(getInputName(field), input);
}

export function openLine(stack, rowIndex) {
  const [{ subForm, rows }] = stack.root.record.childLists;
  const edit = rowIndex === undefined ? createEmptyEdit('lines', 'new', null) : rows[rowIndex].edit;
  stack.openChild(subForm, edit);
}
