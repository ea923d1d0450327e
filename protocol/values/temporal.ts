import { z } from 'zod';

const DATETIME_PATTERN =
  /^(\d{4}-\d{2}-\d{2})[T ]((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d(?:\.\d{1,9})?)?(Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)?$/;

export function isCanonicalDate(text: string): boolean {
  return z.regexes.date.test(text);
}

export interface DatetimeParts {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm:ss, with any fraction. */
  time: string;
  /** `Z`, `+HH:mm`, or empty for a zoneless value. */
  offset: string;
}

export function parseDatetime(text: string): DatetimeParts | undefined {
  const [, date, hoursAndMinutes, seconds = ':00', offset = ''] = DATETIME_PATTERN.exec(text) ?? [];
  if (date === undefined || !isCanonicalDate(date)) return undefined;
  return { date, time: `${hoursAndMinutes}${seconds}`, offset };
}

export function formatDatetime({ date, time, offset }: DatetimeParts): string {
  return `${date}T${time}${offset}`;
}

function padNumber(value: number, width = 2): string {
  return String(value).padStart(width, '0');
}

/** What a wall clock in the process's time zone shows at `instant`, with that zone's offset. */
export function getLocalDatetimeParts(instant: Date): DatetimeParts {
  const offsetMinutes = -Math.round(instant.getTimezoneOffset());
  const offsetSize = Math.abs(offsetMinutes);
  const offsetSign = offsetMinutes < 0 ? '-' : '+';
  const monthAndDay = `${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
  const timeUnits = [instant.getHours(), instant.getMinutes(), instant.getSeconds()];
  return {
    date: `${padNumber(instant.getFullYear(), 4)}-${monthAndDay}`,
    time: timeUnits.map((unit) => padNumber(unit)).join(':'),
    offset: `${offsetSign}${padNumber(Math.floor(offsetSize / 60))}:${padNumber(offsetSize % 60)}`,
  };
}

/** The canonical value of `instant` for a `date` or `datetime` column, in local time. */
export function convertInstantToValue(
  instant: Date,
  rules: { dataType: string; hasOffset?: boolean },
): string {
  const parts = getLocalDatetimeParts(instant);
  if (rules.dataType === 'date') return parts.date;
  return formatDatetime({ ...parts, offset: rules.hasOffset ? parts.offset : '' });
}
