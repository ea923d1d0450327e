import type { RecordsQuery } from '@rowpad/protocol/api';
import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import type { FormRecord } from '@rowpad/protocol/record';

import { Emitter } from '../async/Emitter';
import type { CachedPage } from '../storage/formats';
import type { DocumentCache } from './DocumentCache';

/** The records that a query selects, whichever page of them is asked for. */
export type RecordSelector = Omit<RecordsQuery, 'after'>;

interface RecordCopy {
  /** Null for a record that is known to be deleted. */
  record: FormRecord | null;
  page: CachedPage;
}

export function getPageId(selector: RecordSelector, pageIndex: number): string {
  const { form, q, order, key, filterField, filterValue } = selector;
  return JSON.stringify([form, q, order, key, filterField, filterValue, pageIndex]);
}

function listCopies(page: CachedPage): [key: string, copy: RecordCopy][] {
  if (page.key !== null && page.records.length === 0) return [[page.key, { record: null, page }]];
  return page.records.map((record) => [record.key, { record, page }]);
}

/**
 * The server's rows of one form, as pages. A write is cached as a page of one record, so it costs
 * the same however many pages hold that record: readers take the copy with the highest revision.
 */
export class FormCache {
  readonly updates = new Emitter();
  /** The revision at which this device last wrote to the form. */
  writeRevision = 0;
  private revision = 0;
  private readonly pagesById = new Map<string, CachedPage>();
  private readonly copiesByKey = new Map<string, Map<string, RecordCopy>>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly formId: string,
    private readonly documents: DocumentCache<CachedPage>,
  ) {
    documents.removals.subscribe((pageId) => this.unindexPage(pageId));
  }

  /** Must resolve before any other method is called. */
  load(): Promise<void> {
    this.loading ??= this.loadPages();
    return this.loading;
  }

  createRevision(): number {
    this.revision += 1;
    return this.revision;
  }

  getPage(pageId: string): CachedPage | undefined {
    this.documents.index.markUsed(pageId);
    return this.pagesById.get(pageId);
  }

  /** The latest cached copy of a record. */
  findCopy(key: string): RecordCopy | undefined {
    let latest: RecordCopy | undefined;
    for (const copy of this.copiesByKey.get(key)?.values() ?? []) {
      if (!latest || copy.page.revision > latest.page.revision) latest = copy;
    }
    return latest;
  }

  listRecords(): FormRecord[] {
    return [...this.copiesByKey.keys()].flatMap((key) => this.findCopy(key)?.record ?? []);
  }

  /** The pages of one record that are later than `revision`. */
  listSinglePages(revision: number): CachedPage[] {
    return [...this.pagesById.values()].filter(
      (page) => page.key !== null && page.revision > revision,
    );
  }

  /** A page that is older than the cached one is dropped. */
  putPage(pageId: string, page: CachedPage): void {
    if ((this.pagesById.get(pageId)?.revision ?? 0) > page.revision) return;
    this.indexPage(pageId, page);
    void this.documents.write(pageId, page);
    this.updates.emit();
  }

  /** Caches the connector's answer to a change. Readers are notified with the queue's update. */
  putWrittenRecord(key: string, record: FormRecord | null, fetchedAt: string): void {
    this.putWrittenPage({ form: this.formId, key }, record ? [record] : [], fetchedAt);
  }

  putWrittenPage(selector: RecordSelector, records: FormRecord[], fetchedAt: string): void {
    const pageId = getPageId(selector, 0);
    this.writeRevision = this.createRevision();
    const page = {
      records,
      nextCursor: null,
      key: selector.key ?? null,
      after: null,
      etag: null,
      revision: this.writeRevision,
      fetchedAt,
    };
    this.indexPage(pageId, page);
    void this.documents.write(pageId, page);
  }

  /** Removes the pages of `selector` from `firstIndex` on. */
  removePages(selector: RecordSelector, firstIndex: number): void {
    const pageIds: string[] = [];
    while (this.pagesById.has(getPageId(selector, firstIndex + pageIds.length))) {
      pageIds.push(getPageId(selector, firstIndex + pageIds.length));
    }
    void this.documents.index.remove(pageIds);
  }

  private async loadPages(): Promise<void> {
    const prefix = `[${JSON.stringify(this.formId)},`;
    const pageIds = this.documents.index.listIds().filter((id) => id.startsWith(prefix));
    for (const [pageId, page] of await this.documents.read(pageIds)) {
      if (this.documents.index.has(pageId)) this.indexPage(pageId, page);
      this.revision = Math.max(this.revision, page.revision);
    }
  }

  private indexPage(pageId: string, page: CachedPage): void {
    this.unindexPage(pageId);
    this.pagesById.set(pageId, page);
    for (const [key, copy] of listCopies(page)) {
      getOrCreate(this.copiesByKey, key, () => new Map<string, RecordCopy>()).set(pageId, copy);
    }
  }

  private unindexPage(pageId: string): void {
    const page = this.pagesById.get(pageId);
    if (!page) return;
    this.pagesById.delete(pageId);
    for (const [key] of listCopies(page)) {
      const copies = this.copiesByKey.get(key);
      copies?.delete(pageId);
      if (copies?.size === 0) this.copiesByKey.delete(key);
    }
  }
}
