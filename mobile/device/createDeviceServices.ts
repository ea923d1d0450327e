import type { Services } from '@/models/Services';

import { biometrics } from './biometrics';
import { camera } from './camera';
import { clock } from './clock';
import { deviceSystem } from './deviceSystem';
import { documentSharer } from './documentSharer';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageEncoder } from './imageEncoder';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { locationProvider } from './locationProvider';
import { createNetworkMonitor } from './networkMonitor';
import { orientationLock } from './orientationLock';
import { secureStorage } from './secureStorage';
import { deleteTemporaryFiles } from './temporaryFiles';

/** The phone's own services. Call once, at launch: it deletes the previous run's temporary files. */
export function createDeviceServices(): Omit<Services, 'createConnectorClient'> {
  deleteTemporaryFiles();
  return {
    storage: keyValueStorage,
    secureStorage,
    files: fileStore,
    clock,
    network: createNetworkMonitor(),
    lifecycle,
    system: deviceSystem,
    camera,
    imageEncoder,
    location: locationProvider,
    biometrics,
    orientation: orientationLock,
    haptics,
    documents: documentSharer,
  };
}
