import { compareKeyValues } from '@/models/recordOrder';

import type { SessionContext } from '../SessionContext';
import type { RecordListOptions } from '../types';
import { createListSelector, listRecords } from './listRecords';
import { findLocalRecord, resolveKey } from './localRecords';
import { PageList } from './PageList';

/** Walks the pages that the list has cached, and reads at most one more. */
export async function findAdjacentKey(
  context: SessionContext,
  options: RecordListOptions,
  savedKey: string,
  step: 1 | -1,
): Promise<string | null> {
  const { formId, isDescending } = options;
  const pageList = new PageList(context, createListSelector(options));
  await pageList.cache.load();
  pageList.appendCachedPages(Infinity);
  const key = resolveKey(context, formId, savedKey);

  function findKey(isReadFailing: boolean): string | undefined {
    const records = listRecords(context, pageList, isReadFailing)?.records ?? [];
    const index = records.findIndex((record) => record.key === key);
    if (index >= 0) return records[index + step]?.key;
    // A saved edit can take the record out of the search, which leaves it its neighbours by key.
    const form = context.findForm(formId);
    const values = findLocalRecord(context, formId, key)?.values;
    if (!form || !values) return undefined;
    const direction = isDescending ? -step : step;
    const candidates = records.filter(
      (record) =>
        record.rowVersion !== null && direction * compareKeyValues(form, record.values, values) > 0,
    );
    return candidates.at(step === 1 ? 0 : -1)?.key;
  }

  const isOffline = context.channel.isOffline();
  const nextIndex = pageList.pages.length;
  const cachedKey = nextIndex > 0 || isOffline ? findKey(isOffline) : undefined;
  if (cachedKey !== undefined || isOffline) return cachedKey ?? null;
  const isReadFailing = await pageList.readPages(nextIndex, nextIndex).then(
    () => false,
    () => true,
  );
  return findKey(isReadFailing) ?? null;
}
