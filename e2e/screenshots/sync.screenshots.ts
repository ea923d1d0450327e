import { describeScreen } from './describeScreen';
import { holdRequests, refuseRequests } from './interceptRequests';
import { editRecord, openFormThenDisconnect, waitForToastEnd } from './listActions';

describeScreen('sync', {
  async 'a queue from offline to settled'({ phone, connector, capture }) {
    await phone.pair(connector.address);
    await phone.tap(/^Sync/);
    await waitForToastEnd(phone);
    await capture('all synced');
    await phone.tap('Forms');
    await openFormThenDisconnect(phone, 'Stock count', 'SK-201');
    await editRecord(phone, 'SK-201', { Counted: '11' });
    await editRecord(phone, 'SK-202', { Barcode: '071234000562' });
    await editRecord(phone, 'SK-203', { Counted: '40' });
    await phone.tap('Back');
    await phone.tap(/^Sync/);
    await waitForToastEnd(phone);
    await capture('queued');

    connector.execute("UPDATE stock_items SET counted = 38 WHERE code = 'SK-203'");
    const stopRefusing = await refuseRequests(phone, '/changes', 'source_unavailable');
    const releaseRequests = await holdRequests(phone, '/changes');
    await phone.setAirplaneMode(false);
    await phone.waitForText('Sending');
    await capture('sending');
    releaseRequests();
    await phone.waitForText(/^Trying again in/);
    await capture('waiting to retry');

    await stopRefusing();
    await phone.tap('Sync now');
    await phone.waitForText('2 changes need your attention');
    await capture('conflict failed and done');
    await phone.tapText('Failed');
    await capture('failure reason');
    await phone.tap('Discard');
    await capture('discard');
    await phone.tap('Cancel');

    connector.expireEvaluation();
    await phone.tapText('Failed');
    await phone.tap('Try again');
    await phone.waitForText(/^Evaluation ended/);
    await capture('refused by licence');
  },
});
