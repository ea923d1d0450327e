import type { Control, Lookup } from '@rowpad/protocol/form';

import type { ColumnSchema, TableSchema } from '../../sources/Source';
import type { ControlDesign } from '../formDesign';
import { findColumn, type TablesByName } from '../SourceSchema';
import { findCoordinateColumns, type CoordinateColumns } from './columnRoles';
import { chooseLookupText, isCode, isLongText } from './displayColumns';
import { createLabel, createLookupLabel, getPhrase } from './names';

const MAX_RADIO_OPTION_COUNT = 4;
const MAX_SINGLE_LINE_LENGTH = 500;

// Each pattern is matched against a column's phrase: its lower-case words, joined by spaces.
const SIGNATURE_PATTERN =
  /\b(signature|signed|sign|sig|unterschrift|firma)\b|подпись|署名|签名|서명/;
const POSITION_PATTERN = /\b(gps|coordinates|geolocation|geo location|lat ?(lng|lon|long))$/;
const KEYBOARD_PATTERNS: [Control['keyboard'], RegExp][] = [
  ['email', /\be ?mail\b/],
  ['phone', /\b(phone|telephone|tel|mobile|fax)\b/],
  ['url', /\b(url|website|homepage|link)$/],
];

interface ControlContext {
  table: TableSchema;
  tables: TablesByName;
  keyFields: string[];
}

function isRequired(column: ColumnSchema, { keyFields }: ControlContext): boolean {
  const needsValue = !column.isNullable || keyFields.includes(column.name);
  return needsValue && !column.hasDefault && !column.isGenerated;
}

function createLookup(column: ColumnSchema, { table, tables }: ControlContext): Lookup | undefined {
  const foreignKey = table.foreignKeys.find(
    ({ columns }) => columns.length === 1 && columns[0] === column.name,
  );
  const lookupTable = foreignKey && tables.get(foreignKey.referencedTable);
  const valueField = findColumn(lookupTable, foreignKey?.referencedColumns[0])?.name;
  if (!lookupTable || valueField === undefined) return undefined;
  return { table: lookupTable.name, valueField, ...chooseLookupText(lookupTable, valueField) };
}

function getTextProperties(column: ColumnSchema): Partial<ControlDesign> {
  const phrase = getPhrase(column);
  if (POSITION_PATTERN.test(phrase)) return { type: 'location' };
  const keyboard = KEYBOARD_PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0];
  if (keyboard) return { keyboard };
  if (isCode(column)) return column.isGenerated ? {} : { scannable: true };
  const isLong = isLongText(column) || (column.maxLength ?? 0) > MAX_SINGLE_LINE_LENGTH;
  return isLong ? { multiline: true } : {};
}

/** The properties in which a column's control differs from a plain text control. */
function getKindProperties(column: ColumnSchema, context: ControlContext): Partial<ControlDesign> {
  const { dataType, options } = column;
  if (dataType === 'blob') {
    return { type: SIGNATURE_PATTERN.test(getPhrase(column)) ? 'signature' : 'image' };
  }
  if (dataType === 'bool') {
    // A checkbox that is left alone must still give a NOT NULL column its value.
    const defaultValue = isRequired(column, context) ? false : undefined;
    return { type: 'checkbox', required: false, defaultValue };
  }
  const lookup = createLookup(column, context);
  if (lookup) return { type: 'combo', label: createLookupLabel(column.name), lookup };
  if (options)
    return { type: options.length > MAX_RADIO_OPTION_COUNT ? 'combo' : 'radio', options };
  return dataType === 'string' ? getTextProperties(column) : {};
}

function generateControl(column: ColumnSchema, context: ControlContext): ControlDesign {
  const { name, dataType, maxLength, scale, hasOffset } = column;
  return {
    id: name,
    type: 'text',
    field: name,
    label: createLabel(name),
    required: isRequired(column, context),
    readOnly: column.isGenerated || undefined,
    dataType,
    maxLength,
    scale,
    hasOffset,
    pageIndex: 0,
    ...getKindProperties(column, context),
  };
}

function generateLocationControl(pair: CoordinateColumns, context: ControlContext): ControlDesign {
  const { latitude, longitude, sharedPhrase } = pair;
  // `latitude_deg` names a unit after the coordinate; `site_latitude` names a subject before it.
  const hasSubject = sharedPhrase !== '' && getPhrase(latitude).startsWith(`${sharedPhrase} `);
  const subject = hasSubject ? sharedPhrase.replace(/ ?\blocation$/, '') : '';
  return {
    id: latitude.name,
    type: 'location',
    label: createLabel(`${subject.replaceAll(' ', '_')}_location`),
    required: isRequired(latitude, context) || isRequired(longitude, context),
    dataType: 'decimal',
    latitudeField: latitude.name,
    longitudeField: longitude.name,
    pageIndex: 0,
  };
}

/** One control for each of `columns`, in order, with a latitude and a longitude sharing one. */
export function generateControls(
  columns: ColumnSchema[],
  context: ControlContext,
): ControlDesign[] {
  const pairs = findCoordinateColumns(columns.filter(({ isGenerated }) => !isGenerated));
  return columns.flatMap((column) => {
    if (pairs.some(({ longitude }) => longitude === column)) return [];
    const pair = pairs.find(({ latitude }) => latitude === column);
    return pair ? generateLocationControl(pair, context) : generateControl(column, context);
  });
}
