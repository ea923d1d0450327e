import type { ErrorCode } from '@rowpad/protocol/errors';

export type SourceErrorCode = Extract<
  ErrorCode,
  | 'source_unavailable'
  | 'source_refused'
  | 'read_only'
  | 'unknown_field'
  | 'value_required'
  | 'value_invalid'
  | 'value_too_long'
  | 'value_out_of_range'
  | 'duplicate_value'
  | 'missing_reference'
  | 'still_referenced'
>;

/** A failure of a source, in terms common to all engines. `message` never holds a password. */
export class SourceError extends Error {
  override readonly name = 'SourceError';
  readonly code: SourceErrorCode;
  readonly column: string | undefined;

  constructor(
    code: SourceErrorCode,
    message: string,
    options: { column?: string; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.column = options.column;
  }
}
