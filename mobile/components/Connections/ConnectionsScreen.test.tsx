import { fireEvent, screen } from '@testing-library/react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { renderQueuedEdit } from '@/testing/scenarios';
import { goBack, press, pullToRefresh, typeInto } from '@/testing/userActions';

async function chooseAction(label) {
  await press('More actions for Head office');
  await press(label);
}

describe('status', () => {
  it('lists a connection with its address, status and last sync time', async () => {
    await renderApp({ isPaired: true });

    expect(await screen.findByText('Online')).toBeOnTheScreen();
    expect(screen.getByText('office.example.com:8443')).toBeOnTheScreen();
    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  it.each([
    ['Offline', (connector) => connector.setReachability('unreachable')],
    ['Trial expired', (connector) => connector.setLicenceState('expired')],
    [/^Trial · \d+ days left$/, (connector) => connector.setLicenceState('trial')],
    ['Needs re-pairing', (connector) => connector.revokeTokens()],
  ])('shows %s after a pull to refresh', async (status, changeConnector) => {
    const { connector } = await renderApp({ isPaired: true });

    await applyChange(() => changeConnector(connector));
    await pullToRefresh();

    expect(await screen.findByText(status)).toBeOnTheScreen();
  });

  it('counts unsent changes', async () => {
    await renderQueuedEdit();

    await goBack();

    expect(await screen.findByText('1 queued')).toBeOnTheScreen();
  });
});

describe('rename', () => {
  it('keeps the new name across a restart', async () => {
    const { restartApp } = await renderApp({ isPaired: true });

    await chooseAction('Rename');
    await typeInto('Name', '  Depot ');
    await press('Save');
    await restartApp();

    expect(await screen.findByText('Depot')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await renderApp({ isPaired: true });

    await chooseAction('Rename');
    await typeInto('Name', '  ');
    await press('Save');

    expect(await screen.findByRole('alert', { name: 'Enter a name' })).toBeOnTheScreen();
  });

  it('is also a swipe action', async () => {
    await renderApp({ isPaired: true });

    fireEvent.press(await screen.findByLabelText('Rename', { includeHiddenElements: true }));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Head office');
  });
});

describe('change address', () => {
  it('accepts a pasted URL', async () => {
    await renderApp({ isPaired: true });

    await chooseAction('Change address');
    await typeInto('Connector address', ' HTTPS://Depot.example.com/ ');
    await press('Save');

    expect(await screen.findByText('depot.example.com:8443')).toBeOnTheScreen();
  });

  it('keeps the input when the new address is unreachable', async () => {
    const { connector } = await renderApp({ isPaired: true });
    await applyChange(() => connector.setReachability('unreachable'));

    await chooseAction('Change address');
    await typeInto('Connector address', 'depot.example.com');
    await press('Save');

    expect(await screen.findByText('The connector cannot be reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('Connector address')).toHaveDisplayValue('depot.example.com');
  });
});

describe('remove', () => {
  it('deletes the connection and its token after confirmation', async () => {
    const { services } = await renderApp({ isPaired: true });

    await chooseAction('Remove');
    await press('Remove');

    expect(await screen.findByText('Your database, in your pocket')).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('says how many unsent changes would be lost', async () => {
    await renderQueuedEdit();
    await goBack();

    await chooseAction('Remove');

    expect(await screen.findByText(/^1 unsent change will be lost/)).toBeOnTheScreen();
  });

  it('offers to review the unsent changes instead', async () => {
    await renderQueuedEdit();
    await goBack();

    await chooseAction('Remove');
    await press('Review changes');

    expect(await screen.findByText('Inspections · A-1042')).toBeOnTheScreen();
  });
});
