import mysql from 'mysql2/promise';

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
import { CONNECT_TIMEOUT_MS } from '../sql/timeouts';
import { classifyMysqlError } from './classifyMysqlError';
import { MYSQL_SESSION_SETUP } from './mysqlSessionSetup';

/** The server's limit, max_prepared_stmt_count, is shared by all sessions. */
const MAX_PREPARED_STATEMENTS = 100;

function convertParameter(value: SqlValue): SqlValue {
  return value instanceof Uint8Array
    ? Buffer.from(value.buffer, value.byteOffset, value.length)
    : value;
}

export class MysqlConnection implements SqlConnection {
  isReusable = true;
  /** Rejects the statement in progress, which mysql2 abandons when its connection is destroyed. */
  private rejectStatement?: (error: DriverError) => void;

  private constructor(
    private readonly url: string,
    private readonly connection: mysql.Connection,
  ) {
    connection.on('error', () => (this.isReusable = false));
  }

  static async open(url: string): Promise<MysqlConnection> {
    const driverConnection = await mysql
      .createConnection({
        uri: url,
        charset: 'utf8mb4',
        connectTimeout: CONNECT_TIMEOUT_MS,
        supportBigNumbers: true,
        bigNumberStrings: true,
        dateStrings: true,
        jsonStrings: true,
        rowsAsArray: true,
        maxPreparedStatements: MAX_PREPARED_STATEMENTS,
      })
      .catch((error: unknown) => {
        throw createUnavailableError(describeConnectionError(error));
      });
    const connection = new MysqlConnection(url, driverConnection);
    try {
      await enforceTimeout(connection, connection.sendCommand(MYSQL_SESSION_SETUP));
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  }

  /** Always a prepared statement: the text protocol returns FLOAT values with other digits. */
  async execute(
    { sql }: SqlStatement,
    parameters: SqlValue[] = [],
    { signal }: ExecuteOptions = {},
  ): Promise<SqlResult> {
    const cancelStatement = () => void this.cancelStatement();
    signal?.addEventListener('abort', cancelStatement);
    try {
      const [result] = await this.runOperation(() =>
        this.connection.execute<mysql.RowDataPacket[][] | mysql.ResultSetHeader>(
          sql,
          parameters.map(convertParameter),
        ),
      );
      if (!Array.isArray(result)) return { rows: [], affectedRowCount: result.affectedRows };
      return { rows: result as unknown as SqlValue[][], affectedRowCount: result.length };
    } finally {
      signal?.removeEventListener('abort', cancelStatement);
    }
  }

  beginTransaction(): Promise<unknown> {
    return this.sendCommand('begin');
  }

  endTransaction(action: 'commit' | 'rollback'): Promise<unknown> {
    return this.sendCommand(action);
  }

  close(): Promise<void> {
    if (this.isReusable && !this.rejectStatement) void this.connection.end().catch(() => undefined);
    else this.connection.destroy();
    this.isReusable = false;
    this.rejectStatement?.(createUnavailableError('the connection is closed'));
    return Promise.resolve();
  }

  private sendCommand(sql: string): Promise<unknown> {
    return this.runOperation(() => this.connection.query(sql));
  }

  private async runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await new Promise((resolve, reject) => {
        this.rejectStatement = reject;
        operation().then(resolve, reject);
      });
    } catch (error) {
      throw error instanceof DriverError ? error : this.handleError(error);
    } finally {
      this.rejectStatement = undefined;
    }
  }

  private handleError(error: unknown): DriverError {
    const { errno, sqlState, message } = error as mysql.QueryError;
    if (!sqlState || errno === undefined || sqlState.startsWith('08')) {
      this.isReusable = false;
      return createUnavailableError(describeConnectionError(error));
    }
    return new DriverError(classifyMysqlError(errno, sqlState, message));
  }

  /** The connection is not reused, because a late cancellation would hit its next statement. */
  private async cancelStatement(): Promise<void> {
    this.isReusable = false;
    await sendCancellation(
      () => MysqlConnection.open(this.url),
      `kill query ${this.connection.threadId}`,
    );
  }
}
