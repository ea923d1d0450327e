import type { Clock } from '@/device/types';
import type { SaveOutcome, SaveReceipt } from '@/sync/types';

/** How long the editor waits for the connector's answer to a change that is already queued. */
export const OUTCOME_TIMEOUT_MS = 3_000;

/** The outcome of the first attempt, or `queued` if the connector is slower than the timeout. */
export function waitForOutcome(receipt: SaveReceipt, clock: Clock): Promise<SaveOutcome> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(OUTCOME_TIMEOUT_MS, () =>
      resolve({ state: 'queued', reason: null }),
    );
    void receipt.outcome.then(resolve).finally(cancelTimer);
  });
}
