import type { ConnectorAddress } from '@rowpad/protocol/address';
import type { FastifyInstance } from 'fastify';

import { readTlsCredentials } from './certificates/readTlsCredentials';
import { FormStore } from './forms/FormStore';
import { createServer, type ServerOptions } from './http/createServer';
import type { DeviceRegistry } from './http/ServerDependencies';
import { createLicenceReader } from './licence/createLicenceReader';
import { getLicenceWarning } from './licence/describeLicence';
import vendorKey from './licence/vendorKey.json';
import { createDeviceStore, type DeviceStore } from './pairing/createDeviceStore';
import { createFormPublisher } from './serve/createFormPublisher';
import { getWildcardAddress, listenOnAddress } from './serve/listenOnAddress';
import { registerCaDownload } from './serve/registerCaDownload';
import { runPeriodically, type PeriodicTask } from './serve/runPeriodically';
import {
  createCertificateReloader,
  getServedEndpoint,
  getTlsFiles,
  type Transport,
} from './serve/transport';
import { openSource } from './sources/openSource';
import type { Source } from './sources/Source';
import { readConfiguration } from './state/configuration';
import { openConnectorState } from './state/connectorState';
import { saveServedEndpoint } from './state/servedEndpoint';
import { acquireServeLock } from './state/serveLock';

const STATE_SAVE_INTERVAL_MS = 5_000;
/** How long `close` lets unfinished requests run before it drops their connections. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface ConnectorOptions {
  dataDirectory: string;
  transport: Transport;
  /** 0 takes any free port. */
  port: number;
  /** Defaults to every address with TLS, and to loopback without. */
  listenAddress?: string;
  /** Where phones reach the connector, if that is a proxy or a forwarded port. */
  publicAddress?: ConnectorAddress;
  /** Receives each log entry as a line of JSON. Without it nothing is logged. */
  log?: (line: string) => void;
  logLevel?: string;
  limits?: ServerOptions['limits'];
  getNow?: () => Date;
  licencePublicKey?: string;
  wrapSource?: (source: Source) => Source;
  wrapDevices?: (devices: DeviceStore) => DeviceRegistry;
  /** Runs before the server listens. */
  configureServer?: (server: FastifyInstance) => unknown;
}

export interface RunningConnector {
  port: number;
  /** Finishes the running requests, then releases the source and the data directory. */
  close(): Promise<void>;
}

type AddCleanup = (cleanup: () => unknown) => void;

async function closeServer(server: FastifyInstance): Promise<void> {
  const timeout = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await server.close().finally(() => clearTimeout(timeout));
}

async function openDataDirectory(options: ConnectorOptions, addCleanup: AddCleanup) {
  const { dataDirectory, getNow = () => new Date() } = options;
  const configuration = readConfiguration(dataDirectory);
  const lock = acquireServeLock(dataDirectory);
  addCleanup(() => lock.close());
  const state = openConnectorState(dataDirectory);
  addCleanup(() => state.close());
  const source = await openSource(configuration.source, configuration.sourceOptions);
  addCleanup(() => source.close());
  const devices = createDeviceStore(state, getNow);
  addCleanup(() => devices.saveContactTimes());
  const readLicence = createLicenceReader(state, options.licencePublicKey ?? vendorKey.publicKey);
  const getLicenceStatus = () => readLicence(getNow());
  const forms = new FormStore(dataDirectory, state);
  return { configuration, state, source, devices, forms, getLicenceStatus, getNow };
}

async function startServer(options: ConnectorOptions, addCleanup: AddCleanup): Promise<number> {
  const { dataDirectory, transport, log } = options;
  const { configuration, state, source, devices, forms, getLicenceStatus, getNow } =
    await openDataDirectory(options, addCleanup);
  const tlsFiles = getTlsFiles(dataDirectory, transport);
  const tls = tlsFiles && readTlsCredentials(tlsFiles);

  const server = await createServer(
    {
      connectorId: configuration.connectorId,
      name: configuration.name,
      dataDirectory,
      source: options.wrapSource?.(source) ?? source,
      devices: options.wrapDevices?.(devices) ?? devices,
      getForms: () => forms.getDefinitions(),
      getLicenceStatus,
      getNow,
    },
    {
      tls: tls && { cert: tls.cert, key: tls.key },
      isBehindProxy: transport.mode === 'http' && transport.isBehindProxy,
      logging: log && { level: options.logLevel ?? 'info', stream: { write: log } },
      limits: options.limits,
    },
  );
  addCleanup(() => closeServer(server));
  if (transport.mode === 'private_ca') registerCaDownload(server, dataDirectory);
  await options.configureServer?.(server);

  const host = options.listenAddress ?? (tls ? getWildcardAddress() : '127.0.0.1');
  const port = await listenOnAddress(server, { host, port: options.port });
  const endpoint = getServedEndpoint({
    transport,
    publicAddress: options.publicAddress,
    listening: { host, port },
    hosts: configuration.hosts,
    certificate: tls?.certificate,
  });
  saveServedEndpoint(state, endpoint);

  const tasks: PeriodicTask[] = [
    createFormPublisher(forms, source),
    ...(tlsFiles ? [createCertificateReloader(server.server, tlsFiles, getNow)] : []),
    {
      intervalMs: STATE_SAVE_INTERVAL_MS,
      run() {
        devices.saveContactTimes();
        const warning = getLicenceWarning(getLicenceStatus());
        return warning ? [warning] : [];
      },
    },
  ];
  const taskController = new AbortController();
  addCleanup(() => taskController.abort());
  for (const task of tasks) void runPeriodically(task, server.log, taskController.signal);
  return port;
}

/** Serves a data directory. It starts, and keeps running, while the source is unreachable. */
export async function startConnector(options: ConnectorOptions): Promise<RunningConnector> {
  const cleanups: (() => unknown)[] = [];

  /** Runs the cleanups last to first. One that fails does not skip the others. */
  async function runCleanups(): Promise<void> {
    try {
      await cleanups.pop()?.();
    } finally {
      if (cleanups.length > 0) await runCleanups();
    }
  }

  try {
    const port = await startServer(options, (cleanup) => cleanups.push(cleanup));
    let closing: Promise<void> | undefined;
    return { port, close: () => (closing ??= runCleanups()) };
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
