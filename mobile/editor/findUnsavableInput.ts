import type { FormDefinition } from '@rowpad/protocol/form';
import { findForm, getWritableFields } from '@rowpad/protocol/formFields';

import type { RecordEdit } from '@/models/RecordEdit';
import { isLocalImageValue } from '@/sync/LocalImageStore';
import { text } from '@/text';

/**
 * The text entered in `edit` for columns, sub forms or forms that the design no longer writes.
 * `isReachable` is false for the rows of a removed sub form.
 */
export function findUnsavableInput(
  edit: RecordEdit,
  forms: readonly FormDefinition[],
  isReachable = true,
): string[] {
  const form = isReachable ? findForm(forms, edit.formId) : undefined;
  const writableFields = form ? getWritableFields(form, forms) : [];
  const ownInput = Object.entries(edit.values).flatMap(([field, value]) =>
    typeof value === 'string' && value !== '' && !writableFields.includes(field)
      ? [isLocalImageValue(value) ? text.values.image : (edit.lookupTexts[field] ?? value)]
      : [],
  );
  const childInput = Object.entries(edit.children).flatMap(([subFormId, edits]) => {
    const hasSubForm = form?.subForms.some(({ id }) => id === subFormId) ?? false;
    return edits.flatMap((child) => findUnsavableInput(child, forms, hasSubForm));
  });
  return [...ownInput, ...childInput];
}
