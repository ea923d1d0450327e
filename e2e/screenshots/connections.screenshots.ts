import { startTestConnector } from '../support/startTestConnector';
import { describeScreen } from './describeScreen';
import { refuseRequests } from './interceptRequests';
import { editRecord, openFormThenDisconnect, waitForToastEnd } from './listActions';

describeScreen('connections', {
  async 'one connection'({ phone, connector, capture }) {
    await capture('empty');
    await phone.pair(connector.address);
    await openFormThenDisconnect(phone, 'Inspections', 'A-1042');
    await editRecord(phone, 'A-1042', { 'Pressure (bar)': '5' });
    await phone.tap('Back');
    await phone.tap('Back');
    await waitForToastEnd(phone);
    await capture('offline');
    await phone.tap(/^More actions/);
    await capture('actions');
    await phone.tap('Remove');
    await capture('remove with unsent changes');
    await phone.tap('Cancel');

    await refuseRequests(phone, '/status', 'unauthorized');
    await refuseRequests(phone, '/forms', 'unauthorized');
    await refuseRequests(phone, '/changes', 'unauthorized');
    await phone.setAirplaneMode(false);
    await phone.waitForText('Needs re-pairing');
    await capture('needs re-pairing');
  },

  async 'two connections'({ phone, connector, capture }) {
    const warehouse = await startTestConnector();
    await phone.pair(warehouse.address);
    await phone.tap('Back');
    await waitForToastEnd(phone);
    await phone.tap(/^More actions/);
    await phone.tap('Rename');
    await phone.fill('Name', 'Zentrallager Süd, Wareneingangskontrolle');
    await capture('rename');
    await phone.tap('Save');
    await phone.pair(connector.address);
    warehouse.expireEvaluation();
    await phone.tap('Back');
    await phone.waitForText('Trial expired');
    await waitForToastEnd(phone);
    await capture('list');
    await phone.drag(phone.getTappable(/Trial ·/), [
      [0.8, 0.5],
      [0.1, 0.5],
    ]);
    await capture('swiped');
    await phone.tap('Remove');
    await capture('remove');
    await warehouse.close();
  },
});
