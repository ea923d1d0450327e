import type { LocalRecord, RecordContent } from '@/models/LocalRecord';

import { filterFields } from '../collections';
import type { QueuedChange } from './queueEntry';

export const EMPTY_CONTENT: RecordContent = { values: {}, lookupTexts: {} };

/** A changed field loses the lookup text of its earlier value. */
export function mergeContent(earlier: RecordContent, later: RecordContent): RecordContent {
  const keptTexts = filterFields(
    earlier.lookupTexts,
    (field) => !Object.hasOwn(later.values, field),
  );
  return {
    values: { ...earlier.values, ...later.values },
    lookupTexts: { ...keptTexts, ...later.lookupTexts },
  };
}

export function createBlankRecord(formId: string, key: string): LocalRecord {
  const stamp = { updatedAt: null, updatedBy: null };
  return { formId, key, ...EMPTY_CONTENT, ...stamp, rowVersion: null, pending: null };
}

/** The record as the user saw it after `change`. */
export function applyChange(change: QueuedChange): LocalRecord {
  const base = change.base ?? createBlankRecord(change.formId, change.key);
  return { ...base, ...mergeContent(base, change) };
}
