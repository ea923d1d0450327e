import type { ChangeRequest } from '@rowpad/protocol/api';
import { findControlByField } from '@rowpad/protocol/findControlByField';
import type { FormDefinition, SubForm } from '@rowpad/protocol/form';
import { getWritableFields, isImageControl } from '@rowpad/protocol/formFields';
import type { FieldValues, FormRecord } from '@rowpad/protocol/record';
import { describeProblem, validateChange } from '@rowpad/protocol/validation';

import { ConnectorError } from '@/api/ConnectorError';

import type { FakeDatabase, FakeRow } from './FakeDatabase';
import { createRecord, findRowByKey, getRowKey } from './readRecords';

function checkValues(
  database: FakeDatabase,
  form: FormDefinition,
  change: ChangeRequest,
  storedValues: FieldValues | null,
): FieldValues {
  const writableFields = getWritableFields(form, database.forms);
  const values: FieldValues = {};
  for (const [field, value] of Object.entries(change.values)) {
    if (!writableFields.includes(field)) {
      throw new ConnectorError('unknown_field', `field "${field}" is not writable`, { field });
    }
    const control = findControlByField(form, field);
    if (control && isImageControl(control) && value && !database.uploadedIds.has(String(value))) {
      throw new ConnectorError('attachment_missing', `field "${field}" has no upload`, { field });
    }
    values[field] = typeof value === 'number' ? String(value) : value;
  }
  const [issue] = validateChange(form, storedValues, values);
  if (!issue) return values;
  const { code, message, field } = describeProblem(issue.field, issue.problem);
  throw new ConnectorError(code, message, { field });
}

/** An absent key gets the next integer, as an auto-increment column gives it. */
function createKeyValues(database: FakeDatabase, form: FormDefinition): FieldValues {
  const highestKey = database
    .getRows(form.table)
    .reduce((highest, row) => Math.max(highest, Number(row.values[form.keyField]) || 0), 0);
  return { [form.keyField]: String(highestKey + 1) };
}

function findChildRows(database: FakeDatabase, subForm: SubForm, parent: FakeRow): FakeRow[] {
  return database.findRows(database.getForm(subForm.formId).table, {
    [subForm.childField]: parent.values[subForm.parentField] ?? null,
  });
}

function hasUnseenChild(
  database: FakeDatabase,
  form: FormDefinition,
  row: FakeRow,
  { baseChildVersions = {} }: ChangeRequest,
): boolean {
  return form.subForms.some((subForm) => {
    const seenVersions = baseChildVersions[subForm.id];
    const children = seenVersions ? findChildRows(database, subForm, row) : [];
    return children.some((child) => !seenVersions?.includes(child.rowVersion));
  });
}

function deleteWithChildren(database: FakeDatabase, form: FormDefinition, row: FakeRow): void {
  database.deleteRow(form.table, row);
  for (const subForm of form.subForms) {
    for (const child of findChildRows(database, subForm, row)) {
      deleteWithChildren(database, database.getForm(subForm.formId), child);
    }
  }
}

/** Applies one change as the connector does. Returns null for a delete. */
export function applyChange(
  database: FakeDatabase,
  change: ChangeRequest,
  stamp: { updatedAt: string; updatedBy: string },
): FormRecord | null {
  const form = database.getForm(change.formId);
  if (form.readOnly) throw new ConnectorError('read_only', `form "${form.id}" is read-only`);
  const stampValues: FieldValues = {};
  if (form.updatedAtField) stampValues[form.updatedAtField] = stamp.updatedAt;
  if (form.updatedByField) stampValues[form.updatedByField] = stamp.updatedBy;

  if (change.op === 'insert') {
    const values = {
      ...createKeyValues(database, form),
      ...checkValues(database, form, change, null),
      ...stampValues,
    };
    if (findRowByKey(database, form, getRowKey(form, values))) {
      throw new ConnectorError('duplicate_value', 'the key exists', { field: form.keyField });
    }
    return createRecord(database, form, database.insertRow(form.table, values, stamp));
  }

  if (typeof change.key !== 'string' || !change.baseRowVersion) {
    throw new ConnectorError('malformed_request', `${change.op} needs key and baseRowVersion`);
  }
  const row = findRowByKey(database, form, change.key);
  if (!row && change.op === 'delete') return null;
  if (row?.rowVersion !== change.baseRowVersion || hasUnseenChild(database, form, row, change)) {
    throw new ConnectorError('conflict', 'baseRowVersion differs from the stored rowVersion', {
      serverRecord: row ? createRecord(database, form, row) : null,
    });
  }
  if (change.op === 'delete') {
    deleteWithChildren(database, form, row);
    return null;
  }
  const values = checkValues(database, form, change, row.values);
  database.updateRow(row, { ...values, ...stampValues }, stamp);
  return createRecord(database, form, row);
}
