import type { Source, SourceOptions, TableSchema } from '../Source';
import type { FileDocument } from '../files/FileDocument';
import { FileContentError } from '../files/fileErrors';
import { openFileSource } from '../files/openFileSource';
import { readSheetTables, type SheetTable } from './readSheetTables';
import { readWorkbook } from './readWorkbook';
import { WorkbookEditor } from './WorkbookEditor';
import { MAX_UNPACKED_BYTES, unpackParts } from './workbookParts';
import { XlsxDraft } from './XlsxDraft';

async function parseXlsxDocument(
  bytes: Buffer,
  options: SourceOptions,
  previousSchemas: TableSchema[],
): Promise<FileDocument> {
  const workbook = await readWorkbook(await unpackParts(bytes));
  const sheetTables: SheetTable[] = [];
  for (const sheet of workbook.sheets) {
    sheetTables.push(...(await readSheetTables(workbook, sheet, options, previousSchemas)));
  }
  if (sheetTables.length === 0) {
    throw new FileContentError(
      'no sheet has a row of column names. Add one, or run init with --header-row',
    );
  }
  return {
    tables: sheetTables.map(({ table }) => table),
    createDraft: async () =>
      new XlsxDraft(workbook, sheetTables, await WorkbookEditor.open(workbook, bytes)),
  };
}

/** Each sheet with a row of column names is a table. */
export function openXlsxSource(path: string, options: SourceOptions = {}): Promise<Source> {
  return openFileSource(path, {
    maxFileBytes: MAX_UNPACKED_BYTES,
    parseDocument: (bytes, previousSchemas) => parseXlsxDocument(bytes, options, previousSchemas),
  });
}
