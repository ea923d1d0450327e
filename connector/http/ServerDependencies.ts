import type { LicenceState } from '@rowpad/protocol/api';
import type { FormDefinition } from '@rowpad/protocol/form';

import type { Source } from '../sources/Source';

export interface Device {
  id: string;
  name: string;
  user: string;
}

export type PairingResult =
  | { outcome: 'paired'; device: Device; deviceToken: string }
  | { outcome: 'code_incorrect' | 'device_limit_reached' };

export interface DeviceRegistry {
  pairDevice(request: { code: string; deviceName: string; deviceLimit: number }): PairingResult;
  /** Returns undefined for an unknown or revoked token. Called on every request. */
  authenticateDevice(deviceToken: string): Device | undefined;
}

export interface LicenceStatus {
  licenceState: LicenceState;
  trialEndsAt: string | null;
  deviceLimit: number;
}

/** What the HTTP server needs from the data directory. The getters run on every request. */
export interface ServerDependencies {
  connectorId: string;
  name: string;
  /** Holds the change journal and staged uploads. */
  dataDirectory: string;
  source: Source;
  devices: DeviceRegistry;
  /** Returns the same array until a form changes. */
  getForms(): readonly FormDefinition[];
  getLicenceStatus(): LicenceStatus;
  getNow(): Date;
}
