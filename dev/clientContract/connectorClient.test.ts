import { PNG_BYTES } from '@rowpad/connector/http/testing/images';
import { describe, expect, it } from 'vitest';

import { DEV_PAIRING_CODE } from '../devPairingCode';
import { createChange, HARNESSES, pairClient, readOrder } from './testing/harnesses';

const ORDERS = { form: 'orders' };

describe.each(HARNESSES)('ConnectorClient of %s', (_, startHarness) => {
  async function startPaired() {
    const harness = await startHarness();
    return { ...harness, client: await pairClient(harness) };
  }

  describe('pairing', () => {
    it("gives a token whose status names the connector and the device's user", async () => {
      const { createClient } = await startHarness();
      const pairing = await createClient().pairDevice({
        code: DEV_PAIRING_CODE,
        deviceName: 'Dana',
      });
      const status = await createClient(pairing.deviceToken).getStatus();
      expect(status).toMatchObject({
        connectorId: pairing.connectorId,
        user: 'Dana',
        licenceState: 'trial',
      });
    });

    it('refuses a wrong code', async () => {
      const { createClient } = await startHarness();
      const pairing = createClient().pairDevice({ code: '000000', deviceName: 'Dana' });
      await expect(pairing).rejects.toMatchObject({ code: 'pairing_code_incorrect' });
    });

    it.each([undefined, 'unknown'])('refuses the token %s', async (deviceToken) => {
      const { createClient } = await startHarness();
      await expect(createClient(deviceToken).getForms()).rejects.toMatchObject({
        code: 'unauthorized',
      });
    });
  });

  describe('reads', () => {
    it('lists the forms', async () => {
      const { client } = await startPaired();
      expect((await client.getForms()).map(({ id }) => id).sort()).toEqual([
        'lines',
        'orders',
        'parts',
      ]);
    });

    it.each([
      ['asc', ['1', '2', '10']],
      ['desc', ['10', '2', '1']],
    ])('pages in %s key order', async (order, expectedKeys) => {
      const { client } = await startPaired();
      const first = await client.getRecords({ ...ORDERS, order, limit: 2 });
      const second = await client.getRecords({
        ...ORDERS,
        order,
        limit: 2,
        after: first.nextCursor,
      });
      expect([...first.records, ...second.records].map(({ key }) => key)).toEqual(expectedKeys);
      expect(second.nextCursor).toBeNull();
    });

    it.each([
      ['KÖH', ['1']],
      ['数量', ['2']],
      ['0% a&b+', ['10']],
      ['_', []],
    ])('searches for %s', async (q, expectedKeys) => {
      const { client } = await startPaired();
      const { records } = await client.getRecords({ ...ORDERS, q });
      expect(records.map(({ key }) => key)).toEqual(expectedKeys);
    });

    it("gives a parent's children with their lookup texts", async () => {
      const { client } = await startPaired();
      const { records } = await client.getRecords({
        form: 'lines',
        filterField: 'order_id',
        filterValue: '1',
      });
      expect(records).toMatchObject([
        {
          values: { id: '1', order_id: '1', item: 'Bolt', part_id: '2' },
          lookupTexts: { part_id: 'Valve' },
          updatedAt: null,
        },
      ]);
    });

    it('gives an empty page for an absent key', async () => {
      const { client } = await startPaired();
      expect(await readOrder(client, '99')).toBeUndefined();
    });

    it('refuses an unknown form', async () => {
      const { client } = await startPaired();
      await expect(client.getRecords({ form: 'absent' })).rejects.toMatchObject({
        code: 'unknown_form',
      });
    });

    it('pages the options of a lookup', async () => {
      const { client } = await startPaired();
      const query = { form: 'lines', control: 'part_id', limit: 1 };
      const first = await client.getLookupOptions(query);
      const second = await client.getLookupOptions({ ...query, after: first.nextCursor });
      expect([first.options, second]).toEqual([
        [{ value: '1', text: 'Pipe' }],
        { options: [{ value: '2', text: 'Valve' }], nextCursor: null },
      ]);
    });

    it('ends a watch with the page that the desktop changed', async () => {
      const { client, setOrderNote } = await startPaired();
      const { etag } = await client.getRecords(ORDERS);
      const watch = client.watchRecords(ORDERS, etag, new AbortController().signal);
      setOrderNote('1', 'Office');
      expect((await watch).records[0].values.note).toBe('Office');
    });

    it('cancels a watch', async () => {
      const { client } = await startPaired();
      const controller = new AbortController();
      const watch = client.watchRecords(
        ORDERS,
        (await client.getRecords(ORDERS)).etag,
        controller.signal,
      );
      controller.abort();
      await expect(watch).rejects.toMatchObject({ code: 'cancelled' });
    });
  });

  describe('changes', () => {
    it('assigns a key to an insert and stamps it', async () => {
      const { client } = await startPaired();
      const record = await client.sendChange(createChange('insert', null, { name: 'New' }));
      expect(record).toMatchObject({
        key: '11',
        values: { name: 'New', note: null },
        updatedBy: 'Dana',
      });
      expect(await readOrder(client, '11')).toEqual(record);
    });

    it('updates only the fields in the change', async () => {
      const { client } = await startPaired();
      const record = await client.sendChange(
        createChange('update', await readOrder(client, '1'), { qty: '4' }),
      );
      expect(record.values).toMatchObject({ name: 'Köhler', qty: '4' });
    });

    it('deletes a parent with its children', async () => {
      const { client } = await startPaired();
      expect(
        await client.sendChange(createChange('delete', await readOrder(client, '1'))),
      ).toBeNull();
      expect((await client.getRecords({ form: 'lines' })).records).toEqual([]);
    });

    it('answers a repeated id from the journal, for another token too', async () => {
      const { client, ...harness } = await startPaired();
      const change = createChange('insert', null, { name: 'New' });
      const record = await client.sendChange(change);
      expect(await (await pairClient(harness)).sendChange(change)).toEqual(record);
    });

    it('replays the journalled version, without values, once the row has changed', async () => {
      const { client, setOrderNote } = await startPaired();
      const change = createChange('insert', null, { name: 'New' });
      const record = await client.sendChange(change);
      setOrderNote(record.key, 'Office');
      expect(await client.sendChange(change)).toEqual({ ...record, values: { id: record.key } });
    });

    it('refuses an applied id with another payload', async () => {
      const { client } = await startPaired();
      const change = createChange('insert', null, { name: 'New' });
      await client.sendChange(change);
      const reuse = client.sendChange({ ...change, values: { name: 'Other' } });
      await expect(reuse).rejects.toMatchObject({ code: 'change_id_reused' });
    });

    it('refuses a value at its field, and accepts its correction under the same id', async () => {
      const { client } = await startPaired();
      const change = createChange('insert', null, { name: 'x'.repeat(21) });
      await expect(client.sendChange(change)).rejects.toMatchObject({
        code: 'value_too_long',
        field: 'name',
      });
      expect(await client.sendChange({ ...change, values: { name: 'Short' } })).toMatchObject({
        key: '11',
      });
    });

    it('refuses a field that the form does not have', async () => {
      const { client } = await startPaired();
      const refusal = client.sendChange(createChange('insert', null, { absent: 'x' }));
      await expect(refusal).rejects.toMatchObject({ code: 'unknown_field', field: 'absent' });
    });

    it("reports a conflict with the server's record", async () => {
      const { client, setOrderNote } = await startPaired();
      const change = createChange('update', await readOrder(client, '1'), { qty: '4' });
      setOrderNote('1', 'Office');
      await expect(client.sendChange(change)).rejects.toMatchObject({
        code: 'conflict',
        serverRecord: { values: { note: 'Office', qty: null } },
      });
    });

    it('reports a conflict without a record for a deleted row', async () => {
      const { client } = await startPaired();
      const order = await readOrder(client, '2');
      await client.sendChange(createChange('delete', order));
      const update = client.sendChange(createChange('update', order, { qty: '4' }));
      await expect(update).rejects.toMatchObject({ code: 'conflict', serverRecord: null });
    });

    it('reports a conflict for a delete with an unseen child', async () => {
      const { client } = await startPaired();
      const change = {
        ...createChange('delete', await readOrder(client, '1')),
        baseChildVersions: { lines: [] },
      };
      await expect(client.sendChange(change)).rejects.toMatchObject({ code: 'conflict' });
    });

    it('refuses writes and allows reads once the licence has expired', async () => {
      const { client, expireLicence } = await startPaired();
      expireLicence();
      const refusal = client.sendChange(createChange('insert', null, {}));
      await expect(refusal).rejects.toMatchObject({ code: 'licence_expired' });
      expect(await readOrder(client, '1')).toBeDefined();
    });
  });

  describe('attachments', () => {
    it('stores the bytes of a view into a larger buffer', async () => {
      const { client } = await startPaired();
      const bytes = Uint8Array.from([0, ...PNG_BYTES, 0]).subarray(1, -1);
      const photo = await client.uploadAttachment({ bytes, format: 'png' });
      const { key } = await client.sendChange(createChange('insert', null, { photo }));
      const image = await client.downloadAttachment({ ...ORDERS, key, field: 'photo' });
      expect([image.format, ...image.bytes]).toEqual(['png', ...PNG_BYTES]);
    });

    it('gives equal bytes the same id', async () => {
      const { client } = await startPaired();
      const upload = () => client.uploadAttachment({ bytes: PNG_BYTES, format: 'png' });
      expect(await upload()).toBe(await upload());
    });

    it('reports an empty image field', async () => {
      const { client } = await startPaired();
      const download = client.downloadAttachment({ ...ORDERS, key: '1', field: 'photo' });
      await expect(download).rejects.toMatchObject({ code: 'not_found' });
    });

    it('refuses a change whose upload is absent', async () => {
      const { client } = await startPaired();
      const photo = (await client.uploadAttachment({ bytes: PNG_BYTES, format: 'png' })).replace(
        /.$/,
        '0x',
      );
      const refusal = client.sendChange(createChange('insert', null, { photo }));
      await expect(refusal).rejects.toMatchObject({ code: 'attachment_missing', field: 'photo' });
    });
  });

  it('is unreachable once the connector has stopped', async () => {
    const { client, stop } = await startPaired();
    await stop();
    await expect(client.getStatus()).rejects.toMatchObject({ code: 'unreachable' });
  });
});
