import { isCanonicalDate, parseDatetime } from '@rowpad/protocol/values/temporal';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';

import { text } from '@/text';

const DAY = { day: 'numeric', month: 'short' } as const;
const DATE = { ...DAY, year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

export function createDateFormatter(languageTag: string, getNow: () => number) {
  const localDay = new Intl.DateTimeFormat(languageTag, DAY);
  const localDate = new Intl.DateTimeFormat(languageTag, DATE);
  const localTime = new Intl.DateTimeFormat(languageTag, TIME);
  // A zoneless value is both parsed and formatted as UTC, so no offset or DST gap moves it.
  const zonelessDate = new Intl.DateTimeFormat(languageTag, { ...DATE, timeZone: 'UTC' });
  const zonelessTime = new Intl.DateTimeFormat(languageTag, { ...TIME, timeZone: 'UTC' });

  /** Formats a canonical date or datetime. Any other text is returned unchanged. */
  function formatTemporal(value: string): string {
    if (isCanonicalDate(value)) return zonelessDate.format(new Date(`${value}T00:00:00Z`));
    const parts = parseDatetime(value);
    if (!parts) return value;
    const date = new Date(`${parts.date}T${parts.time.slice(0, 8)}${parts.offset || 'Z'}`);
    return parts.offset
      ? `${localDate.format(date)}, ${localTime.format(date)}`
      : `${zonelessDate.format(date)}, ${zonelessTime.format(date)}`;
  }

  function formatDay(instant: Date): string {
    return (isSameYear(instant, getNow()) ? localDay : localDate).format(instant);
  }

  /** `today, 08:31`, `yesterday, 16:48` or `8 Jan, 14:05`. A zoneless one is shown in full. */
  function formatTimestamp(timestamp: string): string {
    if (!parseDatetime(timestamp)?.offset) return formatTemporal(timestamp);
    const instant = new Date(timestamp);
    const time = localTime.format(instant);
    const dayCount = differenceInCalendarDays(getNow(), instant);
    if (dayCount === 0) return text.values.today(time);
    return dayCount === 1 ? text.values.yesterday(time) : `${formatDay(instant)}, ${time}`;
  }

  /** `just now`, `5 min ago`, `2 h ago` or `3 Jan`, for an ISO 8601 instant. */
  function formatTimeAgo(timestamp: string): string {
    const instant = new Date(timestamp);
    const minuteCount = differenceInMinutes(getNow(), instant);
    const hourCount = differenceInHours(getNow(), instant);
    if (minuteCount < 1) return text.values.justNow;
    if (hourCount < 1) return text.values.minutesAgo(minuteCount);
    return hourCount < 24 ? text.values.hoursAgo(hourCount) : formatDay(instant);
  }

  return { formatTemporal, formatTimestamp, formatTimeAgo };
}
