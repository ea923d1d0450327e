import type { ConnectorClient } from '@/api/ConnectorClient';
import type { Unsubscribe } from '@/device/types';

import { combineSubscriptions } from './async/Emitter';
import { ignoreFailure } from './async/ignoreFailure';
import type { ConnectionRegistry } from './connections/ConnectionRegistry';
import type { ConnectionScope } from './ConnectionScope';
import { createId, createTemporaryKey } from './ids';
import { createChildrenQuery } from './queries/createChildrenQuery';
import { createLookupQuery } from './queries/createLookupQuery';
import { createRecordListQuery } from './queries/createRecordListQuery';
import { createRecordQuery } from './queries/createRecordQuery';
import { findAdjacentKey } from './queries/findAdjacentKey';
import { resolveKey } from './queries/localRecords';
import { createChangeCommands } from './queue/createChangeCommands';
import { QueueView } from './queue/QueueView';
import { Sender } from './queue/Sender';
import { SessionContext } from './SessionContext';
import type { ConnectionSession, QueueState, ReadonlyStore } from './types';

export type ManagedSession = ReturnType<typeof createManagedSession>;

function createSession(
  context: SessionContext,
  sender: Sender,
  queue: ReadonlyStore<QueueState>,
): ConnectionSession {
  const { forms, drafts, localImages, cachedImages, services } = context;
  return {
    ...createChangeCommands(context, sender),
    forms,
    queue,
    drafts: drafts.store,
    createRecordListQuery: (options) => createRecordListQuery(context, options),
    createRecordQuery: (formId, key) => createRecordQuery(context, formId, key),
    createChildrenQuery: (subForm, parent) => createChildrenQuery(context, subForm, parent),
    createLookupQuery: (formId, controlId) => createLookupQuery(context, formId, controlId),
    findAdjacentKey: (list, key, step) => findAdjacentKey(context, list, key, step),
    createId: () => createId(services.system),
    createTemporaryKey: () => createTemporaryKey(services.system),
    resolveKey: (formId, key) => resolveKey(context, formId, key),
    saveDraft: (draft) => drafts.saveDraft(draft),
    discardDraft: (draftId) => drafts.discardDraft(draftId),
    importImage: (temporaryUri, format) => localImages.importImage(temporaryUri, format),
    loadImage: async (image) => localImages.getPath(image.value) ?? cachedImages.loadImage(image),
  };
}

/** A ConnectionSession, with the life cycle that only the engine controls. */
export function createManagedSession(scope: ConnectionScope, registry: ConnectionRegistry) {
  const context = new SessionContext(scope, registry);
  const { channel, forms, queue, drafts, localImages, records, lookups, cachedImages } = context;
  const sender = new Sender(context);
  const queueView = new QueueView(context, sender);
  const cacheIndexes = [records.documents.index, lookups.documents.index, cachedImages.index];
  let unsubscribe: Unsubscribe | undefined;

  async function loadUnsentWork(): Promise<void> {
    const entries = await queue.load();
    await drafts.load(new Set(entries.map(({ draftWriteId }) => draftWriteId)));
    // An unreadable entry or draft may refer to any finished entry and to any image.
    if (queue.unreadableCount + drafts.unreadableCount > 0) return;
    await ignoreFailure(queue.pruneEntries(entries, drafts.listReferencedEntryIds()));
    await ignoreFailure(localImages.deleteUnownedImages());
  }

  async function clearCache(): Promise<void> {
    await Promise.all(cacheIndexes.map((index) => index.remove()));
  }

  function stop(): void {
    unsubscribe?.();
    forms.stop();
    channel.stop();
    scope.close();
    context.attempts.clearRetries();
  }

  return {
    session: createSession(context, sender, queueView.store),
    async load() {
      await Promise.all([
        loadUnsentWork(),
        forms.loadStoredForms(),
        records.documents.load(),
        lookups.documents.load(),
        ignoreFailure(cachedImages.load()),
      ]);
    },
    start(client: ConnectorClient) {
      unsubscribe = combineSubscriptions([
        queue.updates.subscribe((entryId) => queueView.handleUpdate(entryId)),
        forms.store.subscribe(() => queueView.handleUpdate(null)),
        registry.store.subscribe(() => queueView.publishState()),
        channel.recoveries.subscribe(() => void sender.restart()),
        // The system suspends timers and cuts requests in the background.
        channel.resets.subscribe(() => {
          if (channel.isInForeground() || !channel.hasNetwork()) void sender.restart();
        }),
      ]);
      channel.start();
      channel.setClient(client);
      forms.start();
    },
    stop,
    setClient: (client: ConnectorClient) => channel.setClient(client),
    checkStatus: () => channel.checkStatus(),
    hasUnsentWork: () =>
      queue.index.unfinishedEntries.size + queue.unreadableCount > 0 ||
      drafts.store.getState().drafts.length > 0,
    getCacheByteCount: () => cacheIndexes.reduce((sum, index) => sum + index.byteCount, 0),
    clearCache,
    async removeData() {
      stop();
      await scope.removeDocuments();
      await clearCache();
      await localImages.deleteAllImages();
    },
  };
}
