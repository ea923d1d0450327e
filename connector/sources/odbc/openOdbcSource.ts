import { DefaultQueryCompiler } from 'kysely';

import type { Source } from '../Source';
import { SourceError } from '../SourceError';
import { enforceTimeout } from '../sql/enforceTimeout';
import { selectColumn } from '../sql/fragments';
import type { SqlConnection } from '../sql/SqlConnection';
import type { SqlDialect } from '../sql/SqlDialect';
import { SqlSource } from '../sql/SqlSource';
import { WorkerConnection } from '../workers/WorkerConnection';
import { addAccessRelationships } from './addAccessRelationships';
import { identifyDbms } from './identifyDbms';
import { ODBC_PROFILES, type OdbcProfile } from './odbcProfiles';
import { parseConnectionString } from './parseConnectionString';
import { readOdbcTables } from './readOdbcTables';

class OdbcQueryCompiler extends DefaultQueryCompiler {
  constructor(private readonly quote: string) {
    super();
  }

  protected override getCurrentParameterPlaceholder(): string {
    return '?';
  }

  protected override getLeftIdentifierWrapper(): string {
    return this.quote;
  }

  protected override getRightIdentifierWrapper(): string {
    return this.quote;
  }
}

/** A driver's login error may quote the connection string. */
function removePasswords(error: unknown, connectionString: string): unknown {
  if (!(error instanceof SourceError)) return error;
  const message = parseConnectionString(connectionString)
    .filter(({ name, value }) => /^(?:pwd|password)$/i.test(name) && value !== '')
    .reduce((text, { value }) => text.replaceAll(value, '…'), error.message);
  return new SourceError(error.code, message.replace(/\s+/g, ' ').trim());
}

async function openOdbcConnection(
  connectionString: string,
  { connectionAttributes, setupStatements = [] }: Partial<OdbcProfile>,
): Promise<SqlConnection> {
  const address = [connectionString.replace(/;\s*$/, ''), connectionAttributes]
    .filter(Boolean)
    .join(';');
  const workerUrl = new URL('./odbc.worker.ts', import.meta.url);
  let connection: SqlConnection | undefined;
  try {
    connection = await WorkerConnection.open(workerUrl, address);
    for (const sql of setupStatements)
      await enforceTimeout(connection, connection.execute({ sql }));
    return connection;
  } catch (error) {
    await connection?.close();
    throw removePasswords(error, connectionString);
  }
}

export function createOdbcDialect(
  connectionString: string,
  dbmsName: string,
  quote: string,
): SqlDialect {
  const profile = ODBC_PROFILES[identifyDbms(dbmsName)];
  const quoteName = (name: string) => quote + name.replaceAll(quote, quote + quote) + quote;
  return {
    ...profile.dialect,
    compiler: new OdbcQueryCompiler(quote),
    openConnection: () => openOdbcConnection(connectionString, profile),
    readTables: (connection) => readOdbcTables(connection, profile, quoteName),
    hasExactRowCount: false,
    convertToText: selectColumn,
  };
}

function findAttribute(connectionString: string, lowerCaseName: string): string | undefined {
  return parseConnectionString(connectionString).find(
    ({ name }) => name.toLowerCase() === lowerCaseName,
  )?.value;
}

async function loadDialect(connectionString: string): Promise<SqlDialect> {
  // Until the DBMS names itself, the driver's name tells which attributes it needs.
  const driver = findAttribute(connectionString, 'driver');
  const { connectionAttributes } = ODBC_PROFILES[identifyDbms(driver ?? '')];
  const connection = await openOdbcConnection(connectionString, { connectionAttributes });
  const request = connection.execute({ sql: 'info', isCatalogCall: true });
  const { rows } = await enforceTimeout(connection, request).finally(() => connection.close());
  const [dbmsName = '', quote = ''] = rows[0]?.map(String) ?? [];
  const dialect = createOdbcDialect(connectionString, dbmsName, quote.trim() || '"');
  const accessPath = identifyDbms(dbmsName) === 'access' && findAttribute(connectionString, 'dbq');
  return accessPath ? addAccessRelationships(dialect, accessPath) : dialect;
}

export function openOdbcSource(connectionString: string): Source {
  return new SqlSource(() => loadDialect(connectionString));
}
