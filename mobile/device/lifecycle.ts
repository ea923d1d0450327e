import { AppState, type AppStateStatus } from 'react-native';

import type { AppActivity, AppLifecycle } from './types';

function convertToActivity(status: AppStateStatus): AppActivity {
  // The status can be `unknown` during launch.
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: AppLifecycle = {
  getActivity: () => convertToActivity(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertToActivity(status)),
    );
    return () => subscription.remove();
  },
};
