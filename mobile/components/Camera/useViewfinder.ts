import { useEffect, useState } from 'react';

import { useLock } from '@/context/SettingsContext';

import { useCameraPermission } from './useCameraPermission';

type ViewfinderStatus = 'waiting' | 'denied' | 'failed' | 'running';

/** Asks for the camera on mount, and holds what the scanner and the photo camera share. */
export function useViewfinder() {
  const { isGranted, isDenied, request, openSettings } = useCameraPermission();
  const isLocked = useLock((lock) => lock.isLocked);
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const isUndetermined = !isGranted && !isDenied;

  useEffect(() => {
    if (isUndetermined) void request();
  }, [isUndetermined, request]);

  function getStatus(): ViewfinderStatus {
    if (isDenied) return 'denied';
    if (hasFailed) return 'failed';
    // A camera left running under the lock screen would go on scanning.
    return isGranted && !isLocked ? 'running' : 'waiting';
  }

  return {
    status: getStatus(),
    isTorchOn,
    toggleTorch: () => setTorchOn(!isTorchOn),
    reportFailure: () => setFailed(true),
    restart: () => setFailed(false),
    openSettings,
  };
}
