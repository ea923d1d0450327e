import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition } from '@rowpad/protocol/form';
import { getKeyFields } from '@rowpad/protocol/formFields';
import type { FieldValues } from '@rowpad/protocol/record';
import { compareValues } from '@rowpad/protocol/values/compareValues';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

/** Orders two records by their key fields. A key field without a control may be a number. */
export function compareKeyValues(
  form: FormDefinition,
  leftValues: FieldValues,
  rightValues: FieldValues,
): number {
  for (const field of getKeyFields(form)) {
    const left = String(leftValues[field] ?? '');
    const right = String(rightValues[field] ?? '');
    if (left === right) continue;
    const isNumeric =
      NUMBER_PATTERN.test(left) &&
      NUMBER_PATTERN.test(right) &&
      findControlByField(form, field)?.dataType !== 'string';
    if (!isNumeric) return compareValues(left, right, 'string');
    // Only keys that round to the same double need the slow, exact comparison.
    return Math.sign(Number(left) - Number(right)) || compareValues(left, right, 'decimal');
  }
  return 0;
}
