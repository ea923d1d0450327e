import { useStore } from 'zustand';

import { useSyncEngine } from '@/context/SyncEngineContext';
import type { Connection } from '@/models/Connection';

export function useConnections(): Connection[] {
  return useStore(useSyncEngine().connections, (state) => state.connections);
}

export function useConnection(connectionId: string): Connection {
  const connection = useStore(useSyncEngine().connections, (state) =>
    state.connections.find(({ id }) => id === connectionId),
  );
  if (!connection) throw new Error(`No connection has connectionId ${connectionId}`);
  return connection;
}
