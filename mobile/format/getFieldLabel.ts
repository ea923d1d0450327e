import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition } from '@rowpad/protocol/form';

/** The label of the field's control or, without one, the column name as words. */
export function getFieldLabel(form: FormDefinition, field: string): string {
  return findControlByField(form, field)?.label || convertNameToWords(field);
}

/** `InvoiceDate` and `invoice_date` become `Invoice date`. */
function convertNameToWords(name: string): string {
  const words = name
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}
