import { useMemo } from 'react';

import { useSyncEngine } from '@/context/SyncEngineContext';
import type { ConnectionSession } from '@/sync/types';

export function useSession(connectionId: string): ConnectionSession {
  const engine = useSyncEngine();
  const session = useMemo(() => engine.getSession(connectionId), [engine, connectionId]);
  if (!session) throw new Error(`No session has connectionId ${connectionId}`);
  return session;
}
