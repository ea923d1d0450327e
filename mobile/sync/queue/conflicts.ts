import { findControlByField } from '@rowpad/protocol/findControlByField';
import { getWritableFields, isImageControl } from '@rowpad/protocol/formFields';
import type { FieldValues, FormRecord } from '@rowpad/protocol/record';

import type { Conflict } from '@/models/ChangeSummary';
import { getRecordTitle } from '@/models/recordTitle';

import { filterFields } from '../collections';
import { createId, getTemporaryKeyId } from '../ids';
import type { SessionContext } from '../SessionContext';
import { INITIAL_PROGRESS, isDone, type QueuedChange } from './queueEntry';
import type { QueueItem } from './QueueIndex';
import { applyChange, mergeContent } from './recordContent';
import { findDependents, removeChanges } from './removeChanges';

/** `item`'s change and the later edits of the record that follow from it. */
function listChain({ queue }: SessionContext, { change, key }: QueueItem): QueuedChange[] {
  const chain = new Map([[change.id, change]]);
  for (const { change: other } of queue.index.listRecordItems(change.formId, key)) {
    if (!isDone(other) && chain.has(other.baseVersion.changeId ?? '')) chain.set(other.id, other);
  }
  return [...chain.values()];
}

/** A desktop program may leave the stamp columns alone, which then name an earlier writer. */
function omitStaleStamp(serverRecord: FormRecord, { base }: QueuedChange): FormRecord {
  const isStale =
    serverRecord.updatedAt === base?.updatedAt && serverRecord.updatedBy === base.updatedBy;
  return isStale ? { ...serverRecord, updatedAt: null, updatedBy: null } : serverRecord;
}

export function describeConflict(context: SessionContext, item: QueueItem): Conflict | undefined {
  const { change, entry, key } = item;
  const { outcome } = change.progress;
  if (outcome?.state !== 'conflict') return undefined;
  const chain = listChain(context, item);
  const local = chain.reduce(mergeContent, applyChange(change));
  const form = context.findForm(change.formId);
  const ownOperation = change.op === 'insert' ? 'insert' : 'update';
  return {
    changeId: change.id,
    summaryId: entry.id,
    formId: change.formId,
    key,
    recordTitle: form ? getRecordTitle(form, local) : entry.recordTitle,
    op: chain.some(({ op }) => op === 'delete') ? 'delete' : ownOperation,
    createdAt: entry.createdAt,
    localValues: local.values,
    localLookupTexts: local.lookupTexts,
    changedFields: [...new Set(chain.flatMap(({ values }) => Object.keys(values)))],
    serverRecord: outcome.serverRecord && omitStaleStamp(outcome.serverRecord, change),
  };
}

/** The values that re-create a deleted row. Its stored images survive only if they are cached. */
async function getRecreatedValues(context: SessionContext, { change, key }: QueueItem) {
  const { formId } = change;
  const form = context.findForm(formId);
  if (!form) return change.values;
  const writableFields = getWritableFields(form, context.getForms());
  const values: FieldValues = filterFields(
    applyChange(change).values,
    (field, value) =>
      Object.hasOwn(change.values, field) || (value !== null && writableFields.includes(field)),
  );
  for (const [field, value] of Object.entries(values)) {
    const control = findControlByField(form, field);
    if (!control || !isImageControl(control) || typeof value !== 'string') continue;
    if (context.localImages.getPath(value)) continue;
    const cachedPath = context.cachedImages.findPath({ formId, key, field, value });
    values[field] =
      cachedPath === undefined ? null : await context.localImages.copyImage(cachedPath);
  }
  return values;
}

/**
 * Dropping or adding a column changes the version of every row. No one's edit is at stake if the
 * row has other fields than the user saw, and holds no value that they did not see.
 */
export function isSchemaOnlyConflict({ op, base }: QueuedChange, { values }: FormRecord): boolean {
  if (op !== 'update' || !base) return false;
  const hasOtherFields = Object.keys({ ...base.values, ...values }).some(
    (field) => Object.hasOwn(base.values, field) !== Object.hasOwn(values, field),
  );
  const isSeen = (field: string) => values[field] === (base.values[field] ?? null);
  return hasOtherFields && Object.keys(values).every(isSeen);
}

/** Queues the change again, under a new id, against `serverRecord`; with null, as an insert. */
export async function rebaseChange(
  context: SessionContext,
  item: QueueItem,
  serverRecord: FormRecord | null,
): Promise<void> {
  const { change, entry } = item;
  // If the record's discarded insert was applied after all, its id keeps this one from repeating it.
  const insertId = change.op === 'update' && !serverRecord && getTemporaryKeyId(item.key);
  const replacement: QueuedChange = {
    ...change,
    requestId: insertId || createId(context.services.system),
    baseVersion: { changeId: null, rowVersion: serverRecord?.rowVersion ?? null },
    key: serverRecord?.key ?? item.key,
    childVersions: null,
    progress: { ...INITIAL_PROGRESS },
  };
  if (change.op !== 'delete') replacement.op = serverRecord ? 'update' : 'insert';
  if (replacement.op === 'insert') replacement.values = await getRecreatedValues(context, item);
  if (serverRecord && change.op === 'insert') {
    // Under a new parent the link is a placeholder, and the row already has the real one.
    replacement.values = filterFields(
      change.values,
      (field) => field !== change.parent?.childField,
    );
  }
  if (serverRecord) replacement.base = { ...serverRecord, pending: null };
  const changes = entry.changes.map((other) => (other === change ? replacement : other));
  await context.queue.writeEntry({ ...entry, changes });
}

export async function resolveConflict(
  context: SessionContext,
  changeId: string,
  choice: 'mine' | 'server',
): Promise<void> {
  const item = context.queue.index.findItem(changeId);
  const conflict = item && describeConflict(context, item);
  if (!conflict) return;
  if (choice === 'mine') await rebaseChange(context, item, conflict.serverRecord);
  else await removeChanges(context, findDependents(context, [changeId]));
}
