import { ENGLISH } from '@/editor/testing/editorFixtures';
import { createFormatter } from '@/format/createFormatter';

import { createRecordDocument } from '../createRecordDocument';
import { getPaperSize } from '../paperSize';
import { renderRecordHtml } from '../renderRecordHtml';

/** The page for the record that `stack` has open. An image's value serves as its data URI. */
export async function renderStackAsHtml(stack, overrides = {}) {
  const now = new Date(2027, 2, 15, 9, 30);
  const locale = { languageTag: 'en-GB', regionCode: 'GB', separators: ENGLISH };
  const document = await createRecordDocument(stack.root.record, {
    formatter: createFormatter(locale, () => now.getTime()),
    loadImageDataUri: async ({ value }) => value,
    hasUnsentChanges: false,
    now,
    ...overrides,
  });
  return renderRecordHtml(document, getPaperSize(locale.regionCode));
}
