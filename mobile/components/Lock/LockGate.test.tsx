import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { openForm, press, typeInto } from '@/testing/userActions';

import { enterPassword, leaveApp, renderLockedApp } from './testing/lockActions';

function queryConnectionsHeading() {
  return screen.queryByRole('heading', { name: 'Connections' });
}

async function failTries(tryCount) {
  for (let tryIndex = 0; tryIndex < tryCount; tryIndex += 1) await enterPassword('wrong');
}

afterEach(() => jest.restoreAllMocks());

describe('the lock screen', () => {
  it('hides the connections at launch', async () => {
    await renderLockedApp({ isPaired: true });

    expect(screen.getByText('Enter your password to continue')).toBeOnTheScreen();
    expect(screen.getByText('Head office', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('leads to Connections with the correct password', async () => {
    await renderLockedApp();

    await enterPassword();

    expect(queryConnectionsHeading()).toBeVisible();
  });

  it('says how many tries are left', async () => {
    await renderLockedApp();

    await failTries(4);

    expect(screen.getByRole('alert')).toHaveTextContent(/Wrong password. 1 try left/);
  });

  it('spends no try on an empty password', async () => {
    await renderLockedApp();

    await enterPassword('');
    await failTries(1);

    expect(screen.getByText('Wrong password. 4 tries left')).toBeOnTheScreen();
  });

  it('is still blocked after a restart', async () => {
    const { services, restartApp } = await renderLockedApp();
    await failTries(5);
    await applyChange(() => services.clock.advance(13_000));

    await restartApp();

    expect(screen.getByText(/Try again in 0:47/)).toBeOnTheScreen();
  });

  it("keeps an open editor's input", async () => {
    const { services } = await renderLockedApp({ isPaired: true });
    await enterPassword();
    await openForm('Inspections');
    await press('New record');
    await typeInto('Asset tag', 'Valve 7');

    await leaveApp(services, 6);
    expect(screen.queryByDisplayValue('Valve 7')).toBeNull();
    await enterPassword();

    expect(screen.getByDisplayValue('Valve 7')).toBeVisible();
  });

  it('stops a running scanner', async () => {
    const { services } = await renderLockedApp();
    await enterPassword();
    await press('Add connection');
    await press('Scan pairing code');

    await leaveApp(services, 6);

    expect(services.camera.isRunning()).toBe(false);
  });

  if (Platform.OS === 'android') {
    it('leaves the app on the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      const { services } = await renderLockedApp();
      await enterPassword();
      await press('Settings');
      await leaveApp(services, 6);

      const [, latestListener] = addListener.mock.lastCall;

      expect(latestListener()).toBe(true);
      expect(exitApp).toHaveBeenCalled();
    });
  }
});

describe('biometrics', () => {
  it('unlock without a tap', async () => {
    await renderLockedApp({ biometrics: true });

    expect(queryConnectionsHeading()).toBeVisible();
  });

  it('can be tried again after a failure', async () => {
    const { services } = await renderLockedApp({ biometrics: true, isMatch: false });
    expect(queryConnectionsHeading()).toBeNull();

    services.biometrics.isMatch = true;
    await press('Use biometrics');

    expect(queryConnectionsHeading()).toBeVisible();
  });

  it('do not lift the block', async () => {
    const { services, restartApp } = await renderLockedApp({ biometrics: true, isMatch: false });
    await failTries(5);

    services.biometrics.isMatch = true;
    await restartApp();

    expect(screen.getByRole('button', { name: 'Use biometrics' })).toBeDisabled();
    expect(services.biometrics.promptCount).toBe(1);
  });

  it('are not offered while the setting is off', async () => {
    await renderLockedApp();

    expect(screen.queryByRole('button', { name: 'Use biometrics' })).toBeNull();
  });
});

describe('the app switcher', () => {
  it('shows a cover when a password is set', async () => {
    const { services } = await renderLockedApp();
    await enterPassword();

    await applyChange(() => services.lifecycle.setActivity('inactive'));

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(services.system.isContentProtected).toBe(true);
  });

  it('shows the app when no password is set', async () => {
    const { services } = await renderApp();

    await applyChange(() => services.lifecycle.setActivity('inactive'));

    expect(screen.queryByTestId('privacy-cover')).toBeNull();
    expect(services.system.isContentProtected).toBe(false);
  });
});
