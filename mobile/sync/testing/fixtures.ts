import { createForm } from '@rowpad/protocol/testing/createForm';

export const ADDRESS = { host: 'office.example', port: 8443 };
export const PHOTO_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 1, 2, 3]);
export const PHOTO_URI = `data:image/jpeg;base64,${Buffer.from(PHOTO_BYTES).toString('base64')}`;

const partLookup = { table: 'parts', valueField: 'id', textField: 'name' };

export const orderForm = createForm(
  [
    { field: 'name', maxLength: 20 },
    { field: 'note' },
    { field: 'qty', dataType: 'int' },
    { field: 'photo', type: 'image', dataType: 'blob' },
  ],
  {
    listColumns: ['name'],
    subForms: [{ id: 'lines', formId: 'lines', parentField: 'id', childField: 'order_id' }],
  },
);
export const lineForm = createForm(
  [
    { field: 'item', maxLength: 20 },
    { field: 'part_id', type: 'combo', dataType: 'int', lookup: partLookup },
  ],
  { id: 'lines', name: 'Lines', table: 'lines', listColumns: ['item'] },
);
export const partForm = createForm([{ field: 'name' }], {
  id: 'parts',
  name: 'Parts',
  table: 'parts',
  listColumns: ['name'],
});
export const forms = [orderForm, lineForm, partForm];

export function createRows(rowCount, prefix) {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: String(index + 1),
    name: `${prefix} ${index + 1}`,
  }));
}

/** Three orders, of which the first has two lines. */
export function createTables(overrides = {}) {
  return {
    orders: createRows(3, 'Order'),
    lines: [
      { id: '1', order_id: '1', item: 'Bolt' },
      { id: '2', order_id: '1', item: 'Nut' },
    ],
    parts: createRows(2, 'Part'),
    ...overrides,
  };
}

export function createEdit(base, values, children = {}) {
  const { formId, key } = base;
  return { formId, key, base, values, lookupTexts: {}, isDeleted: false, children };
}

export function createDraft(edit, overrides = {}) {
  return {
    id: 'draft-1',
    edit,
    openChild: null,
    replacesChangeId: null,
    decimalSeparator: '.',
    title: '',
    updatedAt: '2027-03-15T09:30:00.000Z',
    ...overrides,
  };
}
