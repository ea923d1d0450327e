import { BlockList, isIP } from 'node:net';

import { formatConnectorAddress, type ConnectorAddress } from '@rowpad/protocol/address';
import { DEFAULT_CONNECTOR_PORT } from '@rowpad/protocol/limits';
import { InvalidArgumentError, Option, type Command } from 'commander';

import { withFormStore } from '../../forms/withForms';
import { describeLicence } from '../../licence/describeLicence';
import type { Transport } from '../../serve/transport';
import { describeSource } from '../../sources/openSource';
import { readConfiguration } from '../../state/configuration';
import { createIntegerParser, parseAddress } from '../argumentParsers';
import type { CommandContext } from '../CommandContext';
import { formatLogLine } from '../formatLogLine';
import { readLicenceDetails } from '../readLicenceDetails';
import { readPhoneEndpoint } from '../readPhoneEndpoint';

const MAX_PORT = 65_535;

const HELP_TEXT = `
HTTPS modes:
  default          the certificate from "init"; each phone installs its CA once
  --certificate    a certificate from a public or company CA; nothing to install
  --behind-proxy   plain HTTP on loopback only, for a TLS reverse proxy or tunnel`;

interface ServeOptions {
  port: number;
  listenAddress?: string;
  publicAddress?: ConnectorAddress;
  certificate?: string;
  privateKey?: string;
  behindProxy?: boolean;
  logLevel: string;
  logFormat: 'text' | 'json';
}

function parseListenAddress(text: string): string {
  const address = text === 'localhost' ? '127.0.0.1' : text.replace(/^\[(.*)\]$/, '$1');
  if (isIP(address)) return address;
  throw new InvalidArgumentError('Expected an IP address of this computer.');
}

function isLoopbackAddress(address: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return loopback.check(address, isIP(address) === 6 ? 'ipv6' : 'ipv4');
}

function getTransport(context: CommandContext, options: ServeOptions): Transport {
  const { certificate, privateKey, listenAddress } = options;
  if (options.behindProxy) {
    if (listenAddress === undefined || isLoopbackAddress(listenAddress)) {
      return { mode: 'http', isBehindProxy: true };
    }
    throw new Error(
      `--behind-proxy serves plain HTTP, so --listen-address must be loopback, received ${listenAddress}`,
    );
  }
  if (certificate === undefined && privateKey === undefined) return { mode: 'private_ca' };
  if (certificate === undefined || privateKey === undefined) {
    throw new Error('--certificate and --private-key must be given together');
  }
  return {
    mode: 'certificate',
    certificateFile: context.resolvePath(certificate),
    privateKeyFile: context.resolvePath(privateKey),
  };
}

async function printSummary(context: CommandContext, port: number): Promise<void> {
  const dataDirectory = context.getDataDirectory();
  const { name, source } = readConfiguration(dataDirectory);
  const formCount = await withFormStore(dataDirectory, (store) => store.getDefinitions().length);
  context.terminal.printLine(`Rowpad Connector "${name}" is listening on port ${port}`);
  context.terminal.printDetails({
    Address: formatConnectorAddress(readPhoneEndpoint(dataDirectory).address),
    Source: describeSource(source),
    Forms: formCount > 0 ? formCount : 'none yet; run "forms generate"',
    Licence: describeLicence(readLicenceDetails(context)),
  });
  context.terminal.printLine('Run "pair" in another terminal to add a phone. Ctrl-C stops.\n');
}

async function runServe(context: CommandContext, options: ServeOptions): Promise<void> {
  const { terminal } = context;
  const isTextLog = options.logFormat === 'text';
  const transport = getTransport(context, options);
  // Imported on demand: the HTTP server would slow the start of every other command.
  const { startConnector } = await import('../../startConnector');
  const shutdown = context.waitForShutdown();
  const connector = await startConnector({
    dataDirectory: context.getDataDirectory(),
    transport,
    port: options.port,
    listenAddress: options.listenAddress,
    publicAddress: options.publicAddress,
    log: (line) => terminal.printLine(isTextLog ? formatLogLine(line) : line.trimEnd()),
    logLevel: options.logLevel,
    getNow: context.getNow,
    licencePublicKey: context.licencePublicKey,
  });
  try {
    if (isTextLog) await printSummary(context, connector.port);
    await shutdown;
  } finally {
    await connector.close();
  }
  if (isTextLog) terminal.printLine('Stopped.');
}

export function addServeCommand(program: Command, context: CommandContext): void {
  program
    .command('serve')
    .summary('serve the forms and records to paired devices')
    .description(
      'Serve the API. Changes to forms, codes, devices, the licence and the certificate apply without a restart.',
    )
    .option('--port <port>', 'the port', createIntegerParser(0, MAX_PORT), DEFAULT_CONNECTOR_PORT)
    .option('--listen-address <address>', 'listen on this IP address only', parseListenAddress)
    .option(
      '--public-address <host:port>',
      'the address that "pair" shows, if phones come through a proxy or a forwarded port',
      parseAddress,
    )
    .option('--certificate <file>', 'a PEM certificate, followed by its chain')
    .option('--private-key <file>', "the certificate's PEM private key")
    .addOption(
      new Option('--behind-proxy', 'serve plain HTTP on loopback').conflicts([
        'certificate',
        'privateKey',
      ]),
    )
    .addOption(
      new Option('--log-level <level>', 'info logs every request')
        .choices(['error', 'warn', 'info', 'debug'])
        .default('info'),
    )
    .addOption(
      new Option('--log-format <format>', 'the format of log lines')
        .choices(['text', 'json'])
        .default('text'),
    )
    .addHelpText('after', HELP_TEXT)
    .action((options: ServeOptions) => runServe(context, options));
}
