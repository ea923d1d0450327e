import { useFocusEffect } from '@react-navigation/native';
import type { FormDefinition } from '@rowpad/protocol/form';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

/** The system may refuse, as in split screen. The form lays itself out for either orientation. */
function ignoreRefusal(): void {}

/** Holds `formOrientation` while the screen is focused. */
export function useOrientationLock(formOrientation: FormDefinition['orientation'] | undefined) {
  const { orientation } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!formOrientation) return undefined;
      orientation.lock(formOrientation).catch(ignoreRefusal);
      return () => void orientation.unlock().catch(ignoreRefusal);
    }, [orientation, formOrientation]),
  );
}
