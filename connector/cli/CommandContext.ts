import type { Terminal } from './Terminal';

/** What the commands take from their surroundings. */
export interface CommandContext {
  terminal: Terminal;
  licencePublicKey: string;
  getNow(): Date;
  getDataDirectory(): string;
  /** Resolves a path from the directory in which the user typed the command. */
  resolvePath(path: string): string;
  /** Resolves when the user or the service manager asks the server to stop. */
  waitForShutdown(): Promise<unknown>;
}
