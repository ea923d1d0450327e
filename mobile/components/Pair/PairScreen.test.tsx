import { formatPairingLink } from '@rowpad/protocol/pairingLink';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { applyChange, renderApp } from '@/testing/renderApp';
import { INSPECTION, renderQueuedEdit } from '@/testing/scenarios';
import { goBack, press, scanCode, submitPairing, typeInto } from '@/testing/userActions';

import { createDemoRows } from '../../../dev/demo/createDemoRows';
import { demoForms } from '../../../dev/demo/demoForms';
import { DEV_PAIRING_CODE } from '../../../dev/devPairingCode';
import { createFakeConnector } from '../../../dev/fakeConnector';

async function renderPairScreen(prepare = undefined) {
  const app = await renderApp({ prepare });
  await press('Add connection');
  return app;
}

describe('input', () => {
  it('shows an error at each incomplete field', async () => {
    await renderPairScreen();

    await typeInto('Your name', ' ');
    await submitPairing({ address: 'office:port', code: '12' });

    expect(await screen.findByText(/^Enter the address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter all 6 digits')).toBeOnTheScreen();
    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  });

  it.each(['123 456', '123-456', '１２３４５６'])('reads %s as six digits', async (input) => {
    await renderPairScreen();

    await typeInto('Pairing code', input);

    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('123456');
  });

  it('disables the button while the request is under way', async () => {
    await renderPairScreen(({ connector }) => connector.setReachability('timeout'));

    await submitPairing();

    expect(await screen.findByRole('button', { name: 'Pairing…' })).toBeDisabled();
  });
});

describe('refusal', () => {
  it.each([
    ['licence_expired', 'Evaluation ended on the desktop; purchase to continue'],
    ['rate_limited', 'Too many tries. Wait a minute, then try again'],
  ])('explains %s', async (code, message) => {
    await renderPairScreen(({ connector }) => connector.setPairingRefusal(code));

    await submitPairing();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('lists what to check when the connector is unreachable', async () => {
    await renderPairScreen(({ connector }) => connector.setReachability('unreachable'));

    await submitPairing();

    expect(await screen.findByText('Check the address')).toBeOnTheScreen();
    expect(screen.getByText('Join the same network')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Install the certificate' })).toBeOnTheScreen();
  });
});

describe('certificate help', () => {
  it.each([
    ['iPhone or iPad', /Certificate Trust Settings/],
    ['Android', /CA certificate/],
  ])('has steps for %s', async (platform, step) => {
    await renderPairScreen();

    await press('Certificate help');
    await press(platform, 'tab');

    expect(screen.getByText(step)).toBeOnTheScreen();
  });

  it('downloads the certificate from the typed address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderPairScreen();

    await typeInto('Connector address', '192.168.1.40');
    await press('Certificate help');
    await press('Download certificate');

    expect(openUrl).toHaveBeenCalledWith('https://192.168.1.40:8443/rowpad-ca.crt');
  });
});

describe('QR code', () => {
  it('pairs with the scanned address and code', async () => {
    const { services } = await renderPairScreen();
    const link = formatPairingLink({
      address: { host: 'depot', port: 9000 },
      code: DEV_PAIRING_CODE,
    });

    await scanCode('Scan pairing code', services.camera, link, 'qr');
    await screen.findByRole('button', { name: 'Inspections' });
    await goBack();

    expect(await screen.findByText('depot:9000')).toBeOnTheScreen();
  });

  it('rejects any other code', async () => {
    const { services } = await renderPairScreen();

    await scanCode('Scan pairing code', services.camera, 'https://example.com', 'qr');

    expect(await screen.findByText('This is not a Rowpad pairing code')).toBeOnTheScreen();
  });

  it('is disabled while the camera is refused', async () => {
    await renderPairScreen(({ services }) => services.camera.permission.setState('denied'));

    expect(await screen.findByRole('button', { name: 'Scan pairing code' })).toBeDisabled();
  });
});

describe('re-pairing', () => {
  async function renderRevokedConnection() {
    const app = await renderQueuedEdit();
    await applyChange(() => app.connector.revokeTokens());
    await app.reconnect();
    await press('Pair again');
    return app;
  }

  it('sends the changes that were queued before', async () => {
    const { connector } = await renderRevokedConnection();

    await typeInto('Pairing code', DEV_PAIRING_CODE);
    await press('Pair');

    await screen.findByRole('tab', { name: /^Sync$/ });
    expect(connector.getRows('inspections', INSPECTION)[0].pressure).toBe('7.5');
  });

  it('asks before sending queued changes to a different connector', async () => {
    const { services } = await renderRevokedConnection();
    const otherConnector = createFakeConnector({
      forms: demoForms,
      rowsByTable: createDemoRows(),
      connectorId: 'other-connector',
    });
    services.createConnectorClient = otherConnector.createClient;

    await submitPairing({ address: 'depot.example.com' });
    await screen.findByText('This is a different connector');
    expect(otherConnector.receivedChanges).toHaveLength(0);
    await press('Pair and keep my changes');

    await screen.findByRole('tab', { name: /^Sync$/ });
    expect(otherConnector.receivedChanges).toHaveLength(1);
  });
});
