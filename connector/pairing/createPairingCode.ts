import { withConnectorState } from '../state/connectorState';
import { insertPairingCode, type PairingCode } from './pairingCodes';

/** Creates a single-use code. `user` is stamped on the writes of the device that redeems it. */
export function createPairingCode(
  dataDirectory: string,
  { user, now = new Date() }: { user?: string; now?: Date } = {},
): PairingCode {
  return withConnectorState(dataDirectory, (state) => insertPairingCode(state, user, now));
}
