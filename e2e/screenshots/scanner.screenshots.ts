import { describeScreen } from './describeScreen';

async function openPairingScanner(phone) {
  await phone.tap('Add connection');
  await phone.tap(/Scan pairing code/);
}

describeScreen('scanner', {
  async 'with the camera allowed'({ phone, capture }) {
    await openPairingScanner(phone);
    await phone.tap('Torch');
    await capture('scanning');
    await phone.scan('A-1042');
    await capture('not a pairing code');
  },

  async 'with the camera refused'({ phone, capture }) {
    await phone.controlDevice(({ camera }) => camera.permission.setAnswer('denied'));
    await openPairingScanner(phone);
    await capture('camera refused');
  },
});
