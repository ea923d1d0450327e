import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/device/types';

export interface FakeNetwork extends NetworkMonitor {
  /** False is airplane mode. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore<boolean>(() => true);
  return {
    isConnected: store.getState,
    subscribe: (listener) => store.subscribe((isConnected) => listener(isConnected)),
    setConnected: (isConnected) => store.setState(isConnected),
  };
}
