import { drawSignature } from '../support/deviceActions';
import { describeScreen } from './describeScreen';
import { editRecord, openFormThenDisconnect, waitForToastEnd } from './listActions';

async function signRecord(phone, recordTitle) {
  await phone.tapText(recordTitle);
  await phone.tap('Evidence');
  await phone.tap(/^Tap to sign/);
  await drawSignature(phone);
  await phone.tap('Done');
  await phone.getTappable(/^Sign again/).waitFor();
  await phone.tap('Save');
}

/** Runs in the page. Returns a PNG as base64. */
function drawOfficeSignature() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 200 });
  const context = canvas.getContext('2d');
  context.font = 'italic 84px serif';
  context.fillText('M. Tanaka', 40, 130);
  return canvas.toDataURL().split(',')[1];
}

async function deleteRecord(phone, recordTitle) {
  await phone.tapText(recordTitle);
  await phone.tap('More actions');
  await phone.tap('Delete record');
  await phone.tap('Delete');
}

async function keepServerOnFirstCard(phone) {
  await phone.page.getByRole('button', { name: 'Keep server' }).first().click();
  await phone.waitForText('Kept the server’s version');
  await waitForToastEnd(phone);
}

describeScreen('conflicts', {
  async 'every kind'({ phone, connector, capture }) {
    await phone.pair(connector.address);
    await openFormThenDisconnect(phone, 'Inspections', 'A-1042');
    await editRecord(phone, 'A-1040', {
      'Pressure (bar)': '4',
      'What is wrong': 'Seal on the outlet valve is leaking',
    });
    await signRecord(phone, 'A-1039');
    await editRecord(phone, 'A-1041', { 'Pressure (bar)': '5' });
    await deleteRecord(phone, 'A-1042');
    await phone.waitForText('A-1043');
    await phone.tap('Back');
    await phone.tap(/^Sync/);

    const picture = Buffer.from(await phone.page.evaluate(drawOfficeSignature), 'base64');
    connector.execute(
      "UPDATE inspections SET pressure = 3.8, fault = 'Part ordered for Tuesday', result = 'Fail' WHERE id = 2",
    );
    connector.execute('UPDATE inspections SET signature = ? WHERE id = 1', picture);
    connector.execute('DELETE FROM inspections WHERE id = 3');
    connector.execute('UPDATE inspections SET pressure = 6.1 WHERE id = 4');
    await phone.setAirplaneMode(false);
    await phone.waitForText('4 changes need your attention');
    await waitForToastEnd(phone);
    await phone.tapText('Conflict');

    for (const stateName of ['fields', 'images', 'deleted on the server', 'deleted on the phone']) {
      await capture(stateName);
      await keepServerOnFirstCard(phone);
    }
    await capture('none left');
  },
});
