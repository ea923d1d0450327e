import type { ColumnSchema, TableSchema } from '../../sources/Source';
import { getPhrase } from './names';

// Each pattern is matched against a column's phrase: its lower-case words, joined by spaces.
const UPDATED_AT_PATTERN =
  /^((last )?(updated|modified|changed|edited) ?(at|on|date|time|datetime)|(date|last) ?(updated?|modified|changed))$/;
const UPDATED_BY_PATTERN = /^(last )?(updated|modified|changed|edited) ?by$/;
const LATITUDE_PATTERN = /\b(latitude|lat)\b/;
const LONGITUDE_WORD_PATTERN = /\b(longitude|long|lon|lng)\b/;

export interface CoordinateColumns {
  latitude: ColumnSchema;
  longitude: ColumnSchema;
  /** The words that the two names share, such as "site" in `site_lat` and `site_lng`. */
  sharedPhrase: string;
}

function findWritableColumn(table: TableSchema, pattern: RegExp, dataTypes: string[]) {
  return table.columns.find(
    (column) =>
      !column.isGenerated && dataTypes.includes(column.dataType) && pattern.test(getPhrase(column)),
  );
}

/** The columns that the connector stamps on every write. A key or a reference is never one. */
export function findStampFields(table: TableSchema, keyFields: string[]) {
  const excludedFields = [...keyFields, ...table.foreignKeys.flatMap(({ columns }) => columns)];
  const getName = (column: ColumnSchema | undefined) =>
    column && !excludedFields.includes(column.name) ? column.name : undefined;
  return {
    updatedAtField: getName(
      findWritableColumn(table, UPDATED_AT_PATTERN, ['datetime', 'date', 'string']),
    ),
    updatedByField: getName(findWritableColumn(table, UPDATED_BY_PATTERN, ['string'])),
  };
}

/** The phrase without the word that `pattern` matches, or undefined if it has no such word. */
function removeWord(column: ColumnSchema, pattern: RegExp): string | undefined {
  const phrase = getPhrase(column);
  return pattern.test(phrase) ? phrase.replace(pattern, '').trim() : undefined;
}

/** The pairs of decimal columns whose names differ only in latitude and longitude. */
export function findCoordinateColumns(columns: ColumnSchema[]): CoordinateColumns[] {
  const unpairedColumns = new Set(columns.filter(({ dataType }) => dataType === 'decimal'));
  return [...unpairedColumns].flatMap((latitude) => {
    const sharedPhrase = removeWord(latitude, LATITUDE_PATTERN);
    if (sharedPhrase === undefined) return [];
    const longitude = [...unpairedColumns].find(
      (column) => removeWord(column, LONGITUDE_WORD_PATTERN) === sharedPhrase,
    );
    if (!longitude) return [];
    unpairedColumns.delete(longitude);
    return [{ latitude, longitude, sharedPhrase }];
  });
}
