import type { FormDefinition, Lookup } from '@rowpad/protocol/form';
import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { MAX_LOOKUP_PAGE_SIZE } from '@rowpad/protocol/limits';
import type { LookupOption } from '@rowpad/protocol/record';

import { Emitter } from '../async/Emitter';
import { ignoreFailure } from '../async/ignoreFailure';
import type { ConnectorChannel } from '../connections/ConnectorChannel';
import { getTimestamp, type ConnectionScope } from '../ConnectionScope';
import { deriveId } from '../ids';
import { LOOKUP_FORMAT, LOOKUP_USAGE_FORMAT, type CachedLookup } from '../storage/formats';
import { DocumentCache } from './DocumentCache';

const LOOKUP_LIMITS = { maxByteCount: 48 * 1024 * 1024, maxItemCount: 1_000 };
const MIN_FRESH_MS = 60_000;
/** A long list is downloaded less often: 100,000 options stay fresh for 100 minutes. */
const FRESH_MS_PER_OPTION = 60;

export interface LookupSource {
  formId: string;
  controlId: string;
  lookup: Lookup;
}

interface LookupState {
  id: string;
  table: string;
  cached: CachedLookup | undefined;
  download: Promise<void> | undefined;
  /** The uptime until which the options need no download. */
  freshUntilMs: number;
  /** This device wrote to the table after the latest download began. */
  isOutdated: boolean;
}

/** Every option of each lookup. Controls with equal lookups share one list. */
export class LookupCache {
  readonly documents: DocumentCache<CachedLookup>;
  readonly updates = new Emitter();
  /** This device wrote to the named table. */
  readonly tableWrites = new Emitter<string>();
  private readonly statesByLookup = new Map<string, LookupState>();

  constructor(
    private readonly scope: ConnectionScope,
    private readonly channel: ConnectorChannel,
  ) {
    this.documents = new DocumentCache(scope, LOOKUP_FORMAT, LOOKUP_USAGE_FORMAT, LOOKUP_LIMITS);
    this.documents.removals.subscribe((id) => {
      for (const [key, state] of this.statesByLookup) {
        if (state.id === id) this.statesByLookup.delete(key);
      }
    });
  }

  getOptions(lookup: Lookup): CachedLookup | undefined {
    return this.getState(lookup).cached;
  }

  async loadOptions(lookup: Lookup): Promise<void> {
    const state = this.getState(lookup);
    this.documents.index.markUsed(state.id);
    if (state.cached || !this.documents.index.has(state.id)) return;
    const documents = await this.documents.read([state.id]);
    state.cached ??= documents.get(state.id);
  }

  /** Downloads the options unless they are fresh. Concurrent calls share one download. */
  async refreshOptions(source: LookupSource): Promise<void> {
    const state = this.getState(source.lookup);
    if (!state.isOutdated && this.scope.services.clock.getUptime() < state.freshUntilMs) return;
    state.download ??= this.downloadOptions(source, state).finally(() => {
      state.download = undefined;
    });
    await state.download;
  }

  /** Caches the lookups of `form` and of its sub forms at any depth. Never rejects. */
  async prefetchOptions(form: FormDefinition, forms: readonly FormDefinition[]): Promise<void> {
    const reachedForms = new Set([form]);
    for (const { id: formId, controls, subForms } of reachedForms) {
      for (const childForm of forms) {
        if (subForms.some((subForm) => subForm.formId === childForm.id))
          reachedForms.add(childForm);
      }
      for (const { id: controlId, lookup } of controls) {
        if (lookup) await ignoreFailure(this.refreshOptions({ formId, controlId, lookup }));
      }
    }
  }

  isOutdated(lookup: Lookup): boolean {
    return this.getState(lookup).isOutdated;
  }

  markStale(lookup: Lookup): void {
    this.getState(lookup).freshUntilMs = 0;
  }

  handleTableWrite(table: string): void {
    for (const state of this.statesByLookup.values()) {
      if (state.table === table) state.isOutdated = true;
    }
    this.tableWrites.emit(table);
  }

  private getState(lookup: Lookup): LookupState {
    const key = JSON.stringify(lookup);
    return getOrCreate(this.statesByLookup, key, () => ({
      id: deriveId(key),
      table: lookup.table,
      cached: undefined,
      download: undefined,
      freshUntilMs: 0,
      isOutdated: false,
    }));
  }

  private async downloadOptions({ formId, controlId }: LookupSource, state: LookupState) {
    const { clock } = this.scope.services;
    const pages: LookupOption[][] = [];
    let after: string | undefined;
    state.freshUntilMs = 0;
    state.isOutdated = false;
    do {
      const query = { form: formId, control: controlId, limit: MAX_LOOKUP_PAGE_SIZE, after };
      const page = await this.channel.sendRequest((client) => client.getLookupOptions(query));
      pages.push(page.options);
      after = page.nextCursor ?? undefined;
    } while (after !== undefined);
    const options = pages.flat();
    state.cached = { options, fetchedAt: getTimestamp(clock) };
    state.freshUntilMs =
      clock.getUptime() + Math.max(MIN_FRESH_MS, options.length * FRESH_MS_PER_OPTION);
    void this.documents.write(state.id, state.cached);
    this.updates.emit();
  }
}
