import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@rowpad/protocol/errors';
import type { FormRecord } from '@rowpad/protocol/record';

/**
 * `unreachable` covers timeouts and TLS failures; `invalid_response` is a foreign server;
 * `different_connector` is a connector other than the one that a connection was paired with.
 */
export type ConnectorErrorCode =
  ErrorCode | 'unreachable' | 'invalid_response' | 'cancelled' | 'different_connector';

export function isKnownErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, code);
}

export class ConnectorError extends Error {
  override readonly name = 'ConnectorError';
  readonly code: ConnectorErrorCode;
  readonly field: string | undefined;
  readonly serverRecord: FormRecord | null | undefined;

  constructor(
    code: ConnectorErrorCode,
    message: string,
    details: { field?: string; serverRecord?: FormRecord | null } = {},
  ) {
    super(message);
    this.code = code;
    this.field = details.field;
    this.serverRecord = details.serverRecord;
  }
}

/** Any other error is a fault on the device, which is handled like one of the connector. */
export function convertToConnectorError(error: unknown): ConnectorError {
  return error instanceof ConnectorError
    ? error
    : new ConnectorError('internal_error', String(error));
}
