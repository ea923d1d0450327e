import type { FieldValue, FieldValues, FormRecord } from '@rowpad/protocol/record';
import { normalizeValue } from '@rowpad/protocol/values/normalizeValue';
import {
  convertInstantToValue,
  formatDatetime,
  isCanonicalDate,
  parseDatetime,
} from '@rowpad/protocol/values/temporal';

import type { ColumnSchema } from '../sources/Source';

/** Who last wrote a row, and when. */
export type Stamp = Pick<FormRecord, 'updatedAt' | 'updatedBy'>;

/** A stamp that has no column here is kept in the connector's own state. */
export interface StampColumns {
  updatedAt?: ColumnSchema;
  updatedBy?: ColumnSchema;
}

/** Unix times above this are in milliseconds: as seconds they would be after the year 5000. */
const MAX_UNIX_SECONDS = 1e11;

function isNumericColumn({ dataType }: ColumnSchema): boolean {
  return dataType === 'int' || dataType === 'decimal';
}

/** The most exact spelling of `instant` that `column` holds, or undefined if it holds none. */
function formatUpdatedAt(instant: Date, column: ColumnSchema): string | undefined {
  if (isNumericColumn(column)) return String(Math.floor(instant.getTime() / 1000));
  if (column.dataType === 'blob') return undefined;
  return [
    convertInstantToValue(instant, { dataType: 'datetime', hasOffset: column.hasOffset ?? true }),
    convertInstantToValue(instant, { dataType: 'datetime', hasOffset: false }),
    convertInstantToValue(instant, { dataType: 'date' }),
  ].find((text) => 'value' in normalizeValue(text, column));
}

function parseUpdatedAt(value: FieldValue | undefined, column: ColumnSchema): string | null {
  if (typeof value !== 'string') return null;
  if (column.dataType === 'datetime' || isCanonicalDate(value)) return value;
  if (isNumericColumn(column)) {
    const unixTime = Number(value);
    const instant = new Date(unixTime > MAX_UNIX_SECONDS ? unixTime : unixTime * 1000);
    return instant.getTime() > 0 ? instant.toISOString() : null;
  }
  const parts = parseDatetime(value);
  return parts ? formatDatetime(parts) : null;
}

/** Drops a column whose type cannot hold its stamp, such as a numeric user id. */
export function selectStampColumns({ updatedAt, updatedBy }: StampColumns): StampColumns {
  return {
    updatedAt: updatedAt && formatUpdatedAt(new Date(0), updatedAt) ? updatedAt : undefined,
    updatedBy: updatedBy?.dataType === 'string' ? updatedBy : undefined,
  };
}

/** The values that a write adds. A user name that is longer than its column is shortened. */
export function createStampValues(columns: StampColumns, instant: Date, user: string): FieldValues {
  const { updatedAt, updatedBy } = columns;
  const values: FieldValues = {};
  if (updatedAt && !updatedAt.isGenerated) {
    values[updatedAt.name] = formatUpdatedAt(instant, updatedAt) ?? null;
  }
  if (updatedBy && !updatedBy.isGenerated) {
    values[updatedBy.name] = [...user].slice(0, updatedBy.maxLength).join('');
  }
  return values;
}

/** Reads each part of a row's stamp from its column, or else from `journalStamp`. */
export function getStamp(columns: StampColumns, values: FieldValues, journalStamp?: Stamp): Stamp {
  const { updatedAt, updatedBy } = columns;
  const time = updatedAt
    ? parseUpdatedAt(values[updatedAt.name], updatedAt)
    : journalStamp?.updatedAt;
  const user = updatedBy ? values[updatedBy.name] : journalStamp?.updatedBy;
  return { updatedAt: time ?? null, updatedBy: typeof user === 'string' ? user : null };
}
