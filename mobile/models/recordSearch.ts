import type { FormDefinition } from '@rowpad/protocol/form';
import { foldSearchText } from '@rowpad/protocol/search';

import type { RecordContent } from './LocalRecord';
import { getFieldText } from './recordTitle';

/** The connector's search, for records on the device: a substring of any list column's text. */
export function createRecordMatcher(form: FormDefinition, search: string) {
  const foldedSearch = foldSearchText(search);
  return (record: RecordContent): boolean =>
    foldedSearch === '' ||
    form.listColumns.some((field) =>
      foldSearchText(getFieldText(record, field)).includes(foldedSearch),
    );
}
