import type { FormDefinition, Lookup } from '@rowpad/protocol/form';
import type { FieldValue, LookupOption } from '@rowpad/protocol/record';

import type { LookupJoin, RowSelection, SourceRow, TableSchema } from '../sources/Source';

export interface LookupBinding {
  /** Resolves the control's field to its text in a record. */
  join: LookupJoin;
  /** Reads the options. */
  selection: RowSelection;
  searchColumns: string[];
  copyFields: Lookup['copyFields'];
}

function bindLookup(field: string, lookup: Lookup): LookupBinding {
  const { table, valueField, copyFields } = lookup;
  const textColumns = [lookup.textField, ...(lookup.extraTextFields ?? [])];
  const join = { column: field, table, valueColumn: valueField, textColumns };
  // A search may span text columns ("Leonie Köhler"), so the table is then joined to itself.
  const isTextJoined = textColumns.length > 1;
  return {
    join,
    selection: {
      table,
      keyColumns: [valueField],
      columns: [...new Set([valueField, ...textColumns, ...Object.values(copyFields ?? {})])],
      lookups: isTextJoined ? [{ ...join, column: valueField }] : [],
      omitsRowVersion: true,
    },
    searchColumns: isTextJoined ? [valueField] : textColumns,
    copyFields,
  };
}

function hasColumns(table: TableSchema | undefined, names: string[]): boolean {
  return names.every((name) => table?.columns.some((column) => column.name === name));
}

/** By control id, each lookup of `form` whose tables and columns exist. */
export function bindLookups(
  form: FormDefinition,
  formTable: TableSchema,
  tablesByName: ReadonlyMap<string, TableSchema>,
): Map<string, LookupBinding> {
  const lookupsByControlId = new Map<string, LookupBinding>();
  for (const { id, field, lookup } of form.controls) {
    if (!field || !lookup || !hasColumns(formTable, [field])) continue;
    const binding = bindLookup(field, lookup);
    if (hasColumns(tablesByName.get(lookup.table), binding.selection.columns)) {
      lookupsByControlId.set(id, binding);
    }
  }
  return lookupsByControlId;
}

/** One option for each distinct value in `rows`. `convertValue` types a copied value for its field. */
export function createLookupOptions(
  { join, copyFields }: LookupBinding,
  rows: SourceRow[],
  convertValue: (field: string, storedValue: FieldValue) => FieldValue,
): LookupOption[] {
  const optionsByValue = new Map<string, LookupOption>();
  for (const { values } of rows) {
    const storedValue = values[join.valueColumn] ?? null;
    const value = String(convertValue(join.column, storedValue));
    if (storedValue === null || optionsByValue.has(value)) continue;
    const textParts = join.textColumns.map((column) => String(values[column] ?? ''));
    const option: LookupOption = { value, text: textParts.filter(Boolean).join(' ') || value };
    for (const [field, column] of Object.entries(copyFields ?? {})) {
      option.copiedValues ??= {};
      option.copiedValues[field] = convertValue(field, values[column] ?? null);
    }
    optionsByValue.set(value, option);
  }
  return [...optionsByValue.values()];
}
