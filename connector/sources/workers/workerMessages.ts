import type { DriverFailure } from '../sql/DriverError';
import type { RowFilter, SqlResult, SqlStatement, SqlValue } from '../sql/SqlConnection';

export type WorkerRequest =
  | { type: 'open'; address: string }
  | { type: 'execute'; statement: SqlStatement; parameters: SqlValue[]; rowFilter?: RowFilter }
  | { type: 'ping' | 'begin' | 'commit' | 'rollback' | 'close' };

/** A worker answers each request, in order. */
export type WorkerResponse =
  { result: SqlResult } | { failure: DriverFailure; isConnectionLost: boolean };
