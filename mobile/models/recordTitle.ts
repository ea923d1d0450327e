import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition } from '@rowpad/protocol/form';
import { isImageControl } from '@rowpad/protocol/formFields';

import type { RecordContent } from './LocalRecord';

const BARE_NUMBER_PATTERN = /^\d+$/;
const FIRST_NAME_PATTERN = /^(first|given)[ _]?name$/i;
const LAST_NAME_PATTERN = /^(last|family|sur)[ _]?name$/i;

/** A field's lookup text, or else its value. Empty for a boolean and for null. */
export function getFieldText({ values, lookupTexts }: RecordContent, field: string): string {
  const value = values[field];
  return typeof value === 'string' ? (lookupTexts[field] ?? value).trim() : '';
}

/** The list columns that make up the title: the first with text, or a first and a last name. */
export function getTitleFields(form: FormDefinition, record: RecordContent): string[] {
  const fields = form.listColumns.filter((field) => {
    const control = findControlByField(form, field);
    return getFieldText(record, field) !== '' && !(control && isImageControl(control));
  });
  const nameFields = [FIRST_NAME_PATTERN, LAST_NAME_PATTERN].flatMap((pattern) =>
    fields.filter((field) => pattern.test(field)),
  );
  return nameFields.some((field) => field === fields[0]) ? nameFields : fields.slice(0, 1);
}

/** What a person calls the record, such as "A-1042" or "Order 10482". May be empty. */
export function getRecordTitle(form: FormDefinition, record: RecordContent): string {
  const title = getTitleFields(form, record)
    .map((field) => getFieldText(record, field))
    .join(' ');
  const isBareNumber = BARE_NUMBER_PATTERN.test(title);
  return isBareNumber && form.recordName ? `${form.recordName} ${title}` : title;
}
