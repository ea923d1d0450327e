import type { ConnectorClient } from '@/api/ConnectorClient';
import {
  ConnectorError,
  convertToConnectorError,
  type ConnectorErrorCode,
} from '@/api/ConnectorError';
import type { Unsubscribe } from '@/device/types';

import { combineSubscriptions, Emitter } from '../async/Emitter';
import { ignoreFailure } from '../async/ignoreFailure';
import { Semaphore } from '../async/Semaphore';
import { getTimestamp, type ConnectionScope } from '../ConnectionScope';
import type { QueueState } from '../types';
import type { ConnectionRegistry, RegisteredConnection } from './ConnectionRegistry';

const STATUS_POLL_INTERVAL_MS = 30_000;
const LAST_SYNC_RESOLUTION_MS = 30_000;
/** Android runs five requests to a host at a time, so held ones must leave room for a save. */
const MAX_HELD_REQUEST_COUNT = 3;

export function isOfflineCode(code: ConnectorErrorCode | null): boolean {
  return code === 'unreachable' || code === 'invalid_response';
}

function describeFailure(code: ConnectorErrorCode): Partial<RegisteredConnection> {
  if (code === 'cancelled') return {};
  if (isOfflineCode(code)) return { status: 'offline' };
  if (code === 'unauthorized') return { status: 'online', needsPairing: true };
  if (code === 'licence_expired') return { status: 'online', licenceState: 'expired' };
  return { status: 'online' };
}

/** Sends one connection's requests, and derives the connection's status from their results. */
export class ConnectorChannel {
  /** The network, the foreground or the client changed, so requests in flight are obsolete. */
  readonly resets = new Emitter();
  /** The connector answers again, or accepts writes again. */
  readonly recoveries = new Emitter();
  private readonly heldRequests = new Semaphore(MAX_HELD_REQUEST_COUNT);
  private client: ConnectorClient | null = null;
  private statusCheck: Promise<void> | null = null;
  private unsubscribe: Unsubscribe | undefined;
  private cancelPoll: Unsubscribe | undefined;

  constructor(
    private readonly scope: ConnectionScope,
    private readonly registry: ConnectionRegistry,
  ) {}

  start(): void {
    const { network, lifecycle } = this.scope.services;
    let wasInForeground = this.isInForeground();
    this.unsubscribe = combineSubscriptions([
      network.subscribe(() => this.reset()),
      lifecycle.subscribe(() => {
        if (wasInForeground === this.isInForeground()) return;
        wasInForeground = !wasInForeground;
        this.reset();
      }),
    ]);
    this.schedulePoll();
  }

  stop(): void {
    this.client = null;
    this.unsubscribe?.();
    this.cancelPoll?.();
  }

  setClient(client: ConnectorClient): void {
    this.client = client;
    this.reset();
  }

  isInForeground(): boolean {
    return this.scope.services.lifecycle.getActivity() !== 'background';
  }

  hasNetwork(): boolean {
    return this.client !== null && this.scope.services.network.isConnected();
  }

  isOffline(): boolean {
    return !this.hasNetwork() || this.getConnection()?.status === 'offline';
  }

  getPauseReason(): QueueState['pauseReason'] {
    const connection = this.getConnection();
    if (connection?.needsPairing) return 'needs_pairing';
    if (connection?.licenceState === 'expired') return 'licence_expired';
    return this.isOffline() ? 'offline' : null;
  }

  /** `describeResult` gives what the result tells about the connection. */
  async sendRequest<Result>(
    send: (client: ConnectorClient) => Promise<Result>,
    describeResult: (result: Result) => Partial<RegisteredConnection> = () => this.describeSync(),
  ): Promise<Result> {
    const { client } = this;
    try {
      const result = await send(this.getUsableClient());
      this.updateConnection(client, { status: 'online', ...describeResult(result) });
      return result;
    } catch (cause) {
      const error = convertToConnectorError(cause);
      this.updateConnection(client, describeFailure(error.code));
      throw error;
    }
  }

  /** A proxy may cut a held request on a working connection, so its failure sets no status. */
  sendHeldRequest<Result>(send: (client: ConnectorClient) => Promise<Result>): Promise<Result> {
    return this.heldRequests.run(async () => {
      const client = this.getUsableClient();
      const result = await send(client);
      this.updateConnection(client, { status: 'online', ...this.describeSync() });
      return result;
    });
  }

  /** Never rejects. Concurrent calls share one request. */
  checkStatus(): Promise<void> {
    if (this.statusCheck) return this.statusCheck;
    const request = this.sendRequest(
      (client) => client.getStatus(),
      ({ user, licenceState, trialEndsAt }) => ({
        user,
        licenceState,
        trialEndsAt,
        needsPairing: false,
      }),
    );
    const statusCheck = ignoreFailure(request).then(() => {
      if (this.statusCheck === statusCheck) this.statusCheck = null;
    });
    this.statusCheck = statusCheck;
    return statusCheck;
  }

  private getConnection(): RegisteredConnection | undefined {
    return this.registry.findConnection(this.scope.connectionId);
  }

  private getUsableClient(): ConnectorClient {
    if (this.client && this.hasNetwork()) return this.client;
    throw new ConnectorError('unreachable', 'the device has no network');
  }

  private describeSync(): Partial<RegisteredConnection> {
    const { clock } = this.scope.services;
    const ageMs = clock.getNow() - Date.parse(this.getConnection()?.lastSyncAt ?? '');
    return Math.abs(ageMs) < LAST_SYNC_RESOLUTION_MS ? {} : { lastSyncAt: getTimestamp(clock) };
  }

  /** A result from a replaced client is about another address or token, and is ignored. */
  private updateConnection(client: ConnectorClient | null, changes: Partial<RegisteredConnection>) {
    if (!client || client !== this.client) return;
    const wasOffline = this.isOffline();
    const wasPaused = this.getPauseReason() !== null;
    this.registry.updateConnection(this.scope.connectionId, changes);
    const isResumed = wasPaused && this.getPauseReason() === null;
    if (isResumed || (wasOffline && !this.isOffline())) this.recoveries.emit();
  }

  private reset(): void {
    this.statusCheck = null;
    if (this.isInForeground()) void this.checkStatus();
    this.resets.emit();
  }

  /** Notices a connector that is back, or a licence that was activated. */
  private schedulePoll(): void {
    this.cancelPoll = this.scope.services.clock.startTimer(STATUS_POLL_INTERVAL_MS, () => {
      if (this.isInForeground() && this.getPauseReason() !== null) void this.checkStatus();
      this.schedulePoll();
    });
  }
}
