import { describe, expect, it } from 'vitest';

import { createFakeSyncServices } from '../../dev/fakes/createFakeSyncServices';
import { createSyncEngine } from './createSyncEngine';
import { createDraft, createEdit, PHOTO_BYTES, PHOTO_URI } from './testing/fixtures';
import { createOfflineDevice, createTestDevice, flushPromises } from './testing/TestDevice';

function findStorageKeys(device, formatName) {
  return [...device.services.storage.items.keys()].filter((key) => key.includes(`/${formatName}/`));
}

function listLocalFiles(device) {
  return [...device.services.files.bytesByPath.keys()].filter((path) => path.includes('/local/'));
}

describe('the stored queue', () => {
  it('holds 300 records of 30 KB across a restart', async () => {
    const device = await createOfflineDevice();
    const note = 'é'.repeat(15_000);
    for (let index = 0; index < 300; index += 1) await device.insertOrder({ note });
    await device.restart();
    expect(device.queue.unsentCount).toBe(300);
    await device.setOnline(true);
    expect(device.connector.getRows('orders', { note })).toHaveLength(300);
  });

  it('holds one Save above the size of a storage value', async () => {
    const device = await createOfflineDevice();
    const note = '数😀'.repeat(400_000);
    await device.insertOrder({ note });
    await device.restart();
    await device.setOnline(true);
    expect(device.connector.getRows('orders', { note })).toHaveLength(1);
  });

  it.each([
    ['is damaged', () => '{"version":1,"da'],
    ['has a later version', (text) => text.replace('"version":1', '"version":2')],
    ['is too large to read', () => 'x'.repeat(3_000_000)],
  ])('keeps and reports an entry that %s, and sends the others', async (_, damage) => {
    const device = await createOfflineDevice();
    await device.insertOrder({ photo: await device.session.importImage(PHOTO_URI, 'jpg') });
    await device.insertOrder({ name: 'Intact' });
    const { items } = device.services.storage;
    const [key] = findStorageKeys(device, 'queue');
    const damagedText = damage(items.get(key));
    items.set(key, damagedText);
    await device.restart();
    await device.setOnline(true);
    expect(device.queue).toMatchObject({ unreadableCount: 1, changes: [{ state: 'done' }] });
    expect(items.get(key)).toBe(damagedText);
    expect(listLocalFiles(device)).toHaveLength(1);
  });

  it('keeps no record values once a change is done', async () => {
    const device = await createTestDevice();
    await device.updateOrder('1', { note: 'Confidential' });
    const texts = findStorageKeys(device, 'queue').map((key) =>
      device.services.storage.items.get(key),
    );
    expect(texts.join()).not.toContain('Confidential');
    expect(findStorageKeys(device, 'progress')).toEqual([]);
  });

  it('keeps only the 20 latest done entries after a restart', async () => {
    const device = await createTestDevice();
    for (let index = 0; index < 30; index += 1) await device.insertOrder({ name: 'New' });
    await device.restart();
    expect(findStorageKeys(device, 'queue')).toHaveLength(20);
  });

  it('is not written to by the first launch', async () => {
    const services = createFakeSyncServices(() => undefined);
    await createSyncEngine(services).load();
    expect(services.storage.items.size).toBe(0);
  });
});

describe('a draft', () => {
  it('is offered after a restart, with its children and photo', async () => {
    const device = await createTestDevice();
    const photo = await device.session.importImage(PHOTO_URI, 'jpg');
    const lines = ['Pipe', 'Nut'].map((item) => device.createNewEdit('lines', { item }));
    const draft = createDraft(
      device.createNewEdit('orders', { name: 'Valve 7', photo }, { lines }),
    );
    await device.session.saveDraft(draft);
    await device.restart();
    const path = await device.session.loadImage({ ...draft.edit, field: 'photo', value: photo });
    expect(device.session.drafts.getState().drafts).toEqual([draft]);
    expect(await device.services.files.readBytes(path)).toEqual(PHOTO_BYTES);
  });

  it('is not offered when the app was killed between its Save and its removal', async () => {
    const device = await createOfflineDevice();
    const draft = createDraft(device.createNewEdit('orders', { name: 'New' }));
    await device.session.saveDraft(draft);
    const { items } = device.services.storage;
    const [key] = findStorageKeys(device, 'draft');
    const text = items.get(key);
    await device.save(draft.edit, { draftId: draft.id });
    items.set(key, text);
    await device.restart();
    expect(device.session.drafts.getState().drafts).toEqual([]);
  });

  it('keeps the done change that it is based on', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ name: 'New' });
    const { record } = await device.readDetail(device.queue.changes[0].key);
    const draft = createDraft(createEdit(record, { qty: '6' }));
    await device.session.saveDraft(draft);
    await device.setOnline(true);
    for (let index = 0; index < 30; index += 1) await device.insertOrder({ name: 'Other' });
    await device.restart();
    await device.save(draft.edit, { draftId: draft.id });
    expect(device.connector.getRows('orders', { name: 'New' })).toMatchObject([{ qty: '6' }]);
  });
});

