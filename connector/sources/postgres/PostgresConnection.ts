import { Socket } from 'node:net';

import pg from 'pg';

import { createUnavailableError, describeConnectionError, DriverError } from '../sql/DriverError';
import { enforceTimeout } from '../sql/enforceTimeout';
import { sendCancellation } from '../sql/sendCancellation';
import type {
  ExecuteOptions,
  SqlConnection,
  SqlResult,
  SqlStatement,
  SqlValue,
} from '../sql/SqlConnection';
import { classifySqlState } from '../sql/sqlStates';
import { CONNECT_TIMEOUT_MS, LOCK_TIMEOUT_MS } from '../sql/timeouts';

/** The server keeps a prepared statement until its session ends. */
const MAX_PREPARED_STATEMENTS = 500;
/** Releases the locks of a transaction whose connection was lost silently. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** A prepared statement's column or parameter types no longer match the table's. */
const STALE_STATEMENT_STATES = ['0A000', '42804', '42883'];

/** TimeZone is left as it is: defaults and triggers that use now() depend on it. */
const SESSION_SETUP_QUERY = `select pg_backend_pid(), current_setting('server_encoding'),
  set_config('client_encoding', 'UTF8', false),
  set_config('DateStyle', 'ISO', false),
  set_config('extra_float_digits', '3', false),
  set_config('synchronous_commit', replace(current_setting('synchronous_commit'), 'off', 'local'), false),
  set_config('lock_timeout', '${LOCK_TIMEOUT_MS}', false),
  set_config('idle_in_transaction_session_timeout', '${IDLE_TRANSACTION_TIMEOUT_MS}', false)`;

const keepText = (text: string) => text;

/** The default parsers shift dates and round numbers, so everything but bytea stays text. */
const rawTypes: pg.CustomTypesConfig = {
  getTypeParser: (oid) =>
    oid === pg.types.builtins.BYTEA ? (pg.types.getTypeParser(oid) as typeof keepText) : keepText,
};

function convertDatabaseError(error: pg.DatabaseError): DriverError {
  const sqlState = error.code ?? '';
  const code = classifySqlState(sqlState);
  const context = error.where ?? '';
  const isFromTrigger = context.includes('PL/');
  // Data errors and RAISE can quote a value. Other messages name only database objects.
  const isMessageSafe = !isFromTrigger && /^(?:0[8A]|2[358]|3D|4|5)/.test(sqlState);
  const parameterNumber =
    !isFromTrigger && sqlState.startsWith('22') && /\$(\d+)/.exec(context)?.[1];
  return new DriverError({
    code,
    detail: `${isMessageSafe ? `${error.message}, ` : ''}SQLSTATE ${sqlState}`,
    column: error.column,
    constraint: error.constraint,
    isParameterRefused: Boolean(parameterNumber),
    parameterIndex: parameterNumber ? Number(parameterNumber) - 1 : undefined,
  });
}

export class PostgresConnection implements SqlConnection {
  serverEncoding = '';
  private isOpen = true;
  private processId = '';
  private pendingQueryCount = 0;
  private readonly statementNames = new Set<string>();
  private readonly socket = new Socket();
  private readonly client: pg.Client;

  private constructor(private readonly url: string) {
    this.client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      fallback_application_name: 'Rowpad Connector',
      keepAlive: true,
      pipeline: true,
      stream: () => this.socket,
      types: rawTypes,
    });
    this.client.on('error', () => (this.isOpen = false));
  }

  static async open(url: string): Promise<PostgresConnection> {
    let connection: PostgresConnection | undefined;
    try {
      connection = new PostgresConnection(url);
      await connection.client.connect();
      const setup = connection.execute({ sql: SESSION_SETUP_QUERY });
      const { rows } = await enforceTimeout(connection, setup, CONNECT_TIMEOUT_MS);
      connection.processId = String(rows[0]?.[0]);
      connection.serverEncoding = String(rows[0]?.[1]);
      return connection;
    } catch (error) {
      connection?.socket.destroy();
      throw error instanceof DriverError
        ? error
        : createUnavailableError(describeConnectionError(error));
    }
  }

  get isReusable(): boolean {
    return this.isOpen && this.statementNames.size < MAX_PREPARED_STATEMENTS;
  }

  async execute(
    { sql, name }: SqlStatement,
    parameters: SqlValue[] = [],
    { signal }: ExecuteOptions = {},
  ): Promise<SqlResult> {
    const cancelStatement = () => void this.cancelStatement();
    signal?.addEventListener('abort', cancelStatement);
    if (name !== undefined) this.statementNames.add(name);
    try {
      const result = await this.sendQuery({
        text: sql,
        name,
        values: parameters,
        rowMode: 'array',
      });
      return { rows: result.rows, affectedRowCount: result.rowCount ?? 0 };
    } finally {
      signal?.removeEventListener('abort', cancelStatement);
    }
  }

  /** Does not wait for the reply, so that BEGIN shares a packet with the first statement. */
  beginTransaction(): Promise<unknown> {
    this.socket.cork();
    process.nextTick(() => this.socket.uncork());
    this.sendQuery('begin').catch(() => this.close());
    return Promise.resolve();
  }

  async endTransaction(action: 'commit' | 'rollback'): Promise<void> {
    const { command } = await this.sendQuery(action);
    // COMMIT after a failed statement succeeds, as a ROLLBACK.
    if (command !== action.toUpperCase()) {
      throw new DriverError({ code: 'source_refused', detail: 'the transaction was aborted' });
    }
  }

  close(): Promise<void> {
    const isIdle = this.isOpen && this.pendingQueryCount === 0;
    this.isOpen = false;
    if (isIdle) {
      this.socket.unref();
      void this.client.end();
    } else {
      this.socket.destroy();
    }
    return Promise.resolve();
  }

  private async sendQuery(
    query: pg.QueryArrayConfig<SqlValue[]> | string,
  ): Promise<pg.QueryResult<SqlValue[]>> {
    this.pendingQueryCount += 1;
    try {
      // With the driver's own promise, every result survives until a full garbage collection.
      return await new Promise((resolve, reject) => {
        this.client.query(
          new pg.Query<SqlValue[], SqlValue[]>(query, (error, result) =>
            error ? reject(error) : resolve(result),
          ),
        );
      });
    } catch (error) {
      throw this.handleError(error, typeof query === 'string' ? undefined : query.name);
    } finally {
      this.pendingQueryCount -= 1;
    }
  }

  private handleError(error: unknown, statementName: string | undefined): DriverError {
    if (!(error instanceof pg.DatabaseError)) {
      this.isOpen = false;
      return createUnavailableError(describeConnectionError(error));
    }
    if (statementName !== undefined && STALE_STATEMENT_STATES.includes(error.code ?? '')) {
      this.isOpen = false;
      return new DriverError({ code: 'unknown_field', detail: error.message });
    }
    if (/^(?:08|57P)/.test(error.code ?? '')) this.isOpen = false;
    return convertDatabaseError(error);
  }

  /** The connection is not reused, because a late cancellation would hit its next statement. */
  private async cancelStatement(): Promise<void> {
    this.isOpen = false;
    const sql = `select pg_cancel_backend(${this.processId})`;
    await sendCancellation(() => PostgresConnection.open(this.url), sql);
  }
}
