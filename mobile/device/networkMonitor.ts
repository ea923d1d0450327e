import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a public host. The app contacts nothing but its connectors.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  let networkType: string | undefined;

  NetInfo.addEventListener((state) => {
    // An unknown state counts as connected: a failed request costs less than one never sent.
    const isNowConnected = state.isConnected !== false;
    // Moving from mobile data to Wi-Fi can bring a connector into reach, so it is reported too.
    const hasChanged = isNowConnected !== isConnected || state.type !== (networkType ?? state.type);
    isConnected = isNowConnected;
    networkType = state.type;
    if (hasChanged) listeners.forEach((listener) => listener(isConnected));
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
