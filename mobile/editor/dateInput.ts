import type { Control } from '@rowpad/protocol/form';
import {
  convertInstantToValue,
  formatDatetime,
  getLocalDatetimeParts,
  isCanonicalDate,
  parseDatetime,
} from '@rowpad/protocol/values/temporal';

/** What the date sheet shows: YYYY-MM-DD, and the hour and minute as typed. */
export interface DateInput {
  date: string;
  hour: string;
  minute: string;
}

/** A zoneless value is split as text, so no time zone moves it. An instant is shown in local time. */
export function createDateInput(value: string | null, now: Date): DateInput {
  const storedParts = parseDatetime(
    isCanonicalDate(value ?? '') ? `${value}T00:00` : (value ?? ''),
  );
  const { date, time } =
    storedParts?.offset === ''
      ? storedParts
      : getLocalDatetimeParts(storedParts ? new Date(formatDatetime(storedParts)) : now);
  return { date, hour: time.slice(0, 2), minute: time.slice(3, 5) };
}

/** The canonical value of `input` for `control`, or undefined if its time is not a time of day. */
export function parseDateInput(input: DateInput, control: Control): string | undefined {
  if (control.dataType === 'date') return input.date;
  if (input.hour === '' || input.minute === '') return undefined;
  const time = `${input.hour.padStart(2, '0')}:${input.minute.padStart(2, '0')}`;
  const parts = parseDatetime(`${input.date}T${time}`);
  if (!parts) return undefined;
  const wallClockValue = formatDatetime(parts);
  return control.hasOffset
    ? convertInstantToValue(new Date(wallClockValue), control)
    : wallClockValue;
}
