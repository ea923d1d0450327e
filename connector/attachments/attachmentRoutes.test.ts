import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { MAX_ATTACHMENT_BYTES } from '@rowpad/protocol/limits';
import { describe, expect, it } from 'vitest';

import { BMP_BYTES, createJpegBytes, PNG_BYTES, wrapInOleObject } from '../http/testing/images';
import { startTestConnector } from '../http/testing/startTestConnector';
import { createUpdate } from '../http/testing/TestClient';
import { describeEachEngine } from '../http/testing/describeEachEngine';

const MISSING_RESPONSE = { status: 422, body: { code: 'attachment_missing', field: 'photo' } };

async function uploadPhoto(client, bytes = PNG_BYTES) {
  return (await client.uploadImage(bytes)).body.attachmentId;
}

function downloadPhoto(client, query = {}) {
  return client.get('/attachments', { form: 'orders', key: '1', field: 'photo', ...query });
}

function listStagedFiles(dataDirectory) {
  return readdir(join(dataDirectory, 'uploads'));
}

describeEachEngine('an attachment', (engine) => {
  it('is stored in its column and served with its real type', async () => {
    const { client, database } = await startTestConnector({ engine });
    const bytes = createJpegBytes(MAX_ATTACHMENT_BYTES, 7);
    await client.updateRecord('1', { photo: await uploadPhoto(client, bytes) });
    const [{ photo }] = await database.query('SELECT photo FROM orders WHERE id = 1');
    const { headers, body } = await downloadPhoto(client);
    expect([bytes.equals(photo), bytes.equals(body)]).toEqual([true, true]);
    expect(headers['content-type']).toBe('image/jpeg');
  });

  it('is removed by null', async () => {
    const { client } = await startTestConnector({ engine });
    await client.updateRecord('1', { photo: await uploadPhoto(client) });
    await client.updateRecord('1', { photo: null });
    expect((await downloadPhoto(client)).status).toBe(404);
  });
});

describe('POST /attachments', () => {
  it('stages the same bytes once, under one id', async () => {
    const { client, dataDirectory } = await startTestConnector();
    expect(await uploadPhoto(client)).toBe(await uploadPhoto(client));
    expect(await listStagedFiles(dataDirectory)).toHaveLength(1);
  });

  it.each(['<html></html>', ''])('returns 415 for %j sent as image/png', async (text) => {
    const { client } = await startTestConnector();
    const response = await client.uploadImage(text);
    expect(response).toMatchObject({ status: 415, body: { code: 'not_an_image' } });
  });

  it('returns 413 past 5 MB without waiting for the body to end', async () => {
    const { client } = await startTestConnector();
    const headers = { authorization: `Bearer ${client.deviceToken}`, 'content-type': 'image/jpeg' };
    const upload = request(`${client.getOrigin()}/attachments`, { method: 'POST', headers });
    upload.write(createJpegBytes(MAX_ATTACHMENT_BYTES + 1));
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('returns 402 once the licence has expired', async () => {
    const { client, settings } = await startTestConnector();
    settings.licenceState = 'expired';
    expect((await client.uploadImage(PNG_BYTES)).status).toBe(402);
  });

  it.each([{ stagedUploadsPerDevice: 1 }, { stagedBytesPerDevice: 100 }])(
    'returns 429 to one device past %j',
    async (limits) => {
      const { client, pairClient } = await startTestConnector({ limits });
      await client.uploadImage(PNG_BYTES);
      expect((await client.uploadImage(BMP_BYTES)).status).toBe(429);
      expect((await pairClient('Ben').uploadImage(BMP_BYTES)).status).toBe(200);
    },
  );
});

describe('a staged upload', () => {
  it('is deleted once its change is applied', async () => {
    const { client, dataDirectory } = await startTestConnector();
    await client.updateRecord('1', { photo: await uploadPhoto(client) });
    expect(await listStagedFiles(dataDirectory)).toEqual([]);
  });

  it('is kept when its change is refused', async () => {
    const { client } = await startTestConnector();
    const photo = await uploadPhoto(client);
    await client.updateRecord('1', { photo, reference: 'A-2' });
    expect((await client.updateRecord('1', { photo })).status).toBe(200);
  });

  it('is deleted after an hour', async () => {
    const { client, settings, dataDirectory } = await startTestConnector();
    const photo = await uploadPhoto(client);
    settings.now = new Date('2027-03-15T10:30:00Z');
    await uploadPhoto(client, BMP_BYTES);
    expect(await listStagedFiles(dataDirectory)).toHaveLength(1);
    expect(await client.updateRecord('1', { photo })).toMatchObject(MISSING_RESPONSE);
  });

  it('cannot be used by another device', async () => {
    const { client, pairClient } = await startTestConnector();
    const photo = await uploadPhoto(client);
    expect(await pairClient('Ben').updateRecord('1', { photo })).toMatchObject(MISSING_RESPONSE);
  });

  it('can be uploaded again after a restart, for the same change', async () => {
    const { client, restart } = await startTestConnector();
    const change = createUpdate(await client.getRecord('1'), { photo: await uploadPhoto(client) });
    await restart();
    expect(await client.sendChange(change)).toMatchObject(MISSING_RESPONSE);
    await uploadPhoto(client);
    expect((await client.sendChange(change)).status).toBe(200);
  });

  it('is not needed for a replay', async () => {
    const { client } = await startTestConnector();
    const change = createUpdate(await client.getRecord('1'), { photo: await uploadPhoto(client) });
    const { body } = await client.sendChange(change);
    expect(await client.sendChange(change)).toMatchObject({ status: 200, body });
  });
});

describe('GET /attachments', () => {
  async function startWithBlob(column, bytes) {
    const connector = await startTestConnector();
    await connector.database.execute(`UPDATE orders SET ${column} = x'${bytes.toString('hex')}'`);
    return connector;
  }

  it('serves a bitmap without its OLE header', async () => {
    const { client } = await startWithBlob('photo', wrapInOleObject(BMP_BYTES));
    const { headers, body } = await downloadPhoto(client);
    expect([headers['content-type'], body]).toEqual(['image/bmp', BMP_BYTES]);
  });

  it('returns 415 for a blob that is not an image', async () => {
    const { client } = await startWithBlob('photo', Buffer.from('%PDF-1.7'));
    expect((await downloadPhoto(client)).status).toBe(415);
  });

  it.each([{ field: 'scan' }, { field: 'reference' }, { key: '99' }])(
    'returns 404 for %j',
    async (query) => {
      const { client } = await startWithBlob('scan', PNG_BYTES);
      expect((await downloadPhoto(client, query)).status).toBe(404);
    },
  );
});
