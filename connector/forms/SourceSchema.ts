import type { ColumnSchema, Source, TableSchema } from '../sources/Source';

export type TablesByName = ReadonlyMap<string, TableSchema>;

/** The source's schema at one moment. */
export interface SourceSchema {
  tables: TablesByName;
  /** Why `columns` do not identify each row, or undefined if they do. */
  findKeyProblem(table: TableSchema, columns: string[]): Promise<string | undefined>;
}

/** Reads the table, unless `columns` cover its primary key. */
async function findKeyProblem(
  source: Source,
  { name, primaryKey }: TableSchema,
  columns: string[],
) {
  const coversPrimaryKey =
    primaryKey.length > 0 && primaryKey.every((key) => columns.includes(key));
  if (coversPrimaryKey) return undefined;
  if (source.describeKeyProblem) return source.describeKeyProblem(name, columns);
  if (await source.isUniqueKey(name, columns)) return undefined;
  const columnNames = columns.map((column) => `"${column}"`).join(' + ');
  return `${columnNames} does not identify each row of table "${name}": it has duplicate or empty values`;
}

export async function readSourceSchema(source: Source): Promise<SourceSchema> {
  const tables = await source.listTables();
  return {
    tables: new Map(tables.map((table) => [table.name, table])),
    findKeyProblem: (table, columns) => findKeyProblem(source, table, columns),
  };
}

export function findColumn(
  table: TableSchema | undefined,
  name: string | undefined,
): ColumnSchema | undefined {
  return table?.columns.find((column) => column.name === name);
}

/** The one of `names` that differs from `name` only in case and punctuation. */
function findSimilarName(name: string, names: Iterable<string>): string | undefined {
  const simplify = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
  return [...names].find((other) => simplify(other) === simplify(name));
}

function formatSuggestion(name: string, names: Iterable<string>): string {
  const similarName = findSimilarName(name, names);
  return similarName === undefined ? '' : `; did you mean "${similarName}"?`;
}

export function describeUnknownTable(name: string, tables: TablesByName): string {
  return `the source has no table "${name}"${formatSuggestion(name, tables.keys())}`;
}

export function describeUnknownColumn(name: string, table: TableSchema): string {
  const columnNames = table.columns.map((column) => column.name);
  return `table "${table.name}" has no column "${name}"${formatSuggestion(name, columnNames)}`;
}
