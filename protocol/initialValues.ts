import type { Control, FormDefinition } from './form';
import { getControlFields, getKeyFields, getWritableFields, isImageControl } from './formFields';
import type { FieldValue, FieldValues } from './record';
import { normalizeValue } from './values/normalizeValue';
import { convertInstantToValue, getLocalDatetimeParts } from './values/temporal';

export interface DefaultValueContext {
  now: Date;
  user: string;
}

/** The value of `control.defaultValue`, before it is checked against the control's rules. */
function resolveDefaultValue(
  control: Control,
  { now, user }: DefaultValueContext,
): FieldValue | number {
  const { defaultValue = null } = control;
  if (defaultValue === null || typeof defaultValue !== 'object') return defaultValue;
  if (defaultValue.from === 'user') return user;
  if (defaultValue.from === 'today') return getLocalDatetimeParts(now).date;
  return convertInstantToValue(now, control);
}

/** The values that a new record starts with. */
export function getDefaultValues(form: FormDefinition, context: DefaultValueContext): FieldValues {
  const values: FieldValues = {};
  for (const control of form.controls) {
    if (control.field === undefined || control.defaultValue === undefined) continue;
    const input = resolveDefaultValue(control, context);
    const normalized = normalizeValue(input, control);
    // A user name longer than maxLength is kept, so that validation reports it at its field.
    values[control.field] = 'value' in normalized ? normalized.value : String(input);
  }
  return values;
}

/** The values that a duplicate starts with: no key, signature, photo, location or formula. */
export function getDuplicateValues(
  form: FormDefinition,
  forms: readonly FormDefinition[],
  values: FieldValues,
): FieldValues {
  const excludedControls = form.controls.filter(
    (control) => isImageControl(control) || ['location', 'formula'].includes(control.type),
  );
  const excludedFields = [...getKeyFields(form), ...excludedControls.flatMap(getControlFields)];
  const copiedFields = getWritableFields(form, forms).filter(
    (field) => !excludedFields.includes(field),
  );
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== null && copiedFields.includes(field),
    ),
  );
}
