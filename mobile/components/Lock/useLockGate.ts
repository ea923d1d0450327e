import { useEffect, useSyncExternalStore } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useBackButton } from '@/components/ui/useBackButton';
import { useServices } from '@/context/ServicesContext';
import { useLock, useSettings } from '@/context/SettingsContext';

export function useLockGate() {
  const { lifecycle, system } = useServices();
  const passwordSet = useSettings((settings) => settings.passwordSet);
  const isLocked = useLock((lock) => lock.isLocked);
  const activity = useSyncExternalStore(lifecycle.subscribe, lifecycle.getActivity);

  // The press would otherwise reach the screens under the lock.
  useBackButton(() => BackHandler.exitApp(), isLocked);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // Applied again on every return, because Android drops the flag when it recreates the activity.
  useEffect(() => {
    if (activity !== 'active') return;
    system
      .setContentProtected(passwordSet)
      .catch((error: unknown) => console.warn('setContentProtected failed', error));
  }, [system, passwordSet, activity]);

  // The cover is also the first frame on return, drawn before the timeout has been checked.
  return { isLocked, isCovered: passwordSet && !isLocked && activity !== 'active' };
}
