import type { FieldValue } from '@rowpad/protocol/record';
import type { ValueRules } from '@rowpad/protocol/values/normalizeValue';
import { parseNumberText } from '@rowpad/protocol/values/number';
import { formatDatetime, isCanonicalDate, parseDatetime } from '@rowpad/protocol/values/temporal';

const MIDNIGHT_PATTERN = /^00:00:00(\.0+)?$/;
/** The stored texts of true and false. A checkbox on a text column has its own as `options`. */
const NUMERIC_BOOLEAN_TEXTS = ['1', '0'];

function convertBooleanToText(value: boolean, [trueText, falseText] = NUMERIC_BOOLEAN_TEXTS) {
  return (value ? trueText : falseText) ?? null;
}

/** Any number but zero is true: Access stores true as -1. Unknown text is returned unchanged. */
function convertTextToBoolean(text: string, booleanTexts = ['true', 'false']): FieldValue {
  const textIndex = booleanTexts.findIndex(
    (booleanText) => booleanText.toLowerCase() === text.trim().toLowerCase(),
  );
  if (textIndex >= 0) return textIndex === 0;
  const number = parseNumberText(text.trim());
  return number === undefined ? text : Number(number) !== 0;
}

function convertDateToDatetime(date: string, { hasOffset }: ValueRules): string {
  return formatDatetime({ date, time: '00:00:00', offset: hasOffset ? 'Z' : '' });
}

/** Converts a stored value to the type of its control. What does not convert is left as it is. */
export function convertToControlValue(
  value: FieldValue,
  control: ValueRules & { options?: string[] },
): FieldValue {
  const { dataType } = control;
  if (value === null) return null;
  if (typeof value === 'boolean') {
    if (dataType === 'bool') return value;
    return dataType === 'string' ? String(value) : convertBooleanToText(value);
  }
  if (dataType === 'bool') return convertTextToBoolean(value, control.options);
  if (dataType === 'date') return parseDatetime(value)?.date ?? value;
  if (dataType !== 'datetime') return value;
  if (isCanonicalDate(value)) return convertDateToDatetime(value, control);
  const parts = parseDatetime(value);
  return parts ? formatDatetime(parts) : value;
}

/**
 * Converts a control's value to the type of its column, where that loses nothing. A boolean in a
 * text column becomes one of `booleanTexts`, such as Y and N.
 */
export function convertToColumnValue(
  value: FieldValue,
  column: ValueRules,
  booleanTexts?: string[],
): FieldValue {
  const { dataType } = column;
  if (value === null) return null;
  if (typeof value === 'boolean') {
    if (dataType === 'bool') return value;
    return convertBooleanToText(value, booleanTexts);
  }
  if (dataType === 'bool') return convertTextToBoolean(value);
  // A datetime is ruled out first, because `isCanonicalDate` is slow to refuse a text.
  if (dataType === 'datetime' && !parseDatetime(value) && isCanonicalDate(value)) {
    return convertDateToDatetime(value, column);
  }
  const parts = dataType === 'date' ? parseDatetime(value) : undefined;
  return parts && MIDNIGHT_PATTERN.test(parts.time) ? parts.date : value;
}
