import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';

import { importForms } from '@rowpad/connector/forms/importForms';
import { createTestDatabase } from '@rowpad/connector/sources/testing/testDatabases';
import { initializeDataDirectory } from '@rowpad/connector/state/initializeDataDirectory';
import { onTestFinished } from 'vitest';

import { createHttpClientFactory } from '@/api/createHttpClientFactory';
import { ADDRESS, forms } from '@/sync/testing/fixtures';

import { DEV_PAIRING_CODE } from '../../devPairingCode';
import { createFakeConnector } from '../../fakeConnector';
import { startDevConnector } from '../../runner/startDevConnector';

const PAST_EVALUATION_MS = 11 * 24 * 3_600_000;

const rowsByTable = {
  orders: [
    { id: '1', name: 'Köhler' },
    { id: '2', name: '数量' },
    { id: '10', name: '100% a&b+c' },
  ],
  parts: [
    { id: '1', name: 'Pipe' },
    { id: '2', name: 'Valve' },
  ],
  lines: [{ id: '1', order_id: '1', item: 'Bolt', part_id: '2' }],
};

const SCHEMA = `
  CREATE TABLE orders (id INTEGER PRIMARY KEY, name TEXT, note TEXT, qty INTEGER, photo BLOB);
  CREATE TABLE parts (id INTEGER PRIMARY KEY, name TEXT);
  CREATE TABLE lines (id INTEGER PRIMARY KEY, order_id INTEGER, item TEXT, part_id INTEGER);`;

async function startFakeHarness() {
  const connector = createFakeConnector({ forms, rowsByTable });
  return {
    createClient: (deviceToken) => connector.createClient(ADDRESS, deviceToken),
    setOrderNote: (id, note) => connector.updateRows('orders', { id }, { note }),
    expireLicence: () => connector.setLicenceState('expired'),
    stop: async () => connector.setReachability('unreachable'),
  };
}

async function createShopDatabase() {
  const database = await createTestDatabase('sqlite');
  await database.execute(SCHEMA);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      const values = Object.values(row).map((value) => `'${value}'`);
      await database.execute(`INSERT INTO ${table} (${Object.keys(row)}) VALUES (${values})`);
    }
  }
  return database;
}

export async function startRealHarness() {
  const database = await createShopDatabase();
  const dataDirectory = join(dirname(database.sourceText), 'connector');
  await initializeDataDirectory({ dataDirectory, source: database.sourceText });
  await importForms(dataDirectory, forms);
  let clockOffsetMs = 0;
  const getNow = () => new Date(Date.now() + clockOffsetMs);
  const { port, close } = await startDevConnector({ dataDirectory, port: 0, getNow });
  onTestFinished(() => close().finally(() => database.drop()));
  const createClient = createHttpClientFactory({ scheme: 'http' });
  return {
    createClient: (deviceToken) => createClient({ host: '127.0.0.1', port }, deviceToken),
    setOrderNote: (id, note) =>
      void database.execute(`UPDATE orders SET note = '${note}' WHERE id = ${id}`),
    expireLicence: () => (clockOffsetMs = PAST_EVALUATION_MS),
    stop: close,
    database,
    dataDirectory,
  };
}

export const HARNESSES = [
  ['the fake connector', startFakeHarness],
  ['the real connector over HTTP', startRealHarness],
];

export async function pairClient({ createClient }) {
  const { deviceToken } = await createClient().pairDevice({
    code: DEV_PAIRING_CODE,
    deviceName: 'Dana',
  });
  return createClient(deviceToken);
}

export async function readOrder(client, key) {
  return (await client.getRecords({ form: 'orders', key })).records[0];
}

export function createChange(op, base, values = {}) {
  const target = base && { key: base.key, baseRowVersion: base.rowVersion };
  return {
    id: randomUUID(),
    formId: 'orders',
    op,
    values,
    createdAt: '2027-03-15T09:30:00Z',
    ...target,
  };
}
