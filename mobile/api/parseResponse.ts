import { errorBodySchema, type ErrorCode } from '@rowpad/protocol/errors';
import { CONTENT_TYPE_BY_IMAGE_FORMAT, IMAGE_FORMATS } from '@rowpad/protocol/imageFormat';
import { isCancel, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { ImageData } from './ConnectorClient';
import { ConnectorError, isKnownErrorCode, type ConnectorErrorCode } from './ConnectorError';

const OK_STATUS = 200;

/** For a code that only a later connector knows. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  400: 'malformed_request',
  401: 'unauthorized',
  402: 'licence_expired',
  403: 'unauthorized',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  422: 'source_refused',
  429: 'rate_limited',
  503: 'source_unavailable',
};

/** For a body that the connector did not write, as from a reverse proxy in front of it. */
const PROXY_ERROR_CODE_BY_STATUS: Record<number, ConnectorErrorCode> = {
  401: 'unauthorized',
  403: 'unauthorized',
  413: 'too_large',
  429: 'rate_limited',
  502: 'unreachable',
  503: 'unreachable',
  504: 'unreachable',
};

function createResponseError(status: number, data: unknown): ConnectorError {
  const body = errorBodySchema.safeParse(data).data;
  if (!body) {
    const code = PROXY_ERROR_CODE_BY_STATUS[status] ?? 'invalid_response';
    return new ConnectorError(code, `status ${status} without a connector's body`);
  }
  const code = isKnownErrorCode(body.code) ? body.code : ERROR_CODE_BY_STATUS[status];
  return new ConnectorError(code ?? 'internal_error', body.message, body);
}

/** The cause is not attached, because it holds the request's headers and so the token. */
export function convertRequestFailure(cause: unknown): never {
  if (isCancel(cause)) throw new ConnectorError('cancelled', 'the request was aborted');
  throw new ConnectorError(
    'unreachable',
    cause instanceof Error ? cause.message : 'request failed',
  );
}

export function parseJson<Body>(
  { status, data }: AxiosResponse<unknown>,
  schema: z.ZodType<Body>,
): Body {
  if (status !== OK_STATUS) throw createResponseError(status, data);
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new ConnectorError('invalid_response', 'the response body does not match the API');
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

export function parseImage({ status, data, headers }: AxiosResponse<ArrayBuffer>): ImageData {
  const bytes = new Uint8Array(data);
  if (status !== OK_STATUS) throw createResponseError(status, decodeJson(bytes));
  const contentType = String(headers['content-type']);
  const format = IMAGE_FORMATS.find((it) =>
    contentType.startsWith(CONTENT_TYPE_BY_IMAGE_FORMAT[it]),
  );
  if (format) return { bytes, format };
  throw new ConnectorError('invalid_response', `content type "${contentType}" is not an image`);
}
