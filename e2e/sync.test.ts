import { expect } from 'vitest';

import { test } from './support/fixtures';

function getPressure(connector) {
  return connector.query("SELECT pressure FROM inspections WHERE asset_tag = 'A-1042'")[0].pressure;
}

async function savePressureOffline(phone, pressure) {
  await phone.openRecord('Inspections', 'A-1042');
  await phone.setAirplaneMode(true);
  await phone.fill('Pressure (bar)', pressure);
  await phone.tap('Save');
  await phone.waitForText('Saved on this phone');
  await phone.getTappable('New record').waitFor();
  await phone.tap('Back');
  await phone.tap(/^Sync/);
}

test('an offline edit is queued, and done after reconnecting', async ({
  pairedPhone: phone,
  connector,
}) => {
  await savePressureOffline(phone, '5.5');
  await expect.poll(() => phone.getText('Queued').count()).toBe(1);

  await phone.setAirplaneMode(false);

  await phone.waitForText('Done');
  expect(getPressure(connector)).toBe(5.5);
});

test.for([
  ['Keep server', 3.8],
  ['Keep mine', 5.5],
])(
  '"%s" settles a conflict with a desktop edit',
  async ([choice, pressure], { pairedPhone: phone, connector }) => {
    await savePressureOffline(phone, '5.5');
    connector.execute("UPDATE inspections SET pressure = 3.8, notes = 'Part ordered' WHERE id = 4");
    await phone.setAirplaneMode(false);
    await phone.tapText('Conflict');
    await phone.waitForText('3.8');

    await phone.tap(choice);

    await phone.waitForText('No conflicts left');
    await phone.tap('Back');
    await phone.waitForText('Everything is synced');
    const rows = connector.query('SELECT pressure, notes FROM inspections WHERE id = 4');
    expect(rows).toEqual([{ pressure, notes: 'Part ordered' }]);
  },
);

test('an expired licence refuses a save and keeps it queued', async ({
  pairedPhone: phone,
  connector,
}) => {
  await phone.openRecord('Inspections', 'A-1042');
  await phone.fill('Pressure (bar)', '5.5');
  connector.expireEvaluation();
  await phone.tap('Save');

  await phone.waitForText(/Evaluation ended on the desktop; purchase to continue/);
  await phone.restart();
  await phone.waitForText('1 queued');
  expect(getPressure(connector)).toBe(4.2);
});

test('a desktop edit appears in the open list', async ({ pairedPhone: phone, connector }) => {
  await phone.tapText('Inspections');
  await phone.waitForText('A-1042');

  connector.execute("UPDATE inspections SET asset_tag = 'A-9000' WHERE id = 4");

  await expect.poll(() => phone.getText('A-9000').count()).toBe(1);
});

test('an order made after a cold start without the connector arrives with its line', async ({
  pairedPhone: phone,
  connector,
}) => {
  await phone.tapText('Orders');
  await phone.waitForText('Order 10482');
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Bay leaves'));
  await connector.stop();
  await phone.restart();
  await phone.tapText('Head office');
  await phone.tapText('Orders');
  await phone.tap('New record');
  await phone.chooseOption('Customer', '서울식당');
  await phone.tap('Add line');
  await phone.chooseOption('Product', 'Bay leaves');
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.waitForText('Saved on this phone');

  await connector.restart();
  await phone.restart();

  const sql =
    'SELECT customer_id, total, Price FROM orders JOIN order_lines ON order_id = orders.id WHERE orders.id > 10545';
  await expect
    .poll(() => connector.query(sql))
    .toEqual([{ customer_id: 6, total: 2.5, Price: 2.5 }]);
});

test('typed input is offered again after the app is killed', async ({ pairedPhone: phone }) => {
  await phone.openRecord('Inspections', 'A-1042');
  await phone.fill('Asset tag', 'Valve 7');
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Valve 7'));

  await phone.restart();
  await phone.tapText('Head office');
  await phone.tapText('Continue your draft');

  expect(await phone.getInput('Asset tag').inputValue()).toBe('Valve 7');
});
