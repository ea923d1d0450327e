import type { LicenceStatus } from '../http/ServerDependencies';
import type { StateDatabase } from '../state/openStateDatabase';
import { createEvaluationTracker } from './evaluation';
import { verifyLicence, type Licence } from './licenceFile';

const EVALUATION_DEVICE_LIMIT = 1_000;

export interface LicenceDetails extends LicenceStatus {
  licence?: Licence;
  evaluationRemainingMs: number;
}

/** Returns a function that reads the licence in force. It verifies a signature once a licence. */
export function createLicenceReader(
  state: StateDatabase,
  publicKey: string,
): (now: Date) => LicenceDetails {
  const selectLicence = state.prepare<[], string | null>('SELECT licence FROM connector').pluck();
  const trackEvaluation = createEvaluationTracker(state);
  let verified: { text?: string | null; licence?: Licence } = {};

  return (now) => {
    const text = selectLicence.get();
    if (text !== verified.text) {
      verified = { text, licence: text ? verifyLicence(text, publicKey).licence : undefined };
    }
    const { licence } = verified;
    if (licence) {
      return {
        licenceState: 'licensed',
        trialEndsAt: null,
        deviceLimit: licence.deviceLimit,
        licence,
        evaluationRemainingMs: 0,
      };
    }
    const { endsAt, remainingMs } = trackEvaluation(now);
    return {
      licenceState: remainingMs > 0 ? 'trial' : 'expired',
      trialEndsAt: endsAt,
      deviceLimit: EVALUATION_DEVICE_LIMIT,
      evaluationRemainingMs: remainingMs,
    };
  };
}
