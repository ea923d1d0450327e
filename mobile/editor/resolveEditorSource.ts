import { findForm } from '@rowpad/protocol/formFields';
import { formatNumberInput, parseNumberInput } from '@rowpad/protocol/values/number';

import type { EditorTarget } from '@/app/routes';
import type { ChangeFailure } from '@/models/ChangeSummary';
import type { Draft, RecordEdit } from '@/models/RecordEdit';
import type { ConnectionSession } from '@/sync/types';

import { createNewEdit, type NewRecordContext } from './newRecords';
import { convertNumberInputs } from './recordEdits';

/** A route's target, or a duplicate that the editor made. */
export type EditorSource = EditorTarget | { kind: 'duplicate'; edit: RecordEdit };

/** What an editor starts from. */
export interface InitialInput {
  /** The stored record to follow; null for one that is not stored yet. */
  storedKey: string | null;
  /** As typed. Null while the record has to be read, and for a source that no longer exists. */
  edit: RecordEdit | null;
  openChild: Draft['openChild'];
  /** The draft that is continued. */
  draftId: string | null;
  replacesChangeId: string | null;
  refusal: ChangeFailure | null;
}

type SourceSession = Pick<ConnectionSession, 'drafts' | 'queue' | 'getEditOfChange' | 'resolveKey'>;

const NO_INPUT: InitialInput = {
  storedKey: null,
  edit: null,
  openChild: null,
  draftId: null,
  replacesChangeId: null,
  refusal: null,
};

function createInput(edit: RecordEdit): InitialInput {
  return { ...NO_INPUT, storedKey: edit.base?.key ?? null, edit };
}

function findRefusal(session: SourceSession, changeId: string | null): ChangeFailure | null {
  return session.queue.getState().changes.find(({ id }) => id === changeId)?.failure ?? null;
}

function readDraft(draft: Draft, session: SourceSession, context: NewRecordContext): InitialInput {
  const { forms, separators } = context;
  const decimal = draft.decimalSeparator;
  const draftSeparators = { decimal, grouping: decimal === ',' ? '.' : ',' };
  const convertText = (text: string) => {
    const number = parseNumberInput(text, draftSeparators);
    return number === undefined ? text : formatNumberInput(number, separators);
  };
  const convertEdit = (edit: RecordEdit) =>
    decimal === separators.decimal ? edit : convertNumberInputs(edit, forms, convertText);
  return {
    ...createInput(convertEdit(draft.edit)),
    openChild: draft.openChild && { ...draft.openChild, edit: convertEdit(draft.openChild.edit) },
    draftId: draft.id,
    replacesChangeId: draft.replacesChangeId,
    refusal: findRefusal(session, draft.replacesChangeId),
  };
}

function readChange(changeId: string, session: SourceSession, context: NewRecordContext) {
  const draft = session.drafts.getState().drafts.find((it) => it.replacesChangeId === changeId);
  if (draft) return readDraft(draft, session, context);
  const edit = session.getEditOfChange(changeId);
  if (!edit) return NO_INPUT;
  const formatText = (text: string) => formatNumberInput(text, context.separators);
  return {
    ...createInput(convertNumberInputs(edit, context.forms, formatText)),
    replacesChangeId: changeId,
    refusal: findRefusal(session, changeId),
  };
}

/** A record that has a draft or a refused change opens with that input, so neither is bypassed. */
function readRecord(
  formId: string,
  key: string,
  session: SourceSession,
  context: NewRecordContext,
) {
  const isSameRecord = (other: { formId: string; key: string }) =>
    other.formId === formId &&
    session.resolveKey(formId, other.key) === session.resolveKey(formId, key);
  const draft = session.drafts.getState().drafts.find(({ edit }) => isSameRecord(edit));
  if (draft) return readDraft(draft, session, context);
  const { changes } = session.queue.getState();
  const change = changes.find((it) => it.isEditable && it.op !== 'delete' && isSameRecord(it));
  return change ? readChange(change.id, session, context) : { ...NO_INPUT, storedKey: key };
}

export function resolveEditorSource(
  formId: string,
  source: EditorSource,
  session: SourceSession,
  context: NewRecordContext,
): InitialInput {
  switch (source.kind) {
    case 'new': {
      const form = findForm(context.forms, formId);
      return form ? createInput(createNewEdit(form, context, source.initialValues)) : NO_INPUT;
    }
    case 'duplicate':
      return createInput(source.edit);
    case 'existing':
      return readRecord(formId, source.key, session, context);
    case 'change':
      return readChange(source.changeId, session, context);
    case 'draft': {
      const draft = session.drafts.getState().drafts.find(({ id }) => id === source.draftId);
      return draft ? readDraft(draft, session, context) : NO_INPUT;
    }
  }
}
