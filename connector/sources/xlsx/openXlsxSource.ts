import type { Source, SourceOptions, TableSchema } from '../Source';
import type { FileDocument } from '../files/FileDocument';
import { FileContentError } from '../files/fileErrors';
import { openFileSource } from '../files/openFileSource';
import { readSheetTables, type SheetTable } from './readSheetTables';
import { readWorkbook } from './readWorkbook';
import { WorkbookEditor, type WorkbookFile } from './WorkbookEditor';
import { MAX_UNPACKED_BYTES, unpackParts } from './workbookParts';
import { XlsxDraft } from './XlsxDraft';

/** `previousTables` are reused for the sheets that a save left as they were. */
async function readDocument(
  file: WorkbookFile,
  options: SourceOptions,
  previousSchemas: TableSchema[],
  previousTables: SheetTable[] = [],
): Promise<FileDocument> {
  const { workbook } = file;
  const sheetTables: SheetTable[] = [];
  for (const sheet of workbook.sheets) {
    const keptTables = previousTables.filter((sheetTable) => sheetTable.sheet === sheet);
    if (keptTables.length > 0) sheetTables.push(...keptTables);
    else sheetTables.push(...(await readSheetTables(workbook, sheet, options, previousSchemas)));
  }
  if (sheetTables.length === 0) {
    throw new FileContentError(
      'no sheet has a row of column names. Add one, or run init with --header-row',
    );
  }
  const tables = sheetTables.map(({ table }) => table);
  const schemas = tables.map(({ schema }) => schema);
  const readSavedDocument = (savedFile: WorkbookFile) =>
    readDocument(savedFile, options, schemas, sheetTables);
  return {
    tables,
    createDraft: async () =>
      new XlsxDraft(sheetTables, await WorkbookEditor.open(file), readSavedDocument),
  };
}

/** Each sheet with a row of column names is a table. */
export function openXlsxSource(path: string, options: SourceOptions = {}): Promise<Source> {
  return openFileSource(path, {
    maxFileBytes: MAX_UNPACKED_BYTES,
    async parseDocument(bytes, previousSchemas) {
      const parts = await unpackParts(bytes);
      const file = { workbook: await readWorkbook(parts), parts, sheetChunks: new Map() };
      return readDocument(file, options, previousSchemas);
    },
  });
}
