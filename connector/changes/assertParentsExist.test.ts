import { expect, it } from 'vitest';

import { describeEachEngine } from '../http/testing/describeEachEngine';
import { shopFixture } from '../http/testing/shopFixture';
import { startTestConnector } from '../http/testing/startTestConnector';
import { createInsert } from '../http/testing/TestClient';

const fixture = {
  ...shopFixture,
  createSql: (engine) => shopFixture.createSql(engine).replaceAll(/REFERENCES \w+ \(id\)/g, ''),
};

describeEachEngine('a child without a foreign key', (engine) => {
  it('is inserted while its parent exists', async () => {
    const { client } = await startTestConnector({ engine, fixture });
    expect((await client.sendChange(createInsert({ order_id: '3' }, 'lines'))).status).toBe(200);
  });

  it('is refused once its parent is deleted', async () => {
    const { client, database } = await startTestConnector({ engine, fixture });
    await database.execute('DELETE FROM orders WHERE id = 3');
    expect(await client.sendChange(createInsert({ order_id: '3' }, 'lines'))).toMatchObject({
      status: 422,
      body: { code: 'missing_reference', field: 'order_id' },
    });
  });
});
