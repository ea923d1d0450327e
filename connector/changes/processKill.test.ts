import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, it, onTestFinished } from 'vitest';

import { prepareProductionBuild } from '../cli/testing/prepareProductionBuild';
import { generateForms } from '../forms/generateForms';
import { describeEachEngine } from '../http/testing/describeEachEngine';
import { shopFixture } from '../http/testing/shopFixture';
import { createInsert, TestClient } from '../http/testing/TestClient';
import { createPairingCode } from '../pairing/createPairingCode';
import { createTestDatabase } from '../sources/testing/testDatabases';
import { initializeDataDirectory } from '../state/initializeDataDirectory';
import { createTemporaryDirectory } from '../testing/createTemporaryDirectory';

const INSERT_COUNT = 1000;
const INSERTS_BETWEEN_KILLS = 90;
const SENDER_COUNT = 8;
const TEST_TIMEOUT_MS = 15 * 60_000;

// The test starts a dozen processes, and the build starts without compiling TypeScript.
const entryPath = prepareProductionBuild();

async function spawnConnector(dataDirectory) {
  const serveArguments = ['serve', '--behind-proxy', '--port', '0', '--log-level', 'error'];
  const child = spawn(
    process.execPath,
    [entryPath, ...serveArguments, '--data-directory', dataDirectory],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const kill = () => {
    child.kill('SIGKILL');
    return exit;
  };
  onTestFinished(kill);
  for await (const line of createInterface(child.stdout)) {
    const port = /listening on port (\d+)/.exec(line)?.[1];
    if (port) return { origin: `http://127.0.0.1:${port}`, kill };
  }
  throw new Error('The connector exited before it was listening');
}

async function createDataDirectory(database) {
  const dataDirectory = createTemporaryDirectory();
  await initializeDataDirectory({ dataDirectory, source: database.sourceText });
  await generateForms(dataDirectory, { tables: ['notes'] });
  return dataDirectory;
}

/**
 * Sends `unsentChanges` concurrently, and kills the connector `killDelayMs` after a batch of them
 * has been answered. A change that got no answer returns to the front of the queue.
 */
async function sendUntilKilled({ client, connector, unsentChanges, keysByBody, killDelayMs }) {
  const killCount = keysByBody.size + INSERTS_BETWEEN_KILLS;
  async function runSender() {
    for (let change = unsentChanges.shift(); change; change = unsentChanges.shift()) {
      const response = await client.sendChange(change).catch(() => undefined);
      if (!response || response.status === 503) unsentChanges.unshift(change);
      if (!response) return;
      if (response.status === 503) continue;
      expect(response.status, JSON.stringify(response.body)).toBe(200);
      keysByBody.set(change.values.body, response.body.key);
      if (keysByBody.size === killCount) setTimeout(connector.kill, killDelayMs);
    }
  }
  await Promise.all(Array.from({ length: SENDER_COUNT }, runSender));
  await connector.kill();
}

describeEachEngine('a connector killed with SIGKILL', (engine) => {
  it('stores each of 1,000 resent inserts exactly once', { timeout: TEST_TIMEOUT_MS }, async () => {
    const database = await createTestDatabase(engine);
    onTestFinished(() => database.drop());
    await database.execute(`${shopFixture.createSql(engine)} DELETE FROM notes`);
    const dataDirectory = await createDataDirectory(database);
    const unsentChanges = Array.from({ length: INSERT_COUNT }, (_, index) =>
      createInsert({ line_id: '1', body: `Note ${index}` }, 'notes'),
    );
    const keysByBody = new Map();
    let connector;
    const client = new TestClient(() => connector.origin);

    for (let round = 0; unsentChanges.length > 0; round += 1) {
      connector = await spawnConnector(dataDirectory);
      if (round === 0) {
        const { code } = createPairingCode(dataDirectory, {});
        client.deviceToken = (await client.pair(code)).body.deviceToken;
      }
      await sendUntilKilled({ client, connector, unsentChanges, keysByBody, killDelayMs: round });
    }

    const rows = await database.query('SELECT id, body FROM notes');
    expect(rows).toHaveLength(INSERT_COUNT);
    expect(new Map(rows.map(({ id, body }) => [body, String(id)]))).toEqual(keysByBody);
  });
});
