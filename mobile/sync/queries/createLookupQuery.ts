import { MAX_LOOKUP_PAGE_SIZE } from '@rowpad/protocol/limits';
import type { LookupOption } from '@rowpad/protocol/record';

import { ConnectorError } from '@/api/ConnectorError';

import { waitForEvent } from '../async/waitForEvent';
import type { SessionContext } from '../SessionContext';
import type { CachedLookup } from '../storage/formats';
import type { LiveQuery } from '../types';
import { QueryRunner } from './QueryRunner';

/** A record that exists on this device only is no option: its key is not assigned yet. */
export function createLookupQuery(
  context: SessionContext,
  formId: string,
  controlId: string,
): LiveQuery<LookupOption[]> {
  const { lookups, channel, services } = context;
  const lookup = context.findForm(formId)?.controls.find(({ id }) => id === controlId)?.lookup;
  let cached: CachedLookup | undefined;

  const runner = new QueryRunner<LookupOption[]>(
    {
      async loadCached() {
        if (lookup) await lookups.loadOptions(lookup);
      },
      markStale() {
        // A list that takes one request is always read; a longer one once it is no longer fresh.
        const options = lookup && lookups.getOptions(lookup)?.options;
        if (lookup && options && options.length <= MAX_LOOKUP_PAGE_SIZE) lookups.markStale(lookup);
      },
      async read() {
        if (!lookup) throw new ConnectorError('not_found', `control "${controlId}" has no lookup`);
        await lookups.refreshOptions({ formId, controlId, lookup });
      },
      async watch(signal) {
        if (lookup && lookups.isOutdated(lookup)) return;
        await waitForEvent(signal, (listener) =>
          lookups.tableWrites.subscribe((table) => table === lookup?.table && listener()),
        );
      },
      getSnapshot() {
        cached = (lookup && lookups.getOptions(lookup)) ?? cached;
        return { data: cached?.options ?? null, fetchedAt: cached?.fetchedAt ?? null };
      },
      subscribe: (listener) => lookups.updates.subscribe(listener),
    },
    channel,
    services.clock,
  );

  const { store, start, stop } = runner;
  return {
    store,
    start,
    stop,
    refresh() {
      if (lookup) lookups.markStale(lookup);
      return runner.refresh();
    },
  };
}
