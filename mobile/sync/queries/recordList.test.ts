import { describe, expect, it } from 'vitest';

import { createRows } from '../testing/fixtures';
import { createOfflineDevice, createTestDevice, flushPromises } from '../testing/TestDevice';

const LIST = { formId: 'orders', search: '', isDescending: false };

function getKeys(query) {
  return query.store.getState().data.records.map(({ key }) => key);
}

/** The device has viewed two of three pages. */
async function createPagedDevice() {
  const device = await createTestDevice({ orders: createRows(120, 'Order') });
  const query = await device.startList();
  await query.loadMore();
  return { device, query };
}

describe('a record list', () => {
  it('has no effect until it is started', async () => {
    const device = await createTestDevice();
    device.requestLog = [];
    device.session.createRecordListQuery(LIST);
    await flushPromises();
    expect(device.requestLog).toEqual([]);
  });

  it('loads 50 records a page in key order', async () => {
    const { query } = await createPagedDevice();
    expect(getKeys(query)).toHaveLength(100);
    await query.loadMore();
    expect(getKeys(query)).toEqual(createRows(120, '').map(({ id }) => id));
    expect(query.store.getState().data.hasMore).toBe(false);
  });

  it('shows cached records while the connector has not answered', async () => {
    const device = await createTestDevice();
    device.holdResponses('getRecords');
    const query = await device.startList();
    expect(query.store.getState()).toMatchObject({
      isLoading: true,
      data: { records: { length: 3 } },
    });
  });

  it('overlays pending changes and lists new records first', async () => {
    const device = await createOfflineDevice();
    await device.updateOrder('2', { name: 'Renamed' });
    await device.deleteOrder('1');
    await device.insertOrder({ name: 'New' });
    expect(await device.readNames()).toEqual(['New', 'Renamed', 'Order 3']);
  });

  it("shows the server's row again when its change is discarded", async () => {
    const device = await createOfflineDevice();
    const { changeId } = await device.updateOrder('2', { name: 'Renamed' });
    await device.session.discardChange(changeId);
    expect(await device.readNames()).toEqual(['Order 1', 'Order 2', 'Order 3']);
  });

  it('never lists a new record twice or not at all while it is sent', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' });
    const query = await device.startList();
    const recordCounts = new Set();
    query.store.subscribe(({ data }) => recordCounts.add(data.records.length));
    const release = device.holdResponses('sendChange');
    await device.setOnline(true);
    await release();
    expect(recordCounts).toEqual(new Set([4]));
    expect(getKeys(query)).toEqual(['1', '2', '3', '4']);
  });

  it('does not show a row from a read that began before a write and landed after it', async () => {
    const device = await createTestDevice();
    const release = device.holdResponses('getRecords');
    const query = await device.startList();
    delete device.interceptors.getRecords;
    await device.updateOrder('2', { name: 'Renamed' });
    const names = new Set();
    query.store.subscribe(({ data }) => names.add(data.records[1].values.name));
    await release();
    expect(names).toEqual(new Set(['Renamed']));
  });

  it('keeps the identity of the records that did not change', async () => {
    const device = await createTestDevice();
    const query = await device.startList();
    const [firstRecord] = query.store.getState().data.records;
    device.connector.updateRows('orders', { id: '2' }, { name: 'Renamed' });
    await flushPromises();
    expect(query.store.getState().data.records[0]).toBe(firstRecord);
  });

  it('reports a page that fails to load, and recovers', async () => {
    const { device, query } = await createPagedDevice();
    device.interceptors.getRecords = () => Promise.reject(new Error('fault'));
    await query.loadMore();
    expect(query.store.getState()).toMatchObject({
      errorCode: 'internal_error',
      data: { hasMore: false },
    });
    device.interceptors = {};
    await device.advanceClock(2_000);
    expect(query.store.getState()).toMatchObject({ errorCode: null, data: { hasMore: true } });
  });
});

