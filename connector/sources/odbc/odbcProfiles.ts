import { sql } from 'kysely';

import { getMysqlColumnType } from '../mysql/mysqlColumnTypes';
import { MYSQL_SESSION_SETUP } from '../mysql/mysqlSessionSetup';
import { instantCodec, MONEY_TYPE } from '../postgres/postgresColumnTypes';
import type { ColumnCodec, ColumnType, SqlDialect, SqlTable } from '../sql/SqlDialect';
import { LOCK_TIMEOUT_MS } from '../sql/timeouts';
import type { Dbms } from './identifyDbms';
import {
  MYSQL_SCHEMA_QUERIES,
  POSTGRES_SCHEMA_QUERIES,
  type SchemaQueries,
  SQL_SERVER_SCHEMA_QUERIES,
  SQLITE_SCHEMA_QUERIES,
} from './schemaQueries';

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
  schemaQueries?: SchemaQueries;
  /** For a type that the driver converts wrongly. Its values are exchanged as text. */
  getNativeType?(typeName: string, isKey: boolean): ColumnType | undefined;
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

/** PostgreSQL's driver drops the offset of a timestamptz, in both directions. */
const castInstantCodec: ColumnCodec = {
  ...instantCodec,
  wrapColumn: (reference) => sql`cast(${reference} as text)`,
  wrapParameter: (parameter) => sql`cast(cast(${parameter} as text) as timestamptz)`,
};

const POSTGRES_NATIVE_TYPES = new Map<string, ColumnType>([
  ['timestamptz', { dataType: 'datetime', hasOffset: true, codec: castInstantCodec }],
  ['money', MONEY_TYPE],
]);

/** An enum key is compared by its ordinal, which cannot be passed as text. */
function getMysqlNativeType(typeName: string, isKey: boolean): ColumnType | undefined {
  const isMisread =
    /^(?:bit|timestamp)\b|^\w*int\b.* zerofill$/.test(typeName) ||
    (typeName.startsWith('enum(') && !isKey);
  return isMisread ? getMysqlColumnType(typeName, isKey) : undefined;
}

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
    schemaQueries: SQL_SERVER_SCHEMA_QUERIES,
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
    schemaQueries: POSTGRES_SCHEMA_QUERIES,
    getNativeType: (typeName) => POSTGRES_NATIVE_TYPES.get(typeName),
    returning: { insert: 'key', update: 'key' },
  },
  mysql: {
    dialect: {
      ...STANDARD_DIALECT,
      defaultValuesClause: sql`() values ()`,
      identityQuery: { sql: 'select last_insert_id()', isInSameBatch: false },
    },
    setupStatements: [MYSQL_SESSION_SETUP],
    schemaQueries: MYSQL_SCHEMA_QUERIES,
    getNativeType: getMysqlNativeType,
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
    schemaQueries: SQLITE_SCHEMA_QUERIES,
  },
  other: {
    dialect: { ...STANDARD_DIALECT, limitSyntax: 'fetch', lockSyntax: 'update' },
    setupStatements: [],
  },
};
