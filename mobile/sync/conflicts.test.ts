import { describe, expect, it } from 'vitest';

import { createEdit, lineForm, orderForm, PHOTO_BYTES } from './testing/fixtures';
import { createOfflineDevice, createTestDevice, flushPromises } from './testing/TestDevice';

/** The device sets qty 4 on order 1 while the office sets its note and qty. */
async function createConflict() {
  const device = await createOfflineDevice();
  await device.updateOrder('1', { qty: '4' });
  device.connector.updateRows('orders', { id: '1' }, { qty: '9', note: 'Office' });
  await device.setOnline(true);
  return device;
}

describe('a conflict', () => {
  it('overwrites nothing and lists both versions', async () => {
    const device = await createConflict();
    expect(device.getOrder('1').qty).toBe('9');
    expect(device.queue.conflicts).toMatchObject([
      {
        recordTitle: 'Order 1',
        localValues: { qty: '4', note: null },
        changedFields: ['qty'],
        serverRecord: { values: { qty: '9', note: 'Office' } },
      },
    ]);
  });

  it('arises when the row was refreshed after the editor opened', async () => {
    const device = await createTestDevice();
    const { record } = await device.readDetail('1');
    device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
    await device.readDetail('1');
    const { outcome } = await device.save(createEdit(record, { qty: '4' }));
    expect(outcome).toEqual({ state: 'conflict' });
  });

  it("arises when the office edits between a lost response and that change's successor", async () => {
    const device = await createTestDevice();
    device.connector.dropNextResponse();
    await device.updateOrder('1', { qty: '4' });
    await device.setOnline(false);
    await device.updateOrder('1', { qty: '6' });
    device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
    await device.setOnline(true);
    expect(device.states).toEqual(['done', 'conflict']);
    expect(device.getOrder('1').qty).toBe('9');
  });

  it('blocks later edits of its record and no other change', async () => {
    const device = await createConflict();
    await device.updateOrder('1', { name: 'Renamed' });
    await device.updateOrder('2', { qty: '1' });
    expect(device.queue.changes).toMatchObject([
      { state: 'conflict' },
      { state: 'queued', isBlocked: true },
      { state: 'done' },
    ]);
  });

  it('does not name the previous writer when the office left the stamp columns alone', async () => {
    const device = await createTestDevice();
    device.connector.setForms([
      { ...orderForm, updatedAtField: 'at', updatedByField: 'by' },
      lineForm,
    ]);
    await device.updateOrder('1', { qty: '4' });
    const { record } = await device.readDetail('1');
    device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
    await device.save(createEdit(record, { qty: '6' }));
    expect(device.queue.conflicts[0].serverRecord).toMatchObject({
      updatedAt: null,
      updatedBy: null,
    });
  });

  it('arises when a column was dropped and the office also changed a value', async () => {
    const device = await createOfflineDevice();
    await device.updateOrder('1', { qty: '4' });
    const controls = orderForm.controls.filter(({ field }) => field !== 'note');
    device.connector.setForms([{ ...orderForm, controls }, lineForm]);
    device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
    await device.setOnline(true);
    expect(device.states).toEqual(['conflict']);
  });

  it('survives a restart', async () => {
    const device = await createConflict();
    await device.restart();
    expect(device.queue.conflicts).toHaveLength(1);
  });

  it('of one child does not block its sibling', async () => {
    const device = await createOfflineDevice();
    const { children } = await device.readDetail('1');
    const lines = children.lines.map((line) => createEdit(line, { item: 'Mine' }));
    const { changeId } = await device.updateOrder('1', {}, { lines });
    device.connector.updateRows('lines', { id: '1' }, { item: 'Office' });
    await device.setOnline(true);
    expect(device.connector.getRows('lines').map(({ item }) => item)).toEqual(['Office', 'Mine']);
    expect(device.queue.conflicts).toMatchObject([{ formId: 'lines', summaryId: changeId }]);
  });

  it('arises when a deleted parent has a child that the user did not see', async () => {
    const device = await createOfflineDevice();
    await device.deleteOrder('1');
    device.connector.insertRow('lines', { id: '3', order_id: '1', item: 'Office' });
    await device.setOnline(true);
    expect(device.queue.conflicts).toMatchObject([{ op: 'delete' }]);
  });
});

