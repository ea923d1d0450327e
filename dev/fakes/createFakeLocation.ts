import type { Clock, LocationFix, LocationProvider } from '@/device/types';

import { createFakePermission, type FakePermission } from './createFakePermission';

const DEFAULT_FIX = { latitude: 51.507351, longitude: -0.127758, accuracyMetres: 4 };

export interface FakeLocation extends LocationProvider {
  permission: FakePermission;
  /** While true, the default, a watcher gets a fresh and accurate fix at once. */
  hasSignal: boolean;
  isWatched(): boolean;
  /** Omitted properties are those of a fresh and accurate fix. */
  reportFix(fix?: Partial<LocationFix>): void;
  reportError(): void;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const watchers = new Set<{ onFix(fix: LocationFix): void; onError(error: unknown): void }>();
  const location: FakeLocation = {
    permission: createFakePermission(),
    hasSignal: true,
    isWatched: () => watchers.size > 0,
    watchLocation(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      if (location.hasSignal) void Promise.resolve().then(() => location.reportFix());
      return () => watchers.delete(watcher);
    },
    reportFix(fix) {
      watchers.forEach(({ onFix }) => onFix({ ...DEFAULT_FIX, timestamp: clock.getNow(), ...fix }));
    },
    reportError() {
      watchers.forEach(({ onError }) => onError(new Error('location services are disabled')));
    },
  };
  return location;
}
