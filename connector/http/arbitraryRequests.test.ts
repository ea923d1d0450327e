import fc from 'fast-check';
import { expect, it } from 'vitest';

import { describeEachEngine } from './testing/describeEachEngine';
import { startTestConnector } from './testing/startTestConnector';
import { createChange } from './testing/TestClient';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.bigInt().map(String),
  fc.constantFrom('', '1', '\0', '\ud800', '1e400', '-0', 'NaN', '["1"]', "'; --"),
);
const anyField = fc.constantFrom('id', 'reference', 'customer_id', 'quantity', 'discount', 'photo');
const anyValue = fc.oneof(anyText, fc.double(), fc.boolean(), fc.constant(null));

describeEachEngine('arbitrary input', (engine) => {
  it('to a read never returns 5xx', async () => {
    const { client } = await startTestConnector({ engine });
    const target = fc.constantFrom(
      ['/records', { form: 'orders' }],
      ['/records', { form: 'lines', filterField: 'order_id' }],
      ['/lookups', { form: 'orders', control: 'customer_id' }],
      ['/attachments', { form: 'orders', field: 'photo' }],
    );
    const parameters = fc.dictionary(fc.constantFrom('key', 'after', 'q', 'filterValue'), anyText);
    await fc.assert(
      fc.asyncProperty(target, parameters, async ([path, query], extraQuery) => {
        expect((await client.get(path, { ...query, ...extraQuery })).status).toBeLessThan(500);
      }),
      { numRuns: 200 },
    );
  });

  it('to a change never returns 5xx', async () => {
    const { client } = await startTestConnector({ engine });
    const op = fc.constantFrom('insert', 'update', 'delete');
    const key = fc.oneof(fc.constant('2'), anyText);
    const values = fc.dictionary(anyField, anyValue, { maxKeys: 2 });
    await fc.assert(
      fc.asyncProperty(op, fc.record({ key, values }), async (operation, properties) => {
        const baseRowVersion = (await client.getRecord('2')).rowVersion;
        const change = createChange(operation, { ...properties, baseRowVersion });
        expect((await client.sendChange(change)).status).toBeLessThan(500);
      }),
      { numRuns: 200 },
    );
  });
});
