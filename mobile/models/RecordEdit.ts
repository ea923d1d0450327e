import type { FieldValues } from '@rowpad/protocol/record';

import type { LocalRecord } from './LocalRecord';

/** What the user did to one record and its children since the editor opened. */
export interface RecordEdit {
  formId: string;
  /** The base record's key, or a temporary key for a new record. */
  key: string;
  /** Fixed when the editor opens; a refresh must not advance it. Null for a new record. */
  base: LocalRecord | null;
  /** Changed fields only. Canonical in a save; as typed in a draft. */
  values: FieldValues;
  /** Display text of each lookup field in `values`. */
  lookupTexts: Record<string, string>;
  /** Marks a child for deletion. */
  isDeleted: boolean;
  /** Added, changed and deleted children, by sub form id. Untouched ones are absent. */
  children: Record<string, RecordEdit[]>;
}

/** Unsaved editor input. */
export interface Draft {
  id: string;
  edit: RecordEdit;
  /** The child editor that was open, with input not yet applied to `edit`. */
  openChild: { subFormId: string; edit: RecordEdit } | null;
  /** The failed change that saving this draft replaces. */
  replacesChangeId: string | null;
  /** The decimal separator that number input in `edit` was typed with. */
  decimalSeparator: string;
  title: string;
  updatedAt: string;
}
