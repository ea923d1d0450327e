const NAME_PATTERNS = {
  sqlServer: /SQL Server/i,
  access: /^ACCESS$/i,
  postgres: /PostgreSQL/i,
  mysql: /MySQL|MariaDB/i,
  sqlite: /SQLite/i,
};

export type Dbms = keyof typeof NAME_PATTERNS | 'other';

/** `dbmsName` is the driver's SQL_DBMS_NAME. */
export function identifyDbms(dbmsName: string): Dbms {
  const entry = Object.entries(NAME_PATTERNS).find(([, pattern]) => pattern.test(dbmsName));
  return (entry?.[0] ?? 'other') as Dbms;
}
