import { getRandomValues } from 'expo-crypto';
import { deviceName, modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import type { DeviceSystem } from './types';

const MAX_BLUR_INTENSITY = 1;

/** Android can hide an app from the switcher only by also refusing screenshots. */
function setContentProtected(isProtected: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isProtected
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const deviceSystem: DeviceSystem = {
  deviceName: deviceName ?? modelName ?? '',
  getLocale() {
    const [{ languageTag, regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
    const separators = {
      decimal: decimalSeparator ?? '.',
      grouping: digitGroupingSeparator ?? ',',
    };
    return { languageTag, regionCode, separators };
  },
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  openSettings: () => Linking.openSettings(),
  setContentProtected,
};
