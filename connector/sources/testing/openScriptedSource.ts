import { onTestFinished } from 'vitest';

import { openSource } from '../openSource';
import { createTableClient } from './contractSupport';
import type { TestDatabase } from './testDatabases';

/** Opens a source on `database` after running `script`. Both end with the test. */
export async function openScriptedSource(
  database: TestDatabase,
  script: string,
  sourceText = database.sourceText,
) {
  onTestFinished(() => database.drop());
  if (script) await database.execute(script);
  const source = await openSource(sourceText);
  onTestFinished(() => source.close());
  const tables = await source.listTables();
  const getTable = (name: string) => tables.find((table) => table.name === name);
  /** A client that selects every column. */
  function getClient(name: string, keyColumns = getTable(name).primaryKey) {
    const columns = getTable(name).columns.map((column) => column.name);
    return createTableClient(source, name, keyColumns, columns);
  }
  return { database, source, tables, getTable, getClient };
}
