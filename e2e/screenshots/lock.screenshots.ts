import { failUnlock, leaveApp, setPassword } from '../support/deviceActions';
import { describeScreen } from './describeScreen';

describeScreen('lock', {
  async 'with a password'({ phone, capture }) {
    await phone.tap('Settings');
    await setPassword(phone);
    await leaveApp(phone, 6);
    await capture('idle');
    await failUnlock(phone, /4 tries left/);
    await capture('wrong password');
  },

  async 'with biometrics'({ phone, capture }) {
    await phone.tap('Settings');
    await setPassword(phone);
    await phone.tap('Unlock with biometrics');
    await phone.controlDevice(({ biometrics }) => (biometrics.isMatch = false));
    await leaveApp(phone, 6);
    await phone.waitForText('Use biometrics');
    await capture('biometrics offered');
    for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Too many tries/]) {
      await failUnlock(phone, message);
    }
    await capture('blocked');
  },
});
