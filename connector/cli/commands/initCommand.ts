import { isDeepStrictEqual } from 'node:util';

import { Option, type Command } from 'commander';

import {
  hasCertificates,
  isValidForHost,
  readCertificates,
} from '../../certificates/certificateFiles';
import { describeLicence } from '../../licence/describeLicence';
import { describeSource, isFileSource } from '../../sources/openSource';
import type { SourceOptions, TableSchema } from '../../sources/Source';
import type { Configuration } from '../../state/configuration';
import { initializeDataDirectory } from '../../state/initializeDataDirectory';
import { isServerRunning } from '../../state/serveLock';
import { createIntegerParser, parseHosts, parseName } from '../argumentParsers';
import type { CommandContext } from '../CommandContext';
import { readLicenceDetails } from '../readLicenceDetails';
import { createCertificates, REINSTALL_NOTICE } from './certificateCommands';

const MAX_SPREADSHEET_ROW = 1_048_576;

const HELP_TEXT = `
Sources:
  postgres://user:password@host/database
  mysql://user:password@host/database
  "odbc:DSN=Plant;UID=user;PWD=password"
  a SQLite, Access (.mdb, .accdb), Excel (.xlsx) or CSV file

Run init again to change the source, its password, the name or the hosts.
Paired devices, forms and the evaluation are kept.`;

interface InitOptions extends SourceOptions {
  source?: string;
  name?: string;
  host?: string[];
}

function describeTables(tables: TableSchema[]): string {
  const readOnlyCount = tables.filter(({ isReadOnly }) => isReadOnly).length;
  return readOnlyCount > 0 ? `${tables.length} (${readOnlyCount} read-only)` : `${tables.length}`;
}

/** A new certificate must be installed on every phone, so one that covers the hosts is kept. */
async function updateCertificates(context: CommandContext, hosts: string[]): Promise<void> {
  const dataDirectory = context.getDataDirectory();
  const current = hasCertificates(dataDirectory) ? readCertificates(dataDirectory).server : null;
  if (current && hosts.every((host) => isValidForHost(current, host))) return;
  await createCertificates(context, hosts);
  if (current) context.terminal.printWarning(REINSTALL_NOTICE);
}

function getNextStep(context: CommandContext, current: Configuration, previous?: Configuration) {
  if (!previous) return 'Next: "forms generate --all", then "serve" and "pair".';
  const needsRestart =
    !isDeepStrictEqual({ ...current, hosts: [] }, { ...previous, hosts: [] }) &&
    isServerRunning(context.getDataDirectory());
  return `Devices, forms and the licence were kept.${needsRestart ? ' Restart "serve" to apply the change.' : ''}`;
}

async function runInit(context: CommandContext, options: InitOptions): Promise<void> {
  const { source, name, host: hosts, ...sourceOptions } = options;
  const dataDirectory = context.getDataDirectory();
  const { configuration, previousConfiguration, tables } = await initializeDataDirectory({
    dataDirectory,
    source: source && isFileSource(source) ? context.resolvePath(source) : source,
    sourceOptions,
    name,
    hosts,
    now: context.getNow(),
  });
  await updateCertificates(context, configuration.hosts);

  const { terminal } = context;
  terminal.printLine(`Linked ${describeSource(configuration.source)}`);
  terminal.printDetails({
    Name: configuration.name,
    Tables: describeTables(tables),
    Hosts: configuration.hosts.join(', '),
    Licence: describeLicence(readLicenceDetails(context)),
    'Data directory': dataDirectory,
  });
  terminal.printLine(getNextStep(context, configuration, previousConfiguration));
}

export function addInitCommand(program: Command, context: CommandContext): void {
  program
    .command('init')
    .summary('link a database or file')
    .description('Check and link the source, create the certificate and start the evaluation.')
    .addOption(new Option('--source <source>', 'a database address or a file').env('ROWPAD_SOURCE'))
    .option('--name <name>', "the name that phones show (default: this computer's)", parseName)
    .option(
      '--host <host...>',
      "the names and addresses that phones connect to (default: this computer's)",
      parseHosts,
    )
    .optionsGroup('Options for CSV and Excel files:')
    .option('--encoding <encoding>', 'the text encoding, such as windows-1252 or shift_jis')
    .addOption(
      new Option('--date-order <order>', 'the order of day, month and year').choices([
        'dmy',
        'mdy',
        'ymd',
      ]),
    )
    .addOption(
      new Option('--decimal-separator <character>', 'the decimal separator').choices(['.', ',']),
    )
    .option('--delimiter <character>', 'the character between fields, or "tab"', (text) =>
      ['tab', '\\t'].includes(text) ? '\t' : text,
    )
    .option(
      '--header-row <number>',
      'the row that holds the column names, from 1',
      createIntegerParser(1, MAX_SPREADSHEET_ROW),
    )
    .addHelpText('after', HELP_TEXT)
    .action((options: InitOptions) => runInit(context, options));
}
