import type { FieldValues } from '@rowpad/protocol/record';

export type PendingState = 'queued' | 'sending' | 'failed' | 'conflict';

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
  /** The record's latest unfinished change; `state` is the worst state among all of them. */
  pending: { changeId: string; state: PendingState; createdAt: string } | null;
}
