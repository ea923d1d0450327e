import type { ChangeFailure } from '@/models/ChangeSummary';
import type { ConnectionSession } from '@/sync/types';

import type { EvaluatedRecord } from './EditEvaluator';
import type { FormStack } from './FormStack';
import { findFieldControl } from './inputValues';

/** Shows `refusal` at its field, opening the row that it concerns. False if no control shows it. */
export function showRefusal(
  stack: FormStack,
  refusal: ChangeFailure,
  session: Pick<ConnectionSession, 'resolveKey'>,
): boolean {
  const { formId, field, code } = refusal;
  const refusedKey = session.resolveKey(formId, refusal.key);
  const isRefusedRecord = ({ edit }: EvaluatedRecord) =>
    edit.formId === formId && session.resolveKey(formId, edit.key) === refusedKey;
  const containsRefusedRecord = (record: EvaluatedRecord): boolean =>
    isRefusedRecord(record) ||
    record.childLists.some(({ rows }) => rows.some(containsRefusedRecord));

  const { record, link } = stack.top;
  if (isRefusedRecord(record)) {
    const control = field === null ? undefined : findFieldControl(record.form, field);
    const isShown = control && record.evaluator.isVisible(control) && field !== link?.childField;
    if (!isShown || field === null) return false;
    stack.top.showRefusal(field, code);
    return true;
  }
  for (const { subForm, rows } of record.childLists) {
    const row = rows.find(containsRefusedRecord);
    if (row && stack.openChild(subForm, row.edit)) return showRefusal(stack, refusal, session);
  }
  return false;
}
