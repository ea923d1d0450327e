import type { Device } from '../http/ServerDependencies';
import type { StateDatabase } from '../state/openStateDatabase';

interface PairedDevice extends Device {
  pairedAt: number;
  lastContactAt: number;
}

export function listDevices(state: StateDatabase): PairedDevice[] {
  return state
    .prepare<[], PairedDevice>(
      `SELECT id, name, user, paired_at AS pairedAt, last_contact_at AS lastContactAt
       FROM devices ORDER BY rowid`,
    )
    .all();
}

export function countDevices(state: StateDatabase): number {
  return state.prepare<[], number>('SELECT count(*) FROM devices').pluck().get() ?? 0;
}

export function revokeDevice(state: StateDatabase, deviceId: string): Device {
  const device = state
    .prepare<[string], Device>('DELETE FROM devices WHERE id = ? RETURNING id, name, user')
    .get(deviceId.toLowerCase());
  if (!device) throw new Error(`No device has id "${deviceId}"; "devices list" shows the ids`);
  return device;
}
