import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { createApiClient } from './testing/createApiClient';
import { createInstallation, createUninitializedInstallation } from './testing/createInstallation';
import { prepareProductionBuild } from './testing/prepareProductionBuild';
import { startProcess } from './testing/startProcess';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const PROXY_SERVE_COMMAND = 'serve --behind-proxy --port 0';

it('under "npm run connector" resolves paths from where the user typed the command', async () => {
  const { directory, writeFile } = await createUninitializedInstallation();
  writeFile('parts.csv', 'sku,name\nA1,Valve\n');
  const command = '--import tsx connector/cli/main.ts init --source parts.csv --data-directory d';
  const env = { ...process.env, npm_lifecycle_event: 'connector', INIT_CWD: directory };
  await startProcess(command.split(' '), { cwd: REPOSITORY_DIRECTORY, env }).result;
  expect(existsSync(join(directory, 'd', 'configuration.json'))).toBe(true);
});

describe('the production build, started with plain node', () => {
  const entryPath = prepareProductionBuild();

  function startCommand({ directory }, command, ...otherArguments) {
    const commandArguments = [...command.split(' '), ...otherArguments, '--data-directory', 'data'];
    return startProcess([entryPath, ...commandArguments], { cwd: directory });
  }

  it('goes from a database to a device that reads it over HTTPS', async () => {
    const installation = await createUninitializedInstallation();
    const runCommand = (...command) => startCommand(installation, ...command).result;
    await runCommand('init --source', installation.database.sourceText);
    await runCommand('forms generate --all');
    await runCommand('certificate export ca.crt');
    const server = startCommand(installation, 'serve --listen-address 127.0.0.1 --port 0');
    const ca = readFileSync(join(installation.directory, 'ca.crt'));
    const client = createApiClient(await server.waitForPort(), { ca });
    const { code } = JSON.parse((await runCommand('pair --json')).output);
    const device = await client.pairDevice(code);
    const { records } = (await device.sendRequest('/records?form=customers')).body;
    expect(records).toMatchObject([{ values: { name: 'Köhler' } }]);
  });

  it('prints the OpenAPI description', async () => {
    const { output } = await startProcess([entryPath, 'openapi']).result;
    expect(JSON.parse(output).paths).toHaveProperty('/changes');
  });

  it('refuses to serve a data directory twice', async () => {
    const installation = await createInstallation();
    await startCommand(installation, PROXY_SERVE_COMMAND).waitForPort();
    expect(await startCommand(installation, PROXY_SERVE_COMMAND).result).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringMatching(/^error: Another connector is already serving .*\n$/),
    });
  });

  it('serves again at once after SIGKILL', async () => {
    const installation = await createInstallation();
    const server = startCommand(installation, PROXY_SERVE_COMMAND);
    await server.waitForPort();
    server.child.kill('SIGKILL');
    await server.result;
    expect(await startCommand(installation, PROXY_SERVE_COMMAND).waitForPort()).toBeGreaterThan(0);
  });

  it.runIf(process.platform !== 'win32')('exits with code 0 on SIGTERM', async () => {
    const server = startCommand(await createInstallation(), PROXY_SERVE_COMMAND);
    await server.waitForPort();
    server.child.kill('SIGTERM');
    expect(await server.result).toMatchObject({ exitCode: 0, errorOutput: '' });
  });
});
