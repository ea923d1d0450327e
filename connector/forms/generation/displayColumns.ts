import type { Lookup } from '@rowpad/protocol/form';

import type { ColumnSchema, TableSchema } from '../../sources/Source';
import { getPhrase } from './names';

const MIN_LIST_COLUMN_COUNT = 3;
const MAX_LIST_COLUMN_COUNT = 4;

// Each pattern is matched against a column's phrase: its lower-case words, joined by spaces.
const FIRST_NAME_PATTERN = /^((first|given) ?name|forename|vorname|prénom|имя|名)$/;
const LAST_NAME_PATTERN = /^((last|family|sur) ?name|nachname|фамилия|姓)$/;
const EXACT_NAME_PATTERN = /^((full|display) )?name$/;
const NAME_PATTERN =
  /name$|\b(title|subject|label|company|nom|nombre|titel|bezeichnung)$|название|наименование|[名称稱명]|이름/;
const CODE_PATTERN =
  /\b(code|sku|barcode|serial|tag|number|no|nr|ref|reference|isbn|ean|upc|vin)$|номер|код|артикул|番号|编号|コード|번호|코드/;
const CONTACT_DETAIL_PATTERN = /\b(postal|post|zip|phone|telephone|mobile|fax|address)\b/;
const SECRET_PATTERN = /\b(password|passwd|pwd|hash|salt|token|secret|pin|ssn|guid|uuid)\b/;
const SUMMARY_PATTERN = /\b(status|result|total|amount|quantity|qty|price|city|category|type)$/;
const SECONDARY_DATE_PATTERN = /\b(birth|created)\b/;
const LONG_TEXT_PATTERN =
  /\b(notes?|comments?|remarks?|description|details|memo|body|message|instructions)$|備考|备注|비고|примечани|комментари/;

type ColumnTest = (column: ColumnSchema) => boolean;

function createTextTest(pattern: RegExp): ColumnTest {
  return (column) => column.dataType === 'string' && pattern.test(getPhrase(column));
}

const isContactDetail = createTextTest(CONTACT_DETAIL_PATTERN);
const isName = createTextTest(NAME_PATTERN);
const isDescription = createTextTest(/\bdescription$/);
export const isLongText = createTextTest(LONG_TEXT_PATTERN);

export function isCode(column: ColumnSchema): boolean {
  return createTextTest(CODE_PATTERN)(column) && !isContactDetail(column);
}

function isShortText(column: ColumnSchema): boolean {
  return column.dataType === 'string' && !isLongText(column) && !isContactDetail(column);
}

function isDate({ dataType }: ColumnSchema): boolean {
  return dataType === 'date' || dataType === 'datetime';
}

function getDisplayableColumns(table: TableSchema): ColumnSchema[] {
  return table.columns.filter(
    (column) => column.dataType !== 'blob' && !SECRET_PATTERN.test(getPhrase(column)),
  );
}

function createReferenceTest(table: TableSchema): ColumnTest {
  return ({ name }) => table.foreignKeys.some(({ columns }) => columns.includes(name));
}

/** What a person calls a row: a first and a last name, a name or title, or else a code. */
function findTitleColumns(table: TableSchema): ColumnSchema[] {
  const isReference = createReferenceTest(table);
  const columns = getDisplayableColumns(table).filter((column) => !isReference(column));
  const firstName = columns.find(createTextTest(FIRST_NAME_PATTERN));
  const lastName = columns.find(createTextTest(LAST_NAME_PATTERN));
  if (firstName && lastName) return [firstName, lastName];
  const tests = [createTextTest(EXACT_NAME_PATTERN), isName, isCode, isDescription];
  return tests.flatMap((test) => columns.filter(test)).slice(0, 1);
}

/** The columns that a lookup shows. A row without a title is shown by its key and date. */
export function chooseLookupText(
  table: TableSchema,
  valueField: string,
): Pick<Lookup, 'textField' | 'extraTextFields'> {
  const isReference = createReferenceTest(table);
  const otherColumns = getDisplayableColumns(table).filter(
    (column) => column.name !== valueField && !isReference(column),
  );
  const date = otherColumns.find(isDate);
  const fallbackFields = date ? [valueField, date.name] : [otherColumns.find(isShortText)?.name];
  const titleFields = findTitleColumns(table).map(({ name }) => name);
  const [textField = valueField, extraField] = titleFields.length ? titleFields : fallbackFields;
  return { textField, extraTextFields: extraField === undefined ? undefined : [extraField] };
}

/** The three or four columns that a person recognises a row by. The first is the row's title. */
export function chooseListColumns(
  table: TableSchema,
  { keyFields, excludedFields }: { keyFields: string[]; excludedFields: (string | undefined)[] },
): string[] {
  const columns = getDisplayableColumns(table).filter(({ name }) => !excludedFields.includes(name));
  const isReference = createReferenceTest(table);
  const isKey: ColumnTest = ({ name }) => keyFields.includes(name);
  const isLeading: ColumnTest = (column) => columns.indexOf(column) < MIN_LIST_COLUMN_COUNT;
  const select = (test: ColumnTest, count = Infinity) => columns.filter(test).slice(0, count);

  const titleColumns = findTitleColumns(table).filter((column) => columns.includes(column));
  // A dated row without a title, such as an invoice, goes by its number.
  const isKnownByKey = titleColumns.length === 0 && columns.some(isDate);
  const preferredColumns = [
    ...titleColumns,
    ...select((column) => isKey(column) && (isKnownByKey || column.dataType === 'string')),
    ...select(isCode, 2),
    ...select(isName, titleColumns.length + 1),
    ...select((column) => isReference(column) && (!column.isNullable || isLeading(column)), 1),
    ...select((column) => isDate(column) && !SECONDARY_DATE_PATTERN.test(getPhrase(column)), 1),
    ...select((column) => !column.isNullable && SUMMARY_PATTERN.test(getPhrase(column))),
    ...select((column) => SUMMARY_PATTERN.test(getPhrase(column))),
  ];
  const otherColumns = [
    ...select(isReference),
    ...select(isShortText),
    ...select((column) => !isKey(column) && !isLongText(column)),
    ...columns,
  ];
  const preferredCount = Math.min(new Set(preferredColumns).size, MAX_LIST_COLUMN_COUNT);
  return [...new Set([...preferredColumns, ...otherColumns])]
    .slice(0, Math.max(preferredCount, MIN_LIST_COLUMN_COUNT))
    .map(({ name }) => name);
}
