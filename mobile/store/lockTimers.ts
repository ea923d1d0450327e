import type { AppLifecycle, Clock, Unsubscribe } from '@/device/types';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
/** A network time correction moves the clock by less than this. */
const CLOCK_TOLERANCE_MS = 5_000;
const SECOND_MS = 1_000;

/**
 * Calls `onTimeout` on return from BACKGROUND_TIMEOUT_MS in the background. Timers do not run
 * there and uptime can pause in deep sleep, so the wall clock measures it. If that clock was set
 * back, the duration is unknown and counts as a timeout.
 */
export function watchBackgroundTimeout(
  { clock, lifecycle }: { clock: Clock; lifecycle: AppLifecycle },
  onTimeout: () => void,
): Unsubscribe {
  let backgroundStart: { time: number; uptime: number } | undefined;

  return lifecycle.subscribe((activity) => {
    if (activity === 'background') {
      backgroundStart ??= { time: clock.getNow(), uptime: clock.getUptime() };
    } else if (backgroundStart) {
      const wallMs = clock.getNow() - backgroundStart.time;
      const uptimeMs = clock.getUptime() - backgroundStart.uptime;
      const wasClockSetBack = wallMs < uptimeMs - CLOCK_TOLERANCE_MS;
      backgroundStart = undefined;
      if (wasClockSetBack || Math.max(wallMs, uptimeMs) >= BACKGROUND_TIMEOUT_MS) onTimeout();
    }
  });
}

/** Reports the whole seconds left until `endUptime`: at once, then each second down to 0. */
export function startCountdown(
  clock: Clock,
  endUptime: number,
  onTick: (secondsLeft: number) => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function reportTick() {
    const remainingMs = Math.max(0, Math.round(endUptime - clock.getUptime()));
    if (remainingMs > 0) {
      cancelTimer = clock.startTimer(remainingMs % SECOND_MS || SECOND_MS, reportTick);
    }
    onTick(Math.ceil(remainingMs / SECOND_MS));
  }

  reportTick();
  return () => cancelTimer?.();
}
