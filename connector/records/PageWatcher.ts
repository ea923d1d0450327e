import pLimit from 'p-limit';

import { ApiError } from '../http/ApiError';
import type { PageRequest } from './createRowQuery';
import type { FormCatalog } from './FormCatalog';
import type { RecordReader, SerializedPage } from './RecordReader';
import { type PageReader, WatchedPage } from './WatchedPage';

const MAX_CONCURRENT_POLLS = 3;
const MAX_CONCURRENT_SEARCH_POLLS = 1;
/** A page outlives its last request, so that the device's next one finds it with its schedule. */
const IDLE_PAGE_TIMEOUT_MS = 2_000;

/** An insert has no `keyBefore` and a delete no `keyAfter`. Deleted children have neither. */
interface TableWrite {
  table: string;
  keyBefore?: string;
  keyAfter?: string;
}

interface WatchEntry {
  page: WatchedPage;
  pageRequest: PageRequest;
  table: string;
  lookupTables: string[];
  requestCount: number;
  idleTimer?: NodeJS.Timeout;
}

interface WatchRequest {
  deviceId: string;
  pageRequest: PageRequest;
  etag: string;
  timeoutMs: number;
  /** Aborts when the client leaves. */
  signal: AbortSignal;
}

/** Whether a write to a row that is not on the page can add a row to it or remove one. */
function canChangeMembership(pageRequest: PageRequest, write: TableWrite): boolean {
  const { key, q, filterField } = pageRequest;
  const { keyBefore, keyAfter } = write;
  if (keyBefore === undefined && keyAfter === undefined) return true;
  if (key !== undefined) return key === keyAfter;
  return keyBefore !== keyAfter || Boolean(q) || filterField !== undefined;
}

/** Holds requests for pages until those pages change. */
export class PageWatcher {
  private readonly catalog: FormCatalog;
  private readonly reader: RecordReader;
  private readonly heldRequestsPerDevice: number;
  private readonly entriesByQuery = new Map<string, WatchEntry>();
  private readonly releasersByDeviceId = new Map<string, Set<() => void>>();
  // Polls leave most of the source's connections free, and a table scan delays no other poll.
  private readonly limitPolls = pLimit(MAX_CONCURRENT_POLLS);
  private readonly limitSearchPolls = pLimit(MAX_CONCURRENT_SEARCH_POLLS);
  private isClosed = false;

  constructor(catalog: FormCatalog, reader: RecordReader, heldRequestsPerDevice: number) {
    this.catalog = catalog;
    this.reader = reader;
    this.heldRequestsPerDevice = heldRequestsPerDevice;
  }

  /** Resolves with the changed page, or with undefined if it did not change in time. */
  async waitForChange(request: WatchRequest): Promise<SerializedPage | undefined> {
    const { selection } = (await this.catalog.getSnapshot()).getBinding(request.pageRequest.form);
    if (this.isClosed || request.signal.aborted) return undefined;
    const releasers = this.getDeviceReleasers(request.deviceId);
    const query = JSON.stringify(request.pageRequest);
    const entry = this.entriesByQuery.get(query) ?? {
      page: this.createPage(request.pageRequest),
      pageRequest: request.pageRequest,
      table: selection.table,
      lookupTables: selection.lookups.map(({ table }) => table),
      requestCount: 0,
    };
    this.retainEntry(query, entry);

    const releaseController = new AbortController();
    const release = () => releaseController.abort();
    const timer = setTimeout(release, request.timeoutMs);
    request.signal.addEventListener('abort', release);
    releasers.add(release);
    try {
      return await entry.page.waitForChange(request.etag, releaseController.signal);
    } finally {
      clearTimeout(timer);
      request.signal.removeEventListener('abort', release);
      releasers.delete(release);
      this.releaseEntry(query, entry);
    }
  }

  /** Rereads the pages that `write` may have changed. */
  handleWrite(write: TableWrite): void {
    // A poll may have read `keyAfter` between the COMMIT and the journalling of its stamp.
    const keys = [write.keyBefore, write.keyAfter].filter((key) => key !== undefined);
    for (const { page, pageRequest, table, lookupTables } of this.entriesByQuery.values()) {
      const isSameTable = table === write.table;
      const isShown = isSameTable && keys.some((key) => page.mayShowRecord(key));
      const isAffected =
        isShown ||
        (isSameTable && canChangeMembership(pageRequest, write)) ||
        lookupTables.includes(write.table);
      if (isAffected) page.handleWrite({ isUrgent: isShown });
    }
  }

  close(): void {
    this.isClosed = true;
    for (const releasers of this.releasersByDeviceId.values()) {
      for (const release of releasers) release();
    }
    for (const { page } of this.entriesByQuery.values()) page.dispose();
  }

  private getDeviceReleasers(deviceId: string): Set<() => void> {
    const releasers = this.releasersByDeviceId.get(deviceId) ?? new Set();
    this.releasersByDeviceId.set(deviceId, releasers);
    if (releasers.size < this.heldRequestsPerDevice) return releasers;
    const message = `a device can hold at most ${this.heldRequestsPerDevice} requests`;
    throw new ApiError('rate_limited', message);
  }

  private createPage(pageRequest: PageRequest): WatchedPage {
    const { catalog, reader } = this;
    const { form, q } = pageRequest;
    const pageReader: PageReader = {
      readPage: (signal) =>
        catalog.withBinding(form, (binding) =>
          reader.readPage(binding, pageRequest, q ? signal : undefined),
        ),
      readSignature: (signal) =>
        catalog.withBinding(form, (binding) =>
          reader.readSignature(binding, pageRequest, q ? signal : undefined),
        ),
    };
    return new WatchedPage(pageReader, q ? this.limitSearchPolls : this.limitPolls);
  }

  private retainEntry(query: string, entry: WatchEntry): void {
    clearTimeout(entry.idleTimer);
    entry.requestCount += 1;
    this.entriesByQuery.set(query, entry);
  }

  private releaseEntry(query: string, entry: WatchEntry): void {
    entry.requestCount -= 1;
    if (entry.requestCount > 0) return;
    entry.idleTimer = setTimeout(() => {
      entry.page.dispose();
      this.entriesByQuery.delete(query);
    }, IDLE_PAGE_TIMEOUT_MS).unref();
  }
}
