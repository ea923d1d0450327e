import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ChangeSummary, Conflict } from '@/models/ChangeSummary';

import type { SessionContext } from '../SessionContext';
import type { QueueState } from '../types';
import { describeConflict } from './conflicts';
import { getDependencyIds, isDone, type QueueEntry } from './queueEntry';
import type { Sender } from './Sender';
import { getEntryKey, summarizeEntry } from './summarizeEntry';

const NO_CONFLICTS: Conflict[] = [];

/**
 * The queue as screens read it. An update costs the same in a queue of any length: the lists are
 * put together when first read, and only the updated entries are summarized again.
 */
export class QueueView {
  readonly store: StoreApi<QueueState>;
  private readonly summaries = new WeakMap<QueueEntry, ChangeSummary>();
  private readonly currentEntryIds = new Set<string>();
  /** The changes that failed or are in conflict, and those that wait for one of them. */
  private readonly stalledChangeIds = new Set<string>();

  constructor(
    private readonly context: SessionContext,
    private readonly sender: Sender,
  ) {
    this.store = createStore(() => this.createState());
  }

  /** With null, any entry may have changed. */
  handleUpdate(entryId: string | null): void {
    if (entryId === null) {
      this.currentEntryIds.clear();
      this.stalledChangeIds.clear();
    } else {
      this.currentEntryIds.delete(entryId);
    }
    this.publishState();
  }

  publishState(): void {
    this.store.setState(this.createState(), true);
  }

  private createState(): QueueState {
    const { queue, drafts, channel } = this.context;
    let changes: ChangeSummary[] | undefined;
    let conflicts: Conflict[] | undefined;
    const getChanges = () =>
      (changes ??= this.listEntries().map((entry) => this.getSummary(entry)));
    const getConflicts = () => (conflicts ??= this.listConflicts(getChanges()));
    return {
      get changes() {
        return getChanges();
      },
      get conflicts() {
        return getConflicts();
      },
      unsentCount: queue.index.unfinishedEntries.size,
      progress: this.sender.getProgress(),
      pauseReason: channel.getPauseReason(),
      unreadableCount: queue.unreadableCount + drafts.unreadableCount,
    };
  }

  /** The unfinished entries and the recent finished ones, oldest first. */
  private listEntries(): QueueEntry[] {
    const { recentEntries, unfinishedEntries } = this.context.queue.index;
    const entries = [...unfinishedEntries.values()];
    for (const entry of recentEntries) {
      const index = entries.findIndex(({ sequence }) => sequence > entry.sequence);
      entries.splice(index < 0 ? entries.length : index, 0, entry);
    }
    return entries;
  }

  /** An unchanged summary keeps its identity, so that its row does not render again. */
  private getSummary(entry: QueueEntry): ChangeSummary {
    const previous = this.summaries.get(entry);
    const isCurrent =
      this.currentEntryIds.has(entry.id) && previous?.key === getEntryKey(this.context, entry);
    if (previous && isCurrent) return previous;
    const summary = summarizeEntry(this.context, entry, this.updateStalledChanges(entry));
    this.currentEntryIds.add(entry.id);
    if (previous && shallow(previous, summary)) return previous;
    this.summaries.set(entry, summary);
    return summary;
  }

  /** Returns whether a change of `entry` waits for a stalled one. */
  private updateStalledChanges({ changes }: QueueEntry): boolean {
    let isBlocked = false;
    for (const change of changes.filter((it) => !isDone(it))) {
      const state = this.context.attempts.getState(change);
      const isWaiting = getDependencyIds(change).some((id) => this.stalledChangeIds.has(id));
      if (isWaiting || state === 'failed' || state === 'conflict')
        this.stalledChangeIds.add(change.id);
      isBlocked ||= isWaiting;
    }
    return isBlocked;
  }

  private listConflicts(summaries: ChangeSummary[]): Conflict[] {
    const { index } = this.context.queue;
    const conflicts = summaries
      .filter(({ state }) => state === 'conflict')
      .flatMap(({ id }) => index.findEntry(id)?.changes ?? [])
      .flatMap(({ id }) => index.findItem(id) ?? [])
      .flatMap((item) => describeConflict(this.context, item) ?? []);
    return conflicts.length > 0 ? conflicts : NO_CONFLICTS;
  }
}
