import { describeScreen } from './describeScreen';
import { answerRequests, holdRequests, refuseRequests } from './interceptRequests';
import { waitForToastEnd } from './listActions';

async function reopenConnection(phone) {
  await phone.restart();
  await phone.tapText('Head office');
}

describeScreen('forms', {
  async 'without forms'({ phone, connector, capture }) {
    const stopRefusing = await refuseRequests(phone, '/forms', 'source_unavailable');
    await phone.submitPairing(connector.address);
    await phone.waitForText('The forms could not be loaded');
    await waitForToastEnd(phone);
    await capture('error');
    await stopRefusing();
    await answerRequests(phone, '/forms', { forms: [] });
    const releaseRequests = await holdRequests(phone, '/forms');
    await reopenConnection(phone);
    await capture('loading');
    releaseRequests();
    await phone.waitForText(/^No forms yet/);
    await capture('no forms');
  },

  async 'with forms'({ phone, connector, capture }) {
    await phone.pair(connector.address);
    await waitForToastEnd(phone);
    await capture('list');
    await phone.setAirplaneMode(true);
    await phone.waitForText('Offline');
    await capture('offline');
    await phone.setAirplaneMode(false);

    await phone.openRecord('Inspections', 'A-1042');
    await phone.fill('Pressure (bar)', '5');
    await phone.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.includes('draft')),
    );
    await reopenConnection(phone);
    await capture('draft');

    connector.expireEvaluation();
    await reopenConnection(phone);
    await phone.waitForText(/^Evaluation ended/);
    await capture('licence expired');

    await refuseRequests(phone, '/status', 'unauthorized');
    await refuseRequests(phone, '/forms', 'unauthorized');
    await reopenConnection(phone);
    await phone.getTappable('Pair again').waitFor();
    await capture('needs re-pairing');
  },
});
