import { expect, it } from 'vitest';

import { createTableFixture } from '../http/testing/shopFixture';
import { startTestConnector } from '../http/testing/startTestConnector';
import { createDelete, createInsert } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';

function createRefusal(code, field) {
  return { status: 422, body: { code, field } };
}

describeEachEngine('a refused value', (engine) => {
  it.each([
    [{ reference: ' ' }, 'value_required'],
    [{ reference: 'thirteen long' }, 'value_too_long'],
    [{ reference: 'a\0' }, 'value_invalid'],
    [{ reference: 'A-2' }, 'duplicate_value'],
    [{ quantity: '0' }, 'value_out_of_range'],
    [{ quantity: 2 ** 53 }, 'value_invalid'],
    [{ discount: '0.125' }, 'value_invalid'],
    [{ customer_id: '99' }, 'missing_reference'],
    [{ photo: true }, 'value_invalid'],
    [{ id: '7' }, 'read_only'],
    [{ margin: '0' }, 'unknown_field'],
    [{ toString: 'a' }, 'unknown_field'],
  ])('%j is reported at its field as %s', async (values, code) => {
    const { client } = await startTestConnector({ engine });
    const record = await client.getRecord('1');
    const [field] = Object.keys(values);
    expect(await client.updateRecord('1', values)).toMatchObject(createRefusal(code, field));
    expect(await client.getRecord('1')).toEqual(record);
  });
});

describeEachEngine('a change queued before a column was dropped', (engine) => {
  it.each([
    [{ reference: 'B-1' }, { status: 200 }],
    [{ reference: 'B-1', quantity: '2' }, createRefusal('unknown_field', 'quantity')],
  ])('with %j gets %j', async (values, expectedResponse) => {
    const { client, database } = await startTestConnector({ engine });
    await client.getPage();
    await database.execute('ALTER TABLE orders DROP COLUMN quantity');
    expect(await client.sendChange(createInsert(values))).toMatchObject(expectedResponse);
  });
});

describeEachEngine('a control of another type than its column', (engine) => {
  it.each([
    ['INTEGER', { type: 'checkbox', dataType: 'bool' }, true, '1'],
    ['TEXT', { type: 'checkbox', dataType: 'bool', options: ['Y', 'N'] }, false, 'N'],
    ['TEXT', { dataType: 'date' }, '2027-03-14', '2027-03-14'],
    ['TEXT', { dataType: 'decimal' }, '3.30', '3.30'],
    ['TIMESTAMP', { dataType: 'date' }, '2027-03-14', '2027-03-14 00:00:00'],
    ['INTEGER', { dataType: 'string' }, '42', '42'],
  ])('round-trips through %s as %j', async (columnType, control, value, storedText) => {
    const fixture = createTableFixture(
      `CREATE TABLE orders (id TEXT PRIMARY KEY, item ${columnType})`,
      [{ field: 'id' }, { field: 'item', ...control }],
    );
    const { client, database } = await startTestConnector({ engine, fixture });
    await client.sendChange(createInsert({ id: 'k', item: value }));
    expect((await client.getRecord('k')).values.item).toBe(value);
    expect(await database.query('SELECT CAST(item AS TEXT) AS item FROM orders')).toEqual([
      { item: storedText },
    ]);
  });
});

function startWithControls(controls, formOverrides) {
  const sql = `
    CREATE TABLE orders (id INTEGER PRIMARY KEY, code TEXT, score INTEGER, remark TEXT);
    INSERT INTO orders VALUES (1, 'a', 9, NULL)`;
  return startTestConnector({ fixture: createTableFixture(sql, controls, formOverrides) });
}

it.each([{}, { id: null }])('lets the source assign a required key for %j', async (values) => {
  const { client } = await startWithControls([{ field: 'id', dataType: 'int', required: true }]);
  expect((await client.sendChange(createInsert(values))).body.key).toBe('2');
});

it.skipIf(!process.env.TEST_POSTGRES_URL)(
  'lets a trigger assign the key (TEST_POSTGRES_URL)',
  async () => {
    const sql = `
    CREATE TABLE orders (id TEXT PRIMARY KEY);
    CREATE FUNCTION assign_id() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN NEW.id = 'PO-1'; RETURN NEW; END $$;
    CREATE TRIGGER assign_id BEFORE INSERT ON orders FOR EACH ROW EXECUTE FUNCTION assign_id()`;
    const fixture = createTableFixture(sql, [{ field: 'id', readOnly: true }]);
    const { client } = await startTestConnector({ engine: 'postgres', fixture });
    expect((await client.sendChange(createInsert({}))).body.key).toBe('PO-1');
  },
);

it('refuses an insert without a key that the source does not assign', async () => {
  const { client } = await startWithControls([{ field: 'code' }], { keyField: 'code' });
  const response = await client.sendChange(createInsert({}));
  expect(response).toMatchObject(createRefusal('value_required', 'code'));
});

it('evaluates requiredWhen against the stored row', async () => {
  const { client } = await startWithControls([
    { field: 'code' },
    { field: 'score', dataType: 'int' },
    { field: 'remark', requiredWhen: '[score] < 5 AND [code] = "a"' },
  ]);
  const response = await client.updateRecord('1', { score: '2' });
  expect(response).toMatchObject(createRefusal('value_required', 'remark'));
});

it('accepts an update of a row that broke a rule before', async () => {
  const controls = [{ field: 'code' }, { field: 'remark', required: true }];
  const { client } = await startWithControls(controls);
  expect((await client.updateRecord('1', { code: 'b' })).status).toBe(200);
});

it('enforces the range of a value sent for a hidden control', async () => {
  const { client } = await startWithControls([
    { field: 'code' },
    { field: 'score', dataType: 'int', max: 10, visibleWhen: '[code] = "b"' },
  ]);
  const response = await client.updateRecord('1', { score: '11' });
  expect(response).toMatchObject(createRefusal('value_out_of_range', 'score'));
});

it('writes a copied field that no control shows', async () => {
  const copyFields = { remark: 'code' };
  const lookup = { table: 'orders', valueField: 'id', textField: 'code', copyFields };
  const { client, database } = await startWithControls([
    { field: 'score', type: 'combo', dataType: 'int', lookup },
  ]);
  await client.updateRecord('1', { score: '1', remark: 'a' });
  expect(await database.query('SELECT remark FROM orders')).toEqual([{ remark: 'a' }]);
});

it('never stores an attachment id in a text column', async () => {
  const { client } = await startWithControls([{ field: 'remark', type: 'image' }]);
  const response = await client.updateRecord('1', { remark: 'attachment id' });
  expect(response).toMatchObject(createRefusal('value_invalid', 'remark'));
});

it('refuses a delete through a read-only form', async () => {
  const { client } = await startWithControls([{ field: 'code' }], { readOnly: true });
  const response = await client.sendChange(createDelete(await client.getRecord('1')));
  expect(response).toMatchObject({ status: 422, body: { code: 'read_only' } });
});
