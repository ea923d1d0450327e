import type { FormDefinition } from '@rowpad/protocol/form';
import { findForm } from '@rowpad/protocol/formFields';

import { ImageCache } from './cache/ImageCache';
import { LookupCache } from './cache/LookupCache';
import { RecordCache } from './cache/RecordCache';
import type { ConnectionRegistry } from './connections/ConnectionRegistry';
import { ConnectorChannel } from './connections/ConnectorChannel';
import type { ConnectionScope } from './ConnectionScope';
import { DraftStore } from './DraftStore';
import { LocalImageStore } from './LocalImageStore';
import { createFormsQuery } from './queries/createFormsQuery';
import { AttemptTracker } from './queue/AttemptTracker';
import { ChangeQueue } from './queue/ChangeQueue';

/** The state of one connection, which its sender, commands and queries share. */
export class SessionContext {
  readonly services;
  readonly channel;
  readonly forms;
  readonly records;
  readonly lookups;
  readonly cachedImages;
  readonly localImages;
  readonly queue;
  readonly attempts;
  readonly drafts;
  /** By form id: settles once the insert in flight is cached under its assigned key. */
  readonly insertsInFlight = new Map<string, Promise<unknown>>();

  constructor(scope: ConnectionScope, registry: ConnectionRegistry) {
    this.services = scope.services;
    this.channel = new ConnectorChannel(scope, registry);
    this.forms = createFormsQuery(scope, this.channel);
    this.records = new RecordCache(scope);
    this.lookups = new LookupCache(scope, this.channel);
    this.cachedImages = new ImageCache(scope, this.channel);
    this.localImages = new LocalImageStore(scope);
    this.queue = new ChangeQueue(scope, this.localImages);
    this.attempts = new AttemptTracker(scope.services.clock);
    this.drafts = new DraftStore(scope, this.localImages);
  }

  getForms(): FormDefinition[] {
    return this.forms.store.getState().data ?? [];
  }

  findForm(formId: string): FormDefinition | undefined {
    return findForm(this.getForms(), formId);
  }
}
