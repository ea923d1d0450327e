import { SourceError, type SourceErrorCode } from '../SourceError';

export interface DriverFailure {
  /** Either direction of a foreign key violation is `missing_reference`. */
  code: SourceErrorCode;
  /** Safe to log: it holds no record value and no password. */
  detail: string;
  column?: string;
  constraint?: string;
  /** The engine could not convert a parameter, such as a malformed key, to its column's type. */
  isParameterRefused?: boolean;
  parameterIndex?: number;
}

const MESSAGE_BY_CODE: Record<SourceErrorCode, string> = {
  source_unavailable: 'The database is unavailable',
  source_refused: 'The database refused the statement',
  read_only: 'The database does not allow this write',
  unknown_field: 'A table or column does not exist',
  value_required: 'A required column has no value',
  value_invalid: 'A value is invalid for its column',
  value_too_long: 'A value is too long for its column',
  value_out_of_range: "A value is outside its column's range",
  duplicate_value: 'A unique column already holds this value',
  missing_reference: 'A value refers to a row that does not exist',
  still_referenced: 'Other rows refer to this row',
};

export function createSourceError({ code, detail, column }: DriverFailure): SourceError {
  const location = column === undefined ? '' : ` (column "${column}")`;
  return new SourceError(code, `${MESSAGE_BY_CODE[code]}${location}: ${detail}`, { column });
}

/** A classified failure. It omits the driver's own error, whose message can quote record values. */
export class DriverError extends SourceError {
  constructor(readonly failure: DriverFailure) {
    super(failure.code, createSourceError(failure).message, { column: failure.column });
  }
}

export function createUnavailableError(detail: string): DriverError {
  return new DriverError({ code: 'source_unavailable', detail });
}

/** For network and login errors. Node's AggregateError for a refused connection has no message. */
export function describeConnectionError(error: unknown): string {
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
