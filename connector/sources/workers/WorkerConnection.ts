import type { Worker } from 'node:worker_threads';

import { createUnavailableError, DriverError } from '../sql/DriverError';
import { enforceTimeout } from '../sql/enforceTimeout';
import type {
  ExecuteOptions,
  SqlConnection,
  SqlResult,
  SqlStatement,
  SqlValue,
} from '../sql/SqlConnection';
import { startWorker } from './startWorker';
import type { WorkerRequest, WorkerResponse } from './workerMessages';

/** A connection whose blocking driver runs on a thread of its own. */
export class WorkerConnection implements SqlConnection {
  isReusable = true;
  private closing?: Promise<void>;
  private readonly pendingRequests: PendingRequest[] = [];

  private constructor(private readonly worker: Worker) {
    worker.on('message', (response: WorkerResponse) => this.handleResponse(response));
    worker.on('error', (error) => this.failPendingRequests(error.message));
    worker.on('exit', () => this.failPendingRequests('the worker thread exited'));
  }

  static async open(workerUrl: URL, address: string): Promise<WorkerConnection> {
    const connection = new WorkerConnection(startWorker(workerUrl));
    try {
      // The timeout is for the database, and excludes the time that the thread takes to start.
      await connection.sendRequest({ type: 'ping' });
      await enforceTimeout(connection, connection.sendRequest({ type: 'open', address }));
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  }

  execute(
    statement: SqlStatement,
    parameters: SqlValue[] = [],
    { rowFilter }: ExecuteOptions = {},
  ): Promise<SqlResult> {
    return this.sendRequest({ type: 'execute', statement, parameters, rowFilter });
  }

  beginTransaction(): Promise<unknown> {
    return this.sendRequest({ type: 'begin' });
  }

  endTransaction(action: 'commit' | 'rollback'): Promise<unknown> {
    return this.sendRequest({ type: action });
  }

  async close(): Promise<void> {
    const isBusy = this.pendingRequests.length > 0;
    this.isReusable = false;
    this.closing ??= this.sendRequest({ type: 'close' }).then(
      () => undefined,
      () => undefined,
    );
    if (!isBusy) await this.closing;
  }

  private sendRequest(request: WorkerRequest): Promise<SqlResult> {
    // threadId is -1 once the thread has exited.
    if (this.closing || this.worker.threadId < 0) {
      return Promise.reject(createUnavailableError('the connection is closed'));
    }
    return new Promise((resolve, reject) => {
      this.pendingRequests.push({ resolve, reject });
      this.worker.postMessage(request);
    });
  }

  private handleResponse(response: WorkerResponse): void {
    const request = this.pendingRequests.shift();
    if ('result' in response) return request?.resolve(response.result);
    if (response.isConnectionLost) this.isReusable = false;
    request?.reject(new DriverError(response.failure));
  }

  private failPendingRequests(detail: string): void {
    this.isReusable = false;
    for (const { reject } of this.pendingRequests.splice(0)) reject(createUnavailableError(detail));
  }
}

interface PendingRequest {
  resolve: (result: SqlResult) => void;
  reject: (error: DriverError) => void;
}
