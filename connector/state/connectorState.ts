import { readConfiguration } from './configuration';
import { openStateDatabase, type StateDatabase } from './openStateDatabase';

// Times are milliseconds since the Unix epoch.
const SCHEMA = `
  CREATE TABLE connector (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    licence TEXT,
    forms_revision INTEGER NOT NULL DEFAULT 0,
    served_endpoint TEXT
  ) STRICT;
  INSERT INTO connector (id) VALUES (1);

  CREATE TABLE evaluation (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    started_at INTEGER NOT NULL,
    elapsed_ms INTEGER NOT NULL,
    last_observed_at INTEGER NOT NULL,
    max_observed_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE pairing_codes (
    code TEXT PRIMARY KEY,
    user TEXT,
    expires_at INTEGER NOT NULL,
    wrong_guess_count INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    user TEXT NOT NULL,
    token_hash TEXT NOT NULL UNIQUE,
    paired_at INTEGER NOT NULL,
    last_contact_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE forms (
    id TEXT PRIMARY KEY,
    file_name TEXT,
    design TEXT NOT NULL,
    definition TEXT NOT NULL,
    is_generated INTEGER NOT NULL
  ) STRICT;
`;

/** Opens the state that the commands and a running server share. */
export function openConnectorState(dataDirectory: string): StateDatabase {
  readConfiguration(dataDirectory);
  return openStateDatabase(dataDirectory, { fileName: 'state.sqlite', version: 1, schema: SCHEMA });
}

export function withConnectorState<Result>(
  dataDirectory: string,
  work: (state: StateDatabase) => Result,
): Result {
  const state = openConnectorState(dataDirectory);
  try {
    return work(state);
  } finally {
    state.close();
  }
}
