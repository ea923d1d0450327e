import * as LocalAuthentication from 'expo-local-authentication';

import type { Biometrics } from './types';

export const biometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),

  async authenticate(promptMessage) {
    // The phone's own passcode must not open the app: the fallback is the app's password.
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
