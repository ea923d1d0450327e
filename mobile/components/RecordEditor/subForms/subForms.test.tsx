import { screen } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { goBack, openForm, press, typeInto } from '@/testing/userActions';

import {
  addLine,
  chooseOption,
  createFewDemoRows,
  openRecord,
  renderDemoRecord,
  renderOrder,
  saveAndClose,
  waitForValue,
} from '../testing/editorActions';

function renderLongOrder(lineCount) {
  const line = { order_id: '10482', product_id: '12', Qty: '3', Price: '1.10' };
  const lines = Array.from({ length: lineCount }, (_, index) => ({ ...line, id: `${index + 1}` }));
  return renderOrder({ rowsByTable: { ...createFewDemoRows(), order_lines: lines } });
}

it('lists a row with its lookup text, factors and amount', async () => {
  await renderOrder();
  expect(await screen.findByLabelText('Olive oil, 5 L, 24 × 38.90, 933.60')).toBeOnTheScreen();
});

it("sends nothing before the parent's Save", async () => {
  const { connector } = await renderOrder();
  await addLine('Bay leaves', '3');
  expect(connector.receivedChanges).toEqual([]);
});

it('stores an edited line', async () => {
  const { connector } = await renderOrder();
  await press('Sea salt, 1 kg');
  await typeInto('Qty', '100');
  await press('Done');
  await saveAndClose();
  expect(connector.getRows('order_lines', { id: '2' })).toMatchObject([{ Qty: '100' }]);
});

it('deletes a line', async () => {
  const { connector } = await renderOrder();
  await press('Sea salt, 1 kg');
  await press('Delete line');
  await press('Delete');
  await saveAndClose();
  expect(connector.getRows('order_lines')).toMatchObject([{ id: '1' }]);
});

it("links a new order's lines to its assigned key", async () => {
  const { connector } = await renderDemoRecord('Orders');
  await chooseOption('Customer', 'Bäckerei Köhler');
  await addLine('Bay leaves', '3');
  await saveAndClose();
  expect(connector.getRows('order_lines', { order_id: '10483' })).toMatchObject([{ Qty: '3' }]);
});

it("copies the product's price into the line, offline too", async () => {
  const { services } = await renderOrder();
  await applyChange(() => services.network.setConnected(false));
  await press('Add line');
  await chooseOption('Product', 'Bay leaves');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('2.50');
});

it('keeps the child editor open on a line that breaks a rule', async () => {
  await renderOrder();
  await press('Sea salt, 1 kg');
  await typeInto('Qty', '0');
  await press('Done');
  expect(screen.getByText('Enter 1 or more')).toBeOnTheScreen();
});

it("asks before dropping a line's input", async () => {
  await renderOrder();
  await press('Sea salt, 1 kg');
  await typeInto('Qty', '1');
  await goBack();
  await press('Discard changes');
  await waitForValue('Order total', '1,191.60');
});

it('applies a line on the way to the next one', async () => {
  await renderOrder();
  await press('Olive oil, 5 L');
  await typeInto('Qty', '1');
  await press('Next line');
  await waitForValue('Product', 'Sea salt, 1 kg');
  await press('Done');
  await waitForValue('Order total', '296.90');
});

it('sums 120 lines', async () => {
  await renderLongOrder(120);
  await waitForValue('Order total', '396.00');
});

it('mounts a bounded number of 500 rows', async () => {
  await renderLongOrder(500);
  await press('Show all 500');
  expect(screen.getAllByText('Lemons, each').length).toBeLessThan(100);
});

it('shows no total over lines that were never cached', async () => {
  const { services } = await renderApp({ isPaired: true, rowsByTable: createFewDemoRows() });
  await openForm('Orders');
  await screen.findByText('Order 10482');
  await applyChange(() => services.network.setConnected(false));
  await openRecord('Order 10482');
  expect(await screen.findByText(/These rows are not on this phone/)).toBeOnTheScreen();
  await waitForValue('Order total', 'Not available');
});
