import type { Clock } from '@/device/types';

const DEFAULT_START_TIME = Date.UTC(2027, 2, 15, 9, 30);

export interface FakeClock extends Clock {
  /** Lets time pass, and runs the timers that become due in order. */
  advance(durationMs: number): void;
  /** Changes the time as a user does in the system settings. Timers are not affected. */
  setNow(now: number): void;
}

export function createFakeClock(startTime = DEFAULT_START_TIME): FakeClock {
  const timers = new Set<{ dueAtMs: number; callback(): void }>();
  let elapsedMs = 0;
  let origin = startTime;

  function findDueTimer(endMs: number) {
    const dueTimers = [...timers].filter((timer) => timer.dueAtMs <= endMs);
    return dueTimers.sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }

  return {
    getNow: () => origin + elapsedMs,
    getUptime: () => elapsedMs,
    startTimer(delayMs, callback) {
      const timer = { dueAtMs: elapsedMs + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueAtMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },
    setNow(now) {
      origin = now - elapsedMs;
    },
  };
}
