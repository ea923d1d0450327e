import { SourceError } from '../SourceError';
import type {
  FileDocument,
  FileDraft,
  FileRow,
  FileTable,
  ValuesByIndex,
} from '../files/FileDocument';
import { decodeRow, encodeValues } from '../files/grid/GridTable';
import { calculateRow } from './calculateRow';
import { assertCellIsWritable, assertRowIsSeparable } from './cellGuards';
import type { CellAddress } from './cellRange';
import { formatCellContent } from './cellValue';
import { applyStyle, replaceContent } from './cellXml';
import { findFreeRow } from './findFreeRow';
import { createColumnFormula, findColumnStyleIndex } from './newRowTemplate';
import { isDateStyle } from './numberFormats';
import type { SheetRow } from './parseSheet';
import { describeCell, type SheetTable } from './readSheetTables';
import { extendReferences } from './SheetXml';
import type { WorkbookEditor, WorkbookFile } from './WorkbookEditor';

function listCells({ columns }: SheetTable, rowNumber: number): CellAddress[] {
  return columns.map(({ position }) => ({ rowNumber, position }));
}

type DocumentReader = (file: WorkbookFile) => Promise<FileDocument>;

/** Turns writes of records into edits of cells. */
export class XlsxDraft implements FileDraft {
  readonly #sheetTables: SheetTable[];
  readonly #editor: WorkbookEditor;
  readonly #readDocument: DocumentReader;

  constructor(sheetTables: SheetTable[], editor: WorkbookEditor, readDocument: DocumentReader) {
    this.#sheetTables = sheetTables;
    this.#editor = editor;
    this.#readDocument = readDocument;
  }

  async insertRow(table: FileTable, values: ValuesByIndex): Promise<FileRow> {
    const sheetTable = this.#getSheetTable(table);
    const readRow = (rowNumber: number) => this.#readRow(sheetTable, rowNumber);
    const rowNumber = await findFreeRow(sheetTable, table.rows, readRow);
    const filledValues = new Map([...values].filter(([, value]) => value !== null));
    await this.#writeValues(sheetTable, rowNumber, filledValues);
    await this.#completeNewRow(sheetTable, await readRow(rowNumber));
    const { formulas } = await this.#editor.readRow(sheetTable.sheet, rowNumber);
    await this.#editor.dependencies.addFormulas(sheetTable.sheet, formulas);
    return this.#recalculateRow(sheetTable, rowNumber, listCells(sheetTable, rowNumber));
  }

  async updateRow(table: FileTable, { rowNumber }: FileRow, values: ValuesByIndex) {
    const sheetTable = this.#getSheetTable(table);
    await this.#writeValues(sheetTable, rowNumber, values);
    const cells = listCells(sheetTable, rowNumber).filter((_, index) => values.has(index));
    return this.#recalculateRow(sheetTable, rowNumber, cells);
  }

  async deleteRow(table: FileTable, { rowNumber }: FileRow): Promise<void> {
    const sheetTable = this.#getSheetTable(table);
    const { sheet } = sheetTable;
    const cells = listCells(sheetTable, rowNumber);
    assertRowIsSeparable(sheetTable, cells);
    const [left, right] = [cells[0]?.position ?? 0, cells.at(-1)?.position ?? 0];
    const range = { sheetName: sheet.name, top: rowNumber, bottom: rowNumber, left, right };
    const reader = this.#editor.dependencies.findDirectReader(range);
    if (reader) {
      const cellName = describeCell(reader.sheet, reader.formula);
      throw new SourceError('still_referenced', `The formula in ${cellName} refers to this row`);
    }
    await this.#editor.clearCells(sheet, range, cells);
  }

  async serialize() {
    const { bytes, file } = await this.#editor.serialize();
    return { bytes, document: await this.#readDocument(file) };
  }

  #getSheetTable({ schema }: FileTable): SheetTable {
    const sheetTable = this.#sheetTables.find(({ table }) => table.schema === schema);
    if (!sheetTable) throw new Error(`Table "${schema.name}" is not part of this draft`);
    return sheetTable;
  }

  async #readRow({ sheet }: SheetTable, rowNumber: number): Promise<SheetRow> {
    return (await this.#editor.readRow(sheet, rowNumber)).row;
  }

  async #recalculateRow(sheetTable: SheetTable, rowNumber: number, changedCells: CellAddress[]) {
    await this.#editor.invalidateDependents(sheetTable.sheet, changedCells);
    await calculateRow(this.#editor, sheetTable.sheet, rowNumber);
    return decodeRow(await this.#readRow(sheetTable, rowNumber), sheetTable.columns);
  }

  async #writeValues(sheetTable: SheetTable, rowNumber: number, values: ValuesByIndex) {
    const row = await this.#readRow(sheetTable, rowNumber);
    const cells = encodeValues(values, sheetTable.columns);
    for (const [position, cell] of cells) assertCellIsWritable(sheetTable, row, position, cell);
    const sheetXml = await this.#editor.getSheetXml(sheetTable.sheet);
    const { numberStyles, isDate1904 } = this.#editor.workbook;
    for (const [position, cell] of cells) {
      sheetXml.editCell({ rowNumber, position }, (cellXml) => {
        if (cell === null) return replaceContent(cellXml);
        const ownStyleIndex = row.styleIndexes[position] ?? 0;
        // A date is a number that only its style marks as a date.
        const keepsStyle =
          isDateStyle(numberStyles[ownStyleIndex]) === (typeof cell === 'object') &&
          (ownStyleIndex !== 0 || row.cells[position] !== undefined);
        const styleIndex = keepsStyle ? ownStyleIndex : findColumnStyleIndex(sheetTable, position);
        const content = formatCellContent(
          cell,
          numberStyles[styleIndex],
          isDate1904,
          sheetXml.prefix,
        );
        return replaceContent(applyStyle(cellXml, styleIndex), content);
      });
    }
  }

  /** Gives the empty cells of a new row their column's style and formula, and extends the table. */
  async #completeNewRow(sheetTable: SheetTable, row: SheetRow): Promise<void> {
    const { sheet, tableObject, firstDataRowNumber } = sheetTable;
    const sheetXml = await this.#editor.getSheetXml(sheet);
    const cells = listCells(sheetTable, row.rowNumber);
    for (const [index, address] of cells.entries()) {
      const { position } = address;
      if (row.cells[position] !== undefined || row.formulaPositions?.includes(position)) continue;
      const styleIndex = row.styleIndexes[position] ?? findColumnStyleIndex(sheetTable, position);
      const xml = createColumnFormula(sheetTable, index, address, sheetXml.prefix);
      sheetXml.editCell(address, (cellXml) =>
        replaceContent(applyStyle(cellXml, styleIndex), xml ? { xml } : undefined),
      );
    }
    const lastCell = cells.at(-1);
    if (!lastCell) return;
    sheetXml.extendRanges(lastCell, firstDataRowNumber - 1);
    if (!tableObject || row.rowNumber <= tableObject.range.bottom) return;
    this.#editor.editPart(tableObject.path, (xml) =>
      extendReferences(xml, '(?:table|autoFilter)', lastCell),
    );
  }
}
