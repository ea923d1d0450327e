import type { SourceErrorCode } from '../SourceError';
import type { DriverFailure } from '../sql/DriverError';
import { classifySqlState } from '../sql/sqlStates';

/** Errors whose SQLSTATE is too general, by error number. */
const CODE_BY_ERROR_NUMBER: Record<number, SourceErrorCode> = {
  1021: 'source_unavailable', // ER_DISK_FULL
  1048: 'value_required', // ER_BAD_NULL_ERROR
  1062: 'duplicate_value', // ER_DUP_ENTRY
  1114: 'source_unavailable', // ER_RECORD_FILE_FULL
  1205: 'source_unavailable', // ER_LOCK_WAIT_TIMEOUT
  1216: 'missing_reference', // ER_NO_REFERENCED_ROW
  1217: 'missing_reference', // ER_ROW_IS_REFERENCED
  1265: 'value_invalid', // WARN_DATA_TRUNCATED
  1290: 'read_only', // ER_OPTION_PREVENTS_STATEMENT
  1317: 'source_unavailable', // ER_QUERY_INTERRUPTED
  1364: 'value_required', // ER_NO_DEFAULT_FOR_FIELD
  1366: 'value_invalid', // ER_TRUNCATED_WRONG_VALUE_FOR_FIELD
  1451: 'missing_reference', // ER_ROW_IS_REFERENCED_2
  1452: 'missing_reference', // ER_NO_REFERENCED_ROW_2
  1906: 'read_only', // MariaDB: a value for a generated column
  1927: 'source_unavailable', // MariaDB: ER_CONNECTION_KILLED
  2006: 'source_unavailable', // CR_SERVER_GONE_ERROR
  2013: 'source_unavailable', // CR_SERVER_LOST
  3105: 'read_only', // ER_NON_DEFAULT_VALUE_FOR_GENERATED_COLUMN
  3819: 'value_invalid', // ER_CHECK_CONSTRAINT_VIOLATED
  4025: 'value_invalid', // MariaDB: ER_CONSTRAINT_FAILED
};

const COLUMN_PATTERN =
  /(?:Column|Field) '(.+)' (?:cannot|doesn't)|for column (?:'(.+)'|.*`([^`]+)`) at row|CONSTRAINT `[^`.]+\.([^`]+)` failed/;
/** A column's character set cannot hold a parameter that is compared with it. */
const COLLATION_ERROR_NUMBERS = [1267, 3988];

/** Most messages quote the value, so only names are taken from them. */
export function classifyMysqlError(
  errorNumber: number,
  sqlState: string,
  message: string,
): DriverFailure {
  const isMessageSafe = /^(?:08|28|42S)/.test(sqlState) || [1142, 1143, 1205].includes(errorNumber);
  return {
    code: CODE_BY_ERROR_NUMBER[errorNumber] ?? classifySqlState(sqlState),
    detail: `${isMessageSafe ? `${message}, ` : ''}error ${errorNumber}`,
    column: COLUMN_PATTERN.exec(message)?.slice(1).find(Boolean),
    constraint: /.*for key '(.+)'$/s.exec(message)?.[1],
    isParameterRefused: COLLATION_ERROR_NUMBERS.includes(errorNumber),
  };
}
