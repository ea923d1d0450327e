import { describe, expect, it } from 'vitest';

import { createFakeConnector } from '../../dev/fakeConnector';
import { createTables, forms, PHOTO_URI } from './testing/fixtures';
import {
  createOfflineDevice,
  createTestDevice,
  flushPromises,
  TestDevice,
} from './testing/TestDevice';

const OTHER_ADDRESS = { host: 'depot.example', port: 8443 };

function addOtherConnector(device) {
  const connector = createFakeConnector({
    forms,
    rowsByTable: createTables(),
    connectorId: 'depot',
  });
  device.connectorsByHost[OTHER_ADDRESS.host] = connector;
  return connector;
}

async function createRevokedDevice() {
  const device = await createTestDevice();
  device.connector.revokeTokens();
  await device.insertOrder({ name: 'New' });
  return device;
}

describe('pairConnection', () => {
  it('lists the connection as online, with its forms', async () => {
    const device = await createTestDevice();
    expect(device.connection).toMatchObject({
      name: 'Head office',
      user: 'Dana',
      status: 'online',
    });
    expect(device.session.forms.store.getState().data).toEqual(forms);
  });

  it('stores nothing for a wrong code', async () => {
    const device = new TestDevice(createTables());
    await device.restart();
    await expect(device.pair({ code: '000000' })).rejects.toMatchObject({
      code: 'pairing_code_incorrect',
    });
    expect(device.services.storage.items.size + device.services.secureStorage.items.size).toBe(0);
  });

  it('keeps the token in secure storage only', async () => {
    const device = await createTestDevice();
    const [token] = device.services.secureStorage.items.values();
    const otherData = [[...device.services.storage.items], device.connection];
    expect(token).toMatch(/^token-/);
    expect(JSON.stringify(otherData)).not.toContain(token);
  });

  it('keeps one connection, its name and its queue when the same connector is paired again', async () => {
    const device = await createRevokedDevice();
    await device.engine.renameConnection(device.connection.id, 'Plant');
    await device.pair({ address: OTHER_ADDRESS });
    await device.restart();
    expect(device.engine.connections.getState().connections).toMatchObject([
      { name: 'Plant', ...OTHER_ADDRESS },
    ]);
    expect(device.states).toEqual(['done']);
  });

  it('does not send the queue to another connector unasked', async () => {
    const device = await createRevokedDevice();
    const otherConnector = addOtherConnector(device);
    const request = { address: OTHER_ADDRESS, connectionId: device.connection.id };
    await expect(device.pair(request)).rejects.toMatchObject({ code: 'different_connector' });
    await device.session.syncNow();
    expect(otherConnector.receivedChanges).toEqual([]);
  });

  it('moves the queue to another connector once confirmed, without a second code', async () => {
    const device = await createRevokedDevice();
    const otherConnector = addOtherConnector(device);
    const request = { address: OTHER_ADDRESS, connectionId: device.connection.id };
    await device.pair(request).catch(() => undefined);
    otherConnector.setPairingRefusal('pairing_code_incorrect');
    await device.pair({ ...request, isTransferConfirmed: true });
    expect(otherConnector.getRows('orders', { name: 'New' })).toHaveLength(1);
  });

  it('finds the queue of a connection whose own document is unreadable', async () => {
    const device = await createRevokedDevice();
    device.services.storage.items.set(`sync/device/connection/${device.connection.id}`, '{');
    await device.restart();
    await device.pair();
    expect(device.states).toEqual(['done']);
  });
});

describe('a connection', () => {
  it('needs pairing when its token is gone from secure storage', async () => {
    const device = await createTestDevice();
    device.services.secureStorage.items.clear();
    await device.restart();
    expect(device.connection.needsPairing).toBe(true);
  });

  it('keeps its queue when its address changes', async () => {
    const device = await createTestDevice();
    device.connectorsByHost[OTHER_ADDRESS.host] = device.connector;
    device.connector.setReachability('unreachable');
    await device.insertOrder({ name: 'New' });
    device.connector.setReachability('reachable');
    await device.engine.changeAddress(device.connection.id, OTHER_ADDRESS);
    await flushPromises();
    expect(device.connection.host).toBe(OTHER_ADDRESS.host);
    expect(device.states).toEqual(['done']);
  });

  it('keeps its address when the new one refuses the token', async () => {
    const device = await createTestDevice();
    addOtherConnector(device);
    const change = device.engine.changeAddress(device.connection.id, OTHER_ADDRESS);
    await expect(change).rejects.toMatchObject({ code: 'unauthorized' });
    expect(device.connection).toMatchObject({ host: 'office.example', needsPairing: false });
  });

  it('does not wait for another connection', async () => {
    const device = await createTestDevice();
    addOtherConnector(device);
    const { id } = await device.pair({ address: OTHER_ADDRESS });
    device.connector.setReachability('timeout');
    await device.session.saveRecord(device.createNewEdit('orders', { name: 'Slow' }));
    const receipt = await device.engine
      .getSession(id)
      .saveRecord(device.createNewEdit('orders', {}));
    expect(await receipt.outcome).toEqual({ state: 'done' });
    expect(device.states).toEqual(['sending']);
  });

  it('leaves no token, document or file when it is removed', async () => {
    const device = await createOfflineDevice();
    await device.insertOrder({ photo: await device.session.importImage(PHOTO_URI, 'jpg') });
    await device.engine.removeConnection(device.connection.id);
    const { storage, secureStorage, files } = device.services;
    expect([...storage.items, ...secureStorage.items, ...files.bytesByPath]).toEqual([]);
  });

  it('stores nothing from a response that arrives after its removal', async () => {
    const device = await createTestDevice();
    const release = device.holdResponses('sendChange');
    await device.session.saveRecord(device.createNewEdit('orders', { name: 'New' }));
    await flushPromises();
    await device.engine.removeConnection(device.connection.id);
    await release();
    expect([...device.services.storage.items.keys()]).toEqual([]);
  });
});
