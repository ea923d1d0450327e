import { SourceError } from '../SourceError';
import type { FileDocument, FileTable } from './FileDocument';
import { FileContentError } from './fileErrors';
import type { FileSnapshot, FileStore } from './FileStore';
import type { FileTransaction } from './FileTransaction';
import { forEachYielding, mapYielding } from './forEachYielding';
import { serializeRow } from './queryRows';
import { assertFileIsWritable } from './replaceFile';

/**
 * The layout of a table is inferred, so a write can change how other rows are read: a record named
 * "Total" would disappear as a totals row. Such a write must not reach the file.
 */
async function assertReadsBack(stagedTable: FileTable, document: FileDocument): Promise<void> {
  const { name } = stagedTable.schema;
  const table = document.tables.find(({ schema }) => schema.name === name);
  if (!table || table.rows.length > stagedTable.rows.length) {
    throw new FileContentError(`the header or footer of table "${name}" would be misread`);
  }
  const serializedRows = new Set(await mapYielding(table.rows, (row) => serializeRow(table, row)));
  await forEachYielding(stagedTable.rows, (row) => {
    if (serializedRows.has(serializeRow(stagedTable, row))) return;
    throw new FileContentError(
      `${table.rowNoun} ${row.rowNumber} of table "${name}" would not read back as the same record`,
    );
  });
}

export async function commitTransaction(
  store: FileStore,
  base: FileSnapshot,
  transaction: FileTransaction,
): Promise<void> {
  const changes = transaction.getStagedChanges();
  if (!changes) return;
  await assertFileIsWritable(store.path);
  const bytes = Buffer.from(await changes.draft.serialize());
  try {
    const document = await store.parseDocument(bytes);
    for (const table of changes.changedTables) await assertReadsBack(table, document);
    await store.replaceContent(base, bytes, document);
  } catch (error) {
    if (!(error instanceof FileContentError)) throw error;
    const message = `The change would make the file unreadable: ${error.message}`;
    throw new SourceError('source_refused', message, { cause: error });
  }
}
