import { setImmediate } from 'node:timers/promises';

import { SourceError } from '../SourceError';

const TIME_SLICE_MS = 2;

/**
 * Calls `visit` for each item until it returns 'stop', and returns to the event loop after every
 * TIME_SLICE_MS so that other requests are served meanwhile.
 */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => unknown,
  signal?: AbortSignal,
): Promise<void> {
  let sliceEndTime = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    if (signal?.aborted) {
      throw new SourceError('source_unavailable', 'The read was cancelled', {
        cause: signal.reason,
      });
    }
    if (visit(item) === 'stop') return;
    if (performance.now() >= sliceEndTime) {
      await setImmediate();
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
  }
}

export async function mapYielding<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachYielding(items, (item) => results.push(convert(item)));
  return results;
}
