import { SourceError } from '../SourceError';
import {
  assembleForeignKeys,
  createColumn,
  groupItems,
  selectMetadata,
} from '../sql/introspection';
import type { SqlConnection } from '../sql/SqlConnection';
import type { SqlTable } from '../sql/SqlDialect';
import { getMysqlColumnType } from './mysqlColumnTypes';

/** A table without transactions, such as MyISAM, can be neither locked by row nor rolled back. */
const TABLES_QUERY = `
  select t.table_name, e.transactions = 'YES'
  from information_schema.tables t left join information_schema.engines e on e.engine = t.engine
  where t.table_schema = database() and t.table_type <> 'SEQUENCE' order by t.table_name`;

/**
 * Over information_schema.columns. MariaDB reports a default as SQL, and its absence as NULL.
 * MySQL reports a constant unquoted, and an expression with a backslash before each quote.
 */
export const MYSQL_DEFAULT_EXPRESSION = `case
  when column_default is null then null
  when version() like '%MariaDB%' then nullif(column_default, 'NULL')
  when extra like '%DEFAULT_GENERATED%'
    then replace(column_default, concat(char(92 using utf8mb4), ''''), '''')
  else quote(column_default) end`;

export const MYSQL_IS_GENERATED = "extra regexp 'auto_increment|(VIRTUAL|STORED) GENERATED'";

const COLUMNS_QUERY = `
  select table_name, column_name, column_type, is_nullable = 'YES', ${MYSQL_DEFAULT_EXPRESSION},
    ${MYSQL_IS_GENERATED}
  from information_schema.columns where table_schema = database() order by ordinal_position`;

/** Primary keys, unique indexes and foreign keys. */
const CONSTRAINTS_QUERY = `
  select table_name, constraint_name, column_name, referenced_table_name, referenced_column_name
  from information_schema.key_column_usage
  where table_schema = database() and coalesce(referenced_table_schema, database()) = database()
  order by constraint_name, ordinal_position`;

/** MariaDB has INSERT … RETURNING since 10.5. It reports keys that a default or trigger assigns. */
function hasInsertReturning(version: string): boolean {
  const isMariadb = version.includes('MariaDB');
  return isMariadb && version.localeCompare('10.5', 'en', { numeric: true }) >= 0;
}

export async function readMysqlTables(connection: SqlConnection): Promise<SqlTable[]> {
  const [server] = await selectMetadata(connection, 'select version(), database()', [
    'version',
    'database',
  ]);
  if (!server?.database) {
    throw new SourceError('source_refused', 'The URL names no database: mysql://HOST/DATABASE');
  }
  const tableRows = await selectMetadata(connection, TABLES_QUERY, ['name', 'isTransactional']);
  const columnRows = await selectMetadata(connection, COLUMNS_QUERY, [
    'table',
    'name',
    'type',
    'isNullable',
    'defaultExpression',
    'isGenerated',
  ]);
  const constraintRows = await selectMetadata(connection, CONSTRAINTS_QUERY, [
    'table',
    'constraint',
    'column',
    'referencedTable',
    'referencedColumn',
  ]);
  const columnsByTable = groupItems(columnRows, (row) => row.table);
  const constraintsByTable = groupItems(constraintRows, (row) => row.table);

  return tableRows.map(({ name, isTransactional }) => {
    const constraints = constraintsByTable.get(name) ?? [];
    const primaryKeyParts = constraints.filter((part) => part.constraint === 'PRIMARY');
    const foreignKeyParts = constraints.filter((part) => part.referencedTable !== '');
    const keyNames = [...primaryKeyParts, ...foreignKeyParts].map((part) => part.column);
    const columns = (columnsByTable.get(name) ?? []).map((row) => {
      const attributes = {
        name: row.name,
        nativeType: row.type,
        isNullable: row.isNullable === '1',
        defaultExpression: row.defaultExpression,
        hasDefault: row.defaultExpression !== '' || row.isGenerated === '1',
        isGenerated: row.isGenerated === '1',
      };
      return createColumn(attributes, getMysqlColumnType(row.type, keyNames.includes(row.name)));
    });
    return {
      name,
      localName: name,
      columns,
      primaryKey: primaryKeyParts.map((part) => part.column),
      foreignKeys: assembleForeignKeys(foreignKeyParts),
      isReadOnly: isTransactional !== '1',
      columnByConstraint: new Map(constraints.map((part) => [part.constraint, part.column])),
      returning: hasInsertReturning(server.version) ? { insert: 'key' } : undefined,
    };
  });
}
