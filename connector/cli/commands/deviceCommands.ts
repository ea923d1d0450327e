import type { Command } from 'commander';

import { listDevices, revokeDevice } from '../../pairing/pairedDevices';
import { withConnectorState } from '../../state/connectorState';
import type { CommandContext } from '../CommandContext';
import { formatTime } from '../Terminal';

function runList({ terminal, getDataDirectory }: CommandContext): void {
  const devices = withConnectorState(getDataDirectory(), listDevices);
  if (devices.length === 0) return terminal.printLine('No devices yet. Run "pair" to add one.');
  terminal.printTable(
    ['ID', 'Device', 'User', 'Paired', 'Last contact'],
    devices.map(({ id, name, user, pairedAt, lastContactAt }) => [
      id,
      name,
      user,
      formatTime(pairedAt),
      formatTime(lastContactAt),
    ]),
  );
}

function runRevoke({ terminal, getDataDirectory }: CommandContext, deviceId: string): void {
  const { name, user } = withConnectorState(getDataDirectory(), (state) =>
    revokeDevice(state, deviceId),
  );
  terminal.printLine(`Revoked "${name}" (user ${user}). It can no longer read or save records.`);
}

export function addDeviceCommands(program: Command, context: CommandContext): void {
  const devices = program.command('devices').description('list or revoke paired devices');
  devices
    .command('list')
    .description('show the paired devices, with user and last contact')
    .action(() => runList(context));
  devices
    .command('revoke')
    .description("end a device's access at once")
    .argument('<device-id>', 'an id from "devices list"')
    .action((deviceId: string) => runRevoke(context, deviceId));
}
