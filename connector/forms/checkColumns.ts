import type { DesignIssue } from '@rowpad/protocol/design/DesignIssue';
import type { DataType, Lookup } from '@rowpad/protocol/form';

import type { ColumnSchema, TableSchema } from '../sources/Source';
import { getDeclaredDataType, resolveDataType } from './completeForm';
import type { ControlDesign, StoredDesign } from './formDesign';
import {
  describeUnknownColumn,
  describeUnknownTable,
  findColumn,
  type TablesByName,
} from './SourceSchema';

const NON_BLOB_TYPES: DataType[] = ['string', 'int', 'decimal', 'date', 'datetime', 'bool'];
const NUMBER_STORING_TYPES: DataType[] = ['int', 'decimal', 'string'];

/** By declared type: the column types that replace it without changing what the design means. */
const REPLACING_DATA_TYPES: Partial<Record<DataType, DataType[]>> = {
  string: NON_BLOB_TYPES,
  decimal: ['int'],
  date: ['datetime'],
  datetime: ['date'],
};

/** Checks that `name`, if given, is a column of `table` with one of `dataTypes`. */
export function checkColumn(
  table: TableSchema,
  path: string,
  name: string | undefined,
  dataTypes: DataType[] = NON_BLOB_TYPES,
): DesignIssue[] {
  if (name === undefined) return [];
  const column = findColumn(table, name);
  if (!column) return [{ path, message: describeUnknownColumn(name, table) }];
  if (dataTypes.includes(column.dataType)) return [];
  const message = `column "${name}" has type ${column.dataType}, expected ${dataTypes.join(', ')}`;
  return [{ path, message }];
}

function getAcceptedColumnTypes({ type }: ControlDesign): DataType[] {
  if (type === 'image' || type === 'signature') return ['blob'];
  if (type === 'checkbox') return ['bool', 'int', 'decimal', 'string'];
  if (type === 'location') return ['string'];
  return type === 'formula' ? NUMBER_STORING_TYPES : NON_BLOB_TYPES;
}

function checkDataType(control: ControlDesign, column: ColumnSchema): DesignIssue[] {
  const declaredType = getDeclaredDataType(control);
  const dataType = resolveDataType(control, column);
  if (!declaredType || declaredType === dataType) return [];
  if (REPLACING_DATA_TYPES[declaredType]?.includes(dataType)) return [];
  const message = `dataType ${declaredType} does not fit column "${column.name}" of type ${dataType}`;
  return [{ path: 'dataType', message }];
}

/** A text column has no spelling of true and false of its own, and a guess would mix spellings. */
function checkCheckboxOptions(
  { type, options }: ControlDesign,
  column: ColumnSchema,
): DesignIssue[] {
  if (type !== 'checkbox' || column.dataType !== 'string') return [];
  if (options?.length === 2 && options[0] !== options[1]) return [];
  const message = `a checkbox on text column "${column.name}" needs options, the stored texts of ticked and unticked, such as ["Y", "N"]`;
  return [{ path: 'options', message }];
}

function checkField(control: ControlDesign, table: TableSchema): DesignIssue[] {
  const issues = checkColumn(table, 'field', control.field, getAcceptedColumnTypes(control));
  const column = findColumn(table, control.field);
  const hasOwnType = !['button', 'page', 'location'].includes(control.type);
  if (!column || issues.length > 0 || !hasOwnType) return issues;
  return [...checkDataType(control, column), ...checkCheckboxOptions(control, column)];
}

function checkCopiedField(table: TableSchema, path: string, field: string): DesignIssue[] {
  return findColumn(table, field)?.isGenerated
    ? [{ path, message: `column "${field}" is generated and cannot be written` }]
    : checkColumn(table, path, field);
}

function checkLookup(lookup: Lookup, table: TableSchema, tables: TablesByName): DesignIssue[] {
  const lookupTable = tables.get(lookup.table);
  if (!lookupTable) {
    return [{ path: 'lookup.table', message: describeUnknownTable(lookup.table, tables) }];
  }
  return [
    ...checkColumn(lookupTable, 'lookup.valueField', lookup.valueField),
    ...checkColumn(lookupTable, 'lookup.textField', lookup.textField),
    ...(lookup.extraTextFields ?? []).flatMap((field, fieldIndex) =>
      checkColumn(lookupTable, `lookup.extraTextFields[${fieldIndex}]`, field),
    ),
    ...Object.entries(lookup.copyFields ?? {}).flatMap(([field, lookupField]) => [
      ...checkCopiedField(table, `lookup.copyFields.${field}`, field),
      ...checkColumn(lookupTable, `lookup.copyFields.${field}`, lookupField),
    ]),
  ];
}

function checkControlColumns(control: ControlDesign, table: TableSchema, tables: TablesByName) {
  return [
    ...checkField(control, table),
    ...checkColumn(table, 'latitudeField', control.latitudeField, ['decimal', 'string']),
    ...checkColumn(table, 'longitudeField', control.longitudeField, ['decimal', 'string']),
    ...(control.lookup ? checkLookup(control.lookup, table, tables) : []),
  ];
}

/** Checks the columns that a design's list, stamps and controls name. */
export function checkColumns(
  design: StoredDesign,
  table: TableSchema,
  tables: TablesByName,
): DesignIssue[] {
  const stampTypes: DataType[] = ['datetime', 'date', 'string', 'int'];
  return [
    ...checkColumn(table, 'updatedAtField', design.updatedAtField, stampTypes),
    ...checkColumn(table, 'updatedByField', design.updatedByField, ['string']),
    ...design.listColumns.flatMap((field, fieldIndex) =>
      checkColumn(table, `listColumns[${fieldIndex}]`, field, [...NON_BLOB_TYPES, 'blob']),
    ),
    ...design.controls.flatMap((control, controlIndex) =>
      checkControlColumns(control, table, tables).map(({ path, message }) => ({
        path: `controls[${controlIndex}].${path}`,
        message: `control "${control.id}": ${message}`,
      })),
    ),
  ];
}
