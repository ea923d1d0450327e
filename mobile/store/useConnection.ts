import { useState } from 'react';
import { useStore } from 'zustand';

import { useSyncEngine } from '@/context/SyncEngineContext';
import type { Connection } from '@/models/Connection';

export function useConnections(): Connection[] {
  return useStore(useSyncEngine().connections, (state) => state.connections);
}

/** After a removal, returns the connection as it was at mount, until the component unmounts. */
export function useConnection(connectionId: string): Connection {
  const connection = useStore(useSyncEngine().connections, (state) =>
    state.connections.find(({ id }) => id === connectionId),
  );
  const [initialConnection] = useState(connection);
  const result = connection ?? initialConnection;
  if (!result) throw new Error(`No connection has connectionId ${connectionId}`);
  return result;
}
