import iconv from 'iconv-lite';
import { PostgresQueryCompiler, sql } from 'kysely';
import pg from 'pg';

import type { Source } from '../Source';
import { checkServerUrl } from '../sql/checkServerUrl';
import { createLikePrefilter, createSearchPattern } from '../sql/createSearchPattern';
import { referenceColumn, selectColumn } from '../sql/fragments';
import type { Sql, SqlColumn, SqlDialect, SqlTable } from '../sql/SqlDialect';
import { SqlSource } from '../sql/SqlSource';
import { PostgresConnection } from './PostgresConnection';
import { readPostgresTables } from './readPostgresTables';

/** The types whose text is already canonical. `nativeType` starts with the name. */
const JSON_TYPE_PATTERN = /^(?:text|varchar|int[248]|numeric|date|uuid) /;

/** json_object makes every value a string, at about half the cost of row_to_json. */
function buildJsonObject(table: SqlTable, columns: SqlColumn[]): Sql {
  const names = columns.map((column) => sql.raw(pg.escapeLiteral(column.schema.name)));
  const texts = columns.map((column) => sql`${referenceColumn(table, column)}::text`);
  return sql`pg_catalog.json_object(array[${sql.join(names)}], array[${sql.join(texts)}])`;
}

/** Columns keep their ordinals, so that adding or dropping an empty one changes no hash. */
function hashColumns(table: SqlTable, columns: SqlColumn[]): Sql {
  const fields = Array.from({ length: columns.at(-1)?.ordinal ?? 0 }, (_, index) => {
    const column = columns.find(({ ordinal }) => ordinal === index + 1);
    return column ? referenceColumn(table, column) : sql`null`;
  });
  // Trailing nulls are trimmed as bytes, which is much faster than trimming UTF-8 text.
  return sql`md5(btrim(textsend(row(${sql.join(fields)})::text), ',)'))`;
}

function convertToText(reference: Sql, column: SqlColumn): Sql {
  const isBinary = column.typeFamily === 'bytea';
  return isBinary
    ? sql`encode(${reference}, 'hex')`
    : sql`${selectColumn(reference, column)}::text`;
}

/**
 * LIKE rejects most rows at half the cost of the regular expression. CASE fixes that order, and
 * lets the server reuse one plan for every search text. A nondeterministic collation supports no
 * pattern matching, and under "C" lower() changes ASCII letters only.
 */
function matchPatterns(text: Sql, getPattern: (index: number) => Sql): Sql {
  const operand = sql`${text} collate "C"`;
  return sql`case when lower(${operand}) like ${getPattern(0)} then ${operand} ~ ${getPattern(1)} end`;
}

/** The server refuses a parameter with a character that its encoding, such as WIN1251, lacks. */
function isStorable(text: string, serverEncoding: string): boolean {
  if (serverEncoding === 'UTF8' || !iconv.encodingExists(serverEncoding)) return true;
  return iconv.decode(iconv.encode(text, serverEncoding), serverEncoding) === text;
}

export function openPostgresSource(url: string): Source {
  checkServerUrl(url);
  let serverEncoding = '';
  const dialect: SqlDialect = {
    compiler: new PostgresQueryCompiler(),
    connectionLimits: { read: 8, filter: 4, search: 6, write: 16 },
    async openConnection() {
      const connection = await PostgresConnection.open(url);
      serverEncoding = connection.serverEncoding;
      return connection;
    },
    readTables: readPostgresTables,
    limitSyntax: 'limit',
    lockSyntax: 'forUpdate',
    hasRowComparison: true,
    hasExactRowCount: true,
    defaultValuesClause: sql`default values`,
    convertToText,
    search: {
      createPatterns: (foldedText) => [
        createLikePrefilter(foldedText),
        createSearchPattern(foldedText, (spelling) => isStorable(spelling, serverEncoding)),
      ],
      matchPatterns,
    },
    hashColumns,
    json: {
      supportsColumn: (column) => JSON_TYPE_PATTERN.test(column.nativeType),
      buildObject: buildJsonObject,
    },
    digestBlob: (reference) => sql`md5(${reference})`,
    transactionIds: { expression: 'txid_current()', statusQuery: 'select txid_status($1)' },
  };
  return new SqlSource(() => Promise.resolve(dialect));
}
