import { SourceError } from '../SourceError';
import type {
  FileDocument,
  FileDraft,
  FileRow,
  FileTable,
  ValuesByIndex,
} from '../files/FileDocument';
import { decodeRow, encodeValues } from '../files/grid/GridTable';
import { escapeFormula, formatField, readField } from './fieldText';
import { joinRecords, type RecordOrText } from './joinRecords';
import type { CsvFile } from './parseCsvFile';
import { type CsvRecord, isQuotedField } from './scanRecords';
import { canEncodeText } from './textEncoding';

export function createCsvDocument(file: CsvFile): FileDocument {
  return { tables: [file.table], createDraft: async () => new CsvDraft(file) };
}

function removeLineEnd(item: RecordOrText): string {
  return (typeof item === 'string' ? item : item.text).replace(/(?:\r\n?|\n)$/, '');
}

/** Edits a CSV file field by field. All other text stays as it is. */
class CsvDraft implements FileDraft {
  readonly #file: CsvFile;
  /** The header and the records, in order. New records follow the last of these. */
  readonly #tableRecords: CsvRecord[];
  /** Raw fields by line number; null for a deleted record. New records are numbered past the end. */
  readonly #editedFields = new Map<number, string[] | null>();
  readonly #insertedLineNumbers: number[] = [];

  constructor(file: CsvFile) {
    this.#file = file;
    const lineNumbers = new Set(file.table.rows.map((row) => row.rowNumber));
    const headerIndex = file.records.findLastIndex(
      (record) => record.lineNumber < file.firstDataRowNumber,
    );
    this.#tableRecords = file.records.filter(
      (record, index) => index === headerIndex || lineNumbers.has(record.lineNumber),
    );
  }

  async insertRow(_table: FileTable, values: ValuesByIndex): Promise<FileRow> {
    const lastLineNumber =
      this.#insertedLineNumbers.at(-1) ?? this.#file.records.at(-1)?.lineNumber;
    const lineNumber = (lastLineNumber ?? 0) + 1;
    const lastFields = this.#tableRecords.at(-1)?.rawFields ?? [];
    const headerFields = this.#tableRecords[0]?.rawFields ?? [];
    const templateFields = lastFields.length > headerFields.length ? lastFields : headerFields;
    const emptyFields = templateFields.map((_, position) => this.#formatField('', position));
    const row = this.#writeFields(lineNumber, emptyFields, values);
    this.#insertedLineNumbers.push(lineNumber);
    return row;
  }

  async updateRow(_table: FileTable, { rowNumber }: FileRow, values: ValuesByIndex) {
    const record = this.#tableRecords.find(({ lineNumber }) => lineNumber === rowNumber);
    const rawFields = this.#editedFields.get(rowNumber) ?? record?.rawFields ?? [];
    return this.#writeFields(rowNumber, rawFields, values);
  }

  async deleteRow(_table: FileTable, { rowNumber }: FileRow): Promise<void> {
    this.#editedFields.set(rowNumber, null);
  }

  async serialize() {
    const { records, delimiter } = this.#file;
    const lastTableRecord = this.#tableRecords.at(-1);
    const defaultLineEnd = this.#tableRecords.findLast(({ lineEnd }) => lineEnd)?.lineEnd ?? '\r\n';
    const items: RecordOrText[] = [];
    const addEditedLine = (lineNumber: number, lineEnd: string) => {
      const content = this.#editedFields.get(lineNumber)?.join(delimiter);
      if (content !== undefined) items.push(content + lineEnd);
    };
    for (const record of records) {
      const lineEnd = record.lineEnd || defaultLineEnd;
      if (this.#editedFields.has(record.lineNumber)) addEditedLine(record.lineNumber, lineEnd);
      else items.push(record.lineEnd ? record : record.text + lineEnd);
      if (record !== lastTableRecord) continue;
      for (const lineNumber of this.#insertedLineNumbers) addEditedLine(lineNumber, defaultLineEnd);
    }
    if (records.at(-1)?.lineEnd === '') items.push(removeLineEnd(items.pop() ?? ''));
    const { bytes, file } = await joinRecords(this.#file, items);
    return { bytes, document: createCsvDocument(file) };
  }

  #writeFields(lineNumber: number, previousFields: string[], values: ValuesByIndex): FileRow {
    const { columns, encoding } = this.#file;
    const cells = encodeValues(values, columns);
    const rawFields = [...previousFields];
    for (const { position, format } of columns.filter((column) => cells.has(column.position))) {
      const text = String(cells.get(position) ?? '');
      if (!canEncodeText(text, encoding)) {
        const message = `The value has characters that the file's encoding, ${encoding}, lacks`;
        throw new SourceError('value_invalid', message, { column: format.name });
      }
      while (rawFields.length < position) rawFields.push('');
      const safeText = format.dataType === 'string' ? escapeFormula(text) : text;
      rawFields[position] = this.#formatField(safeText, position, rawFields[position]);
    }
    this.#editedFields.set(lineNumber, rawFields);
    return decodeRow({ rowNumber: lineNumber, cells: rawFields.map(readField) }, columns);
  }

  /** Follows the quoting of the field that it replaces, or else that of its column. */
  #formatField(text: string, position: number, previousField = ''): string {
    const { delimiter } = this.#file;
    if (text === '') return this.#hasQuotedEmptyFields() ? '""' : '';
    const isTemplate = (field = '') => field.trim() !== '' && !this.#needsQuotes(field);
    const templateField = isTemplate(previousField)
      ? previousField
      : this.#tableRecords.findLast(({ rawFields }) => isTemplate(rawFields[position]))?.rawFields[
          position
        ];
    return formatField(text, templateField ?? '', delimiter);
  }

  /** Quotes that the content needs say nothing about the file's style. */
  #needsQuotes(rawField: string): boolean {
    const content = rawField.trim().slice(1, -1);
    return isQuotedField(rawField) && formatField(content, '', this.#file.delimiter) !== content;
  }

  #hasQuotedEmptyFields(): boolean {
    return this.#tableRecords.at(-1)?.rawFields.every(isQuotedField) ?? false;
  }
}
