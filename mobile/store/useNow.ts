import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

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
