import { MAX_WAIT_SECONDS } from '@rowpad/protocol/limits';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startTestConnector } from '../http/testing/startTestConnector';
import { describeEachEngine } from '../http/testing/describeEachEngine';
import { PageWatcher } from './PageWatcher';

/** Starts a connector on which Ana's request for the first page is being held. */
async function startWithHeldRequest({ signal, ...options } = {}) {
  const connector = await startTestConnector(options);
  const page = await connector.client.getPage();
  const readRows = vi.spyOn(connector.source, 'readRows');
  const heldResponse = connector.client.watchPage(page, {}, { signal });
  await vi.waitUntil(() => readRows.mock.settledResults[0]?.type === 'fulfilled', 30_000);
  return { ...connector, page, heldResponse };
}

describeEachEngine('a held request', (engine) => {
  it("returns another device's edit with its stamp", async () => {
    const { client, pairClient } = await startWithHeldRequest({ engine });
    const page = await client.getPage({ key: '1' });
    const heldResponse = client.watchPage(page, { key: '1' });
    await pairClient('Ben').updateRecord('1', { quantity: '9' });
    expect((await heldResponse).body.records).toMatchObject([
      { values: { quantity: '9' }, updatedBy: 'Ben' },
    ]);
  });

  it('returns a desktop edit of a lookup text', async () => {
    const { database, heldResponse } = await startWithHeldRequest({ engine });
    await database.execute("UPDATE customers SET last_name = 'Berg' WHERE id = 1");
    expect((await heldResponse).body.records[0].lookupTexts.customer_id).toBe('Leonie Berg');
  });

  it('returns the fields of a changed form', async () => {
    const { settings, heldResponse } = await startWithHeldRequest({ engine });
    settings.forms = settings.forms.map((form) => ({ ...form, controls: [] }));
    expect((await heldResponse).body.records[0].values).not.toHaveProperty('quantity');
  });

  it('returns a desktop edit', async () => {
    const { database, heldResponse } = await startWithHeldRequest({ engine });
    await database.execute('UPDATE orders SET quantity = 9 WHERE id = 1');
    expect((await heldResponse).body.records[0].values.quantity).toBe('9');
  });
});

it.each(['', 'W/'])('returns 304 for a matching %sETag', async (prefix) => {
  const { client } = await startTestConnector();
  const { etag } = (await client.getPage()).headers;
  const response = await client.getPage({}, { headers: { 'if-none-match': prefix + etag } });
  expect(response).toMatchObject({ status: 304, headers: { etag } });
});

it('returns 304 when the wait ends without a change', async () => {
  const { client } = await startTestConnector();
  expect((await client.watchPage(await client.getPage(), {}, { waitSeconds: 1 })).status).toBe(304);
});

it('holds a request for at most MAX_WAIT_SECONDS', async () => {
  const { client } = await startTestConnector();
  const waitForChange = vi.spyOn(PageWatcher.prototype, 'waitForChange').mockResolvedValue();
  onTestFinished(() => waitForChange.mockRestore());
  await client.watchPage(await client.getPage(), {}, { waitSeconds: 3_600 });
  expect(waitForChange.mock.calls).toMatchObject([[{ timeoutMs: MAX_WAIT_SECONDS * 1000 }]]);
});

it('returns a page that changed before the request', async () => {
  const { client, database } = await startTestConnector();
  const page = await client.getPage();
  await database.execute('DELETE FROM orders WHERE id = 3');
  expect((await client.watchPage(page)).body.records).toHaveLength(2);
});

it('returns 401 instead of the page if the device was revoked while it waited', async () => {
  const { client, devices, database, heldResponse } = await startWithHeldRequest();
  devices.revokeToken(client.deviceToken);
  await database.execute('UPDATE orders SET quantity = 9');
  expect((await heldResponse).status).toBe(401);
});

it('answers held requests when the server closes', async () => {
  const { stop, heldResponse } = await startWithHeldRequest();
  await stop();
  expect(await heldResponse).toMatchObject({ status: 304, headers: { connection: 'close' } });
});

it('returns 429 past heldRequestsPerDevice', async () => {
  const { client, page } = await startWithHeldRequest({ limits: { heldRequestsPerDevice: 1 } });
  expect(await client.watchPage(page)).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
});

it('does not count a held request whose client has left', async () => {
  const controller = new AbortController();
  const { client, page, heldResponse } = await startWithHeldRequest({
    limits: { heldRequestsPerDevice: 1 },
    signal: controller.signal,
  });
  controller.abort();
  await expect(heldResponse).rejects.toThrow();
  const getStatus = async () => (await client.watchPage(page, {}, { waitSeconds: 1 })).status;
  await expect.poll(getStatus, { timeout: 8000 }).toBe(304);
});

describe('a page of orders that shows record 1', () => {
  async function countReadsAfterWrite(query, write, signature = 's2') {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const selection = { table: 'orders', lookups: [{ table: 'customers' }] };
    const readPage = vi.fn(async () => ({
      etag: 'v1',
      recordKeys: ['1'],
      getSignature: () => 's1',
    }));
    const catalog = {
      getSnapshot: async () => ({ getBinding: () => ({ selection }) }),
      withBinding: (_formId, work) => work({ selection }),
    };
    const watcher = new PageWatcher(catalog, { readPage, readSignature: async () => signature }, 1);
    const { signal } = new AbortController();
    void watcher.waitForChange({ pageRequest: query, etag: 'v1', timeoutMs: 10_000, signal });
    await vi.advanceTimersByTimeAsync(0);
    readPage.mockClear();
    watcher.handleWrite({ table: 'orders', ...write });
    await vi.advanceTimersByTimeAsync(0);
    return readPage.mock.calls.length;
  }

  it.each([
    [{}, { keyBefore: '1', keyAfter: '1' }],
    [{}, { keyAfter: '2' }],
    [{}, { keyBefore: '2' }],
    [{}, { table: 'customers', keyBefore: '2', keyAfter: '2' }],
    [{ q: 'a' }, { keyBefore: '2', keyAfter: '2' }],
    [{ filterField: 'customer_id' }, { keyBefore: '2', keyAfter: '2' }],
    [{ key: '1' }, {}],
  ])('with the query %j is reread at once after %j', async (query, write) => {
    expect(await countReadsAfterWrite(query, write)).toBe(1);
  });

  it('is reread for the stamp of an insert that a poll has already seen', async () => {
    expect(await countReadsAfterWrite({}, { keyAfter: '1' }, 's1')).toBe(1);
  });

  it.each([
    [{}, { keyBefore: '2', keyAfter: '2' }],
    [{}, { table: 'lines', keyBefore: '1' }],
    [{ key: '1' }, { keyAfter: '2' }],
  ])('with the query %j is not reread after %j', async (query, write) => {
    expect(await countReadsAfterWrite(query, write)).toBe(0);
  });
});
