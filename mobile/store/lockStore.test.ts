import { describe, expect, it } from 'vitest';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeSyncServices } from '../../dev/fakes/createFakeSyncServices';
import { loadSettingsStore } from './loadSettingsStore';
import { createLockStore } from './lockStore';

const PASSWORD = 'valve-7';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function launchApp(services) {
  const store = createLockStore(services, await loadSettingsStore(services));
  const stop = store.getState().start();
  return { ...store.getState(), getState: store.getState, stop };
}

/** A device with a password set, and its app unlocked. */
async function setUpDevice() {
  const services = createFakeSyncServices();
  const lock = await launchApp(services);
  await lock.setPassword(PASSWORD);
  return { services, lock, clock: services.clock, lifecycle: services.lifecycle };
}

async function failTries(lock, tryCount) {
  for (let index = 0; index < tryCount; index += 1) await lock.checkPassword('wrong');
}

function failRead() {
  return Promise.reject(new Error('storage is unavailable'));
}

describe('the password', () => {
  it('is stored as a hash with a new salt each time', async () => {
    const { services, lock } = await setUpDevice();
    const firstHash = services.secureStorage.items.get('passwordHash');

    await lock.setPassword(PASSWORD);

    expect(firstHash).not.toContain(PASSWORD);
    expect(services.secureStorage.items.get('passwordHash')).not.toBe(firstHash);
  });

  it('matches whether an accent is composed or not', async () => {
    const { lock } = await setUpDevice();
    await lock.setPassword('caf\u00e9');

    expect(await lock.checkPassword('cafe\u0301')).toBe('correct');
  });

  it('is not set when the disk is full', async () => {
    const services = createFakeSyncServices();
    const lock = await launchApp(services);
    services.storage.setFull(true);

    await expect(lock.setPassword(PASSWORD)).rejects.toThrow();
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('is accepted when the disk is full', async () => {
    const { services, lock } = await setUpDevice();
    services.storage.setFull(true);
    await failTries(lock, 1);

    expect(await lock.checkPassword(PASSWORD)).toBe('correct');
  });

  it('matches nothing when its hash is damaged', async () => {
    const { services, lock } = await setUpDevice();
    services.secureStorage.items.set('passwordHash', '{"version":1}');

    await expect(lock.checkPassword('')).rejects.toThrow();
  });
});

describe('at launch', () => {
  it('is unlocked without a password', async () => {
    expect((await launchApp(createFakeSyncServices())).isLocked).toBe(false);
  });

  it.each(['', '{', 'null', '{"version":2}'])(
    'is locked when the settings are %j',
    async (text) => {
      const { services } = await setUpDevice();
      services.storage.items.set('settings', text);

      expect((await launchApp(services)).isLocked).toBe(true);
    },
  );

  it('is locked when the settings are absent and other data is present', async () => {
    const { services } = await setUpDevice();
    services.storage.items.delete('settings');
    services.storage.items.set('connections', '[]');

    expect((await launchApp(services)).isLocked).toBe(true);
  });

  it('is locked when neither storage can be read', async () => {
    const { services } = await setUpDevice();
    services.storage.getItem = failRead;
    services.secureStorage.getItem = failRead;

    expect((await launchApp(services)).isLocked).toBe(true);
  });

  it('discards a hash that the keychain kept from an earlier install', async () => {
    const { services } = await setUpDevice();
    services.storage.items.clear();

    expect((await launchApp(services)).isLocked).toBe(false);
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('on return from the background', () => {
  it.each([
    { awayMs: 5 * MINUTE_MS - 1, clockShiftMs: 0, isLocked: false },
    { awayMs: 5 * MINUTE_MS, clockShiftMs: 0, isLocked: true },
    { awayMs: 6 * MINUTE_MS, clockShiftMs: -6 * MINUTE_MS, isLocked: true },
    { awayMs: MINUTE_MS, clockShiftMs: -DAY_MS, isLocked: true },
    // Deep sleep: the wall clock advances and uptime does not.
    { awayMs: 0, clockShiftMs: 6 * MINUTE_MS, isLocked: true },
  ])(
    'has isLocked $isLocked after $awayMs ms with the clock moved by $clockShiftMs ms',
    async ({ awayMs, clockShiftMs, isLocked }) => {
      const { lock, clock, lifecycle } = await setUpDevice();

      lifecycle.setActivity('background');
      clock.advance(awayMs);
      clock.setNow(clock.getNow() + clockShiftMs);
      lifecycle.setActivity('active');

      expect(lock.getState().isLocked).toBe(isLocked);
    },
  );

  it('stays unlocked without a password', async () => {
    const { lock, clock, lifecycle } = await setUpDevice();
    await lock.removePassword();

    lifecycle.setActivity('background');
    clock.advance(DAY_MS);
    lifecycle.setActivity('active');

    expect(lock.getState().isLocked).toBe(false);
  });
});

describe('the block', () => {
  it('refuses the correct password', async () => {
    const { lock } = await setUpDevice();
    await failTries(lock, 5);

    expect(await lock.checkPassword(PASSWORD)).toBe('blocked');
  });

  it('counts failures across a restart', async () => {
    const { services, lock } = await setUpDevice();
    await failTries(lock, 4);

    expect(await (await launchApp(services)).checkPassword('wrong')).toBe('blocked');
  });

  it('counts from zero after a correct password', async () => {
    const { lock } = await setUpDevice();
    await failTries(lock, 4);
    await lock.checkPassword(PASSWORD);

    expect(await lock.checkPassword('wrong')).toBe('wrong');
  });

  it.each([0, DAY_MS, -DAY_MS])(
    'resumes after a restart with the clock moved by %d ms',
    async (clockShiftMs) => {
      const { services, lock, clock } = await setUpDevice();
      await failTries(lock, 5);
      lock.stop();
      clock.advance(13_000);
      clock.setNow(clock.getNow() + clockShiftMs);

      expect((await launchApp(services)).getState().blockedSeconds).toBe(47);
    },
  );

  it('ends 60 s after a reboot', async () => {
    const { services, lock, clock } = await setUpDevice();
    clock.advance(DAY_MS);
    await failTries(lock, 5);
    const rebootedClock = createFakeClock();
    rebootedClock.advance(20_000);

    const relaunched = await launchApp({ ...services, clock: rebootedClock });

    expect(relaunched.getState().blockedSeconds).toBe(40);
  });

  it('is over at a launch after 60 s', async () => {
    const { services, lock, clock } = await setUpDevice();
    await failTries(lock, 5);
    lock.stop();
    clock.advance(MINUTE_MS);

    expect(await (await launchApp(services)).checkPassword(PASSWORD)).toBe('correct');
  });
});
