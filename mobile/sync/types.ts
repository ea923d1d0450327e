import type { ConnectorAddress } from '@rowpad/protocol/address';
import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import type { LookupOption } from '@rowpad/protocol/record';
import type { StoreApi } from 'zustand/vanilla';

import type { ConnectorErrorCode } from '@/api/ConnectorError';
import type { ChangeFailure, ChangeSummary, Conflict } from '@/models/ChangeSummary';
import type { Connection } from '@/models/Connection';
import type { LocalRecord } from '@/models/LocalRecord';
import type { Draft, RecordEdit } from '@/models/RecordEdit';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** Cached data first, then the connector's. `data` is null until either has answered. */
export interface QueryState<Data> {
  data: Data | null;
  /** True until the first read from the connector settles, and during `refresh`. */
  isLoading: boolean;
  /** Why the latest read from the connector failed; `unreachable` means offline. */
  errorCode: ConnectorErrorCode | null;
  /** When `data` was read from the connector, ISO 8601. */
  fetchedAt: string | null;
}

/** Creating a query has no effect, so a component may create one while it renders. */
export interface LiveQuery<Data> {
  store: ReadonlyStore<QueryState<Data>>;
  /** Loads, and follows changes while the app is in the foreground. May follow `stop`. */
  start(): void;
  /** Cancels requests and keeps the state. */
  stop(): void;
  /** Never rejects: a failure is in `errorCode`. */
  refresh(): Promise<void>;
}

export interface RecordListOptions {
  formId: string;
  search: string;
  isDescending: boolean;
}

export interface RecordList {
  records: LocalRecord[];
  hasMore: boolean;
  isLoadingMore: boolean;
}

export interface RecordListQuery extends LiveQuery<RecordList> {
  loadMore(): Promise<void>;
  /** Only the pages that hold these record indexes are watched. */
  setVisibleRange(firstIndex: number, lastIndex: number): void;
}

export interface RecordDetail {
  /** Null if the record was deleted. Its key is the assigned one once its insert is done. */
  record: LocalRecord | null;
  /** Every child by sub form id, or null for a list that is neither cached nor reachable. */
  children: Record<string, LocalRecord[] | null>;
}

export interface QueueState {
  /** Oldest first, with the most recent done ones. */
  changes: ChangeSummary[];
  conflicts: Conflict[];
  unsentCount: number;
  /** Set while the sender runs. */
  progress: { sentCount: number; totalCount: number } | null;
  pauseReason: 'offline' | 'licence_expired' | 'needs_pairing' | null;
  /** Stored entries that this version cannot read. They are kept. */
  unreadableCount: number;
}

export type SaveOutcome =
  | { state: 'done' }
  | { state: 'queued'; reason: QueueState['pauseReason'] }
  | { state: 'failed'; failure: ChangeFailure }
  | { state: 'conflict' };

export interface SaveReceipt {
  /** The id of the ChangeSummary. */
  changeId: string;
  /** The result of the first attempt. Resolves at once when nothing can be sent; never rejects. */
  outcome: Promise<SaveOutcome>;
}

export interface SaveOptions {
  draftId?: string;
  replacesChangeId?: string;
}

export interface ChangeCommands {
  /**
   * Resolves once the change is in the persisted queue, and rejects if it could not be stored.
   * Removes the draft `draftId`, and replaces the unsent part of the change `replacesChangeId`.
   */
  saveRecord(edit: RecordEdit, options?: SaveOptions): Promise<SaveReceipt>;
  deleteRecord(record: LocalRecord, children: RecordDetail['children']): Promise<SaveReceipt>;
  /** The unsent part of an editable change, for the editor to correct. */
  getEditOfChange(changeId: string): RecordEdit | undefined;
  retryChange(changeId: string): Promise<void>;
  /** Also discards the changes that depend on it. */
  discardChange(changeId: string): Promise<void>;
  countDependentChanges(changeId: string): number;
  resolveConflict(changeId: string, choice: 'mine' | 'server'): Promise<void>;
  syncNow(): Promise<void>;
}

export interface ImageReference {
  formId: string;
  key: string;
  field: string;
  /** The field's value: the connector's digest, or a value from `importImage`. */
  value: string;
}

/** Everything that the app does with one connector. */
export interface ConnectionSession extends ChangeCommands {
  /** Started by the engine, so cached forms are there when `SyncEngine.load` resolves. */
  forms: Pick<LiveQuery<FormDefinition[]>, 'store' | 'refresh'>;
  queue: ReadonlyStore<QueueState>;
  drafts: ReadonlyStore<{ drafts: Draft[] }>;

  /** Starting it also caches the lookups of the form and its sub forms. */
  createRecordListQuery(options: RecordListOptions): RecordListQuery;
  createRecordQuery(formId: string, key: string): LiveQuery<RecordDetail>;
  createChildrenQuery(subForm: SubForm, parent: LocalRecord): LiveQuery<LocalRecord[]>;
  /** Every option of a lookup control, without a cap. */
  createLookupQuery(formId: string, controlId: string): LiveQuery<LookupOption[]>;
  /** The neighbour of `key` in a list, across page boundaries; null at either end. */
  findAdjacentKey(list: RecordListOptions, key: string, step: 1 | -1): Promise<string | null>;

  createId(): string;
  createTemporaryKey(): string;
  /** The key that the connector assigned once the record's insert is done, or else `key`. */
  resolveKey(formId: string, key: string): string;
  saveDraft(draft: Draft): Promise<void>;
  discardDraft(draftId: string): Promise<void>;

  /** Moves a captured image to the document directory and returns the value for its field. */
  importImage(temporaryUri: string, format: 'jpg' | 'png'): Promise<string>;
  /** The image's path in the FileStore, downloaded if it is not cached. */
  loadImage(image: ImageReference): Promise<string>;
}

export interface PairingRequest {
  address: ConnectorAddress;
  code: string;
  deviceName: string;
  /** The connection to re-pair. Its queue is kept. */
  connectionId?: string;
  /** Repeats a request that `different_connector` refused, and moves the unsent changes over. */
  isTransferConfirmed?: boolean;
}

export interface SyncEngine {
  connections: ReadonlyStore<{ connections: Connection[] }>;
  /** Reads stored connections, queues and drafts, then starts the senders. */
  load(): Promise<void>;
  dispose(): void;
  getSession(connectionId: string): ConnectionSession | undefined;
  /** A connector that is already paired keeps its connection. Rejects with a ConnectorError. */
  pairConnection(request: PairingRequest): Promise<Connection>;
  renameConnection(connectionId: string, name: string): Promise<void>;
  /** Keeps the token and the queue. Rejects with a ConnectorError if `address` refuses the token. */
  changeAddress(connectionId: string, address: ConnectorAddress): Promise<void>;
  removeConnection(connectionId: string): Promise<void>;
  refreshStatuses(): Promise<void>;
  getCacheByteCount(): Promise<number>;
  /** Keeps queues, drafts and their files. */
  clearCache(): Promise<void>;
}
