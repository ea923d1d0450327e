import { useFocusEffect } from '@react-navigation/native';
import type { FormDefinition } from '@rowpad/protocol/form';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Holds `formOrientation` while the screen is focused. */
export function useOrientationLock(formOrientation: FormDefinition['orientation'] | undefined) {
  const { orientation } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!formOrientation) return undefined;
      void orientation.lock(formOrientation);
      return () => void orientation.unlock();
    }, [orientation, formOrientation]),
  );
}
