import { strToU8, zipSync } from 'fflate';

const NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Indexes of the cell styles of a built workbook. */
export const STYLES = { date: 1, datetime: 2, money: 3, postalCode: 4, time: 5 };
const STYLES_XML = `<styleSheet ${NAMESPACE}>
  <numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
  <cellXfs>${[0, 14, 22, 4, 164, 21].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;

/** Text is a shared string. An object gives the attributes and the content of the `c` element. */
export type TestCell = string | number | boolean | null | { attributes?: string; xml: string };

export interface TestSheet {
  name?: string;
  /** From row 1. */
  rows?: TestCell[][];
  /** Replaces the generated worksheet part. */
  xml?: string;
  /** Elements after `sheetData`. */
  tailXml?: string;
  /** The content of a `table` element each, starting with its attributes. */
  tables?: string[];
}

export function createStyledCell(value: number, styleIndex: number): TestCell {
  return { attributes: `s="${styleIndex}"`, xml: `<v>${value}</v>` };
}

export function createFormulaCell(formula: string, result: number): TestCell {
  return { xml: `<f>${formula}</f><v>${result}</v>` };
}

export function createTableXml(name: string, range: string, columns: string[], attributes = '') {
  const columnsXml = columns.map((column) => `<tableColumn name="${column}"/>`).join('');
  return `displayName="${name}" ref="${range}" ${attributes}><autoFilter ref="${range}"/><tableColumns>${columnsXml}</tableColumns>`;
}

function formatCell(cell: TestCell, address: string, sharedStrings: string[]): string {
  if (cell === null) return '';
  if (typeof cell === 'object') return `<c r="${address}" ${cell.attributes ?? ''}>${cell.xml}</c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'boolean') return `<c r="${address}" t="b"><v>${Number(cell)}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const index = sharedStrings.push(`<si><t xml:space="preserve">${text}</t></si>`) - 1;
  return `<c r="${address}" t="s"><v>${index}</v></c>`;
}

function formatSheet({ rows = [], tailXml = '' }: TestSheet, sharedStrings: string[]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, position) =>
      formatCell(cell, `${String.fromCharCode(65 + position)}${rowIndex + 1}`, sharedStrings),
    );
    return cells.length === 0 ? '' : `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet ${NAMESPACE}><sheetData>${rowsXml.join('')}</sheetData>${tailXml}</worksheet>`;
}

function formatRelationships(relationships: string[][]): string {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

export interface TestWorkbookOptions {
  isDate1904?: boolean;
  definedNamesXml?: string;
  /** `si` elements that get the first indexes. */
  sharedStrings?: string[];
}

/** Writes the parts that the source reads, with none of the source's own code. */
export function buildWorkbook(sheets: TestSheet[], options: TestWorkbookOptions = {}): Uint8Array {
  const sharedStrings = [...(options.sharedStrings ?? [])];
  const parts: Record<string, string> = {};
  const sheetElements = sheets.map((sheet, index) => {
    const { name = 'items', tables = [] } = sheet;
    parts[`xl/worksheets/sheet${index + 1}.xml`] = sheet.xml ?? formatSheet(sheet, sharedStrings);
    parts[`xl/worksheets/_rels/sheet${index + 1}.xml.rels`] = formatRelationships(
      tables.map((tableXml, tableIndex) => {
        const fileName = `table${index + 1}-${tableIndex + 1}.xml`;
        parts[`xl/tables/${fileName}`] = `<table ${NAMESPACE} ${tableXml}</table>`;
        return ['table', `../tables/${fileName}`];
      }),
    );
    return `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
  });
  parts['_rels/.rels'] = formatRelationships([['officeDocument', 'xl/workbook.xml']]);
  parts['xl/workbook.xml'] =
    `<workbook ${NAMESPACE} xmlns:r="${RELATIONSHIP_TYPES}">` +
    `<workbookPr date1904="${options.isDate1904 ?? false}"/>` +
    `<sheets>${sheetElements.join('')}</sheets>${options.definedNamesXml ?? ''}</workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = formatRelationships([
    ...sheets.map((_, index) => ['worksheet', `worksheets/sheet${index + 1}.xml`]),
    ['sharedStrings', '/xl/sharedStrings.xml'],
    ['styles', 'styles.xml'],
  ]);
  parts['xl/sharedStrings.xml'] = `<sst ${NAMESPACE}>${sharedStrings.join('')}</sst>`;
  parts['xl/styles.xml'] = STYLES_XML;
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
