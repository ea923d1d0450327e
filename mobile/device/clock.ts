import type { Clock } from './types';

export const clock: Clock = {
  getNow: () => Date.now(),
  // React Native counts performance.now() from system boot, so it carries over an app restart.
  getUptime: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
