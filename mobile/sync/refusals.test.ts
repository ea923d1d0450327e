import { describe, expect, it } from 'vitest';

import { createEdit, lineForm, orderForm, partForm } from './testing/fixtures';
import { createOfflineDevice, createTestDevice, flushPromises } from './testing/TestDevice';

const TOO_LONG = 'x'.repeat(21);

function correctChange(device, changeId, correct) {
  const edit = device.session.getEditOfChange(changeId);
  correct(edit);
  return device.save(edit, { replacesChangeId: changeId });
}

describe('a refused change', () => {
  it('fails at once with its field, and is not retried', async () => {
    const device = await createTestDevice();
    const { outcome } = await device.updateOrder('1', { name: TOO_LONG });
    await device.advanceClock(200_000);
    expect(outcome.failure).toMatchObject({ code: 'value_too_long', field: 'name', key: '1' });
    expect(device.queue.changes).toMatchObject([{ state: 'failed', isEditable: true }]);
    expect(device.countRequests('sendChange')).toBe(1);
  });

  it('is sent again on a manual retry', async () => {
    const device = await createTestDevice();
    device.connector.setChangeRefusal({ code: 'source_refused' });
    const { changeId } = await device.updateOrder('1', { qty: '4' });
    device.connector.setChangeRefusal(null);
    await device.session.retryChange(changeId);
    expect(device.states).toEqual(['done']);
  });

  it('can be repaired after a form update dropped its column, while the others sync', async () => {
    const device = await createOfflineDevice();
    const { changeId } = await device.updateOrder('1', { note: 'Dropped', qty: '1' });
    await device.updateOrder('2', { qty: '2' });
    await device.updateOrder('3', { qty: '3' });
    const controls = orderForm.controls.filter(({ field }) => field !== 'note');
    device.connector.setForms([{ ...orderForm, controls, version: 2 }, lineForm, partForm]);
    await device.setOnline(true);
    expect(device.states).toEqual(['failed', 'done', 'done']);
    await correctChange(device, changeId, (edit) => delete edit.values.note);
    expect(device.connector.getRows('orders').map(({ qty }) => qty)).toEqual(['1', '2', '3']);
  });

  it('keeps its successors when it is corrected', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.insertOrder({ name: TOO_LONG });
    await device.updateOrder(device.queue.changes[0].key, { qty: '6' });
    await correctChange(device, changeId, (edit) => (edit.values.name = 'Short'));
    expect(device.getOrder('4')).toMatchObject({ name: 'Short', qty: '6' });
  });

  it('does not let a successor overwrite its correction', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.updateOrder('1', { name: TOO_LONG, qty: '1' });
    await device.updateOrder('1', { name: 'Earlier', qty: '6' });
    await correctChange(device, changeId, (edit) => (edit.values.name = 'Latest'));
    expect(device.getOrder('1')).toMatchObject({ name: 'Latest', qty: '6' });
  });

  it('keeps its successors when it is corrected to nothing', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.updateOrder('1', { name: TOO_LONG });
    await device.updateOrder('1', { qty: '6' });
    await correctChange(device, changeId, (edit) => (edit.values = {}));
    expect(device.getOrder('1')).toMatchObject({ name: 'Order 1', qty: '6' });
  });

  it('offers only the refused child, under the parent that was inserted', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.insertOrder({ name: 'New' }, [TOO_LONG, 'Valve']);
    expect(device.session.getEditOfChange(changeId)).toMatchObject({
      key: '4',
      values: {},
      children: { lines: [{ values: { item: TOO_LONG } }] },
    });
  });

  it('does not repeat the applied part when a child is corrected twice', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.insertOrder({ name: 'New' }, [TOO_LONG, 'Valve']);
    for (const item of [`${TOO_LONG}y`, 'Pipe']) {
      await correctChange(device, changeId, (edit) => (edit.children.lines[0].values.item = item));
      await device.restart();
    }
    const lines = device.connector.getRows('lines', { order_id: '4' });
    expect(lines.map(({ item }) => item)).toEqual(['Valve', 'Pipe']);
    expect(device.states).toEqual(['done']);
  });

  it('does not repeat the applied part when the whole input is saved again', async () => {
    const device = await createTestDevice();
    const lines = [TOO_LONG, 'Valve'].map((item) => device.createNewEdit('lines', { item }));
    const edit = device.createNewEdit('orders', { name: 'New' }, { lines });
    const { changeId } = await device.save(edit);
    lines[0].values = { item: 'Pipe' };
    await device.save(edit, { replacesChangeId: changeId });
    expect(device.connector.getRows('orders', { name: 'New' })).toHaveLength(1);
    expect(device.connector.getRows('lines', { order_id: '4' })).toHaveLength(2);
  });

  it("shows on its parent's row without making the parent's next edit a conflict", async () => {
    const device = await createTestDevice();
    await device.updateOrder(
      '1',
      {},
      { lines: [device.createNewEdit('lines', { item: TOO_LONG })] },
    );
    device.connector.updateRows('orders', { id: '1' }, { note: 'Office' });
    const { record } = await device.readDetail('1');
    const { outcome } = await device.save(createEdit(record, { qty: '4' }));
    expect(record.pending.state).toBe('failed');
    expect(outcome).toEqual({ state: 'done' });
  });
});

describe('discardChange', () => {
  it('counts and discards the changes that depend on a new record', async () => {
    const device = await createOfflineDevice();
    const { changeId } = await device.insertOrder({ name: 'New' });
    const { key } = device.queue.changes[0];
    await device.updateOrder(key, {}, { lines: [device.createNewEdit('lines', { item: 'Pipe' })] });
    await device.updateOrder('2', { qty: '2' });
    expect(device.session.countDependentChanges(changeId)).toBe(1);
    await device.session.discardChange(changeId);
    await device.restart();
    expect(device.queue.changes).toMatchObject([{ key: '2' }]);
  });

  it('does not let an open editor overwrite a value that the discarded change hid', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.updateOrder('1', { name: TOO_LONG });
    device.connector.updateRows('orders', { id: '1' }, { name: 'Office' });
    const { record } = await device.readDetail('1');
    await device.session.discardChange(changeId);
    const { outcome } = await device.save(createEdit(record, { name: 'Mine' }));
    expect(outcome).toEqual({ state: 'conflict' });
  });

  it('keeps listing the part that was applied', async () => {
    const device = await createTestDevice();
    const { changeId } = await device.insertOrder({ name: 'New' }, [TOO_LONG]);
    await device.session.discardChange(changeId);
    expect(device.queue.changes).toMatchObject([{ state: 'done', key: '4', childCount: 0 }]);
  });

  it('does not hide a write that is applied while it is discarded', async () => {
    const device = await createTestDevice();
    const release = device.holdResponses('sendChange');
    const edit = device.createNewEdit('orders', { name: 'New' });
    const { changeId } = await device.session.saveRecord(edit);
    await flushPromises();
    await device.session.discardChange(changeId);
    await release();
    await device.setOnline(false);
    expect(await device.readNames()).toContain('New');
  });

  it('does not duplicate an insert of unknown outcome when its input is saved again', async () => {
    const device = await createTestDevice();
    device.connector.dropNextResponse();
    const edit = device.createNewEdit('orders', { name: 'New' });
    const { changeId } = await device.save(edit);
    expect(device.session.getEditOfChange(changeId)).toBeUndefined();
    await device.session.discardChange(changeId);
    await device.save({ ...edit, values: { name: 'New', qty: '6' } });
    expect(device.connector.getRows('orders', { name: 'New' })).toHaveLength(1);
  });
});
