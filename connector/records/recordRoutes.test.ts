import { expect, it, vi } from 'vitest';

import { createTableFixture } from '../http/testing/shopFixture';
import { startTestConnector } from '../http/testing/startTestConnector';
import { describeEachEngine } from '../http/testing/describeEachEngine';

function getKeys(records) {
  return records.map(({ key }) => key);
}

async function readAllPages(client, path, query) {
  const pages = [];
  let cursor = {};
  while (cursor) {
    const { body } = await client.get(path, { form: 'orders', ...query, ...cursor });
    pages.push(body.records ?? body.options);
    cursor = body.nextCursor === null ? undefined : { after: body.nextCursor };
  }
  return pages;
}

describeEachEngine('GET /records', (engine) => {
  it('returns the first page for an empty after and q', async () => {
    const { client } = await startTestConnector({ engine });
    const { body } = await client.get('/records', { form: 'orders', after: '', q: '' });
    expect(getKeys(body.records)).toEqual(['1', '2', '3']);
  });

  it('pages past a key that is the empty text', async () => {
    const fixture = createTableFixture(
      "CREATE TABLE orders (id TEXT PRIMARY KEY); INSERT INTO orders VALUES (''), ('a')",
      [{ field: 'id' }],
    );
    const { client } = await startTestConnector({ engine, fixture });
    const pages = await readAllPages(client, '/records', { limit: 1 });
    expect(pages.map(getKeys)).toEqual([[''], ['a']]);
  });

  it('returns only the fields that the form names, with lookup texts', async () => {
    const { client } = await startTestConnector({ engine });
    expect(await client.getRecord('1')).toEqual({
      formId: 'orders',
      key: '1',
      values: {
        id: '1',
        reference: 'A-1',
        customer_id: '1',
        quantity: '4',
        discount: null,
        photo: null,
      },
      lookupTexts: { customer_id: 'Leonie Köhler' },
      updatedAt: null,
      updatedBy: null,
      rowVersion: expect.any(String),
    });
  });

  it.each([
    [{ limit: 2 }, [['1', '2'], ['3']]],
    [{ limit: 3 }, [['1', '2', '3']]],
    [{ limit: 2, order: 'desc' }, [['3', '2'], ['1']]],
    [{ limit: 1, q: 'a-' }, [['1'], ['2']]],
    [{ form: 'lines', limit: 1, filterField: 'order_id', filterValue: '1' }, [['1'], ['2']]],
  ])('pages through %j', async (query, expectedKeys) => {
    const { client } = await startTestConnector({ engine });
    expect((await readAllPages(client, '/records', query)).map(getKeys)).toEqual(expectedKeys);
  });

  it.each([
    [{ q: 'KÖH' }, ['1']],
    [{ q: ' иван ' }, ['2']],
    [{ q: '%' }, ['3']],
    [{ q: '_' }, []],
    [{ q: ' ' }, ['1', '2', '3']],
    [{ q: '5' }, []],
    [{ form: 'lines', q: 'Valve' }, []],
    [{ key: '99' }, []],
    [{ key: 'abc' }, []],
    [{ after: 'abc' }, []],
    [{ form: 'lines', filterField: 'order_id', filterValue: 'abc' }, []],
  ])('finds %j in the rows %j', async (query, expectedKeys) => {
    const { client } = await startTestConnector({ engine });
    expect(getKeys(await client.getRecords(query))).toEqual(expectedKeys);
  });

  it('keeps serving a form after one of its columns is dropped', async () => {
    const { client, database } = await startTestConnector({ engine });
    await client.getPage();
    await database.execute('ALTER TABLE orders DROP COLUMN quantity');
    expect((await client.getRecord('1')).values).not.toHaveProperty('quantity');
  });
});

describeEachEngine('GET /lookups', (engine) => {
  it('pages through options with their copied values', async () => {
    const { client } = await startTestConnector({ engine });
    expect(await readAllPages(client, '/lookups', { control: 'customer_id', limit: 2 })).toEqual([
      [
        { value: '1', text: 'Leonie Köhler', copiedValues: { discount: '0.10' } },
        { value: '2', text: 'Иван Петров', copiedValues: { discount: null } },
      ],
      [{ value: '3', text: 'Mia', copiedValues: { discount: null } }],
    ]);
  });

  it('searches across the text columns', async () => {
    const { client } = await startTestConnector({ engine });
    const pages = await readAllPages(client, '/lookups', { control: 'customer_id', q: 'NIE KÖ' });
    expect(pages).toMatchObject([[{ value: '1' }]]);
  });

  it('lists each value of a repeating column once', async () => {
    const lookup = { table: 'orders', valueField: 'city', textField: 'city' };
    const fixture = createTableFixture(
      `CREATE TABLE orders (id INTEGER PRIMARY KEY, city TEXT);
       INSERT INTO orders VALUES (1, 'Oslo'), (2, 'Bern'), (3, NULL), (4, 'Bern'), (5, 'Bern')`,
      [{ field: 'city', type: 'combo', lookup }],
    );
    const { client } = await startTestConnector({ engine, fixture });
    const pages = await readAllPages(client, '/lookups', { control: 'city', limit: 2 });
    expect(pages.flat().map(({ value }) => value)).toEqual(['Bern', 'Oslo']);
  });
});

it.each([
  { form: 'orders', filterField: 'margin', filterValue: '30' },
  { form: 'lines', filterField: 'item', filterValue: 'Valve' },
])('refuses a filter on $filterField, which links no sub form', async (query) => {
  const { client } = await startTestConnector();
  expect((await client.getPage(query)).status).toBe(400);
});

it('returns 404 for the lookup of a control that has none', async () => {
  const { client } = await startTestConnector();
  const response = await client.get('/lookups', { form: 'orders', control: 'reference' });
  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('returns 404 for a form whose table is missing', async () => {
  const { client, settings } = await startTestConnector();
  settings.forms = [{ ...settings.forms[0], table: 'archive' }];
  expect(await client.getPage()).toMatchObject({ status: 404, body: { code: 'unknown_form' } });
});

it('cancels a search when its client leaves', async () => {
  const { client, source } = await startTestConnector();
  const readRows = vi.spyOn(source, 'readRows').mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const response = client.getPage({ q: 'a' }, { signal: controller.signal });
  const [, , signal] = await vi.waitUntil(() => readRows.mock.lastCall, 30_000);
  controller.abort();
  await expect(response).rejects.toThrow();
  await expect.poll(() => signal.aborted, { timeout: 30_000 }).toBe(true);
});
