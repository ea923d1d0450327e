import { fileURLToPath } from 'node:url';

import { createProcessTerminal } from '../cli/processTerminal';
import { createPathResolver } from '../cli/runProgram';
import { runLicenceTool } from './runLicenceTool';

process.exitCode = await runLicenceTool(process.argv.slice(2), {
  terminal: createProcessTerminal(),
  repositoryDirectory: fileURLToPath(new URL('../..', import.meta.url)),
  vendorKeyPath: fileURLToPath(new URL('../licence/vendorKey.json', import.meta.url)),
  resolvePath: createPathResolver('licence'),
});
