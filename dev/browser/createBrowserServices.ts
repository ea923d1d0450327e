import { clock as realClock } from '@/device/clock';
import { deviceSystem } from '@/device/deviceSystem';
import { keyValueStorage } from '@/device/keyValueStorage';
import type { NetworkMonitor, SecureStorage } from '@/device/types';
import type { Services } from '@/models/Services';

import { createFakeBiometrics } from '../fakes/createFakeBiometrics';
import { createFakeHaptics } from '../fakes/createFakeHaptics';
import { createFakeLifecycle } from '../fakes/createFakeLifecycle';
import { createFakeLocation } from '../fakes/createFakeLocation';
import { createFakeOrientation } from '../fakes/createFakeOrientation';
import { createFakeSystem } from '../fakes/createFakeSystem';
import { browserImageEncoder } from './browserImageEncoder';
import { createBrowserCamera } from './createBrowserCamera';
import { createBrowserDocuments } from './createBrowserDocuments';
import { createBrowserFileStore } from './createBrowserFileStore';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

const network: NetworkMonitor = {
  isConnected: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), subscription);
    }
    return () => subscription.abort();
  },
};

/** The real clock, which `skipTime` moves forward. */
function createSkippableClock() {
  let skippedMs = 0;
  return {
    ...realClock,
    getNow: () => realClock.getNow() + skippedMs,
    getUptime: () => performance.timeOrigin + realClock.getUptime() + skippedMs,
    skipTime(durationMs: number) {
      skippedMs += durationMs;
    },
  };
}

/** The services of the browser preview. Tests and the console reach them as `rowpadDevice`. */
export async function createBrowserServices(): Promise<Omit<Services, 'createConnectorClient'>> {
  // A rightward drag would otherwise be the browser's gesture for going back.
  document.documentElement.style.overscrollBehavior = 'none';
  const clock = createSkippableClock();
  const services = {
    storage: keyValueStorage,
    secureStorage,
    files: await createBrowserFileStore(),
    clock,
    network,
    lifecycle: createFakeLifecycle(),
    system: { ...createFakeSystem(), deviceName: 'Browser', getLocale: deviceSystem.getLocale },
    camera: createBrowserCamera(),
    imageEncoder: browserImageEncoder,
    location: createFakeLocation(clock),
    biometrics: createFakeBiometrics(),
    orientation: createFakeOrientation(),
    haptics: createFakeHaptics(),
    documents: createBrowserDocuments(),
  };
  Object.assign(globalThis, { rowpadDevice: services });
  return services;
}
