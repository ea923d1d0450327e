import type {
  RowKey,
  RowQuery,
  RowSelection,
  Source,
  SourceRow,
  SourceTransaction,
  TableSchema,
  TransactionOutcome,
} from '../Source';
import { SourceError } from '../SourceError';
import { Catalog, findColumn } from './Catalog';
import { executeStatement } from './compileStatement';
import { ConnectionPool } from './ConnectionPool';
import { createSourceError, createUnavailableError, DriverError } from './DriverError';
import { encodeKey } from './encodeValues';
import { enforceTimeout } from './enforceTimeout';
import { explainWriteFailure } from './explainWriteFailure';
import { compileBlobSelect, compileKeyViolationSelect } from './readStatements';
import { RowReader } from './RowReader';
import type { SqlConnection } from './SqlConnection';
import type { Lane, SqlDialect } from './SqlDialect';
import { SqlTransaction, type TransactionStep } from './SqlTransaction';

/** For reading a whole schema or a whole table, which no device waits for. */
const INSPECTION_TIMEOUT_MS = 120_000;

const OUTCOME_BY_STATUS: Record<string, TransactionOutcome> = {
  committed: 'committed',
  aborted: 'aborted',
  'in progress': 'in_progress',
};

function isSchemaMismatch(error: unknown): boolean {
  return error instanceof SourceError && error.code === 'unknown_field';
}

function getLane({ search, filter }: RowQuery): Lane {
  if (search) return 'search';
  return filter ? 'filter' : 'read';
}

/** A Source on any SQL engine. It connects on first use, and again after an outage. */
export class SqlSource implements Source {
  private pendingPool?: Promise<ConnectionPool>;
  private pendingCatalog?: Promise<Catalog>;
  private catalog?: Catalog;

  /** `loadDialect` may need the database, and is called again after it rejects. */
  constructor(private readonly loadDialect: () => Promise<SqlDialect>) {}

  async listTables(): Promise<TableSchema[]> {
    return (await this.loadCatalog()).listTables();
  }

  isUniqueKey(table: string, keyColumns: string[]): Promise<boolean> {
    return this.read('search', async (connection, catalog) => {
      const selection = catalog.resolveSelection({ table, keyColumns, columns: [], lookups: [] });
      if (keyColumns.length === 0) return false;
      const isRequired = selection.keyColumns.every((column) => !column.schema.isNullable);
      if (selection.isKeyEnforced && isRequired) return true;
      const statement = compileKeyViolationSelect(selection);
      const options = { timeoutMs: INSPECTION_TIMEOUT_MS };
      return (await executeStatement(connection, statement, {}, options)).rows.length === 0;
    });
  }

  async readRows(
    rowSelection: RowSelection,
    query: RowQuery,
    signal?: AbortSignal,
  ): Promise<SourceRow[]> {
    const effectiveQuery = query.search?.text === '' ? { ...query, search: undefined } : query;
    try {
      return await this.read(getLane(effectiveQuery), (connection, catalog) => {
        const selection = catalog.resolveSelection(rowSelection);
        const reader = new RowReader(connection, selection, catalog.blobDigests, signal);
        return reader.readRows(effectiveQuery);
      });
    } catch (error) {
      if (error instanceof DriverError && error.failure.isParameterRefused) return [];
      throw error;
    }
  }

  readBlob(rowSelection: RowSelection, key: RowKey, column: string): Promise<Uint8Array | null> {
    return this.read('read', async (connection, catalog) => {
      const selection = catalog.resolveSelection(rowSelection);
      const statement = compileBlobSelect(selection, column);
      const encodedKey = encodeKey(selection, key);
      if (!encodedKey) return null;
      const { rows } = await executeStatement(connection, statement, { key: encodedKey });
      const content = rows[0]?.[0];
      return content instanceof Uint8Array ? content : null;
    });
  }

