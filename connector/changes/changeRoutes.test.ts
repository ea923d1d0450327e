import { expect, it } from 'vitest';

import { createTableFixture } from '../http/testing/shopFixture';
import { startTestConnector } from '../http/testing/startTestConnector';
import { createDelete, createInsert, createUpdate } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';

describeEachEngine('POST /changes', (engine) => {
  it('inserts a row and returns it as a later read does', async () => {
    const { client } = await startTestConnector({ engine });
    const { body } = await client.sendChange(createInsert({ reference: 'B-1', customer_id: 1 }));
    expect(body).toMatchObject({ key: '4', lookupTexts: { customer_id: 'Leonie Köhler' } });
    expect(await client.getRecord('4')).toEqual(body);
  });

  it("inserts a child with its parent's link value", async () => {
    const { client } = await startTestConnector({ engine });
    await client.sendChange(createInsert({ order_id: '3', item: 'Hose' }, 'lines'));
    const query = { form: 'lines', filterField: 'order_id', filterValue: '3' };
    expect(await client.getRecords(query)).toMatchObject([{ values: { item: 'Hose' } }]);
  });

  it('writes only the fields of an update, and clears a field with null', async () => {
    const { client, database } = await startTestConnector({ engine });
    await client.updateRecord('1', { customer_id: null, discount: '0.5' });
    expect(await database.query('SELECT * FROM orders WHERE id = 1')).toMatchObject([
      { reference: 'A-1', customer_id: null, quantity: 4, margin: 30 },
    ]);
  });

  it('returns 409 with the current row when a column outside the form has changed', async () => {
    const { client, database } = await startTestConnector({ engine });
    const change = createUpdate(await client.getRecord('1'), { quantity: '9' });
    await database.execute('UPDATE orders SET margin = 31');
    const response = await client.sendChange(change);
    const serverRecord = await client.getRecord('1');
    expect(response).toMatchObject({ status: 409, body: { code: 'conflict', serverRecord } });
    expect(serverRecord.values.quantity).toBe('4');
  });

  it('applies one of several concurrent updates to one version', async () => {
    const { client } = await startTestConnector({ engine });
    const record = await client.getRecord('1');
    const responses = await Promise.all(
      ['7', '8', '9'].map((quantity) => client.sendChange(createUpdate(record, { quantity }))),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('returns 409 with a null record for an update of a deleted row', async () => {
    const { client, database } = await startTestConnector({ engine });
    const change = createUpdate(await client.getRecord('3'), { quantity: '9' });
    await database.execute('DELETE FROM orders WHERE id = 3');
    const response = await client.sendChange(change);
    expect(response).toMatchObject({ status: 409, body: { serverRecord: null } });
  });

  it('returns 409 for a delete of a changed row', async () => {
    const { client, database } = await startTestConnector({ engine });
    const change = createDelete(await client.getRecord('3'));
    await database.execute('UPDATE orders SET quantity = 9');
    expect((await client.sendChange(change)).status).toBe(409);
  });

  it('returns 204 for a delete of a deleted row', async () => {
    const { client, database } = await startTestConnector({ engine });
    const change = createDelete(await client.getRecord('3'));
    await database.execute('DELETE FROM orders WHERE id = 3');
    expect((await client.sendChange(change)).status).toBe(204);
  });
});

describeEachEngine('keys and column names', (engine) => {
  const stockFixture = createTableFixture(
    `CREATE TABLE orders (site INTEGER, bin INTEGER, name TEXT, PRIMARY KEY (site, bin));
     INSERT INTO orders VALUES (7, 1, 'a'), (7, 2, 'b'), (7, 3, 'c')`,
    [{ field: 'site', dataType: 'int' }, { field: 'bin', dataType: 'int' }, { field: 'name' }],
    { keyField: 'site', keyFields: ['site', 'bin'] },
  );

  async function startWithSecondRecord(fixture) {
    const { client, database } = await startTestConnector({ engine, fixture });
    const { nextCursor } = (await client.getPage({ limit: 1 })).body;
    const [record] = await client.getRecords({ after: nextCursor });
    const readNames = async () =>
      (await database.query('SELECT * FROM orders ORDER BY 1, 2')).map(({ name }) => name);
    return { client, record, readNames };
  }

  it('updates only the second of two keys that are equal as doubles', async () => {
    const fixture = createTableFixture(
      `CREATE TABLE orders (id BIGINT PRIMARY KEY, name TEXT);
       INSERT INTO orders VALUES (9007199254740992, 'a'), (9007199254740993, 'b')`,
      [{ field: 'name' }],
    );
    const { client, record, readNames } = await startWithSecondRecord(fixture);
    const { body } = await client.sendChange(createUpdate(record, { name: 'x' }));
    expect(body.key).toBe('9007199254740993');
    expect(await readNames()).toEqual(['a', 'x']);
  });

  it('updates one row of a composite key', async () => {
    const { client, record, readNames } = await startWithSecondRecord(stockFixture);
    await client.sendChange(createUpdate(record, { name: 'x' }));
    expect(await readNames()).toEqual(['a', 'x', 'c']);
  });

  it('deletes one row of a composite key', async () => {
    const { client, record, readNames } = await startWithSecondRecord(stockFixture);
    await client.sendChange(createDelete(record));
    expect(await readNames()).toEqual(['a', 'c']);
  });

  it('returns the new key when an update changes it', async () => {
    const { client, record } = await startWithSecondRecord(stockFixture);
    const { body } = await client.sendChange(createUpdate(record, { bin: '9' }));
    expect(await client.getRecord(body.key)).toMatchObject({ values: { bin: '9', name: 'b' } });
  });

  it('never overwrites an existing key with an insert', async () => {
    const { client, readNames } = await startWithSecondRecord(stockFixture);
    const response = await client.sendChange(createInsert({ site: 7, bin: 2, name: 'x' }));
    expect(response).toMatchObject({ status: 422, body: { code: 'duplicate_value' } });
    expect(await readNames()).toEqual(['a', 'b', 'c']);
  });

  it('keeps text keys that look like numbers apart', async () => {
    const keys = ['004210', '12e3456', '4210'];
    const sql = 'CREATE TABLE orders (id TEXT PRIMARY KEY)';
    const fixture = createTableFixture(sql, [{ field: 'id' }]);
    const { client } = await startTestConnector({ engine, fixture });
    for (const id of keys) await client.sendChange(createInsert({ id }));
    expect((await client.getRecords()).map(({ key }) => key)).toEqual(keys);
  });

  it('round-trips columns whose names look like syntax', async () => {
    const fields = ['Passed?', 'Ser. No.', "Owner's name", 'Order', '数量', 'constructor'];
    const createValues = (suffix) =>
      Object.fromEntries(fields.map((name) => [name, name + suffix]));
    const fixture = createTableFixture(
      `CREATE TABLE orders (id TEXT PRIMARY KEY, ${fields.map((name) => `"${name}" TEXT`)})`,
      ['id', ...fields].map((field) => ({ field })),
      { listColumns: fields },
    );
    const { client } = await startTestConnector({ engine, fixture });
    await client.sendChange(createInsert({ id: 'k', ...createValues(' 1') }));
    await client.updateRecord('k', createValues(' 2'));
    const [{ values }] = await client.getRecords({ q: '数量 2' });
    expect(values).toEqual({ id: 'k', ...createValues(' 2') });
  });
});

it('refuses writes but not reads while the licence is expired', async () => {
  const { client, settings } = await startTestConnector();
  settings.licenceState = 'expired';
  const response = await client.updateRecord('1', { quantity: '9' });
  expect(response).toMatchObject({ status: 402, body: { code: 'licence_expired' } });
  expect((await client.getRecord('1')).values.quantity).toBe('4');
});

it('accepts an update without values', async () => {
  const { client } = await startTestConnector();
  const { rowVersion } = await client.getRecord('1');
  expect(await client.updateRecord('1', {})).toMatchObject({ status: 200, body: { rowVersion } });
});
