import type { FieldValues } from '@rowpad/protocol/record';

export type PendingState = 'queued' | 'sending' | 'failed' | 'conflict';

export type RecordContent = Pick<LocalRecord, 'values' | 'lookupTexts'>;

/** A record as this device sees it: the server's row with pending changes overlaid. */
export interface LocalRecord {
  formId: string;
  /** Temporary until the connector assigns one. */
  key: string;
  values: FieldValues;
  lookupTexts: Record<string, string>;
  updatedAt: string | null;
  updatedBy: string | null;
  /** Null while the record exists on this device only. */
  rowVersion: string | null;
  pending: {
    /** The ChangeSummary of the record's latest unfinished change. */
    changeId: string;
    /** The worst state among all of its unfinished changes. */
    state: PendingState;
    createdAt: string;
    /** Set when only changes of its children are unfinished, so `values` are the server's. */
    isApplied?: true;
    /** The version under the unfinished changes. They may hide what a later `rowVersion` changed. */
    baseRowVersion?: string | null;
  } | null;
}
