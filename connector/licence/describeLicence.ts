import { millisecondsInDay } from 'date-fns/constants';
import pluralize from 'pluralize';

import type { LicenceDetails } from './createLicenceReader';
import type { Licence } from './licenceFile';

const WARNING_DAY_COUNT = 3;
const EDITION_NAMES: Record<Licence['edition'], string> = {
  desktop: 'Desktop edition',
  server: 'Multi-user server edition',
};

function countRemainingDays({ evaluationRemainingMs }: LicenceDetails): number {
  return Math.ceil(evaluationRemainingMs / millisecondsInDay);
}

export function describeLicence(details: LicenceDetails): string {
  const { licence, licenceState } = details;
  if (licence) return `${EDITION_NAMES[licence.edition]}, licensed to ${licence.licensee}`;
  return licenceState === 'expired'
    ? 'Evaluation ended: devices can read, and cannot save or pair'
    : `Evaluation, ${pluralize('day', countRemainingDays(details), true)} left`;
}

/** Undefined until the evaluation is near its end. */
export function getLicenceWarning(details: LicenceDetails): string | undefined {
  if (details.licence || countRemainingDays(details) > WARNING_DAY_COUNT) return undefined;
  return `${describeLicence(details)}. Run "licence activate FILE" with a purchased licence.`;
}
