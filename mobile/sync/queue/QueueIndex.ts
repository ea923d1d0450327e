import { getOrCreate } from '@rowpad/protocol/getOrCreate';

import { getResult, isDone, isFinished, type QueuedChange, type QueueEntry } from './queueEntry';

const RECENT_ENTRY_COUNT = 20;

export interface QueueItem {
  change: QueuedChange;
  entry: QueueEntry;
  /** The record's key now: the assigned or changed one once an earlier change is done. */
  key: string;
}

/** The queue in memory. No operation's cost depends on the number of other entries. */
export class QueueIndex {
  /** In sequence order. */
  readonly unfinishedEntries = new Map<string, QueueEntry>();
  /** The latest finished entries that wrote something. */
  recentEntries: QueueEntry[] = [];
  private readonly entries = new Map<string, QueueEntry>();
  private readonly items = new Map<string, QueueItem>();
  /** By form id and key: the change ids of unfinished entries, oldest first. */
  private readonly changeIdsByRecord = new Map<string, Map<string, Set<string>>>();
  private readonly laterKeys = new Map<string, string>();

  findEntry(entryId: string | undefined): QueueEntry | undefined {
    return entryId === undefined ? undefined : this.entries.get(entryId);
  }

  findItem(changeId: string | null | undefined): QueueItem | undefined {
    return changeId ? this.items.get(changeId) : undefined;
  }

  /** The latest change of a record within `entry`. */
  findItemInEntry(entry: QueueEntry, formId: string, key: string): QueueItem | undefined {
    const keys = [key, this.findLaterKey(formId, key)];
    return entry.changes
      .filter((change) => change.formId === formId)
      .flatMap((change) => this.items.get(change.id) ?? [])
      .filter((item) => keys.includes(item.key) || keys.includes(item.change.key))
      .at(-1);
  }

  listRecordItems(formId: string, key: string): QueueItem[] {
    const changeIds = this.changeIdsByRecord.get(formId)?.get(key);
    return changeIds ? [...changeIds].flatMap((changeId) => this.items.get(changeId) ?? []) : [];
  }

  listPendingKeys(formId: string): string[] {
    return [...(this.changeIdsByRecord.get(formId)?.keys() ?? [])];
  }

  /** The key that a done change gave to the record that had `key`. */
  findLaterKey(formId: string, key: string): string | undefined {
    return this.laterKeys.get(JSON.stringify([formId, key]));
  }

  /** Adds an entry, or replaces the one with its id and keeps its position. */
  putEntry(entry: QueueEntry): void {
    const isUnfinished = !isFinished(entry);
    const keptIds = new Set(isUnfinished ? entry.changes.map(({ id }) => id) : []);
    const previousChanges = this.entries.get(entry.id)?.changes ?? [];
    for (const { id } of previousChanges) if (!keptIds.has(id)) this.removeItem(id);
    this.entries.set(entry.id, entry);
    for (const change of entry.changes) this.addItem(entry, change, isUnfinished);

    if (isUnfinished) this.unfinishedEntries.set(entry.id, entry);
    else this.finishEntry(entry);
  }

  removeEntry(entryId: string): void {
    for (const { id } of this.entries.get(entryId)?.changes ?? []) this.removeItem(id);
    this.entries.delete(entryId);
    this.unfinishedEntries.delete(entryId);
  }

  /** Moves a record's changes to the key in the result of `item`. */
  applyResultKey({ change, key }: QueueItem): void {
    const resultKey = getResult(change)?.key;
    if (resultKey === undefined) return;
    for (const earlierKey of [change.key, key]) {
      if (earlierKey === resultKey) continue;
      this.laterKeys.set(JSON.stringify([change.formId, earlierKey]), resultKey);
    }
    if (resultKey === key) return;
    for (const item of this.listRecordItems(change.formId, key)) {
      this.removeFromRecord(item);
      item.key = resultKey;
      this.addToRecord(item);
    }
  }

  private finishEntry(entry: QueueEntry): void {
    this.unfinishedEntries.delete(entry.id);
    if (entry.changes.every(({ op }) => op === 'none')) return;
    this.recentEntries = [...this.recentEntries, entry].slice(-RECENT_ENTRY_COUNT);
  }

  private addItem(entry: QueueEntry, change: QueuedChange, isUnfinished: boolean): void {
    const predecessor = this.findItem(change.baseVersion.changeId);
    const key =
      getResult(change)?.key ?? this.items.get(change.id)?.key ?? predecessor?.key ?? change.key;
    const item = { change, entry, key };
    this.items.set(change.id, item);
    if (isUnfinished) this.addToRecord(item);
    if (isDone(change)) this.applyResultKey(item);
  }

  private removeItem(changeId: string): void {
    const item = this.items.get(changeId);
    if (item) this.removeFromRecord(item);
    this.items.delete(changeId);
  }

  private addToRecord({ change, key }: QueueItem): void {
    const records = getOrCreate(
      this.changeIdsByRecord,
      change.formId,
      () => new Map<string, Set<string>>(),
    );
    getOrCreate(records, key, () => new Set<string>()).add(change.id);
  }

  private removeFromRecord({ change, key }: QueueItem): void {
    const records = this.changeIdsByRecord.get(change.formId);
    const changeIds = records?.get(key);
    changeIds?.delete(change.id);
    if (changeIds?.size === 0) records?.delete(key);
  }
}
