import type { SyncServices } from '@/models/Services';

import { ConnectionRegistry } from './connections/ConnectionRegistry';
import { createPairingCommands } from './connections/createPairingCommands';
import { SessionPool } from './connections/SessionPool';
import { createId } from './ids';
import { ChunkedStorage } from './storage/ChunkedStorage';
import type { SyncEngine } from './types';

export function createSyncEngine(services: SyncServices): SyncEngine {
  const storage = new ChunkedStorage(services.storage, () => createId(services.system));
  const registry = new ConnectionRegistry(storage, services.secureStorage);
  const sessions = new SessionPool(services, storage, registry);

  return {
    ...createPairingCommands(services, registry, sessions),
    connections: registry.store,
    async load() {
      await storage.load();
      for (const connection of await registry.readConnections()) {
        await sessions.connect(connection, () => registry.publishConnection(connection));
      }
    },
    dispose: () => sessions.dispose(),
    getSession: (connectionId) => sessions.find(connectionId)?.session,
    renameConnection: (connectionId, name) => registry.renameConnection(connectionId, name),
    removeConnection: (connectionId) => sessions.remove(connectionId),
    async refreshStatuses() {
      await Promise.all(sessions.list().map((session) => session.checkStatus()));
    },
    getCacheByteCount: async () =>
      sessions.list().reduce((sum, session) => sum + session.getCacheByteCount(), 0),
    async clearCache() {
      await Promise.all(sessions.list().map((session) => session.clearCache()));
    },
  };
}
