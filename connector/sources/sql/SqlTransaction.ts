import type {
  RowKey,
  RowQuery,
  RowSelection,
  SourceRow,
  SourceTransaction,
  WriteValues,
} from '../Source';
import { SourceError } from '../SourceError';
import { type Catalog, findColumn, type ResolvedSelection } from './Catalog';
import { checkStoredText } from './checkStoredText';
import { decodeText } from './codecs';
import { type Bindings, type CompiledStatement, executeStatement } from './compileStatement';
import { createSourceError } from './DriverError';
import { encodeKey, encodeQuery, encodeValue } from './encodeValues';
import { enforceTimeout } from './enforceTimeout';
import { compileRowSelect } from './readStatements';
import { decodeKey, decodeRow } from './rowLayout';
import type { SqlConnection, SqlResult, SqlValue } from './SqlConnection';
import {
  compileDefaultSelect,
  compileDelete,
  compileLockingUpdate,
  compileWrite,
  getReturningMode,
  type WriteOperation,
} from './writeStatements';

export interface TransactionStep {
  operation: WriteOperation | 'delete' | 'lock';
  selection: RowSelection;
  values: WriteValues;
}

function createRowCountError({ table }: ResolvedSelection, rowCount: number): SourceError {
  const message = `Expected the key to match 1 row of "${table.name}", matched ${rowCount}`;
  return new SourceError('source_refused', message);
}

export class SqlTransaction implements SourceTransaction {
  /** The latest operation, by which a failure is explained. */
  lastStep?: TransactionStep;
  private transactionId: string | null = null;

  constructor(
    private readonly catalog: Catalog,
    private readonly connection: SqlConnection,
  ) {}

  async run<Result>(work: (transaction: SourceTransaction) => Promise<Result>): Promise<Result> {
    const { connection } = this;
    await enforceTimeout(connection, connection.beginTransaction());
    try {
      const result = await work(this);
      await enforceTimeout(connection, connection.endTransaction('commit'));
      return result;
    } catch (error) {
      // Closing a connection also rolls its transaction back.
      await enforceTimeout(connection, connection.endTransaction('rollback')).catch(() =>
        connection.close(),
      );
      throw error;
    }
  }

  async lockRows(rowSelection: RowSelection, query: RowQuery): Promise<SourceRow[]> {
    const selection = this.beginStep({ operation: 'lock', selection: rowSelection, values: {} });
    const lockingUpdate =
      this.catalog.dialect.lockSyntax === 'update' && compileLockingUpdate(selection, query);
    const bindings = lockingUpdate && encodeQuery(selection, query);
    if (lockingUpdate && bindings) await this.execute(lockingUpdate, bindings);
    return this.selectRows(selection, query);
  }

  async insertRow(selection: RowSelection, values: WriteValues): Promise<SourceRow> {
    return checkStoredText(values, await this.writeNewRow(selection, values));
  }

  async updateRow(selection: RowSelection, key: RowKey, values: WriteValues): Promise<SourceRow> {
    return checkStoredText(values, await this.writeChangedRow(selection, key, values));
  }

  async deleteRow(rowSelection: RowSelection, key: RowKey): Promise<void> {
    const selection = this.beginStep({ operation: 'delete', selection: rowSelection, values: {} });
    await this.writeOneRow(selection, key, (encodedKey) =>
      this.execute(compileDelete(selection), { key: encodedKey }),
    );
  }

  async getTransactionId(): Promise<string | null> {
    const { transactionIds } = this.catalog.dialect;
    if (!transactionIds || this.transactionId !== null) return this.transactionId;
    return this.selectScalar(`select ${transactionIds.expression}`);
  }

  private async writeNewRow(rowSelection: RowSelection, values: WriteValues): Promise<SourceRow> {
    const selection = this.beginStep({ operation: 'insert', selection: rowSelection, values });
    const isReturning = getReturningMode(selection, 'insert') !== undefined;
    const rowValues = isReturning ? values : await this.addKeyDefaults(selection, values);
    const suppliedEntries = Object.entries(rowValues).filter(
      ([name, value]) => value !== null || !findColumn(selection.table, name).schema.isGenerated,
    );
    const { rows } = await this.executeWrite(selection, 'insert', suppliedEntries);
    if (isReturning) return this.getReturnedRow(selection, 'insert', rows);
    return this.readOneRow(selection, await this.getInsertedKey(selection, rowValues, rows));
  }

  /** Without RETURNING, a key from a default such as `uuid()` is known only if evaluated first. */
  private async addKeyDefaults(
    selection: ResolvedSelection,
    values: WriteValues,
  ): Promise<WriteValues> {
    const rowValues = { ...values };
    for (const column of selection.keyColumns) {
      const { name, isGenerated } = column.schema;
      if (Object.hasOwn(values, name) || isGenerated || !column.defaultExpression) continue;
      const { rows } = await this.execute(compileDefaultSelect(selection, column), {});
      const storedValue = rows[0]?.[0] ?? null;
      rowValues[name] = storedValue === null ? null : column.codec.decode(storedValue);
    }
    return rowValues;
  }

