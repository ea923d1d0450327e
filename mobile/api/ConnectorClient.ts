import type { ConnectorAddress } from '@rowpad/protocol/address';
import type {
  AttachmentQuery,
  ChangeRequest,
  LookupPage,
  LookupsQuery,
  PairRequest,
  PairResponse,
  RecordPage,
  RecordsQuery,
  StatusResponse,
} from '@rowpad/protocol/api';
import type { FormDefinition } from '@rowpad/protocol/form';
import type { ImageFormat } from '@rowpad/protocol/imageFormat';
import type { FormRecord } from '@rowpad/protocol/record';

/** A request that takes longer counts as `unreachable`. */
export const REQUEST_TIMEOUT_MS = 15_000;

export interface TaggedRecordPage extends RecordPage {
  etag: string;
}

export interface ImageData {
  bytes: Uint8Array;
  format: ImageFormat;
}

/** The app's only way to a connector. Every method rejects with a ConnectorError. */
export interface ConnectorClient {
  pairDevice(request: PairRequest): Promise<PairResponse>;
  getStatus(): Promise<StatusResponse>;
  getForms(): Promise<FormDefinition[]>;
  getRecords(query: RecordsQuery, signal?: AbortSignal): Promise<TaggedRecordPage>;
  /** Resolves with the page once it differs from `etag`, or with null if the wait ends first. */
  watchRecords(
    query: RecordsQuery,
    etag: string,
    signal: AbortSignal,
  ): Promise<TaggedRecordPage | null>;
  getLookupOptions(query: LookupsQuery, signal?: AbortSignal): Promise<LookupPage>;
  /** Resolves with null for a delete. */
  sendChange(change: ChangeRequest): Promise<FormRecord | null>;
  /** Resolves with the attachment id. `onProgress` receives a fraction from 0 to 1. */
  uploadAttachment(image: ImageData, onProgress?: (fraction: number) => void): Promise<string>;
  downloadAttachment(query: AttachmentQuery): Promise<ImageData>;
}

export type ConnectorClientFactory = (
  address: ConnectorAddress,
  deviceToken?: string,
) => ConnectorClient;
