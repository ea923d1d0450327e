import { formatConnectorAddress, type ConnectorAddress } from '@rowpad/protocol/address';
import { formatPairingLink } from '@rowpad/protocol/pairingLink';
import type { Command } from 'commander';
import QRCode from 'qrcode';

import {
  CA_DOWNLOAD_PATH,
  getExpiryWarning,
  hasCertificates,
  isValidForHost,
  readCertificates,
} from '../../certificates/certificateFiles';
import { describeLicence, getLicenceWarning } from '../../licence/describeLicence';
import { createPairingCode } from '../../pairing/createPairingCode';
import { countDevices } from '../../pairing/pairedDevices';
import { PAIRING_CODE_LIFETIME_MINUTES } from '../../pairing/pairingCodes';
import { withConnectorState } from '../../state/connectorState';
import { isServerRunning } from '../../state/serveLock';
import { parseAddress, parseName } from '../argumentParsers';
import type { CommandContext } from '../CommandContext';
import { printJson } from '../printJson';
import { readLicenceDetails } from '../readLicenceDetails';
import { readPhoneEndpoint } from '../readPhoneEndpoint';
import { formatTime } from '../Terminal';

/** Black on white, whatever the terminal's colours: scanners expect dark modules. */
const QR_COLOUR_SEQUENCE = '\u001b[30;107m';
const RESET_SEQUENCE = '\u001b[0m';

interface PairOptions {
  user?: string;
  address?: ConnectorAddress;
  json?: boolean;
}

/** What would make the phone's attempt fail. */
function printPairingWarnings(context: CommandContext): void {
  const { terminal } = context;
  const dataDirectory = context.getDataDirectory();
  const licence = readLicenceDetails(context);
  terminal.printWarning(getLicenceWarning(licence));
  if (withConnectorState(dataDirectory, countDevices) >= licence.deviceLimit) {
    terminal.printWarning(
      `The device limit of ${licence.deviceLimit} is reached (${describeLicence(licence)}). Run "devices revoke" first.`,
    );
  }
  if (!isServerRunning(dataDirectory)) {
    terminal.printWarning('The connector is not running. Start "serve" before you pair.');
  }
}

function printCertificateStep(context: CommandContext, address: ConnectorAddress): void {
  const { terminal } = context;
  const { authority, server } = readCertificates(context.getDataDirectory());
  terminal.printLine('A phone that has not yet installed the certificate opens this link first:');
  terminal.printDetails({
    Certificate: `https://${formatConnectorAddress(address)}${CA_DOWNLOAD_PATH}`,
    'SHA-256': authority.fingerprint256,
  });
  terminal.printWarning(getExpiryWarning(server, context.getNow()));
  if (!isValidForHost(server, address.host)) {
    terminal.printWarning(`The certificate is not valid for ${address.host}; see "init --host".`);
  }
}

async function renderQrCode(text: string): Promise<string> {
  const drawing = await QRCode.toString(text, { type: 'utf8', margin: 2 });
  return drawing.replace(/^.+$/gm, (line) => `  ${QR_COLOUR_SEQUENCE}${line}${RESET_SEQUENCE}`);
}

async function runPair(context: CommandContext, options: PairOptions): Promise<void> {
  const { terminal } = context;
  const dataDirectory = context.getDataDirectory();
  const { user } = options;
  const pairingCode = createPairingCode(dataDirectory, { user, now: context.getNow() });
  if (options.json) return printJson(context, pairingCode);

  const endpoint = readPhoneEndpoint(dataDirectory);
  const address = options.address ?? endpoint.address;
  const { code, expiresAt } = pairingCode;
  if (endpoint.usesPrivateCa && hasCertificates(dataDirectory)) {
    printCertificateStep(context, address);
  }
  terminal.printLine('In Rowpad, tap "Add connection", then scan the QR code or enter:');
  terminal.printDetails({
    Address: formatConnectorAddress(address),
    Code: code,
    User: user ?? "the device's name",
    Valid: `once, for ${PAIRING_CODE_LIFETIME_MINUTES} minutes (until ${formatTime(expiresAt)})`,
  });
  terminal.streams.writeOutput(`${await renderQrCode(formatPairingLink({ address, code }))}\n`);
  printPairingWarnings(context);
}

export function addPairCommand(program: Command, context: CommandContext): void {
  program
    .command('pair')
    .summary('show a pairing code for a phone')
    .description('Show the address, a single-use code and the pairing QR code.')
    .option('--user <name>', "the name stamped on the device's changes", parseName)
    .option('--address <host:port>', 'show this address instead of the served one', parseAddress)
    .option('--json', 'print only {"code", "expiresAt"}')
    .action((options: PairOptions) => runPair(context, options));
}
