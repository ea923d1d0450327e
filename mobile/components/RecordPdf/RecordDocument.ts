/** A record as display text, ready to be laid out on paper. Nothing in it is escaped. */
export interface RecordDocument {
  languageTag: string;
  formName: string;
  title: string;
  updatedLine: string | undefined;
  createdLine: string;
  hasUnsentChanges: boolean;
  sections: DocumentSection[];
}

export interface DocumentSection {
  heading: string | undefined;
  fields: DocumentField[];
  tables: DocumentTable[];
}

export type DocumentField = { label: string } & (
  | { kind: 'text' | 'number' | 'paragraph' | 'note'; value: string }
  /** `dataUri` is null if the image is not on the device. */
  | { kind: 'image' | 'signature'; dataUri: string | null }
);

export interface DocumentTable {
  heading: string;
  columns: { label: string; isNumber: boolean }[];
  /** A row has one cell a column, and the tables of its own sub forms. */
  rows: { cells: (DocumentField | undefined)[]; tables: DocumentTable[] }[];
  isComplete: boolean;
  totals: DocumentField[];
}
