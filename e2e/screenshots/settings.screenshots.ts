import { setPassword } from '../support/deviceActions';
import { describeScreen } from './describeScreen';

describeScreen('settings', {
  async 'without a password'({ phone, capture }) {
    await phone.tap('Settings');
    await capture('no password');
    await phone.tap(/Device password/);
    await phone.fill('New password', 'abc');
    await phone.tap('Set password');
    await capture('set password');
    await phone.tap('Cancel');
    await phone.tap(/Clear local cache/);
    await capture('clear cache');
  },

  async 'with a password'({ phone, capture }) {
    await phone.tap('Settings');
    await setPassword(phone);
    await phone.tap('Unlock with biometrics');
    await capture('password set');
    await phone.tap(/Device password/);
    await capture('password actions');
    await phone.tap(/Change password/);
    await capture('change password');
    await phone.tap('Cancel');
    await phone.tap(/Device password/);
    await phone.tap(/Remove password/);
    await capture('remove password');
  },

  async 'without biometrics'({ phone, capture }) {
    await phone.controlDevice(({ biometrics }) => (biometrics.isEnrolled = false));
    await phone.tap('Settings');
    await capture('biometrics unavailable');
  },
});
