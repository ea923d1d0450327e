import { sql } from 'kysely';

import { MYSQL_SESSION_SETUP } from '../mysql/mysqlSessionSetup';
import type { SqlDialect, SqlTable } from '../sql/SqlDialect';
import { LOCK_TIMEOUT_MS } from '../sql/timeouts';
import type { Dbms } from './identifyDbms';

/** What ODBC does not standardize about a DBMS. */
export interface OdbcProfile {
  dialect: Pick<
    SqlDialect,
    | 'connectionLimits'
    | 'limitSyntax'
    | 'lockSyntax'
    | 'hasRowComparison'
    | 'defaultValuesClause'
    | 'identityQuery'
  >;
  /** Appended to the connection string, where an earlier attribute of the same name prevails. */
  connectionAttributes?: string;
  setupStatements: string[];
  defaultSchemaQuery?: string;
  /**
   * Corrects what the driver's catalog functions misreport. Returns a column's schema, table and
   * name, whether it is generated (1), and optionally its declared type and primary key ordinal.
   */
  columnDetailsQuery?: string;
  /** Returns the names of tables that cannot be rolled back. */
  readOnlyTablesQuery?: string;
  returning?: SqlTable['returning'];
}

const STANDARD_DIALECT: OdbcProfile['dialect'] = {
  connectionLimits: { read: 3, filter: 1, search: 2, write: 3 },
  limitSyntax: 'limit',
  lockSyntax: 'forUpdate',
  hasRowComparison: false,
  defaultValuesClause: sql`default values`,
};

const FILE_CONNECTION_LIMITS = { read: 2, filter: 1, search: 1, write: 1 };

export const ODBC_PROFILES: Record<Dbms, OdbcProfile> = {
  sqlServer: {
    dialect: {
      ...STANDARD_DIALECT,
      limitSyntax: 'top',
      lockSyntax: 'tableHint',
      // @@IDENTITY may be a trigger's, and OUTPUT is refused on a table that has a trigger.
      identityQuery: { sql: 'select scope_identity()', isInSameBatch: true },
    },
    setupStatements: [`set lock_timeout ${LOCK_TIMEOUT_MS}`],
    defaultSchemaQuery: 'select schema_name()',
    columnDetailsQuery: `select object_schema_name(object_id), object_name(object_id), name, 1
      from sys.columns where is_computed = 1 or type_name(system_type_id) = 'timestamp'`,
  },
  access: {
    dialect: {
      ...STANDARD_DIALECT,
      connectionLimits: FILE_CONNECTION_LIMITS,
      // TOP includes ties, which an order by a unique key does not have.
      limitSyntax: 'top',
      lockSyntax: 'update',
      identityQuery: { sql: 'select @@identity', isInSameBatch: false },
    },
    setupStatements: [],
  },
  postgres: {
    dialect: { ...STANDARD_DIALECT, hasRowComparison: true },
    connectionAttributes: 'LFConversion=0',
    setupStatements: [`set lock_timeout = ${LOCK_TIMEOUT_MS}`],
    defaultSchemaQuery: 'select current_schema()',
    columnDetailsQuery: `select table_schema, table_name, column_name,
        cast(is_identity = 'YES' or is_generated = 'ALWAYS' as integer),
        case when data_type = 'numeric' and numeric_precision is null then 'unconstrained' end
      from information_schema.columns where table_schema !~ '^(pg_|information_schema)'`,
    returning: { insert: 'key', update: 'key' },
  },
  mysql: {
    dialect: {
      ...STANDARD_DIALECT,
      defaultValuesClause: sql`() values ()`,
      identityQuery: { sql: 'select last_insert_id()', isInSameBatch: false },
    },
    setupStatements: [MYSQL_SESSION_SETUP],
    columnDetailsQuery: `select '', c.table_name, c.column_name,
        c.extra regexp '(VIRTUAL|STORED) GENERATED', c.column_type, k.ordinal_position
      from information_schema.columns c left join (
        select distinct table_name, column_name, ordinal_position
        from information_schema.key_column_usage
        where table_schema = database() and constraint_name = 'PRIMARY'
      ) k on k.table_name = c.table_name and k.column_name = c.column_name
      where c.table_schema = database()`,
    readOnlyTablesQuery: `select table_name from information_schema.tables
      where table_schema = database()
        and engine in (select engine from information_schema.engines where transactions = 'NO')`,
  },
  sqlite: {
    dialect: {
      ...STANDARD_DIALECT,
      connectionLimits: FILE_CONNECTION_LIMITS,
      lockSyntax: 'transaction',
      hasRowComparison: true,
      identityQuery: { sql: 'select last_insert_rowid()', isInSameBatch: false },
    },
    connectionAttributes: `NoCreat=1;SyncPragma=FULL;Timeout=${LOCK_TIMEOUT_MS}`,
    setupStatements: ['pragma foreign_keys = on'],
    columnDetailsQuery: `select '', t.name, c.name,
        c.pk and not exists (select 1 from pragma_index_list(t.name) where origin = 'pk'), c.type, c.pk
      from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table'`,
  },
  other: {
    dialect: { ...STANDARD_DIALECT, limitSyntax: 'fetch', lockSyntax: 'update' },
    setupStatements: [],
  },
};
