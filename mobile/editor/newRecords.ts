import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import { getKeyFields, getWritableFields } from '@rowpad/protocol/formFields';
import {
  getDefaultValues,
  getDuplicateValues,
  type DefaultValueContext,
} from '@rowpad/protocol/initialValues';
import type { FieldValues } from '@rowpad/protocol/record';
import type { NumberSeparators } from '@rowpad/protocol/values/number';

import type { RecordEdit } from '@/models/RecordEdit';

import type { EvaluatedRecord } from './EditEvaluator';
import { createCheckboxValue, formatInputs } from './inputValues';
import { createEmptyEdit } from './recordEdits';
import { createRecordSnapshot } from './recordSnapshot';

export interface NewRecordContext extends DefaultValueContext {
  forms: readonly FormDefinition[];
  separators: NumberSeparators;
  createTemporaryKey(): string;
}

/** An unticked box is an answer, so a required checkbox starts as false and not as empty. */
function getRequiredCheckboxValues(form: FormDefinition): FieldValues {
  const values: FieldValues = {};
  for (const control of form.controls) {
    if (control.type === 'checkbox' && control.required && control.field !== undefined) {
      values[control.field] = createCheckboxValue(control, false);
    }
  }
  return values;
}

/** The edit that a new record starts with: its defaults, then the canonical `initialValues`. */
export function createNewEdit(
  form: FormDefinition,
  context: NewRecordContext,
  initialValues: FieldValues = {},
): RecordEdit {
  const writableFields = getWritableFields(form, context.forms);
  const values = Object.entries({
    ...getRequiredCheckboxValues(form),
    ...getDefaultValues(form, context),
    ...initialValues,
  }).filter(([field]) => writableFields.includes(field));
  return {
    ...createEmptyEdit(form.id, context.createTemporaryKey(), null),
    values: formatInputs(form, Object.fromEntries(values), context.separators),
  };
}

function getCopiedValues(
  form: FormDefinition,
  forms: readonly FormDefinition[],
  values: FieldValues,
  link: SubForm | undefined,
): FieldValues {
  // A key that includes the link field is unique again under the new parent.
  const keyFields = getKeyFields(form);
  const keptKeyFields = link && keyFields.includes(link.childField) ? keyFields : [];
  const entries = [
    ...Object.entries(getDuplicateValues(form, forms, values)),
    ...keptKeyFields.map((field) => [field, values[field] ?? null] as const),
  ];
  return Object.fromEntries(
    entries.filter(([field]) => {
      const hasDynamicDefault = typeof findControlByField(form, field)?.defaultValue === 'object';
      return field !== link?.childField && !hasDynamicDefault;
    }),
  );
}

/** A new record like `record`, with its children. Today, now and user defaults apply afresh. */
export function createDuplicateEdit(
  record: EvaluatedRecord,
  context: NewRecordContext,
  link?: SubForm,
): RecordEdit {
  const snapshot = createRecordSnapshot(record);
  const values = getCopiedValues(record.form, context.forms, snapshot.values, link);
  const lookupTexts = Object.entries(snapshot.lookupTexts).filter(([field]) => field in values);
  const children = record.childLists
    .filter(({ form }) => !form.readOnly)
    .map(({ subForm, rows }) => {
      const edits = rows.map((row) => createDuplicateEdit(row, context, subForm));
      return [subForm.id, edits] as const;
    });
  return {
    ...createNewEdit(record.form, context, values),
    lookupTexts: Object.fromEntries(lookupTexts),
    children: Object.fromEntries(children),
  };
}
