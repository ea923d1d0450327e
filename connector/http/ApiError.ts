import type { ErrorBody, ErrorCode } from '@rowpad/protocol/errors';

type ErrorDetails = Pick<ErrorBody, 'field' | 'serverRecord'>;

/** A refusal that is sent to the device. `message` never holds a token or a record's values. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
