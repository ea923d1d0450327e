import type { Control, FormDefinition, SubForm } from './form';

export function getKeyFields(form: FormDefinition): string[] {
  return form.keyFields ?? [form.keyField];
}

/** The columns that hold a control's value. A button's `field` belongs to another control. */
export function getControlFields(control: Control): string[] {
  if (control.type === 'button' || control.type === 'page') return [];
  return [control.field, control.latitudeField, control.longitudeField].filter(
    (field) => field !== undefined,
  );
}

export function findForm(
  forms: readonly FormDefinition[],
  formId: string,
): FormDefinition | undefined {
  return forms.find(({ id }) => id === formId);
}

export function isImageControl(control: Control): boolean {
  return control.type === 'image' || control.type === 'signature';
}

/** The sub forms, of any form in `forms`, whose child is `form`. */
export function findParentLinks(form: FormDefinition, forms: readonly FormDefinition[]): SubForm[] {
  return forms.flatMap((parent) => parent.subForms.filter((link) => link.formId === form.id));
}

/** Every column that a device may read through `form`. */
export function getReadableFields(
  form: FormDefinition,
  forms: readonly FormDefinition[],
): string[] {
  const fields = [
    ...getKeyFields(form),
    ...form.listColumns,
    ...form.controls.flatMap(getControlFields),
    ...form.subForms.map((link) => link.parentField),
    ...findParentLinks(form, forms).map((link) => link.childField),
  ];
  return [...new Set(fields)];
}

/** A read-only control is still written once if it has a default, such as the device's user. */
function isWrittenByDevice({ type, readOnly, defaultValue }: Control): boolean {
  return type !== 'label' && (!readOnly || defaultValue !== undefined);
}

/** Every column that a device may write through `form`. The connector alone writes the stamps. */
export function getWritableFields(
  form: FormDefinition,
  forms: readonly FormDefinition[],
): string[] {
  if (form.readOnly) return [];
  const copiedFields = form.controls.flatMap((control) =>
    Object.keys(control.lookup?.copyFields ?? {}),
  );
  const fields = [
    ...form.controls.filter(isWrittenByDevice).flatMap(getControlFields),
    ...copiedFields,
    ...findParentLinks(form, forms).map((link) => link.childField),
  ];
  return [...new Set(fields)].filter(
    (field) => field !== form.updatedAtField && field !== form.updatedByField,
  );
}

/** The forms that the Forms tab shows. */
export function getListedForms(forms: readonly FormDefinition[]): FormDefinition[] {
  return forms.filter((form) => {
    const otherForms = forms.filter((other) => other !== form);
    return form.listed ?? findParentLinks(form, otherForms).length === 0;
  });
}
