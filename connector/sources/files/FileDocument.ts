import type { FieldValue } from '@rowpad/protocol/record';

import type { TableSchema } from '../Source';

export interface FileRow {
  /** The one-based line or row number. It addresses the row within one FileDocument only. */
  rowNumber: number;
  /** Canonical values, in the order of the schema's columns. */
  values: FieldValue[];
  /** Column indexes of the cells that hold a formula. */
  formulaIndexes?: number[];
  /** By column index. */
  blobs?: Map<number, Uint8Array>;
}

/** Immutable: indexes are cached by the identity of `rows`. */
export interface FileTable {
  schema: TableSchema;
  rows: FileRow[];
  /** What messages call a `rowNumber`. */
  rowNoun: 'line' | 'row';
}

/** Canonical values by column index. */
export type ValuesByIndex = Map<number, FieldValue>;

/** Edits of a FileDocument, held in memory. Each returns the row as it will read back. */
export interface FileDraft {
  insertRow(table: FileTable, values: ValuesByIndex): Promise<FileRow>;
  updateRow(table: FileTable, row: FileRow, values: ValuesByIndex): Promise<FileRow>;
  deleteRow(table: FileTable, row: FileRow): Promise<void>;
  /** The new file, and what `parseDocument` would return for it. Parses only the changed parts. */
  serialize(): Promise<{ bytes: Buffer; document: FileDocument }>;
}

/** The parsed content of a file at one moment. */
export interface FileDocument {
  tables: FileTable[];
  /** Absent for a format that cannot be written. */
  createDraft?: () => Promise<FileDraft>;
}

export interface FileFormat {
  maxFileBytes: number;
  /** `previousSchemas` come from the last parse; they keep inferred column types stable. */
  parseDocument(bytes: Buffer, previousSchemas: TableSchema[]): Promise<FileDocument>;
}
