import { createForm } from '@rowpad/protocol/testing/createForm';
import { expect, it } from 'vitest';

import { getFieldLabel } from './getFieldLabel';

const form = createForm([{ field: 'Qty', label: 'Quantity' }]);

it.each([
  ['Qty', 'Quantity'],
  ['InvoiceDate', 'Invoice date'],
  ['unit_price', 'Unit price'],
  ['数量', '数量'],
])('labels the field %s as "%s"', (field, expected) => {
  expect(getFieldLabel(form, field)).toBe(expected);
});
