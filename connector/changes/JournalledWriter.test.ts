import { describe, expect, it, vi } from 'vitest';

import { createTableFixture } from '../http/testing/shopFixture';
import { startTestConnector } from '../http/testing/startTestConnector';
import { createDelete, createInsert, createUpdate } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';
import { SourceError } from '../sources/SourceError';

const CRASH_POINTS = ['before COMMIT', 'after COMMIT'];
const CHANGE_FACTORIES = {
  insert: () => createInsert({ order_id: '1', item: 'Hose' }, 'lines'),
  update: (record) => createUpdate(record, { item: 'Hose' }),
  delete: (record) => createDelete(record),
};

function failAsUnavailable() {
  return Promise.reject(new SourceError('source_unavailable', 'the connection was lost'));
}

/** Makes the next transaction fail at `crashPoint`, when its intent is already durable. */
function failNextTransaction(source, crashPoint) {
  const runTransaction = source.runTransaction.bind(source);
  return vi.spyOn(source, 'runTransaction').mockImplementationOnce((work) => {
    if (crashPoint === 'after COMMIT') return runTransaction(work).then(failAsUnavailable);
    return runTransaction((transaction) => work(transaction).then(failAsUnavailable));
  });
}

/** Sends a change of line 2 and stops the connector while its intent is still open. */
async function startAndCrash(engine, op, crashPoint) {
  const connector = await startTestConnector({ engine });
  const { client, source, database } = connector;
  const change = CHANGE_FACTORIES[op](await client.getRecord('2', 'lines'));
  const spies = [
    failNextTransaction(source, crashPoint).mockImplementation(failAsUnavailable),
    vi.spyOn(source, 'getTransactionOutcome').mockImplementation(failAsUnavailable),
  ];
  expect((await client.sendChange(change)).status).toBe(503);
  await connector.stop();
  for (const spy of spies) spy.mockRestore();
  const readItems = async () =>
    (await database.query('SELECT item FROM lines ORDER BY id')).map(({ item }) => item);
  return { ...connector, change, readItems };
}

describeEachEngine('an open intent', (engine) => {
  describe.each(CRASH_POINTS)('of a crash %s', (crashPoint) => {
    it.each([
      ['insert', 200, ['Valve', 'Seal', 'Pump', 'Hose']],
      ['update', 200, ['Valve', 'Hose', 'Pump']],
      ['delete', 204, ['Valve', 'Pump']],
    ])('lets a resent %s apply once', async (op, status, expectedItems) => {
      const { client, start, change, readItems } = await startAndCrash(engine, op, crashPoint);
      await start();
      expect((await client.sendChange(change)).status).toBe(status);
      expect(await readItems()).toEqual(expectedItems);
    });
  });

  it.each(CRASH_POINTS)('of a connection lost %s needs no restart', async (crashPoint) => {
    const { client, source, database } = await startTestConnector({ engine });
    const change = CHANGE_FACTORIES.insert();
    failNextTransaction(source, crashPoint);
    expect((await client.sendChange(change)).status).toBe(503);
    expect((await client.sendChange(change)).body.updatedBy).toBe('Ana');
    expect(await database.query("SELECT * FROM lines WHERE item = 'Hose'")).toHaveLength(1);
  });

  it('is resolved before another device edits its row', async () => {
    const { client, start, change } = await startAndCrash(engine, 'update', 'after COMMIT');
    await start();
    await client.sendChange(createUpdate(await client.getRecord('2', 'lines'), { item: 'Cap' }));
    expect((await client.sendChange(change)).status).toBe(200);
  });

  it('is not mistaken for an equal insert that takes its key', async () => {
    const { client, start, change, readItems } = await startAndCrash(
      engine,
      'insert',
      'before COMMIT',
    );
    await start();
    await client.sendChange(CHANGE_FACTORIES.insert());
    await client.sendChange(change);
    expect((await readItems()).slice(3)).toEqual(['Hose', 'Hose']);
  });

  it('is forgotten when a deferred constraint fails its COMMIT', async () => {
    const fixture = createTableFixture(
      `CREATE TABLE orders (id INTEGER PRIMARY KEY,
         parent INTEGER REFERENCES orders (id) DEFERRABLE INITIALLY DEFERRED)`,
      ['id', 'parent'].map((field) => ({ field, dataType: 'int' })),
    );
    const { client, database } = await startTestConnector({ engine, fixture });
    const change = createInsert({ id: '2', parent: '1' });
    expect((await client.sendChange(change)).status).toBe(422);
    await database.execute('INSERT INTO orders VALUES (1, NULL)');
    expect((await client.sendChange(change)).status).toBe(200);
  });

  it.each(['insert', 'update'])('of an %s never undoes a desktop edit', async (op) => {
    const connector = await startAndCrash(engine, op, 'after COMMIT');
    await connector.database.execute("UPDATE lines SET item = 'Cap' WHERE item = 'Hose'");
    await connector.start();
    // Only PostgreSQL can still tell, by transaction id, that the change was applied.
    const conflict = { status: 409, body: { serverRecord: { values: { item: 'Cap' } } } };
    const expectedResponse = engine === 'postgres' ? { status: 200 } : conflict;
    expect(await connector.client.sendChange(connector.change)).toMatchObject(expectedResponse);
    expect(await connector.readItems()).not.toContain('Hose');
  });

  if (engine !== 'postgres') return;

  it('gets 503 while its transaction is still in progress', async () => {
    const { client, source, start, change } = await startAndCrash(engine, 'insert', 'after COMMIT');
    vi.spyOn(source, 'getTransactionOutcome').mockResolvedValue('in_progress');
    await start();
    expect((await client.sendChange(change)).status).toBe(503);
    expect((await client.sendChange(CHANGE_FACTORIES.insert())).status).toBe(200);
  });
});

it('loses no insert when a waiting transaction reuses the rowid of a failed one', async () => {
  const { client, source, database } = await startTestConnector();
  const changes = [CHANGE_FACTORIES.insert(), CHANGE_FACTORIES.insert()];
  const runTransaction = source.runTransaction.bind(source);
  const spy = vi.spyOn(source, 'runTransaction').mockImplementationOnce((work) =>
    runTransaction(async (transaction) => {
      await work(transaction);
      await vi.waitUntil(() => spy.mock.calls.length > 1, 30_000);
      return failAsUnavailable();
    }),
  );
  await Promise.all(changes.map((change) => client.sendChange(change)));
  for (const change of changes) await client.sendChange(change);
  expect(await database.query("SELECT * FROM lines WHERE item = 'Hose'")).toHaveLength(2);
});

it('does not let the intent of a dropped table block other writes', async () => {
  const { client, database, start } = await startAndCrash('sqlite', 'update', 'before COMMIT');
  await database.execute('DROP TABLE notes; DROP TABLE lines');
  await start();
  expect((await client.sendChange(createInsert({ reference: 'B-1' }))).status).toBe(200);
});
