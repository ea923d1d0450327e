import { describe, expect, it } from 'vitest';

import { ConnectorError } from '@/api/ConnectorError';

import { createOfflineDevice, createTestDevice, flushPromises } from './testing/TestDevice';

async function createUnreachableDevice() {
  const device = await createTestDevice();
  device.connector.setReachability('unreachable');
  await device.insertOrder({ name: 'New' });
  return device;
}

describe('an unreachable connector', () => {
  it('is retried after 5 s, 30 s and 2 min, and then no more', async () => {
    const device = await createUnreachableDevice();
    const attemptCounts = [];
    for (const durationMs of [4_999, 1, 29_999, 1, 119_999, 1, 600_000]) {
      await device.advanceClock(durationMs);
      attemptCounts.push(device.countRequests('sendChange'));
    }
    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    expect(device.queue.changes).toMatchObject([
      { state: 'failed', failure: { code: 'unreachable' }, nextRetryAt: null, isEditable: false },
    ]);
  });

  it('shows as offline, with the time of the next retry', async () => {
    const device = await createUnreachableDevice();
    expect(device.connection.status).toBe('offline');
    expect(device.queue.changes).toMatchObject([
      { state: 'queued', nextRetryAt: device.clock.getNow() + 5_000 },
    ]);
  });

  it('is assumed after a request has taken 15 s', async () => {
    const device = await createTestDevice();
    device.connector.setReachability('timeout');
    const { outcome } = await device.session.saveRecord(device.createNewEdit('orders', {}));
    await flushPromises();
    await device.advanceClock(15_000);
    expect(await outcome).toEqual({ state: 'queued', reason: 'offline' });
  });

  it('gets no attempt for the changes behind the first', async () => {
    const device = await createUnreachableDevice();
    await device.insertOrder({ name: 'Second' });
    expect(device.countRequests('sendChange')).toBe(1);
  });

  it.each([
    ['Sync now', (device) => device.session.syncNow()],
    ['a manual retry', (device) => device.session.retryChange(device.queue.changes[0].id)],
    ['a successful read', (device) => device.readNames()],
    ['the next status check', (device) => device.advanceClock(30_000)],
    ['a change of network', (device) => device.setOnline(false).then(() => device.setOnline(true))],
    [
      'a return to the foreground',
      (device) => ['background', 'active'].forEach(device.services.lifecycle.setActivity),
    ],
  ])('that is back after the last retry gets the change on %s', async (_, trigger) => {
    const device = await createUnreachableDevice();
    await device.advanceClock(155_000);
    device.connector.setReachability('reachable');
    await trigger(device);
    await flushPromises();
    expect(device.states).toEqual(['done']);
  });
});

describe('a device without a network', () => {
  it('sends no request and spends no retry', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' });
    device.requestLog = [];
    await device.advanceClock(300_000);
    expect(device.requestLog).toEqual([]);
    expect(device.queue.changes).toMatchObject([
      { state: 'queued', failure: null, isOutcomeUnknown: false },
    ]);
  });
});

describe('a busy source', () => {
  async function createBusyDevice() {
    const device = await createTestDevice();
    device.interceptors.sendChange = (send, { key }) =>
      key === '1' ? Promise.reject(new ConnectorError('source_unavailable', 'locked')) : send();
    await device.updateOrder('1', { qty: '4' });
    return device;
  }

  it('leaves the change queued and lets other records pass', async () => {
    const device = await createBusyDevice();
    await device.updateOrder('2', { qty: '5' });
    expect(device.states).toEqual(['queued', 'done']);
  });

  it('gets the change and its successor on the retry', async () => {
    const device = await createBusyDevice();
    await device.updateOrder('1', { qty: '6' });
    device.interceptors = {};
    await device.advanceClock(5_000);
    expect(device.states).toEqual(['done', 'done']);
  });
});

describe('an expired licence', () => {
  async function createExpiredDevice() {
    const device = await createTestDevice();
    device.connector.setLicenceState('expired');
    const { outcome } = await device.updateOrder('1', { qty: '4' });
    return { device, outcome };
  }

  it('refuses the save and keeps the change queued', async () => {
    const { device, outcome } = await createExpiredDevice();
    await device.advanceClock(300_000);
    expect(outcome).toEqual({ state: 'queued', reason: 'licence_expired' });
    expect(device.states).toEqual(['queued']);
    expect(device.countRequests('sendChange')).toBe(1);
  });

  it('allows reads', async () => {
    const { device } = await createExpiredDevice();
    device.connector.updateRows('orders', { id: '2' }, { name: 'Renamed' });
    expect(await device.readNames()).toContain('Renamed');
  });

  it('resumes by itself after activation', async () => {
    const { device } = await createExpiredDevice();
    device.connector.setLicenceState('licensed');
    await device.advanceClock(30_000);
    expect(device.states).toEqual(['done']);
  });

  it('does not refuse the first save after activation', async () => {
    const { device } = await createExpiredDevice();
    device.connector.setLicenceState('licensed');
    const { outcome } = await device.updateOrder('2', { qty: '5' });
    expect(outcome).toEqual({ state: 'done' });
  });
});

describe('a revoked token', () => {
  it('pauses the queue until the device is paired again', async () => {
    const device = await createTestDevice();
    device.connector.revokeTokens();
    const { outcome } = await device.insertOrder({ name: 'New' });
    expect(outcome).toEqual({ state: 'queued', reason: 'needs_pairing' });
    expect(device.connection.needsPairing).toBe(true);
    await device.pair({ connectionId: device.connection.id });
    expect(device.states).toEqual(['done']);
  });
});
