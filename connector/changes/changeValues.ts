import type { ChangeRequest } from '@rowpad/protocol/api';
import { isImageControl } from '@rowpad/protocol/formFields';
import type { FieldValue, FieldValues } from '@rowpad/protocol/record';
import {
  describeProblem,
  findValueProblem,
  validateChange,
  type ValidationProblem,
} from '@rowpad/protocol/validation';
import { normalizeValue, type ValueRules } from '@rowpad/protocol/values/normalizeValue';

import { ApiError } from '../http/ApiError';
import { convertToColumnValue } from '../records/convertValue';
import type { FormBinding } from '../records/FormBinding';
import type { ColumnSchema } from '../sources/Source';

function createProblemError(field: string, problem: ValidationProblem): ApiError {
  const { code, message } = describeProblem(field, problem);
  return new ApiError(code, message, { field });
}

function requireValue(field: string, input: FieldValue | number, rules: ValueRules): FieldValue {
  const normalized = normalizeValue(input, rules);
  if ('problem' in normalized) throw createProblemError(field, normalized.problem);
  return normalized.value;
}

function getWritableColumn(binding: FormBinding, field: string): ColumnSchema {
  const formId = binding.form.id;
  const column = binding.readableColumns.get(field) ?? findCopiedColumn(binding, field);
  if (!column) {
    throw new ApiError('unknown_field', `form "${formId}" has no field "${field}"`, { field });
  }
  if (binding.writableFields.has(field)) return column;
  throw new ApiError('read_only', `field "${field}" of form "${formId}" is read-only`, { field });
}

/** A lookup can copy a value into a column that no control shows. */
function findCopiedColumn(binding: FormBinding, field: string): ColumnSchema | undefined {
  if (!binding.writableFields.has(field)) return undefined;
  return binding.table.columns.find(({ name }) => name === field);
}

function parseValue(binding: FormBinding, field: string, input: FieldValue | number): FieldValue {
  const column = getWritableColumn(binding, field);
  const control = binding.controlsByField.get(field);
  if (!control || control.type === 'location') return requireValue(field, input, column);
  if (isImageControl(control) && column.dataType !== 'blob') {
    throw new ApiError('value_invalid', `column "${field}" cannot store an image`, { field });
  }
  if (column.dataType === 'blob') return requireValue(field, input, { dataType: 'blob' });
  const value = requireValue(field, input, control);
  // `validateChange` skips hidden controls, but a value that is written must obey its range.
  const problem = value === null || value === '' ? undefined : findValueProblem(control, value);
  if (problem) throw createProblemError(field, problem);
  return value;
}

function isAssignedBySource(column: ColumnSchema | undefined): boolean {
  return column !== undefined && (column.isGenerated || column.hasDefault);
}

/** A null in an insert, where the source would refuse it but can supply a value, is an omission. */
function isOmitted(binding: FormBinding, field: string, value: FieldValue | number): boolean {
  const column = binding.readableColumns.get(field);
  const isKey = binding.selection.keyColumns.includes(field);
  return value === null && isAssignedBySource(column) && (isKey || !column?.isNullable);
}

/** The change's values in canonical form, in the types of their controls. */
export function parseChangeValues(binding: FormBinding, change: ChangeRequest): FieldValues {
  return Object.fromEntries(
    Object.entries(change.values)
      .filter(([field, input]) => change.op !== 'insert' || !isOmitted(binding, field, input))
      .map(([field, input]) => [field, parseValue(binding, field, input)]),
  );
}

function assertFormRules(
  binding: FormBinding,
  storedValues: FieldValues | null,
  values: FieldValues,
): void {
  const { form, selection, readableColumns } = binding;
  const isAssignedKey = (field: string) =>
    storedValues === null &&
    !Object.hasOwn(values, field) &&
    selection.keyColumns.includes(field) &&
    isAssignedBySource(readableColumns.get(field));
  const isStamp = (field: string) => field === form.updatedAtField || field === form.updatedByField;

  const recordValues = storedValues && binding.getRecordValues(storedValues);
  const issue = validateChange(form, recordValues, values).find(
    ({ field }) => !isAssignedKey(field) && !isStamp(field),
  );
  if (issue) throw createProblemError(issue.field, issue.problem);

  // SQLite accepts a null key, but no device could address that row. An absent key is left to the
  // source, where a trigger may assign it.
  const emptyKeyField = selection.keyColumns.find((field) => values[field] === null);
  if (emptyKeyField !== undefined) throw createProblemError(emptyKeyField, 'required');
}

/**
 * Checks `values` against the form's rules and then against their columns, and returns them in the
 * types of those columns. `storedValues` is the locked row, or null for an insert.
 */
export function createColumnValues(
  binding: FormBinding,
  storedValues: FieldValues | null,
  values: FieldValues,
): FieldValues {
  assertFormRules(binding, storedValues, values);
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const column = getWritableColumn(binding, field);
      if (column.dataType === 'blob') return [field, value];
      const booleanTexts = binding.controlsByField.get(field)?.options;
      const columnValue = convertToColumnValue(value, column, booleanTexts);
      return [field, requireValue(field, columnValue, column)];
    }),
  );
}

/** The attachment id in each blob field that `values` sets. */
export function findAttachmentIds(binding: FormBinding, values: FieldValues): Map<string, string> {
  const attachmentIdsByField = new Map<string, string>();
  for (const [field, value] of Object.entries(values)) {
    if (typeof value === 'string' && getWritableColumn(binding, field).dataType === 'blob') {
      attachmentIdsByField.set(field, value);
    }
  }
  return attachmentIdsByField;
}
