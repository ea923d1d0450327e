import { sql } from 'kysely';

import type { ResolvedLookup, ResolvedSelection } from './Catalog';
import { createParameter } from './compileStatement';
import type { Sql, SqlColumn, SqlDialect, SqlTable } from './SqlDialect';

/** Distinguishes a lookup's table from the form's table, which may be the same. */
const LOOKUP_ALIAS = 'rowpad_lookup';

export function referenceTable({ schemaName, localName }: SqlTable): Sql {
  return schemaName === undefined ? sql.id(localName) : sql.id(schemaName, localName);
}

export function referenceColumn(table: Pick<SqlTable, 'localName'>, column: SqlColumn): Sql {
  return sql.id(table.localName, column.schema.name);
}

export function referenceLookupColumn(column: SqlColumn): Sql {
  return referenceColumn({ localName: LOOKUP_ALIAS }, column);
}

export function referenceLookupTable(lookup: ResolvedLookup): Sql {
  return sql`${referenceTable(lookup.table)} ${sql.id(LOOKUP_ALIAS)}`;
}

/** The expression whose value `column.codec` decodes. */
export function selectColumn(reference: Sql, column: SqlColumn): Sql {
  return column.codec.wrapColumn?.(reference) ?? reference;
}

export function selectKeyColumns({ table, keyColumns }: ResolvedSelection): Sql[] {
  return keyColumns.map((column) => selectColumn(referenceColumn(table, column), column));
}

export function joinConditions(conditions: Sql[], operator: 'and' | 'or'): Sql {
  if (conditions.length === 0) return operator === 'and' ? sql`1 = 1` : sql`1 = 0`;
  return sql`(${sql.join(conditions, sql.raw(` ${operator} `))})`;
}

/** `select <results> <clauses>`, limited to `limit` rows. */
export function buildLimitedSelect(
  dialect: SqlDialect,
  results: Sql[],
  clauses: Sql,
  limit: number,
): Sql {
  const rowCount = sql.lit(limit);
  switch (dialect.limitSyntax) {
    case 'limit':
      return sql`select ${sql.join(results)} ${clauses} limit ${rowCount}`;
    case 'top':
      return sql`select top ${rowCount} ${sql.join(results)} ${clauses}`;
    case 'fetch':
      return sql`select ${sql.join(results)} ${clauses} fetch first ${rowCount} rows only`;
  }
}

/** The two expressions that are equal for a row and the row that it looks up. */
export function getLookupOperands(
  { dialect, table }: ResolvedSelection,
  { column, valueColumn }: ResolvedLookup,
): { own: Sql; foreign: Sql } {
  const own = referenceColumn(table, column);
  const foreign = referenceLookupColumn(valueColumn);
  if (column.typeFamily === valueColumn.typeFamily) return { own, foreign };
  return {
    own: dialect.convertToText(own, column),
    foreign: dialect.convertToText(foreign, valueColumn),
  };
}

/** A subquery, because a join would repeat the row if `valueColumn` is not unique. */
export function selectFromLookup(
  selection: ResolvedSelection,
  lookup: ResolvedLookup,
  result: Sql,
): Sql {
  const { own, foreign } = getLookupOperands(selection, lookup);
  const clauses = sql`from ${referenceLookupTable(lookup)} where ${foreign} = ${own}`;
  return sql`(${buildLimitedSelect(selection.dialect, [result], clauses, 1)})`;
}

export function buildKeyCondition({ table, keyColumns }: ResolvedSelection): Sql {
  const conditions = keyColumns.map(
    (column, index) =>
      sql`${referenceColumn(table, column)} = ${createParameter('key', index, column)}`,
  );
  return joinConditions(conditions, 'and');
}
