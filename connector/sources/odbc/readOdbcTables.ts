import {
  assembleForeignKeys,
  createColumn,
  groupItems,
  selectMetadata,
} from '../sql/introspection';
import type { SqlConnection } from '../sql/SqlConnection';
import type { SqlColumn, SqlTable } from '../sql/SqlDialect';
import { mapSqliteConstraints } from '../sqlite/classifySqliteError';
import {
  callCatalog,
  type CatalogRow,
  KEY_PART_NAMES,
  type KeyPart,
  readAutoIncrementFlags,
  readKeyParts,
  type TableName,
} from './odbcCatalog';
import { getOdbcColumnType } from './odbcColumnTypes';
import type { OdbcProfile } from './odbcProfiles';

const SYSTEM_SCHEMA_PATTERN = /^(?:information_schema|sys|pg_.*)$/i;
const SYSTEM_TABLE_PATTERN = /^(?:sqlite_|MSys|~)/;
const DETAIL_NAMES = [
  'schema',
  'table',
  'name',
  'isGenerated',
  'defaultExpression',
  'typeName',
] as const;

type ColumnDetails = Record<(typeof DETAIL_NAMES)[number], string>;

/** What is read once for all tables. */
interface SchemaContext {
  connection: SqlConnection;
  profile: OdbcProfile;
  quoteName: (name: string) => string;
  defaultSchema: string;
  readOnlyTables: string[];
  columnsByTable: Map<string, CatalogRow<'columns'>[]>;
  detailsByTable: Map<string, ColumnDetails[]>;
  keyPartsByTable: Map<string, KeyPart[]>;
}

const getTableId = ({ schema, table }: TableName) => `${schema}\0${table}`;

function qualifyName({ defaultSchema }: SchemaContext, schema: string, table: string): string {
  return schema === '' || schema === defaultSchema ? table : `${schema}.${table}`;
}

function createOdbcColumn(
  { profile }: SchemaContext,
  row: CatalogRow<'columns'>,
  details: ColumnDetails | undefined,
  flags: { isAutoIncrement?: boolean; isPrimaryKey: boolean; isForeignKey: boolean },
): SqlColumn {
  const type = {
    name: details?.typeName || row.typeName,
    code: Number(row.code),
    size: Number(row.size),
    scale: Number(row.scale),
  };
  const isGenerated = flags.isAutoIncrement === true || details?.isGenerated === '1';
  const attributes = {
    name: row.name,
    nativeType: type.name,
    isNullable: row.isNullable !== '0' && !flags.isPrimaryKey,
    hasDefault: isGenerated || !['', 'NULL'].includes(row.defaultValue),
    isGenerated,
    defaultExpression: details?.defaultExpression,
  };
  const isKey = flags.isPrimaryKey || flags.isForeignKey;
  const nativeType = profile.getNativeType?.(type.name, isKey);
  return createColumn(attributes, getOdbcColumnType(type, isKey, nativeType));
}

/** Without `schemaQueries`, each table costs four calls to the driver. */
async function readTableKeys(
  { connection, profile, quoteName, keyPartsByTable }: SchemaContext,
  tableName: TableName,
): Promise<{ keyParts: KeyPart[]; autoIncrementFlags: boolean[] }> {
  if (profile.schemaQueries) {
    return { keyParts: keyPartsByTable.get(getTableId(tableName)) ?? [], autoIncrementFlags: [] };
  }
  const identifier = [tableName.schema, tableName.table].filter(Boolean).map(quoteName).join('.');
  return {
    keyParts: await readKeyParts(connection, tableName),
    autoIncrementFlags: await readAutoIncrementFlags(connection, identifier),
  };
}

async function readTable(context: SchemaContext, row: CatalogRow<'tables'>): Promise<SqlTable> {
  const details = context.detailsByTable.get(getTableId(row)) ?? [];
  const columnRows = context.columnsByTable.get(getTableId(row)) ?? [];
  const { keyParts, autoIncrementFlags } = await readTableKeys(context, row);
  const sortedParts = keyParts.toSorted(
    (left, right) =>
      left.constraint.localeCompare(right.constraint) ||
      Number(left.ordinal) - Number(right.ordinal),
  );
  const primaryKey = sortedParts.filter(({ type }) => type === 'p').map(({ column }) => column);
  const foreignKeyParts = sortedParts.filter(({ type }) => type === 'f');
  return {
    name: qualifyName(context, row.schema, row.table),
    schemaName: row.schema || undefined,
    localName: row.table,
    columns: columnRows.map((column, index) =>
      createOdbcColumn(
        context,
        column,
        details.find(({ name }) => name === column.name),
        {
          isAutoIncrement: autoIncrementFlags[index],
          isPrimaryKey: primaryKey.includes(column.name),
          isForeignKey: foreignKeyParts.some((part) => part.column === column.name),
        },
      ),
    ),
    primaryKey,
    foreignKeys: assembleForeignKeys(
      foreignKeyParts.map((part) => ({
        ...part,
        referencedTable: qualifyName(context, part.referencedSchema, part.referencedTable),
      })),
    ),
    isReadOnly: row.type === 'VIEW' || context.readOnlyTables.includes(row.table),
    columnByConstraint: new Map([
      ...sortedParts.map(({ constraint, column }) => [constraint, column] as const),
      ...mapSqliteConstraints(
        row.table,
        columnRows.map(({ name }) => name),
        primaryKey,
      ),
    ]),
    returning: context.profile.returning,
  };
}

export async function readOdbcTables(
  connection: SqlConnection,
  profile: OdbcProfile,
  quoteName: (name: string) => string,
): Promise<SqlTable[]> {
  const selectOptional = async <Name extends string>(sql: string | undefined, names: Name[]) =>
    sql === undefined ? [] : selectMetadata(connection, sql, names);
  // A driver without schemas may refuse a schema pattern.
  const allTables = { schema: profile.defaultSchemaQuery ? '%' : '', table: '%' };
  const tableRows = (await callCatalog(connection, 'tables', allTables)).filter(
    ({ schema, table }) => !SYSTEM_SCHEMA_PATTERN.test(schema) && !SYSTEM_TABLE_PATTERN.test(table),
  );
  const columnRows: CatalogRow<'columns'>[][] = [];
  for (const schema of new Set(tableRows.map((row) => row.schema))) {
    const rows = await callCatalog(connection, 'columns', { schema, table: '%' });
    // The schema argument is a pattern, in which an underscore matches any character.
    columnRows.push(rows.filter((row) => row.schema === schema));
  }
  const [defaultSchema] = await selectOptional(profile.defaultSchemaQuery, ['name']);
  const readOnlyTables = await selectOptional(profile.readOnlyTablesQuery, ['name']);
  const details = await selectOptional(profile.schemaQueries?.columns, [...DETAIL_NAMES]);
  const keyParts = await selectOptional(profile.schemaQueries?.keys, [...KEY_PART_NAMES]);
  const context: SchemaContext = {
    connection,
    profile,
    quoteName,
    defaultSchema: defaultSchema?.name ?? '',
    readOnlyTables: readOnlyTables.map(({ name }) => name),
    columnsByTable: groupItems(columnRows.flat(), getTableId),
    detailsByTable: groupItems(details, getTableId),
    keyPartsByTable: groupItems(keyParts, getTableId),
  };
  const readableRows = tableRows.filter((row) => context.columnsByTable.has(getTableId(row)));
  return Promise.all(readableRows.map((row) => readTable(context, row)));
}
