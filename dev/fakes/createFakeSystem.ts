import type { DeviceLocale, DeviceSystem } from '@/device/types';

const BYTE_VALUE_COUNT = 256;

export interface FakeSystem extends DeviceSystem {
  openSettingsCallCount: number;
  isContentProtected: boolean;
  setLocale(locale: DeviceLocale): void;
}

/** `getRandom` returns a number from 0 up to 1; a seeded one makes ids reproducible. */
export function createFakeSystem(getRandom: () => number = Math.random): FakeSystem {
  let locale: DeviceLocale = {
    languageTag: 'en-US',
    regionCode: 'US',
    separators: { decimal: '.', grouping: ',' },
  };
  const system: FakeSystem = {
    deviceName: 'Field phone',
    openSettingsCallCount: 0,
    isContentProtected: false,
    getLocale: () => locale,
    setLocale(value) {
      locale = value;
    },
    getRandomBytes: (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => Math.floor(getRandom() * BYTE_VALUE_COUNT)),
    async openSettings() {
      system.openSettingsCallCount += 1;
    },
    async setContentProtected(isProtected) {
      system.isContentProtected = isProtected;
    },
  };
  return system;
}
