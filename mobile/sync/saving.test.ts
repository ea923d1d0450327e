import { describe, expect, it } from 'vitest';

import { createEdit } from './testing/fixtures';
import { createOfflineDevice, createTestDevice, flushPromises } from './testing/TestDevice';

describe('saveRecord', () => {
  it('sends a change at once when online', async () => {
    const device = await createTestDevice();
    const { outcome } = await device.updateOrder('1', { qty: '4' });
    expect(outcome).toEqual({ state: 'done' });
    expect(device.getOrder('1').qty).toBe('4');
  });

  it('sends only the changed fields', async () => {
    const device = await createTestDevice();
    await device.updateOrder('1', { qty: '4' });
    expect(device.connector.receivedChanges.map(({ values }) => values)).toEqual([{ qty: '4' }]);
  });

  it('queues a change offline and sends it when the network returns', async () => {
    const device = await createOfflineDevice();
    const { outcome } = await device.updateOrder('1', { qty: '4' });
    expect(outcome).toEqual({ state: 'queued', reason: 'offline' });
    expect(device.states).toEqual(['queued']);
    await device.setOnline(true);
    expect(device.states).toEqual(['done']);
  });

  it('stores a parent and its children as one storage entry', async () => {
    const device = await createOfflineDevice();
    const keyCount = device.services.storage.items.size;
    await device.insertOrder({ name: 'New' }, ['Pipe', 'Valve']);
    expect(device.services.storage.items.size).toBe(keyCount + 1);
  });

  it('rejects on a full disk, and neither queues nor sends', async () => {
    const device = await createTestDevice();
    device.services.storage.setFull(true);
    await expect(device.insertOrder({ name: 'New' })).rejects.toThrow('full');
    expect(device.queue.changes).toEqual([]);
    expect(device.connector.receivedChanges).toEqual([]);
  });

  it('sends a stored queue on a full disk, and applies it once after a restart', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' });
    device.services.storage.setFull(true);
    await device.setOnline(true);
    expect(device.states).toEqual(['done']);
    await device.restart();
    expect(device.connector.getRows('orders', { name: 'New' })).toHaveLength(1);
  });

  it.each([true, false])('inserts one row for two taps on Save (online: %s)', async (isOnline) => {
    const device = await createTestDevice();
    await device.setOnline(isOnline);
    const edit = device.createNewEdit('orders', { name: 'New' });
    const [first, second] = await Promise.all([device.save(edit), device.save(edit)]);
    await device.setOnline(true);
    expect(second.changeId).toBe(first.changeId);
    expect(device.connector.receivedChanges).toHaveLength(1);
  });

  it('updates the row when a new record is saved again with other values', async () => {
    const device = await createTestDevice();
    const edit = device.createNewEdit('orders', { name: 'New', qty: '4' });
    await device.save(edit);
    await device.save({ ...edit, values: { name: 'New', qty: '6' } });
    expect(device.connector.getRows('orders', { name: 'New' })).toMatchObject([{ qty: '6' }]);
  });

  it('does not insert a new record twice when it is saved again after a restart', async () => {
    const device = await createTestDevice();
    const edit = device.createNewEdit('orders', { name: 'New' });
    await device.save(edit);
    await device.restart();
    await device.advanceClock(1000);
    await device.save(edit);
    expect(device.connector.getRows('orders', { name: 'New' })).toHaveLength(1);
  });

  it('applies an edit of an insert whose response was lost to the one row', async () => {
    const device = await createTestDevice();
    device.connector.dropNextResponse();
    const edit = device.createNewEdit('orders', { name: 'New', qty: '4' });
    await device.save(edit);
    await device.setOnline(false);
    await device.updateOrder(edit.key, { qty: '6' });
    await device.setOnline(true);
    expect(device.connector.getRows('orders', { name: 'New' })).toMatchObject([{ qty: '6' }]);
    expect(device.states).toEqual(['done', 'done']);
  });

  it('applies an edit of an update whose response was lost without a conflict', async () => {
    const device = await createTestDevice();
    device.connector.dropNextResponse();
    await device.updateOrder('1', { qty: '4' });
    await device.setOnline(false);
    await device.updateOrder('1', { qty: '6' });
    await device.setOnline(true);
    expect(device.getOrder('1').qty).toBe('6');
    expect(device.states).toEqual(['done', 'done']);
  });

  it('follows a predecessor that was done while the editor was open', async () => {
    const device = await createOfflineDevice();
    const edit = device.createNewEdit('orders', { name: 'New' });
    await device.save(edit);
    const { record } = await device.readDetail(edit.key);
    await device.setOnline(true);
    for (let index = 0; index < 30; index += 1) await device.insertOrder({ name: 'Other' });
    await device.save(createEdit(record, { qty: '6' }));
    expect(device.connector.getRows('orders', { name: 'New' })).toMatchObject([{ qty: '6' }]);
  });

  it('links children to the assigned key after a restart in mid-sync', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' }, ['Pipe', 'Valve']);
    device.interceptors.sendChange = (send, change) =>
      change.values.item === 'Pipe' ? send().then(() => new Promise(() => undefined)) : send();
    await device.setOnline(true);
    expect(device.states).toEqual(['sending']);
    device.interceptors = {};
    await device.restart();
    const lines = device.connector.getRows('lines', { order_id: '4' });
    expect(lines.map(({ item }) => item)).toEqual(['Pipe', 'Valve']);
  });

  it('does not write the parent when only a child changed', async () => {
    const device = await createTestDevice();
    await device.updateOrder('1', {}, { lines: [device.createNewEdit('lines', { item: 'Pipe' })] });
    expect(device.connector.receivedChanges).toMatchObject([
      { formId: 'lines', values: { item: 'Pipe', order_id: '1' } },
    ]);
  });

  it('sends in the order of saving when the clock is set back', async () => {
    const device = await createOfflineDevice();
    for (const name of ['First', 'Second', 'Third']) {
      await device.insertOrder({ name });
      device.clock.setNow(device.clock.getNow() - 3_600_000);
      await device.restart();
    }
    await device.setOnline(true);
    const names = device.connector.receivedChanges.map(({ values }) => values.name);
    expect(names).toEqual(['First', 'Second', 'Third']);
  });

  it('has one request in flight at a time', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'First' });
    await device.insertOrder({ name: 'Second' });
    device.holdResponses('sendChange');
    await device.setOnline(true);
    void device.session.syncNow();
    await flushPromises();
    expect(device.countRequests('sendChange')).toBe(1);
    expect(device.queue.progress).toMatchObject({ sentCount: 0, totalCount: 2 });
  });

  it('returns a change that was sending to queued at launch', async () => {
    const device = await createTestDevice();
    device.holdResponses('sendChange');
    await device.session.saveRecord(device.createNewEdit('orders', { name: 'New' }));
    await flushPromises();
    await device.setOnline(false);
    await device.restart();
    expect(device.queue.changes).toMatchObject([{ state: 'queued', isOutcomeUnknown: true }]);
  });
});

