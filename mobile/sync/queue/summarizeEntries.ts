import { shallow } from 'zustand/vanilla/shallow';

import type { ChangeFailure, ChangeSummary } from '@/models/ChangeSummary';

import type { SessionContext } from '../SessionContext';
import { getWorstState } from './AttemptTracker';
import { getDependencyIds, isDone, type QueuedChange, type QueueEntry } from './queueEntry';

/** Keeps the identity of an unchanged summary, so that its row does not render again. */
const previousSummaries = new WeakMap<QueueEntry, ChangeSummary>();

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

function summarizeEntry(context: SessionContext, entry: QueueEntry, isBlocked: boolean) {
  const { attempts, queue } = context;
  const { id, formId, formName, recordTitle, op, createdAt, imageCount, changes } = entry;
  const state = getWorstState(changes.map((change) => attempts.getState(change)));
  const retryTimes = changes.flatMap((it) => attempts.findPendingRetry(it.id)?.nextRetryAt ?? []);
  const summary: ChangeSummary = {
    ...{ id, formId, formName, recordTitle, op, createdAt, imageCount, state },
    key: queue.index.findItem(changes[0]?.id)?.key ?? entry.key,
    childCount: changes.filter((change) => change.parent && change.op !== 'none').length,
    failure: findFailure(context, entry),
    nextRetryAt: retryTimes.length > 0 ? Math.min(...retryTimes) : null,
    isBlocked: isBlocked && state === 'queued',
    isEditable: isEditable(context, entry),
    isOutcomeUnknown: changes.some(({ progress }) => progress.isOutcomeUnknown),
    uploadProgress: state === 'sending' ? attempts.uploadProgress : null,
  };
  const previous = previousSummaries.get(entry);
  if (previous && shallow(previous, summary)) return previous;
  previousSummaries.set(entry, summary);
  return summary;
}

/** The unfinished entries and the recent finished ones, oldest first. */
export function summarizeEntries(context: SessionContext): ChangeSummary[] {
  const { recentEntries, unfinishedEntries } = context.queue.index;
  const entries = [...recentEntries, ...unfinishedEntries.values()];
  entries.sort((left, right) => left.sequence - right.sequence);
  const stalledIds = new Set<string>();
  return entries.map((entry) => {
    let isBlocked = false;
    for (const change of entry.changes) {
      if (isDone(change)) continue;
      const state = context.attempts.getState(change);
      const isWaiting =
        stalledIds.size > 0 && getDependencyIds(change).some((id) => stalledIds.has(id));
      if (isWaiting || state === 'failed' || state === 'conflict') stalledIds.add(change.id);
      isBlocked ||= isWaiting;
    }
    return summarizeEntry(context, entry, isBlocked);
  });
}
