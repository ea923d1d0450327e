import { checkFormDesign } from '@rowpad/protocol/design/checkFormDesign';
import type { FormDefinition } from '@rowpad/protocol/form';

import { completeForm } from './completeForm';
import type { StoredDesign } from './formDesign';
import { findColumn, type TablesByName } from './SourceSchema';
import { findParents } from './subFormTree';

/** Returns `form` itself if its table still has every column. */
function removeDroppedColumns(form: FormDefinition, tables: TablesByName): FormDefinition {
  const table = tables.get(form.table);
  if (!table) return form;
  const isPresent = (field: string | undefined) => field === undefined || findColumn(table, field);
  const controls = form.controls.filter(({ field, latitudeField, longitudeField }) =>
    [field, latitudeField, longitudeField].every(isPresent),
  );
  const { updatedAtField, updatedByField } = form;
  const otherFields = [...form.listColumns, updatedAtField, updatedByField];
  if (controls.length === form.controls.length && otherFields.every(isPresent)) return form;
  return {
    ...form,
    controls,
    listColumns: form.listColumns.filter(isPresent),
    updatedAtField: isPresent(updatedAtField) ? updatedAtField : undefined,
    updatedByField: isPresent(updatedByField) ? updatedByField : undefined,
  };
}

/**
 * The definitions that devices receive. A form outlives a column that was dropped from its table,
 * unless a formula or condition needs it: then requests fail rather than store a wrong result.
 */
export function createServedForms(designs: StoredDesign[], tables: TablesByName): FormDefinition[] {
  const forms = designs.map((design) => completeForm(design, tables));
  const reducedForms = forms.map((form) => removeDroppedColumns(form, tables));
  return forms.map((form, formIndex) => {
    const reducedForm = reducedForms[formIndex] ?? form;
    if (reducedForm === form) return form;
    const parents = findParents(form.id, reducedForms);
    const isValid = [reducedForm, ...parents].every(
      (affectedForm) => checkFormDesign(affectedForm, reducedForms).length === 0,
    );
    return isValid ? reducedForm : form;
  });
}
