import { createLicenceReader, type LicenceDetails } from '../licence/createLicenceReader';
import { withConnectorState } from '../state/connectorState';
import type { CommandContext } from './CommandContext';

export function readLicenceDetails(context: CommandContext): LicenceDetails {
  return withConnectorState(context.getDataDirectory(), (state) =>
    createLicenceReader(state, context.licencePublicKey)(context.getNow()),
  );
}
