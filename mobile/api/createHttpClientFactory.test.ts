import { once } from 'node:events';
import { createServer } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createHttpClientFactory } from './createHttpClientFactory';

const TOKEN = 'secret-token';

/** A loopback server that is not a connector, and a client for it. */
async function startForeignServer(status, body = '', headers = {}) {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const address = { host: '127.0.0.1', port: server.address().port };
  return { paths, address, client: createHttpClientFactory({ scheme: 'http' })(address, TOKEN) };
}

/** The request that `send` makes, which is answered with 304 and goes nowhere. */
async function captureRequest(address, send) {
  let request;
  const adapter = async (config) => {
    request = config;
    return { status: 304, headers: {}, config };
  };
  await send(createHttpClientFactory({ scheme: 'https', adapter })(address, TOKEN)).catch(
    () => undefined,
  );
  return request;
}

describe('the HTTP client', () => {
  it.each([
    [200, '<html>Wi-Fi sign-in</html>', 'invalid_response'],
    [200, '{"forms":[{"id":1}]}', 'invalid_response'],
    [404, 'Not Found', 'invalid_response'],
    [502, 'Bad Gateway', 'unreachable'],
    [403, 'Forbidden', 'unauthorized'],
    [422, '{"code":"added_later","message":""}', 'source_refused'],
  ])('reports status %i with body %s as %s', async (status, body, code) => {
    const { client } = await startForeignServer(status, body);
    await expect(client.getForms()).rejects.toMatchObject({ code });
  });

  it('does not take an empty success for an applied insert', async () => {
    const { client } = await startForeignServer(204);
    const change = { id: '1', formId: 'orders', op: 'insert', values: {}, createdAt: '' };
    await expect(client.sendChange(change)).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it('does not take a web page for an image', async () => {
    const { client } = await startForeignServer(200, '<html>', { 'content-type': 'text/html' });
    const download = client.downloadAttachment({ form: 'orders', key: '1', field: 'photo' });
    await expect(download).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it('follows no redirect', async () => {
    const { client, paths } = await startForeignServer(307, '', { location: '/elsewhere' });
    await expect(client.getStatus()).rejects.toMatchObject({ code: 'invalid_response' });
    expect(paths).toEqual(['/status']);
  });

  it('resolves a watch with null on 304', async () => {
    const { client } = await startForeignServer(304);
    expect(
      await client.watchRecords({ form: 'orders' }, '"1"', new AbortController().signal),
    ).toBeNull();
  });

  it('does not fall back to plain HTTP, and keeps the token out of the error', async () => {
    const { address, paths } = await startForeignServer(200);
    const client = createHttpClientFactory({ scheme: 'https' })(address, TOKEN);
    const error = await client.getStatus().catch((cause) => cause);
    expect([error.code, paths]).toEqual(['unreachable', []]);
    expect(JSON.stringify([error, error.message, error.cause])).not.toContain(TOKEN);
  });

  it('brackets an IPv6 host', async () => {
    const request = await captureRequest({ host: '::1', port: 8443 }, (client) =>
      client.getStatus(),
    );
    expect(request.baseURL).toBe('https://[::1]:8443');
  });

  it.each([
    ['a read', 15_000, (client) => client.getStatus()],
    ['a watch', 25_000, (client) => client.watchRecords({ form: 'orders' }, '"1"')],
    [
      'an upload of 2 MB',
      115_000,
      (client) => client.uploadAttachment({ bytes: new Uint8Array(2e6), format: 'jpg' }),
    ],
  ])('gives %s a timeout of %i ms', async (_, timeout, send) => {
    const request = await captureRequest({ host: 'localhost', port: 8443 }, send);
    expect(request.timeout).toBe(timeout);
  });
});
