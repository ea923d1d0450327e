import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { loadSettingsStore } from '@/store/loadSettingsStore';
import { createLockStore, type LockState, type LockStore } from '@/store/lockStore';
import type { SettingsState, SettingsStore } from '@/store/settingsStore';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Stores {
  settings: SettingsStore;
  lock: LockStore;
}

const SettingsContext = createContext<Stores | null>(null);

/** Renders `children` once the settings are loaded, so nothing shows before the lock can. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    void loadSettingsStore(services).then((settings) =>
      setStores({ settings, lock: createLockStore(services, settings) }),
    );
  }, [services]);

  useEffect(() => stores?.lock.getState().start(), [stores]);

  return stores && <SettingsContext value={stores}>{children}</SettingsContext>;
}

function useStores(): Stores {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useLock<Value>(selector: (state: LockState) => Value): Value {
  return useStore(useStores().lock, selector);
}
