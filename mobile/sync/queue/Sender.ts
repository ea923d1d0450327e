import { getOrCreate } from '@rowpad/protocol/getOrCreate';

import { convertToConnectorError, type ConnectorError } from '@/api/ConnectorError';

import { isOfflineCode } from '../connections/ConnectorChannel';
import type { SessionContext } from '../SessionContext';
import type { QueueState } from '../types';
import { attemptChange } from './attemptChange';
import { isDone } from './queueEntry';
import type { QueueItem } from './QueueIndex';

/** Sends one connection's changes, one at a time, in sequence order. */
export class Sender {
  /** The entries to examine. One that cannot be sent leaves, and returns when that changes. */
  private candidateIds = new Set<string>();
  private readonly waitingEntryIdsByChangeId = new Map<string, Set<string>>();
  private readonly callbacksByEntryId = new Map<string, (() => void)[]>();
  /** The change that could not reach the connector. All others wait for its retry. */
  private haltingChangeId: string | null = null;
  private activeRun: Promise<void> | null = null;
  private currentEntryId: string | null = null;
  private sentCount = 0;

  constructor(private readonly context: SessionContext) {}

  getProgress(): QueueState['progress'] {
    const { candidateIds, currentEntryId, sentCount } = this;
    if (currentEntryId === null) return null;
    const remainingCount = candidateIds.size + (candidateIds.has(currentEntryId) ? 0 : 1);
    return { sentCount, totalCount: sentCount + remainingCount };
  }

  getBacklogCount(): number {
    return this.candidateIds.size;
  }

  canSend(): boolean {
    const { channel, attempts, queue } = this.context;
    const isHalted =
      this.haltingChangeId !== null &&
      queue.index.findItem(this.haltingChangeId) !== undefined &&
      attempts.findPendingRetry(this.haltingChangeId) !== undefined;
    const pauseReason = channel.getPauseReason();
    // A connector that is marked offline gets its attempts and retries.
    return channel.hasNetwork() && !isHalted && (pauseReason === null || pauseReason === 'offline');
  }

  addEntry(entryId: string): void {
    this.candidateIds.add(entryId);
    void this.startRun();
  }

  /** Resolves when the sender has been through the entry, or has stopped. */
  waitForEntry(entryId: string): Promise<void> {
    const isExpected = this.currentEntryId === entryId || this.candidateIds.has(entryId);
    if (!this.activeRun || !isExpected) return Promise.resolve();
    return new Promise((resolve) => {
      getOrCreate(this.callbacksByEntryId, entryId, () => []).push(resolve);
    });
  }

  /** Examines every entry again, and resolves when the sender stops. */
  resume(): Promise<void> {
    this.candidateIds = new Set(this.context.queue.index.unfinishedEntries.keys());
    this.waitingEntryIdsByChangeId.clear();
    this.context.queue.updates.emit(null);
    return this.startRun();
  }

  /** As `resume`, without waiting for the retries of `changeIds`, or by default for any. */
  restart(changeIds?: string[]): Promise<void> {
    const haltingIds = this.haltingChangeId === null ? [] : [this.haltingChangeId];
    this.context.attempts.clearRetries(changeIds && [...changeIds, ...haltingIds]);
    return this.resume();
  }

  private startRun(): Promise<void> {
    if (this.candidateIds.size > 0 && this.canSend()) this.activeRun ??= this.runLoop();
    return this.activeRun ?? Promise.resolve();
  }

  private async runLoop(): Promise<void> {
    this.sentCount = 0;
    do {
      const [entryId = ''] = this.candidateIds;
      this.candidateIds.delete(entryId);
      this.currentEntryId = entryId;
      const wasAttempted = await this.attemptEntry(entryId);
      if (this.candidateIds.has(entryId)) continue;
      if (wasAttempted) this.sentCount += 1;
      this.runCallbacks([entryId]);
    } while (this.candidateIds.size > 0 && this.canSend());
    this.activeRun = null;
    const lastEntryId = this.currentEntryId;
    this.currentEntryId = null;
    this.context.queue.updates.emit(lastEntryId);
    this.runCallbacks([...this.callbacksByEntryId.keys()]);
  }

  private runCallbacks(entryIds: string[]): void {
    for (const entryId of entryIds) {
      this.callbacksByEntryId.get(entryId)?.forEach((callback) => callback());
      this.callbacksByEntryId.delete(entryId);
    }
  }

  /** Returns whether any of the entry's changes was attempted. */
  private async attemptEntry(entryId: string): Promise<boolean> {
    const { queue } = this.context;
    let wasAttempted = false;
    for (const { id } of queue.index.findEntry(entryId)?.changes ?? []) {
      const item = await queue.mutex.run(() => this.claimChange(id));
      if (!item) continue;
      wasAttempted = true;
      await this.attemptItem(item);
      // A restart during the attempt has put earlier entries first again.
      if (this.candidateIds.has(entryId)) break;
    }
    return wasAttempted;
  }

  private claimChange(changeId: string): QueueItem | undefined {
    const { queue, attempts } = this.context;
    const item = queue.index.findItem(changeId);
    if (!item || item.change.progress.outcome || attempts.findPendingRetry(changeId))
      return undefined;
    const dependency = queue.findUnfinishedDependency(item.change);
    if (dependency) {
      const waiting = this.waitingEntryIdsByChangeId;
      getOrCreate(waiting, dependency.change.id, () => new Set<string>()).add(item.entry.id);
    }
    if (dependency || !this.canSend()) return undefined;
    attempts.sendingChangeId = changeId;
    return { ...item };
  }

  private async attemptItem(item: QueueItem): Promise<void> {
    const { queue, attempts } = this.context;
    const { change } = item;
    try {
      await attemptChange(this.context, item);
      attempts.clearRetries([change.id]);
    } catch (error) {
      this.planRetry(item, convertToConnectorError(error));
    }
    attempts.sendingChangeId = null;
    attempts.uploadProgress = null;
    const currentChange = queue.index.findItem(change.id)?.change;
    if (!currentChange || !isDone(currentChange)) return queue.updates.emit(null);
    this.waitingEntryIdsByChangeId.get(change.id)?.forEach((id) => this.candidateIds.add(id));
    this.waitingEntryIdsByChangeId.delete(change.id);
  }

  /** A pause and a lack of network spend no retry: their end restarts the queue. */
  private planRetry({ change, entry }: QueueItem, error: ConnectorError): void {
    if (!this.canSend()) return;
    const isHalting = isOfflineCode(error.code) || error.code === 'rate_limited';
    if (isHalting) this.haltingChangeId = change.id;
    this.context.attempts.scheduleRetry(change.id, error, () => {
      if (isHalting) void this.resume();
      else this.addEntry(entry.id);
      this.context.queue.updates.emit(entry.id);
    });
  }
}
