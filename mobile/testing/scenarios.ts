import { screen } from '@testing-library/react-native';

import { applyChange, renderApp } from './renderApp';
import { editRecord, goBack, openForm, openSyncTab, press } from './userActions';

/** The demo's inspection A-1042. */
export const INSPECTION = { id: '4' };

/** Starts the paired app and opens a record list. */
export async function renderRecordList(formName = 'Inspections', options = {}) {
  const app = await renderApp({ isPaired: true, ...options });
  await openForm(formName);
  return app;
}

/** Sets the pressure of A-1042 to 7.5 in airplane mode, and returns to the Forms tab. */
export async function renderQueuedEdit() {
  const app = await renderRecordList();
  await screen.findByText('A-1042');
  await applyChange(() => app.services.network.setConnected(false));
  await editRecord('A-1042', 'Pressure (bar)', '7.5');
  await screen.findByText('Queued');
  await goBack();
  return { ...app, reconnect: () => applyChange(() => app.services.network.setConnected(true)) };
}

/** Queues an edit of A-1042 while `changeOnDesktop` alters that row, and opens Conflicts. */
export async function renderConflict(changeOnDesktop) {
  const app = await renderQueuedEdit();
  await applyChange(() => changeOnDesktop(app.connector));
  await app.reconnect();
  await openSyncTab();
  await press('Conflict');
  return app;
}
