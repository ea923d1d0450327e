import type { FormStore } from './FormStore';
import { findParents } from './subFormTree';

/** Removes a form and its file. The table and its rows are not touched. */
export function removeForm(store: FormStore, formId: string): void {
  const { fileName } = store.getForm(formId);
  const designs = store.listForms().map(({ design }) => design);
  const [parent] = findParents(formId, designs);
  if (parent) {
    throw new Error(
      `Form "${formId}" is a sub form of "${parent.id}"; remove that form, or its link, first`,
    );
  }
  store.directory.removeFile(fileName);
  store.withdrawForm(formId);
}
