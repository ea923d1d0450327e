import type { RecordPage } from '@rowpad/protocol/api';

import type { SourceRow } from '../sources/Source';

/** Occurs once a record and nowhere else: no field holds an object, and text escapes its quotes. */
const VALUES_START = '"values":{';

/** Adds the `valuesJson` of each of `rows` to the values of its record, without parsing it. */
export function serializePage(page: RecordPage, rows: SourceRow[]): Buffer {
  const json = JSON.stringify(page);
  let rowIndex = 0;
  const mergedJson = json.replaceAll(VALUES_START, (_match, offset: number) => {
    const valuesJson = rows[rowIndex++]?.valuesJson;
    if (valuesJson === undefined) return VALUES_START;
    const separator = json[offset + VALUES_START.length] === '}' ? '' : ',';
    return `${VALUES_START}${valuesJson.slice(1, -1)}${separator}`;
  });
  return Buffer.from(mergedJson);
}
