import type { Clock, LocationFix, LocationProvider, Unsubscribe } from '@/device/types';

const TIMEOUT_MS = 30_000;
/** An older fix is one that the system cached, possibly somewhere else. */
const MAX_FIX_AGE_MS = 15_000;
const TARGET_ACCURACY_METRES = 20;
/** How long a fix less accurate than the target waits for a better one. */
const REFINEMENT_MS = 8_000;

export type LocationResult = { fix: LocationFix } | { failure: 'timeout' | 'unavailable' };

function getAccuracy(fix: LocationFix): number {
  return fix.accuracyMetres ?? Infinity;
}

/** Calls `onResult` once, with the most accurate fresh fix, unless it is cancelled first. */
export function findLocation(
  { location, clock }: { location: LocationProvider; clock: Clock },
  onResult: (result: LocationResult) => void,
): Unsubscribe {
  let bestFix: LocationFix | undefined;
  let cancelTimer = clock.startTimer(TIMEOUT_MS, () => finish('timeout'));
  const stopWatching = location.watchLocation(considerFix, () => finish('unavailable'));

  function cancel() {
    cancelTimer();
    stopWatching();
  }

  function finish(failure: 'timeout' | 'unavailable' = 'timeout') {
    cancel();
    onResult(bestFix ? { fix: bestFix } : { failure });
  }

  function considerFix(fix: LocationFix) {
    if (clock.getNow() - fix.timestamp > MAX_FIX_AGE_MS) return;
    if (!bestFix) {
      cancelTimer();
      cancelTimer = clock.startTimer(REFINEMENT_MS, finish);
    }
    if (!bestFix || getAccuracy(fix) <= getAccuracy(bestFix)) bestFix = fix;
    if (getAccuracy(fix) <= TARGET_ACCURACY_METRES) finish();
  }

  return cancel;
}
