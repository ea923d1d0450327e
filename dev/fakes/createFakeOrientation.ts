import type { OrientationLock } from '@/device/types';

export interface FakeOrientation extends OrientationLock {
  lockedOrientation: 'portrait' | 'landscape' | null;
}

export function createFakeOrientation(): FakeOrientation {
  const orientation: FakeOrientation = {
    lockedOrientation: null,
    async lock(value) {
      orientation.lockedOrientation = value;
    },
    async unlock() {
      orientation.lockedOrientation = null;
    },
  };
  return orientation;
}
