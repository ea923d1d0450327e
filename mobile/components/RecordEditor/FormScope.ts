import type { Control, SubForm } from '@rowpad/protocol/form';

import type { RecordForm } from '@/editor/RecordForm';
import type { RecordEdit } from '@/models/RecordEdit';
import type { ConnectionSession } from '@/sync/types';

export type RecordAction = Exclude<Control['action'], 'scan' | undefined>;

/** What the controls of one form share. It keeps its identity, so they render independently. */
export interface FormScope {
  form: RecordForm;
  session: ConnectionSession;
  isReadOnly: boolean;
  /** Aborts when the form's editor closes. */
  signal: AbortSignal;
  runAction(action: RecordAction): void;
  /** Opens the child editor, on a new row if `edit` is absent. */
  openRow(subForm: SubForm, edit?: RecordEdit): void;
  flushDraft(): void;
}

export interface ControlProps {
  scope: FormScope;
  control: Control;
}

/** The props of a control that edits one column. */
export interface InputProps extends ControlProps {
  field: string;
}
