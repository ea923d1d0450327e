import NetInfo from '@react-native-community/netinfo';
import { describe, expect, it, vi } from 'vitest';

import { createNetworkMonitor } from './networkMonitor';

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn() },
}));

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false };
const CELLULAR = { type: 'cellular', isConnected: true };
const NONE = { type: 'none', isConnected: false };

function collectReports(states) {
  const reports = [];
  createNetworkMonitor().subscribe((isConnected) => reports.push(isConnected));
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(reportState);
  return reports;
}

describe('createNetworkMonitor', () => {
  it("turns off NetInfo's request to a public host", () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it('counts a LAN without internet access as connected', () => {
    expect(collectReports([NONE, WIFI])).toEqual([false, true]);
  });

  it('reports a change of network, and ignores a repeated state', () => {
    expect(collectReports([CELLULAR, CELLULAR, WIFI, WIFI])).toEqual([true]);
  });
});
