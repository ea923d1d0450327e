import type { PermissionResponse } from 'expo';

import type { Permission, PermissionState } from './types';

type PermissionCall = () => Promise<PermissionResponse>;

/** Adapts an Expo module's pair of permission functions. */
export function createPermission(
  getResponse: PermissionCall,
  requestResponse: PermissionCall,
): Permission {
  let wasRefused = false;

  return {
    async getState(): Promise<PermissionState> {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      // Android also reports an expired "Only this time" grant as denied, with canAskAgain set.
      return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
    },
    async request(): Promise<PermissionState> {
      const { granted } = await requestResponse();
      wasRefused = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
