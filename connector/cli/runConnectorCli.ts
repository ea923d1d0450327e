import { homedir } from 'node:os';
import { join } from 'node:path';

import { Option } from 'commander';

import packageJson from '../package.json';
import type { CommandContext } from './CommandContext';
import { addCertificateCommands } from './commands/certificateCommands';
import { addDeviceCommands } from './commands/deviceCommands';
import { addFormCommands } from './commands/formCommands';
import { addInitCommand } from './commands/initCommand';
import { addLicenceCommands } from './commands/licenceCommands';
import { addOpenApiCommand } from './commands/openApiCommand';
import { addPairCommand } from './commands/pairCommand';
import { addServeCommand } from './commands/serveCommand';
import { createProgram, runProgram } from './runProgram';

const GETTING_STARTED = `
Getting started:
  init --source SOURCE     link a database or file
  forms generate --all     make a form for each table
  serve                    start the connector, and leave it running
  pair                     show the code to enter on a phone

Every command has its own --help.`;

/** Runs one command, and resolves with its exit code. */
export function runConnectorCli(
  commandArguments: string[],
  environment: Omit<CommandContext, 'getDataDirectory'>,
): Promise<number> {
  const program = createProgram('rowpad-connector', environment.terminal)
    .description('Rowpad Connector serves an existing database to the Rowpad app.')
    .addOption(
      new Option('--data-directory <directory>', 'configuration, forms, certificate and state')
        .env('ROWPAD_DATA_DIRECTORY')
        .default(join(homedir(), '.rowpad'), '.rowpad in the home directory'),
    )
    .version(packageJson.version, '-V, --version', 'show the version')
    .addHelpText('after', GETTING_STARTED);

  const context: CommandContext = {
    ...environment,
    getDataDirectory: () =>
      environment.resolvePath(program.opts<{ dataDirectory: string }>().dataDirectory),
  };
  addInitCommand(program, context);
  addFormCommands(program, context);
  addServeCommand(program, context);
  addPairCommand(program, context);
  addDeviceCommands(program, context);
  addLicenceCommands(program, context);
  addCertificateCommands(program, context);
  addOpenApiCommand(program, context);
  return runProgram(program, commandArguments, environment.terminal);
}
