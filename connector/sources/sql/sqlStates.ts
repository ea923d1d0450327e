import type { SourceErrorCode } from '../SourceError';

/** By SQLSTATE or by its two-character class, as PostgreSQL, MySQL and ODBC define them. */
const CODE_BY_SQL_STATE: Record<string, SourceErrorCode> = {
  '08': 'source_unavailable',
  '22': 'value_invalid',
  '22001': 'value_too_long',
  '22003': 'value_out_of_range',
  '22008': 'value_out_of_range',
  '23502': 'value_required',
  '23503': 'missing_reference',
  '23001': 'missing_reference',
  '23505': 'duplicate_value',
  '23514': 'value_invalid',
  '25006': 'read_only',
  '28': 'source_unavailable',
  '40': 'source_unavailable',
  '42703': 'unknown_field',
  '42P01': 'unknown_field',
  '42S02': 'unknown_field',
  '42S22': 'unknown_field',
  '428C9': 'read_only',
  '53': 'source_unavailable',
  '55P03': 'source_unavailable',
  '57': 'source_unavailable',
  '58': 'source_unavailable',
  HYT00: 'source_unavailable',
  HYT01: 'source_unavailable',
};

export function classifySqlState(sqlState: string): SourceErrorCode {
  return CODE_BY_SQL_STATE[sqlState] ?? CODE_BY_SQL_STATE[sqlState.slice(0, 2)] ?? 'source_refused';
}
