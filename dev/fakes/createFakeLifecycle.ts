import { createStore } from 'zustand/vanilla';

import type { AppActivity, AppLifecycle } from '@/device/types';

export interface FakeLifecycle extends AppLifecycle {
  setActivity(activity: AppActivity): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore<AppActivity>(() => 'active');
  return {
    getActivity: store.getState,
    subscribe: (listener) => store.subscribe((activity) => listener(activity)),
    setActivity: (activity) => store.setState(activity),
  };
}
