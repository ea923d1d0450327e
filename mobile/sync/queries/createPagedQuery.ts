import type { ConnectorErrorCode } from '@/api/ConnectorError';

import { combineSubscriptions } from '../async/Emitter';
import { waitForEvent } from '../async/waitForEvent';
import type { RecordSelector } from '../cache/FormCache';
import type { SessionContext } from '../SessionContext';
import { PageList } from './PageList';
import { QueryRunner } from './QueryRunner';

interface PagedQueryOptions<Data> {
  formId: string;
  /** Null while the connector has nothing to ask for, as for a record that is not inserted yet. */
  getSelector(): RecordSelector | null;
  /** The indexes of the first and last page to keep up to date. */
  getPageRange(): [number, number];
  getData(
    pageList: PageList | null,
    errorCode: ConnectorErrorCode | null,
    previous: Data | null,
  ): Data | null;
  onRead?(): void;
}

/** A live query over pages of one form. It starts anew when its selector or the form changes. */
export function createPagedQuery<Data>(context: SessionContext, options: PagedQueryOptions<Data>) {
  const { formId, getSelector, getPageRange, getData, onRead } = options;
  let pageList: PageList | null = null;
  let selectorText = 'null';

  /** Returns whether the selector has changed. */
  function updatePageList(): boolean {
    const selector = getSelector();
    if (JSON.stringify(selector) === selectorText) return false;
    selectorText = JSON.stringify(selector);
    pageList = selector && new PageList(context, selector);
    pageList?.appendCachedPages(getPageRange()[1] + 1);
    return true;
  }

  let isCacheLoaded = false;
  const runner: QueryRunner<Data> = new QueryRunner<Data>(
    {
      async loadCached() {
        await context.records.getFormCache(formId).load();
        isCacheLoaded = true;
        updatePageList();
      },
      markStale: () => pageList?.markStale(),
      async read(signal) {
        await pageList?.readPages(...getPageRange(), signal);
        onRead?.();
      },
      watch: (signal) => pageList?.watchPages(...getPageRange(), signal) ?? waitForEvent(signal),
      getSnapshot: (errorCode) => ({
        data: getData(pageList, errorCode, runner.store.getState().data),
        fetchedAt: pageList?.pages[0]?.fetchedAt ?? null,
      }),
      subscribe(listener) {
        const handleUpdate = () => {
          if (isCacheLoaded && updatePageList()) runner.restart();
          listener();
        };
        return combineSubscriptions([
          context.queue.updates.subscribe(handleUpdate),
          context.records.getFormCache(formId).updates.subscribe(handleUpdate),
          context.forms.store.subscribe(({ data }, previous) => {
            if (data === previous.data) return;
            pageList?.markStale();
            runner.restart();
          }),
        ]);
      },
    },
    context.channel,
    context.services.clock,
  );
  return { runner, getPageList: () => pageList };
}
