import { useFocusEffect } from '@react-navigation/native';
import type { FormDefinition } from '@rowpad/protocol/form';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { ignoreFailure } from '@/sync/async/ignoreFailure';

/** Holds `formOrientation` while the screen is focused. */
export function useOrientationLock(formOrientation: FormDefinition['orientation'] | undefined) {
  const { orientation } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!formOrientation) return undefined;
      // The system may refuse, as in split screen. The form lays itself out for either orientation.
      void ignoreFailure(orientation.lock(formOrientation));
      return () => void ignoreFailure(orientation.unlock());
    }, [orientation, formOrientation]),
  );
}
