import type { SubForm } from '@rowpad/protocol/form';
import type { FormRecord } from '@rowpad/protocol/record';

import type { LocalRecord } from '@/models/LocalRecord';

import { createChildSelector } from '../cache/RecordCache';
import type { SessionContext } from '../SessionContext';
import type { LiveQuery } from '../types';
import { createPagedQuery } from './createPagedQuery';
import {
  findLocalRecord,
  isLocalOnly,
  overlayRecords,
  resolveKey,
  reuseRecords,
} from './localRecords';
import type { PageList } from './PageList';
import { createComparator, mergeServerRecords } from './serverRecords';

export function createChildrenQuery(
  context: SessionContext,
  subForm: SubForm,
  parent: LocalRecord,
): LiveQuery<LocalRecord[]> {
  const { index } = context.queue;
  const { formId, parentField, childField } = subForm;
  const getParentKey = () => resolveKey(context, parent.formId, parent.key);

  /** The value that the server's children have; null while the server has no parent row. */
  function getLinkValue(): string | null {
    const key = getParentKey();
    if (isLocalOnly(context, parent.formId, key)) return null;
    const { values } = context.records.getFormCache(parent.formId).findCopy(key)?.record ?? parent;
    return values[parentField]?.toString() ?? null;
  }

  /** Null unless every page is known: a part of the list would give a false total. */
  function listServerChildren(pageList: PageList | null): FormRecord[] | null {
    if (!pageList) return [];
    if (pageList.hasMore()) return null;
    const { cache, pages, selector } = pageList;
    const compare = createComparator(context, selector);
    const isMatch = ({ values }: FormRecord) =>
      values[childField]?.toString() === selector.filterValue;
    return mergeServerRecords({ cache, pages, hasMore: false, compare, isMatch });
  }

  function listUnsentChildren(linkValue: string | undefined): LocalRecord[] {
    const parentKey = getParentKey();
    const isChild = (key: string) =>
      index.listRecordItems(formId, key).some(({ change }) => {
        const parentItem = index.findItem(change.parent?.changeId);
        const isAddedHere =
          change.parent?.subFormId === subForm.id && parentItem?.change.formId === parent.formId;
        if (isAddedHere) return parentItem.key === parentKey;
        return linkValue !== undefined && change.values[childField] === linkValue;
      });
    return index
      .listPendingKeys(formId)
      .filter((key) => isLocalOnly(context, formId, key) && isChild(key))
      .flatMap((key) => findLocalRecord(context, formId, key) ?? []);
  }

  return createPagedQuery<LocalRecord[]>(context, {
    formId,
    getSelector() {
      const linkValue = getLinkValue();
      return linkValue === null ? null : createChildSelector(subForm, linkValue);
    },
    getPageRange: () => [0, Infinity],
    getData(pageList, _errorCode, previous) {
      const serverChildren = listServerChildren(pageList);
      if (!serverChildren) return null;
      const unsentChildren = listUnsentChildren(pageList?.selector.filterValue);
      return reuseRecords(
        [...overlayRecords(context, serverChildren), ...unsentChildren],
        previous,
      );
    },
  }).runner;
}
