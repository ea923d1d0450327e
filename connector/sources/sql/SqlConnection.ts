export type SqlValue = string | number | bigint | boolean | Uint8Array | null;

/** An ODBC SQL type, for drivers that cannot infer a parameter's type. */
export interface ParameterType {
  code: number;
  size: number;
  scale: number;
}

export interface SqlStatement {
  sql: string;
  /** Identifies `sql` for drivers that prepare by name. Absent for a statement that runs once. */
  name?: string;
  /** `sql` names an ODBC catalog function, and the parameters are its schema and table. */
  isCatalogCall?: boolean;
  parameterTypes?: (ParameterType | undefined)[];
  /** Result columns that a worker replaces with the digest of their bytes. */
  digestIndexes?: number[];
}

/** Keeps rows in which one group of result columns, joined by spaces, contains `foldedText`. */
export interface RowFilter {
  foldedText: string;
  indexGroups: number[][];
  maxMatchCount: number;
}

export interface ExecuteOptions {
  /** Cancels the statement on a database server. */
  signal?: AbortSignal;
  /** Applied by worker connections. */
  rowFilter?: RowFilter;
}

export interface SqlResult {
  rows: SqlValue[][];
  affectedRowCount: number;
  /** With a `rowFilter`: the last row that it examined. */
  lastScannedRow?: SqlValue[];
}

/** One session with a database. Its methods reject with a DriverError. */
export interface SqlConnection {
  readonly isReusable: boolean;
  execute(
    statement: SqlStatement,
    parameters?: SqlValue[],
    options?: ExecuteOptions,
  ): Promise<SqlResult>;
  beginTransaction(): Promise<unknown>;
  endTransaction(action: 'commit' | 'rollback'): Promise<unknown>;
  /** Never rejects, and does not wait for a statement in progress. */
  close(): Promise<void>;
}
