import { expect, it } from 'vitest';

import { startTestConnector, VALID_PAIRING_CODE } from './testing/startTestConnector';
import { createInsert } from './testing/TestClient';

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

it('returns 429 with Retry-After past requestsPerMinute', async () => {
  const { client } = await startTestConnector({ limits: { requestsPerMinute: 2 } });
  await collectStatuses(2, () => client.get('/status'));
  const response = await client.get('/status');
  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts each device apart from others at its address', async () => {
  const connector = await startTestConnector({ limits: { requestsPerMinute: 1 } });
  await collectStatuses(2, () => connector.client.get('/status'));
  await collectStatuses(2, () => connector.createClient('unknown').get('/status'));
  expect((await connector.pairClient('Ben').get('/status')).status).toBe(200);
});

it('refuses even the right code after too many wrong ones', async () => {
  const { createClient } = await startTestConnector({ limits: { wrongPairingCodesPerMinute: 2 } });
  const codes = ['000000', '000001', VALID_PAIRING_CODE];
  const statuses = await collectStatuses(3, (index) => createClient().pair(codes[index]));
  expect(statuses).toEqual([403, 403, 429]);
});

it.each([
  [true, [401, 401]],
  [false, [401, 429]],
])('uses X-Forwarded-For only behind a proxy (%s)', async (isBehindProxy, expectedStatuses) => {
  const limits = { requestsPerMinute: 1 };
  const { createClient } = await startTestConnector({ isBehindProxy, limits });
  const statuses = await collectStatuses(2, (index) =>
    createClient().get('/status', {}, { headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
  );
  expect(statuses).toEqual(expectedStatuses);
});

it('lets 500 devices pair from one address', async () => {
  const { createClient } = await startTestConnector();
  const statuses = await collectStatuses(500, () => createClient().pair(VALID_PAIRING_CODE));
  expect(new Set(statuses)).toEqual(new Set([200]));
});

it('lets one device send 1,000 changes without a pause', { timeout: 300_000 }, async () => {
  const { client } = await startTestConnector();
  const statuses = await collectStatuses(1000, (index) =>
    client.sendChange(createInsert({ reference: `B-${index}` })),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});
