import { screen, waitFor } from '@testing-library/react-native';

import { loadSettingsStore } from '@/store/loadSettingsStore';
import { createLockStore } from '@/store/lockStore';
import { applyChange, renderApp } from '@/testing/renderApp';
import { press, typeInto } from '@/testing/userActions';

export const PASSWORD = 'valve-7';

const MINUTE_MS = 60_000;

/** Launches an app that has PASSWORD set. `isMatch` is the result of a biometric prompt. */
export function renderLockedApp({ biometrics = false, isMatch = true, ...options } = {}) {
  async function prepare({ services }) {
    const settings = await loadSettingsStore(services);
    await createLockStore(services, settings).getState().setPassword(PASSWORD);
    await settings.getState().updateSettings({ biometrics });
    services.biometrics.isMatch = isMatch;
  }
  return renderApp({ ...options, prepare });
}

/** Presses a button that hashes a password, and waits until it has finished. */
export async function submitForm(buttonName) {
  await press(buttonName);
  // A failing expectation on an element prints its whole tree, which would starve the hashing.
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
}

export async function enterPassword(password = PASSWORD) {
  await typeInto('Password', password);
  await submitForm('Unlock');
}

export async function setPassword(password, repetition = password) {
  await press('Device password');
  await typeInto('New password', password);
  await typeInto('Repeat new password', repetition);
  await submitForm('Set password');
}

export async function leaveApp({ lifecycle, clock }, minutes) {
  await applyChange(() => lifecycle.setActivity('background'));
  await applyChange(() => clock.advance(minutes * MINUTE_MS));
  await applyChange(() => lifecycle.setActivity('active'));
}
