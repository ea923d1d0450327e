import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { createTestVendor } from '../../dev/licence/createTestLicence';
import { createInstallation } from '../cli/testing/createInstallation';

async function createLicensableInstallation() {
  const installation = await createInstallation();
  const { runCli, writeFile, moveClock } = installation;
  return {
    ...installation,
    async readStatusAfterDays(dayCount) {
      moveClock(dayCount * millisecondsInDay);
      return (await runCli('licence', 'status')).output;
    },
    activateLicence(text) {
      writeFile('rowpad.licence', text);
      return runCli('licence', 'activate', 'rowpad.licence');
    },
  };
}

describe('the evaluation', () => {
  it.each([
    [[0], '10 days left'],
    [[9.5], '1 day left'],
    [[10], 'Evaluation ended'],
    [[6, -6], '4 days left'],
    [[6, -6, 5], 'Evaluation ended'],
    [[11, -11], 'Evaluation ended'],
    [[6, -365, 365], '4 days left'],
  ])('after the clock moves by %j days reports "%s"', async (dayCounts, expectedStatus) => {
    const { readStatusAfterDays } = await createLicensableInstallation();
    let status;
    for (const dayCount of dayCounts) status = await readStatusAfterDays(dayCount);
    expect(status).toContain(expectedStatus);
  });

  it('is not extended by a second init', async () => {
    const { runCli, moveClock, database } = await createInstallation();
    moveClock(7 * millisecondsInDay);
    expect((await runCli('init', '--source', database.sourceText)).output).toContain('3 days left');
  });

  it('ends in a running server', async () => {
    const { startServer, moveClock } = await createInstallation();
    const device = await (await startServer()).pairDevice();
    moveClock(10 * millisecondsInDay);
    expect((await device.sendRequest('/status')).body.licenceState).toBe('expired');
  });
});

describe('a licence', () => {
  it('applies to a running server at once', async () => {
    const { startServer, moveClock, vendor, activateLicence } =
      await createLicensableInstallation();
    const device = await (await startServer()).pairDevice();
    moveClock(11 * millisecondsInDay);
    await activateLicence(vendor.issueLicence());
    expect((await device.sendRequest('/status')).body).toMatchObject({
      licenceState: 'licensed',
      trialEndsAt: null,
    });
  });

  it('shows its edition, licensee and device limit', async () => {
    const { vendor, activateLicence, readStatusAfterDays } = await createLicensableInstallation();
    await activateLicence(
      vendor.issueLicence({ edition: 'desktop', licensee: '山田工業', deviceLimit: 3 }),
    );
    expect(await readStatusAfterDays(400)).toMatch(
      /Desktop edition, licensed to 山田工業.*0 of 3/s,
    );
  });

  it('stays valid with a byte order mark and Windows line ends', async () => {
    const { vendor, activateLicence } = await createLicensableInstallation();
    const text = `\ufeff${vendor.issueLicence().replaceAll('\n', '\r\n')}`;
    expect((await activateLicence(text)).exitCode).toBe(0);
  });

  it.each([
    ['edited', (vendor) => vendor.issueLicence({ deviceLimit: 3 }).replace(': 3', ': 30')],
    ['of another vendor', () => createTestVendor().issueLicence()],
    ['not JSON', () => 'Thank you for your purchase'],
  ])('that is %s is refused, and the current one stays', async (_name, createText) => {
    const { vendor, activateLicence, readStatusAfterDays } = await createLicensableInstallation();
    await activateLicence(vendor.issueLicence({ deviceLimit: 7 }));
    expect((await activateLicence(createText(vendor))).exitCode).toBe(1);
    expect(await readStatusAfterDays(0)).toContain('0 of 7');
  });

  it('refuses a device past its limit', async () => {
    const { startServer, vendor, activateLicence } = await createLicensableInstallation();
    await activateLicence(vendor.issueLicence({ deviceLimit: 1 }));
    const { pairDevice } = await startServer();
    await pairDevice();
    expect((await pairDevice()).body.code).toBe('device_limit_reached');
  });

  it('is refused while more devices are paired than it allows', async () => {
    const { startServer, vendor, activateLicence } = await createLicensableInstallation();
    const { pairDevice } = await startServer();
    await Promise.all([pairDevice(), pairDevice()]);
    const { errorOutput } = await activateLicence(vendor.issueLicence({ deviceLimit: 1 }));
    expect(errorOutput).toContain('revoke 1 with "devices revoke"');
  });
});
