import { describe, expect, it } from 'vitest';

import { ConnectorError } from '@/api/ConnectorError';

import { createRows } from '../testing/fixtures';
import { createTestDevice, flushPromises } from '../testing/TestDevice';

async function renameOrder(device, id) {
  device.connector.updateRows('orders', { id }, { name: 'Renamed' });
  await flushPromises();
}

function getNames(query) {
  return query.store.getState().data.records.map(({ values }) => values.name);
}

describe('a started query', () => {
  it('follows an edit in the office', async () => {
    const device = await createTestDevice();
    const query = await device.startList();
    await device.advanceClock(25_000);
    await renameOrder(device, '2');
    expect(getNames(query)).toContain('Renamed');
  });

  it('follows an open record, its children and its deletion', async () => {
    const device = await createTestDevice();
    const { store } = await device.startQuery(device.session.createRecordQuery('orders', '1'));
    await renameOrder(device, '1');
    device.connector.deleteRows('lines', { id: '1' });
    await flushPromises();
    expect(store.getState().data).toMatchObject({
      record: { values: { name: 'Renamed' } },
      children: { lines: [{ key: '2' }] },
    });
    device.connector.deleteRows('orders', { id: '1' });
    await flushPromises();
    expect(store.getState().data.record).toBeNull();
  });

  it('watches only the visible pages', async () => {
    const device = await createTestDevice({ orders: createRows(120, 'Order') });
    const query = await device.startList();
    await query.loadMore();
    query.setVisibleRange(60, 70);
    device.connector.updateRows('orders', { id: '1' }, { name: 'Hidden' });
    await renameOrder(device, '65');
    expect(getNames(query)).toContain('Renamed');
    expect(getNames(query)).not.toContain('Hidden');
  });

  it('sends no request in the background, and catches up on return', async () => {
    const device = await createTestDevice();
    const query = await device.startList();
    device.services.lifecycle.setActivity('background');
    device.requestLog = [];
    await renameOrder(device, '2');
    await device.advanceClock(60_000);
    expect(device.requestLog).toEqual([]);
    device.services.lifecycle.setActivity('active');
    await flushPromises();
    expect(getNames(query)).toContain('Renamed');
  });

  it('sends no request after stop, and catches up on start', async () => {
    const device = await createTestDevice();
    const query = await device.startList();
    query.stop();
    device.requestLog = [];
    await renameOrder(device, '2');
    await device.advanceClock(60_000);
    expect(device.requestLog).toEqual([]);
    await device.startQuery(query);
    expect(getNames(query)).toContain('Renamed');
  });

  it('reports a connector that goes away, and recovers when it is back', async () => {
    const device = await createTestDevice();
    const { store } = await device.startList();
    device.connector.setReachability('unreachable');
    await flushPromises();
    expect(store.getState().errorCode).toBe('unreachable');
    device.connector.setReachability('reachable');
    await device.advanceClock(2_000);
    expect(store.getState().errorCode).toBeNull();
  });

  it.each([
    [
      'every read fails',
      { getRecords: () => Promise.reject(new ConnectorError('unreachable', '')) },
      30,
    ],
    [
      'every watch fails',
      { watchRecords: () => Promise.reject(new ConnectorError('unreachable', '')) },
      30,
    ],
    ['no watch is held', { watchRecords: () => Promise.resolve(null) }, 130],
  ])('bounds the request rate of two queries when %s', async (_, interceptors, maxRequestCount) => {
    const device = await createTestDevice();
    device.interceptors = interceptors;
    device.requestLog = [];
    await Promise.all([device.startList(), device.startList({ formId: 'parts' })]);
    await device.advanceClock(60_000);
    expect(device.requestLog.length).toBeLessThanOrEqual(maxRequestCount);
  });

  it('holds at most three requests, however many queries run', async () => {
    const device = await createTestDevice();
    device.requestLog = [];
    for (const search of ['a', 'b', 'c', 'd', 'e']) await device.startList({ search });
    expect(device.countRequests('watchRecords')).toBe(3);
  });
});
