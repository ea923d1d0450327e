import { formatConnectorAddress } from '@rowpad/protocol/address';
import {
  attachmentResponseSchema,
  formsResponseSchema,
  lookupPageSchema,
  pairResponseSchema,
  recordPageSchema,
  statusResponseSchema,
} from '@rowpad/protocol/api';
import { CONTENT_TYPE_BY_IMAGE_FORMAT } from '@rowpad/protocol/imageFormat';
import { MAX_WAIT_SECONDS } from '@rowpad/protocol/limits';
import { formRecordSchema } from '@rowpad/protocol/record';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import {
  REQUEST_TIMEOUT_MS,
  type ConnectorClient,
  type ConnectorClientFactory,
  type TaggedRecordPage,
} from './ConnectorClient';
import { convertRequestFailure, parseImage, parseJson } from './parseResponse';

const NO_CONTENT_STATUS = 204;
const NOT_MODIFIED_STATUS = 304;
/** Allows for a link of 20 KB/s. */
const TRANSFER_MS_PER_BYTE = 0.05;
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface HttpClientOptions {
  scheme: 'https' | 'http';
  /** Replaces axios's transport, which is XMLHttpRequest in React Native. */
  adapter?: AxiosRequestConfig['adapter'];
}

function parseRecordPage(response: AxiosResponse): TaggedRecordPage {
  return { ...parseJson(response, recordPageSchema), etag: String(response.headers.etag ?? '') };
}

function createHttpClient(config: AxiosRequestConfig): ConnectorClient {
  const instance = axios.create(config);

  function sendRequest<Body = unknown>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    return instance.request<Body>(request).catch(convertRequestFailure);
  }

  return {
    pairDevice: async (data) =>
      parseJson(await sendRequest({ method: 'POST', url: '/pair', data }), pairResponseSchema),
    getStatus: async () => parseJson(await sendRequest({ url: '/status' }), statusResponseSchema),
    getForms: async () =>
      parseJson(await sendRequest({ url: '/forms' }), formsResponseSchema).forms,
    getRecords: async (params, signal) =>
      parseRecordPage(await sendRequest({ url: '/records', params, signal })),
    async watchRecords(params, etag, signal) {
      const response = await sendRequest({
        url: '/records',
        params,
        signal,
        headers: { 'If-None-Match': etag, Prefer: `wait=${MAX_WAIT_SECONDS}` },
        timeout: REQUEST_TIMEOUT_MS + MAX_WAIT_SECONDS * 1000,
      });
      return response.status === NOT_MODIFIED_STATUS ? null : parseRecordPage(response);
    },
    getLookupOptions: async (params, signal) =>
      parseJson(await sendRequest({ url: '/lookups', params, signal }), lookupPageSchema),
    async sendChange(data) {
      const response = await sendRequest({ method: 'POST', url: '/changes', data });
      const isDeleted = data.op === 'delete' && response.status === NO_CONTENT_STATUS;
      return isDeleted ? null : parseJson(response, formRecordSchema);
    },
    async uploadAttachment({ bytes, format }, onProgress) {
      const response = await sendRequest({
        method: 'POST',
        url: '/attachments',
        // axios sends the whole buffer behind a view, so it gets a buffer of exactly these bytes.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': CONTENT_TYPE_BY_IMAGE_FORMAT[format] },
        timeout: REQUEST_TIMEOUT_MS + Math.ceil(bytes.length * TRANSFER_MS_PER_BYTE),
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return parseJson(response, attachmentResponseSchema).attachmentId;
    },
    downloadAttachment: async (params) =>
      parseImage(
        await sendRequest<ArrayBuffer>({
          url: '/attachments',
          params,
          responseType: 'arraybuffer',
          timeout: DOWNLOAD_TIMEOUT_MS,
        }),
      ),
  };
}

export function createHttpClientFactory({
  scheme,
  adapter,
}: HttpClientOptions): ConnectorClientFactory {
  return (address, deviceToken) =>
    createHttpClient({
      baseURL: `${scheme}://${formatConnectorAddress(address)}`,
      headers: deviceToken === undefined ? {} : { Authorization: `Bearer ${deviceToken}` },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      adapter,
      // On Node. A phone's HTTP stack follows redirects, and drops Authorization for another host.
      maxRedirects: 0,
      proxy: false,
    });
}
