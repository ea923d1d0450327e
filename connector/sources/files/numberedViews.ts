import type { ColumnSchema } from '../Source';
import type { FileTable } from './FileDocument';
import { forEachYielding } from './forEachYielding';

const viewsByTable = new WeakMap<FileTable, FileTable>();

function getViewName({ schema }: FileTable): string {
  return `${schema.name} (numbered)`;
}

/** A read-only copy whose key is the row number. A write by position could hit the wrong row. */
function createNumberedView(table: FileTable): FileTable {
  const { schema } = table;
  let name = 'Row number';
  while (schema.columns.some((column) => column.name === name)) name += '_';
  const keyColumn: ColumnSchema = {
    name,
    dataType: 'int',
    isNullable: false,
    hasDefault: false,
    isGenerated: true,
  };
  const columns = [...schema.columns, keyColumn];
  return {
    ...table,
    schema: { ...schema, name: getViewName(table), columns, primaryKey: [name], isReadOnly: true },
    rows: table.rows.map((row) => ({ ...row, values: [...row.values, String(row.rowNumber)] })),
  };
}

function getNumberedView(table: FileTable): FileTable {
  const view = viewsByTable.get(table) ?? createNumberedView(table);
  viewsByTable.set(table, view);
  return view;
}

async function hasIdenticalRows({ schema, rows }: FileTable): Promise<boolean> {
  if (schema.primaryKey.length > 0) return false;
  const rowTexts = new Set<string>();
  await forEachYielding(rows, (row) => rowTexts.add(JSON.stringify(row.values)));
  return rowTexts.size < rows.length;
}

/** A view of each table that has identical rows, and therefore no possible key. */
export async function listNumberedViews(tables: FileTable[]): Promise<FileTable[]> {
  const views: FileTable[] = [];
  for (const table of tables) {
    const isNameTaken = tables.some(({ schema }) => schema.name === getViewName(table));
    if (!isNameTaken && (await hasIdenticalRows(table))) views.push(getNumberedView(table));
  }
  return views;
}

export function findNumberedView(tables: FileTable[], name: string): FileTable | undefined {
  const table = tables.find((candidate) => getViewName(candidate) === name);
  return table && getNumberedView(table);
}
