import type { ConnectorError } from '@/api/ConnectorError';
import type { Clock, Unsubscribe } from '@/device/types';
import type { PendingState } from '@/models/LocalRecord';

import { isDone, type QueuedChange } from './queueEntry';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const STATES_WORST_FIRST: PendingState[] = ['conflict', 'failed', 'sending', 'queued'];

interface Retry {
  error: ConnectorError;
  failureCount: number;
  /** Null once the retries are spent. */
  nextRetryAt: number | null;
  isDue: boolean;
  cancelTimer: Unsubscribe | undefined;
}

export function getWorstState(states: readonly (PendingState | 'done')[]): PendingState | 'done' {
  return STATES_WORST_FIRST.find((state) => states.includes(state)) ?? 'done';
}

/** The attempt in flight and the planned retries. Not stored: a launch starts the retries anew. */
export class AttemptTracker {
  sendingChangeId: string | null = null;
  uploadProgress: number | null = null;
  private readonly retriesByChangeId = new Map<string, Retry>();

  constructor(private readonly clock: Clock) {}

  getState(change: QueuedChange): PendingState | 'done' {
    if (change.progress.outcome) return change.progress.outcome.state;
    if (change.id === this.sendingChangeId) return 'sending';
    return this.findPendingRetry(change.id)?.nextRetryAt === null ? 'failed' : 'queued';
  }

  /** Whether the connector certainly has not applied `change` and is not receiving it. */
  isUnsent(change: QueuedChange): boolean {
    return (
      !isDone(change) && !change.progress.isOutcomeUnknown && change.id !== this.sendingChangeId
    );
  }

  /** The retry that the change waits for, automatic or manual. */
  findPendingRetry(changeId: string): Retry | undefined {
    const retry = this.retriesByChangeId.get(changeId);
    return retry?.isDue ? undefined : retry;
  }

  scheduleRetry(changeId: string, error: ConnectorError, onDue: () => void): void {
    const failureCount = (this.retriesByChangeId.get(changeId)?.failureCount ?? 0) + 1;
    const delayMs = RETRY_DELAYS_MS[failureCount - 1];
    const retry: Retry = {
      error,
      failureCount,
      nextRetryAt: null,
      isDue: false,
      cancelTimer: undefined,
    };
    this.retriesByChangeId.set(changeId, retry);
    if (delayMs === undefined) return;
    retry.nextRetryAt = this.clock.getNow() + delayMs;
    retry.cancelTimer = this.clock.startTimer(delayMs, () => {
      retry.isDue = true;
      onDue();
    });
  }

  clearRetries(changeIds: string[] = [...this.retriesByChangeId.keys()]): void {
    for (const changeId of changeIds) {
      this.retriesByChangeId.get(changeId)?.cancelTimer?.();
      this.retriesByChangeId.delete(changeId);
    }
  }
}
