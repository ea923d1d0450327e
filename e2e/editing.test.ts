import { expect } from 'vitest';

import { test } from './support/fixtures';

test("a new record is stored with updatedAt and the device's user", async ({
  pairedPhone: phone,
  connector,
}) => {
  await phone.tapText('Inspections');
  await phone.tap('New record');
  await phone.fill('Asset tag', 'B-7');
  await phone.chooseOption('Site', '東京第二倉庫');
  await phone.fill('Pressure (bar)', '4.2');
  await phone.tap('Save');

  await phone.waitForText('Saved');
  expect(connector.query("SELECT * FROM inspections WHERE asset_tag = 'B-7'")).toMatchObject([
    {
      site_id: 2,
      pressure: 4.2,
      updated_by: 'Dana Reyes',
      updated_at: expect.stringMatching(/^\d{4}-/),
    },
  ]);
});

test.for([
  ['3', '7.50'],
  ['1e16', 'Out of range'],
])('Qty %s at Price 2.50 shows %s', async ([quantity, expected], { pairedPhone: phone }) => {
  await phone.openRecord('Orders', 'Order 10482');
  await phone.tap('Add line');
  await phone.fill('Qty', quantity);
  await phone.fill('Price', '2.50');

  await expect.poll(() => phone.getText(expected).count()).toBe(1);
});

test('a third line updates the total and is stored with the order', async ({
  pairedPhone: phone,
  connector,
}) => {
  await phone.openRecord('Orders', 'Order 10482');
  await phone.tap('Add line');
  await phone.chooseOption('Product', 'Bay leaves');
  await phone.fill('Qty', '3');
  await phone.tap('Done');
  await phone.waitForText('1,199.10');
  await phone.tap('Save');

  await phone.waitForText('Saved');
  expect(connector.query('SELECT Qty, Price FROM order_lines WHERE order_id = 10482')).toEqual([
    { Qty: 24, Price: 38.9 },
    { Qty: 120, Price: 2.15 },
    { Qty: 3, Price: 2.5 },
  ]);
  expect(connector.query('SELECT total FROM orders WHERE id = 10482')).toEqual([{ total: 1199.1 }]);
});

test('deleting an order deletes its lines', async ({ pairedPhone: phone, connector }) => {
  await phone.openRecord('Orders', 'Order 10482');
  await phone.waitForText('1,191.60');
  await phone.tap('More actions');
  await phone.tap(/^Delete record/);
  await phone.waitForText(/Its 2 .*lines will be deleted too/);
  await phone.tap('Delete');

  await phone.waitForText('Deleted');
  expect(connector.query('SELECT id FROM order_lines WHERE order_id = 10482')).toEqual([]);
});

test('a value that the database refuses stays in the editor', async ({ pairedPhone: phone }) => {
  await phone.resize({ width: 844, height: 390 });
  await phone.openRecord('Stock count', 'SK-202');
  await phone.fill('Barcode', '071234000562');
  await phone.tap('Save');

  await phone.waitForText('This value is already in use');
  expect(await phone.getInput('Barcode').inputValue()).toBe('071234000562');
});
