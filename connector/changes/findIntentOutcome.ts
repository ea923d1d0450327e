import type { RowSelection, Source, SourceTransaction } from '../sources/Source';
import { SourceError } from '../sources/SourceError';
import type { Intent, RowState } from './Intent';

/** `pending` can still be determined later; `uncertain` never can. */
export type IntentOutcome = 'applied' | 'not_applied' | 'uncertain' | 'pending';

const OUTCOME_BY_TRANSACTION_OUTCOME = {
  committed: 'applied',
  aborted: 'not_applied',
  in_progress: 'pending',
} as const;

/** The source answered and refused, as opposed to being unreachable, locked or busy. */
export function isPermanentRefusal(error: unknown): boolean {
  return error instanceof SourceError && error.code !== 'source_unavailable';
}

/** Locking waits for a COMMIT that the database may still be carrying out. */
async function compareRowVersions(
  transaction: SourceTransaction,
  { table, keyColumns, before, after }: Intent,
): Promise<IntentOutcome> {
  const selection: RowSelection = { table, keyColumns, columns: keyColumns, lookups: [] };
  async function readVersion({ key }: RowState) {
    const [row] = await transaction.lockRows(selection, { key, limit: 1 });
    return row?.rowVersion;
  }

  if (after) {
    const version = await readVersion(after);
    if (version === after.rowVersion) return 'applied';
    if (!before) return version === undefined ? 'not_applied' : 'uncertain';
  }
  // A delete that found no row had nothing to commit.
  if (!before) return 'applied';
  const version = await readVersion(before);
  if (version === before.rowVersion) return 'not_applied';
  return !after && version === undefined ? 'applied' : 'uncertain';
}

/** Whether the transaction of `intent` committed. Rejects while the source is unavailable. */
export async function findIntentOutcome(source: Source, intent: Intent): Promise<IntentOutcome> {
  try {
    if (intent.transactionId !== null) {
      const outcome = await source.getTransactionOutcome(intent.transactionId);
      if (outcome !== 'unknown') return OUTCOME_BY_TRANSACTION_OUTCOME[outcome];
    }
    return await source.runTransaction((transaction) => compareRowVersions(transaction, intent));
  } catch (error) {
    // The intent of a dropped table, for example, must not block all writes.
    if (isPermanentRefusal(error)) return 'uncertain';
    throw error;
  }
}