describe('deleteRecord', () => {
  it('deletes a parent with its children', async () => {
    const device = await createTestDevice();
    expect(await device.deleteOrder('1')).toEqual({ state: 'done' });
    expect(device.connector.getRows('lines')).toEqual([]);
  });

  it('deletes children that have pending changes without a conflict', async () => {
    const device = await createOfflineDevice();
    const { children } = await device.readDetail('1');
    const lines = [
      createEdit(children.lines[0], { item: 'Screw' }),
      device.createNewEdit('lines', { item: 'Pipe' }),
    ];
    await device.updateOrder('1', {}, { lines });
    await device.deleteOrder('1');
    await device.setOnline(true);
    expect(device.states).toEqual(['done', 'done']);
  });

  it('withdraws a record that never left the device', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' }, ['Pipe']);
    await device.deleteOrder(device.queue.changes[0].key);
    await device.setOnline(true);
    expect(device.connector.receivedChanges).toEqual([]);
  });

  it('deletes the row of an insert whose response was lost', async () => {
    const device = await createTestDevice();
    device.connector.dropNextResponse();
    await device.insertOrder({ name: 'New' });
    await device.setOnline(false);
    await device.deleteOrder(device.queue.changes[0].key);
    await device.setOnline(true);
    expect(device.connector.getRows('orders', { name: 'New' })).toEqual([]);
  });
});
