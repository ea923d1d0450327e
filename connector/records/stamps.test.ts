import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTableFixture } from '../http/testing/shopFixture';
import { startTestConnector } from '../http/testing/startTestConnector';
import { createInsert } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';

const EXPECTED_STAMP = { updatedAt: '2027-03-15T09:30:00.000Z', updatedBy: 'Ana' };

function createStampedFixture(timeType, userType = 'TEXT') {
  return createTableFixture(
    `CREATE TABLE orders (id INTEGER PRIMARY KEY, changed ${timeType}, author ${userType})`,
    [{ field: 'id', dataType: 'int' }],
    { updatedAtField: 'changed', updatedByField: 'author' },
  );
}

describe('without stamp columns', () => {
  it('reports the last writer, also after a restart', async () => {
    const { client, restart } = await startTestConnector();
    expect((await client.updateRecord('2', { quantity: '9' })).body).toMatchObject(EXPECTED_STAMP);
    await restart();
    const unknownStamp = { updatedAt: null, updatedBy: null };
    expect(await client.getRecords()).toMatchObject([unknownStamp, EXPECTED_STAMP, unknownStamp]);
  });

  it('reports nobody once the desktop has changed the row', async () => {
    const { client, database } = await startTestConnector();
    await client.updateRecord('1', { quantity: '9' });
    await database.execute('UPDATE orders SET margin = 31');
    expect(await client.getRecord('1')).toMatchObject({ updatedAt: null, updatedBy: null });
  });
});

describeEachEngine('stamp columns', (engine) => {
  beforeEach(() => vi.stubEnv('TZ', 'Pacific/Auckland'));
  afterEach(() => vi.unstubAllEnvs());

  async function insertRecord(fixture, values = { id: '1' }) {
    const connector = await startTestConnector({ engine, fixture });
    const response = await connector.client.sendChange(createInsert(values));
    const [row] = await connector.database.query('SELECT * FROM orders');
    return { response, row };
  }

  it.each([
    ['TIMESTAMP', '2027-03-15T22:30:00'],
    ['DATE', '2027-03-15'],
    ['TEXT', '2027-03-15T22:30:00+13:00'],
    ['VARCHAR(19)', '2027-03-15T22:30:00'],
    ['INTEGER', '2027-03-15T09:30:00.000Z'],
  ])('stores the time in a %s column', async (timeType, updatedAt) => {
    const { response, row } = await insertRecord(createStampedFixture(timeType));
    expect(response.body).toMatchObject({ updatedAt, updatedBy: 'Ana' });
    expect(row).toMatchObject({ changed: expect.anything(), author: 'Ana' });
  });

  it('shortens the user to its column', async () => {
    const { row } = await insertRecord(createStampedFixture('TEXT', 'VARCHAR(2)'));
    expect(row.author).toBe('An');
  });

  it('keeps a stamp in its own state when the column cannot hold it', async () => {
    const { response, row } = await insertRecord(createStampedFixture('BOOLEAN', 'INTEGER'));
    expect(response.body).toMatchObject(EXPECTED_STAMP);
    expect(row).toMatchObject({ changed: null, author: null });
  });

  it('refuses a stamp from the device', async () => {
    const values = { id: '1', author: 'Ben' };
    const { response } = await insertRecord(createStampedFixture('TEXT'), values);
    expect(response).toMatchObject({ status: 422, body: { field: 'author' } });
  });
});
