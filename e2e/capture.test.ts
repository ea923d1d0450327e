import { expect } from 'vitest';

import { drawSignature } from './support/deviceActions';
import { test } from './support/fixtures';

const PNG_SIGNATURE = '89504E470D0A1A0A';

test('a signature is stored as a PNG that another phone shows', async ({
  pairedPhone: phone,
  connector,
  openPhone,
}) => {
  await phone.openRecord('Inspections', 'A-1042');
  await phone.tap(/^Evidence/);
  await phone.tap(/^Tap to sign/);
  await drawSignature(phone);
  await phone.tap('Done');
  await phone.getTappable(/^Sign again/).waitFor();
  await phone.tap('Save');
  await phone.waitForText('Saved');

  const rows = connector.query(
    'SELECT hex(substr(signature, 1, 8)) AS header FROM inspections WHERE id = 4',
  );
  expect(rows).toEqual([{ header: PNG_SIGNATURE }]);

  const otherPhone = await openPhone();
  await otherPhone.pair(connector.address, 'Mei Tanaka');
  await otherPhone.openRecord('Inspections', 'A-1042');
  await otherPhone.tap(/^Evidence/);
  const image = otherPhone.getTappable(/^View: Inspector/).locator('img');
  expect(await image.getAttribute('src')).toMatch(/^data:image\/png/);
});

test('a failed inspection is stored with its photo and location', async ({
  pairedPhone: phone,
  connector,
}) => {
  await phone.openRecord('Inspections', 'A-1042');
  await phone.tap('Fail');
  await phone.tap('Save');
  await phone.waitForText('This is required');
  await phone.tap(/^Take photo/);
  await phone.tap('Capture');
  await phone.tap('Use photo');
  await phone.tap(/^Add current location/);
  await phone.waitForText(/Accurate to 4/);
  await phone.tap('Save');

  await phone.waitForText('Saved');
  const rows = connector.query(
    'SELECT result, location, hex(substr(photo, 1, 2)) AS header FROM inspections WHERE id = 4',
  );
  expect(rows).toEqual([{ result: 'Fail', location: '51.507351,-0.127758', header: 'FFD8' }]);
});

test('a scan fills the search box and leaves the matching record', async ({
  pairedPhone: phone,
}) => {
  await phone.tapText('Inspections');
  await phone.waitForText('A-1039');
  await phone.tap(/^Scan/);
  await phone.scan('A-1042');

  await expect.poll(() => phone.getText(/^A-\d+$/).allTextContents()).toEqual(['A-1042']);
  expect(await phone.getInput(/^Search/).inputValue()).toBe('A-1042');
});
