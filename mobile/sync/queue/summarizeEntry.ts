import type { ChangeFailure, ChangeSummary } from '@/models/ChangeSummary';

import type { SessionContext } from '../SessionContext';
import { getWorstState } from './AttemptTracker';
import { type QueuedChange, type QueueEntry } from './queueEntry';

function describeFailure(
  { formId, key }: QueuedChange,
  { code, message, field }: Pick<ChangeFailure, 'code' | 'message'> & { field?: string | null },
): ChangeFailure {
  return { code, message, field: field ?? null, formId, key };
}

/** The first refusal, or else the error of the first change that waits for a retry. */
export function findFailure({ attempts }: SessionContext, entry: QueueEntry): ChangeFailure | null {
  for (const change of entry.changes) {
    const { outcome } = change.progress;
    if (outcome?.state === 'failed') return describeFailure(change, outcome);
  }
  for (const change of entry.changes) {
    const retry = attempts.findPendingRetry(change.id);
    if (retry) return describeFailure(change, retry.error);
  }
  return null;
}

export function isEditable(context: SessionContext, entry: QueueEntry): boolean {
  const isRefused = (change: QueuedChange) =>
    change.progress.outcome?.state === 'failed' && context.attempts.isUnsent(change);
  return entry.changes.some(isRefused) && context.findForm(entry.formId) !== undefined;
}

export function getEntryKey({ queue }: SessionContext, entry: QueueEntry): string {
  return queue.index.findItem(entry.changes[0]?.id)?.key ?? entry.key;
}

export function summarizeEntry(
  context: SessionContext,
  entry: QueueEntry,
  isBlocked: boolean,
): ChangeSummary {
  const { attempts } = context;
  const { id, formId, formName, recordTitle, op, createdAt, imageCount, changes } = entry;
  const state = getWorstState(changes.map((change) => attempts.getState(change)));
  const retryTimes = changes.flatMap((it) => attempts.findPendingRetry(it.id)?.nextRetryAt ?? []);
  return {
    ...{ id, formId, formName, recordTitle, op, createdAt, imageCount, state },
    key: getEntryKey(context, entry),
    childCount: changes.filter((change) => change.parent && change.op !== 'none').length,
    failure: findFailure(context, entry),
    nextRetryAt: retryTimes.length > 0 ? Math.min(...retryTimes) : null,
    isBlocked: isBlocked && state === 'queued',
    isEditable: isEditable(context, entry),
    isOutcomeUnknown: changes.some(({ progress }) => progress.isOutcomeUnknown),
    uploadProgress: state === 'sending' ? attempts.uploadProgress : null,
  };
}
