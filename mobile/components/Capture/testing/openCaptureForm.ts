import { createForm } from '@rowpad/protocol/testing/createForm';

import { loadSettingsStore } from '@/store/loadSettingsStore';
import { applyChange, renderApp } from '@/testing/renderApp';
import { openForm, press } from '@/testing/userActions';

const form = createForm(
  [
    { field: 'name', label: 'Name' },
    { field: 'photo', label: 'Photo', type: 'image', dataType: 'blob' },
    { field: 'signature', label: 'Signature', type: 'signature', dataType: 'blob' },
    { field: 'location', label: 'Location', type: 'location' },
  ],
  { id: 'visits', name: 'Visits', table: 'visits', listColumns: ['name'] },
);
const emptyRow = { id: '1', name: 'Pump house', photo: null, signature: null, location: null };

/** Opens a record that has one field of each capture type. `isOffline` applies once its list has loaded. */
export async function openCaptureForm({
  settings = {},
  prepare = undefined,
  isOffline = false,
} = {}) {
  const { connector, services } = await renderApp({
    isPaired: true,
    forms: [form],
    rowsByTable: { visits: [{ ...emptyRow }] },
    async prepare(app) {
      await (await loadSettingsStore(app.services)).getState().updateSettings(settings);
      prepare?.(app);
    },
  });
  await openForm('Visits');
  if (isOffline) await applyChange(() => services.network.setConnected(false));
  await press('Pump house');

  /** Saves, and returns the row as the connector then holds it. */
  async function saveRecord() {
    await press('Save');
    return connector.getRows('visits')[0];
  }

  return { ...services, connector, saveRecord };
}
