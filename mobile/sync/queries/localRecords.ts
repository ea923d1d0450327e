import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import type { FormRecord } from '@rowpad/protocol/record';

import type { LocalRecord } from '@/models/LocalRecord';

import { getTemporaryKeyId } from '../ids';
import { getWorstState } from '../queue/AttemptTracker';
import { isDone } from '../queue/queueEntry';
import type { QueueItem } from '../queue/QueueIndex';
import { createBlankRecord, mergeContent } from '../queue/recordContent';
import { resolveVersion } from '../queue/resolveChange';
import type { SessionContext } from '../SessionContext';

/** A row keeps its identity while nothing changes, so that it does not render again. */
const unchangedRecords = new WeakMap<FormRecord, LocalRecord>();

export function resolveKey(context: SessionContext, formId: string, key: string): string {
  const laterKey = context.queue.index.findLaterKey(formId, key);
  if (laterKey === undefined) return key;
  // A real key that a change gave up may belong to another record by now.
  const isReused =
    !getTemporaryKeyId(key) && context.records.getFormCache(formId).findCopy(key)?.record;
  return isReused ? key : laterKey;
}

function getUnchangedRecord(serverRecord: FormRecord): LocalRecord {
  return getOrCreate(unchangedRecords, serverRecord, () => ({ ...serverRecord, pending: null }));
}

/** A saved record shows the state of its whole entry, which includes its children. */
function describePending(
  { attempts, queue }: SessionContext,
  items: QueueItem[],
): LocalRecord['pending'] {
  const changes = items.flatMap(({ change, entry }) => (change.parent ? [change] : entry.changes));
  const state = getWorstState(changes.map((change) => attempts.getState(change)));
  const unfinishedItems = items.filter(({ change }) => !isDone(change));
  const entry = (unfinishedItems.at(-1) ?? items.at(-1))?.entry;
  if (state === 'done' || !entry) return null;
  const pending = { changeId: entry.id, state, createdAt: entry.createdAt };
  const baseVersion = unfinishedItems[0]?.change.baseVersion;
  if (!baseVersion) return { ...pending, isApplied: true };
  return { ...pending, baseRowVersion: resolveVersion(queue.index, baseVersion) };
}

/**
 * The record as the user sees it: the server's row under its pending changes. Null if it does not
 * exist or its delete is on its way.
 */
export function overlayChanges(
  context: SessionContext,
  formId: string,
  key: string,
  serverRecord: FormRecord | null | undefined,
): LocalRecord | null {
  const items = context.queue.index.listRecordItems(formId, key);
  const pending = items.length > 0 ? describePending(context, items) : null;
  if (!pending) return serverRecord ? getUnchangedRecord(serverRecord) : null;

  const changes = items.map(({ change }) => change).filter((change) => !isDone(change));
  const isStalled = pending.state === 'failed' || pending.state === 'conflict';
  if (changes.at(-1)?.op === 'delete' && !isStalled) return null;
  if (!serverRecord && changes.length === 0) return null;
  const base = serverRecord ?? changes[0]?.base ?? createBlankRecord(formId, key);
  return { ...base, key, ...changes.reduce(mergeContent, base), pending };
}

export function overlayRecords(
  context: SessionContext,
  records: readonly FormRecord[],
): LocalRecord[] {
  return records.flatMap(
    (record) => overlayChanges(context, record.formId, record.key, record) ?? [],
  );
}

export function findLocalRecord(context: SessionContext, formId: string, key: string) {
  return overlayChanges(
    context,
    formId,
    key,
    context.records.getFormCache(formId).findCopy(key)?.record,
  );
}

/** Whether the record's insert is unfinished, so that the server has no row under `key`. */
export function isLocalOnly({ queue }: SessionContext, formId: string, key: string): boolean {
  const isUnsentInsert = ({ change }: QueueItem) => change.op === 'insert' && !isDone(change);
  return (
    getTemporaryKeyId(key) !== undefined ||
    queue.index.listRecordItems(formId, key).some(isUnsentInsert)
  );
}

/** Returns `previous` if it has the same content, so that subscribers see no change. */
export function reuseRecord(
  record: LocalRecord,
  previous: LocalRecord | null | undefined,
): LocalRecord {
  if (!previous || previous === record) return record;
  const isEqual =
    previous.rowVersion === record.rowVersion &&
    JSON.stringify(previous) === JSON.stringify(record);
  return isEqual ? previous : record;
}

export function reuseRecords(records: LocalRecord[], previous: LocalRecord[] | null | undefined) {
  if (!previous) return records;
  let previousByKey: Map<string, LocalRecord> | undefined;
  const reused = records.map((record, index) => {
    // A further page leaves every earlier record at its index.
    if (record === previous[index]) return record;
    previousByKey ??= new Map(previous.map((it) => [it.key, it]));
    return reuseRecord(record, previousByKey.get(record.key));
  });
  const isEqual =
    reused.length === previous.length && reused.every((it, index) => it === previous[index]);
  return isEqual ? previous : reused;
}
