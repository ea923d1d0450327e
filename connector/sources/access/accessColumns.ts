import type { DataType } from '@rowpad/protocol/form';
import type { FieldValue } from '@rowpad/protocol/record';
import { parseNumberText } from '@rowpad/protocol/values/number';
import type { Column, ColumnType, Value } from 'mdb-reader';

import type { ColumnSchema } from '../Source';
import { computeDigest } from '../sql/computeDigest';

const CURRENCY_SCALE = 4;
const CALCULATED_TEXT_SIZE = 509;
const CALCULATED_VALUE_SIZE = 39;
/** Digits that always identify a single-precision number. */
const MAX_FLOAT_PRECISION = 9;

const DATA_TYPES: Record<ColumnType, DataType> = {
  boolean: 'bool',
  byte: 'int',
  integer: 'int',
  long: 'int',
  bigint: 'int',
  currency: 'decimal',
  float: 'decimal',
  double: 'decimal',
  numeric: 'decimal',
  datetime: 'datetime',
  datetimextended: 'datetime',
  text: 'string',
  memo: 'string',
  repid: 'string',
  binary: 'blob',
  ole: 'blob',
  complex: 'blob',
};

/** The sizes that Access gives a calculated field: long text, short text, and all other types. */
function isCalculatedColumn({ type, size, fixedLength }: Column): boolean {
  if (type === 'text') return size === 0 || size === CALCULATED_TEXT_SIZE;
  return size === CALCULATED_VALUE_SIZE && !fixedLength && type !== 'binary';
}

/** The reader returns wrong values for calculated fields, and fails on multi-value fields. */
export function isReadableColumn(column: Column): boolean {
  return column.type !== 'complex' && !isCalculatedColumn(column);
}

export function createColumnSchema(column: Column): ColumnSchema {
  const dataType = DATA_TYPES[column.type];
  const isGenerated = column.autoLong || column.autoUUID;
  const scale = column.type === 'currency' ? CURRENCY_SCALE : column.scale;
  return {
    name: column.name,
    dataType,
    isNullable: column.nullable && !isGenerated,
    hasDefault: isGenerated,
    isGenerated,
    ...(scale !== undefined && { scale }),
    ...(dataType === 'datetime' && { hasOffset: false }),
  };
}

/** The shortest decimal that reads back as the same float: 0.1, not 0.10000000149011612. */
function shortenFloat(value: number): number {
  for (let precision = 1; precision < MAX_FLOAT_PRECISION; precision += 1) {
    const shortValue = Number(value.toPrecision(precision));
    if (Math.fround(shortValue) === value) return shortValue;
  }
  return Number(value.toPrecision(MAX_FLOAT_PRECISION));
}

export function convertValue(value: Value, type: ColumnType): FieldValue {
  if (value === null || typeof value === 'boolean') return value;
  if (typeof value === 'bigint') return String(value);
  if (typeof value === 'number') {
    const text = String(type === 'float' ? shortenFloat(value) : value);
    return text.includes('e') ? (parseNumberText(text) ?? text) : text;
  }
  if (typeof value === 'string') {
    if (type !== 'datetimextended') return value;
    return value.replace(/^(\d+)\.(\d+)\.(\d+) /, '$1-$2-$3T').replace(/\.?0*$/, '');
  }
  // The reader returns the stored wall-clock time as if it were UTC.
  if (value instanceof Date) return value.toISOString().replace(/(?:\.000)?Z$/, '');
  return value instanceof Uint8Array ? computeDigest(value) : null;
}
