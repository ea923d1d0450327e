import { expect } from 'vitest';

import { test } from './support/fixtures';

async function shareAsPdf(phone) {
  const popup = phone.page.waitForEvent('popup');
  await phone.tap('More actions');
  await phone.tap(/^Share as PDF/);
  const page = await popup;
  await page.waitForLoadState();
  return page;
}

test('an order prints every line and its total', async ({ pairedPhone: phone, connector }) => {
  for (let lineIndex = 0; lineIndex < 58; lineIndex += 1) {
    connector.execute(
      'INSERT INTO order_lines (order_id, product_id, Qty, Price) VALUES (10482, 5, 3, 1.10)',
    );
  }
  await phone.openRecord('Orders', 'Order 10482');
  await phone.waitForText('1,383.00');

  const page = await shareAsPdf(phone);

  expect(await page.locator('tbody tr').count()).toBe(60);
  expect(await page.locator('.total').textContent()).toBe('Order total1,383.00');
});

test('markup in a record prints as text', async ({ pairedPhone: phone, connector }) => {
  connector.execute("UPDATE inspections SET notes = '<b>至急</b> & <script>' WHERE id = 4");
  await phone.openRecord('Inspections', 'A-1042');

  const page = await shareAsPdf(phone);

  expect(await page.locator('body').textContent()).toContain('<b>至急</b> & <script>');
});
