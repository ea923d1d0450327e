import type { SqlStatement, SqlValue } from '../sql/SqlConnection';
import { CONNECT_TIMEOUT_MS } from '../sql/timeouts';
import type { BlockingSession } from '../workers/serveConnection';
import {
  allocateHandle,
  checkReturnCode,
  createEnvironment,
  decodeWideText,
  encodeWideText,
  getOdbcLibrary,
  HandleType,
} from './odbcLibrary';
import { OdbcStatement } from './OdbcStatement';

const SQL_ATTR_AUTOCOMMIT = 102;
const SQL_ATTR_LOGIN_TIMEOUT = 103;
const SQL_DRIVER_NOPROMPT = 0;
const SQL_DBMS_NAME = 17;
const SQL_IDENTIFIER_QUOTE_CHAR = 29;
const SQL_INDEX_UNIQUE = 0;
const SQL_QUICK = 0;
const COMPLETION_TYPES = { commit: 0, rollback: 1 };

export type CatalogFunction =
  | 'info'
  | 'tables'
  | 'columns'
  | 'primaryKeys'
  | 'foreignKeys'
  | 'uniqueIndexes'
  /** Takes a query, and returns one row: 1 for each result column that is auto-increment. */
  | 'autoIncrementFlags';

export class OdbcSession implements BlockingSession {
  readonly dbmsName: string;
  private readonly odbc = getOdbcLibrary();
  private readonly environment = createEnvironment();
  private readonly handle = allocateHandle(HandleType.connection, this.environment);

  constructor(connectionString: string) {
    const { odbc, handle } = this;
    odbc.SQLSetConnectAttrW(handle, SQL_ATTR_LOGIN_TIMEOUT, CONNECT_TIMEOUT_MS / 1000, 0);
    const text = encodeWideText(connectionString);
    try {
      this.check(odbc.SQLDriverConnectW(handle, null, ...text, null, 0, null, SQL_DRIVER_NOPROMPT));
    } catch (error) {
      this.close();
      throw error;
    }
    this.dbmsName = this.getInfo(SQL_DBMS_NAME);
  }

  execute(
    { sql, parameterTypes, isCatalogCall }: SqlStatement,
    parameters: SqlValue[],
    visitRow: (row: SqlValue[]) => boolean,
  ): number {
    const statement = new OdbcStatement(this.handle);
    try {
      if (isCatalogCall) {
        const row = this.callCatalogFunction(statement, sql as CatalogFunction, parameters);
        if (row) visitRow(row);
        else statement.readResults(visitRow);
      } else {
        parameters.forEach((value, index) =>
          statement.bindParameter(index, value, parameterTypes?.[index]),
        );
        statement.execute(sql);
        statement.readResults(visitRow);
      }
      // Drivers differ in what they count, so the dialect does not rely on a count.
      return 0;
    } finally {
      statement.free();
    }
  }

  beginTransaction(): void {
    this.check(this.odbc.SQLSetConnectAttrW(this.handle, SQL_ATTR_AUTOCOMMIT, 0, 0));
  }

  endTransaction(action: 'commit' | 'rollback'): void {
    this.check(this.odbc.SQLEndTran(HandleType.connection, this.handle, COMPLETION_TYPES[action]));
    this.check(this.odbc.SQLSetConnectAttrW(this.handle, SQL_ATTR_AUTOCOMMIT, 1, 0));
  }

  close(): void {
    this.odbc.SQLEndTran(HandleType.connection, this.handle, COMPLETION_TYPES.rollback);
    this.odbc.SQLDisconnect(this.handle);
    this.odbc.SQLFreeHandle(HandleType.connection, this.handle);
    this.odbc.SQLFreeHandle(HandleType.environment, this.environment);
  }

  private check(returnCode: number): void {
    checkReturnCode(returnCode, HandleType.connection, this.handle);
  }

  private getInfo(infoType: number): string {
    const output = Buffer.alloc(1_024);
    this.check(
      this.odbc.SQLGetInfoW(this.handle, infoType, output, output.length, new Int16Array(1)),
    );
    return decodeWideText(output);
  }

  /** Returns the one row of a function that produces no result set. */
  private callCatalogFunction(
    statement: OdbcStatement,
    name: CatalogFunction,
    parameters: SqlValue[],
  ): SqlValue[] | undefined {
    const { odbc } = this;
    const { handle } = statement;
    const [schema = null, table = null] = parameters.map((value) => (value ? String(value) : null));
    const omitted = encodeWideText(null);
    const target = [...omitted, ...encodeWideText(schema), ...encodeWideText(table)];
    switch (name) {
      case 'info':
        return [this.dbmsName, this.getInfo(SQL_IDENTIFIER_QUOTE_CHAR)];
      case 'autoIncrementFlags':
        statement.execute(String(parameters[0]));
        return statement.getAutoIncrementFlags();
      case 'tables':
        statement.check(odbc.SQLTablesW(handle, ...target, ...encodeWideText('TABLE,VIEW')));
        break;
      case 'columns':
        statement.check(odbc.SQLColumnsW(handle, ...target, ...omitted));
        break;
      case 'primaryKeys':
        statement.check(odbc.SQLPrimaryKeysW(handle, ...target));
        break;
      case 'foreignKeys':
        statement.check(
          odbc.SQLForeignKeysW(handle, ...omitted, ...omitted, ...omitted, ...target),
        );
        break;
      case 'uniqueIndexes':
        statement.check(odbc.SQLStatisticsW(handle, ...target, SQL_INDEX_UNIQUE, SQL_QUICK));
    }
    return undefined;
  }
}
