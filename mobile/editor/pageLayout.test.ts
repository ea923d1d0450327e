import { createForm } from '@rowpad/protocol/testing/createForm';
import { expect, it } from 'vitest';

import { createPageLayouts } from './pageLayout';
import { lineForm, orderForm } from './testing/editorFixtures';

const getIds = (controls) => controls.map(({ id }) => id);

it('orders pages whose indexes have gaps', () => {
  const form = createForm([
    { field: 'last', pageIndex: 10 },
    { field: 'first', pageIndex: 2 },
  ]);
  expect(createPageLayouts(form).map(({ pageIndex }) => pageIndex)).toEqual([2, 10]);
});

it('omits a page without content', () => {
  const form = createForm([{ field: 'name' }, { id: 'empty', type: 'page', pageIndex: 1 }]);
  expect(createPageLayouts(form)).toHaveLength(1);
});

it('puts a formula below the sub form that it aggregates through another formula', () => {
  const tax = { id: 'tax', type: 'formula', expression: '[total]*0.2' };
  const form = createForm([tax, ...orderForm.controls], { subForms: orderForm.subForms });
  expect(getIds(createPageLayouts(form)[0].sections[0].totals)).toEqual(['tax', 'total']);
});

it('omits the control of the link field', () => {
  const [page] = createPageLayouts(lineForm, 'order_id');
  expect(getIds(page.controls)).toEqual(['Qty', 'Price', 'amount']);
});
