import { join } from 'node:path';

import Database from 'better-sqlite3';

import { getErrorMessage } from './errors';
import { createOwnerOnlyFile } from './ownerOnlyFiles';

export type StateDatabase = Database.Database;

export interface StateDatabaseDefinition {
  fileName: string;
  /** The format version, from 1. It is stored in `PRAGMA user_version`. */
  version: number;
  /** The DDL that creates the tables of a new file. */
  schema: string;
}

function createSchema(database: StateDatabase, { version, schema }: StateDatabaseDefinition) {
  const storedVersion = database.pragma('user_version', { simple: true });
  if (storedVersion === 0) {
    database.exec(schema);
    database.pragma(`user_version = ${version}`);
  } else if (storedVersion !== version) {
    throw new Error(
      `it has format version ${String(storedVersion)}, and this release reads version ${version}; upgrade Rowpad Connector`,
    );
  }
}

/**
 * Opens or creates an owner-only SQLite file in the data directory. It uses write-ahead logging,
 * so other processes can read and write it, and every commit is durable.
 */
export function openStateDatabase(
  dataDirectory: string,
  definition: StateDatabaseDefinition,
): StateDatabase {
  const path = join(dataDirectory, definition.fileName);
  createOwnerOnlyFile(path);
  const database = new Database(path);
  try {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.transaction(() => createSchema(database, definition)).immediate();
    return database;
  } catch (error) {
    database.close();
    throw new Error(`Cannot open ${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}
