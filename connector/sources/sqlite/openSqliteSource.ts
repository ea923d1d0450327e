import { resolve } from 'node:path';

import { sql, SqliteQueryCompiler } from 'kysely';

import type { Source } from '../Source';
import type { Sql, SqlColumn, SqlDialect } from '../sql/SqlDialect';
import { SqlSource } from '../sql/SqlSource';
import { WorkerConnection } from '../workers/WorkerConnection';
import { readSqliteTables, type SampleCache } from './readSqliteTables';

function convertToText(reference: Sql, { schema }: SqlColumn): Sql {
  if (!schema.scale) return reference;
  const paddedNumber = sql`printf('%.*f', ${sql.lit(schema.scale)}, ${reference})`;
  return sql`iif(typeof(${reference}) in ('integer', 'real'), ${paddedNumber}, ${reference})`;
}

export function openSqliteSource(path: string): Source {
  const workerUrl = new URL('./sqlite.worker.ts', import.meta.url);
  const absolutePath = resolve(path);
  const samples: SampleCache = new Map();
  const dialect: SqlDialect = {
    compiler: new SqliteQueryCompiler(),
    connectionLimits: { read: 2, filter: 1, search: 2, write: 1 },
    openConnection: () => WorkerConnection.open(workerUrl, absolutePath),
    readTables: (connection) => readSqliteTables(connection, samples),
    limitSyntax: 'limit',
    lockSyntax: 'transaction',
    hasRowComparison: true,
    hasExactRowCount: true,
    defaultValuesClause: sql`default values`,
    convertToText,
  };
  return new SqlSource(() => Promise.resolve(dialect));
}
