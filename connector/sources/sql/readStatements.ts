import { sql } from 'kysely';

import type { RowQuery } from '../Source';
import { findColumn, type ResolvedSelection } from './Catalog';
import { type CompiledStatement, compileStatement, createParameter } from './compileStatement';
import {
  buildKeyCondition,
  buildLimitedSelect,
  joinConditions,
  referenceColumn,
  referenceTable,
  selectKeyColumns,
} from './fragments';
import { type BlobMode, buildRowResults } from './rowLayout';
import { buildSearchCondition, buildSearchTexts, getSearchedColumns } from './searchFragments';
import type { Sql, SqlColumn } from './SqlDialect';

function buildAfterCondition(selection: ResolvedSelection, isDescending = false): Sql {
  const operator = sql.raw(isDescending ? '<' : '>');
  const operands = selection.keyColumns.map((column, index) => ({
    reference: referenceColumn(selection.table, column),
    parameter: createParameter('after', index, column),
  }));
  if (selection.dialect.hasRowComparison) {
    const references = sql.join(operands.map((operand) => operand.reference));
    const parameters = sql.join(operands.map((operand) => operand.parameter));
    return sql`(${references}) ${operator} (${parameters})`;
  }
  // The leading `a >= ?` of `a >= ? and (a > ? or …)` gives the planner an index range.
  return operands.reduceRight<Sql>(
    (laterColumns, { reference, parameter }, index) =>
      index === operands.length - 1
        ? sql`${reference} ${operator} ${parameter}`
        : sql`(${reference} ${operator}= ${parameter} and (${reference} ${operator} ${parameter} or ${laterColumns}))`,
    sql``,
  );
}

/** The conditions of `query` other than its search. A row with a null key cannot be addressed. */
export function buildConditions(selection: ResolvedSelection, query: RowQuery): Sql[] {
  const { table, keyColumns } = selection;
  const conditions = query.key
    ? [buildKeyCondition(selection)]
    : keyColumns.map((column): Sql => sql`${referenceColumn(table, column)} is not null`);
  if (query.after) conditions.push(buildAfterCondition(selection, query.isDescending));
  if (query.filter) {
    const column = findColumn(table, query.filter.column);
    conditions.push(
      sql`${referenceColumn(table, column)} = ${createParameter('filter', 0, column)}`,
    );
  }
  return conditions;
}

/** What determines the SQL of `buildConditions` and of the order. */
export function getQueryShape(query: RowQuery): unknown[] {
  return [!query.key, !query.after, !query.isDescending, query.filter?.column, query.limit];
}

function buildOrderedSelect(
  selection: ResolvedSelection,
  query: RowQuery,
  parts: { results: Sql[]; conditions: Sql[]; isLocking?: boolean },
): Sql {
  const { dialect, table, keyColumns } = selection;
  const lockSyntax = parts.isLocking ? dialect.lockSyntax : undefined;
  const hint = sql.raw(lockSyntax === 'tableHint' ? ' with (updlock, holdlock)' : '');
  const direction = sql.raw(query.isDescending ? 'desc' : 'asc');
  const order = keyColumns.map((column) => sql`${referenceColumn(table, column)} ${direction}`);
  const condition = joinConditions(parts.conditions, 'and');
  const clauses = sql`from ${referenceTable(table)}${hint} where ${condition} order by ${sql.join(order)}`;
  const select = buildLimitedSelect(dialect, parts.results, clauses, query.limit);
  return lockSyntax === 'forUpdate' ? sql`${select} for update` : select;
}

export function compileRowSelect(
  selection: ResolvedSelection,
  query: RowQuery,
  { blobMode, isLocking = false }: { blobMode: BlobMode; isLocking?: boolean },
): CompiledStatement {
  const searchedColumns = query.search && getSearchedColumns(selection, query.search);
  const searchedNames = searchedColumns?.map((column) => column.schema.name);
  const shape = ['rows', blobMode, isLocking, searchedNames, ...getQueryShape(query)];
  return compileStatement(selection, shape, () => {
    const { results, digestIndexes } = buildRowResults(selection, blobMode);
    const conditions = buildConditions(selection, query);
    if (searchedColumns) conditions.push(buildSearchCondition(selection, searchedColumns));
    return {
      query: buildOrderedSelect(selection, query, { results, conditions, isLocking }),
      digestIndexes,
    };
  });
}

/** Selects the key, followed by the texts of `searchedColumns`. */
export function compileSearchBatch(
  selection: ResolvedSelection,
  query: RowQuery,
  searchedColumns: SqlColumn[],
): CompiledStatement {
  const searchedNames = searchedColumns.map((column) => column.schema.name);
  return compileStatement(selection, ['batch', searchedNames, ...getQueryShape(query)], () => {
    const texts = searchedColumns.flatMap((column) => buildSearchTexts(selection, column));
    const results = [...selectKeyColumns(selection), ...texts];
    const conditions = buildConditions(selection, query);
    return { query: buildOrderedSelect(selection, query, { results, conditions }) };
  });
}

export function compileBlobSelect(selection: ResolvedSelection, name: string): CompiledStatement {
  const { table } = selection;
  return compileStatement(selection, ['blob', name], () => {
    const reference = referenceColumn(table, findColumn(table, name));
    const condition = buildKeyCondition(selection);
    return { query: sql`select ${reference} from ${referenceTable(table)} where ${condition}` };
  });
}

/** Returns a row if some key is repeated or has a null part. */
export function compileKeyViolationSelect(selection: ResolvedSelection): CompiledStatement {
  const { dialect, table, keyColumns } = selection;
  return compileStatement(selection, ['keyViolation'], () => {
    const references = keyColumns.map((column) => referenceColumn(table, column));
    const nullConditions = references.map((reference) => sql`${reference} is null`);
    const violation = joinConditions([sql`count(*) > 1`, ...nullConditions], 'or');
    const clauses = sql`from ${referenceTable(table)} group by ${sql.join(references)} having ${violation}`;
    return { query: buildLimitedSelect(dialect, references, clauses, 1) };
  });
}
