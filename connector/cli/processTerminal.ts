import { hasErrorCode } from '../state/errors';
import { Terminal } from './Terminal';

export function createProcessTerminal(): Terminal {
  // A reader that stops early, such as `head`, is not a failure of the command.
  process.stdout.on('error', (error) => {
    if (!hasErrorCode(error, 'EPIPE')) throw error;
  });
  return new Terminal({
    writeOutput: (text) => process.stdout.write(text),
    writeError: (text) => process.stderr.write(text),
  });
}
