import type { Control } from '../form';
import type { FieldValues } from '../record';
import { parseNumberText } from './number';

/** Canonical numbers, in degrees. */
export interface Coordinates {
  latitude: string;
  longitude: string;
}

/** Six decimal places are about 0.1 m. */
const COORDINATE_SCALE = 6;

function parseDegrees(value: unknown, maxDegrees: number): string | undefined {
  const degrees = typeof value === 'string' ? parseNumberText(value.trim()) : undefined;
  return degrees !== undefined && Math.abs(Number(degrees)) <= maxDegrees ? degrees : undefined;
}

/** The coordinates that a location control holds, or undefined if it is empty or malformed. */
export function getCoordinates(control: Control, values: FieldValues): Coordinates | undefined {
  const parts =
    control.field === undefined
      ? [values[control.latitudeField ?? ''], values[control.longitudeField ?? '']]
      : String(values[control.field]).split(',');
  const latitude = parseDegrees(parts[0], 90);
  const longitude = parseDegrees(parts[1], 180);
  return parts.length === 2 && latitude && longitude ? { latitude, longitude } : undefined;
}

/** The values of a location control's columns for `position`; null clears them. */
export function createLocationValues(
  control: Control,
  position: { latitude: number; longitude: number } | null,
): FieldValues {
  const scale = Math.min(control.scale ?? COORDINATE_SCALE, COORDINATE_SCALE);
  const latitude = position?.latitude.toFixed(scale) ?? null;
  const longitude = position?.longitude.toFixed(scale) ?? null;
  const values: FieldValues = {};
  if (control.field) values[control.field] = position && `${latitude},${longitude}`;
  if (control.latitudeField) values[control.latitudeField] = latitude;
  if (control.longitudeField) values[control.longitudeField] = longitude;
  return values;
}
