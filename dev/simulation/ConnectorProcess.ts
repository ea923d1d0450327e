import { setTimeout } from 'node:timers/promises';

import { createServer } from '@rowpad/connector/http/createServer';
import type { Source, SourceTransaction } from '@rowpad/connector/sources/Source';
import { SourceError } from '@rowpad/connector/sources/SourceError';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import { FORMS } from './OfficeDatabase';

/** The connector's durable writes are the intent, the COMMIT and the journal's outcome. */
export type CrashPoint = 'after_intent' | 'after_commit';

/** A device's token is its name. */
function createDevice(name: string) {
  return { id: name, name, user: name };
}

/** The real connector in this process, which can be killed between its durable writes. */
export class ConnectorProcess {
  private server: FastifyInstance | undefined;
  private crashPoint: CrashPoint | undefined;
  private hasCrashed = false;
  private runningCallCount = 0;

  constructor(
    private readonly dataDirectory: string,
    private readonly source: Source,
    private readonly beforeStart: () => void,
  ) {}

  /** Starts the connector if it is down. Resolves with undefined if it dies at `crashPoint`. */
  async handleRequest(
    request: InjectOptions,
    crashPoint?: CrashPoint,
  ): Promise<LightMyRequestResponse | undefined> {
    this.server ??= await this.startServer();
    this.crashPoint = crashPoint;
    const response = await this.server.inject(request);
    this.crashPoint = undefined;
    if (!this.hasCrashed) return response;
    await this.stop();
    return undefined;
  }

  async stop(): Promise<void> {
    await this.server?.close();
    this.server = undefined;
  }

  private async startServer(): Promise<FastifyInstance> {
    this.beforeStart();
    this.hasCrashed = false;
    const server = await createServer(
      {
        connectorId: 'simulation',
        name: 'Simulation',
        dataDirectory: this.dataDirectory,
        source: this.createCrashableSource(),
        devices: {
          pairDevice: ({ deviceName }) => ({
            outcome: 'paired',
            device: createDevice(deviceName),
            deviceToken: deviceName,
          }),
          authenticateDevice: createDevice,
        },
        getForms: () => FORMS,
        getLicenceStatus: () => ({ licenceState: 'licensed', trialEndsAt: null, deviceLimit: 10 }),
        getNow: () => new Date(),
      },
      { limits: { requestsPerMinute: Number.MAX_SAFE_INTEGER } },
    );
    await server.ready();
    // Recovery runs in the background; a schedule is reproducible only if its next step waits.
    do await setTimeout(1);
    while (this.runningCallCount > 0);
    return server;
  }

  private crashAt(point: CrashPoint): void {
    if (this.crashPoint === point) this.hasCrashed = true;
    this.checkAlive();
  }

  private checkAlive(): void {
    if (this.hasCrashed) throw new SourceError('source_unavailable', 'the process was killed');
  }

  private async callSource<Result>(call: () => Promise<Result>): Promise<Result> {
    this.checkAlive();
    this.runningCallCount += 1;
    return call().finally(() => (this.runningCallCount -= 1));
  }

  private async runTransaction<Result>(work: (transaction: SourceTransaction) => Promise<Result>) {
    const result = await this.source.runTransaction(async (transaction) => {
      const workResult = await work(transaction);
      this.crashAt('after_intent');
      return workResult;
    });
    this.crashAt('after_commit');
    return result;
  }

  /** After a crash every call fails, so the connector can settle nothing before its restart. */
  private createCrashableSource(): Source {
    const { source } = this;
    return {
      listTables: () => this.callSource(() => source.listTables()),
      isUniqueKey: (...args) => this.callSource(() => source.isUniqueKey(...args)),
      readRows: (...args) => this.callSource(() => source.readRows(...args)),
      readBlob: (...args) => this.callSource(() => source.readBlob(...args)),
      runTransaction: (work) => this.callSource(() => this.runTransaction(work)),
      getTransactionOutcome: (id) => this.callSource(() => source.getTransactionOutcome(id)),
      close: () => Promise.resolve(),
    };
  }
}
