import { ApiError } from '../http/ApiError';
import { coalesceCalls } from '../records/coalesceCalls';
import type { Source, SourceTransaction } from '../sources/Source';
import { SourceError } from '../sources/SourceError';
import { findIntentOutcome } from './findIntentOutcome';
import type { Intent } from './Intent';
import type { Journal, JournalEntry } from './Journal';

type ChangeIdentity = Pick<JournalEntry, 'changeId' | 'payloadHash'>;

function isSameRow(left: Intent, right: Intent): boolean {
  if (left.table !== right.table) return false;
  const getKeys = ({ before, after }: Intent) =>
    [before, after].flatMap((state) => (state ? JSON.stringify(state.key) : []));
  const rightKeys = getKeys(right);
  return getKeys(left).some((key) => rightKeys.includes(key));
}

/** A deferred constraint is checked at COMMIT, which has then certainly failed. */
function isCertainRollback(error: unknown): boolean {
  return error instanceof SourceError && error.code !== 'source_unavailable';
}

/** Runs source transactions so that the journal can always tell which of them committed. */
export class JournalledWriter {
  private readonly source: Source;
  private readonly journal: Journal;
  /** Open entries whose transaction has ended, by a restart or a failed COMMIT. */
  private readonly unresolvedEntries: Set<JournalEntry>;
  /** Open entries whose transaction is running, each with a promise of its end. */
  private readonly committingEntries = new Map<JournalEntry, Promise<unknown>>();
  private readonly resolveEntriesOnce = coalesceCalls(() => this.resolveEntries());

  constructor(source: Source, journal: Journal) {
    this.source = source;
    this.journal = journal;
    this.unresolvedEntries = new Set(journal.listOpenEntries());
  }

  get hasUnresolvedIntents(): boolean {
    return this.unresolvedEntries.size > 0;
  }

  /** Must precede a write, which could otherwise destroy the evidence of an earlier outcome. */
  async resolveIntents(): Promise<void> {
    if (this.hasUnresolvedIntents) await this.resolveEntriesOnce();
  }

  /** Runs `work` in a transaction, and makes the intent that it returns durable before COMMIT. */
  runTransaction<Result extends { intent: Intent }>(
    identity: ChangeIdentity,
    work: (transaction: SourceTransaction) => Promise<Result>,
  ): Promise<Result> {
    let entry: JournalEntry | undefined;
    const commitResult = this.source.runTransaction(async (transaction) => {
      const result = await work(transaction);
      await this.waitForEarlierIntents(result.intent);
      entry = { ...identity, state: 'open', intent: result.intent };
      this.committingEntries.set(entry, journalResult);
      await this.journal.openEntry(entry);
      return result;
    });
    const journalResult: Promise<Result> = this.recordOutcome(commitResult, () => entry);
    return journalResult;
  }

  private async recordOutcome<Result>(
    commitResult: Promise<Result>,
    getEntry: () => JournalEntry | undefined,
  ): Promise<Result> {
    const [outcome] = await Promise.allSettled([commitResult]);
    const entry = getEntry();
    if (entry) {
      this.committingEntries.delete(entry);
      this.unresolvedEntries.add(entry);
      if (outcome.status === 'fulfilled') this.closeEntry(entry, 'applied');
      else if (isCertainRollback(outcome.reason)) this.closeEntry(entry, 'not_applied');
    }
    return commitResult;
  }

  /**
   * This transaction may have been waiting for the row while another one's COMMIT failed. SQLite
   * then even reuses the rowid, so this row would be taken for the other's insert.
   */
  private async waitForEarlierIntents(intent: Intent): Promise<void> {
    for (const [entry, journalResult] of [...this.committingEntries]) {
      if (isSameRow(entry.intent, intent)) await Promise.allSettled([journalResult]);
    }
    if ([...this.unresolvedEntries].some((entry) => isSameRow(entry.intent, intent))) {
      const message = 'the outcome of an earlier write to this row is not yet known';
      throw new ApiError('source_unavailable', message);
    }
  }

  private async resolveEntries(): Promise<void> {
    for (const entry of [...this.unresolvedEntries]) {
      const outcome = await findIntentOutcome(this.source, entry.intent);
      if (outcome !== 'in_progress') this.closeEntry(entry, outcome);
    }
  }

  private closeEntry(entry: JournalEntry, outcome: 'applied' | 'not_applied' | 'uncertain'): void {
    if (outcome === 'applied') this.journal.markApplied(entry);
    else if (outcome === 'uncertain') this.journal.markUncertain(entry);
    else this.journal.deleteEntry(entry);
    this.unresolvedEntries.delete(entry);
  }
}
