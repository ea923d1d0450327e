import { text } from '@/text';

import { PermissionNotice } from './PermissionNotice';
import { useCameraPermission } from './useCameraPermission';

/** Renders nothing unless the camera is refused. */
export function CameraPermissionNotice() {
  const { isDenied, openSettings } = useCameraPermission();
  if (!isDenied) return null;
  return (
    <PermissionNotice
      icon="camera-outline"
      message={text.capture.cameraPermissionNeeded}
      onOpenSettings={openSettings}
    />
  );
}
