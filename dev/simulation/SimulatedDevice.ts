import { setImmediate } from 'node:timers/promises';

import axios, { type AxiosAdapter } from 'axios';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { createHttpClientFactory } from '@/api/createHttpClientFactory';
import type { KeyValueStorage } from '@/device/types';
import { createSyncEngine } from '@/sync/createSyncEngine';
import type { ConnectionSession, SyncEngine } from '@/sync/types';

import { createFakeSyncServices } from '../fakes/createFakeSyncServices';
import { createFakeSystem } from '../fakes/createFakeSystem';
import type { Random } from './Random';

/** A request on its way. `respond(undefined)` is a timeout, and only the first call counts. */
export interface Packet {
  deviceName: string;
  request: InjectOptions;
  respond(response: LightMyRequestResponse | undefined): void;
}

/** One run of the app. After its death, whatever it awaits never settles. */
interface AppProcess {
  isAlive: boolean;
  engine?: SyncEngine;
}

const NEVER = () => new Promise<never>(() => undefined);

/** Devices use promises only, so one turn of the event loop runs all the work that can run. */
export const flushPromises = (): Promise<void> => setImmediate();

/** A phone with the app's real sync engine and HTTP client. */
export class SimulatedDevice {
  readonly services = createFakeSyncServices(createHttpClientFactory({ scheme: 'http' }));
  /** The app dies at the storage write that this counts down to. */
  writesUntilCrash = Infinity;
  private process: AppProcess = { isAlive: false };

  constructor(
    readonly name: string,
    private readonly random: Random,
    private readonly packets: Packet[],
  ) {}

  get isAlive(): boolean {
    return this.process.isAlive;
  }

  get session(): ConnectionSession {
    const { engine } = this.process;
    const session = engine?.getSession(engine.connections.getState().connections[0]?.id ?? '');
    if (!session) throw new Error(`device "${this.name}" has lost its connection`);
    return session;
  }

  kill(): void {
    this.process.isAlive = false;

    this.writesUntilCrash = Infinity;
  }

  async launch(): Promise<SyncEngine> {
    this.process.engine?.dispose();
    const process: AppProcess = { isAlive: true };
    this.process = process;
    process.engine = createSyncEngine({
      ...this.services,
      system: createFakeSystem(this.random.getFraction),
      storage: this.createStorage(process),
      createConnectorClient: createHttpClientFactory({
        scheme: 'http',
        adapter: this.createAdapter(process),
      }),
    });
    void process.engine.load();
    await flushPromises();
    return process.engine;
  }

  private createStorage(process: AppProcess): KeyValueStorage {
    const { storage } = this.services;
    const runWrite = async (write: () => Promise<void>) => {
      if (!process.isAlive) return NEVER();
      this.writesUntilCrash -= 1;
      if (this.writesUntilCrash > 0) return write();
      if (this.random.isChosen(0.5)) void write();
      this.kill();
      return NEVER();
    };
    return {
      ...storage,
      setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
      removeItems: (keys) => runWrite(() => storage.removeItems(keys)),
    };
  }

  private createAdapter(process: AppProcess): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        if (!process.isAlive) return;
        const request: InjectOptions = {
          method: config.method === 'post' ? 'POST' : 'GET',
          url: axios.getUri({ url: config.url, params: config.params as unknown }),
          headers: config.headers.toJSON(true) as Record<string, string>,
          payload: config.data as string | undefined,
        };
        const respond: Packet['respond'] = (response) => {
          if (!process.isAlive) return;
          if (!response) return reject(new Error('timeout'));
          const { statusCode: status, payload: data } = response;
          resolve({
            status,
            statusText: '',
            data,
            headers: { etag: String(response.headers.etag) },
            config,
          });
        };
        const packet = { deviceName: this.name, request, respond };
        this.packets.push(packet);
        config.signal?.addEventListener?.('abort', () => {
          const index = this.packets.indexOf(packet);
          if (index >= 0) this.packets.splice(index, 1);
          respond(undefined);
        });
      });
  }
}
