import { screen } from '@testing-library/react-native';

import {
  enterPassword,
  PASSWORD,
  renderLockedApp,
  setPassword,
  submitForm,
} from '@/components/Lock/testing/lockActions';
import { renderApp } from '@/testing/renderApp';
import { goBack, openForm, press, typeInto } from '@/testing/userActions';

async function openSettings(options) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

async function openSettingsWithPassword() {
  const app = await renderLockedApp();
  await enterPassword();
  await press('Settings');
  return app;
}

async function openPasswordSheet(actionName) {
  await press('Device password');
  await press(actionName);
}

async function submitRemoval(currentPassword) {
  await typeInto('Current password', currentPassword);
  await submitForm('Remove password');
}

describe('the device password', () => {
  it.each([
    ['3 characters', 'abc'],
    ['33 characters', 'a'.repeat(33)],
  ])('is refused with %s', async (_, password) => {
    const { services } = await openSettings();

    await setPassword(password);

    expect(screen.getByText('Use 4 to 32 characters')).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
  });

  it.each([
    ['4 characters', 'abcd'],
    ['32 characters of two code units each', '𠮷'.repeat(32)],
  ])('is set with %s', async (_, password) => {
    await openSettings();

    await setPassword(password);

    expect(screen.getByText('On · change or remove')).toBeOnTheScreen();
  });

  it('is refused when its repetition differs', async () => {
    await openSettings();

    await setPassword('valve-7', 'valve-8');

    expect(screen.getByText('The passwords do not match')).toBeOnTheScreen();
  });

  it('is changed with the current one', async () => {
    const { restartApp } = await openSettingsWithPassword();
    await openPasswordSheet('Change password');
    await typeInto('Current password', PASSWORD);
    await typeInto('New password', 'pump-4');
    await typeInto('Repeat new password', 'pump-4');
    await submitForm('Change password');

    await restartApp();
    await enterPassword('pump-4');

    expect(screen.getByRole('heading', { name: 'Connections' })).toBeVisible();
  });

  it('is removed with the current one', async () => {
    const { restartApp } = await openSettingsWithPassword();
    await openPasswordSheet('Remove password');

    await submitRemoval(PASSWORD);
    await restartApp();

    expect(screen.getByRole('heading', { name: 'Connections' })).toBeVisible();
  });

  it('is not removed with a wrong one', async () => {
    const { services } = await openSettingsWithPassword();
    await openPasswordSheet('Remove password');

    await submitRemoval('wrong');

    expect(screen.getByText('Wrong password. 4 tries left')).toBeOnTheScreen();
    expect(services.secureStorage.items.has('passwordHash')).toBe(true);
  });

  it('blocks the lock screen too after 5 wrong tries', async () => {
    const { restartApp } = await openSettingsWithPassword();
    await openPasswordSheet('Remove password');

    for (let tryIndex = 0; tryIndex < 5; tryIndex += 1) await submitRemoval('wrong');
    await restartApp();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });
});

describe('the biometrics switch', () => {
  it('needs a password', async () => {
    await openSettings();

    expect(screen.getByText('Set a device password first')).toBeOnTheScreen();
  });

  it('says when nothing is enrolled', async () => {
    await openSettings({ prepare: ({ services }) => (services.biometrics.isEnrolled = false) });

    expect(screen.getByText('No face or fingerprint is set up on this phone')).toBeOnTheScreen();
  });

  it.each([true, false])('becomes %s with the result of a first prompt', async (isMatch) => {
    const { services } = await openSettingsWithPassword();
    services.biometrics.isMatch = isMatch;

    await press('Unlock with biometrics', 'switch');

    expect(screen.queryByRole('switch', { checked: true }) !== null).toBe(isMatch);
  });
});

describe('the choices', () => {
  it.each(['Small · 800 px', 'PNG', 'Dark'])('keep %s across a restart', async (name) => {
    const { restartApp } = await openSettings();
    await press(name, 'radio');

    await restartApp();
    await press('Settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('report a full disk', async () => {
    const { services } = await openSettings();
    services.storage.setFull(true);

    await press('PNG', 'radio');

    expect(screen.getByText('This phone could not store the change')).toBeOnTheScreen();
  });
});

it('clears the cache after a confirmation', async () => {
  await renderApp({ isPaired: true });
  await openForm('Inspections');
  await screen.findByText('A-1042');
  await goBack();
  await goBack();
  await press('Settings');
  expect(screen.queryByText(/^0 KB/)).toBeNull();

  await press('Clear local cache');
  await press('Clear cache');

  expect(await screen.findByText('0 KB · unsent changes are kept')).toBeOnTheScreen();
});
