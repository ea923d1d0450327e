import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createSyncEngine } from '@/sync/createSyncEngine';

import { createDemoRows } from '../../dev/demo/createDemoRows';
import { demoForms } from '../../dev/demo/demoForms';
import { DEV_PAIRING_CODE } from '../../dev/devPairingCode';
import { createFakeConnector } from '../../dev/fakeConnector';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

export const TEST_USER = 'Dana Reyes';

/** Lets pending promises and the state updates that follow from them finish. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Runs `action`, such as a change to a fake, and waits for the app to react. */
export async function applyChange(action) {
  await act(async () => action());
  await flushUpdates();
}

async function storePairing(services) {
  const engine = createSyncEngine(services);
  await engine.load();
  const { id } = await engine.pairConnection({
    address: { host: 'office.example.com', port: 8443 },
    code: DEV_PAIRING_CODE,
    deviceName: TEST_USER,
  });
  await engine.getSession(id).forms.refresh();
  engine.dispose();
}

/**
 * Starts the whole app on fakes, by default with the demo's forms and rows. `isPaired` stores a
 * connection named "Head office" first; `prepare({ connector, services })` runs just before launch.
 */
export async function renderApp({
  isPaired = false,
  forms = demoForms,
  rowsByTable = createDemoRows(),
  prepare = undefined,
} = {}) {
  const clock = createFakeClock();
  const connector = createFakeConnector({ forms, rowsByTable, clock });
  const services = createFakeServices(connector.createClient, clock);
  if (isPaired) await storePairing(services);
  await prepare?.({ connector, services });

  async function launchApp() {
    render(<App services={services} />);
    await flushUpdates();
  }

  /** Kills the app and launches it again on the same storage. */
  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { connector, services, restartApp };
}
