import { closeSync, fdatasync, openSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';

import { z } from 'zod';

import { coalesceCalls } from '../records/coalesceCalls';
import { encodeRowKey } from '../records/rowKey';
import type { Stamp } from '../records/stamps';
import { openStateDatabase, type StateDatabase } from '../state/openStateDatabase';
import { intentSchema, type Intent, type RowState } from './Intent';

const JOURNAL_DEFINITION = {
  fileName: 'journal.sqlite',
  version: 1,
  schema: `
    CREATE TABLE changes (
      changeId TEXT NOT NULL UNIQUE,
      payloadHash TEXT NOT NULL,
      state TEXT NOT NULL,
      intent TEXT NOT NULL
    ) STRICT;
    CREATE INDEX openChanges ON changes (state) WHERE state = 'open';
    CREATE TABLE stamps (
      tableName TEXT NOT NULL,
      rowKey TEXT NOT NULL,
      rowVersion TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      updatedBy TEXT NOT NULL,
      PRIMARY KEY (tableName, rowKey)
    ) STRICT, WITHOUT ROWID;`,
};

const journalEntrySchema = z.object({
  changeId: z.string(),
  payloadHash: z.string(),
  /** `open` until the outcome of the COMMIT is known; `uncertain` if it can never be known. */
  state: z.enum(['open', 'applied', 'uncertain']),
  intent: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(intentSchema),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
type Write = () => unknown;
type StoredStamp = Stamp & { rowIndex: number; rowVersion: string };

const syncFileData = promisify(fdatasync);

function prepareStatements(database: StateDatabase) {
  return {
    selectChange: database.prepare('SELECT * FROM changes WHERE changeId = ?'),
    selectOpenChanges: database.prepare("SELECT * FROM changes WHERE state = 'open'"),
    insertChange: database.prepare("INSERT INTO changes VALUES (?, ?, 'open', ?)"),
    updateState: database.prepare('UPDATE changes SET state = ? WHERE changeId = ?'),
    deleteChange: database.prepare('DELETE FROM changes WHERE changeId = ?'),
    replaceStamp: database.prepare('REPLACE INTO stamps VALUES (?, ?, ?, ?, ?)'),
    deleteStamp: database.prepare('DELETE FROM stamps WHERE tableName = ? AND rowKey = ?'),
    selectStamps: database.prepare<[string, string], StoredStamp>(`
      SELECT requested.key AS rowIndex, rowVersion, updatedAt, updatedBy
      FROM json_each(?) AS requested CROSS JOIN stamps
      WHERE tableName = ? AND rowKey = requested.value`),
  };
}

/**
 * The id and outcome of every change that reached the source, and the last writer of each row.
 * It lives on disk and is never pruned: a phone may resend an id after any time offline.
 *
 * A write survives the death of the process once it resolves. Only an intent must also survive a
 * power cut, because every later state can be derived from it. So SQLite does not sync each commit,
 * which would block the event loop; concurrent intents share one asynchronous sync of its log.
 */
export class Journal {
  private readonly database: StateDatabase;
  private readonly statements: ReturnType<typeof prepareStatements>;
  private readonly logDescriptor: number;
  private readonly syncLog = coalesceCalls(() => syncFileData(this.logDescriptor));
  private readonly runAtomically: (writes: Write[]) => void;
  private batch?: { writes: Write[]; commit: Promise<void> };

  constructor(dataDirectory: string) {
    this.database = openStateDatabase(dataDirectory, JOURNAL_DEFINITION);
    this.database.pragma('synchronous = NORMAL');
    // No other process opens the journal, so no statement needs to lock and unlock its files.
    this.database.pragma('locking_mode = EXCLUSIVE');
    this.statements = prepareStatements(this.database);
    this.runAtomically = this.database.transaction((writes: Write[]) => {
      for (const write of writes) write();
    });
    this.logDescriptor = openSync(`${this.database.name}-wal`, 'r+');
  }

  findEntry(changeId: string): JournalEntry | undefined {
    const row = this.statements.selectChange.get(changeId);
    return row === undefined ? undefined : journalEntrySchema.parse(row);
  }

  listOpenEntries(): JournalEntry[] {
    return z.array(journalEntrySchema).parse(this.statements.selectOpenChanges.all());
  }

  /** Resolves once the entry is on stable storage. */
  async openEntry({ changeId, payloadHash, intent }: JournalEntry): Promise<void> {
    const json = JSON.stringify(intent);
    await this.commitWrite(() => this.statements.insertChange.run(changeId, payloadHash, json));
    await this.syncLog();
  }

  markApplied({ changeId, intent }: JournalEntry): Promise<void> {
    return this.commitWrite(() => {
      this.statements.updateState.run('applied', changeId);
      this.writeStamp(intent);
    });
  }

  markUncertain({ changeId }: JournalEntry): Promise<void> {
    return this.commitWrite(() => this.statements.updateState.run('uncertain', changeId));
  }

  /** Forgets a change that was not applied, so that it runs anew when it is resent. */
  deleteEntry({ changeId }: JournalEntry): Promise<void> {
    return this.commitWrite(() => this.statements.deleteChange.run(changeId));
  }

  /** By index in `rows`, the stamp of each row that nobody has changed since it was stamped. */
  findStamps(table: string, rows: RowState[]): (Stamp | undefined)[] {
    const rowKeys = JSON.stringify(rows.map(({ key }) => encodeRowKey(key)));
    const stamps: (Stamp | undefined)[] = [];
    for (const stamp of this.statements.selectStamps.all(rowKeys, table)) {
      if (stamp.rowVersion === rows[stamp.rowIndex]?.rowVersion) stamps[stamp.rowIndex] = stamp;
    }
    return stamps;
  }

  close(): void {
    closeSync(this.logDescriptor);
    this.database.close();
  }

  /** The writes of one turn of the event loop share a transaction, and succeed or fail together. */
  private commitWrite(write: Write): Promise<void> {
    if (!this.batch) {
      const writes: Write[] = [];
      const commit = setImmediate().then(() => {
        this.batch = undefined;
        this.runAtomically(writes);
      });
      this.batch = { writes, commit };
    }
    this.batch.writes.push(write);
    return this.batch.commit;
  }

  private writeStamp({ table, before, after, updatedAt, updatedBy }: Intent): void {
    if (before) this.statements.deleteStamp.run(table, encodeRowKey(before.key));
    if (!after) return;
    const rowKey = encodeRowKey(after.key);
    this.statements.replaceStamp.run(table, rowKey, after.rowVersion, updatedAt, updatedBy);
  }
}
