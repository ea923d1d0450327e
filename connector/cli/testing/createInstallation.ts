import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { onTestFinished } from 'vitest';

import { createTestVendor } from '../../../dev/licence/createTestLicence';
import { withFormStore } from '../../forms/withForms';
import { createPairingCode } from '../../pairing/createPairingCode';
import { createTestDatabase } from '../../sources/testing/testDatabases';
import { startConnector } from '../../startConnector';
import { initializeDataDirectory } from '../../state/initializeDataDirectory';
import { createTemporaryDirectory } from '../../testing/createTemporaryDirectory';
import { runConnectorCli } from '../runConnectorCli';
import { Terminal } from '../Terminal';
import { createApiClient } from './createApiClient';

const SHOP_SCHEMA = `
  create table customers (id integer primary key, name varchar(40) not null, email text);
  create table orders (
    id integer primary key, customer_id integer not null references customers,
    ordered_on date, total decimal(10, 2), is_paid integer, note text, photo blob);
  create table order_lines (
    id integer primary key, order_id integer not null references orders,
    quantity integer not null, price decimal(10, 2));
  insert into customers values (1, 'Köhler', null);`;

export function createRecordingTerminal() {
  const recording = { output: '', errorOutput: '' };
  const terminal = new Terminal({
    writeOutput: (text) => (recording.output += text),
    writeError: (text) => (recording.errorOutput += text),
  });
  return { terminal, recording };
}

/** An administrator's directory and database, before `init`. Both are removed after the test. */
export async function createUninitializedInstallation({ schema = SHOP_SCHEMA, database } = {}) {
  const directory = createTemporaryDirectory();
  const dataDirectory = join(directory, 'data');
  const sourceDatabase = database ?? (await createTestDatabase('sqlite'));
  if (!database) {
    onTestFinished(() => sourceDatabase.drop());
    await sourceDatabase.execute(schema);
  }
  const vendor = createTestVendor();
  let clockOffsetMs = 0;
  const startTime = Date.now();
  const getNow = () => new Date(startTime + clockOffsetMs);

  async function runCli(...commandArguments) {
    const { terminal, recording } = createRecordingTerminal();
    const exitCode = await runConnectorCli([...commandArguments, '--data-directory', 'data'], {
      terminal,
      getNow,
      licencePublicKey: vendor.publicKey,
      resolvePath: (path) => resolve(directory, path),
      waitForShutdown: async () => undefined,
    });
    return { exitCode, ...recording };
  }

  async function startServer(options = {}) {
    const logMessages = [];
    const connector = await startConnector({
      dataDirectory,
      transport: { mode: 'http' },
      port: 0,
      listenAddress: '127.0.0.1',
      getNow,
      licencePublicKey: vendor.publicKey,
      log: (line) => logMessages.push(JSON.parse(line).msg),
      ...options,
    });
    onTestFinished(() => connector.close());
    const client = createApiClient(connector.port);
    const createCode = (user) => createPairingCode(dataDirectory, { user, now: getNow() }).code;
    const pairDevice = (user) => client.pairDevice(createCode(user));
    return { ...connector, client, logMessages, createCode, pairDevice };
  }

  const getFormPath = (fileName) => join(dataDirectory, 'forms', fileName);
  return {
    directory,
    dataDirectory,
    database: sourceDatabase,
    vendor,
    getNow,
    moveClock: (durationMs) => (clockOffsetMs += durationMs),
    runCli,
    startServer,
    writeFile: (fileName, content) => writeFileSync(join(directory, fileName), content),
    getFormPath,
    editFormFile(fileName, changes) {
      const design = JSON.parse(readFileSync(getFormPath(fileName), 'utf8'));
      writeFileSync(getFormPath(fileName), JSON.stringify({ ...design, ...changes }));
    },
    /** The definitions that devices receive, by form id. */
    readServedForms: () =>
      withFormStore(dataDirectory, (store) =>
        Object.fromEntries(store.getDefinitions().map((form) => [form.id, form])),
      ),
  };
}

/** An initialised installation without a certificate, whose creation takes most of `init`. */
export async function createInstallation(options) {
  const installation = await createUninitializedInstallation(options);
  await initializeDataDirectory({
    dataDirectory: installation.dataDirectory,
    source: installation.database.sourceText,
    hosts: ['plant.example', '127.0.0.1'],
    now: installation.getNow(),
  });
  return installation;
}
