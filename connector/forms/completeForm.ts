import type { Control, DataType, FormDefinition } from '@rowpad/protocol/form';

import type { ColumnSchema, TableSchema } from '../sources/Source';
import type { ControlDesign, StoredDesign } from './formDesign';
import { findColumn, type TablesByName } from './SourceSchema';

/** By column type: the other types that a control may enforce on it. */
const NARROWER_DATA_TYPES: Partial<Record<DataType, DataType[]>> = {
  string: ['int', 'decimal', 'date', 'datetime', 'bool'],
  decimal: ['int', 'bool'],
  int: ['bool'],
  datetime: ['date'],
};

const DATA_TYPES_BY_CONTROL_TYPE: Partial<Record<Control['type'], DataType>> = {
  checkbox: 'bool',
  image: 'blob',
  signature: 'blob',
};

/** The type that the design states, by `dataType` or by the kind of control. */
export function getDeclaredDataType(control: ControlDesign): DataType | undefined {
  return DATA_TYPES_BY_CONTROL_TYPE[control.type] ?? control.dataType;
}

export function resolveDataType(control: ControlDesign, column: ColumnSchema): DataType {
  const declaredType = control.type === 'location' ? undefined : getDeclaredDataType(control);
  // An instant falls on different dates in different zones, so it is never narrowed.
  if (column.hasOffset) return column.dataType;
  const isNarrower = declaredType && NARROWER_DATA_TYPES[column.dataType]?.includes(declaredType);
  return isNarrower ? declaredType : column.dataType;
}

function getStricterLimit(...limits: (number | undefined)[]): number | undefined {
  const definedLimits = limits.filter((limit) => limit !== undefined);
  return definedLimits.length > 0 ? Math.min(...definedLimits) : undefined;
}

function resolveOptions({ type, options, lookup }: ControlDesign, column: ColumnSchema) {
  if (type === 'checkbox') return column.dataType === 'string' ? options : undefined;
  const isChoice = type === 'radio' || (type === 'combo' && !lookup);
  return options ?? (isChoice ? column.options : undefined);
}

function resolveDefaultValue(control: ControlDesign, column: ColumnSchema, dataType: DataType) {
  const { type, defaultValue, readOnly } = control;
  // Otherwise a new record would show an unticked checkbox, and the source would store true.
  if (type === 'checkbox' && column.isTrueByDefault && !readOnly) return defaultValue ?? true;
  // "today" becomes "now" where a design's `date` turns out to be an instant.
  const isToday = typeof defaultValue === 'object' && defaultValue.from === 'today';
  return isToday && dataType === 'datetime' ? { from: 'now' as const } : defaultValue;
}

function completeControl(control: ControlDesign, table: TableSchema | undefined): Control {
  const column = findColumn(table, control.field ?? control.latitudeField);
  if (!column || control.type === 'button' || control.type === 'page') {
    const fallbackType = control.type === 'formula' ? 'decimal' : 'string';
    return { ...control, dataType: getDeclaredDataType(control) ?? fallbackType };
  }
  const dataType = resolveDataType(control, column);
  const longitudeScale = findColumn(table, control.longitudeField)?.scale;
  return {
    ...control,
    dataType,
    maxLength: getStricterLimit(control.maxLength, column.maxLength),
    scale: getStricterLimit(control.scale, column.scale, longitudeScale),
    hasOffset: column.hasOffset ?? control.hasOffset,
    readOnly: column.isGenerated || control.readOnly,
    options: resolveOptions(control, column),
    defaultValue: resolveDefaultValue(control, column, dataType),
  };
}

/** Adds the rules that the columns impose. A design can tighten them and never loosen them. */
export function completeForm(design: StoredDesign, tables: TablesByName): FormDefinition {
  const table = tables.get(design.table);
  const stampFields = [design.updatedAtField, design.updatedByField];
  const controls = design.controls.map((control) => {
    const isStamp = control.field !== undefined && stampFields.includes(control.field);
    return completeControl(isStamp ? { ...control, readOnly: true } : control, table);
  });
  const { primaryKey = [] } = table ?? {};
  const isPartOfCompositeKey = primaryKey.length > 1 && primaryKey.includes(design.keyField);
  return {
    ...design,
    keyFields: design.keyFields ?? (isPartOfCompositeKey ? primaryKey : undefined),
    readOnly: table?.isReadOnly || design.readOnly,
    controls,
  };
}