  async runTransaction<Result>(
    work: (transaction: SourceTransaction) => Promise<Result>,
  ): Promise<Result> {
    const catalog = this.catalog ?? (await this.loadCatalog());
    let transaction: SqlTransaction | undefined;
    try {
      return await this.withConnection('write', async (connection) => {
        transaction = new SqlTransaction(catalog, connection);
        return transaction.run(work);
      });
    } catch (error) {
      throw await this.explainFailure(error, catalog, transaction?.lastStep);
    }
  }

  async getTransactionOutcome(transactionId: string): Promise<TransactionOutcome> {
    const sql = (await this.getPool()).dialect.transactionIds?.statusQuery;
    if (sql === undefined) return 'unknown';
    try {
      const { rows } = await this.withConnection('read', (connection) =>
        enforceTimeout(connection, connection.execute({ sql }, [transactionId])),
      );
      return OUTCOME_BY_STATUS[String(rows[0]?.[0])] ?? 'unknown';
    } catch (error) {
      // After a restore from a backup, the id may not have been assigned yet.
      if (error instanceof SourceError && error.code === 'value_invalid') return 'unknown';
      throw error;
    }
  }

  async close(): Promise<void> {
    const pool = await this.pendingPool?.catch(() => undefined);
    await pool?.close();
  }

  private getPool(): Promise<ConnectionPool> {
    this.pendingPool ??= this.loadDialect().then(
      (dialect) => new ConnectionPool(dialect),
      (error: unknown) => {
        this.pendingPool = undefined;
        throw error;
      },
    );
    return this.pendingPool;
  }

  private async withConnection<Result>(
    lane: Lane,
    work: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return (await this.getPool()).withConnection(lane, work);
  }

  /** Concurrent callers share one reading. */
  private loadCatalog(): Promise<Catalog> {
    this.pendingCatalog ??= this.readCatalog().finally(() => (this.pendingCatalog = undefined));
    return this.pendingCatalog;
  }

  /** Keeps the current catalog, and so its caches, while the schema is unchanged. */
  private async readCatalog(): Promise<Catalog> {
    const { dialect } = await this.getPool();
    const tables = await this.withConnection('read', (connection) =>
      enforceTimeout(connection, dialect.readTables(connection), INSPECTION_TIMEOUT_MS),
    );
    const catalog = new Catalog(dialect, tables);
    if (this.catalog?.id !== catalog.id) this.catalog = catalog;
    return this.catalog;
  }

  /** Runs `work`, and once more on the live schema if the schema has changed. */
  private async read<Result>(
    lane: Lane,
    work: (connection: SqlConnection, catalog: Catalog) => Promise<Result>,
  ): Promise<Result> {
    const runWork = (catalog: Catalog) =>
      this.withConnection(lane, (connection) => work(connection, catalog));
    try {
      return await runWork(this.catalog ?? (await this.loadCatalog()));
    } catch (error) {
      if (!isSchemaMismatch(error)) throw error;
      return runWork(await this.loadCatalog());
    }
  }

  private async explainFailure(
    error: unknown,
    catalog: Catalog,
    step?: TransactionStep,
  ): Promise<unknown> {
    if (!step) return error;
    if (isSchemaMismatch(error)) {
      // These throw unknown_field if the step itself names something that no longer exists.
      const liveCatalog = await this.loadCatalog();
      const { table } = liveCatalog.resolveSelection(step.selection);
      for (const name of Object.keys(step.values)) findColumn(table, name);
      if (liveCatalog !== catalog) {
        return createUnavailableError(`the schema of "${table.name}" changed during the write`);
      }
      // The missing object is one that a trigger or a default uses.
      return error instanceof DriverError
        ? createSourceError({ code: 'source_refused', detail: error.failure.detail })
        : error;
    }
    if (!(error instanceof DriverError)) return error;
    const { table } = catalog.resolveSelection(step.selection);
    return explainWriteFailure(this, table, step, error.failure);
  }
}
