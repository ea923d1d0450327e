import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FieldValue, FieldValues } from '@rowpad/protocol/record';

import type { LocalRecord } from '@/models/LocalRecord';

import type { EvaluatedRecord } from './EditEvaluator';
import { isNumberInput } from './inputValues';

/** The display text of a lookup field's current value, if it is known. */
export function getLookupText({ edit }: EvaluatedRecord, field: string): string | undefined {
  return (Object.hasOwn(edit.values, field) ? edit : edit.base)?.lookupTexts[field];
}

function getShownValue({ form, evaluator }: EvaluatedRecord, field: string): FieldValue {
  const control = findControlByField(form, field);
  const result = control?.type === 'formula' ? evaluator.getFormulaResult(control) : undefined;
  if (result) return result.kind === 'number' ? result.storedValue : null;
  const value = evaluator.getFieldValue(field);
  return isNumberInput(control) && Number.isNaN(Number(value)) ? null : value;
}

/** `record` as it is on screen, with canonical values. A number that does not parse is null. */
export function createRecordSnapshot(record: EvaluatedRecord): LocalRecord {
  const { form, edit } = record;
  const formulaFields = form.controls.flatMap(({ type, field }) =>
    type === 'formula' && field !== undefined ? [field] : [],
  );
  const fields = [...Object.keys({ ...edit.base?.values, ...edit.values }), ...formulaFields];
  const values: FieldValues = {};
  const lookupTexts: Record<string, string> = {};
  for (const field of fields) {
    values[field] = getShownValue(record, field);
    const lookupText = getLookupText(record, field);
    if (lookupText !== undefined && values[field] !== null) lookupTexts[field] = lookupText;
  }
  const stamps = edit.base ?? { updatedAt: null, updatedBy: null, rowVersion: null, pending: null };
  return { ...stamps, formId: form.id, key: edit.key, values, lookupTexts };
}
