import { expect, it } from 'vitest';

import { createInstallation } from '../testing/createInstallation';
import { listenOnLoopback } from '../testing/listenOnLoopback';

it.each([
  ['--behind-proxy --listen-address 0.0.0.0', '--listen-address must be loopback'],
  ['--behind-proxy --certificate a.pem', 'cannot be used with'],
  ['--certificate a.pem', 'must be given together'],
  ['--certificate a.pem --private-key b.pem', 'a.pem: no such file'],
  ['--port 70000', 'Expected an integer from 0 to 65535'],
  ['--public-address forms.example', 'Expected HOST:PORT'],
])('refuses %s in one line', async (options, expectedCause) => {
  const { runCli } = await createInstallation();
  const { exitCode, errorOutput } = await runCli('serve', ...options.split(' '));
  expect(errorOutput.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedCause)]);
  expect(exitCode).toBe(1);
});

it('names a port that is in use, and can then start on another', async () => {
  const { runCli } = await createInstallation();
  const port = await listenOnLoopback();
  const { errorOutput } = await runCli('serve', '--behind-proxy', '--port', String(port));
  expect(errorOutput).toMatch(new RegExp(`^error: Port ${port} is in use[^\n]*\n$`));
  expect((await runCli('serve', '--behind-proxy', '--port', '0')).exitCode).toBe(0);
});

it('prints only JSON lines with --log-format json', async () => {
  const { runCli } = await createInstallation();
  const { output } = await runCli('serve', '--behind-proxy', '--port', '0', '--log-format', 'json');
  const entries = output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries[0].msg).toContain('listening');
});
