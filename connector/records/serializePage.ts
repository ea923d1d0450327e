import type { RecordPage } from '@rowpad/protocol/api';

import type { SourceRow } from '../sources/Source';

/** Occurs once a record and nowhere else: no field holds an object, and text escapes its quotes. */
const VALUES_START = '"values":{';

/** Adds the `valuesJson` of each of `rows` to the values of its record, without parsing it. */
export function serializePage(page: RecordPage, rows: SourceRow[]): Buffer {
  const json = JSON.stringify(page)
    .split(VALUES_START)
    .reduce((precedingJson, followingJson, partIndex) => {
      const members = rows[partIndex - 1]?.valuesJson?.slice(1, -1) ?? '';
      const separator = members === '' || followingJson.startsWith('}') ? '' : ',';
      return precedingJson + VALUES_START + members + separator + followingJson;
    });
  return Buffer.from(json);
}
