import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

import { prepareDemo, prepareSource } from '../../dev/runner/prepareDataDirectory';
import { startDevConnector } from '../../dev/runner/startDevConnector';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Starts the real connector on the demo database, or on `source` with generated forms. */
export async function startTestConnector({ source, ...connectorOptions } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rowpad-e2e-'));
  const { dataDirectory, databasePath } = source
    ? { dataDirectory: directory }
    : await prepareDemo(directory);
  if (source) await prepareSource(dataDirectory, source);
  const database = databasePath && new Database(databasePath);

  let clockOffsetMs = 0;
  const getNow = () => new Date(Date.now() + clockOffsetMs);
  const startServer = (port) =>
    startDevConnector({ dataDirectory, port, getNow, ...connectorOptions });
  let server = await startServer(0);
  const { port } = server;

  async function stop() {
    await server?.close();
    server = undefined;
  }

  return {
    address: `127.0.0.1:${port}`,
    dataDirectory,
    /** Reads the demo database directly. */
    query: (sql, ...parameters) => database.prepare(sql).all(...parameters),
    /** Writes to the demo database as a desktop program does. */
    execute: (sql, ...parameters) => database.prepare(sql).run(...parameters),
    expireEvaluation() {
      clockOffsetMs = 11 * DAY_MS;
    },
    stop,
    async restart() {
      await stop();
      server = await startServer(port);
    },
    async close() {
      await stop();
      database?.close();
      await rm(directory, { recursive: true });
    },
  };
}
