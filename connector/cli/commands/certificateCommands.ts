import type { Command } from 'commander';

import { getExpiryWarning, readCertificates } from '../../certificates/certificateFiles';
import { readConfiguration } from '../../state/configuration';
import type { CommandContext } from '../CommandContext';
import { formatTime } from '../Terminal';
import { writeOutputFile } from '../writeOutputFile';

export const REINSTALL_NOTICE =
  'The CA certificate is new: each phone must install it before it can connect again. ' +
  'Phones stay paired and keep their unsent changes.';

export async function createCertificates(context: CommandContext, hosts: string[]): Promise<void> {
  // Imported on demand: the X.509 library would slow the start of every other command.
  const { issueCertificates } = await import('../../certificates/issueCertificates');
  await issueCertificates(context.getDataDirectory(), hosts, context.getNow());
}

function printCertificateDetails(context: CommandContext, hosts: string[]): void {
  const { authority, server } = readCertificates(context.getDataDirectory());
  context.terminal.printDetails({
    Name: authority.subject.replace(/^CN=/, ''),
    Hosts: hosts.join(', '),
    Expires: formatTime(new Date(server.validTo)),
    'SHA-256 fingerprint': authority.fingerprint256,
  });
  context.terminal.printWarning(getExpiryWarning(server, context.getNow()));
}

function runExport(context: CommandContext, file: string): void {
  const dataDirectory = context.getDataDirectory();
  const { hosts } = readConfiguration(dataDirectory);
  const path = context.resolvePath(file);
  writeOutputFile(path, readCertificates(dataDirectory).authority.toString());
  context.terminal.printLine(`Wrote the CA certificate to ${path}`);
  printCertificateDetails(context, hosts);
  context.terminal.printLine('Send it to each phone as a .crt file, and install it there.');
}

async function runRenew(context: CommandContext): Promise<void> {
  const { hosts } = readConfiguration(context.getDataDirectory());
  await createCertificates(context, hosts);
  context.terminal.printLine('Renewed the certificate. A running connector uses it at once.');
  printCertificateDetails(context, hosts);
  context.terminal.printLine(REINSTALL_NOTICE);
}

export function addCertificateCommands(program: Command, context: CommandContext): void {
  const certificate = program
    .command('certificate')
    .description('export or renew the certificate that phones install');
  certificate
    .command('export')
    .description('write the CA certificate for phones, and show its fingerprint')
    .argument('<file>', 'the file to write, such as rowpad-ca.crt')
    .action((file: string) => runExport(context, file));
  certificate
    .command('renew')
    .description('replace the certificate; each phone must then install the new one')
    .action(() => runRenew(context));
}
