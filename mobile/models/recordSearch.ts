import type { FormDefinition } from '@rowpad/protocol/form';
import type { FormRecord } from '@rowpad/protocol/record';
import { foldSearchText } from '@rowpad/protocol/search';

import { getFieldText } from './recordTitle';

/** The connector's search, for records on the device: a substring of any list column's text. */
export function createRecordMatcher(form: FormDefinition, search: string) {
  const foldedSearch = foldSearchText(search);
  return (record: Pick<FormRecord, 'values' | 'lookupTexts'>): boolean =>
    foldedSearch === '' ||
    form.listColumns.some((field) =>
      foldSearchText(getFieldText(record, field)).includes(foldedSearch),
    );
}
