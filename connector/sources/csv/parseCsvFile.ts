import type { SourceOptions, TableSchema } from '../Source';
import { FileContentError } from '../files/fileErrors';
import { mapYielding } from '../files/forEachYielding';
import { type Grid, type GridRow, isFilledCell } from '../files/grid/Grid';
import type { GridTable } from '../files/grid/GridTable';
import { inferLayout, readGridTable, type TableLayout } from '../files/grid/readGridTable';
import { readField } from './fieldText';
import { DELIMITER_LINE_PATTERN, findDelimiter } from './findDelimiter';
import { type CsvRecord, scanRecords } from './scanRecords';
import { BYTE_ORDER_MARK, decodeText, DEFAULT_ENCODING } from './textEncoding';

export interface ParsedRecord extends CsvRecord {
  row: GridRow;
}

/** A file that is split into records, and not yet read as a table. */
interface CsvContent {
  tableName: string;
  options: SourceOptions;
  encoding: string;
  byteOrderMark: string;
  delimiter: string;
  records: ParsedRecord[];
}

export interface CsvFile extends CsvContent, GridTable {}

export function parseRecord(record: CsvRecord): ParsedRecord {
  const { lineNumber, rawFields, text, lineEndCount, lineEnd } = record;
  const row = { rowNumber: lineNumber, cells: rawFields.map(readField) };
  return { lineNumber, rawFields, text, lineEndCount, lineEnd, row };
}

function createGrid(name: string, rows: GridRow[], delimiter: string): Grid {
  return {
    name,
    rowNoun: 'line',
    rows,
    hasNativeTypes: false,
    // Excel separates fields with semicolons where the comma is the decimal separator.
    defaultDecimalSeparator: delimiter === ';' ? ',' : '.',
    isPointDecimalByDefault: delimiter === ',',
    describeCell: (lineNumber, position) => `line ${lineNumber}, field ${position + 1}`,
  };
}

/** A stray delimiter shifts values into other columns, and an unfinished save cuts them off. */
function checkFieldCounts(
  records: CsvRecord[],
  { namedPositions, recordRows, firstDataRowNumber }: TableLayout,
): void {
  const headerRecord = records.findLast((record) => record.lineNumber < firstDataRowNumber);
  const namedFieldCount = (namedPositions.at(-1)?.position ?? 0) + 1;
  const fieldCount = Math.max(namedFieldCount, headerRecord?.rawFields.length ?? 0);
  const longRows = recordRows.filter((row) => row.cells.length > fieldCount);
  // Some programs end every record, but not the header, with a delimiter.
  const longRow =
    longRows.find((row) => row.cells.findLastIndex(isFilledCell) >= fieldCount) ??
    (longRows.length * 2 < recordRows.length ? longRows[0] : undefined);
  if (longRow) {
    throw new FileContentError(
      `line ${longRow.rowNumber} has ${longRow.cells.length} fields, but the header has ` +
        `${fieldCount}. Quote fields that hold the delimiter, or run init with the right ` +
        '--delimiter or --header-row',
    );
  }
  const lastRecord = records.at(-1);
  const [lastRow, ...otherRows] = recordRows.toReversed();
  const isShort = (row: GridRow) => row.cells.length < namedFieldCount;
  const isUnterminated = lastRecord?.lineEnd === '' && lastRecord.lineNumber === lastRow?.rowNumber;
  if (isUnterminated && isShort(lastRow) && !otherRows.some(isShort)) {
    throw new FileContentError(
      `it ends in the middle of line ${lastRow.rowNumber}, so it is not completely saved`,
    );
  }
}

export async function parseCsvFile(
  bytes: Buffer,
  tableName: string,
  options: SourceOptions,
  previousSchema: TableSchema | undefined,
): Promise<CsvFile> {
  const encoding = options.encoding ?? DEFAULT_ENCODING;
  const fileText = decodeText(bytes, encoding);
  const byteOrderMark = fileText.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  const text = fileText.slice(byteOrderMark.length);
  const delimiter = options.delimiter ?? findDelimiter(text);
  if (!/^[^"\r\n]$/.test(delimiter)) {
    const received = JSON.stringify(delimiter);
    throw new FileContentError(`--delimiter must be one character, received ${received}`);
  }
  const records = await mapYielding(scanRecords(text, delimiter), parseRecord);
  const content = { tableName, options, encoding, byteOrderMark, delimiter, records };
  return readCsvTable(content, previousSchema);
}

export async function readCsvTable(
  content: CsvContent,
  previousSchema: TableSchema | undefined,
): Promise<CsvFile> {
  const { tableName, options, encoding, delimiter, records } = content;
  const hasDelimiterLine = DELIMITER_LINE_PATTERN.test(records[0]?.text ?? '');
  const rows = records.slice(Number(hasDelimiterLine)).map((record) => record.row);
  const context = { grid: createGrid(tableName, rows, delimiter), options, previousSchema };
  const layout = inferLayout(context);
  if (!layout) {
    throw new FileContentError(
      'no line holds column names. Add one, or run init with --header-row',
    );
  }
  if (layout.namedPositions.some(({ name }) => name.includes('\0'))) {
    throw new FileContentError(`its header is not ${encoding} text. Run init with --encoding`);
  }
  checkFieldCounts(records, layout);
  return { ...content, ...(await readGridTable(context, layout)) };
}
