import { countDevices } from '../pairing/pairedDevices';
import { withConnectorState } from '../state/connectorState';
import { verifyLicence, type Licence } from './licenceFile';

/** Puts the licence in force. A refused licence leaves the current one as it is. */
export function activateLicence(dataDirectory: string, text: string, publicKey: string): Licence {
  const { licence, problem } = verifyLicence(text, publicKey);
  if (!licence) throw new Error(problem);
  withConnectorState(dataDirectory, (state) => {
    const deviceCount = countDevices(state);
    if (deviceCount > licence.deviceLimit) {
      throw new Error(
        `The licence has a device limit of ${licence.deviceLimit} and ${deviceCount} devices are paired; ` +
          `revoke ${deviceCount - licence.deviceLimit} with "devices revoke" first`,
      );
    }
    state.prepare('UPDATE connector SET licence = ?').run(text);
  });
  return licence;
}
