import type { ConnectorClientFactory } from '@/api/ConnectorClient';
import type { SyncServices } from '@/models/Services';

import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeStorage } from './createFakeStorage';
import { createFakeSystem } from './createFakeSystem';

/** One device. A second engine on the same services is that device after a restart. */
export function createFakeSyncServices(
  createConnectorClient: ConnectorClientFactory,
  clock: FakeClock = createFakeClock(),
) {
  return {
    createConnectorClient,
    clock,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    files: createFakeFileStore(),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    system: createFakeSystem(),
  } satisfies SyncServices;
}
