import { formatDatetime, isCanonicalDate, parseDatetime } from '@rowpad/protocol/values/temporal';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

const DATE_ORDERS: DateOrder[] = ['ymd', 'dmy', 'mdy'];

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  new Date(2000, monthIndex).toLocaleString('en', { month: 'long' }),
);
/** A two-digit year is in the hundred years that start here. */
const FIRST_SHORT_YEAR = 1950;
const DATE_PATTERN =
  /^(\d{1,4}|[a-z]{3,9})([-/. ]|[.年년] ?)(\d{1,2}|[a-z]{3,9})([-/. ]|[.,月월] ?)(\d{1,4})([.日일]?)(?:(T|,? )(\d.*))?$/i;
const TIME_PATTERN = /^(\d{1,2}):(\d\d)(:\d\d(?:\.\d+)?)?(?:(\s?)([ap])m)?(Z|[+-]\d\d:\d\d)?$/i;

/** A date as text, split but not yet interpreted. It also serves as the template for writing. */
export interface DateText {
  fields: [string, string, string];
  separators: [string, string, string];
  timeSeparator?: string;
  time?: string;
}

export const ISO_DATE_TEXT: DateText = { fields: ['2000', '01', '01'], separators: ['-', '-', ''] };

export function splitDateText(text: string): DateText | undefined {
  const match = DATE_PATTERN.exec(text);
  if (!match) return undefined;
  const [, first = '', firstSeparator = '', second = '', secondSeparator = ''] = match;
  const [third = '', suffix = '', timeSeparator, time] = match.slice(5);
  const hasLongYear = /^\d{4}$/.test(first) || third.length === 4;
  const hasMonthName = /[a-z]/i.test(first + second);
  // `1.2.10` is a version and `10-11-12` a part number more often than either is a date.
  const isShortDate = /^(?:\d\d?\/\d\d?\/|\d\d\.\d\d\.)\d\d(?!\d)/.test(text);
  const hasSpaces = firstSeparator === ' ' || secondSeparator === ' ';
  if (!hasMonthName && (hasSpaces || !(hasLongYear || isShortDate))) return undefined;
  const separators: DateText['separators'] = [firstSeparator, secondSeparator, suffix];
  return { fields: [first, second, third], separators, timeSeparator, time };
}

function getField({ fields }: DateText, order: DateOrder, unit: 'd' | 'm' | 'y'): string {
  return fields[order.indexOf(unit)] ?? '';
}

function padUnit(value: number | string): string {
  return String(value).padStart(2, '0');
}

function parseYear(field: string): string {
  if (!/^\d\d$/.test(field)) return field;
  return String(FIRST_SHORT_YEAR + ((Number(field) + 100 - (FIRST_SHORT_YEAR % 100)) % 100));
}

function parseMonth(field: string): string {
  if (/^\d/.test(field)) return padUnit(field);
  const prefix = field.toLowerCase();
  return padUnit(MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix)) + 1);
}

function parseTime(time: string): string | undefined {
  const [, hours, minutes, seconds = '', , meridiem, offset = ''] = TIME_PATTERN.exec(time) ?? [];
  if (hours === undefined || (meridiem && Number(hours) > 12)) return undefined;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const dayHours = meridiem ? (Number(hours) % 12) + afternoonHours : hours;
  return `${padUnit(dayHours)}:${minutes}${seconds}${offset.toUpperCase()}`;
}

/** The canonical date or datetime that `dateText` spells in `order`, if any. */
export function parseDateText(dateText: DateText, order: DateOrder): string | undefined {
  const year = parseYear(getField(dateText, order, 'y'));
  const month = parseMonth(getField(dateText, order, 'm'));
  const date = `${year}-${month}-${padUnit(getField(dateText, order, 'd'))}`;
  if (date.length !== 10 || !isCanonicalDate(date)) return undefined;
  if (dateText.time === undefined) return date;
  const parts = parseDatetime(`${date}T${parseTime(dateText.time) ?? ''}`);
  return parts && formatDatetime(parts);
}

/** The orders in which `dateText` is a valid date, less those that no locale spells this way. */
export function findDateOrders(dateText: DateText): DateOrder[] {
  const orders = DATE_ORDERS.filter((order) => parseDateText(dateText, order) !== undefined);
  const isDayFirst = dateText.separators[0] === '.' || /[a-z]/i.test(dateText.fields[1]);
  return isDayFirst && orders.includes('dmy') ? ['dmy'] : orders;
}

function formatDate(date: string, template: DateText, order: DateOrder): string {
  const [year = '', month = '', day = ''] = date.split('-');
  const isPadded = template.fields.every((field) => field.length > 1);
  const formatUnit = (unit: string) => (isPadded ? unit : String(Number(unit)));
  const monthField = getField(template, order, 'm');
  const monthName = MONTH_NAMES[Number(month) - 1]?.slice(0, monthField.length > 3 ? undefined : 3);
  const isShortYear = getField(template, order, 'y').length === 2;
  const fieldsByUnit: Record<string, string | undefined> = {
    y: isShortYear && parseYear(year.slice(2)) === year ? year.slice(2) : year,
    m: /^\d/.test(monthField) ? formatUnit(month) : monthName,
    d: formatUnit(day),
  };
  return [...order]
    .map((unit, index) => `${fieldsByUnit[unit]}${template.separators[index]}`)
    .join('');
}

function formatTime(time: string, template: string): string {
  const [, templateHours, , templateSeconds, space, meridiem] = TIME_PATTERN.exec(template) ?? [];
  const hours = Number(time.slice(0, 2));
  const minutesAndSeconds = time.slice(
    2,
    !templateSeconds && time.slice(5) === ':00' ? 5 : undefined,
  );
  if (meridiem) return `${hours % 12 || 12}${minutesAndSeconds}${space}${hours < 12 ? 'AM' : 'PM'}`;
  return `${templateHours?.length === 1 ? hours : padUnit(hours)}${minutesAndSeconds}`;
}

/** Spells a canonical date or datetime like `template`, which is in `order`. */
export function formatDateText(value: string, template: DateText, order: DateOrder): string {
  const parts = parseDatetime(value);
  const date = formatDate(parts?.date ?? value, template, order);
  if (!parts) return date;
  const time = formatTime(parts.time, template.time ?? '00:00:00');
  return `${date}${template.timeSeparator ?? ' '}${time}${parts.offset}`;
}
