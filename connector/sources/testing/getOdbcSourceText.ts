import type { Engine } from './testDatabases';

export const ODBC_DRIVER_VARIABLES = {
  postgres: 'TEST_ODBC_POSTGRES_DRIVER',
  mysql: 'TEST_ODBC_MYSQL_DRIVER',
  sqlite: 'TEST_ODBC_SQLITE_DRIVER',
};

/** The `odbc:` source that reaches the same database as `sourceText`. */
export function getOdbcSourceText({ engine, sourceText }: { engine: Engine; sourceText: string }) {
  const driver = `odbc:Driver={${process.env[ODBC_DRIVER_VARIABLES[engine]]}}`;
  if (engine === 'sqlite') return `${driver};Database=${sourceText}`;
  const { hostname, port, pathname, username, password } = new URL(sourceText);
  const login = `UID=${decodeURIComponent(username)};PWD=${decodeURIComponent(password)}`;
  return `${driver};Server=${hostname};Port=${port};Database=${pathname.slice(1)};${login}`;
}
