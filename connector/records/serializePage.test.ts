import fc from 'fast-check';
import { expect, it } from 'vitest';

import { serializePage } from './serializePage';

const valueArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(true, null, '"values":{', '$&'),
);
const valuesArbitrary = fc.dictionary(fc.constantFrom('id', '}', 'values', '7'), valueArbitrary);

it("merges a row's valuesJson into its record's values", () => {
  fc.assert(
    fc.property(valuesArbitrary, valueArbitrary, (values, notes) => {
      const record = { formId: 'orders', key: '1', values, rowVersion: 'a' };
      const rows = [{ valuesJson: JSON.stringify({ notes }) }, {}];
      const body = serializePage({ records: [record, record], nextCursor: '1' }, rows);
      expect(JSON.parse(body.toString())).toEqual({
        records: [{ ...record, values: { ...values, notes } }, record],
        nextCursor: '1',
      });
    }),
  );
});
