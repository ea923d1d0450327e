import type { SubForm } from '@rowpad/protocol/form';
import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/device/types';
import type { LocalRecord } from '@/models/LocalRecord';

import type { SessionContext } from '../SessionContext';
import type { LiveQuery, RecordDetail } from '../types';
import { createChildrenQuery } from './createChildrenQuery';
import { createPagedQuery } from './createPagedQuery';
import { isLocalOnly, overlayChanges, resolveKey, reuseRecord } from './localRecords';
import { createQueryStore } from './QueryRunner';

type RowState = Pick<RecordDetail, 'record'>;

function createRowQuery(context: SessionContext, formId: string, initialKey: string) {
  const getKey = () => resolveKey(context, formId, initialKey);
  return createPagedQuery<RowState>(context, {
    formId,
    getSelector: () =>
      isLocalOnly(context, formId, getKey()) ? null : { form: formId, key: getKey() },
    getPageRange: () => [0, 0],
    getData(pageList, _errorCode, previous) {
      const key = getKey();
      const copy = context.records.getFormCache(formId).findCopy(key);
      const page = pageList?.pages[0];
      const serverRecord = copy ? copy.record : page?.records[0];
      const record = overlayChanges(context, formId, key, serverRecord);
      if (!record && pageList && !copy && !page) return null;
      const state = { record: record && reuseRecord(record, previous?.record) };
      return shallow(state, previous) ? previous : state;
    },
    onRead() {
      const form = context.findForm(formId);
      if (form) void context.lookups.prefetchOptions(form, context.getForms());
    },
  }).runner;
}

/** A record with its children. It has data once each list is known, or known to be unavailable. */
export function createRecordQuery(
  context: SessionContext,
  formId: string,
  key: string,
): LiveQuery<RecordDetail> {
  const store = createQueryStore<RecordDetail>();
  const rowQuery = createRowQuery(context, formId, key);
  const childQueries = new Map<string, LiveQuery<LocalRecord[]>>();
  const subscriptions = new Map<LiveQuery<unknown>, Unsubscribe>();

  function startQuery(query: LiveQuery<unknown>): void {
    if (subscriptions.has(query)) return;
    subscriptions.set(query, query.store.subscribe(schedulePublish));
    query.start();
  }

  function getChildQuery(subForm: SubForm, parent: LocalRecord): LiveQuery<LocalRecord[]> {
    const query = getOrCreate(childQueries, JSON.stringify(subForm), () =>
      createChildrenQuery(context, subForm, parent),
    );
    if (subscriptions.has(rowQuery)) startQuery(query);
    return query;
  }

  /** One event updates the row and its lists in turn, and only their final state is consistent. */
  function schedulePublish(): void {
    void Promise.resolve().then(publish);
  }

  function publish(): void {
    const previous = store.getState();
    const row = rowQuery.store.getState();
    const record = row.data?.record ?? null;
    const lists = (context.findForm(formId)?.subForms ?? []).flatMap((subForm) =>
      record ? [{ id: subForm.id, ...getChildQuery(subForm, record).store.getState() }] : [],
    );
    const children = Object.fromEntries(lists.map(({ id, data }) => [id, data]));
    const isSettled = lists.every(({ data, errorCode }) => data !== null || errorCode !== null);
    const isUnchanged =
      previous.data?.record === record && shallow(children, previous.data.children);
    const state = {
      data: row.data && isSettled && !isUnchanged ? { record, children } : previous.data,
      isLoading: [row, ...lists].some(({ isLoading }) => isLoading),
      errorCode: [row, ...lists].find(({ errorCode }) => errorCode)?.errorCode ?? null,
      fetchedAt: row.fetchedAt,
    };
    if (!shallow(state, previous)) store.setState(state);
  }

  return {
    store,
    start() {
      startQuery(rowQuery);
      schedulePublish();
    },
    stop() {
      for (const [query, unsubscribe] of subscriptions) {
        unsubscribe();
        query.stop();
      }
      subscriptions.clear();
    },
    async refresh() {
      store.setState({ isLoading: true });
      await rowQuery.refresh();
      publish();
      await Promise.all([...childQueries.values()].map((query) => query.refresh()));
      publish();
    },
  };
}
