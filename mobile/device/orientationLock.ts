import * as ScreenOrientation from 'expo-screen-orientation';

import type { OrientationLock } from './types';

// PORTRAIT includes upside down, which iOS refuses on phones without a home button.
const LOCKS = {
  portrait: ScreenOrientation.OrientationLock.PORTRAIT_UP,
  landscape: ScreenOrientation.OrientationLock.LANDSCAPE,
};

export const orientationLock: OrientationLock = {
  lock: (orientation) => ScreenOrientation.lockAsync(LOCKS[orientation]),
  unlock: () => ScreenOrientation.unlockAsync(),
};
