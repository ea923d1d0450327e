import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';

import type { SessionContext } from '../SessionContext';
import { getResult, type QueuedChange, type QueueEntry } from './queueEntry';
import { applyChange, EMPTY_CONTENT } from './recordContent';

/** `record` as the base of an edit that follows a change in `entry`, or else `baseRowVersion`. */
function markPending(
  record: LocalRecord,
  entry: QueueEntry | undefined,
  baseRowVersion: string | null,
): LocalRecord {
  if (!entry) return { ...record, rowVersion: baseRowVersion, pending: null };
  const { id: changeId, createdAt } = entry;
  return { ...record, pending: { changeId, state: 'queued', createdAt, baseRowVersion } };
}

/** The record after a change that is done or may be. */
function getSentRecord(change: QueuedChange, entry: QueueEntry): LocalRecord {
  const record = applyChange(change);
  const result = getResult(change);
  if (!result) return markPending(record, entry, change.baseVersion.rowVersion);
  const { key, rowVersion, linkValues } = result;
  return { ...record, key, rowVersion, values: { ...record.values, ...linkValues }, pending: null };
}

/** The record before an unsent change, with the version that the change is based on. */
function getUnsentBase({ queue }: SessionContext, change: QueuedChange): LocalRecord | null {
  const { op, base, baseVersion } = change;
  if (op === 'insert' || !base) return null;
  return markPending(
    base,
    queue.index.findItem(baseVersion.changeId)?.entry,
    baseVersion.rowVersion,
  );
}

function createOwnEdit(context: SessionContext, change: QueuedChange, entry: QueueEntry) {
  const { formId } = change;
  if (!context.attempts.isUnsent(change)) {
    const base = getSentRecord(change, entry);
    return { formId, key: base.key, base, ...EMPTY_CONTENT, isDeleted: false };
  }

  return {
    formId,
    key: change.key,
    base: getUnsentBase(context, change),
    values: { ...change.values },
    lookupTexts: change.lookupTexts,
    isDeleted: change.op === 'delete',
  };
}

/** The entry's unsent changes as an edit, based on the records as its sent changes left them. */
export function getEditOfEntry(context: SessionContext, entry: QueueEntry): RecordEdit | undefined {
  const { index } = context.queue;
  // A corrected entry may hold a sent and an unsent change of one record.
  const findLatestChange = (changeId: string | undefined) => {
    const item = index.findItem(changeId);
    return item && index.findItemInEntry(entry, item.change.formId, item.key)?.change;
  };
  const latestChanges = entry.changes.filter((change) => findLatestChange(change.id) === change);
  const parents = new Map(latestChanges.map((it) => [it, findLatestChange(it.parent?.changeId)]));

  function createEdit(change: QueuedChange): RecordEdit {
    const children: RecordEdit['children'] = {};
    for (const child of latestChanges) {
      if (!child.parent || parents.get(child) !== change) continue;
      const childEdit = createEdit(child);
      const hasUnsentPart =
        context.attempts.isUnsent(child) || Object.keys(childEdit.children).length > 0;
      if (hasUnsentPart) (children[child.parent.subFormId] ??= []).push(childEdit);
    }
    return { ...createOwnEdit(context, change, entry), children };
  }

  const root = latestChanges.find(({ parent }) => parent === null);
  return root && createEdit(root);
}
