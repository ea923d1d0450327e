import type { FormDefinition } from '@rowpad/protocol/form';

/**
 * The field that a scanned code fills in a new record: one that the design marks for scanning,
 * or else the first text column of the list. List columns come first, as the search covers them.
 */
export function findScanField(form: FormDefinition): string | undefined {
  if (form.readOnly) return undefined;
  const markedFields = form.controls
    .filter((control) => control.action === 'scan' || (control.scannable && !control.readOnly))
    .map((control) => control.field);
  const textFields = form.controls
    .filter(({ type, dataType, readOnly }) => type === 'text' && dataType === 'string' && !readOnly)
    .map((control) => control.field);
  return (
    form.listColumns.find((field) => markedFields.includes(field)) ??
    markedFields.find((field) => field !== undefined) ??
    form.listColumns.find((field) => textFields.includes(field))
  );
}
