import type { ChangeOperation } from '@rowpad/protocol/api';

import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';
import { getRecordTitle } from '@/models/recordTitle';

import { ignoreFailure } from '../async/ignoreFailure';
import { getTimestamp } from '../ConnectionScope';
import { createId } from '../ids';
import type { SessionContext } from '../SessionContext';
import type { ChangeCommands, RecordDetail, SaveOptions, SaveOutcome } from '../types';
import { buildChanges, getVersionReference } from './buildChanges';
import { listLocalImages } from './changeImages';
import { findDependents, removeChanges } from './removeChanges';
import { isFinished, type QueuedChange, type QueueEntry } from './queueEntry';
import { EMPTY_CONTENT, mergeContent } from './recordContent';
import type { Sender } from './Sender';
import { findFailure } from './summarizeEntry';
import { supersedeLaterValues } from './supersedeLaterValues';

/** An equal Save within this time is the second of two taps, even if the first is done. */
const REPEATED_SAVE_WINDOW_MS = 2_000;
/** Behind more entries than this, a Save reports `queued` without waiting for its turn. */
const MAX_AWAITED_BACKLOG = 10;

interface LastSave {
  input: string;
  draftId: string | undefined;
  entryId: string;
  uptimeMs: number;
}

function createEntry(
  context: SessionContext,
  edit: RecordEdit,
  changes: QueuedChange[],
): QueueEntry {
  const { formId, key, base } = edit;
  const form = context.findForm(formId);
  const op: ChangeOperation = edit.isDeleted ? 'delete' : base ? 'update' : 'insert';
  return {
    id: changes[0]?.id ?? createId(context.services.system),
    sequence: context.queue.getNextSequence(),
    revision: 0,
    createdAt: getTimestamp(context.services.clock),
    formId,
    formName: form?.name ?? formId,
    key,
    recordTitle: form ? getRecordTitle(form, mergeContent(base ?? EMPTY_CONTENT, edit)) : '',
    op,
    imageCount: changes.flatMap((change) => listLocalImages(context, change)).length,
    changes,
  };
}

function getOutcome(context: SessionContext, entryId: string): SaveOutcome {
  const entry = context.queue.index.findEntry(entryId);
  if (!entry || isFinished(entry)) return { state: 'done' };
  const states = entry.changes.map(({ progress }) => progress.outcome?.state);
  if (states.includes('conflict')) return { state: 'conflict' };
  const failure = states.includes('failed') && findFailure(context, entry);
  if (failure) return { state: 'failed', failure };
  return { state: 'queued', reason: context.channel.getPauseReason() };
}

export function createSaveCommands(
  context: SessionContext,
  sender: Sender,
): Pick<ChangeCommands, 'saveRecord' | 'deleteRecord'> {
  const { queue, drafts, channel, attempts, services } = context;
  let lastSave: LastSave | undefined;

  async function sendEntry(entryId: string): Promise<SaveOutcome> {
    sender.addEntry(entryId);
    if (channel.hasNetwork() && !sender.canSend()) {
      // The licence may be active by now, or the connector back; either restarts the queue.
      const statusCheck = channel.checkStatus();
      if (!channel.isOffline()) await statusCheck;
    }
    const isAwaited = !channel.isOffline() && sender.getBacklogCount() <= MAX_AWAITED_BACKLOG;
    if (isAwaited) await sender.waitForEntry(entryId);
    return getOutcome(context, entryId);
  }

  function findRepeatedEntryId(input: string, options: SaveOptions): string | undefined {
    const entry = queue.index.findEntry(lastSave?.entryId);
    if (!entry || lastSave?.input !== input) return undefined;
    if (options.replacesChangeId && findFailure(context, entry)) return undefined;
    const isRecent = services.clock.getUptime() - lastSave.uptimeMs < REPEATED_SAVE_WINDOW_MS;
    return isRecent || !isFinished(entry) ? entry.id : undefined;
  }

  function buildEntry(edit: RecordEdit, { draftId, replacesChangeId }: SaveOptions): QueueEntry {
    const namedEntry = queue.index.findEntry(replacesChangeId);
    const replacedEntry = namedEntry && !isFinished(namedEntry) ? namedEntry : undefined;
    const lastEntry = queue.index.findEntry(lastSave?.entryId);
    const isSameInput =
      (draftId !== undefined && draftId === lastSave?.draftId) ||
      (edit.base === null && edit.key === lastEntry?.key);
    const earlierEntry = namedEntry ?? (isSameInput ? lastEntry : undefined);
    const entry = createEntry(
      context,
      edit,
      buildChanges(context, edit, { replacedEntry, earlierEntry }),
    );
    if (!replacedEntry) return entry;
    const { id, sequence, createdAt, op } = replacedEntry;
    return { ...entry, id, sequence, createdAt, op };
  }

  async function storeEdit(edit: RecordEdit, options: SaveOptions): Promise<string> {
    const { draftId } = options;
    const input = JSON.stringify([edit, options]);
    const repeatedEntryId = findRepeatedEntryId(input, options);
    if (repeatedEntryId !== undefined) return repeatedEntryId;
    const draftWriteId = draftId === undefined ? null : await drafts.getWriteId(draftId);
    const entry = { ...buildEntry(edit, options), draftWriteId: draftWriteId ?? undefined };
    const refusedEntry = queue.index.findEntry(entry.id);
    await queue.writeEntry(entry);
    if (refusedEntry) await supersedeLaterValues(context, refusedEntry, entry);
    attempts.clearRetries(entry.changes.map(({ id }) => id));
    lastSave = { input, draftId, entryId: entry.id, uptimeMs: services.clock.getUptime() };
    return entry.id;
  }

  /** A record that never left the device is withdrawn with its changes. Returns whether it was. */
  async function withdrawInsert({ formId, key }: LocalRecord): Promise<boolean> {
    const [first] = queue.index.listRecordItems(formId, key);
    const isUnsentInsert = first?.change.op === 'insert' && first.change.base === null;
    if (!isUnsentInsert || !attempts.isUnsent(first.change)) return false;
    await removeChanges(context, findDependents(context, [first.change.id]));
    void sender.resume();
    return true;
  }

  async function storeDelete(record: LocalRecord, children: RecordDetail['children']) {
    if (await withdrawInsert(record)) return createId(services.system);
    const { formId, key } = record;
    const edit = { formId, key, base: record, ...EMPTY_CONTENT, isDeleted: true, children: {} };
    const childVersions = Object.fromEntries(
      Object.entries(children).map(([subFormId, rows]) => [
        subFormId,
        (rows ?? []).map((row) => getVersionReference(queue.index, row)),
      ]),
    );
    const options = { replacedEntry: undefined, earlierEntry: undefined };
    const changes = buildChanges(context, edit, options).map((change) => ({
      ...change,
      childVersions,
    }));
    const entry = createEntry(context, edit, changes);
    await queue.writeEntry(entry);
    return entry.id;
  }

  return {
    async saveRecord(edit, options = {}) {
      const changeId = await queue.mutex.run(() => storeEdit(edit, options));
      const outcome = sendEntry(changeId);
      if (options.draftId !== undefined) await ignoreFailure(drafts.discardDraft(options.draftId));
      return { changeId, outcome };
    },
    async deleteRecord(record, children) {
      const changeId = await queue.mutex.run(() => storeDelete(record, children));
      return { changeId, outcome: sendEntry(changeId) };
    },
  };
}
