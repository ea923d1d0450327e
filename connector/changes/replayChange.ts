import type { FieldValues, FormRecord } from '@rowpad/protocol/record';

import { ApiError } from '../http/ApiError';
import type { ApiServices } from '../http/ApiServices';
import { encodeRowKey } from '../records/rowKey';
import type { Intent, RowState } from './Intent';
import type { JournalEntry } from './Journal';

/** Null also if the form has since been removed, or now names another table or key. */
async function readCurrentRecord(
  { catalog, reader }: ApiServices,
  formId: string,
  { table, keyColumns }: Intent,
  state: RowState | null,
): Promise<FormRecord | null> {
  const { forms } = await catalog.getSnapshot();
  if (!state || !forms.some((form) => form.id === formId && form.table === table)) {
    return null;
  }
  return catalog.withBinding(formId, async (binding) => {
    const hasSameKey = String(binding.selection.keyColumns) === String(keyColumns);
    return hasSameKey ? reader.readRecord(binding, state.key) : null;
  });
}

/**
 * The record of the journalled version. The journal holds no values, so once the row has changed
 * again only those remain that the device needs to link children: the key and the parent fields.
 */
async function readAppliedRecord(
  services: ApiServices,
  formId: string,
  intent: Intent,
  after: RowState,
): Promise<FormRecord> {
  const currentRecord = await readCurrentRecord(services, formId, intent, after);
  if (currentRecord?.rowVersion === after.rowVersion) return currentRecord;

  const form = services.dependencies.getForms().find(({ id }) => id === formId);
  const values: FieldValues = {};
  for (const { parentField } of form?.subForms ?? []) {
    if (currentRecord) values[parentField] = currentRecord.values[parentField] ?? null;
  }
  intent.keyColumns.forEach((column, columnIndex) => {
    values[column] = after.key[columnIndex] ?? null;
  });
  const { updatedAt, updatedBy } = intent;
  const { key, rowVersion } = after;
  return {
    formId,
    key: encodeRowKey(key),
    values,
    lookupTexts: {},
    updatedAt,
    updatedBy,
    rowVersion,
  };
}

/** Answers a change that the journal already holds. Resolves with null for a delete. */
export async function replayChange(
  services: ApiServices,
  formId: string,
  { state, intent }: JournalEntry,
): Promise<FormRecord | null> {
  const { before, after } = intent;
  switch (state) {
    case 'applied':
      return after && readAppliedRecord(services, formId, intent, after);
    case 'open':
      throw new ApiError('source_unavailable', 'the source is still committing this change');
    case 'uncertain': {
      const serverRecord =
        (await readCurrentRecord(services, formId, intent, after)) ??
        (await readCurrentRecord(services, formId, intent, before));
      const message = 'the row changed before the outcome of this change could be determined';
      throw new ApiError('conflict', message, { serverRecord });
    }
  }
}
