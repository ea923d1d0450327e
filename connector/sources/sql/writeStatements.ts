import { sql } from 'kysely';

import type { RowQuery } from '../Source';
import type { ResolvedSelection } from './Catalog';
import { type CompiledStatement, compileStatement, createParameter } from './compileStatement';
import {
  buildKeyCondition,
  joinConditions,
  referenceTable,
  selectColumn,
  selectKeyColumns,
} from './fragments';
import { buildConditions, getQueryShape } from './readStatements';
import { buildRowResults } from './rowLayout';
import type { Sql, SqlColumn } from './SqlDialect';

export type WriteOperation = 'insert' | 'update';

export function getReturningMode(
  { table, lookups, isKeyEnforced }: ResolvedSelection,
  operation: WriteOperation,
): 'row' | 'key' | undefined {
  const mode = table.returning?.[operation];
  // A subquery in RETURNING sees the table as it was before the write, and only a reread shows
  // that a key without a constraint is still unique.
  const needsReread = !isKeyEnforced || lookups.some((lookup) => lookup.table === table);
  return mode === 'row' && needsReread ? 'key' : mode;
}

/** The last result column is the transaction id, where the engine has one. */
function buildReturningClause(selection: ResolvedSelection, operation: WriteOperation): Sql {
  const mode = getReturningMode(selection, operation);
  if (!mode) return sql``;
  const results =
    mode === 'row' ? buildRowResults(selection, 'digest').results : selectKeyColumns(selection);
  const { transactionIds } = selection.dialect;
  if (transactionIds) results.push(sql.raw(transactionIds.expression));
  return sql` returning ${sql.join(results)}`;
}

function buildInsert(selection: ResolvedSelection, columns: SqlColumn[]): Sql {
  const { dialect, table } = selection;
  const names = sql.join(columns.map((column) => sql.id(column.schema.name)));
  const parameters = columns.map((column, index) => createParameter('values', index, column));
  const values =
    columns.length > 0
      ? sql`(${names}) values (${sql.join(parameters)})`
      : dialect.defaultValuesClause;
  const suffix = dialect.identityQuery?.isInSameBatch
    ? sql`; ${sql.raw(dialect.identityQuery.sql)}`
    : buildReturningClause(selection, 'insert');
  return sql`insert ${table.conflictClause ?? sql``} into ${referenceTable(table)} ${values}${suffix}`;
}

function buildUpdate(selection: ResolvedSelection, columns: SqlColumn[]): Sql {
  const { table } = selection;
  const assignments = columns.map(
    (column, index) =>
      sql`${sql.id(column.schema.name)} = ${createParameter('values', index, column)}`,
  );
  const target = sql`${table.conflictClause ?? sql``} ${referenceTable(table)}`;
  const returning = buildReturningClause(selection, 'update');
  return sql`update ${target} set ${sql.join(assignments)} where ${buildKeyCondition(selection)}${returning}`;
}

export function compileWrite(
  selection: ResolvedSelection,
  operation: WriteOperation,
  columns: SqlColumn[],
): CompiledStatement {
  const shape = [operation, ...columns.map((column) => column.schema.name)];
  const buildQuery = operation === 'insert' ? buildInsert : buildUpdate;
  return compileStatement(selection, shape, () => ({ query: buildQuery(selection, columns) }));
}

export function compileDefaultSelect(
  selection: ResolvedSelection,
  column: SqlColumn,
): CompiledStatement {
  return compileStatement(selection, ['default', column.schema.name], () => ({
    query: sql`select ${selectColumn(sql.raw(`(${column.defaultExpression})`), column)}`,
  }));
}

export function compileDelete(selection: ResolvedSelection): CompiledStatement {
  return compileStatement(selection, ['delete'], () => ({
    query: sql`delete from ${referenceTable(selection.table)} where ${buildKeyCondition(selection)}`,
  }));
}

/** Takes write locks in an engine that has no locking read, by assigning a column to itself. */
export function compileLockingUpdate(
  selection: ResolvedSelection,
  query: RowQuery,
): CompiledStatement | undefined {
  const { table, keyColumns } = selection;
  const writableColumns = table.columns.filter((column) => !column.schema.isGenerated);
  const column =
    writableColumns.find((candidate) => !keyColumns.includes(candidate)) ?? writableColumns[0];
  if (!column) return undefined;
  return compileStatement(selection, ['lock', ...getQueryShape(query)], () => {
    const name = sql.id(column.schema.name);
    const condition = joinConditions(buildConditions(selection, query), 'and');
    return { query: sql`update ${referenceTable(table)} set ${name} = ${name} where ${condition}` };
  });
}
