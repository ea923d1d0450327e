import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Often enough for text such as "5 min ago". */
export const TIME_AGO_INTERVAL_MS = 30_000;

/** The clock's epoch milliseconds, renewed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.startTimer(intervalMs, () => setTickCount(tickCount + 1)),
    [clock, intervalMs, tickCount],
  );
  return clock.getNow();
}
