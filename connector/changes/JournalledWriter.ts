import { ApiError } from '../http/ApiError';
import { coalesceCalls } from '../records/coalesceCalls';
import type { Source, SourceTransaction } from '../sources/Source';
import { findIntentOutcome, isPermanentRefusal, type IntentOutcome } from './findIntentOutcome';
import type { Intent } from './Intent';
import type { Journal, JournalEntry } from './Journal';

type ChangeIdentity = Pick<JournalEntry, 'changeId' | 'payloadHash'>;

/** Two ids if the change alters the row's key. */
function getRowIds({ table, before, after }: Intent): string[] {
  return [before, after].flatMap((state) => (state ? JSON.stringify([table, state.key]) : []));
}

/** Runs source transactions so that the journal can always tell which of them committed. */
export class JournalledWriter {
  private readonly source: Source;
  private readonly journal: Journal;
  /** Open entries whose transaction has ended, by a restart or a failed COMMIT. */
  private readonly unresolvedEntries: Set<JournalEntry>;
  /** By row id, a promise that resolves once the outcome of the running COMMIT is recorded. */
  private readonly commitsByRowId = new Map<string, Promise<void>>();
  /** Must precede a write, which could otherwise destroy the evidence of an earlier outcome. */
  readonly resolveIntents = coalesceCalls(() => this.resolveEntries());

  constructor(source: Source, journal: Journal) {
    this.source = source;
    this.journal = journal;
    this.unresolvedEntries = new Set(journal.listOpenEntries());
  }

  get hasUnresolvedIntents(): boolean {
    return this.unresolvedEntries.size > 0;
  }

  /** Runs `work` in a transaction, and makes the intent that it returns durable before COMMIT. */
  async runTransaction<Result extends { intent: Intent }>(
    identity: ChangeIdentity,
    work: (transaction: SourceTransaction) => Promise<Result>,
  ): Promise<Result> {
    let entry: JournalEntry | undefined;
    let outcome: IntentOutcome = 'pending';
    let releaseRows: (() => void) | undefined;
    try {
      const committedResult = await this.source.runTransaction(async (transaction) => {
        const result = await work(transaction);
        releaseRows = await this.claimRows(getRowIds(result.intent));
        entry = { ...identity, state: 'open', intent: result.intent };
        await this.journal.openEntry(entry);
        return result;
      });
      outcome = 'applied';
      return committedResult;
    } catch (error) {
      // A deferred constraint refuses the COMMIT itself, which has then certainly failed.
      if (isPermanentRefusal(error)) outcome = 'not_applied';
      throw error;
    } finally {
      try {
        if (entry) await this.recordOutcome(entry, outcome);
      } finally {
        releaseRows?.();
      }
    }
  }

  /**
   * This transaction may have been waiting for the row while another one's COMMIT failed. SQLite
   * then even reuses the rowid, so this row would be taken for the other's insert.
   */
  private async claimRows(rowIds: string[]): Promise<() => void> {
    for (const rowId of rowIds) await this.commitsByRowId.get(rowId);
    for (const { intent } of this.unresolvedEntries) {
      if (!getRowIds(intent).some((rowId) => rowIds.includes(rowId))) continue;
      const message = 'the outcome of an earlier write to this row is not yet known';
      throw new ApiError('source_unavailable', message);
    }
    let resolveCommit: () => void;
    const commit = new Promise<void>((resolve) => (resolveCommit = resolve));
    for (const rowId of rowIds) this.commitsByRowId.set(rowId, commit);
    return () => {
      for (const rowId of rowIds) this.commitsByRowId.delete(rowId);
      resolveCommit();
    };
  }

  private async resolveEntries(): Promise<void> {
    for (const entry of [...this.unresolvedEntries]) {
      await this.recordOutcome(entry, await findIntentOutcome(this.source, entry.intent));
    }
  }

  /** The entry stays unresolved if its outcome is pending, or if the journal cannot be written. */
  private async recordOutcome(entry: JournalEntry, outcome: IntentOutcome): Promise<void> {
    let isResolved = false;
    try {
      if (outcome === 'pending') return;
      if (outcome === 'applied') await this.journal.markApplied(entry);
      else if (outcome === 'uncertain') await this.journal.markUncertain(entry);
      else await this.journal.deleteEntry(entry);
      isResolved = true;
    } finally {
      if (isResolved) this.unresolvedEntries.delete(entry);
      else this.unresolvedEntries.add(entry);
    }
  }
}
