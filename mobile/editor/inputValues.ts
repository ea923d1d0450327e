import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { Control, FormDefinition } from '@rowpad/protocol/form';
import type { FieldValue, FieldValues } from '@rowpad/protocol/record';
import { isEmptyValue, normalizeValue } from '@rowpad/protocol/values/normalizeValue';
import {
  formatNumberInput,
  parseNumberInput,
  type NumberSeparators,
} from '@rowpad/protocol/values/number';

/** Replaces input that the locale refuses, which could otherwise pass as a canonical number. */
const UNPARSABLE_NUMBER = 'NaN';

/** Whether `control` holds a number as typed. Every other control holds a canonical value. */
export function isNumberInput(control: Control | undefined): boolean {
  return control?.type === 'text' && (control.dataType === 'int' || control.dataType === 'decimal');
}

export function mapNumberInputs(
  form: FormDefinition,
  values: FieldValues,
  convertText: (text: string) => string,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const isNumberText =
        typeof value === 'string' && isNumberInput(findControlByField(form, field));
      return [field, isNumberText ? convertText(value) : value];
    }),
  );
}

/** Converts canonical values to what their controls hold. */
export function formatInputs(
  form: FormDefinition,
  values: FieldValues,
  separators: NumberSeparators,
): FieldValues {
  return mapNumberInputs(form, values, (text) => formatNumberInput(text, separators));
}

function parseInput(
  control: Control | undefined,
  input: FieldValue,
  separators: NumberSeparators,
): FieldValue {
  if (isEmptyValue(input)) return null;
  if (!control || typeof input !== 'string') return input;
  const text = isNumberInput(control)
    ? (parseNumberInput(input, separators) ?? UNPARSABLE_NUMBER)
    : input;
  const normalized = normalizeValue(text, control);
  return 'value' in normalized ? normalized.value : text;
}

/** Converts input to canonical values. Invalid input stays invalid, for validation to report. */
export function parseInputs(
  form: FormDefinition,
  inputs: FieldValues,
  separators: NumberSeparators,
): FieldValues {
  return Object.fromEntries(
    Object.entries(inputs).map(([field, input]) => [
      field,
      parseInput(findControlByField(form, field), input, separators),
    ]),
  );
}

/** A checkbox may be bound to a boolean column, or to one that holds 1 and 0. */
export function isCheckedValue(value: FieldValue): boolean {
  return typeof value === 'string' ? !/^(0*\.?0*|false)$/i.test(value.trim()) : value === true;
}

export function createCheckboxValue(control: Control, isChecked: boolean): FieldValue {
  return control.dataType === 'bool' ? isChecked : String(Number(isChecked));
}

/** The option that `value` stands for (a column may store `1` as `1.00`), or else its own text. */
export function findSelectedOption(control: Control, value: FieldValue): string | null {
  if (typeof value !== 'string' || isEmptyValue(value)) return null;
  const isSameNumber = (option: string) =>
    control.dataType === 'decimal' && Number(option) === Number(value);
  return control.options?.find((option) => option === value || isSameNumber(option)) ?? value;
}

/** The name of a column in react-hook-form, which reads dots and brackets as a path. */
export function getInputName(field: string): string {
  return `field_${Array.from(field, (character) => character.codePointAt(0)).join('_')}`;
}
