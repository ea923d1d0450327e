import { resolve } from 'node:path';

import { Command, CommanderError } from 'commander';

import { getErrorMessage } from '../state/errors';
import type { Terminal } from './Terminal';

/** Commander quotes a mistyped argument, which may be an address with its password. */
function hideCredentials(message: string): string {
  return message.replace(/:\/\/.*@/s, '://').replace(/\b(pwd|password)\s*=.*/i, '$1=…');
}

/** A program that reports failures by throwing and writes only to `terminal`. */
export function createProgram(name: string, { streams }: Terminal): Command {
  return new Command(name)
    .exitOverride()
    .helpOption('-h, --help', 'show this help')
    .helpCommand(false)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => streams.writeOutput(text),
      writeErr: (text) => streams.writeError(text),
      outputError: (text, write) => write(hideCredentials(text)),
    });
}

/** Resolves with the exit code. A failure is printed as its cause, without a stack trace. */
export async function runProgram(
  program: Command,
  commandArguments: string[],
  terminal: Terminal,
): Promise<number> {
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    terminal.printError(getErrorMessage(error));
    return 1;
  }
}

/**
 * `npm run SCRIPT` starts in the package's directory and passes the user's as INIT_CWD. Under any
 * other script name that variable was inherited, and does not apply.
 */
export function createPathResolver(scriptName: string): (path: string) => string {
  const isOwnScript = process.env.npm_lifecycle_event === scriptName;
  const userDirectory = (isOwnScript && process.env.INIT_CWD) || process.cwd();
  return (path) => resolve(userDirectory, path);
}
