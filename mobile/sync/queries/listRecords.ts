import { MAX_SEARCH_LENGTH } from '@rowpad/protocol/limits';

import type { LocalRecord } from '@/models/LocalRecord';
import { createRecordMatcher } from '@/models/recordSearch';

import type { RecordSelector } from '../cache/FormCache';
import type { SessionContext } from '../SessionContext';
import type { RecordList, RecordListOptions } from '../types';
import { findLocalRecord, isLocalOnly, overlayRecords } from './localRecords';
import type { PageList } from './PageList';
import { createComparator, mergeServerRecords } from './serverRecords';

const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

export function createListSelector({
  formId,
  search,
  isDescending,
}: RecordListOptions): RecordSelector {
  const q =
    search.trim().slice(0, MAX_SEARCH_LENGTH).replace(SPLIT_SURROGATE_PATTERN, '') || undefined;
  return { form: formId, q, order: isDescending ? 'desc' : 'asc' };
}

/**
 * A list as the user sees it, with the records that exist on this device only at the top. Without
 * pages of its own, and for a search that cannot be sent, it is made from everything cached.
 * Null if nothing is known about the form.
 */
export function listRecords(
  context: SessionContext,
  pageList: PageList,
  isReadFailing: boolean,
): Omit<RecordList, 'isLoadingMore'> | null {
  const { cache, pages, selector } = pageList;
  const { form: formId, q: search = '' } = selector;
  const form = context.findForm(formId);
  const isMatch = form ? createRecordMatcher(form, search) : () => true;
  const compare = createComparator(context, selector);
  const isFromWholeCache = pages.length === 0 || (isReadFailing && search !== '');
  const hasMore =
    !isFromWholeCache && pageList.hasMore() && (!isReadFailing || !!pageList.findNextCachedPage());
  const cachedRecords = isFromWholeCache ? cache.listRecords() : [];
  const serverRecords = isFromWholeCache
    ? cachedRecords.filter(isMatch).sort(compare)
    : mergeServerRecords({ cache, pages, hasMore, compare, isMatch });

  const pendingKeys = context.queue.index.listPendingKeys(formId);
  const listedKeys = new Set(pendingKeys.length > 0 ? serverRecords.map(({ key }) => key) : []);
  const isUnlistedShown = (key: string) =>
    !listedKeys.has(key) &&
    (isFromWholeCache || search !== '' || isLocalOnly(context, formId, key));
  const unlistedRecords = pendingKeys
    .filter(isUnlistedShown)
    .flatMap((key) => findLocalRecord(context, formId, key) ?? [])
    .reverse();
  const isShown = (record: LocalRecord) => !record.pending || isMatch(record);
  const records = [
    ...unlistedRecords.filter(isMatch),
    ...overlayRecords(context, serverRecords).filter(isShown),
  ];

  const isSearchAnswered = isReadFailing && cachedRecords.length + pendingKeys.length > 0;
  const isKnown = pages.length > 0 || records.length > 0 || isSearchAnswered;
  return isKnown ? { records, hasMore } : null;
}
