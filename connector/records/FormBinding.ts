import { randomUUID } from 'node:crypto';

import type { Control, FormDefinition } from '@rowpad/protocol/form';
import {
  findParentLinks,
  getControlFields,
  getKeyFields,
  getReadableFields,
  getWritableFields,
} from '@rowpad/protocol/formFields';
import type { FieldValue, FieldValues } from '@rowpad/protocol/record';

import { ApiError } from '../http/ApiError';
import type { ColumnSchema, RowSelection, TableSchema } from '../sources/Source';
import { convertToControlValue } from './convertValue';
import { bindLookups, type LookupBinding } from './lookups';
import { selectStampColumns, type StampColumns } from './stamps';

/** A label may repeat the field of an input, whose type then takes precedence. */
function indexControlsByField({ controls }: FormDefinition): Map<string, Control> {
  const controlsByField = new Map<string, Control>();
  for (const control of controls) {
    for (const field of getControlFields(control)) {
      if (control.type !== 'label' || !controlsByField.has(field)) {
        controlsByField.set(field, control);
      }
    }
  }
  return controlsByField;
}

/**
 * A form resolved against the source's schema: everything that a device can reach through it.
 * A column that the source no longer has is left out, so the rest of the form keeps working.
 */
export class FormBinding {
  readonly id = randomUUID();
  readonly form: FormDefinition;
  readonly table: TableSchema;
  readonly selection: RowSelection;
  /** `selection`, for rows that are only serialized. */
  readonly pageSelection: RowSelection;
  /** `selection` without values, for rows that are only compared. */
  readonly signatureSelection: RowSelection;
  readonly readableColumns: ReadonlyMap<string, ColumnSchema>;
  readonly writableFields: ReadonlySet<string>;
  /** The `childField` of each sub form whose child this form is. */
  readonly linkFields: ReadonlySet<string>;
  readonly searchColumns: string[];
  readonly stampColumns: StampColumns;
  readonly controlsByField: ReadonlyMap<string, Control>;
  readonly lookupsByControlId: ReadonlyMap<string, LookupBinding>;
  private readonly isStoredAsShown: boolean;

  constructor(
    form: FormDefinition,
    forms: readonly FormDefinition[],
    tablesByName: ReadonlyMap<string, TableSchema>,
  ) {
    const table = tablesByName.get(form.table);
    const keyColumns = getKeyFields(form);
    const columnsByName = new Map(table?.columns.map((column) => [column.name, column]));
    if (!table || !keyColumns.every((name) => columnsByName.has(name))) {
      const message = `the source lacks table "${form.table}" of form "${form.id}", or its key`;
      throw new ApiError('unknown_form', message);
    }
    const columns = getReadableFields(form, forms).flatMap((name) => columnsByName.get(name) ?? []);

    this.form = form;
    this.table = table;
    this.readableColumns = new Map(columns.map((column) => [column.name, column]));
    this.writableFields = new Set(getWritableFields(form, forms));
    this.linkFields = new Set(findParentLinks(form, forms).map((link) => link.childField));
    this.controlsByField = indexControlsByField(form);
    this.lookupsByControlId = bindLookups(form, table, tablesByName);
    this.searchColumns = form.listColumns.filter((field) => this.isShownAsText(field));
    this.stampColumns = selectStampColumns({
      updatedAt: columnsByName.get(form.updatedAtField ?? ''),
      updatedBy: columnsByName.get(form.updatedByField ?? ''),
    });

    const { updatedAt, updatedBy } = this.stampColumns;
    const selectedColumns = new Set([...columns, updatedAt, updatedBy]);
    this.selection = {
      table: table.name,
      keyColumns,
      columns: [...selectedColumns].flatMap((column) => column?.name ?? []),
      lookups: [...this.lookupsByControlId.values()].map(({ join }) => join),
    };
    const forwardedColumns = columns
      .filter((column) => column !== updatedAt && column !== updatedBy)
      .flatMap(({ name }) => (this.findConvertingControl(name) ? [] : name));
    this.pageSelection = { ...this.selection, forwardedColumns };
    this.signatureSelection = { ...this.selection, columns: [] };
    this.isStoredAsShown =
      this.selection.columns.length === columns.length &&
      columns.every(({ name }) => !this.findConvertingControl(name));
  }

  get isReadOnly(): boolean {
    return this.form.readOnly === true || this.table.isReadOnly;
  }

  /** The readable fields in `storedValues`, each in the type of its control. */
  getRecordValues(storedValues: FieldValues): FieldValues {
    if (this.isStoredAsShown) return storedValues;
    const values: FieldValues = {};
    for (const [field, storedValue] of Object.entries(storedValues)) {
      if (this.readableColumns.has(field)) values[field] = this.getRecordValue(field, storedValue);
    }
    return values;
  }

  getRecordValue(field: string, storedValue: FieldValue): FieldValue {
    const control = this.findConvertingControl(field);
    return control ? convertToControlValue(storedValue, control) : storedValue;
  }

  private findConvertingControl(field: string): Control | undefined {
    const control = this.controlsByField.get(field);
    return control?.dataType === this.readableColumns.get(field)?.dataType ? undefined : control;
  }

  private isShownAsText(field: string): boolean {
    const column = this.readableColumns.get(field);
    const dataTypes = [column?.dataType, this.controlsByField.get(field)?.dataType];
    return column !== undefined && !dataTypes.includes('blob') && !dataTypes.includes('bool');
  }
}
