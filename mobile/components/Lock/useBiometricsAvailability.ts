import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Whether a face or fingerprint is enrolled, read again on return from the system settings. */
export function useBiometricsAvailability(): boolean | undefined {
  const { biometrics, lifecycle } = useServices();
  const [isAvailable, setAvailable] = useState<boolean>();

  useEffect(() => {
    const refresh = () => biometrics.isAvailable().then(setAvailable, () => setAvailable(false));
    void refresh();
    return lifecycle.subscribe((activity) => {
      if (activity === 'active') void refresh();
    });
  }, [biometrics, lifecycle]);

  return isAvailable;
}