describe('a record list after a cold start without a network', () => {
  async function restartOffline(device) {
    await device.setOnline(false);
    await device.restart();
  }

  it('serves the pages that were viewed', async () => {
    const { device } = await createPagedDevice();
    await restartOffline(device);
    const query = await device.startList();
    await query.loadMore();
    expect(query.store.getState()).toMatchObject({
      errorCode: 'unreachable',
      data: { records: { length: 100 }, hasMore: false },
    });
  });

  it('has no data for a form that was never opened', async () => {
    const device = await createTestDevice();
    await restartOffline(device);
    const state = await device.readQuery(device.startList({ formId: 'parts' }));
    expect(state).toMatchObject({ data: null, isLoading: false, errorCode: 'unreachable' });
  });

  it('searches every cached page and pending change, ignoring case', async () => {
    const { device } = await createPagedDevice();
    device.connector.updateRows('orders', { id: '120' }, { name: 'Köhler' });
    await device.readNames({ search: 'ler' });
    await restartOffline(device);
    await device.updateOrder('70', { name: 'Köhn' });
    expect(await device.readNames({ search: 'KÖH' })).toEqual(['Köhn', 'Köhler']);
  });

  it('gives an empty result for a search without a match', async () => {
    const device = await createTestDevice();
    await restartOffline(device);
    expect(await device.readNames({ search: 'absent' })).toEqual([]);
  });

  it('reverses the cached records for an order that was never viewed', async () => {
    const device = await createTestDevice();
    await restartOffline(device);
    expect(await device.readNames({ isDescending: true })).toEqual([
      'Order 3',
      'Order 2',
      'Order 1',
    ]);
  });

  it('shows the writes that were made after the page was read', async () => {
    const device = await createTestDevice();
    await device.insertOrder({ name: 'New' });
    await device.updateOrder('2', { name: 'Renamed' });
    await device.deleteOrder('1');
    await restartOffline(device);
    expect(await device.readNames()).toEqual(['Renamed', 'Order 3', 'New']);
  });

  it('keeps the record that an insert moved off the end of a page', async () => {
    const { device } = await createPagedDevice();
    device.connector.insertRow('orders', { id: '0', name: 'First' });
    await flushPromises();
    await restartOffline(device);
    const query = await device.startList();
    await query.loadMore();
    expect(getKeys(query)).toHaveLength(101);
  });

  it('has lost the least recently used page once the cache is full', async () => {
    const note = 'x'.repeat(6 * 1024 * 1024);
    const device = await createTestDevice({ orders: [] });
    for (const id of ['1', '2', '3'])
      device.connector.insertRow('orders', { id, name: `Order ${id}`, note });
    for (const key of ['1', '2', '1', '3']) await device.readDetail(key);
    await restartOffline(device);
    expect(await device.readNames({ search: 'order' })).toEqual(['Order 1', 'Order 3']);
  });
});

describe('findAdjacentKey', () => {
  it.each([
    ['1', -1, null],
    ['1', 1, '2'],
    ['51', -1, '50'],
    ['100', 1, '101'],
  ])('goes from %s by %i to %s', async (key, step, expectedKey) => {
    const { device } = await createPagedDevice();
    expect(await device.session.findAdjacentKey(LIST, key, step)).toBe(expectedKey);
  });

  it('is null after the last record', async () => {
    const device = await createTestDevice();
    expect(await device.session.findAdjacentKey(LIST, '3', 1)).toBeNull();
  });

  it("follows the list's search and order", async () => {
    const { device } = await createPagedDevice();
    const list = { ...LIST, search: 'order 11', isDescending: true };
    expect(await device.session.findAdjacentKey(list, '110', 1)).toBe('11');
  });

  it('continues from a record that its edit took out of the search', async () => {
    const device = await createTestDevice();
    const list = { ...LIST, search: 'order' };
    await device.readNames(list);
    await device.updateOrder('2', { name: 'Renamed' });
    expect(await device.session.findAdjacentKey(list, '2', 1)).toBe('3');
  });
});
