import { classifyMysqlError } from '../mysql/classifyMysqlError';
import type { SourceErrorCode } from '../SourceError';
import type { DriverFailure } from '../sql/DriverError';
import { classifySqlState } from '../sql/sqlStates';
import { classifySqliteError } from '../sqlite/classifySqliteError';
import { identifyDbms } from './identifyDbms';

const SQL_SERVER_CODES: Record<number, SourceErrorCode> = {
  271: 'read_only', // A computed column
  273: 'read_only', // A rowversion column
  515: 'value_required',
  544: 'read_only', // An identity column
  1222: 'source_unavailable', // A lock timeout
  2601: 'duplicate_value',
  2627: 'duplicate_value',
  2628: 'value_too_long', // Its SQLSTATE is 42000, not 22001
  3906: 'read_only', // A read-only database
  8102: 'read_only',
};

/** These hold in every language of Office, unlike the messages below. */
const ACCESS_CODES_BY_NUMBER: Record<number, SourceErrorCode> = {
  [-1605]: 'duplicate_value',
  [-3010]: 'unknown_field', // An unknown name is taken for a parameter
};

/** Access reports these under the general states 23000 and HY000. */
const ACCESS_CODES_BY_MESSAGE: [RegExp, SourceErrorCode][] = [
  [/related record/, 'missing_reference'],
  [/must enter a value|cannot contain a Null value|zero-length string/, 'value_required'],
  [/validation rule/, 'value_invalid'],
  [/field is too small/, 'value_too_long'],
  [/locked|already in use|opened exclusively|network (?:access|error)/, 'source_unavailable'],
  [/updateable query|read-only/, 'read_only'],
];

function classifySqlServerError(nativeCode: number, message: string): SourceErrorCode | undefined {
  // 547 stands for foreign keys and checks alike.
  if (nativeCode === 547) return /\bCHECK\b/.test(message) ? 'value_invalid' : 'missing_reference';
  return SQL_SERVER_CODES[nativeCode];
}

function classifyAccessError(nativeCode: number, message: string): SourceErrorCode | undefined {
  return (
    ACCESS_CODES_BY_NUMBER[nativeCode] ??
    ACCESS_CODES_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1]
  );
}

export function classifyOdbcError(
  error: { message: string; sqlState: string; nativeCode: number },
  dbmsName: string,
): DriverFailure {
  const { sqlState, nativeCode } = error;
  // Each component that passes a message on prefixes its name in brackets.
  const message = error.message.replace(/^(?:\[[^\]]*\])+/, '').trim();
  const dbms = identifyDbms(dbmsName);
  if (dbms === 'sqlite') return classifySqliteError(message);
  if (dbms === 'mysql') return classifyMysqlError(nativeCode, sqlState, message);
  let code: SourceErrorCode | undefined;
  if (dbms === 'sqlServer') code = classifySqlServerError(nativeCode, message);
  if (dbms === 'access') code = classifyAccessError(nativeCode, message);
  const isMessageSafe = /^(?:08|42S|HYT|IM)/.test(sqlState);
  return {
    code: code ?? classifySqlState(sqlState),
    detail: `${isMessageSafe ? `${message}, ` : ''}SQLSTATE ${sqlState}, error ${nativeCode}`,
    column: (/column (["'])(.+?)\1/.exec(message) ?? /(')[^'.]+\.([^']+)'/.exec(message))?.[2],
    constraint: /(?:constraint|index) (["'])(.+?)\1/.exec(message)?.[2],
    isParameterRefused: ['22P02', '22007', '22018'].includes(sqlState),
  };
}
