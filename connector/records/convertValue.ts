import type { FieldValue } from '@rowpad/protocol/record';
import type { ValueRules } from '@rowpad/protocol/values/normalizeValue';
import { parseNumberText } from '@rowpad/protocol/values/number';
import { formatDatetime, isCanonicalDate, parseDatetime } from '@rowpad/protocol/values/temporal';

const MIDNIGHT_PATTERN = /^00:00:00(\.0+)?$/;
const NUMERIC_SPELLING = { true: '1', false: '0' };
const BOOLEAN_SPELLINGS = [
  { true: 'true', false: 'false' },
  { true: 'Yes', false: 'No' },
  { true: 'Y', false: 'N' },
  { true: 'T', false: 'F' },
];

function isSameWord(left: string, right: FieldValue | undefined): boolean {
  return typeof right === 'string' && left.toLowerCase() === right.trim().toLowerCase();
}

function findBooleanSpelling(text: FieldValue | undefined) {
  return BOOLEAN_SPELLINGS.find(
    (spelling) => isSameWord(spelling.true, text) || isSameWord(spelling.false, text),
  );
}

/** Any number but zero is true: Access stores true as -1. Unknown text is returned unchanged. */
function convertTextToBoolean(text: string): FieldValue {
  const number = parseNumberText(text.trim());
  if (number !== undefined) return Number(number) !== 0;
  const spelling = findBooleanSpelling(text);
  return spelling ? isSameWord(spelling.true, text) : text;
}

function convertDateToDatetime(date: string, { hasOffset }: ValueRules): string {
  return formatDatetime({ date, time: '00:00:00', offset: hasOffset ? 'Z' : '' });
}

/** Converts a stored value to the type of its control. What does not convert is left as it is. */
export function convertToControlValue(value: FieldValue, control: ValueRules): FieldValue {
  const { dataType } = control;
  if (value === null) return null;
  if (typeof value === 'boolean') {
    if (dataType === 'bool') return value;
    return dataType === 'string' ? String(value) : NUMERIC_SPELLING[`${value}`];
  }
  if (dataType === 'bool') return convertTextToBoolean(value);
  if (dataType === 'date') return parseDatetime(value)?.date ?? value;
  if (dataType !== 'datetime') return value;
  if (isCanonicalDate(value)) return convertDateToDatetime(value, control);
  const parts = parseDatetime(value);
  return parts ? formatDatetime(parts) : value;
}

/**
 * Converts a control's value to the type of its column, where that loses nothing. A boolean in a
 * text column keeps the spelling of `storedValue`, such as Y and N.
 */
export function convertToColumnValue(
  value: FieldValue,
  column: ValueRules,
  storedValue: FieldValue | undefined,
): FieldValue {
  const { dataType } = column;
  if (value === null) return null;
  if (typeof value === 'boolean') {
    if (dataType === 'bool') return value;
    return (findBooleanSpelling(storedValue) ?? NUMERIC_SPELLING)[`${value}`];
  }
  if (dataType === 'bool') return convertTextToBoolean(value);
  if (dataType === 'datetime' && isCanonicalDate(value)) {
    return convertDateToDatetime(value, column);
  }
  const parts = dataType === 'date' ? parseDatetime(value) : undefined;
  return parts && MIDNIGHT_PATTERN.test(parts.time) ? parts.date : value;
}
