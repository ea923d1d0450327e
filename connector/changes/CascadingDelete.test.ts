import { expect, it } from 'vitest';

import { startTestConnector } from '../http/testing/startTestConnector';
import { createDelete } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';

const STILL_REFERENCED_RESPONSE = { status: 422, body: { code: 'still_referenced' } };

async function readItems(database) {
  return (await database.query('SELECT item FROM lines ORDER BY id')).map(({ item }) => item);
}

async function createDeleteOfSeenOrder(client) {
  const lines = await client.getRecords({ form: 'lines', filterField: 'order_id', filterValue: 1 });
  const baseChildVersions = { Lines: lines.map(({ rowVersion }) => rowVersion) };
  return createDelete(await client.getRecord('1'), { baseChildVersions });
}

describeEachEngine('deleting a parent', (engine) => {
  it('deletes its children and their children', async () => {
    const { client, database } = await startTestConnector({ engine });
    expect((await client.sendChange(await createDeleteOfSeenOrder(client))).status).toBe(204);
    expect(await readItems(database)).toEqual(['Pump']);
    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  it('deletes more children than one batch holds', async () => {
    const { client, database } = await startTestConnector({ engine });
    await database.execute(`INSERT INTO lines (order_id) VALUES ${Array(501).fill('(3)')}`);
    await client.sendChange(createDelete(await client.getRecord('3')));
    expect(await readItems(database)).toEqual(['Valve', 'Seal', 'Pump']);
  });

  it('deletes nothing while another table refers to it', async () => {
    const { client, database } = await startTestConnector({ engine });
    const response = await client.sendChange(createDelete(await client.getRecord('2')));
    expect(response).toMatchObject(STILL_REFERENCED_RESPONSE);
    expect(await readItems(database)).toContain('Pump');
  });

  it.each([
    "INSERT INTO lines (order_id, item) VALUES (1, 'Hose')",
    "UPDATE lines SET item = 'Hose' WHERE id = 2",
  ])('is a conflict after %s', async (sql) => {
    const { client, database } = await startTestConnector({ engine });
    const change = await createDeleteOfSeenOrder(client);
    await database.execute(sql);
    const response = await client.sendChange(change);
    expect(response).toMatchObject({ status: 409, body: { serverRecord: { key: '1' } } });
    expect(await readItems(database)).toContain('Hose');
  });

  it('succeeds when a seen child is already gone', async () => {
    const { client, database } = await startTestConnector({ engine });
    const change = await createDeleteOfSeenOrder(client);
    await database.execute('DELETE FROM lines WHERE id = 2');
    expect((await client.sendChange(change)).status).toBe(204);
  });
});

it('never deletes the rows of a read-only sub form', async () => {
  const { client, settings, database } = await startTestConnector();
  settings.forms = settings.forms.map((form) => ({ ...form, readOnly: form.id === 'notes' }));
  const response = await client.sendChange(createDelete(await client.getRecord('1')));
  expect(response).toMatchObject(STILL_REFERENCED_RESPONSE);
  expect(await readItems(database)).toHaveLength(3);
});

it('ends when sub form links form a cycle', async () => {
  const { client, settings, database } = await startTestConnector();
  const [orders, lines, notes] = settings.forms;
  const linkToOrder = { id: 'Order', formId: 'orders', parentField: 'order_id', childField: 'id' };
  settings.forms = [orders, { ...lines, subForms: [...lines.subForms, linkToOrder] }, notes];
  await client.sendChange(createDelete(await client.getRecord('1')));
  expect(await readItems(database)).toEqual(['Pump']);
});
