import type { Source } from '../Source';

/** A canonical value, or the bytes of a blob. */
export type FixtureValue = string | boolean | Uint8Array | null;

export interface FixtureColumn {
  name: string;
  /** `decimal` has 2 decimal places, and `text` at most 100 characters. */
  type: 'text' | 'int' | 'bigint' | 'decimal' | 'date' | 'datetime' | 'bool' | 'blob';
  // The rest are used only with the capability `constraints`.
  isRequired?: boolean;
  isUnique?: boolean;
  isAutoIncrement?: boolean;
  references?: { table: string; column: string };
}

export interface FixtureTable {
  name: string;
  columns: FixtureColumn[];
  key: string[];
  /** In the order of `columns`. */
  rows: FixtureValue[][];
}

export type Capability =
  /** One source holds several tables. */
  | 'multipleTables'
  /** Declared keys, NOT NULL, UNIQUE, foreign keys, lengths and auto-increment. */
  | 'constraints'
  | 'blobs'
  /** Integers above 2^53. */
  | 'bigIntegers'
  /** The empty string is stored as such, not as null. */
  | 'emptyText'
  /** Names outside ASCII. */
  | 'unicodeNames';

export interface SourceFixture {
  source: Source;
  /** Opens the same data again, as another program would. The harness closes it. */
  openOtherSource(): Promise<Source>;
  /** Closes every source and removes the data. */
  dispose(): Promise<void>;
}

/** What the contract suite needs of an engine or a file format. */
export interface SourceHarness {
  capabilities: Capability[];
  /** Stores `tables` without using the source's own write code. */
  createFixture(tables: FixtureTable[]): Promise<SourceFixture>;
}
