import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestConnector } from '../http/testing/startTestConnector';
import { createDelete, createInsert, createUpdate } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';
import { Journal } from './Journal';

/** Starts a connector that has applied an insert without a unique value, under key 4. */
async function startWithAppliedInsert(options) {
  const connector = await startTestConnector(options);
  const change = createInsert({ order_id: '3', item: 'Confidential hose' }, 'lines');
  const { body: record } = await connector.client.sendChange(change);
  return { ...connector, change, record };
}

describeEachEngine('a resent insert', (engine) => {
  it('returns the same record after a restart and adds no row', async () => {
    const { client, database, restart, change, record } = await startWithAppliedInsert({ engine });
    await restart();
    expect((await client.sendChange(change)).body).toEqual(record);
    expect(await database.query('SELECT * FROM lines WHERE order_id = 3')).toHaveLength(1);
  });

  it('shares one execution with its concurrent duplicates', async () => {
    const { client, database } = await startTestConnector({ engine });
    const change = createInsert({ order_id: '3' }, 'lines');
    const responses = await Promise.all([1, 2, 3].map(() => client.sendChange(change)));
    expect(responses.map(({ body }) => body.key)).toEqual(['4', '4', '4']);
    expect(await database.query('SELECT * FROM lines WHERE order_id = 3')).toHaveLength(1);
  });
});

it.each(["UPDATE lines SET item = 'Edited' WHERE id = 4", 'DELETE FROM lines WHERE id = 4'])(
  'replays the journalled version with only its key after %s',
  async (sql) => {
    const { client, database, change, record } = await startWithAppliedInsert();
    await database.execute(sql);
    expect((await client.sendChange(change)).body).toEqual({ ...record, values: { id: '4' } });
  },
);

it('replays for a device that has paired again', async () => {
  const { pairClient, change, record } = await startWithAppliedInsert();
  expect((await pairClient('Ana (new)').sendChange(change)).body).toEqual(record);
});

it.each([{ licenceState: 'expired' }, { forms: [] }])('replays after %j', async (newSettings) => {
  const { client, settings, change, record } = await startWithAppliedInsert();
  Object.assign(settings, newSettings);
  const { key, rowVersion } = record;
  expect(await client.sendChange(change)).toMatchObject({ status: 200, body: { key, rowVersion } });
});

it('replays a payload whose properties are in another order', async () => {
  const { client, change, record } = await startWithAppliedInsert();
  const values = Object.fromEntries(Object.entries(change.values).reverse());
  expect((await client.sendChange({ ...change, key: null, values })).body).toEqual(record);
});

it('refuses a known id with another payload', async () => {
  const { client, change } = await startWithAppliedInsert();
  const response = await client.sendChange({ ...change, values: { order_id: '2' } });
  expect(response).toMatchObject({ status: 422, body: { code: 'change_id_reused' } });
});

it('applies one of two concurrent payloads with one id', async () => {
  const { client } = await startTestConnector();
  const change = createInsert({ reference: 'B-1' });
  const changes = [change, { ...change, values: { reference: 'B-2' } }];
  const responses = await Promise.all(changes.map((payload) => client.sendChange(payload)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

it('does not repeat an update after the row has returned to its base version', async () => {
  const { client, database } = await startTestConnector();
  const change = createUpdate(await client.getRecord('1'), { quantity: '9' });
  await client.sendChange(change);
  await database.execute('UPDATE orders SET quantity = 4 WHERE id = 1');
  await client.sendChange(change);
  expect((await client.getRecord('1')).values.quantity).toBe('4');
});

it('does not repeat a delete after the row has been restored', async () => {
  const { client, database } = await startTestConnector();
  const change = createDelete(await client.getRecord('2', 'lines'));
  await client.sendChange(change);
  await database.execute("INSERT INTO lines VALUES (2, 1, 'Seal')");
  expect((await client.sendChange(change)).status).toBe(204);
  expect(await client.getRecord('2', 'lines')).toBeDefined();
});

it('applies a change that the licence refused once it is activated', async () => {
  const { client, settings } = await startTestConnector();
  const change = createInsert({ reference: 'B-1' });
  settings.licenceState = 'expired';
  await client.sendChange(change);
  settings.licenceState = 'licensed';
  expect((await client.sendChange(change)).body.values.reference).toBe('B-1');
});

it('accepts a corrected payload under the id of a refused change', async () => {
  const { client } = await startTestConnector();
  const change = createInsert({ reference: 'A-1' });
  await client.sendChange(change);
  expect((await client.sendChange({ ...change, values: { reference: 'B-1' } })).status).toBe(200);
});

it('writes the change id but no record value to the journal', async () => {
  const { dataDirectory, change, stop } = await startWithAppliedInsert();
  await stop();
  const content = await readFile(join(dataDirectory, 'journal.sqlite'), 'latin1');
  expect([content.includes(change.id), content.includes('Confidential')]).toEqual([true, false]);
});

// With another hash, a change that is resent after an upgrade would get change_id_reused.
it('journals the payload hash that release 1.0.0 computes', async () => {
  const { client, dataDirectory, stop } = await startTestConnector();
  const change = createInsert({ order_id: 3, item: '東京' }, 'lines');
  await client.sendChange({ ...change, createdAt: '2027-03-15T09:00:00Z' });
  await stop();
  const journal = new Journal(dataDirectory);
  onTestFinished(() => journal.close());
  expect(journal.findEntry(change.id).payloadHash).toBe(
    'TC7vDfofdDDf1ZwyBxv75meGhKn8-CL9SCgCpK4ZSAM',
  );
});

it('finishes a running write before it closes', async () => {
  const { client, source, stop } = await startTestConnector();
  const runTransaction = source.runTransaction.bind(source);
  let closing;
  vi.spyOn(source, 'runTransaction').mockImplementation((work) => {
    closing = stop();
    return runTransaction(work);
  });
  expect((await client.sendChange(createInsert({ reference: 'B-1' }))).status).toBe(200);
  await closing;
});
