import { DEFAULT_PAGE_SIZE } from '@rowpad/protocol/limits';
import { shallow } from 'zustand/vanilla/shallow';

import { convertToConnectorError } from '@/api/ConnectorError';

import type { SessionContext } from '../SessionContext';
import type { RecordList, RecordListOptions, RecordListQuery } from '../types';
import { createPagedQuery } from './createPagedQuery';
import { createListSelector, listRecords } from './listRecords';
import { reuseRecords } from './localRecords';

export function createRecordListQuery(
  context: SessionContext,
  options: RecordListOptions,
): RecordListQuery {
  const selector = createListSelector(options);
  let pageRange: [number, number] = [0, 0];
  let isLoadingMore = false;

  const { runner, getPageList } = createPagedQuery<RecordList>(context, {
    formId: options.formId,
    getSelector: () => selector,
    getPageRange() {
      const lastIndex = Math.max((getPageList()?.pages.length ?? 0) - 1, 0);
      return [Math.min(pageRange[0], lastIndex), Math.min(pageRange[1], lastIndex)];
    },
    getData(pageList, errorCode, previous) {
      const list = pageList && listRecords(context, pageList, errorCode !== null);
      const data = list && {
        ...list,
        records: reuseRecords(list.records, previous?.records),
        isLoadingMore,
      };
      return shallow(data, previous) ? previous : data;
    },
    onRead() {
      const form = context.findForm(options.formId);
      if (form) void context.lookups.prefetchOptions(form, context.getForms());
    },
  });

  /** The page that holds the displayed record `recordIndex`, which may be an unsent one. */
  function findPageIndex(recordIndex: number): number {
    const key = runner.store.getState().data?.records[recordIndex]?.key;
    const pages = getPageList()?.pages ?? [];
    const pageIndex = pages.findIndex(({ records }) =>
      records.some((record) => record.key === key),
    );
    return pageIndex >= 0 ? pageIndex : Math.floor(recordIndex / DEFAULT_PAGE_SIZE);
  }

  async function loadMore(): Promise<void> {
    const pageList = getPageList();
    const { data } = runner.store.getState();
    if (!pageList || isLoadingMore || !data?.hasMore) return;
    const nextIndex = pageList.pages.length;
    pageList.appendCachedPages(nextIndex + 1);
    if (pageList.pages.length > nextIndex) return runner.publish();
    isLoadingMore = true;
    runner.store.setState({ data: { ...data, isLoadingMore } });
    try {
      await pageList.readPages(nextIndex, nextIndex);
      isLoadingMore = false;
      runner.publish();
    } catch (error) {
      isLoadingMore = false;
      runner.reportFailure(convertToConnectorError(error).code);
    }
  }

  return {
    store: runner.store,
    start: runner.start,
    stop: runner.stop,
    refresh: runner.refresh,
    loadMore,
    setVisibleRange(firstIndex, lastIndex) {
      const indexes = [findPageIndex(firstIndex), findPageIndex(lastIndex)];
      const range: [number, number] = [Math.min(...indexes), Math.max(...indexes)];
      if (shallow(range, pageRange)) return;
      pageRange = range;
      runner.restart();
    },
  };
}
