import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Calls `onActive` whenever the app becomes active again, as on return from the system settings. */
export function useReactivation(onActive: () => void): void {
  const { lifecycle } = useServices();
  const handleActive = useEffectEvent(onActive);
  useEffect(
    () =>
      lifecycle.subscribe((activity) => {
        if (activity === 'active') handleActive();
      }),
    [lifecycle],
  );
}
