import { createForm } from '@rowpad/protocol/testing/createForm';
import { expect, it, vi } from 'vitest';

import {
  createLines,
  createStack,
  createStoredRecord,
  lineForm,
  orderForm,
} from './testing/editorFixtures';

const ORDERS_LINK = { id: 'Orders', formId: 'orders', parentField: 'id', childField: 'route_id' };
const routeForm = createForm([{ id: 'sum', type: 'formula', expression: 'SUM([Orders.total])' }], {
  id: 'routes',
  subForms: [ORDERS_LINK],
});

function openRoute(forms, getRows) {
  const orders = ['1', '2'].map((id) => createStoredRecord('orders', id, { id }));
  const createChildrenQuery = vi.fn((subForm) => ({
    refresh: async () => undefined,
    store: { getState: () => ({ data: getRows(subForm) }) },
  }));
  const stack = createStack(forms, {
    values: {},
    children: { Orders: orders },
    createChildrenQuery,
  });
  const getSum = () => stack.root.record.evaluator.getFormulaResult(routeForm.controls[0]);
  return { getSum, createChildrenQuery };
}

it('sums a formula that aggregates the rows of a nested sub form', async () => {
  const { getSum } = openRoute([routeForm, orderForm, lineForm], () => createLines(2));
  await vi.waitFor(() => expect(getSum()).toMatchObject({ displayValue: '8.80' }));
});

it('has no total while nested rows cannot be read, and asks for each list once', async () => {
  const { getSum, createChildrenQuery } = openRoute([routeForm, orderForm, lineForm], () => null);
  await new Promise(setImmediate);
  expect(createChildrenQuery).toHaveBeenCalledTimes(2);
  expect(getSum()).toEqual({ kind: 'unavailable' });
});

it('does not follow a sub form back into an ancestor form', async () => {
  const routesLink = { id: 'Routes', formId: 'routes', parentField: 'id', childField: 'order_id' };
  const cyclicForm = { ...orderForm, subForms: [routesLink] };
  const { createChildrenQuery } = openRoute([routeForm, cyclicForm], () => []);
  await new Promise(setImmediate);
  expect(createChildrenQuery).not.toHaveBeenCalled();
});
