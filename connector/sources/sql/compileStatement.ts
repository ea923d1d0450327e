import { createQueryId, sql } from 'kysely';

import type { ResolvedSelection } from './Catalog';
import { computeDigest } from './computeDigest';
import { createUnavailableError, DriverError } from './DriverError';
import { enforceTimeout } from './enforceTimeout';
import type {
  ExecuteOptions,
  SqlConnection,
  SqlResult,
  SqlStatement,
  SqlValue,
} from './SqlConnection';
import type { Sql, SqlColumn } from './SqlDialect';

/** The values of a statement's parameters, by role and then by index. */
export type Bindings = Partial<
  Record<'key' | 'after' | 'filter' | 'search' | 'values', SqlValue[]>
>;

/** Takes the position of a value in a compiled statement, so that one compilation serves many. */
interface Placeholder {
  role: keyof Bindings;
  index: number;
  column?: SqlColumn;
}

export interface CompiledStatement {
  statement: SqlStatement;
  placeholders: readonly Placeholder[];
}

export interface StatementTemplate {
  query: Sql;
  digestIndexes?: number[];
}

export function createParameter(role: keyof Bindings, index: number, column?: SqlColumn): Sql {
  const parameter = sql.val<Placeholder>({ role, index, column });
  return column?.codec.wrapParameter?.(parameter) ?? parameter;
}

/** Compiles a statement once for each `shape`, which must determine its SQL. */
export function compileStatement(
  selection: ResolvedSelection,
  shape: unknown[],
  buildTemplate: () => StatementTemplate,
): CompiledStatement {
  const cacheKey = JSON.stringify(shape);
  const cachedStatement = selection.statements.get(cacheKey);
  if (cachedStatement) return cachedStatement;
  const { query, digestIndexes } = buildTemplate();
  const { compiler } = selection.dialect;
  const compiledQuery = compiler.compileQuery(query.toOperationNode(), createQueryId());
  const placeholders = compiledQuery.parameters as readonly Placeholder[];
  const statement = {
    sql: compiledQuery.sql,
    // A statement prepared under an earlier schema keeps that schema's parameter types.
    name: computeDigest(selection.catalogId + compiledQuery.sql),
    parameterTypes: placeholders.map((placeholder) => placeholder.column?.parameterType),
    digestIndexes,
  };
  selection.statements.set(cacheKey, { statement, placeholders });
  return { statement, placeholders };
}

export async function executeStatement(
  connection: SqlConnection,
  { statement, placeholders }: CompiledStatement,
  bindings: Bindings,
  options: ExecuteOptions & { timeoutMs?: number } = {},
): Promise<SqlResult> {
  if (options.signal?.aborted) throw createUnavailableError('the request was cancelled');
  const parameters = placeholders.map(({ role, index }) => bindings[role]?.[index] ?? null);
  try {
    const execution = connection.execute(statement, parameters, options);
    return await enforceTimeout(connection, execution, options.timeoutMs);
  } catch (error) {
    if (!(error instanceof DriverError) || error.failure.parameterIndex === undefined) throw error;
    const column = placeholders[error.failure.parameterIndex]?.column?.schema.name;
    throw new DriverError({ ...error.failure, column });
  }
}
