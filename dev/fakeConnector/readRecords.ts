import {
  lookupsQuerySchema,
  recordsQuerySchema,
  type LookupPage,
  type LookupsQuery,
  type RecordsQuery,
} from '@rowpad/protocol/api';
import type { FormDefinition, Lookup } from '@rowpad/protocol/form';
import { getKeyFields, getReadableFields } from '@rowpad/protocol/formFields';
import type { FieldValues, FormRecord } from '@rowpad/protocol/record';
import { foldSearchText } from '@rowpad/protocol/search';

import type { TaggedRecordPage } from '@/api/ConnectorClient';
import { ConnectorError } from '@/api/ConnectorError';
import { compareKeyValues } from '@/models/recordOrder';
import { createRecordMatcher } from '@/models/recordSearch';

import type { FakeDatabase, FakeRow } from './FakeDatabase';

export function getRowKey(form: FormDefinition, values: FieldValues): string {
  const parts = getKeyFields(form).map((field) => String(values[field]));
  return parts.length === 1 ? parts.join('') : JSON.stringify(parts);
}

export function findRowByKey(database: FakeDatabase, form: FormDefinition, key: string) {
  return database.getRows(form.table).find((row) => getRowKey(form, row.values) === key);
}

function getLookupText(lookup: Lookup, { values }: FakeRow): string {
  return [lookup.textField, ...(lookup.extraTextFields ?? [])]
    .map((field) => values[field] ?? '')
    .filter((text) => text !== '')
    .join(' ');
}

export function createRecord(
  database: FakeDatabase,
  form: FormDefinition,
  row: FakeRow,
): FormRecord {
  const lookupTexts: Record<string, string> = {};
  for (const { field, lookup } of form.controls) {
    if (!field || !lookup) continue;
    const [target] = database.findRows(lookup.table, {
      [lookup.valueField]: row.values[field] ?? null,
    });
    if (target) lookupTexts[field] = getLookupText(lookup, target);
  }
  const getStampText = (field: string | undefined, fallback: string | undefined) =>
    (field === undefined ? fallback : row.values[field]?.toString()) ?? null;
  const fields = getReadableFields(form, database.forms);
  return {
    formId: form.id,
    key: getRowKey(form, row.values),
    values: Object.fromEntries(fields.map((field) => [field, row.values[field] ?? null])),
    lookupTexts,
    updatedAt: getStampText(form.updatedAtField, row.stamp?.updatedAt),
    updatedBy: getStampText(form.updatedByField, row.stamp?.updatedBy),
    rowVersion: row.rowVersion,
  };
}

export function readRecords(database: FakeDatabase, input: RecordsQuery): TaggedRecordPage {
  const parsed = recordsQuerySchema.safeParse(input);
  if (!parsed.success) throw new ConnectorError('malformed_request', parsed.error.message);
  const { key, filterField, filterValue = null, q = '', after, limit, order } = parsed.data;
  const form = database.getForm(parsed.data.form);
  const direction = order === 'desc' ? -1 : 1;
  const afterValues = after === undefined ? null : (JSON.parse(after) as FieldValues);
  const isMatch = createRecordMatcher(form, q);

  const rows = database
    .findRows(form.table, filterField === undefined ? {} : { [filterField]: filterValue })
    .filter(({ values }) => key === undefined || getRowKey(form, values) === key)
    .filter(
      ({ values }) => !afterValues || direction * compareKeyValues(form, values, afterValues) > 0,
    )
    .filter((row) => q === '' || isMatch(createRecord(database, form, row)))
    .sort((left, right) => direction * compareKeyValues(form, left.values, right.values));
  const records = rows.slice(0, limit).map((row) => createRecord(database, form, row));
  const lastValues = records.at(-1)?.values;
  const nextCursor = rows.length > limit ? JSON.stringify(lastValues, getKeyFields(form)) : null;
  const versions = records.map((record) => [record.rowVersion, record.lookupTexts]);
  return { records, nextCursor, etag: JSON.stringify([form.version, versions, nextCursor]) };
}

export function readLookupOptions(database: FakeDatabase, input: LookupsQuery): LookupPage {
  const { form, control, q = '', after = '0', limit } = lookupsQuerySchema.parse(input);
  const lookup = database.getForm(form).controls.find(({ id }) => id === control)?.lookup;
  if (!lookup) throw new ConnectorError('not_found', `control "${control}" has no lookup`);
  const rows = database
    .getRows(lookup.table)
    .filter((row) => foldSearchText(getLookupText(lookup, row)).includes(foldSearchText(q)));
  const endIndex = Number(after) + limit;
  const options = rows.slice(Number(after), endIndex).map((row) => ({
    value: String(row.values[lookup.valueField]),
    text: getLookupText(lookup, row),
    ...(lookup.copyFields && {
      copiedValues: Object.fromEntries(
        Object.entries(lookup.copyFields).map(([field, column]) => [
          field,
          row.values[column] ?? null,
        ]),
      ),
    }),
  }));
  return { options, nextCursor: endIndex < rows.length ? String(endIndex) : null };
}
