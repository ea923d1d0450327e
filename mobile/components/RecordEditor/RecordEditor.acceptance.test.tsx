import { screen } from '@testing-library/react-native';

import { drawStroke } from '@/components/Capture/testing/drawStroke';
import { TEST_USER } from '@/testing/renderApp';
import { press, typeInto } from '@/testing/userActions';

import {
  addLine,
  chooseOption,
  openRecord,
  renderDemoRecord,
  renderInspection,
  renderOrder,
  saveAndClose,
  waitForValue,
} from './testing/editorActions';

it('creates a record, stamped with the time and the user of the device', async () => {
  const { connector } = await renderDemoRecord('Inspections');
  await typeInto('Asset tag', 'A-2001');
  await chooseOption('Site', '東京第二倉庫');
  await typeInto('Pressure (bar)', '4.2');
  await saveAndClose();
  expect(connector.getRows('inspections', { asset_tag: 'A-2001' })).toMatchObject([
    { site_id: '2', pressure: '4.2', updated_at: expect.any(String), updated_by: TEST_USER },
  ]);
});

it.each([
  ['3', '7.50'],
  ['1e16', 'Out of range'],
])('shows [Qty]*[Price] for Qty %s and Price 2.50 as %s', async (quantity, expectedText) => {
  await renderOrder();
  await press('Add line');
  await typeInto('Qty', quantity);
  await typeInto('Price', '2.50');
  await waitForValue('Amount', expectedText);
});

it('updates the total when a third line is added, and stores three lines', async () => {
  const { connector } = await renderOrder();
  await addLine('Bay leaves', '3');
  await waitForValue('Order total', '1,199.10');
  await saveAndClose();
  expect(connector.getRows('order_lines', { order_id: '10482' })).toHaveLength(3);
  expect(connector.getRows('orders')).toMatchObject([{ total: '1199.10' }]);
});

it('stores a signature as a PNG and shows it on reopening', async () => {
  const { connector } = await renderInspection();
  await press('Evidence', 'tab');
  await press("Tap to sign: Inspector's signature");
  drawStroke();
  await press('Done');
  await saveAndClose();
  const [{ signature }] = connector.getRows('inspections', { asset_tag: 'A-1042' });
  expect(connector.getImage(signature).format).toBe('png');

  await openRecord('A-1042');
  await press('Evidence', 'tab');
  expect(await screen.findByRole('button', { name: "View: Inspector's signature" })).toBeVisible();
});
