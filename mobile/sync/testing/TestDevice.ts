import { setImmediate } from 'node:timers/promises';

import { onTestFinished } from 'vitest';

import { DEV_PAIRING_CODE } from '../../../dev/devPairingCode';
import { createFakeConnector } from '../../../dev/fakeConnector';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeSyncServices } from '../../../dev/fakes/createFakeSyncServices';
import { createSyncEngine } from '../createSyncEngine';
import { ADDRESS, createEdit, createTables, forms } from './fixtures';

/** The fakes use promises only, so one turn of the event loop runs all the work that can run. */
export async function flushPromises() {
  await setImmediate();
}

/** A phone that is paired with a fake connector. */
export class TestDevice {
  /** By ConnectorClient method: receives a function that makes the call, and its arguments. */
  interceptors = {};
  requestLog = [];
  connectorsByHost = {};

  constructor(tables) {
    this.clock = createFakeClock();
    this.connector = createFakeConnector({ forms, rowsByTable: tables, clock: this.clock });
    this.services = createFakeSyncServices(this.createClient, this.clock);
  }

  createClient = (address, deviceToken) => {
    const connector = this.connectorsByHost[address.host] ?? this.connector;
    const wrapMethod = ([name, method]) => [
      name,
      (...args) => {
        this.requestLog.push(name);
        const send = () => method(...args);
        return this.interceptors[name]?.(send, ...args) ?? send();
      },
    ];
    return Object.fromEntries(
      Object.entries(connector.createClient(address, deviceToken)).map(wrapMethod),
    );
  };

  get connection() {
    return this.engine.connections.getState().connections[0];
  }

  get session() {
    return this.engine.getSession(this.connection.id);
  }

  get queue() {
    return this.session.queue.getState();
  }

  get states() {
    return this.queue.changes.map(({ state }) => state);
  }

  async restart() {
    this.engine?.dispose();
    this.engine = createSyncEngine(this.services);
    await this.engine.load();
    await flushPromises();
  }

  async pair(overrides = {}) {
    const request = { address: ADDRESS, code: DEV_PAIRING_CODE, deviceName: 'Dana', ...overrides };
    const connection = await this.engine.pairConnection(request);
    await flushPromises();
    return connection;
  }

  async setOnline(isConnected) {
    this.services.network.setConnected(isConnected);
    await flushPromises();
  }

  /** In steps of a second, so that the work of one timer can start the next. */
  async advanceClock(durationMs) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
      this.clock.advance(Math.min(remainingMs, 1000));
      await flushPromises();
    }
  }

  countRequests(name) {
    return this.requestLog.filter((logged) => logged === name).length;
  }

  /** Delays the responses of a method until the returned function is called. */
  holdResponses(name) {
    let release;
    const gate = new Promise((resolve) => (release = resolve));
    this.interceptors[name] = (send) => send().finally(() => gate);
    return async () => {
      delete this.interceptors[name];
      release();
      await flushPromises();
    };
  }

  async startQuery(query) {
    query.start();
    onTestFinished(() => query.stop());
    await flushPromises();
    return query;
  }

  startList(options = {}) {
    const listOptions = { formId: 'orders', search: '', isDescending: false, ...options };
    return this.startQuery(this.session.createRecordListQuery(listOptions));
  }

  async readQuery(startedQuery) {
    const query = await startedQuery;
    query.stop();
    return query.store.getState();
  }

  async readNames(options) {
    const { data } = await this.readQuery(this.startList(options));
    return data?.records.map(({ values }) => values.name);
  }

  async readDetail(key, formId = 'orders') {
    const query = this.startQuery(this.session.createRecordQuery(formId, key));
    return (await this.readQuery(query)).data;
  }

  createNewEdit(formId, values, children = {}) {
    const key = this.session.createTemporaryKey();
    return { ...createEdit({ formId, key }, values, children), base: null };
  }

  async save(edit, options) {
    const { changeId, outcome } = await this.session.saveRecord(edit, options);
    await flushPromises();
    return { changeId, outcome: await outcome };
  }

  async updateOrder(key, values, children) {
    const { record } = await this.readDetail(key);
    return this.save(createEdit(record, values, children));
  }

  insertOrder(values, lineItems = []) {
    const lines = lineItems.map((item) => this.createNewEdit('lines', { item }));
    return this.save(this.createNewEdit('orders', values, { lines }));
  }

  async deleteOrder(key) {
    const { record, children } = await this.readDetail(key);
    const { outcome } = await this.session.deleteRecord(record, children);
    await flushPromises();
    return outcome;
  }

  async resolveConflict(choice) {
    await this.session.resolveConflict(this.queue.conflicts[0].changeId, choice);
    await flushPromises();
  }

  getOrder(id) {
    return this.connector.getRows('orders', { id })[0];
  }
}

/** The device has viewed the first page of orders. */
export async function createTestDevice(tableOverrides) {
  const device = new TestDevice(createTables(tableOverrides));
  await device.restart();
  await device.pair();
  await device.readNames();
  onTestFinished(() => device.engine.dispose());
  return device;
}

/** As `createTestDevice`, after it has viewed order 1 with its lines and lost the network. */
export async function createOfflineDevice(tableOverrides) {
  const device = await createTestDevice(tableOverrides);
  await device.readDetail('1');
  await device.setOnline(false);
  return device;
}
