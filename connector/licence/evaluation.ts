import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { StateDatabase } from '../state/openStateDatabase';

const EVALUATION_DAY_COUNT = 10;
const EVALUATION_DURATION_MS = EVALUATION_DAY_COUNT * millisecondsInDay;
const SAVE_INTERVAL_MS = millisecondsInMinute;

interface Evaluation {
  startedAt: number;
  elapsedMs: number;
  lastObservedAt: number;
  maxObservedAt: number;
}

export interface EvaluationStatus {
  endsAt: string;
  remainingMs: number;
}

/** Does nothing if the evaluation has already started. */
export function startEvaluation(state: StateDatabase, now: Date): void {
  state
    .prepare('INSERT OR IGNORE INTO evaluation VALUES (1, :now, 0, :now, :now)')
    .run({ now: now.getTime() });
}

/**
 * Elapsed time is the sum of the clock's forward steps, so it keeps growing while the clock is set
 * back. A step past `maxObservedAt` counts only from there, so correcting the clock costs nothing.
 */
function advanceEvaluation(evaluation: Evaluation, now: number): Evaluation {
  const { elapsedMs, lastObservedAt, maxObservedAt } = evaluation;
  const stepMs = now - (now >= maxObservedAt ? maxObservedAt : lastObservedAt);
  return {
    startedAt: evaluation.startedAt,
    elapsedMs: elapsedMs + Math.max(0, stepMs),
    lastObservedAt: now,
    maxObservedAt: Math.max(maxObservedAt, now),
  };
}

function hasEnded({ elapsedMs }: Evaluation): boolean {
  return elapsedMs >= EVALUATION_DURATION_MS;
}

/** Returns a function that reports the evaluation at `now`, and records that time has passed. */
export function createEvaluationTracker(state: StateDatabase): (now: Date) => EvaluationStatus {
  const select = state.prepare<[], Evaluation>(
    `SELECT started_at AS startedAt, elapsed_ms AS elapsedMs,
       last_observed_at AS lastObservedAt, max_observed_at AS maxObservedAt
     FROM evaluation`,
  );
  const update = state.prepare(
    `UPDATE evaluation SET elapsed_ms = :elapsedMs,
       last_observed_at = :lastObservedAt, max_observed_at = :maxObservedAt`,
  );
  return (now) => {
    const stored = select.get();
    if (!stored) throw new Error('The data directory has lost its state; run "init" again');
    const current = advanceEvaluation(stored, now.getTime());
    const isSaveDue = Math.abs(now.getTime() - stored.lastObservedAt) >= SAVE_INTERVAL_MS;
    if (!hasEnded(stored) && (isSaveDue || hasEnded(current))) update.run(current);
    return {
      endsAt: new Date(stored.startedAt + EVALUATION_DURATION_MS).toISOString(),
      remainingMs: Math.max(0, EVALUATION_DURATION_MS - current.elapsedMs),
    };
  };
}
