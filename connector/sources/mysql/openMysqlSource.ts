import { MysqlQueryCompiler, sql } from 'kysely';

import type { Source } from '../Source';
import { checkServerUrl } from '../sql/checkServerUrl';
import { hexCodec } from '../sql/codecs';
import { createSearchPattern } from '../sql/createSearchPattern';
import { selectColumn } from '../sql/fragments';
import type { Sql, SqlColumn, SqlDialect } from '../sql/SqlDialect';
import { SqlSource } from '../sql/SqlSource';
import { MysqlConnection } from './MysqlConnection';
import { readMysqlTables } from './readMysqlTables';

function convertToText(reference: Sql, column: SqlColumn): Sql {
  let value = column.schema.dataType === 'datetime' ? reference : selectColumn(reference, column);
  if (column.codec === hexCodec) value = sql`hex(${reference})`;
  return sql`convert(${value} using utf8mb4)`;
}

export function openMysqlSource(url: string): Source {
  checkServerUrl(url);
  const dialect: SqlDialect = {
    compiler: new MysqlQueryCompiler(),
    connectionLimits: { read: 8, filter: 4, search: 6, write: 16 },
    openConnection: () => MysqlConnection.open(url),
    readTables: readMysqlTables,
    limitSyntax: 'limit',
    lockSyntax: 'forUpdate',
    hasRowComparison: false,
    hasExactRowCount: true,
    defaultValuesClause: sql`() values ()`,
    identityQuery: { sql: 'select last_insert_id()', isInSameBatch: false },
    convertToText,
    search: {
      createPatterns: (foldedText) => [createSearchPattern(foldedText)],
      matchPatterns: (text, getPattern) => sql`${text} collate utf8mb4_bin regexp ${getPattern(0)}`,
    },
    digestBlob: (reference) => sql`left(sha2(${reference}, 256), 32)`,
  };
  return new SqlSource(() => Promise.resolve(dialect));
}
