import { Emitter } from '../async/Emitter';
import { ignoreFailure } from '../async/ignoreFailure';
import { Semaphore } from '../async/Semaphore';
import type { ConnectionScope } from '../ConnectionScope';
import type { LocalImageStore } from '../LocalImageStore';
import {
  compactEntry,
  ENTRY_FORMAT,
  getDependencyIds,
  isDone,
  isFinished,
  PROGRESS_FORMAT,
  type ChangeProgress,
  type QueuedChange,
  type QueueEntry,
} from './queueEntry';
import { QueueIndex, type QueueItem } from './QueueIndex';

/** The persisted queue of one connection. Hold `mutex` from reading an entry until its write. */
export class ChangeQueue {
  readonly index = new QueueIndex();
  /** An entry's id if no other entry's state has changed, or else null. */
  readonly updates = new Emitter<string | null>();
  readonly mutex = new Semaphore();
  unreadableCount = 0;
  private readonly entryDocuments;
  private readonly progressDocuments;
  private readonly storedProgressIds = new Set<string>();
  private lastSequence = 0;

  constructor(
    scope: ConnectionScope,
    private readonly images: LocalImageStore,
  ) {
    this.entryDocuments = scope.openCollection(ENTRY_FORMAT);
    this.progressDocuments = scope.openCollection(PROGRESS_FORMAT);
  }

  /** Returns every readable entry. */
  async load(): Promise<QueueEntry[]> {
    const { documents, unreadableIds } = await this.entryDocuments.read();
    const progress = await this.progressDocuments.read();
    const entries = [...documents.values()].sort((left, right) => left.sequence - right.sequence);
    this.unreadableCount = unreadableIds.length;
    for (const id of this.progressDocuments.listIds()) this.storedProgressIds.add(id);
    for (const entry of entries) {
      for (const change of entry.changes) {
        const stored = progress.documents.get(change.id);
        if (stored?.entryRevision === entry.revision) change.progress = stored.progress;
        if (!stored && this.storedProgressIds.has(change.id))
          change.progress.isOutcomeUnknown = true;
      }
      this.indexEntry(entry);
    }
    return entries;
  }

  /**
   * Removes finished entries that nothing refers to, except the recent ones. For launch only,
   * because an open editor's base may refer to any of them.
   */
  async pruneEntries(entries: QueueEntry[], referencedEntryIds: string[]): Promise<void> {
    const { index } = this;
    const dependencyIds = [...index.unfinishedEntries.values()]
      .flatMap(({ changes }) => changes)
      .flatMap(getDependencyIds);
    const keptIds = new Set([
      ...referencedEntryIds,
      ...index.unfinishedEntries.keys(),
      ...index.recentEntries.map(({ id }) => id),
      ...dependencyIds.map((changeId) => index.findItem(changeId)?.entry.id),
    ]);
    const prunedIds = entries.map(({ id }) => id).filter((id) => !keptIds.has(id));
    await this.entryDocuments.remove(prunedIds);
    for (const id of prunedIds) index.removeEntry(id);
    await this.removeProgress([...this.storedProgressIds].filter((id) => !index.findItem(id)));
  }

  getNextSequence(): number {
    return this.lastSequence + 1;
  }

  /** Stores, then publishes. Rejects, and changes nothing, if it cannot store. */
  async writeEntry(content: QueueEntry): Promise<void> {
    const previous = this.index.findEntry(content.id);
    const entry = {
      ...(isFinished(content) ? compactEntry(content) : content),
      revision: (previous?.revision ?? 0) + 1,
    };
    await this.entryDocuments.write(entry.id, entry);
    this.indexEntry(entry);
    this.updates.emit(previous ? null : entry.id);
    await this.cleanUpAfter(previous, isFinished(entry));
  }

  async removeEntry(entry: QueueEntry): Promise<void> {
    await this.entryDocuments.remove([entry.id]);
    this.index.removeEntry(entry.id);
    this.updates.emit(null);
    await this.cleanUpAfter(entry, true);
  }

  /**
   * Publishes, then stores. A full disk does not stop the sender: a change whose progress is lost
   * is sent again after a restart, and the connector answers from its journal.
   */
  async setProgress(item: QueueItem, progress: ChangeProgress): Promise<void> {
    const { change, entry } = item;
    change.progress = progress;
    if (isDone(change)) this.index.applyResultKey(item);
    if (isDone(change) && isFinished(entry)) return this.finishEntry(entry);
    this.updates.emit(progress.outcome && !isDone(change) ? null : entry.id);
    this.storedProgressIds.add(change.id);
    await ignoreFailure(
      this.progressDocuments.write(change.id, { entryRevision: entry.revision, progress }),
    );
  }

  /** The dependency that `change` still waits for, if any. */
  findUnfinishedDependency(change: QueuedChange): QueueItem | undefined {
    return getDependencyIds(change)
      .map((changeId) => this.index.findItem(changeId))
      .find((item) => item && !isDone(item.change));
  }

  private async finishEntry(entry: QueueEntry): Promise<void> {
    const finishedEntry = { ...compactEntry(entry), revision: entry.revision + 1 };
    this.indexEntry(finishedEntry);
    this.updates.emit(entry.id);
    const write = this.entryDocuments.write(entry.id, finishedEntry);
    await ignoreFailure(write.then(() => this.cleanUpAfter(entry, true)));
  }

  private indexEntry(entry: QueueEntry): void {
    this.index.putEntry(entry);
    this.lastSequence = Math.max(this.lastSequence, entry.sequence);
    const values = entry.changes.flatMap(({ values: changedValues, base }) => [
      ...Object.values(changedValues),
      ...Object.values(base?.values ?? {}),
    ]);
    this.images.retainImages(`entry/${entry.id}`, values);
  }

  private async cleanUpAfter(entry: QueueEntry | undefined, isClosed: boolean): Promise<void> {
    if (!entry) return;
    await this.removeProgress(entry.changes.map(({ id }) => id));
    if (isClosed) await this.images.releaseImages(`entry/${entry.id}`);
  }

  private removeProgress(changeIds: string[]): Promise<void> {
    const storedIds = changeIds.filter((id) => this.storedProgressIds.delete(id));
    return ignoreFailure(this.progressDocuments.remove(storedIds));
  }
}
