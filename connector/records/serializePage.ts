import type { RecordPage } from '@rowpad/protocol/api';
import type { FormRecord } from '@rowpad/protocol/record';

import type { SourceRow } from '../sources/Source';

const RECORD_PREFIX = '{"values":{';

/** Adds the members of `valuesJson` to the record's values, without parsing them. */
function serializeRecord({ values, ...properties }: FormRecord, valuesJson?: string): string {
  const json = JSON.stringify({ values, ...properties });
  if (valuesJson === undefined) return json;
  const remainder = json.slice(RECORD_PREFIX.length);
  const separator = remainder.startsWith('}') ? '' : ',';
  return `${RECORD_PREFIX}${valuesJson.slice(1, -1)}${separator}${remainder}`;
}

/** The JSON of `page`, whose records were created from `rows`, in order. */
export function serializePage({ records, nextCursor }: RecordPage, rows: SourceRow[]): Buffer {
  const texts = records.map((record, index) => serializeRecord(record, rows[index]?.valuesJson));
  return Buffer.from(`{"records":[${texts.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