  private async writeChangedRow(
    rowSelection: RowSelection,
    key: RowKey,
    values: WriteValues,
  ): Promise<SourceRow> {
    const selection = this.beginStep({ operation: 'update', selection: rowSelection, values });
    const entries = Object.entries(values);
    if (entries.length === 0) return this.readOneRow(selection, key);
    const { rows } = await this.writeOneRow(selection, key, (encodedKey) =>
      this.executeWrite(selection, 'update', entries, encodedKey),
    );
    if (getReturningMode(selection, 'update'))
      return this.getReturnedRow(selection, 'update', rows);
    const newKey = rowSelection.keyColumns.map((name, index) => String(values[name] ?? key[index]));
    return this.readOneRow(selection, newKey);
  }

  private beginStep(step: TransactionStep): ResolvedSelection {
    this.lastStep = step;
    const selection = this.catalog.resolveSelection(step.selection);
    if (selection.table.isReadOnly) {
      throw new SourceError('read_only', `"${selection.table.name}" is read-only`);
    }
    return selection;
  }

  private execute(statement: CompiledStatement, bindings: Bindings): Promise<SqlResult> {
    return executeStatement(this.connection, statement, bindings);
  }

  private async selectScalar(sql: string): Promise<string | null> {
    const { rows } = await this.execute({ statement: { sql }, placeholders: [] }, {});
    const value = rows[0]?.[0] ?? null;
    return value === null ? null : decodeText(value);
  }

  private executeWrite(
    selection: ResolvedSelection,
    operation: WriteOperation,
    entries: [string, WriteValues[string]][],
    key?: SqlValue[],
  ): Promise<SqlResult> {
    const columns = entries.map(([name]) => findColumn(selection.table, name));
    const values = columns.map((column, index) => encodeValue(column, entries[index]?.[1] ?? null));
    return this.execute(compileWrite(selection, operation, columns), { values, key });
  }

  private async writeOneRow(
    selection: ResolvedSelection,
    key: RowKey,
    write: (encodedKey: SqlValue[]) => Promise<SqlResult>,
  ): Promise<SqlResult> {
    const encodedKey = encodeKey(selection, key);
    if (!encodedKey) throw createRowCountError(selection, 0);
    if (!this.catalog.dialect.hasExactRowCount) await this.readOneRow(selection, key);
    const result = await write(encodedKey);
    if (this.catalog.dialect.hasExactRowCount && result.affectedRowCount !== 1) {
      throw createRowCountError(selection, result.affectedRowCount);
    }
    return result;
  }

  private async selectRows(selection: ResolvedSelection, query: RowQuery): Promise<SourceRow[]> {
    const bindings = encodeQuery(selection, query);
    if (!bindings) return [];
    const statement = compileRowSelect(selection, query, { blobMode: 'digest', isLocking: true });
    const { rows } = await this.execute(statement, bindings);
    return rows.map((resultRow) => decodeRow(selection, resultRow));
  }

  private async readOneRow(selection: ResolvedSelection, key: RowKey): Promise<SourceRow> {
    const [row, otherRow] = await this.selectRows(selection, { key, limit: 2 });
    if (!row) throw createRowCountError(selection, 0);
    if (!otherRow) return row;
    const column = selection.keyColumns[0]?.schema.name;
    throw createSourceError({ code: 'duplicate_value', column, detail: 'the key is not unique' });
  }

  private async getReturnedRow(
    selection: ResolvedSelection,
    operation: WriteOperation,
    [resultRow]: SqlValue[][],
  ): Promise<SourceRow> {
    if (!resultRow) throw createRowCountError(selection, 0);
    if (this.catalog.dialect.transactionIds) this.transactionId = String(resultRow.at(-1));
    const nullColumn = selection.keyColumns.find((_, index) => resultRow[index] === null);
    if (nullColumn) throw createMissingKeyError(nullColumn.schema.name);
    if (getReturningMode(selection, operation) === 'row') return decodeRow(selection, resultRow);
    return this.readOneRow(selection, decodeKey(selection, resultRow));
  }

  private async getInsertedKey(
    selection: ResolvedSelection,
    values: WriteValues,
    insertResultRows: SqlValue[][],
  ): Promise<RowKey> {
    const { identityQuery } = this.catalog.dialect;
    const key: RowKey = [];
    for (const { schema } of selection.keyColumns) {
      let part: unknown = values[schema.name] ?? null;
      if (part === null && schema.isGenerated && identityQuery) {
        part = identityQuery.isInSameBatch
          ? (insertResultRows[0]?.[0] ?? null)
          : await this.selectScalar(identityQuery.sql);
      }
      if (part === null) throw createMissingKeyError(schema.name);
      key.push(String(part));
    }
    return key;
  }
}

function createMissingKeyError(column: string): SourceError {
  return createSourceError({ code: 'value_required', column, detail: 'it is part of the key' });
}
