import type { SourceErrorCode } from '../SourceError';
import type { DriverFailure } from '../sql/DriverError';

/** Messages are matched, because the ODBC driver passes no extended result code. */
const CODE_BY_MESSAGE: [RegExp, SourceErrorCode][] = [
  [/NOT NULL constraint failed/, 'value_required'],
  [/UNIQUE constraint failed/, 'duplicate_value'],
  [/FOREIGN KEY constraint failed/, 'missing_reference'],
  [/CHECK constraint failed|datatype mismatch|cannot store \w+ value/, 'value_invalid'],
  [/readonly database|cannot (?:UPDATE|INSERT into) generated column/, 'read_only'],
  [/no such (?:column|table)|has no column named/, 'unknown_field'],
  [
    /is locked|unable to open|disk I\/O|disk is full|not a database|is malformed/,
    'source_unavailable',
  ],
];

/** SQLite's own messages name tables and columns, and never quote a value. */
export function classifySqliteError(message: string): DriverFailure {
  const code = CODE_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1] ?? 'source_refused';
  const constraint = /(?:NULL|UNIQUE|CHECK) constraint failed: (.+?)(?: \(\d+\))?$/.exec(
    message,
  )?.[1];
  return { code, detail: message, constraint };
}

/** Maps the constraint texts of `classifySqliteError` to columns. */
export function mapSqliteConstraints(
  table: string,
  columns: string[],
  primaryKey: string[],
): Map<string, string> {
  const columnGroups = [...columns.map((column) => [column]), primaryKey];
  return new Map(
    columnGroups.map((group) => [
      group.map((column) => `${table}.${column}`).join(', '),
      group.at(-1) ?? '',
    ]),
  );
}
