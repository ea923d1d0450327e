import type { FormDefinition } from '@rowpad/protocol/form';

import type { ChildList, EvaluatedRecord } from '@/editor/EditEvaluator';
import { getRecordTitle } from '@/models/recordTitle';
import { text } from '@/text';

/** `Order lines` becomes `order lines` inside a sentence; an acronym such as `PO` stays. */
export function convertToSentenceCase(name: string): string {
  return /^.[A-Z]/.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);
}

export function getRecordName(form: FormDefinition, fallbackName: string): string {
  return convertToSentenceCase(form.recordName ?? fallbackName);
}

export function getListLabel({ subForm, form }: ChildList): string {
  return subForm.label ?? form.name;
}

/** A row is not named after its link field, which all of its siblings share. */
export function omitListColumn(form: FormDefinition, field: string | undefined): FormDefinition {
  return { ...form, listColumns: form.listColumns.filter((column) => column !== field) };
}

/** The title of the record as stored, so that it does not change with every keystroke. */
export function getEditorTitle({ form, edit }: EvaluatedRecord, linkField?: string): string {
  if (edit.base) return getRecordTitle(omitListColumn(form, linkField), edit.base) || form.name;
  const fallbackName = linkField === undefined ? text.editor.record : text.editor.row;
  return text.editor.newTitle(getRecordName(form, fallbackName));
}
