import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { convertToConnectorError, type ConnectorErrorCode } from '@/api/ConnectorError';
import type { Clock, Unsubscribe } from '@/device/types';

import { combineSubscriptions } from '../async/Emitter';
import { waitForEvent } from '../async/waitForEvent';
import type { ConnectorChannel } from '../connections/ConnectorChannel';
import type { LiveQuery, QueryState } from '../types';

const RETRY_DELAYS_MS = [2_000, 5_000, 15_000];
const MAX_RETRY_DELAY_MS = 30_000;

export interface QuerySource<Data> {
  loadCached(): Promise<void>;
  /** Makes the next `read` ask the connector for everything. */
  markStale(): void;
  read(signal: AbortSignal): Promise<void>;
  /** Resolves when `read` has to run again, or when `signal` aborts. */
  watch(signal: AbortSignal): Promise<void>;
  getSnapshot(errorCode: ConnectorErrorCode | null): Pick<QueryState<Data>, 'data' | 'fetchedAt'>;
  /** `listener` is called when the snapshot may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}

type ReadStatus = Pick<QueryState<unknown>, 'isLoading' | 'errorCode'>;

export function createQueryStore<Data>(): StoreApi<QueryState<Data>> {
  return createStore<QueryState<Data>>(() => ({
    data: null,
    isLoading: true,
    errorCode: null,
    fetchedAt: null,
  }));
}

/** Serves a source's cached data, then reads and watches it, with backoff after a failure. */
export class QueryRunner<Data> implements LiveQuery<Data> {
  readonly store = createQueryStore<Data>();
  private controller = new AbortController();
  private unsubscribe: Unsubscribe | undefined;
  private refreshCallbacks: (() => void)[] = [];
  private isCacheLoaded = false;

  constructor(
    private readonly source: QuerySource<Data>,
    private readonly channel: ConnectorChannel,
    private readonly clock: Clock,
  ) {}

  start = (): void => {
    if (this.unsubscribe) return;
    const reread = () => {
      this.source.markStale();
      this.restart();
    };
    this.unsubscribe = combineSubscriptions([
      this.source.subscribe(() => this.publish()),
      this.channel.resets.subscribe(reread),
    ]);
    reread();
  };

  stop = (): void => {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.controller.abort();
    this.finishRefreshes();
  };

  refresh = (): Promise<void> =>
    new Promise((resolve) => {
      this.refreshCallbacks.push(resolve);
      this.source.markStale();
      this.store.setState({ isLoading: true });
      this.restart();
    });

  /** Abandons the requests in flight, and reads whatever is stale. */
  restart(): void {
    this.controller.abort();
    this.controller = new AbortController();
    void this.run(this.controller.signal);
  }

  /** Shows the failure of a read made outside the runner, until a later read succeeds. */
  reportFailure(errorCode: ConnectorErrorCode): void {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.source.markStale();
    this.publish({ isLoading: false, errorCode });
    this.finishRefreshes();
    if (this.isFollowing(signal))
      void this.waitForRetry(0, signal, true).then(() => this.run(signal));
  }

  publish(status: Partial<ReadStatus> = {}): void {
    if (!this.isCacheLoaded) return;
    const previous = this.store.getState();
    const state = { ...previous, ...status };
    Object.assign(state, this.source.getSnapshot(state.errorCode));
    if (!shallow(state, previous)) this.store.setState(state);
  }

  private async run(signal: AbortSignal): Promise<void> {
    await this.source.loadCached();
    if (signal.aborted) return;
    this.isCacheLoaded = true;
    this.publish(this.channel.isOffline() ? { errorCode: 'unreachable' } : {});

    let readFailureCount = 0;
    let watchFailureCount = 0;
    while (this.isFollowing(signal) || (!signal.aborted && this.refreshCallbacks.length > 0)) {
      const errorCode = await this.read(signal);
      if (!this.isFollowing(signal)) return;
      if (errorCode) {
        watchFailureCount = 0;
        await this.waitForRetry(readFailureCount++, signal, true);
      } else if (await this.watch(signal)) {
        readFailureCount = watchFailureCount = 0;
      } else {
        // The read that follows a first failure tells whether the connector is gone.
        if (watchFailureCount > 0) await this.waitForRetry(watchFailureCount - 1, signal, false);
        watchFailureCount += 1;
        readFailureCount = 0;
      }
    }
  }

  private isFollowing(signal: AbortSignal): boolean {
    return !signal.aborted && this.unsubscribe !== undefined && this.channel.isInForeground();
  }

  private async read(signal: AbortSignal): Promise<ConnectorErrorCode | null> {
    const errorCode = await this.source.read(signal).then(
      () => null,
      (error: unknown) => convertToConnectorError(error).code,
    );
    if (signal.aborted) return null;
    this.publish({ isLoading: false, errorCode });
    this.finishRefreshes();
    return errorCode;
  }

  /** Returns whether the watch ended without an error. */
  private async watch(signal: AbortSignal): Promise<boolean> {
    try {
      await this.source.watch(signal);
      return true;
    } catch {
      if (!signal.aborted) this.source.markStale();
      return false;
    }
  }

  private waitForRetry(failureIndex: number, signal: AbortSignal, isEndedByRecovery: boolean) {
    const delayMs = RETRY_DELAYS_MS[failureIndex] ?? MAX_RETRY_DELAY_MS;
    return waitForEvent(
      signal,
      (listener) => this.clock.startTimer(delayMs, listener),
      (listener) => this.channel.recoveries.subscribe(() => isEndedByRecovery && listener()),
    );
  }

  private finishRefreshes(): void {
    this.refreshCallbacks.splice(0).forEach((callback) => callback());
  }
}
