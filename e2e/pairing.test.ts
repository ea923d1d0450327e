import { expect } from 'vitest';

import { test } from './support/fixtures';

test('a fresh install offers "Add connection"', async ({ phone }) => {
  expect(await phone.getTappable('Add connection').isVisible()).toBe(true);
});

test('pairing lists the forms and shows the connection online', async ({ phone, connector }) => {
  await phone.submitPairing(` HTTP://${connector.address}/ `);

  await phone.waitForText('Inspections');
  await phone.tap('Back');
  await expect.poll(() => phone.getText('Online').count()).toBe(1);
});

test('a wrong code is reported and nothing is stored', async ({ phone, connector }) => {
  await phone.submitPairing(connector.address, '000000');

  await phone.waitForText('Pairing code incorrect');
  expect(await phone.page.evaluate('Object.keys(localStorage)')).toEqual([]);
});
