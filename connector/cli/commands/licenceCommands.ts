import type { Command } from 'commander';

import { activateLicence } from '../../licence/activateLicence';
import { describeLicence } from '../../licence/describeLicence';
import { countDevices } from '../../pairing/pairedDevices';
import { withConnectorState } from '../../state/connectorState';
import { readTextFile } from '../../state/jsonFiles';
import type { CommandContext } from '../CommandContext';
import { readLicenceDetails } from '../readLicenceDetails';
import { formatTime } from '../Terminal';

function printStatus(context: CommandContext): void {
  const details = readLicenceDetails(context);
  const { licence, trialEndsAt, deviceLimit } = details;
  const deviceCount = withConnectorState(context.getDataDirectory(), countDevices);
  context.terminal.printLine(describeLicence(details));
  context.terminal.printDetails({
    'Licence ID': licence?.id,
    Issued: licence && formatTime(licence.issuedAt),
    'End of evaluation': trialEndsAt ? formatTime(trialEndsAt) : undefined,
    Devices: `${deviceCount} of ${deviceLimit}`,
  });
  if (!licence) context.terminal.printLine('Run "licence activate FILE" with a purchased licence.');
}

function runActivate(context: CommandContext, file: string): void {
  const text = readTextFile(context.resolvePath(file));
  activateLicence(context.getDataDirectory(), text, context.licencePublicKey);
  printStatus(context);
  context.terminal.printLine('Activated. A running connector uses the licence at once.');
}

export function addLicenceCommands(program: Command, context: CommandContext): void {
  const licence = program.command('licence').description('show or activate the licence');
  licence
    .command('status')
    .description('show the evaluation days left, or the licence in force')
    .action(() => printStatus(context));
  licence
    .command('activate')
    .description('check a licence file, offline, and put it in force')
    .argument('<file>', 'the licence file from the vendor')
    .action((file: string) => runActivate(context, file));
}
