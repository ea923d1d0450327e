import { screen } from '@testing-library/react-native';

import { applyChange } from '@/testing/renderApp';
import { INSPECTION, renderQueuedEdit, renderRecordList } from '@/testing/scenarios';
import { editRecord, goBack, openSyncTab } from '@/testing/userActions';

it('offline queue: a change is queued in airplane mode and done after reconnecting', async () => {
  const { connector, reconnect } = await renderQueuedEdit();
  await openSyncTab();
  expect(await screen.findAllByText('Queued')).toHaveLength(1);

  await reconnect();

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(connector.getRows('inspections', INSPECTION)[0].pressure).toBe('7.5');
});

it('expired licence: a save is refused with the message and stays queued', async () => {
  const { connector } = await renderRecordList();
  await applyChange(() => connector.setLicenceState('expired'));

  await editRecord('A-1042', 'Pressure (bar)', '7.5');

  expect(
    await screen.findAllByText(/Evaluation ended on the desktop; purchase to continue/),
  ).not.toHaveLength(0);
  await goBack();
  await goBack();
  await openSyncTab();
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(connector.getRows('inspections', INSPECTION)[0].pressure).not.toBe('7.5');
});
