import { DEV_PAIRING_CODE } from '../../dev/devPairingCode';
import { describeScreen } from './describeScreen';
import { holdRequests, refuseRequests } from './interceptRequests';
import { waitForToastEnd } from './listActions';

describeScreen('pair', {
  async 'every outcome'({ phone, connector, capture }) {
    await phone.tap('Add connection');
    await capture('blank');
    await phone.tap('Back');
    await phone.submitPairing(connector.address, '000000');
    await phone.waitForText('Pairing code incorrect');
    await capture('wrong code');
    await phone.fill('Pairing code', DEV_PAIRING_CODE);

    await connector.stop();
    await phone.tap('Pair');
    await phone.waitForText('Check the address');
    await capture('unreachable');
    await phone.tap(/Install the certificate/);
    await capture('certificate help');
    await phone.tap('Close');
    await connector.restart();

    for (const [stateName, code, message] of [
      ['licence expired', 'licence_expired', /^Evaluation ended/],
      ['too many tries', 'rate_limited', /^Too many tries/],
    ]) {
      const stopRefusing = await refuseRequests(phone, '/pair', code);
      await phone.tap('Pair');
      await phone.waitForText(message);
      await capture(stateName);
      await stopRefusing();
    }

    const releaseRequests = await holdRequests(phone, '/pair');
    await phone.tap('Pair');
    await capture('pairing');
    releaseRequests();
    await phone.waitForText('Inspections');
    await capture('paired');
    await waitForToastEnd(phone);
    await phone.tap('Back');
    await phone.tap(/^More actions/);
    await phone.tap('Pair again');
    await capture('re-pair');
  },
});
