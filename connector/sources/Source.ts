import type { DataType } from '@rowpad/protocol/form';
import type { FieldValue, FieldValues } from '@rowpad/protocol/record';

export interface ColumnSchema {
  name: string;
  dataType: DataType;
  isNullable: boolean;
  /** The source supplies a value when an insert omits the column. */
  hasDefault: boolean;
  /** For `bool`: that value is the constant true. */
  isTrueByDefault?: boolean;
  /** An auto-increment, identity or computed column, or a spreadsheet formula. */
  isGenerated: boolean;
  maxLength?: number;
  scale?: number;
  /** For `datetime`: the column stores an instant, and its values carry an offset. */
  hasOffset?: boolean;
  /** The members of an enumerated type. */
  options?: string[];
}

export interface ForeignKey {
  columns: string[];
  referencedTable: string;
  referencedColumns: string[];
}

export interface TableSchema {
  /** Unique in the source. Outside the default schema it is `schema.table`. */
  name: string;
  columns: ColumnSchema[];
  /** Empty when the source declares none. */
  primaryKey: string[];
  foreignKeys: ForeignKey[];
  /** A view, or any table of a source that cannot be written. */
  isReadOnly: boolean;
}

/** Resolves `column` to display text: `textColumns` of the matching row, joined by spaces. */
export interface LookupJoin {
  column: string;
  table: string;
  valueColumn: string;
  textColumns: string[];
}

/**
 * What to read from a table. Callers keep one object a form version, so a source may cache
 * compiled statements by its identity.
 */
export interface RowSelection {
  table: string;
  keyColumns: string[];
  columns: string[];
  lookups: LookupJoin[];
  /** Those of `columns` that the caller only sends on, so that they may stay in `valuesJson`. */
  forwardedColumns?: string[];
  /** The caller ignores `rowVersion`, so the source need not read the other columns for it. */
  omitsRowVersion?: boolean;
}

/** The canonical text of each of `keyColumns`, in order. */
export type RowKey = string[];

export interface RowQuery {
  key?: RowKey;
  filter?: { column: string; value: string };
  /** A case-insensitive substring of any of `columns`; a lookup column matches by its text. */
  search?: { text: string; columns: string[] };
  /** Exclusive, in the direction of the order. */
  after?: RowKey;
  isDescending?: boolean;
  limit: number;
}

export interface SourceRow {
  key: RowKey;
  /** Canonical values of the selected columns. A blob is a digest, never its bytes. */
  values: FieldValues;
  /** A JSON object with the canonical values of the forwarded columns that `values` lacks. */
  valuesJson?: string;
  lookupTexts: Record<string, string>;
  /** Covers every column of the table, selected or not. */
  rowVersion: string;
  /** In a workbook: the results of the row's formulas, which change under one `rowVersion`. */
  formulaResults?: FieldValue[];
}

export type WriteValues = Record<string, FieldValue | Uint8Array>;

export interface SourceTransaction {
  /** Reads rows and keeps others from changing them until the transaction ends. */
  lockRows(selection: RowSelection, query: RowQuery): Promise<SourceRow[]>;
  /** Returns the row as stored. Never overwrites: an existing key is `duplicate_value`. */
  insertRow(selection: RowSelection, values: WriteValues): Promise<SourceRow>;
  /** Writes only `values` to exactly one row, and returns it as stored, with its new key if any. */
  updateRow(selection: RowSelection, key: RowKey, values: WriteValues): Promise<SourceRow>;
  deleteRow(selection: RowSelection, key: RowKey): Promise<void>;
  /** An id for `Source.getTransactionOutcome`, or null where the engine has none. */
  getTransactionId(): Promise<string | null>;
}

export type TransactionOutcome = 'committed' | 'aborted' | 'in_progress' | 'unknown';

/** A customer's database or file. Every method rejects with a SourceError. */
export interface Source {
  /** Reads the live schema. Later row operations use the schema that this call returned. */
  listTables(): Promise<TableSchema[]>;
  /** Whether `columns` are never null and identify each row. */
  isUniqueKey(table: string, columns: string[]): Promise<boolean>;
  /** Names the rows for which `isUniqueKey` is false, in a source that can. */
  describeKeyProblem?(table: string, columns: string[]): Promise<string | undefined>;
  /** Rows in key order. A key or filter value that the column cannot hold matches no row. */
  readRows(selection: RowSelection, query: RowQuery, signal?: AbortSignal): Promise<SourceRow[]>;
  readBlob(selection: RowSelection, key: RowKey, column: string): Promise<Uint8Array | null>;
  /** Commits after `work` resolves and rolls back if it rejects. Nothing is durable earlier. */
  runTransaction<Result>(
    work: (transaction: SourceTransaction) => Promise<Result>,
  ): Promise<Result>;
  getTransactionOutcome(transactionId: string): Promise<TransactionOutcome>;
  close(): Promise<void>;
}

/** Options of `init` that settle what a file leaves ambiguous. */
export interface SourceOptions {
  encoding?: string;
  dateOrder?: 'dmy' | 'mdy' | 'ymd';
  decimalSeparator?: '.' | ',';
  delimiter?: string;
  /** One-based. */
  headerRow?: number;
}
