import type { Permission, PermissionState } from '@/device/types';

export interface FakePermission extends Permission {
  /** Changes the state as a user does in the system settings. */
  setState(state: PermissionState): void;
  /** What the user answers when asked. The default is `granted`. */
  setAnswer(answer: 'granted' | 'denied'): void;
}

export function createFakePermission(): FakePermission {
  let state: PermissionState = 'undetermined';
  let answer: PermissionState = 'granted';
  return {
    getState: async () => state,
    async request() {
      if (state === 'undetermined') state = answer;
      return state;
    },
    setState(value) {
      state = value;
    },
    setAnswer(value) {
      answer = value;
    },
  };
}
