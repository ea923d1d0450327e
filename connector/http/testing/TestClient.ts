import { randomUUID } from 'node:crypto';

export function createChange(op, properties) {
  const createdAt = '2027-03-15T09:30:00.000Z';
  return { id: randomUUID(), formId: 'orders', op, values: {}, createdAt, ...properties };
}

export function createInsert(values, formId = 'orders') {
  return createChange('insert', { formId, values });
}

export function createUpdate({ formId, key, rowVersion }, values) {
  return createChange('update', { formId, key, baseRowVersion: rowVersion, values });
}

export function createDelete({ formId, key, rowVersion }, properties = {}) {
  return createChange('delete', { formId, key, baseRowVersion: rowVersion, ...properties });
}

/** Calls a connector over HTTP as one device. Resolves with `{status, headers, body}`. */
export class TestClient {
  constructor(getOrigin, deviceToken) {
    this.getOrigin = getOrigin;
    this.deviceToken = deviceToken;
  }

  async request(path, { headers, ...options } = {}) {
    const authorization = this.deviceToken && { authorization: `Bearer ${this.deviceToken}` };
    const response = await fetch(this.getOrigin() + path, {
      ...options,
      headers: { ...authorization, ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = isJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  get(path, query = {}, options = {}) {
    return this.request(`${path}?${new URLSearchParams(query)}`, options);
  }

  post(path, body, contentType = 'application/json') {
    return this.request(path, { method: 'POST', body, headers: { 'content-type': contentType } });
  }

  getPage(query = {}, options = {}) {
    return this.get('/records', { form: 'orders', ...query }, options);
  }

  async getRecords(query) {
    return (await this.getPage(query)).body.records;
  }

  async getRecord(key, form = 'orders') {
    return (await this.getRecords({ form, key }))[0];
  }

  /** Waits for a change to `page`, an earlier response to the same query. */
  watchPage(page, query = {}, { waitSeconds = 10, signal } = {}) {
    const headers = { 'if-none-match': page.headers.etag, prefer: `wait=${waitSeconds}` };
    return this.getPage(query, { headers, signal });
  }

  sendChange(change) {
    return this.post('/changes', JSON.stringify(change));
  }

  async updateRecord(key, values) {
    return this.sendChange(createUpdate(await this.getRecord(key), values));
  }

  uploadImage(bytes) {
    return this.post('/attachments', bytes, 'image/png');
  }

  pair(code, deviceName = 'Pixel') {
    return this.post('/pair', JSON.stringify({ code, deviceName }));
  }
}
