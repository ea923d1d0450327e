import type { ChangeOperation } from '@rowpad/protocol/api';
import type { FieldValues, FormRecord } from '@rowpad/protocol/record';

import type { ConnectorErrorCode } from '@/api/ConnectorError';

import type { PendingState } from './LocalRecord';

export interface ChangeFailure {
  code: ConnectorErrorCode;
  /** Technical text from the connector. Screens choose their words from `code`. */
  message: string;
  field: string | null;
  /** The form and record that were refused, which may be a child of the saved record. */
  formId: string;
  key: string;
}

/** One Save or Delete as the Sync tab lists it: a record's change with those of its children. */
export interface ChangeSummary {
  id: string;
  formId: string;
  formName: string;
  key: string;
  recordTitle: string;
  op: ChangeOperation;
  createdAt: string;
  /** A change that waits for an automatic retry is `queued`, with `failure` and `nextRetryAt`. */
  state: PendingState | 'done';
  childCount: number;
  imageCount: number;
  failure: ChangeFailure | null;
  /** Epoch milliseconds of the next automatic retry, or null if none is planned. */
  nextRetryAt: number | null;
  /** Waits for an earlier change of the same record that failed or is in conflict. */
  isBlocked: boolean;
  /** The connector refused it, so it was certainly not applied and can be corrected. */
  isEditable: boolean;
  /** It was sent and no answer arrived, so the connector may have applied it. */
  isOutcomeUnknown: boolean;
  /** From 0 to 1 while images upload. */
  uploadProgress: number | null;
}

export interface Conflict {
  changeId: string;
  /** The id of its ChangeSummary, which differs from `changeId` for a child record. */
  summaryId: string;
  formId: string;
  key: string;
  recordTitle: string;
  op: ChangeOperation;
  createdAt: string;
  /** The record as the user last saw it, with all their pending edits. */
  localValues: FieldValues;
  localLookupTexts: Record<string, string>;
  /** The fields that "Keep mine" would write. */
  changedFields: string[];
  /** Null if the row was deleted on the server. */
  serverRecord: FormRecord | null;
}
