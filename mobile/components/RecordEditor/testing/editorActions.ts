import { createForm } from '@rowpad/protocol/testing/createForm';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';
import { openForm, press, typeInto } from '@/testing/userActions';

import { createDemoRows } from '../../../../dev/demo/createDemoRows';

export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  separators: { decimal: ',', grouping: '.' },
};

/** The demo's first few records, because every row of a list costs a test time. */
export function createFewDemoRows() {
  const rows = createDemoRows();
  return {
    ...rows,
    inspections: rows.inspections.slice(2, 5),
    orders: rows.orders.slice(0, 1),
    order_lines: rows.order_lines.slice(0, 2),
    stock_items: rows.stock_items.slice(0, 3),
  };
}

/** From a record list. Without `title`, opens a new record. */
export async function openRecord(title = 'New record') {
  await press(title);
  await screen.findByRole('button', { name: 'More actions' });
}

/** Starts the app on the demo and opens a record of `formName`, or a new one. */
export async function renderDemoRecord(formName, title, options = {}) {
  const app = await renderApp({ isPaired: true, rowsByTable: createFewDemoRows(), ...options });
  await openForm(formName);
  await openRecord(title);
  return app;
}

export const renderInspection = (options) => renderDemoRecord('Inspections', 'A-1042', options);
export const renderOrder = (options) => renderDemoRecord('Orders', 'Order 10482', options);

/** A form on the table `items`. A control's label defaults to its field. */
export function createItemForm(controls, overrides = {}) {
  return createForm(
    controls.map((control) => ({ label: control.field, ...control })),
    {
      id: 'items',
      name: 'Items',
      recordName: 'Item',
      table: 'items',
      listColumns: ['id'],
      ...overrides,
    },
  );
}

/** Opens a form of `controls`, on a stored record if `values` is given and else on a new one. */
export function renderItem(controls, { values, form, tables, prepare } = {}) {
  return renderDemoRecord('Items', values && 'Item 1', {
    forms: [createItemForm(controls, form)],
    rowsByTable: { items: values ? [{ id: '1', ...values }] : [], ...tables },
    prepare,
  });
}

export async function chooseOption(label, optionText) {
  await press(label);
  await press(optionText);
}

export async function addLine(product, quantity) {
  await press('Add line');
  await chooseOption('Product', product);
  await typeInto('Qty', quantity);
  await press('Done');
}

export async function chooseMenuAction(name) {
  await press('More actions');
  await press(name);
}

export function waitUntilClosed() {
  return screen.findByRole('button', { name: 'New record' });
}

export async function saveAndClose() {
  await press('Save');
  await waitUntilClosed();
}

/** Waits until the formula, combo or date with `label` shows `text`. */
export function waitForValue(label, text) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text }));
}
