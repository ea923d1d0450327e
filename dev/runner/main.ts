/** `npm run dev`: the real connector and Expo, until Ctrl-C. */
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { getDefaultHosts } from '@rowpad/connector/certificates/hosts';
import { activateLicence } from '@rowpad/connector/licence/activateLicence';
import { isFileSource } from '@rowpad/connector/sources/openSource';
import { getErrorMessage } from '@rowpad/connector/state/errors';
import { DEFAULT_CONNECTOR_PORT } from '@rowpad/protocol/limits';

import { DEV_PAIRING_CODE } from '../devPairingCode';
import { createTestVendor } from '../licence/createTestLicence';
import { prepareDemo, prepareSource } from './prepareDataDirectory';
import { startDevConnector } from './startDevConnector';
import { startExpo } from './startExpo';

const DEV_DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

/** Each source keeps its own data directory, so paired devices survive a restart. */
async function prepareDataDirectory(sourceOption: string | undefined): Promise<string> {
  if (sourceOption === undefined) {
    const { dataDirectory, databasePath } = await prepareDemo(DEV_DATA_DIRECTORY);
    console.log(`Demo database: ${databasePath}`);
    return dataDirectory;
  }
  // npm runs scripts in the project root; INIT_CWD is where the command was typed.
  const source = isFileSource(sourceOption)
    ? path.resolve(String(process.env.INIT_CWD ?? ''), sourceOption)
    : sourceOption;
  const sourceDigest = createHash('sha256').update(source).digest('hex').slice(0, 12);
  const dataDirectory = path.join(DEV_DATA_DIRECTORY, `source-${sourceDigest}`);
  const { skippedTables } = await prepareSource(dataDirectory, source);
  for (const { table, reason } of skippedTables) console.warn(`Skipped ${table}: ${reason}`);
  console.log(`Data directory: ${dataDirectory}`);
  return dataDirectory;
}

function printInstructions(connectorPort: number, expoPort: string, lanHost: string | undefined) {
  const phoneInstruction = lanHost
    ? `open exp://${lanHost}:${expoPort} in Expo Go, and add ${lanHost}:${connectorPort}`
    : 'not available with --source, which listens on loopback only';
  console.log(`
Rowpad is running. Ctrl-C stops it.

  Pairing code   ${DEV_PAIRING_CODE}
  In a browser   open http://localhost:${expoPort}, and add localhost:${connectorPort}
  On a phone     ${phoneInstruction}
`);
}

async function runDevelopmentServers(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      source: { type: 'string' },
      port: { type: 'string', default: String(DEFAULT_CONNECTOR_PORT) },
      'expo-port': { type: 'string', default: '8081' },
    },
  });
  const isDemo = options.source === undefined;
  const dataDirectory = await prepareDataDirectory(options.source);

  // A test licence keeps the development connector writable after its evaluation ends.
  const vendor = createTestVendor();
  activateLicence(dataDirectory, vendor.issueLicence(), vendor.publicKey);
  const connector = await startDevConnector({
    dataDirectory,
    port: Number(options.port),
    listenAddress: isDemo ? '0.0.0.0' : '127.0.0.1',
    licencePublicKey: vendor.publicKey,
  });

  const expo = startExpo('dev', [
    'start',
    '--port',
    options['expo-port'],
    isDemo ? '--lan' : '--localhost',
  ]);
  printInstructions(
    connector.port,
    options['expo-port'],
    isDemo ? getDefaultHosts()[0] : undefined,
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await connector.close();
  process.exitCode = expo.exitCode ?? 0;
}

runDevelopmentServers().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
