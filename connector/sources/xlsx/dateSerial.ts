import type { DateCell } from '../files/grid/Grid';

const DAY_SECONDS = 86_400;
const DAY_MS = DAY_SECONDS * 1000;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const END_OF_CALENDAR_MS = Date.UTC(10_000, 0, 1);
/** The 1900 system counts a 29 February 1900 that never was, so earlier serials are one off. */
const FIRST_REGULAR_1900_SERIAL = 61;

/** Undefined for a serial that Excel does not show as a date. */
export function convertSerialToDate(
  serial: number,
  isDate1904: boolean,
  showsTime: boolean,
): DateCell | undefined {
  const days = !isDate1904 && serial < FIRST_REGULAR_1900_SERIAL - 1 ? serial + 1 : serial;
  const time = (isDate1904 ? EPOCH_1904_MS : EPOCH_1900_MS) + Math.round(days * DAY_MS);
  if (serial < 0 || !(time < END_OF_CALENDAR_MS)) return undefined;
  const isoText = new Date(time).toISOString();
  if (!showsTime && time % DAY_MS === 0) return { dataType: 'date', value: isoText.slice(0, 10) };
  return { dataType: 'datetime', value: isoText.replace(/(?:\.000)?Z$/, '') };
}

/** Undefined for a date before the start of the workbook's date system. */
export function convertDateToSerial({ dataType, value }: DateCell, isDate1904: boolean) {
  const time = Date.parse(dataType === 'date' ? value : `${value}Z`);
  const serial = (time - (isDate1904 ? EPOCH_1904_MS : EPOCH_1900_MS)) / DAY_MS;
  return serial >= (isDate1904 ? 0 : FIRST_REGULAR_1900_SERIAL) ? serial : undefined;
}

/** `HH:mm:ss`. A duration may have more than 23 hours. */
export function convertSerialToTime(serial: number): string {
  const seconds = Math.round(serial * DAY_SECONDS);
  const units = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return units.map((unit) => String(unit).padStart(2, '0')).join(':');
}

export function convertTimeToSerial(text: string): number | undefined {
  const [, hours, minutes, seconds = 0] = /^(\d{1,4}):([0-5]\d)(?::([0-5]\d))?$/.exec(text) ?? [];
  if (hours === undefined) return undefined;
  return (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) / DAY_SECONDS;
}
