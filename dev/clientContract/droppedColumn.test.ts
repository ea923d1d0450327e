import { importForms } from '@rowpad/connector/forms/importForms';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createSyncEngine } from '@/sync/createSyncEngine';
import { ADDRESS, createEdit, orderForm } from '@/sync/testing/fixtures';

import { DEV_PAIRING_CODE } from '../devPairingCode';
import { createFakeSyncServices } from '../fakes/createFakeSyncServices';
import { pairClient, startRealHarness } from './testing/harnesses';

const WAIT_OPTIONS = { timeout: 40_000 };

async function startSession(harness) {
  const services = createFakeSyncServices((_, deviceToken) => harness.createClient(deviceToken));
  const engine = createSyncEngine(services);
  onTestFinished(() => engine.dispose());
  await engine.load();
  const { id } = await engine.pairConnection({
    address: ADDRESS,
    code: DEV_PAIRING_CODE,
    deviceName: 'Dana',
  });
  const session = engine.getSession(id);
  await session.forms.refresh();
  return { session, network: services.network };
}

async function dropNoteColumn(harness) {
  const controls = orderForm.controls.filter(({ field }) => field !== 'note');
  await harness.database.execute('ALTER TABLE orders DROP COLUMN note');
  await importForms(harness.dataDirectory, [{ ...orderForm, controls }]);
  const client = await pairClient(harness);
  await vi.waitFor(async () => {
    const form = (await client.getForms()).find(({ id }) => id === 'orders');
    expect(form.version).toBe(2);
  }, WAIT_OPTIONS);
}

it('syncs the other edits, and the repaired one, after a column with values is dropped', async () => {
  const harness = await startRealHarness();
  await harness.database.execute("UPDATE orders SET note = 'Kept so far'");
  const { session, network } = await startSession(harness);
  const list = session.createRecordListQuery({ formId: 'orders', search: '', isDescending: false });
  await list.refresh();
  const [first, second, third] = list.store.getState().data.records;
  network.setConnected(false);
  const { changeId } = await session.saveRecord(createEdit(first, { note: 'Dropped', qty: '1' }));
  await session.saveRecord(createEdit(second, { qty: '2' }));
  await session.saveRecord(createEdit(third, { qty: '3' }));

  await dropNoteColumn(harness);
  network.setConnected(true);
  await session.syncNow();
  expect(session.queue.getState().changes.map(({ state }) => state)).toEqual([
    'failed',
    'done',
    'done',
  ]);

  const repair = { ...session.getEditOfChange(changeId), values: { qty: '1' } };
  const { outcome } = await session.saveRecord(repair, { replacesChangeId: changeId });
  expect(await outcome).toEqual({ state: 'done' });
  expect(await harness.database.query('SELECT qty FROM orders')).toEqual([
    { qty: 1 },
    { qty: 2 },
    { qty: 3 },
  ]);
});
