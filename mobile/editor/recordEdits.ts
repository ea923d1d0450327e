import type { FormDefinition } from '@rowpad/protocol/form';
import { findForm } from '@rowpad/protocol/formFields';
import { shallow } from 'zustand/vanilla/shallow';

import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';

import { mapNumberInputs } from './inputValues';

export function createEmptyEdit(formId: string, key: string, base: LocalRecord | null): RecordEdit {
  return { formId, key, base, values: {}, lookupTexts: {}, isDeleted: false, children: {} };
}

/** Whether saving `edit` would change nothing. */
export function isEmptyEdit(edit: RecordEdit): boolean {
  return (
    edit.base !== null &&
    !edit.isDeleted &&
    Object.keys(edit.values).length === 0 &&
    Object.values(edit.children).flat().every(isEmptyEdit)
  );
}

/** Compares child edits by identity: `applyChildEdit` keeps the untouched ones. */
export function areEditsEqual(left: RecordEdit, right: RecordEdit): boolean {
  const getChildEdits = (edit: RecordEdit) => Object.values(edit.children).flat();
  return shallow(left.values, right.values) && shallow(getChildEdits(left), getChildEdits(right));
}

/** Adds or replaces the edit of one child. Deleting a child that was never saved drops its edit. */
export function applyChildEdit(
  parent: RecordEdit,
  subFormId: string,
  child: RecordEdit,
): RecordEdit {
  const siblings = parent.children[subFormId] ?? [];
  const isListed = siblings.some(({ key }) => key === child.key);
  const edits = (isListed ? siblings : [...siblings, child])
    .map((edit) => (edit.key === child.key ? child : edit))
    .filter((edit) => edit.base !== null || !edit.isDeleted);
  return { ...parent, children: { ...parent.children, [subFormId]: edits } };
}

/** Applies `convertText` to every number input of `edit` and of its descendants. */
export function convertNumberInputs(
  edit: RecordEdit,
  forms: readonly FormDefinition[],
  convertText: (text: string) => string,
): RecordEdit {
  const form = findForm(forms, edit.formId);
  const children = Object.entries(edit.children).map(([subFormId, edits]) => [
    subFormId,
    edits.map((child) => convertNumberInputs(child, forms, convertText)),
  ]) satisfies [string, RecordEdit[]][];
  return {
    ...edit,
    values: form ? mapNumberInputs(form, edit.values, convertText) : edit.values,
    children: Object.fromEntries(children),
  };
}
