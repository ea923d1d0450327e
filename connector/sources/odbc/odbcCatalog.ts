import { DriverError } from '../sql/DriverError';
import { groupItems, nameResultColumns } from '../sql/introspection';
import type { SqlConnection } from '../sql/SqlConnection';
import type { CatalogFunction } from './OdbcSession';

export interface TableName {
  schema: string;
  table: string;
}

/** The leading result columns of each catalog function, whose order ODBC fixes. */
const TABLE_NAME = ['catalog', 'schema', 'table'] as const;
const REFERENCE = [
  'referencedCatalog',
  'referencedSchema',
  'referencedTable',
  'referencedColumn',
] as const;
const COLUMN_TYPE = ['code', 'typeName', 'size', 'bufferLength', 'scale', 'radix'] as const;
const RESULT_NAMES = {
  tables: [...TABLE_NAME, 'type'],
  columns: [...TABLE_NAME, 'name', ...COLUMN_TYPE, 'isNullable', 'remarks', 'defaultValue'],
  primaryKeys: [...TABLE_NAME, 'column', 'ordinal'],
  foreignKeys: [...REFERENCE, ...TABLE_NAME, 'column', 'ordinal', 'onUpdate', 'onDelete', 'name'],
  uniqueIndexes: [...TABLE_NAME, 'isRepeatable', 'qualifier', 'index', 'type', 'ordinal', 'column'],
} as const satisfies Partial<Record<CatalogFunction, readonly string[]>>;

export type CatalogRow<Name extends keyof typeof RESULT_NAMES> = Record<
  (typeof RESULT_NAMES)[Name][number],
  string
>;

export async function callCatalog<Name extends keyof typeof RESULT_NAMES>(
  connection: SqlConnection,
  name: Name,
  { schema, table }: TableName,
): Promise<CatalogRow<Name>[]> {
  const { rows } = await connection.execute({ sql: name, isCatalogCall: true }, [schema, table]);
  return nameResultColumns(rows, [...RESULT_NAMES[name]]);
}

/** A driver may lack a catalog function, or refuse it for a view. */
function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof DriverError) || error.code === 'source_unavailable') throw error;
}

export const KEY_PART_NAMES = [
  'schema',
  'table',
  'constraint',
  'type',
  'column',
  'ordinal',
  'referencedSchema',
  'referencedTable',
  'referencedColumn',
] as const;

/** One column of a primary key (`type` p), a unique index (u) or a foreign key (f). */
export type KeyPart = Record<(typeof KEY_PART_NAMES)[number], string>;

export async function readKeyParts(
  connection: SqlConnection,
  table: TableName,
): Promise<KeyPart[]> {
  const statistics = await callCatalog(connection, 'uniqueIndexes', table).catch(ignoreRefusal);
  const indexRows = statistics?.filter((row) => row.index !== '') ?? [];
  const indexes = groupItems(indexRows, (row) => row.index);
  // The Access driver has no SQLPrimaryKeys. Access names that index PrimaryKey; DDL may not.
  const keyRows: CatalogRow<'primaryKeys'>[] =
    (await callCatalog(connection, 'primaryKeys', table).catch(ignoreRefusal)) ??
    indexes.get('PrimaryKey') ??
    [...indexes.values()][0] ??
    [];
  const foreignKeyRows = await callCatalog(connection, 'foreignKeys', table).catch(ignoreRefusal);
  let constraintCount = 0;
  const foreignKeyParts = (foreignKeyRows ?? []).map((row) => {
    if (row.ordinal === '1') constraintCount += 1;
    return { ...row, type: 'f', constraint: row.name || String(constraintCount) };
  });
  const noReference = { referencedSchema: '', referencedTable: '', referencedColumn: '' };
  return [
    ...keyRows.map((row) => ({ ...row, ...noReference, type: 'p', constraint: 'PRIMARY' })),
    ...indexRows.map((row) => ({ ...row, ...noReference, type: 'u', constraint: row.index })),
    ...foreignKeyParts,
  ];
}

/** One flag for each column of the table that `identifier` names, in order. */
export async function readAutoIncrementFlags(
  connection: SqlConnection,
  identifier: string,
): Promise<boolean[]> {
  const statement = { sql: 'autoIncrementFlags', isCatalogCall: true };
  const query = `select * from ${identifier} where 1 = 0`;
  const result = await connection.execute(statement, [query]).catch(ignoreRefusal);
  return result?.rows[0]?.map(Boolean) ?? [];
}
