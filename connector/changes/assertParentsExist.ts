import type { FieldValues } from '@rowpad/protocol/record';

import { ApiError } from '../http/ApiError';
import type { FormBinding } from '../records/FormBinding';
import type { CatalogSnapshot } from '../records/FormCatalog';
import type { SourceTransaction } from '../sources/Source';

/** Whether a row of any form that links to `field` has `value`. A view's rows cannot be locked. */
async function hasParent(
  transaction: SourceTransaction,
  snapshot: CatalogSnapshot,
  { form }: FormBinding,
  field: string,
  value: string,
): Promise<boolean> {
  for (const parentForm of snapshot.forms) {
    for (const { formId, childField, parentField } of parentForm.subForms) {
      if (formId !== form.id || childField !== field) continue;
      const { selection, table } = snapshot.getBinding(parentForm.id);
      const query = { filter: { column: parentField, value }, limit: 1 };
      if (table.isReadOnly || (await transaction.lockRows(selection, query)).length > 0)
        return true;
    }
  }
  return false;
}

/**
 * Checks each sub form link in `values` that no foreign key guards. Otherwise a child of a parent
 * that was deleted meanwhile would be reported as saved, and be shown nowhere.
 */
export async function assertParentsExist(
  transaction: SourceTransaction,
  snapshot: CatalogSnapshot,
  binding: FormBinding,
  values: FieldValues,
): Promise<void> {
  for (const field of binding.linkFields) {
    const value = values[field];
    const isGuarded = binding.table.foreignKeys.some(({ columns }) => columns.includes(field));
    if (typeof value !== 'string' || isGuarded) continue;
    if (await hasParent(transaction, snapshot, binding, field, value)) continue;
    throw new ApiError('missing_reference', `field "${field}" refers to no parent row`, { field });
  }
}
