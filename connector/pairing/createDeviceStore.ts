import { hash, randomBytes } from 'node:crypto';

import type { Device, DeviceRegistry, PairingResult } from '../http/ServerDependencies';
import type { StateDatabase } from '../state/openStateDatabase';
import { countDevices } from './pairedDevices';
import { checkPairingCode, deletePairingCode } from './pairingCodes';

const TOKEN_BYTE_COUNT = 32;
const DEVICE_ID_BYTE_COUNT = 6;

interface DeviceRegistration {
  deviceName: string;
  /** Defaults to `deviceName`. */
  user?: string | null;
  deviceLimit: number;
}

export interface DeviceStore extends DeviceRegistry {
  /** The step of `pairDevice` that follows the check of the code. */
  registerDevice(registration: DeviceRegistration): PairingResult;
  /** Writes the contact times collected since the last call, so that requests do not write. */
  saveContactTimes(): void;
}

/** A token has 256 random bits, so a fast unsalted hash cannot be reversed. */
function hashToken(deviceToken: string): string {
  return hash('sha256', deviceToken);
}

export function createDeviceStore(state: StateDatabase, getNow: () => Date): DeviceStore {
  const selectDevice = state.prepare<[string], Device>(
    'SELECT id, name, user FROM devices WHERE token_hash = ?',
  );
  const insertDevice = state.prepare(
    `INSERT INTO devices (id, name, user, token_hash, paired_at, last_contact_at)
     VALUES (:id, :name, :user, :tokenHash, :now, :now)`,
  );
  const updateContactTime = state.prepare('UPDATE devices SET last_contact_at = ? WHERE id = ?');
  const contactTimesByDeviceId = new Map<string, number>();

  function registerDevice({ deviceName, user, deviceLimit }: DeviceRegistration): PairingResult {
    if (countDevices(state) >= deviceLimit) return { outcome: 'device_limit_reached' };
    const id = randomBytes(DEVICE_ID_BYTE_COUNT).toString('hex');
    const device = { id, name: deviceName, user: user ?? deviceName };
    const deviceToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    insertDevice.run({ ...device, tokenHash: hashToken(deviceToken), now: getNow().getTime() });
    return { outcome: 'paired', device, deviceToken };
  }

  const pairInTransaction = state.transaction<DeviceRegistry['pairDevice']>((request) => {
    const pairingCode = checkPairingCode(state, request.code, getNow());
    if (!pairingCode) return { outcome: 'code_incorrect' };
    const result = registerDevice({ ...request, user: pairingCode.user });
    if (result.outcome === 'paired') deletePairingCode(state, request.code);
    return result;
  });

  return {
    registerDevice,
    pairDevice: (request) => pairInTransaction.immediate(request),
    authenticateDevice(deviceToken) {
      const device = selectDevice.get(hashToken(deviceToken));
      if (device) contactTimesByDeviceId.set(device.id, getNow().getTime());
      return device;
    },
    saveContactTimes: state.transaction(() => {
      for (const [id, time] of contactTimesByDeviceId) updateContactTime.run(time, id);
      contactTimesByDeviceId.clear();
    }),
  };
}
