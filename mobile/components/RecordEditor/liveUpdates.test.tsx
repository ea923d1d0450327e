import { screen } from '@testing-library/react-native';

import { applyChange } from '@/testing/renderApp';
import { press, typeInto } from '@/testing/userActions';

import {
  addLine,
  createItemForm,
  renderItem,
  renderInspection,
  renderOrder,
  saveAndClose,
  waitForValue,
} from './testing/editorActions';

function changePressureInOffice(connector) {
  return applyChange(() => connector.updateRows('inspections', { id: '4' }, { pressure: '9.9' }));
}

it('updates an untouched record', async () => {
  const { connector } = await renderInspection();
  await changePressureInOffice(connector);
  expect(await screen.findByDisplayValue('9.9')).toBeOnTheScreen();
});

it('saves without a conflict after a live update', async () => {
  const { connector } = await renderInspection();
  await changePressureInOffice(connector);
  await screen.findByDisplayValue('9.9');
  await typeInto('Asset tag', 'A-7');
  await saveAndClose();
  expect(connector.getRows('inspections', { id: '4' })).toMatchObject([{ asset_tag: 'A-7' }]);
});

it('updates the total when the office adds a line', async () => {
  const { connector } = await renderOrder();
  const line = { id: '9', order_id: '10482', product_id: '3', Qty: '3', Price: '2.50' };
  await applyChange(() => connector.insertRow('order_lines', line));
  await waitForValue('Order total', '1,199.10');
});

it('counts a line that the office added in the total of an edited order', async () => {
  const { connector } = await renderOrder();
  await addLine('Bay leaves', '3');
  const line = { id: '9', order_id: '10482', product_id: '12', Qty: '1', Price: '1.10' };
  await applyChange(() => connector.insertRow('order_lines', line));
  await screen.findByText('Changed in the office');
  await saveAndClose();
  expect(connector.getRows('orders')).toMatchObject([{ total: '1200.20' }]);
});

it('shows a notice on an edited record and keeps its values', async () => {
  const { connector } = await renderInspection();
  await typeInto('Asset tag', 'A-7');
  await changePressureInOffice(connector);
  expect(await screen.findByText('Changed in the office')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('9.9')).toBeNull();
});

it('turns the save of an edited record into a conflict', async () => {
  const { connector } = await renderInspection();
  await typeInto('Asset tag', 'A-7');
  await changePressureInOffice(connector);
  await press('Save');
  expect(await screen.findByRole('button', { name: /Keep mine/ })).toBeOnTheScreen();
});

it("replaces the input with the office's version on request", async () => {
  const { connector } = await renderInspection();
  await typeInto('Asset tag', 'A-7');
  await changePressureInOffice(connector);
  await press('Load latest');
  await press('Discard changes');
  expect(await screen.findByDisplayValue('9.9')).toBeOnTheScreen();
});

it('says so when the office deletes the record', async () => {
  const { connector } = await renderInspection();
  await applyChange(() => connector.deleteRows('inspections', { id: '4' }));
  expect(await screen.findByText('Deleted in the office')).toBeOnTheScreen();
});

it('keeps the input when a new design arrives while the record is open', async () => {
  const { connector, services } = await renderItem([{ field: 'Name' }]);
  await typeInto('Name', 'Valve 7');
  await applyChange(() => services.lifecycle.setActivity('background'));
  connector.setForms([createItemForm([{ field: 'Size' }, { field: 'Name' }], { version: 2 })]);
  await applyChange(() => services.lifecycle.setActivity('active'));
  await typeInto('Size', 'DN50');
  await saveAndClose();
  expect(connector.getRows('items')).toMatchObject([{ Name: 'Valve 7', Size: 'DN50' }]);
});
