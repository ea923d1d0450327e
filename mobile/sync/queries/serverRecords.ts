import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import type { FormRecord } from '@rowpad/protocol/record';

import { compareKeyValues } from '@/models/recordOrder';

import type { FormCache, RecordSelector } from '../cache/FormCache';
import type { SessionContext } from '../SessionContext';
import type { CachedPage } from '../storage/formats';

type RecordValues = Pick<FormRecord, 'values'>;
type RecordComparator = (left: RecordValues, right: RecordValues) => number;

export function createComparator(
  context: SessionContext,
  selector: RecordSelector,
): RecordComparator {
  const form = context.findForm(selector.form);
  const direction = selector.order === 'desc' ? -1 : 1;
  return (left, right) =>
    form ? direction * compareKeyValues(form, left.values, right.values) : 0;
}

/** The records of `previousPage` that now come after the end of `page`. */
export function findDisplacedRecords(
  context: SessionContext,
  selector: RecordSelector,
  previousPage: CachedPage,
  page: CachedPage,
): FormRecord[] {
  const lastRecord = page.records.at(-1);
  const compare = createComparator(context, selector);
  return lastRecord ? previousPage.records.filter((record) => compare(record, lastRecord) > 0) : [];
}

interface MergeOptions {
  cache: FormCache;
  pages: readonly CachedPage[];
  /** Whether records may follow the last page. */
  hasMore: boolean;
  compare: RecordComparator;
  isMatch(record: FormRecord): boolean;
}

/** By page: the matching records in its range that were written or read after it. */
function groupLaterRecords({ cache, pages, hasMore, compare, isMatch }: MergeOptions) {
  const oldestRevision = Math.min(...pages.map(({ revision }) => revision));
  const isInRange = (page: CachedPage, record: FormRecord) => {
    const lastRecord = page.records.at(-1);
    return (page === pages.at(-1) && !hasMore) || (lastRecord && compare(record, lastRecord) <= 0);
  };
  const recordsByPage = new Map<CachedPage, FormRecord[]>();
  const singlePages = cache.listSinglePages(oldestRevision);
  if (singlePages.length === 0) return recordsByPage;
  const listedKeys = new Set(pages.flatMap(({ records }) => records.map(({ key }) => key)));
  for (const { key, revision } of singlePages) {
    const record = key === null ? null : cache.findCopy(key)?.record;
    if (!record || listedKeys.has(record.key) || !isMatch(record)) continue;
    const page = pages.find((candidate) => isInRange(candidate, record));
    if (page && page.revision < revision) getOrCreate(recordsByPage, page, () => []).push(record);
  }
  return recordsByPage;
}

/** The records of `pages`, corrected by whatever the cache has learnt since each was read. */
export function mergeServerRecords(options: MergeOptions): FormRecord[] {
  const { cache, pages, compare, isMatch } = options;
  const laterRecordsByPage = groupLaterRecords(options);
  const getLatestCopy = (record: FormRecord, page: CachedPage): FormRecord | [] => {
    const copy = cache.findCopy(record.key);
    if (!copy || copy.page.revision <= page.revision) return record;
    if (copy.record?.rowVersion === record.rowVersion) return copy.record;
    return copy.record && isMatch(copy.record) ? copy.record : [];
  };
  // Neighbouring pages overlap until both have been read again after a delete.
  const recordsByKey = new Map<string, FormRecord>();
  for (const page of pages) {
    const records = page.records.flatMap((record) => getLatestCopy(record, page));
    const laterRecords = laterRecordsByPage.get(page);
    for (const record of laterRecords ? [...records, ...laterRecords].sort(compare) : records) {
      recordsByKey.set(record.key, record);
    }
  }
  return [...recordsByKey.values()];
}
