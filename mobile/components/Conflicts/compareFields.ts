import type { FormDefinition } from '@rowpad/protocol/form';
import { getControlFields } from '@rowpad/protocol/formFields';

import type { Conflict } from '@/models/ChangeSummary';

export interface FieldComparison {
  /** The user's own changes first, then fields that only the server changed. */
  differingFields: string[];
  sameFields: string[];
}

/** Splits the fields that the form shows or the user changed. A deleted row differs in the latter. */
export function compareFields(form: FormDefinition, conflict: Conflict): FieldComparison {
  const { changedFields, localValues, serverRecord } = conflict;
  if (!serverRecord) return { differingFields: changedFields, sameFields: [] };

  const stampFields = [form.updatedAtField, form.updatedByField];
  const shownFields = form.controls.flatMap(getControlFields);
  const fields = [...new Set([...shownFields, ...changedFields])].filter(
    (field) => !stampFields.includes(field),
  );
  const isSame = (field: string) =>
    (localValues[field] ?? null) === (serverRecord.values[field] ?? null);
  const differingFields = fields.filter((field) => !isSame(field));
  return {
    differingFields: [
      ...differingFields.filter((field) => changedFields.includes(field)),
      ...differingFields.filter((field) => !changedFields.includes(field)),
    ],
    sameFields: fields.filter(isSame),
  };
}