describe('Keep mine', () => {
  it('writes my fields and keeps those that only the office changed', async () => {
    const device = await createConflict();
    await device.resolveConflict('mine');
    expect(device.getOrder('1')).toMatchObject({ qty: '4', note: 'Office' });
  });

  it('uses a new change id', async () => {
    const device = await createConflict();
    await device.resolveConflict('mine');
    const [first, second] = device.connector.receivedChanges;
    expect(second.id).not.toBe(first.id);
  });

  it('conflicts again if the row changed after the version that was shown', async () => {
    const device = await createConflict();
    device.connector.updateRows('orders', { id: '1' }, { qty: '10' });
    await device.readNames();
    await device.resolveConflict('mine');
    expect(device.queue.conflicts).toMatchObject([{ serverRecord: { values: { qty: '10' } } }]);
  });

  it('releases the later edits of the record', async () => {
    const device = await createConflict();
    await device.updateOrder('1', { name: 'Renamed' });
    await device.resolveConflict('mine');
    expect(device.getOrder('1')).toMatchObject({ qty: '4', name: 'Renamed' });
  });

  it('re-creates a deleted row from the local values, with its new children', async () => {
    const device = await createOfflineDevice();
    const lines = [device.createNewEdit('lines', { item: 'Pipe' })];
    await device.updateOrder('1', { qty: '4' }, { lines });
    device.connector.deleteRows('orders', { id: '1' });
    await device.setOnline(true);
    await device.resolveConflict('mine');
    expect(device.getOrder('4')).toMatchObject({ name: 'Order 1', qty: '4' });
    expect(device.connector.getRows('lines', { order_id: '4' })).toMatchObject([{ item: 'Pipe' }]);
  });

  it('re-creates a deleted row with the photo that was viewed', async () => {
    const device = await createTestDevice();
    const value = device.connector.addImage({ bytes: PHOTO_BYTES, format: 'jpg' });
    device.connector.updateRows('orders', { id: '1' }, { photo: value });
    const { record } = await device.readDetail('1');
    await device.session.loadImage({ formId: 'orders', key: '1', field: 'photo', value });
    device.connector.deleteRows('orders', { id: '1' });
    await device.save(createEdit(record, { qty: '4' }));
    await device.resolveConflict('mine');
    expect(device.connector.getImage(device.getOrder('4').photo).bytes).toEqual(PHOTO_BYTES);
  });

  it('deletes against the version that was shown', async () => {
    const device = await createOfflineDevice();
    await device.deleteOrder('1');
    device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
    await device.setOnline(true);
    const { rowVersion } = device.queue.conflicts[0].serverRecord;
    await device.resolveConflict('mine');
    expect(device.connector.receivedChanges.at(-1).baseRowVersion).toBe(rowVersion);
    expect(device.getOrder('1')).toBeUndefined();
  });
});

describe('an editor that was open on a discarded insert that had been applied', () => {
  async function discardAppliedInsert() {
    const device = await createTestDevice();
    device.connector.dropNextResponse();
    const { changeId } = await device.insertOrder({ name: 'New' });
    await device.setOnline(false);
    const { record } = await device.readDetail(device.queue.changes[0].key);
    await device.session.discardChange(changeId);
    await device.setOnline(true);
    return { device, record };
  }

  it('does not report its delete as done', async () => {
    const { device, record } = await discardAppliedInsert();
    const { outcome } = await device.session.deleteRecord(record, {});
    expect(await outcome).toMatchObject({ state: 'failed', failure: { code: 'not_found' } });
  });

  it('does not insert the record again through Keep mine', async () => {
    const { device, record } = await discardAppliedInsert();
    await device.save(createEdit(record, { qty: '4' }));
    await device.resolveConflict('mine');
    expect(device.connector.getRows('orders', { name: 'New' })).toHaveLength(1);
  });
});

describe('Keep server', () => {
  it("discards the record's chain and shows the office's values", async () => {
    const device = await createConflict();
    await device.updateOrder('1', { name: 'Renamed' });
    await device.setOnline(false);
    await device.resolveConflict('server');
    const { record } = await device.readDetail('1');
    expect(device.queue.changes).toEqual([]);
    expect(record).toMatchObject({ values: { qty: '9', name: 'Order 1' }, pending: null });
  });

  it('still sends the children that were saved with the record', async () => {
    const device = await createOfflineDevice();
    const lines = [device.createNewEdit('lines', { item: 'Pipe' })];
    await device.updateOrder('1', { qty: '4' }, { lines });
    device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
    await device.setOnline(true);
    await device.resolveConflict('server');
    expect(device.getOrder('1').qty).toBe('9');
    expect(device.connector.getRows('lines', { item: 'Pipe' })).toMatchObject([{ order_id: '1' }]);
  });

  it('discards the children of a row that the office deleted', async () => {
    const device = await createOfflineDevice();
    const lines = [device.createNewEdit('lines', { item: 'Pipe' })];
    await device.updateOrder('1', { qty: '4' }, { lines });
    device.connector.deleteRows('orders', { id: '1' });
    await device.setOnline(true);
    await device.resolveConflict('server');
    expect(device.queue.unsentCount).toBe(0);
    expect(device.connector.getRows('lines', { item: 'Pipe' })).toEqual([]);
  });

  it("does not let an editor that was open overwrite the office's version", async () => {
    const device = await createOfflineDevice();
    await device.updateOrder('1', { qty: '4' });
    const { record } = await device.readDetail('1');
    device.connector.updateRows('orders', { id: '1' }, { note: 'Office' });
    await device.setOnline(true);
    await device.resolveConflict('server');
    await device.save(createEdit(record, { note: 'Mine' }));
    await flushPromises();
    expect(device.states).toEqual(['conflict']);
  });
});
