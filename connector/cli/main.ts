import vendorKey from '../licence/vendorKey.json';
import { createProcessTerminal } from './processTerminal';
import { runConnectorCli } from './runConnectorCli';
import { createPathResolver } from './runProgram';

/** SIGBREAK is Ctrl-Break on Windows, and SIGHUP a closed console window. */
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGBREAK', 'SIGHUP'];

/** The listeners stay, because npm repeats a Ctrl-C that the process has already received. */
function waitForShutdown(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of SHUTDOWN_SIGNALS) process.on(signal, resolve);
  });
}

process.exitCode = await runConnectorCli(process.argv.slice(2), {
  terminal: createProcessTerminal(),
  licencePublicKey: vendorKey.publicKey,
  getNow: () => new Date(),
  resolvePath: createPathResolver('connector'),
  waitForShutdown,
});
