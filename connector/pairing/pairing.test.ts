import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { formatTime } from '../cli/Terminal';
import { createInstallation } from '../cli/testing/createInstallation';

async function startInstallation(options) {
  const installation = await createInstallation();
  return { ...installation, ...(await installation.startServer(options)) };
}

describe('a pairing code', () => {
  it('works once', async () => {
    const { client, createCode } = await startInstallation();
    const code = createCode();
    const responses = [await client.pairDevice(code), await client.pairDevice(code)];
    expect(responses.map(({ status }) => status)).toEqual([200, 403]);
  });

  it.each([
    [9.9, 200],
    [10, 403],
  ])('after %d minutes gets status %d', async (minuteCount, expectedStatus) => {
    const { client, createCode, moveClock } = await startInstallation();
    const code = createCode();
    moveClock(minuteCount * millisecondsInMinute);
    expect((await client.pairDevice(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 403],
  ])('after %d wrong guesses gets status %d', async (guessCount, expectedStatus) => {
    const { client, createCode } = await startInstallation();
    const code = createCode();
    for (let count = 0; count < guessCount; count++) await client.pairDevice('wrong');
    expect((await client.pairDevice(code)).status).toBe(expectedStatus);
  });

  it("gives each device its code's user, or else its own name", async () => {
    const { client, createCode } = await startInstallation();
    const codes = [createCode('Mei Tanaka'), createCode()];
    const responses = await Promise.all(codes.map((code) => client.pairDevice(code, 'iPad')));
    expect(responses.map(({ body }) => body.user)).toEqual(['Mei Tanaka', 'iPad']);
  });
});

describe('pair', () => {
  it('prints only the code and its expiry with --json', async () => {
    const { runCli, getNow } = await createInstallation();
    expect(JSON.parse((await runCli('pair', '--json')).output)).toEqual({
      code: expect.stringMatching(/^\d{6}$/),
      expiresAt: new Date(getNow().getTime() + 10 * millisecondsInMinute).toISOString(),
    });
  });

  it('prints the port that the server uses, a code that pairs, and a QR code', async () => {
    const { runCli, client, port } = await startInstallation();
    const { output } = await runCli('pair');
    expect(output).toContain(`127.0.0.1:${port}`);
    expect(output).toContain('█▀▀▀▀▀█');
    expect((await client.pairDevice(/Code +(\d{6})/.exec(output)[1])).status).toBe(200);
  });

  it.each([
    [undefined, 'plant.example:443'],
    [{ host: 'forms.example', port: 4443 }, 'forms.example:4443'],
  ])('behind a proxy with public address %j prints %s', async (publicAddress, expectedAddress) => {
    const transport = { mode: 'http', isBehindProxy: true };
    const { runCli } = await startInstallation({ transport, publicAddress });
    expect((await runCli('pair')).output).toContain(expectedAddress);
  });

  it('warns that the server is not running', async () => {
    const { runCli } = await createInstallation();
    expect((await runCli('pair')).errorOutput).toContain('The connector is not running');
  });
});

describe('devices', () => {
  it('lists the user and the last contact', async () => {
    const { runCli, pairDevice, moveClock, getNow, close } = await startInstallation();
    const device = await pairDevice('Mei Tanaka');
    moveClock(90 * millisecondsInMinute);
    await device.sendRequest('/status');
    await close();
    expect((await runCli('devices', 'list')).output).toMatch(
      new RegExp(`Pixel 9 +Mei Tanaka .* ${formatTime(getNow())}\n`),
    );
  });

  it("does not print a device name's control characters", async () => {
    const { runCli, client, createCode } = await startInstallation();
    await client.pairDevice(createCode(), 'Pixel\u001b[2J');
    expect((await runCli('devices', 'list')).output).toContain('Pixel [2J');
  });

  it('refuses the next request of a revoked device, and of no other', async () => {
    const { runCli, pairDevice } = await startInstallation();
    const devices = [await pairDevice('Mei'), await pairDevice('Ivan')];
    const [deviceId] = /^\w+(?= .*Mei)/m.exec((await runCli('devices', 'list')).output);
    await runCli('devices', 'revoke', deviceId);
    const responses = await Promise.all(devices.map((device) => device.sendRequest('/status')));
    expect(responses.map(({ status }) => status)).toEqual([401, 200]);
  });

  it('fails to revoke an unknown device', async () => {
    const { runCli } = await createInstallation();
    expect((await runCli('devices', 'revoke', 'abc')).exitCode).toBe(1);
  });

  it('stores no token in the data directory', async () => {
    const { dataDirectory, pairDevice, close } = await startInstallation();
    const { deviceToken } = (await pairDevice()).body;
    await close();
    const contents = readdirSync(dataDirectory, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => readFileSync(join(dataDirectory, name), 'latin1'));
    expect(contents.join()).not.toContain(deviceToken);
  });
});
