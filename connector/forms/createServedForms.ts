import { checkFormDesign } from '@rowpad/protocol/design/checkFormDesign';
import type { FormDefinition } from '@rowpad/protocol/form';

import { completeForm } from './completeForm';
import type { StoredDesign } from './formDesign';
import { findColumn, type TablesByName } from './SourceSchema';

function removeDroppedColumns(form: FormDefinition, tables: TablesByName): FormDefinition {
  const table = tables.get(form.table);
  if (!table) return form;
  const isPresent = (field: string | undefined) => field === undefined || findColumn(table, field);
  const controls = form.controls.filter(({ field, latitudeField, longitudeField }) =>
    [field, latitudeField, longitudeField].every(isPresent),
  );
  const { updatedAtField, updatedByField } = form;
  return {
    ...form,
    controls,
    listColumns: form.listColumns.filter(isPresent),
    updatedAtField: isPresent(updatedAtField) ? updatedAtField : undefined,
    updatedByField: isPresent(updatedByField) ? updatedByField : undefined,
  };
}

/**
 * The definitions that devices receive. A form outlives a column that was dropped from its table.
 * If a formula needed that column, the form becomes read-only rather than store a wrong result.
 */
export function createServedForms(designs: StoredDesign[], tables: TablesByName): FormDefinition[] {
  const forms = designs.map((design) => removeDroppedColumns(completeForm(design, tables), tables));
  return forms.map((form) => {
    const hasBrokenFormula = checkFormDesign(form, forms).some(({ path }) =>
      path.endsWith('.expression'),
    );
    return hasBrokenFormula ? { ...form, readOnly: true } : form;
  });
}
