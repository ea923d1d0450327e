import { expect } from 'vitest';

import { failUnlock, leaveApp, setPassword } from './support/deviceActions';
import { test } from './support/fixtures';

test('five wrong passwords after six minutes away block input for 60 seconds', async ({
  phone,
}) => {
  await phone.tap('Settings');
  await setPassword(phone);
  await leaveApp(phone, 6);

  for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Too many tries/]) {
    await failUnlock(phone, message);
  }
  expect(await phone.getInput('Password').isEditable()).toBe(false);

  await phone.controlDevice(({ clock }) => clock.skipTime(60_000));
  await expect.poll(() => phone.getInput('Password').isEditable()).toBe(true);
});
