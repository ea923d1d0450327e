import { getOrCreate } from '@rowpad/protocol/getOrCreate';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useServices } from '@/context/ServicesContext';
import type { Permission, PermissionState } from '@/device/types';

import { useReactivation } from './useReactivation';

interface PermissionStatus {
  state: PermissionState;
  refresh(): Promise<void>;
  /** Asks the user if they have not decided yet. Resolves with whether it is granted. */
  request(): Promise<boolean>;
}

// One store a permission, so that a refusal in one control disables all of them.
const storesByPermission = new WeakMap<Permission, StoreApi<PermissionStatus>>();

function createPermissionStore(permission: Permission): StoreApi<PermissionStatus> {
  return createStore<PermissionStatus>()((set, get) => ({
    state: 'undetermined',
    async refresh() {
      const state = await permission.getState();
      if (state !== get().state) set({ state });
    },
    async request() {
      await get().refresh();
      if (get().state === 'undetermined') set({ state: await permission.request() });
      return get().state === 'granted';
    },
  }));
}

function getPermissionStore(permission: Permission): StoreApi<PermissionStatus> {
  return getOrCreate(storesByPermission, permission, () => createPermissionStore(permission));
}

/** The state of `permission`, read again on every return from the system settings. */
export function usePermission(permission: Permission) {
  const { system } = useServices();
  const { state, refresh, request } = useStore(getPermissionStore(permission));

  useEffect(() => void refresh(), [refresh]);
  useReactivation(() => void refresh());

  return {
    isGranted: state === 'granted',
    isDenied: state === 'denied',
    request,
    openSettings: () => void system.openSettings(),
  };
}
