import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useReactivation } from '@/store/useReactivation';

/** Whether a face or fingerprint is enrolled, read again on return from the system settings. */
export function useBiometricsAvailability(): boolean | undefined {
  const { biometrics } = useServices();
  const [isAvailable, setAvailable] = useState<boolean>();

  const refreshAvailability = useCallback(
    () => void biometrics.isAvailable().then(setAvailable, () => setAvailable(false)),
    [biometrics],
  );
  useEffect(refreshAvailability, [refreshAvailability]);
  useReactivation(refreshAvailability);

  return isAvailable;
}
