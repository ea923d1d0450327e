import { screen } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { INSPECTION, renderQueuedEdit } from '@/testing/scenarios';
import { openConnection, openSyncTab, press } from '@/testing/userActions';

const CHANGE_TITLE = 'Inspections · A-1042';

/** Queues an edit, lets `prepareConnector` decide its fate, and reconnects on the Sync tab. */
async function renderSyncAttempt(prepareConnector) {
  const app = await renderQueuedEdit();
  await openSyncTab();
  await applyChange(() => prepareConnector(app.connector));
  await app.reconnect();
  return app;
}

function renderRefusedChange() {
  return renderSyncAttempt((connector) =>
    connector.setChangeRefusal({ code: 'value_out_of_range', field: 'pressure' }),
  );
}

it('says when everything is synced', async () => {
  await renderApp({ isPaired: true });

  await openConnection();
  await openSyncTab();

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('shows progress while a change is being sent', async () => {
  await renderSyncAttempt((connector) => connector.setReachability('timeout'));

  expect(await screen.findByText('Sending 1 of 1 change')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Sync progress' })).toBeOnTheScreen();
});

it('counts down to the next retry', async () => {
  const { services } = await renderSyncAttempt((connector) =>
    connector.setChangeRefusal({ code: 'source_unavailable' }),
  );
  await screen.findByText('Trying again in 0:05');

  await applyChange(() => services.clock.advance(2_000));

  expect(await screen.findByText('Trying again in 0:03')).toBeOnTheScreen();
});

it('says so when "Sync now" finds no network', async () => {
  await renderQueuedEdit();
  await openSyncTab();

  await press('Sync now');

  expect(await screen.findByText('Still offline')).toBeOnTheScreen();
});

it('sends a change held by the licence on "Sync now" after activation', async () => {
  const { connector } = await renderSyncAttempt((fake) => fake.setLicenceState('expired'));
  await screen.findAllByText(/^Evaluation ended on the desktop/);

  await applyChange(() => connector.setLicenceState('licensed'));
  await press('Sync now');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('warns before discarding a change whose response was lost', async () => {
  await renderSyncAttempt((connector) => connector.dropNextResponse());

  await press(CHANGE_TITLE);
  await press('Discard');

  expect(await screen.findByText(/may already have reached the office/)).toBeOnTheScreen();
});

describe('a refused change', () => {
  it("shows the reason with the field's label", async () => {
    await renderRefusedChange();

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(
      screen.getByText('Pressure (bar): This value is outside the allowed range'),
    ).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    const { connector } = await renderRefusedChange();
    await applyChange(() => connector.setChangeRefusal(null));

    await press(CHANGE_TITLE);
    await press('Try again');

    expect(await screen.findByText('Done')).toBeOnTheScreen();
  });

  it('opens in the editor with the refused input', async () => {
    await renderRefusedChange();

    await press(CHANGE_TITLE);
    await press('Edit');

    expect(await screen.findByLabelText('Pressure (bar)')).toHaveDisplayValue('7.5');
  });

  it('is discarded after confirmation', async () => {
    const { connector } = await renderRefusedChange();

    await press(CHANGE_TITLE);
    await press('Discard');
    await press('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(connector.getRows('inspections', INSPECTION)[0].pressure).not.toBe('7.5');
  });
});
