import type { SessionContext } from '../SessionContext';
import { INITIAL_PROGRESS, isDone, type QueuedChange, type QueueEntry } from './queueEntry';

/**
 * `changeIds` and the unfinished changes that cannot stand without them: later edits of the same
 * record, and the children of a record that would not exist.
 */
export function findDependents({ queue }: SessionContext, changeIds: string[]): Set<string> {
  const foundIds = new Set(changeIds);
  const absentParentIds = new Set<string>();
  for (const entry of queue.index.unfinishedEntries.values()) {
    for (const change of entry.changes) {
      const { id, op, baseVersion, parent, progress } = change;
      const predecessorId = baseVersion.changeId ?? '';
      const isDependent =
        foundIds.has(predecessorId) || absentParentIds.has(parent?.changeId ?? '');
      if (isDependent && !isDone(change)) foundIds.add(id);
      const isAbsent =
        progress.outcome?.state === 'conflict'
          ? progress.outcome.serverRecord === null
          : op === 'insert' || absentParentIds.has(predecessorId);
      if (foundIds.has(id) && isAbsent) absentParentIds.add(id);
    }
  }
  return foundIds;
}

/** A removed parent stays as a link for its remaining children, and sends nothing. */
function convertToLink(change: QueuedChange): QueuedChange {
  const { op, progress } = change;
  const link = { ...change, op: 'none' as const, values: {}, lookupTexts: {} };
  const serverRecord = progress.outcome?.state === 'conflict' && progress.outcome.serverRecord;
  if (op !== 'insert' || !serverRecord) return { ...link, progress: { ...INITIAL_PROGRESS } };
  return {
    ...link,
    key: serverRecord.key,
    base: { ...serverRecord, pending: null },
    baseVersion: { changeId: null, rowVersion: serverRecord.rowVersion },
    progress: { ...INITIAL_PROGRESS },
  };
}

function getRemainingChanges(entry: QueueEntry, removedIds: Set<string>): QueuedChange[] {
  const parentIds = new Set<string | undefined>();
  return entry.changes.reduceRight<QueuedChange[]>((remaining, change) => {
    const isRemoved = removedIds.has(change.id);
    if (isRemoved && !parentIds.has(change.id)) return remaining;
    parentIds.add(change.parent?.changeId);
    return [isRemoved ? convertToLink(change) : change, ...remaining];
  }, []);
}

/** Latest entry first, so that an interruption leaves no change without its predecessor. */
export async function removeChanges(
  context: SessionContext,
  removedIds: Set<string>,
): Promise<void> {
  const { queue, attempts } = context;
  const entries = [...queue.index.unfinishedEntries.values()].filter(({ changes }) =>
    changes.some(({ id }) => removedIds.has(id)),
  );
  for (const entry of entries.reverse()) {
    const changes = getRemainingChanges(entry, removedIds);
    if (changes.length > 0) await queue.writeEntry({ ...entry, changes });
    else await queue.removeEntry(entry);
  }
  attempts.clearRetries([...removedIds]);
}
