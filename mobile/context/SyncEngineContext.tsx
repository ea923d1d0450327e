import { createContext } from 'react';

import type { SyncEngine } from '@/sync/types';

import { useRequiredContext } from './useRequiredContext';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}
