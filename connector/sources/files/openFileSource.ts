import { resolve } from 'node:path';

import pLimit from 'p-limit';

import type { Source } from '../Source';
import { commitTransaction } from './commitTransaction';
import type { FileFormat } from './FileDocument';
import { convertFileError } from './fileErrors';
import { type FileSnapshot, FileStore } from './FileStore';
import { FileTransaction } from './FileTransaction';
import { listNumberedViews } from './numberedViews';
import { findRow, queryRows } from './queryRows';
import { getRowIndex } from './RowIndex';
import { getColumn, getColumns, getTable } from './tableSchema';

/** Serves the tables of a file from memory. The first use reads the file. */
export async function openFileSource(path: string, format: FileFormat): Promise<Source> {
  const store = new FileStore(resolve(path), format);
  const runExclusively = pLimit(1);
  /** Set while a transaction runs, which checks the file when it starts and when it commits. */
  let transactionBase: FileSnapshot | undefined;

  async function loadTables() {
    return (transactionBase ?? (await store.loadSnapshot())).document.tables;
  }

  async function runTransaction<Result>(work: (transaction: FileTransaction) => Promise<Result>) {
    const base = await store.loadSnapshot();
    const transaction = new FileTransaction(base.document);
    transactionBase = base;
    try {
      const result = await work(transaction);
      await commitTransaction(store, base, transaction).catch((error: unknown) => {
        throw convertFileError(error, 'write', store.path);
      });
      return result;
    } finally {
      transactionBase = undefined;
    }
  }

  async function describeKeyProblem(tableName: string, columnNames: string[]) {
    const table = getTable(await loadTables(), tableName);
    const formulaColumn = getColumns(table, columnNames).find((column) => column.isGenerated);
    if (formulaColumn && !table.schema.isReadOnly) {
      return (
        `Column "${formulaColumn.name}" of table "${tableName}" holds formulas, whose results ` +
        'can move to other rows. Choose other columns with --key-field'
      );
    }
    return (await getRowIndex(table, columnNames)).describeProblem();
  }

  return {
    async listTables() {
      const tables = await loadTables();
      return [...tables, ...(await listNumberedViews(tables))].map((table) => table.schema);
    },
    describeKeyProblem,
    isUniqueKey: async (table, columns) => !(await describeKeyProblem(table, columns)),
    readRows: async (selection, query, signal) =>
      queryRows(await loadTables(), selection, query, signal),
    async readBlob(selection, key, columnName) {
      const table = getTable(await loadTables(), selection.table);
      const row = await findRow(table, selection.keyColumns, key);
      return row?.blobs?.get(getColumn(table, columnName).index) ?? null;
    },
    runTransaction: (work) => runExclusively(() => runTransaction(work)),
    getTransactionOutcome: async () => 'unknown',
    // No handle stays open, so closing only waits for the transactions under way.
    close: () => runExclusively(() => undefined),
  };
}
