import type { Control } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';
import { createLocationValues, getCoordinates } from '@rowpad/protocol/values/location';

/**
 * `51.507351, −0.127758` in every locale, as maps write it. A value that the office typed in
 * another notation is shown as it is. Empty is undefined.
 */
export function formatLocation(control: Control, values: FieldValues): string | undefined {
  const coordinates = getCoordinates(control, values);
  if (coordinates) return `${coordinates.latitude}, ${coordinates.longitude}`.replace(/-/g, '−');
  const fields = Object.keys(createLocationValues(control, null));
  const parts = fields.map((field) => values[field]).filter(Boolean);
  return parts.length > 0 ? parts.join(', ') : undefined;
}
