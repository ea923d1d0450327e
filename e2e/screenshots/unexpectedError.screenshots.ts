import { describeScreen } from './describeScreen';

describeScreen('unexpected error', {
  async 'in a screen'({ phone, capture }) {
    // The Pair screen reads the device name while it renders.
    await phone.controlDevice(({ system }) => (system.deviceName = null));
    await phone.tap('Add connection');
    await phone.waitForText('Something went wrong');
    await capture('with a way back');
    phone.pageErrors.length = 0;
  },
});