describe('a photo', () => {
  async function savePhoto(device) {
    return device.updateOrder('1', { photo: await device.session.importImage(PHOTO_URI, 'jpg') });
  }

  it('is uploaded after a restart, and its file deleted', async () => {
    const device = await createOfflineDevice();
    await savePhoto(device);
    await device.restart();
    await device.setOnline(true);
    expect(device.connector.getImage(device.getOrder('1').photo).bytes).toEqual(PHOTO_BYTES);
    expect(listLocalFiles(device)).toEqual([]);
  });

  it('opens offline once it is sent', async () => {
    const device = await createTestDevice();
    await savePhoto(device);
    await device.setOnline(false);
    const { record } = await device.readDetail('1');
    const path = await device.session.loadImage({
      ...record,
      field: 'photo',
      value: record.values.photo,
    });
    expect(await device.services.files.readBytes(path)).toEqual(PHOTO_BYTES);
  });

  it('is uploaded again if the connector no longer has it', async () => {
    const device = await createTestDevice();
    device.connector.setChangeRefusal({ code: 'source_unavailable' });
    await savePhoto(device);
    device.connector.setChangeRefusal(null);
    device.connector.dropUploads();
    await device.session.syncNow();
    expect(device.countRequests('uploadAttachment')).toBe(2);
    expect(device.states).toEqual(['done']);
  });

  it('reports its upload progress', async () => {
    const device = await createTestDevice();
    device.interceptors.uploadAttachment = (_send, _image, onProgress) =>
      new Promise(() => onProgress(0.5));
    const photo = await device.session.importImage(PHOTO_URI, 'jpg');
    await device.session.saveRecord(device.createNewEdit('orders', { photo }));
    await flushPromises();
    expect(device.queue.changes).toMatchObject([
      { state: 'sending', uploadProgress: 0.5, imageCount: 1 },
    ]);
  });

  it('fails its change at the field if the file is gone', async () => {
    const device = await createOfflineDevice();
    await savePhoto(device);
    device.services.files.bytesByPath.clear();
    await device.setOnline(true);
    expect(device.queue.changes).toMatchObject([{ failure: { field: 'photo' }, isEditable: true }]);
  });

  it('is deleted with its discarded change', async () => {
    const device = await createOfflineDevice();
    const { changeId } = await savePhoto(device);
    await device.session.discardChange(changeId);
    expect(listLocalFiles(device)).toEqual([]);
  });

  it('is deleted at launch if nothing refers to it', async () => {
    const device = await createTestDevice();
    await device.session.importImage(PHOTO_URI, 'jpg');
    await device.restart();
    expect(listLocalFiles(device)).toEqual([]);
  });
});

describe('clearCache', () => {
  it('removes pages and keeps the queue, drafts and their files', async () => {
    const device = await createOfflineDevice();
    const importPhoto = () => device.session.importImage(PHOTO_URI, 'jpg');
    await device.updateOrder('1', { photo: await importPhoto() });
    await device.session.saveDraft(
      createDraft(device.createNewEdit('orders', { photo: await importPhoto() })),
    );
    expect(await device.engine.getCacheByteCount()).toBeGreaterThan(0);
    await device.engine.clearCache();
    await device.restart();
    expect(await device.engine.getCacheByteCount()).toBe(0);
    expect(await device.readNames()).toEqual(['Order 1']);
    expect(device.session.drafts.getState().drafts).toHaveLength(1);
    expect(listLocalFiles(device)).toHaveLength(2);
  });
});
