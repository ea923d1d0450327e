import { normalizeValue } from '@rowpad/protocol/values/normalizeValue';

import { ApiError } from './ApiError';
import type { LicenceStatus } from './ServerDependencies';

export function assertLicenceIsActive({ licenceState }: LicenceStatus): void {
  if (licenceState !== 'expired') return;
  throw new ApiError('licence_expired', 'the licence has expired; pairing and writes are refused');
}

/** Refuses text that a database would reject or alter before comparing it. */
export function assertStorableText(parameterName: string, text: string): void {
  if ('value' in normalizeValue(text, { dataType: 'string' })) return;
  throw new ApiError(
    'malformed_request',
    `${parameterName} must not contain NUL characters or unpaired surrogates`,
  );
}
