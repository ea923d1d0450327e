import { getWritableFields } from '@rowpad/protocol/formFields';

import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';

import { filterFields } from '../collections';
import type { SessionContext } from '../SessionContext';
import { getResult, type QueuedChange, type QueueEntry } from './queueEntry';
import { applyChange, EMPTY_CONTENT } from './recordContent';

/** The record after a change that is done or may be. */
function getSentRecord(change: QueuedChange, entry: QueueEntry): LocalRecord {
  const record = applyChange(change);
  const result = getResult(change);
  if (!result) {
    return {
      ...record,
      pending: { changeId: entry.id, state: 'queued', createdAt: entry.createdAt },
    };
  }
  const { key, rowVersion, linkValues } = result;
  return { ...record, key, rowVersion, values: { ...record.values, ...linkValues }, pending: null };
}

/** The record before an unsent change, with the version that the change is based on. */
function getUnsentBase({ queue }: SessionContext, change: QueuedChange): LocalRecord | null {
  const { op, base, baseVersion } = change;
  if (op === 'insert' || !base) return null;
  const entry = queue.index.findItem(baseVersion.changeId)?.entry;
  const pending = entry && {
    changeId: entry.id,
    state: 'queued' as const,
    createdAt: entry.createdAt,
  };
  return { ...base, rowVersion: baseVersion.rowVersion, pending: pending ?? null };
}

/** Values for fields that the form no longer writes are left out: they would be refused again. */
function createOwnEdit(context: SessionContext, change: QueuedChange, entry: QueueEntry) {
  const { formId } = change;
  if (!context.attempts.isUnsent(change)) {
    const base = getSentRecord(change, entry);
    return { formId, key: base.key, base, ...EMPTY_CONTENT, isDeleted: false };
  }
  const form = context.findForm(formId);
  const writableFields = form ? getWritableFields(form, context.getForms()) : [];
  return {
    formId,
    key: change.key,
    base: getUnsentBase(context, change),
    values: filterFields(change.values, (field) => writableFields.includes(field)),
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
