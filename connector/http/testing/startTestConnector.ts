import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { openSource } from '../../sources/openSource';
import { createTestDatabase } from '../../sources/testing/testDatabases';
import { createTemporaryDirectory } from '../../testing/createTemporaryDirectory';
import { createServer } from '../createServer';
import { shopFixture } from './shopFixture';
import { TestClient } from './TestClient';

export const VALID_PAIRING_CODE = '135790';

function createDeviceRegistry() {
  const devicesByToken = new Map();
  return {
    authenticateDevice: (deviceToken) => devicesByToken.get(deviceToken),
    revokeToken: (deviceToken) => devicesByToken.delete(deviceToken),
    pairDevice({ code, deviceName, deviceLimit }) {
      if (code !== VALID_PAIRING_CODE) return { outcome: 'code_incorrect' };
      if (devicesByToken.size >= deviceLimit) return { outcome: 'device_limit_reached' };
      const device = { id: randomUUID(), name: deviceName, user: deviceName };
      const deviceToken = randomUUID();
      devicesByToken.set(deviceToken, device);
      return { outcome: 'paired', device, deviceToken };
    },
  };
}

/**
 * Serves a new database over HTTP on loopback until the test ends. `client` is a paired device of
 * the user Ana. Assign to `settings` to change the forms, licence or time that the server sees.
 */
export async function startTestConnector({
  engine = 'sqlite',
  fixture = shopFixture,
  ...serverOptions
} = {}) {
  const dataDirectory = createTemporaryDirectory();
  const database = await createTestDatabase(engine);
  onTestFinished(() => database.drop());
  await database.execute(fixture.createSql(engine));
  const source = await openSource(database.sourceText);
  onTestFinished(() => source.close());

  const devices = createDeviceRegistry();
  const settings = {
    forms: fixture.forms,
    licenceState: 'trial',
    deviceLimit: 1000,
    now: new Date('2027-03-15T09:30:00Z'),
  };
  const dependencies = {
    connectorId: 'connector-1',
    name: 'Head office',
    dataDirectory,
    source,
    devices,
    getForms: () => settings.forms,
    getNow: () => settings.now,
    getLicenceStatus: () => ({ ...settings, trialEndsAt: '2027-03-20T00:00:00.000Z' }),
  };

  let server;
  let origin;
  async function start() {
    server = await createServer(dependencies, serverOptions);
    origin = await server.listen({ host: '127.0.0.1', port: 0 });
  }
  await start();
  onTestFinished(() => server.close());

  function createClient(deviceToken) {
    return new TestClient(() => origin, deviceToken);
  }
  function pairClient(deviceName) {
    const pairing = devices.pairDevice({ code: VALID_PAIRING_CODE, deviceName });
    return createClient(pairing.deviceToken);
  }
  const stop = () => server.close();
  const restart = () => stop().then(start);
  const client = pairClient('Ana');
  const controls = { createClient, pairClient, start, stop, restart };
  return { client, database, source, devices, settings, dataDirectory, ...controls };
}
