import { findControlByField } from '@rowpad/protocol/findControlByField';

import type { ChangeFailure } from '@/models/ChangeSummary';
import type { RecordEdit } from '@/models/RecordEdit';
import type { ConnectionSession } from '@/sync/types';

import type { FormStack } from './FormStack';

/**
 * Shows `refusal` at its field, opening the row that it concerns. Returns false if no control shows
 * it. A row whose deletion was refused is put back, because the user has no other way to keep it.
 */
export function showRefusal(
  stack: FormStack,
  refusal: ChangeFailure,
  session: Pick<ConnectionSession, 'resolveKey'>,
): boolean {
  const { formId, field, code } = refusal;
  const refusedKey = session.resolveKey(formId, refusal.key);
  const isRefused = (edit: RecordEdit) =>
    edit.formId === formId && session.resolveKey(formId, edit.key) === refusedKey;
  const containsRefused = (edit: RecordEdit): boolean =>
    isRefused(edit) || Object.values(edit.children).flat().some(containsRefused);

  const { record, link } = stack.top;
  if (isRefused(record.edit)) {
    if (field === null || field === link?.childField) return false;
    const control = findControlByField(record.form, field);
    if (!control || !record.evaluator.isVisible(control)) return false;
    stack.top.showRefusal(field, code);
    return true;
  }
  for (const subForm of record.form.subForms) {
    const child = record.edit.children[subForm.id]?.find(containsRefused);
    if (child?.isDeleted) stack.top.applyChild(subForm.id, { ...child, isDeleted: false });
    else if (child && stack.openChild(subForm, child)) return showRefusal(stack, refusal, session);
  }
  return false;
}
