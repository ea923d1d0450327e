import pLimit, { type LimitFunction } from 'p-limit';

import { createUnavailableError } from './DriverError';
import type { SqlConnection } from './SqlConnection';
import type { Lane, SqlDialect } from './SqlDialect';
import { IDLE_TIMEOUT_MS, QUEUE_TIMEOUT_MS } from './timeouts';

/** Shares connections between lanes, each of which has its own concurrency limit. */
export class ConnectionPool {
  private readonly limiters: Record<Lane, LimitFunction>;
  private readonly connections = new Set<SqlConnection>();
  private idleEntries: { connection: SqlConnection; releasedAt: number }[] = [];
  private isClosed = false;
  private readonly idleTimer = setInterval(
    () => this.closeIdleConnections(performance.now() - IDLE_TIMEOUT_MS),
    IDLE_TIMEOUT_MS / 2,
  ).unref();

  constructor(readonly dialect: SqlDialect) {
    const { read, filter, search, write } = dialect.connectionLimits;
    this.limiters = {
      read: pLimit(read),
      filter: pLimit(filter),
      search: pLimit(search),
      write: pLimit(write),
    };
  }

  withConnection<Result>(
    lane: Lane,
    work: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const queuedAt = performance.now();
    return this.limiters[lane](async () => {
      if (performance.now() - queuedAt > QUEUE_TIMEOUT_MS) {
        throw createUnavailableError(`no ${lane} connection was free for ${QUEUE_TIMEOUT_MS} ms`);
      }
      const connection = await this.acquireConnection();
      try {
        return await work(connection);
      } catch (error) {
        // What broke this connection has probably broken the idle ones, which may not have noticed.
        if (!connection.isReusable) this.closeIdleConnections(Infinity);
        throw error;
      } finally {
        this.releaseConnection(connection);
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.idleTimer);
    this.idleEntries = [];
    await Promise.all([...this.connections].map((connection) => this.closeConnection(connection)));
  }

  private async acquireConnection(): Promise<SqlConnection> {
    if (this.isClosed) throw createUnavailableError('the source is closed');
    const idleConnection = this.idleEntries.pop()?.connection;
    if (idleConnection?.isReusable) return idleConnection;
    if (idleConnection) {
      void this.closeConnection(idleConnection);
      return this.acquireConnection();
    }
    const connection = await this.dialect.openConnection();
    this.connections.add(connection);
    return connection;
  }

  private releaseConnection(connection: SqlConnection): void {
    if (this.isClosed || !connection.isReusable) void this.closeConnection(connection);
    else this.idleEntries.push({ connection, releasedAt: performance.now() });
  }

  private closeIdleConnections(releasedBefore: number): void {
    const expiredEntries = this.idleEntries.filter((entry) => entry.releasedAt < releasedBefore);
    // Entries are in order of release.
    this.idleEntries.splice(0, expiredEntries.length);
    for (const { connection } of expiredEntries) void this.closeConnection(connection);
  }

  private async closeConnection(connection: SqlConnection): Promise<void> {
    if (this.connections.delete(connection)) await connection.close();
  }
}
