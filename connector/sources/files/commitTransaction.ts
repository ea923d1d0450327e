import { SourceError } from '../SourceError';
import type { FileDocument, FileRow, FileTable } from './FileDocument';
import { FileContentError } from './fileErrors';
import type { FileSnapshot, FileStore } from './FileStore';
import type { FileTransaction } from './FileTransaction';
import { assertFileIsWritable } from './replaceFile';

function hasSameValues({ values, formulaIndexes }: FileRow, row: FileRow | undefined): boolean {
  return (
    values.length === row?.values.length &&
    values.every((value, index) => value === row.values[index] || formulaIndexes?.includes(index))
  );
}

/**
 * The layout of a table is inferred, so a write can change how other rows are read: a record named
 * "Total" would disappear as a totals row. Such a write must not reach the file.
 */
function assertReadsBack(stagedTable: FileTable, document: FileDocument): void {
  const { name } = stagedTable.schema;
  const table = document.tables.find(({ schema }) => schema.name === name);
  if (!table || table.rows.length > stagedTable.rows.length) {
    throw new FileContentError(`the header or footer of table "${name}" would be misread`);
  }
  const stagedRows = stagedTable.rows.toSorted((left, right) => left.rowNumber - right.rowNumber);
  const misreadRow = stagedRows.find(
    (row, index) => row !== table.rows[index] && !hasSameValues(row, table.rows[index]),
  );
  if (misreadRow) {
    throw new FileContentError(
      `${table.rowNoun} ${misreadRow.rowNumber} of table "${name}" would not read back as the same record`,
    );
  }
}

export async function commitTransaction(
  store: FileStore,
  base: FileSnapshot,
  transaction: FileTransaction,
): Promise<void> {
  const changes = transaction.getStagedChanges();
  if (!changes) return;
  await assertFileIsWritable(store.path);
  try {
    const { bytes, document } = await changes.draft.serialize();
    for (const table of changes.changedTables) assertReadsBack(table, document);
    await store.replaceContent(base, bytes, document);
  } catch (error) {
    if (!(error instanceof FileContentError)) throw error;
    const message = `The change would make the file unreadable: ${error.message}`;
    throw new SourceError('source_refused', message, { cause: error });
  }
}
