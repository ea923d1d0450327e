import { describe, expect, it } from 'vitest';

import { createEdit, createRows, PHOTO_BYTES } from '../testing/fixtures';
import { createOfflineDevice, createTestDevice } from '../testing/TestDevice';

function getItems({ children }) {
  return children.lines.map(({ values }) => values.item);
}

function readPartOptions(device) {
  return device.readQuery(device.startQuery(device.session.createLookupQuery('lines', 'part_id')));
}

describe('a record query', () => {
  it('has every child, beyond one page', async () => {
    const lines = createRows(620, '').map(({ id }) => ({ id, order_id: '1' }));
    const device = await createOfflineDevice({ lines });
    await device.restart();
    expect((await device.readDetail('1')).children.lines).toHaveLength(620);
  });

  it('gives null for a child list that was never cached', async () => {
    const device = await createOfflineDevice();
    expect(await device.readDetail('2')).toMatchObject({
      record: { key: '2' },
      children: { lines: null },
    });
  });

  it('has no data offline for a record that was never cached', async () => {
    const device = await createOfflineDevice();
    expect(await device.readDetail('99')).toBeNull();
  });

  it('overlays added, changed and deleted children', async () => {
    const device = await createOfflineDevice();
    const [bolt, nut] = (await device.readDetail('1')).children.lines;
    const lines = [
      { ...createEdit(bolt, {}), isDeleted: true },
      createEdit(nut, { item: 'Screw' }),
      device.createNewEdit('lines', { item: 'Pipe' }),
    ];
    await device.updateOrder('1', {}, { lines });
    expect(getItems(await device.readDetail('1'))).toEqual(['Screw', 'Pipe']);
  });

  it('follows a new record to its assigned key without losing its children on the way', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' }, ['Pipe', 'Valve']);
    const temporaryKey = device.queue.changes[0].key;
    const { store } = await device.startQuery(
      device.session.createRecordQuery('orders', temporaryKey),
    );
    const itemLists = new Set();
    store.subscribe(({ data }) => itemLists.add(getItems(data).join()));
    await device.setOnline(true);
    expect(store.getState().data.record).toMatchObject({ key: '4', pending: null });
    expect(itemLists).toEqual(new Set(['Pipe,Valve']));
    expect(device.session.resolveKey('orders', temporaryKey)).toBe('4');
  });

  it('opens a record that was just inserted, with its children, offline', async () => {
    const device = await createTestDevice();
    await device.insertOrder({ name: 'New' }, ['Pipe', 'Valve']);
    await device.setOnline(false);
    await device.restart();
    expect(getItems(await device.readDetail('4'))).toEqual(['Pipe', 'Valve']);
  });

  it("keeps the office's later row when a replay returns an earlier version", async () => {
    const device = await createTestDevice();
    device.interceptors.sendChange = async (send) => {
      await send();
      device.connector.updateRows('orders', { id: '1' }, { qty: '9' });
      await device.readNames();
      return send();
    };
    const { record } = await device.readDetail('1');
    const { outcome } = await device.session.saveRecord(createEdit(record, { qty: '4' }));
    await outcome;
    await device.setOnline(false);
    expect((await device.readDetail('1')).record.values).toMatchObject({
      name: 'Order 1',
      qty: '9',
    });
  });
});

describe('loadImage', () => {
  it('downloads an image once, and serves it after a cold start without a network', async () => {
    const device = await createTestDevice();
    const value = device.connector.addImage({ bytes: PHOTO_BYTES, format: 'bmp' });
    device.connector.updateRows('orders', { id: '1' }, { photo: value });
    const image = { formId: 'orders', key: '1', field: 'photo', value };
    await Promise.all([device.session.loadImage(image), device.session.loadImage(image)]);
    await device.setOnline(false);
    await device.restart();
    const path = await device.session.loadImage(image);
    expect(await device.services.files.readBytes(path)).toEqual(PHOTO_BYTES);
    expect(device.countRequests('downloadAttachment')).toBe(1);
  });
});

describe('a lookup', () => {
  it("of a sub form has 100,000 options offline once the parent's list was opened", async () => {
    const device = await createOfflineDevice({ parts: createRows(100_000, 'Part'), lines: [] });
    await device.restart();
    const { data } = await readPartOptions(device);
    expect(data).toHaveLength(100_000);
    expect(data.at(-1)).toEqual({ value: '100000', text: 'Part 100000' });
  });

  it('saves the key of the last of 12,000 options offline, and shows its text on reopening', async () => {
    const device = await createOfflineDevice({ parts: createRows(12_000, 'Part') });
    const { value, text } = (await readPartOptions(device)).data.at(-1);
    const line = {
      ...device.createNewEdit('lines', { part_id: value }),
      lookupTexts: { part_id: text },
    };
    await device.updateOrder('1', {}, { lines: [line] });
    await device.restart();
    const { children } = await device.readDetail('1');
    await device.setOnline(true);
    expect(children.lines.at(-1).lookupTexts).toEqual({ part_id: 'Part 12000' });
    expect(device.connector.getRows('lines', { part_id: '12000' })).toHaveLength(1);
  });

  it('is not downloaded again for each search of the list', async () => {
    const device = await createTestDevice();
    for (const search of ['o', 'or', 'ord']) await device.readNames({ search });
    expect(device.countRequests('getLookupOptions')).toBe(1);
  });

  it('offers a record that was created offline only once it has its key', async () => {
    const device = await createOfflineDevice();
    await device.save(device.createNewEdit('parts', { name: 'New part' }));
    const { store } = await device.startQuery(device.session.createLookupQuery('lines', 'part_id'));
    expect(store.getState().data).toHaveLength(2);
    await device.setOnline(true);
    expect(store.getState().data.at(-1)).toEqual({ value: '3', text: 'New part' });
  });
});
