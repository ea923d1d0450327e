import { chmodSync, existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { readCertificates } from '../../certificates/certificateFiles';
import { readConfiguration } from '../../state/configuration';
import { createInstallation, createUninitializedInstallation } from '../testing/createInstallation';
import { listenOnLoopback } from '../testing/listenOnLoopback';

const ONE_LINE_ERROR = /^error: [^\n]+\n$/;

describe('a source that cannot be opened', () => {
  it.each(['absent.sqlite', 'absent.csv', 'notes.doc', 'ftp://127.0.0.1/shop'])(
    '%s fails with one line, and nothing is created',
    async (source) => {
      const { runCli, writeFile, directory } = await createUninitializedInstallation();
      writeFile('notes.doc', 'This text is not a database. '.repeat(10));
      const { exitCode, errorOutput } = await runCli('init', '--source', source);
      expect(errorOutput).toMatch(ONE_LINE_ERROR);
      expect([exitCode, readdirSync(directory)]).toEqual([1, ['notes.doc']]);
    },
  );

  it.each(['postgres', 'mysql'])(
    'a %s server that hangs up gets no password printed',
    async (scheme) => {
      const { runCli } = await createUninitializedInstallation();
      const port = await listenOnLoopback((socket) => socket.destroy());
      const source = `${scheme}://clerk:s3cret@127.0.0.1:${port}/shop`;
      const { errorOutput } = await runCli('init', '--source', source);
      expect(errorOutput).toMatch(ONE_LINE_ERROR);
      expect(errorOutput).not.toContain('s3cret');
    },
  );

  it('does not echo the password of a mistyped option', async () => {
    const { runCli } = await createUninitializedInstallation();
    const { errorOutput } = await runCli('init', '--sorce=postgres://clerk:s3cret@127.0.0.1/shop');
    expect(errorOutput).toContain("unknown option '--sorce=postgres://127.0.0.1/shop'");
  });
});

describe.skipIf(!process.env.TEST_POSTGRES_URL)('PostgreSQL (TEST_POSTGRES_URL)', () => {
  it('names a wrong password as the cause without printing it', async () => {
    const { runCli } = await createUninitializedInstallation();
    const url = Object.assign(new URL(process.env.TEST_POSTGRES_URL), { password: 's3cret' });
    const { errorOutput } = await runCli('init', '--source', url.href);
    expect(errorOutput).toMatch(/^error: .*password.*\n$/i);
    expect(errorOutput).not.toContain('s3cret');
  });
});

describe.runIf(process.platform !== 'win32')('permissions', () => {
  it('lets only the owner read the data directory and its files', async () => {
    const { runCli, database, dataDirectory } = await createUninitializedInstallation();
    await runCli('init', '--source', database.sourceText);
    await runCli('forms', 'generate', '--all');
    const sharedPaths = ['.', ...readdirSync(dataDirectory, { recursive: true })].filter(
      (path) => statSync(join(dataDirectory, path)).mode & 0o077,
    );
    expect(sharedPaths).toEqual([]);
  });

  it('refuses a shared directory that holds other files', async () => {
    const { runCli, database, dataDirectory } = await createUninitializedInstallation();
    mkdirSync(join(dataDirectory, 'reports'), { recursive: true });
    chmodSync(dataDirectory, 0o755);
    const { errorOutput } = await runCli('init', '--source', database.sourceText);
    expect(errorOutput).toContain('it holds other files');
  });
});

it('stores an absolute file path, the file options and the hosts as a certificate spells them', async () => {
  const { runCli, writeFile, directory, dataDirectory } = await createUninitializedInstallation();
  writeFile('parts.csv', 'Parts\nsku;price;due\nA1;1,5;01/02/2027\n');
  const command =
    'init --source parts.csv --delimiter ; --decimal-separator , --date-order dmy --header-row 2 ' +
    '--encoding utf-8 --host https://Plant.Example:8443/ büro.example';
  await runCli(...command.split(' '));
  expect(readConfiguration(dataDirectory)).toMatchObject({
    source: join(directory, 'parts.csv'),
    sourceOptions: { delimiter: ';', decimalSeparator: ',', dateOrder: 'dmy', headerRow: 2 },
    hosts: ['plant.example', 'xn--bro-hoa.example'],
  });
});

it('is the first step that every other command names', async () => {
  const { runCli, dataDirectory } = await createUninitializedInstallation();
  for (const command of ['serve', 'pair', 'forms list', 'devices list', 'certificate renew']) {
    expect((await runCli(...command.split(' '))).errorOutput).toContain('run "init" first');
  }
  expect(existsSync(dataDirectory)).toBe(false);
});

describe('a second init', () => {
  it('changes the source and keeps the paired devices', async () => {
    const { runCli, writeFile, startServer } = await createInstallation();
    const firstServer = await startServer();
    const { deviceToken: token, connectorId } = (await firstServer.pairDevice()).body;
    await firstServer.close();
    writeFile('parts.csv', 'sku,name\nA1,Valve\n');
    await runCli('init', '--source', 'parts.csv');
    const { client } = await startServer();
    expect((await client.sendRequest('/status', { token })).body.connectorId).toBe(connectorId);
  });

  it('keeps the linked source when the new one fails', async () => {
    const { runCli, database, dataDirectory } = await createInstallation();
    await runCli('init', '--source', 'absent.sqlite');
    expect(readConfiguration(dataDirectory).source).toBe(database.sourceText);
  });

  it.each([
    ['--name Plant', true],
    ['--host 127.0.0.1', true],
    ['--host 10.0.0.9', false],
  ])('with %s keeps the certificate: %s', async (options, isKept) => {
    const { runCli, dataDirectory } = await createInstallation();
    const readFingerprint = () => readCertificates(dataDirectory).authority.fingerprint256;
    await runCli('init');
    const fingerprint = readFingerprint();
    await runCli('init', ...options.split(' '));
    expect(readFingerprint() === fingerprint).toBe(isKept);
  });
});
