import { AppState, type AppStateStatus } from 'react-native';

import type { AppActivity, AppLifecycle } from './types';

function toActivity(status: AppStateStatus): AppActivity {
  // The status can be `unknown` during launch.
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: AppLifecycle = {
  getActivity: () => toActivity(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toActivity(status)),
    );
    return () => subscription.remove();
  },
};
