import type { QueryCompiler, RawBuilder } from 'kysely';

import type { ColumnSchema, TableSchema } from '../Source';
import type { ParameterType, SqlConnection, SqlValue } from './SqlConnection';

export type Sql = RawBuilder<unknown>;
export type StoredValue = NonNullable<SqlValue>;

/** Converts between a column's stored values and their canonical form. */
export interface ColumnCodec {
  decode(storedValue: StoredValue): string | boolean;
  /** Returns undefined if the column cannot hold `text`. */
  encode(text: string): StoredValue | undefined;
  /** For keys whose canonical text does not identify the stored value. */
  decodeKey?(storedValue: StoredValue): string;
  encodeKey?(text: string): StoredValue | undefined;
  /** Wraps the column where it is read. */
  wrapColumn?(reference: Sql): Sql;
  /** Wraps a parameter that is written to the column or compared with it. */
  wrapParameter?(parameter: Sql): Sql;
}

export interface SqlColumn {
  schema: ColumnSchema;
  /** Differs whenever `codec` does. */
  nativeType: string;
  codec: ColumnCodec;
  /** The column's DEFAULT, as SQL that a SELECT can evaluate. Empty if there is none. */
  defaultExpression?: string;
  /** Columns of different families are compared as text. */
  typeFamily?: string;
  parameterType?: ParameterType;
  /** One-based, and unchanged when an earlier column is dropped. */
  ordinal?: number;
}

/** The part of a column that follows from its declared type. */
export type ColumnType = Pick<SqlColumn, 'codec' | 'typeFamily' | 'parameterType'> &
  Pick<ColumnSchema, 'dataType' | 'maxLength' | 'scale' | 'hasOffset' | 'options'>;

export interface SqlTable extends Omit<TableSchema, 'columns'> {
  /** Without its schema. */
  localName: string;
  schemaName?: string;
  columns: SqlColumn[];
  /** The column that an error is reported at, by the name of a constraint or unique index. */
  columnByConstraint?: Map<string, string>;
  /** An expression whose value differs after any write to the row; it keys cached blob digests. */
  rowIdentity?: Sql;
  /** What a RETURNING clause can report. Triggers may change a `row` after it is evaluated. */
  returning?: { insert?: 'row' | 'key'; update?: 'row' | 'key' };
  /** Follows INSERT and UPDATE, to override a table's own conflict resolution. */
  conflictClause?: Sql;
}

/** `search` and `filter` may scan a table, so they never take the connections of other lanes. */
export type Lane = 'read' | 'filter' | 'search' | 'write';

/** What differs between SQL engines. An absent member is a capability that the engine lacks. */
export interface SqlDialect {
  compiler: QueryCompiler;
  connectionLimits: Record<Lane, number>;
  openConnection(): Promise<SqlConnection>;
  readTables(connection: SqlConnection): Promise<SqlTable[]>;

  limitSyntax: 'limit' | 'top' | 'fetch';
  /** `transaction`: the transaction itself excludes other writers. `update`: a no-op UPDATE. */
  lockSyntax: 'forUpdate' | 'tableHint' | 'update' | 'transaction';
  /** `(a, b) > (?, ?)` is supported and uses an index. */
  hasRowComparison: boolean;
  /** An UPDATE or DELETE reports the number of rows that its condition matched. */
  hasExactRowCount: boolean;
  /** Follows the table name in an INSERT with no values. */
  defaultValuesClause: Sql;
  /** Reads the auto-increment value of the session's last INSERT. */
  identityQuery?: { sql: string; isInSameBatch: boolean };

  /** The text of a column as search compares it. */
  convertToText(reference: Sql, column: SqlColumn): Sql;
  /** Without it, the connection's worker filters batches of rows. */
  search?: {
    createPatterns(foldedText: string): string[];
    /** `getPattern` returns the parameter for an index of `createPatterns`' result. */
    matchPatterns(text: Sql, getPattern: (index: number) => Sql): Sql;
  };
  /** Without it, every column is fetched and hashed by the connector. */
  hashColumns?(table: SqlTable, columns: SqlColumn[]): Sql;
  /** Serializes a row's forwarded columns in the database. Requires `hashColumns`. */
  json?: {
    /** Whether `buildObject` yields the canonical value of `column` without its codec. */
    supportsColumn(column: SqlColumn): boolean;
    buildObject(table: SqlTable, columns: SqlColumn[]): Sql;
  };
  /** Without it, the connection's worker hashes the blob. */
  digestBlob?(reference: Sql): Sql;
  transactionIds?: {
    expression: string;
    /** Takes the id, and returns `committed`, `aborted`, `in progress` or null. */
    statusQuery: string;
  };
}
