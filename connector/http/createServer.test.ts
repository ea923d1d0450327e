import { pairResponseSchema, statusResponseSchema } from '@rowpad/protocol/api';
import { MAX_CHANGE_BYTES, MAX_PAGE_SIZE, MAX_SEARCH_LENGTH } from '@rowpad/protocol/limits';
import { describe, expect, it, vi } from 'vitest';

import { SourceError } from '../sources/SourceError';
import { ROUTES } from './routeDefinitions';
import { startTestConnector, VALID_PAIRING_CODE } from './testing/startTestConnector';
import { createChange, createInsert } from './testing/TestClient';

describe('POST /pair', () => {
  it('returns a token that authenticates the device', async () => {
    const { createClient } = await startTestConnector();
    const pairing = pairResponseSchema.parse((await createClient().pair(VALID_PAIRING_CODE)).body);
    const { body } = await createClient(pairing.deviceToken).get('/status');
    expect(statusResponseSchema.parse(body)).toMatchObject({
      user: 'Pixel',
      licenceState: 'trial',
      time: '2027-03-15T09:30:00.000Z',
    });
  });

  it.each([
    ['a wrong code', '000000', {}, 403, 'pairing_code_incorrect'],
    ['an expired licence', VALID_PAIRING_CODE, { licenceState: 'expired' }, 402, 'licence_expired'],
    ['a full licence', VALID_PAIRING_CODE, { deviceLimit: 1 }, 402, 'device_limit_reached'],
  ])('refuses %s', async (_, pairingCode, changedSettings, status, code) => {
    const { createClient, settings } = await startTestConnector();
    Object.assign(settings, changedSettings);
    expect(await createClient().pair(pairingCode)).toMatchObject({ status, body: { code } });
  });
});

describe('authentication', () => {
  const protectedRoutes = Object.values(ROUTES).filter((route) => route !== ROUTES.pairDevice);

  it.each(protectedRoutes)('$method $url returns 401 without a token', async ({ method, url }) => {
    const { createClient } = await startTestConnector();
    const response = await createClient().request(url, { method });
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('returns 401 as soon as a token is revoked', async () => {
    const { client, devices } = await startTestConnector();
    devices.revokeToken(client.deviceToken);
    expect((await client.get('/forms')).status).toBe(401);
  });
});

it('GET /forms follows a change of the forms', async () => {
  const { client, settings } = await startTestConnector();
  settings.forms = settings.forms.slice(2);
  expect((await client.get('/forms')).body).toEqual({ forms: settings.forms });
});

it('forbids caching a page', async () => {
  const { client } = await startTestConnector();
  expect((await client.getPage()).headers['cache-control']).toBe('no-store');
});

describe('malformed requests', () => {
  const malformedResponse = { status: 400, body: { code: 'malformed_request' } };

  it.each([
    '/records',
    '/records?form=orders&form=lines',
    '/records?form=orders&limit=1&limit=2',
    '/records?form=orders&limit=0',
    `/records?form=orders&limit=${MAX_PAGE_SIZE + 1}`,
    '/records?form=orders&order=random',
    '/records?form=orders&key=1%00',
    '/records?form=orders&after=1%00',
    '/records?form=orders&q=a%00',
    `/records?form=orders&q=${'a'.repeat(MAX_SEARCH_LENGTH + 1)}`,
    '/records?form=lines&filterField=order_id',
    '/records?form=lines&filterField=order_id&filterValue=%00',
    '/lookups?form=orders&control=customer_id&limit=5001',
    '/%E0%A4%A',
  ])('GET %s returns 400', async (path) => {
    const { client } = await startTestConnector();
    expect(await client.request(path)).toMatchObject(malformedResponse);
  });

  it.each([
    ['truncated JSON', '{"id":'],
    ['an empty body', ''],
    ['an array', '[]'],
    ['invalid UTF-8', Buffer.from('7bff7d', 'hex')],
    ['a __proto__ field', JSON.stringify(createInsert({ x: 'a' })).replace('"x"', '"__proto__"')],
    ['a nested value', JSON.stringify(createInsert({ reference: { text: 'a' } }))],
    ['a NUL in the id', JSON.stringify(createChange('insert', { id: 'a\0' }))],
    ['an update without a key', JSON.stringify(createChange('update', { baseRowVersion: 'v' }))],
    ['an update without baseRowVersion', JSON.stringify(createChange('update', { key: '1' }))],
    ['a delete without baseRowVersion', JSON.stringify(createChange('delete', { key: '1' }))],
  ])('POST /changes with %s returns 400', async (_, body) => {
    const { client } = await startTestConnector();
    expect(await client.post('/changes', body)).toMatchObject(malformedResponse);
  });

  it('returns 400 for a change that is not JSON', async () => {
    const { client } = await startTestConnector();
    expect(await client.post('/changes', '<a/>', 'text/xml')).toMatchObject(malformedResponse);
  });

  it('returns 413 with the limit for an oversized change', async () => {
    const { client } = await startTestConnector();
    const response = await client.sendChange(
      createInsert({ reference: 'a'.repeat(MAX_CHANGE_BYTES) }),
    );
    expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
    expect(response.body.message).toContain(String(MAX_CHANGE_BYTES));
  });

  it.each([
    ['/tables', 'not_found'],
    ['/records?form=customers', 'unknown_form'],
    ['/records?form=__proto__', 'unknown_form'],
  ])('GET %s returns 404', async (path, code) => {
    const { client } = await startTestConnector();
    expect(await client.request(path)).toMatchObject({ status: 404, body: { code } });
  });
});

it('returns 503 while the source is unavailable, then recovers', async () => {
  const { client, source } = await startTestConnector();
  vi.spyOn(source, 'listTables').mockRejectedValueOnce(new SourceError('source_unavailable', ''));
  expect((await client.getPage()).status).toBe(503);
  expect((await client.getPage()).status).toBe(200);
});

describe('the log', () => {
  async function startLoggingConnector() {
    const lines = [];
    const logging = { level: 'debug', stream: { write: (line) => lines.push(line) } };
    return { lines, ...(await startTestConnector({ logging })) };
  }

  it('names the route, status and error code of a request', async () => {
    const { client, lines, stop } = await startLoggingConnector();
    await client.getPage({ form: 'missing' });
    await stop();
    expect(lines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ route: '/records', status: 404, code: 'unknown_form' }),
    );
  });

  it('holds no token, key, search text or value', async () => {
    const { client, source, lines, stop } = await startLoggingConnector();
    await client.getPage({ key: 'secret', q: 'secret' });
    await client.get('/secret', { q: 'secret' });
    await client.sendChange(createInsert({ reference: 'secret' }));
    await client.sendChange(createInsert({ reference: 'secret' }));
    vi.spyOn(source, 'readRows').mockRejectedValue(new Error('bad value\n    at secret'));
    expect((await client.getPage()).status).toBe(500);
    await stop();
    expect(lines.join()).toContain('unexpected error');
    expect(lines.join()).not.toMatch(new RegExp(`secret|${client.deviceToken}`));
  });
});
