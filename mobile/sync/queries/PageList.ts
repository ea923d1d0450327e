import type { RecordsQuery } from '@rowpad/protocol/api';

import type { TaggedRecordPage } from '@/api/ConnectorClient';

import { ignoreFailure } from '../async/ignoreFailure';
import { waitForEvent } from '../async/waitForEvent';
import { getPageId, type FormCache, type RecordSelector } from '../cache/FormCache';
import { getTimestamp } from '../ConnectionScope';
import type { SessionContext } from '../SessionContext';
import type { CachedPage } from '../storage/formats';
import { findDisplacedRecords } from './serverRecords';

/** Bounds the request rate when something between the app and the connector does not hold it. */
const MIN_UNCHANGED_WATCH_MS = 1_000;

/** The consecutive pages of one selector that a query has loaded. */
export class PageList {
  readonly pages: CachedPage[] = [];
  readonly cache: FormCache;
  private freshPages = new WeakSet<CachedPage>();

  constructor(
    private readonly context: SessionContext,
    readonly selector: RecordSelector,
  ) {
    this.cache = context.records.getFormCache(selector.form);
  }

  hasMore(): boolean {
    return this.pages.at(-1)?.nextCursor !== null;
  }

  findNextCachedPage(): CachedPage | undefined {
    return this.hasMore()
      ? this.cache.getPage(getPageId(this.selector, this.pages.length))
      : undefined;
  }

  appendCachedPages(pageCount: number): void {
    while (this.pages.length < pageCount) {
      const page = this.findNextCachedPage();
      if (!page) return;
      this.pages.push(page);
    }
  }

  markStale(): void {
    this.freshPages = new WeakSet();
  }

  /** Reads the pages from `firstIndex` to `lastIndex` that are missing or stale. */
  async readPages(firstIndex: number, lastIndex: number, signal?: AbortSignal): Promise<void> {
    for (let index = firstIndex; index <= lastIndex && this.isReachable(index); index += 1) {
      if (this.isFresh(index)) continue;
      const query = this.createQuery(index);
      const startRevision = this.cache.createRevision();
      const page = await this.context.channel.sendRequest((client) =>
        client.getRecords(query, signal),
      );
      await this.acceptPage(index, query, page, startRevision);
    }
  }

  /** Resolves once one of the pages has changed, or is stale. */
  async watchPages(firstIndex: number, lastIndex: number, signal: AbortSignal): Promise<void> {
    const indexes = [...this.pages.keys()].filter(
      (index) => index >= firstIndex && index <= lastIndex,
    );
    if (signal.aborted) return;
    const controller = new AbortController();
    const abortWatches = () => controller.abort();
    signal.addEventListener('abort', abortWatches);
    try {
      const watches = indexes.map((index) => this.watchPage(index, controller.signal));
      await Promise.race([...watches, waitForEvent(controller.signal)]);
    } finally {
      signal.removeEventListener('abort', abortWatches);
      abortWatches();
    }
  }

  private isReachable(index: number): boolean {
    return index === 0 || typeof this.pages[index - 1]?.nextCursor === 'string';
  }

  private createQuery(index: number): RecordsQuery {
    return { ...this.selector, after: this.pages[index - 1]?.nextCursor ?? undefined };
  }

  private isFresh(index: number): boolean {
    const page = this.pages[index];
    if (!page?.etag || !this.freshPages.has(page)) return false;
    return page.after === (this.createQuery(index).after ?? null);
  }

  private async watchPage(index: number, signal: AbortSignal): Promise<void> {
    const { channel, services } = this.context;
    while (!signal.aborted && this.isFresh(index)) {
      const query = this.createQuery(index);
      const etag = this.pages[index]?.etag ?? '';
      const startRevision = this.cache.createRevision();
      const startUptimeMs = services.clock.getUptime();
      const page = await channel.sendHeldRequest((client) =>
        client.watchRecords(query, etag, signal),
      );
      if (page && page.etag !== etag) return this.acceptPage(index, query, page, startRevision);
      this.confirmPage(index, startRevision);
      const remainingMs = startUptimeMs + MIN_UNCHANGED_WATCH_MS - services.clock.getUptime();
      if (remainingMs <= 0) continue;
      await waitForEvent(signal, (listener) => services.clock.startTimer(remainingMs, listener));
    }
  }

  /** An unchanged page outranks the copies of its records that were cached before the request. */
  private confirmPage(index: number, revision: number): void {
    const page = this.pages[index];
    if (!page) return;
    const hasOtherCopy = page.records.some(({ key }) => this.cache.findCopy(key)?.page !== page);
    if (hasOtherCopy || this.cache.writeRevision > page.revision)
      this.storePage(index, { ...page, revision });
  }

  private async acceptPage(
    index: number,
    query: RecordsQuery,
    { records, nextCursor, etag }: TaggedRecordPage,
    startRevision: number,
  ): Promise<void> {
    // The page may hold a record that is still listed under its temporary key.
    const insert = this.context.insertsInFlight.get(this.selector.form);
    if (insert) await ignoreFailure(insert);
    if (!this.isReachable(index) || query.after !== this.createQuery(index).after) return;
    // A read that began before a write ranks below it, and is repeated.
    const isOlderThanWrite = this.cache.writeRevision > startRevision;
    this.storePage(index, {
      records,
      nextCursor,
      key: query.key ?? null,
      after: query.after ?? null,
      etag: isOlderThanWrite ? null : etag,
      revision: isOlderThanWrite ? startRevision : this.cache.createRevision(),
      fetchedAt: getTimestamp(this.context.services.clock),
    });
  }

  private storePage(index: number, page: CachedPage): void {
    const previousPage = this.pages[index];
    this.pages[index] = page;
    this.freshPages.add(page);
    if (page.nextCursor === null) {
      this.pages.length = index + 1;
      this.cache.removePages(this.selector, index + 1);
    } else if (previousPage && previousPage.nextCursor !== page.nextCursor) {
      this.moveDisplacedRecords(previousPage, page, index + 1);
    }
    this.cache.putPage(getPageId(this.selector, index), page);
  }

  /** Records that an insert pushed off the end of a page stay available in the next one. */
  private moveDisplacedRecords(
    previousPage: CachedPage,
    page: CachedPage,
    nextIndex: number,
  ): void {
    const pageId = getPageId(this.selector, nextIndex);
    const nextPage = this.cache.getPage(pageId);
    const displacedRecords = findDisplacedRecords(this.context, this.selector, previousPage, page);
    if (!nextPage || displacedRecords.length === 0) return;
    const extendedPage = {
      ...nextPage,
      records: [...displacedRecords, ...nextPage.records],
      etag: null,
    };
    if (this.pages[nextIndex]) this.pages[nextIndex] = extendedPage;
    this.cache.putPage(pageId, extendedPage);
  }
}
