import { FileContentError } from '../files/fileErrors';
import { type CellRange, parseRange } from './cellRange';
import type { CellContext } from './cellValue';
import { readNumberStyles } from './numberFormats';
import { parseSheet, type SheetContent } from './parseSheet';
import { readSharedStrings } from './readSharedStrings';
import { getPart, type Parts, readRelationships, type Relationship } from './workbookParts';
import { getLocalName, isTrueAttribute, listElements, type XmlElement } from './xml';
import { decodeCellText } from './xmlText';

/** A range that was made a table with Excel's "Format as Table". */
export interface TableObject {
  name: string;
  path: string;
  /** Includes the header and totals rows. */
  range: CellRange;
  headerRowCount: number;
  totalsRowCount: number;
  /** `formula` is that of a calculated column, as it stands in the first data row. */
  columns: { name: string; formula?: string }[];
}

export interface Sheet extends SheetContent {
  name: string;
  path: string;
  tableObjects: TableObject[];
}

export interface Workbook extends CellContext {
  path: string;
  relationships: Relationship[];
  sheets: Sheet[];
  definedNames: { name: string; formula: string }[];
}

async function readTableObject(parts: Parts, path: string): Promise<TableObject> {
  const elements = await listElements(getPart(parts, path));
  const columns: TableObject['columns'] = [];
  for (const { name, attributes, text } of elements) {
    const column = columns.at(-1);
    if (name === 'tableColumn') columns.push({ name: decodeCellText(attributes.name ?? '') });
    if (name === 'calculatedColumnFormula' && column) column.formula = text;
  }
  const attributes = elements[0]?.attributes ?? {};
  return {
    name: attributes.displayName ?? '',
    path,
    range: parseRange(attributes.ref ?? 'A1'),
    headerRowCount: Number(attributes.headerRowCount ?? 1),
    totalsRowCount: Number(attributes.totalsRowCount ?? 0),
    columns,
  };
}

export async function readTableObjects(parts: Parts, sheetPath: string): Promise<TableObject[]> {
  const tableObjects: TableObject[] = [];
  for (const relationship of await readRelationships(parts, sheetPath)) {
    if (relationship.type === 'table') {
      tableObjects.push(await readTableObject(parts, relationship.path));
    }
  }
  return tableObjects;
}

async function readSheet(parts: Parts, name: string, path: string, context: CellContext) {
  const tableObjects = await readTableObjects(parts, path);
  return { name, path, tableObjects, ...(await parseSheet(getPart(parts, path), context)) };
}

function getRelationshipId({ attributes }: XmlElement): string | undefined {
  return Object.entries(attributes).find(([name]) => getLocalName(name) === 'id')?.[1];
}

export async function readWorkbook(parts: Parts): Promise<Workbook> {
  const packageRelationships = await readRelationships(parts, '');
  const path = packageRelationships.find(({ type }) => type === 'officeDocument')?.path;
  if (!path?.endsWith('.xml')) throw new FileContentError('it is not an .xlsx workbook');
  const relationships = await readRelationships(parts, path);
  const findPart = (partType: string) =>
    parts[relationships.find(({ type }) => type === partType)?.path ?? ''];
  const elements = await listElements(getPart(parts, path));
  const context: CellContext = {
    sharedStrings: await readSharedStrings(findPart('sharedStrings')),
    numberStyles: await readNumberStyles(findPart('styles')),
    isDate1904: elements.some(({ attributes }) => isTrueAttribute(attributes.date1904)),
  };
  const sheets: Sheet[] = [];
  for (const element of elements.filter(({ parentName }) => parentName === 'sheets')) {
    const relationship = relationships.find(({ id }) => id === getRelationshipId(element));
    if (relationship?.type !== 'worksheet') continue;
    const name = decodeCellText(element.attributes.name ?? '');
    sheets.push(await readSheet(parts, name, relationship.path, context));
  }
  const definedNames = elements
    .filter(({ name }) => name === 'definedName')
    .map(({ attributes, text }) => ({ name: attributes.name ?? '', formula: text }));
  return { ...context, path, relationships, sheets, definedNames };
}
