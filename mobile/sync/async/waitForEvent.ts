import type { Unsubscribe } from '@/device/types';

import { combineSubscriptions } from './Emitter';

type Subscribe = (listener: () => void) => Unsubscribe;

/** Resolves when one of `sources` calls its listener, or when `signal` aborts. */
export function waitForEvent(signal: AbortSignal, ...sources: Subscribe[]): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const finish = () => {
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const unsubscribe = combineSubscriptions(sources.map((subscribe) => subscribe(finish)));
    signal.addEventListener('abort', finish);
  });
}
