import { createContext, useEffect, useState, type ReactNode } from 'react';

import { createSyncEngine } from '@/sync/createSyncEngine';
import type { SyncEngine } from '@/sync/types';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SyncEngineContext = createContext<SyncEngine | null>(null);

type LoadResult = { engine: SyncEngine } | { error: unknown };

interface SyncEngineProviderProps {
  onSettled(): void;
  children: ReactNode;
}

/** Renders `children` once the stored state is loaded. A failure goes to the error boundary. */
export function SyncEngineProvider({ onSettled, children }: SyncEngineProviderProps) {
  const services = useServices();
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    const engine = createSyncEngine(services);
    void engine
      .load()
      .then(
        () => setResult({ engine }),
        (error: unknown) => setResult({ error }),
      )
      .finally(onSettled);
    return () => engine.dispose();
  }, [services, onSettled]);

  if (!result) return null;
  if ('error' in result) throw result.error;
  return <SyncEngineContext value={result.engine}>{children}</SyncEngineContext>;
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}
