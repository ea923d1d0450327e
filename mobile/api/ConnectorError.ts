import type { ErrorCode } from '@rowpad/protocol/errors';
import type { FormRecord } from '@rowpad/protocol/record';

/** `unreachable` covers timeouts and TLS failures; `invalid_response` is a foreign server. */
export type ConnectorErrorCode = ErrorCode | 'unreachable' | 'invalid_response' | 'cancelled';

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
