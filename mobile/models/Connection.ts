import type { LicenceState } from '@rowpad/protocol/api';

/** A paired connector. Its device token is in secure storage. */
export interface Connection {
  id: string;
  name: string;
  host: string;
  port: number;
  /** The name that the connector stamps on this device's writes. */
  user: string;
  licenceState: LicenceState;
  trialEndsAt: string | null;
  lastSyncAt: string | null;
  /** `checking` until the first request since launch settles. */
  status: 'checking' | 'online' | 'offline';
  needsPairing: boolean;
}
