import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';

import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

import type { SqlStatement, SqlValue } from '../sql/SqlConnection';
import { LOCK_TIMEOUT_MS } from '../sql/timeouts';
import { type BlockingSession, serveConnection } from '../workers/serveConnection';
import { classifySqliteError } from './classifySqliteError';

const MAX_PREPARED_STATEMENTS = 200;

function getFileId(path: string): bigint | undefined {
  return statSync(path, { bigint: true, throwIfNoEntry: false })?.ino;
}

class SqliteSession implements BlockingSession {
  private readonly database: Database.Database;
  private readonly fileId: bigint | undefined;
  private readonly statements = new LRUCache<string, Database.Statement<SqlValue[], SqlValue[]>>({
    max: MAX_PREPARED_STATEMENTS,
  });

  constructor(private readonly path: string) {
    this.fileId = getFileId(path);
    if (this.fileId === undefined) throw new Error(`${path} does not exist`);
    this.database = new Database(path, { fileMustExist: true, timeout: LOCK_TIMEOUT_MS });
    this.database.defaultSafeIntegers(true);
    this.database.pragma('foreign_keys = on');
    // In WAL mode the library's default is NORMAL, which can lose a commit at a power failure.
    this.database.pragma('synchronous = full');
    const sessionId = randomUUID();
    this.database.function('rowpad_session_id', { deterministic: true }, () => sessionId);
  }

  execute(
    { sql }: SqlStatement,
    parameters: SqlValue[],
    visitRow: (row: SqlValue[]) => boolean,
  ): number {
    this.checkFileId();
    const statement =
      this.statements.get(sql) ?? this.database.prepare<SqlValue[], SqlValue[]>(sql);
    this.statements.set(sql, statement);
    if (!statement.reader) return statement.run(...parameters).changes;
    let rowCount = 0;
    for (const row of statement.raw().iterate(...parameters)) {
      rowCount += 1;
      if (!visitRow(row)) break;
    }
    return rowCount;
  }

  beginTransaction(): void {
    this.checkFileId();
    this.database.exec('begin immediate');
  }

  endTransaction(action: 'commit' | 'rollback'): void {
    if (action === 'commit' || this.database.inTransaction) this.database.exec(action);
  }

  close(): void {
    this.database.close();
  }

  /** An open handle would go on reading and writing a file that was deleted or replaced. */
  private checkFileId(): void {
    if (getFileId(this.path) !== this.fileId) throw new Error(`${this.path} was moved or replaced`);
  }
}

serveConnection({
  openSession: (path) => new SqliteSession(path),
  classifyError(error) {
    if (error instanceof Database.SqliteError) {
      // The message of RAISE is the trigger's own, and may quote a value. ON DELETE RESTRICT
      // has the same result code.
      const isRaised =
        error.code === 'SQLITE_CONSTRAINT_TRIGGER' &&
        error.message !== 'FOREIGN KEY constraint failed';
      const failure = classifySqliteError(isRaised ? error.code : error.message);
      const isBusy = error.code.startsWith('SQLITE_BUSY');
      return { failure, isConnectionLost: failure.code === 'source_unavailable' && !isBusy };
    }
    const detail = error instanceof Error ? error.message : String(error);
    return { failure: { code: 'source_unavailable', detail }, isConnectionLost: true };
  },
});
