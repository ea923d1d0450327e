import { findDelimiter } from './findDelimiter';
import {
  type CsvFile,
  parseCsvFile,
  type ParsedRecord,
  parseRecord,
  readCsvTable,
} from './parseCsvFile';
import { scanRecords } from './scanRecords';
import { encodeText } from './textEncoding';

/** A record of the previous file, or the text of a changed one with its line end. */
export type RecordOrText = ParsedRecord | string;

function moveRecord(record: ParsedRecord, lineNumber: number): ParsedRecord {
  if (record.lineNumber === lineNumber) return record;
  return { ...record, lineNumber, row: { rowNumber: lineNumber, cells: record.row.cells } };
}

function numberRecords(items: RecordOrText[], delimiter: string): ParsedRecord[] {
  const records: ParsedRecord[] = [];
  let lineNumber = 1;
  for (const item of items) {
    const itemRecords =
      typeof item === 'string' ? Array.from(scanRecords(item, delimiter), parseRecord) : [item];
    for (const record of itemRecords) {
      records.push(moveRecord(record, lineNumber));
      lineNumber += record.lineEndCount;
    }
  }
  return records;
}

/** The bytes of `items`, and what `parseCsvFile` would return for them. */
export async function joinRecords(previousFile: CsvFile, items: RecordOrText[]) {
  const { tableName, options, byteOrderMark, encoding, delimiter, table } = previousFile;
  const records = numberRecords(items, delimiter);
  const text = records.map((record) => record.text).join('');
  const bytes = encodeText(byteOrderMark + text, encoding);
  // A CR forms one line end with an LF that now follows it.
  const splitsAsBefore =
    (options.delimiter ?? findDelimiter(text)) === delimiter &&
    !records.some(({ lineEnd }, index) => lineEnd === '\r' && records[index + 1]?.text === '\n');
  const file = splitsAsBefore
    ? await readCsvTable({ ...previousFile, records }, table.schema)
    : await parseCsvFile(bytes, tableName, options, table.schema);
  return { bytes, file };
}
