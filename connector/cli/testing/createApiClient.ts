import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

/** A client for a connector on loopback. With `tlsOptions` it speaks HTTPS, fully verified. */
export function createApiClient(port, tlsOptions) {
  async function sendRequest(path, { body, token } = {}) {
    const request = (tlsOptions ? https : http).request({
      host: '127.0.0.1',
      port,
      path,
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      agent: false,
      ...tlsOptions,
    });
    const [response] = await once(request.end(body && JSON.stringify(body)), 'response');
    const bytes = await buffer(response);
    const isJson = response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? JSON.parse(bytes) : bytes };
  }

  async function pairDevice(code, deviceName = 'Pixel 9') {
    const response = await sendRequest('/pair', { body: { code, deviceName } });
    const token = response.body.deviceToken;
    return { ...response, sendRequest: (path, body) => sendRequest(path, { body, token }) };
  }

  return { sendRequest, pairDevice };
}
