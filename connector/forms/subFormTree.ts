import type { FormDefinition } from '@rowpad/protocol/form';

type LinkedForm = Pick<FormDefinition, 'id' | 'subForms'>;

/** The forms that have `formId` as a sub form. */
export function findParents<Form extends LinkedForm>(
  formId: string,
  forms: readonly Form[],
): Form[] {
  return forms.filter(({ subForms }) => subForms.some((link) => link.formId === formId));
}

/** `formId` and the ids of its sub forms, at any depth. */
export function findDescendantIds(formId: string, forms: readonly LinkedForm[]): Set<string> {
  const formIds = new Set([formId]);
  // Iterating a Set visits the entries that are added along the way.
  for (const id of formIds) {
    forms.find((form) => form.id === id)?.subForms.forEach((link) => formIds.add(link.formId));
  }
  return formIds;
}
