import type { FormDefinition } from '@rowpad/protocol/form';

import { ignoreFailure } from '../async/ignoreFailure';
import { waitForEvent } from '../async/waitForEvent';
import type { ConnectorChannel } from '../connections/ConnectorChannel';
import { getTimestamp, type ConnectionScope } from '../ConnectionScope';
import { FORMS_FORMAT, type CachedForms } from '../storage/formats';
import { QueryRunner } from './QueryRunner';

const DOCUMENT_ID = 'all';

/** The designs are stored outside the cache, because the queue and drafts need them offline. */
export function createFormsQuery(scope: ConnectionScope, channel: ConnectorChannel) {
  const { clock } = scope.services;
  const documents = scope.openCollection(FORMS_FORMAT);
  let cached: CachedForms | undefined;

  const runner = new QueryRunner<FormDefinition[]>(
    {
      loadCached: () => Promise.resolve(),
      markStale: () => undefined,
      async read(signal) {
        const forms = await channel.sendRequest((client) => client.getForms());
        if (signal.aborted) return;
        const unchangedForms =
          JSON.stringify(forms) === JSON.stringify(cached?.forms) && cached?.forms;
        cached = { forms: unchangedForms || forms, fetchedAt: getTimestamp(clock) };
        await ignoreFailure(documents.write(DOCUMENT_ID, cached));
      },
      watch: (signal) => waitForEvent(signal),
      getSnapshot: () => ({ data: cached?.forms ?? null, fetchedAt: cached?.fetchedAt ?? null }),
      subscribe: () => () => undefined,
    },
    channel,
    clock,
  );

  async function loadStoredForms(): Promise<void> {
    cached = (await documents.read([DOCUMENT_ID])).documents.get(DOCUMENT_ID);
    if (cached) runner.store.setState({ data: cached.forms, fetchedAt: cached.fetchedAt });
  }

  const { store, start, stop, refresh } = runner;
  return { store, start, stop, refresh, loadStoredForms };
}
