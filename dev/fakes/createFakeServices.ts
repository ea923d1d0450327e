import type { Services } from '@/models/Services';

import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeCamera } from './createFakeCamera';
import { createFakeDocuments } from './createFakeDocuments';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeImageEncoder } from './createFakeImageEncoder';
import { createFakeLocation } from './createFakeLocation';
import { createFakeOrientation } from './createFakeOrientation';
import { createFakeSyncServices } from './createFakeSyncServices';

/** Everything that `App` needs, with each part under the caller's control. */
export function createFakeServices(...parameters: Parameters<typeof createFakeSyncServices>) {
  const syncServices = createFakeSyncServices(...parameters);
  return {
    ...syncServices,
    camera: createFakeCamera(),
    imageEncoder: createFakeImageEncoder(),
    location: createFakeLocation(syncServices.clock),
    biometrics: createFakeBiometrics(),
    orientation: createFakeOrientation(),
    haptics: createFakeHaptics(),
    documents: createFakeDocuments(),
  } satisfies Services;
}
