import type { ParameterType, SqlValue } from '../sql/SqlConnection';
import {
  allocateHandle,
  checkReturnCode,
  encodeWideText,
  getOdbcLibrary,
  type Handle,
  HandleType,
  SQL_NO_DATA,
  SQL_NULL_DATA,
} from './odbcLibrary';
import { BINARY_TYPES, SqlType } from './sqlTypes';

const SQL_PARAM_INPUT = 1;
const SQL_DESC_AUTO_UNIQUE_VALUE = 11;

/** The C type that carries each form of data, and the size of the terminator that follows it. */
const TRANSFER_FORMATS = {
  text: { cType: SqlType.wideChar, terminatorSize: 2 },
  binary: { cType: SqlType.binary, terminatorSize: 0 },
};

const chunk = Buffer.alloc(256 * 1024);
const indicator = new BigInt64Array(1);

/** One execution of a statement or catalog function. Every value travels as text or bytes. */
export class OdbcStatement {
  readonly handle: Handle;
  private readonly odbc = getOdbcLibrary();
  /** The driver reads these when the statement executes, so they must outlive the binding. */
  private readonly boundBuffers: ArrayBufferView[] = [];

  constructor(connection: Handle) {
    this.handle = allocateHandle(HandleType.statement, connection);
  }

  check(returnCode: number): number {
    return checkReturnCode(returnCode, HandleType.statement, this.handle);
  }

  bindParameter(index: number, value: SqlValue, type?: ParameterType): void {
    const { code, size, scale } = type ?? { code: SqlType.wideVarchar, size: 0, scale: 0 };
    const isBinary = value instanceof Uint8Array || (value === null && BINARY_TYPES.includes(code));
    const { cType } = TRANSFER_FORMATS[isBinary ? 'binary' : 'text'];
    const content = value instanceof Uint8Array ? value : Buffer.from(String(value), 'utf16le');
    // The terminator also keeps the pointer of an empty value from being null.
    const buffer = Buffer.concat([content], content.length + 2);
    const length = BigInt64Array.of(BigInt(value === null ? SQL_NULL_DATA : content.length));
    const columnSize =
      size || Math.max(1, typeof value === 'string' ? value.length : content.length);
    this.boundBuffers.push(buffer, length);
    const description = [SQL_PARAM_INPUT, cType, code, columnSize, scale];
    this.check(
      this.odbc.SQLBindParameter(
        this.handle,
        index + 1,
        ...description,
        buffer,
        buffer.length,
        length,
      ),
    );
  }

  execute(sql: string): void {
    this.check(this.odbc.SQLExecDirectW(this.handle, ...encodeWideText(sql)));
  }

  /** Visits the rows of every result. A batch or a trigger reports its errors in later results. */
  readResults(visitRow: (row: SqlValue[]) => boolean): void {
    do {
      const types = this.getColumnTypes();
      const formats = types.map((type) => (BINARY_TYPES.includes(type) ? 'binary' : 'text'));
      while (formats.length > 0 && this.check(this.odbc.SQLFetch(this.handle)) !== SQL_NO_DATA) {
        if (!visitRow(formats.map((format, index) => this.readValue(index, format)))) return;
      }
    } while (this.check(this.odbc.SQLMoreResults(this.handle)) !== SQL_NO_DATA);
  }

  getAutoIncrementFlags(): number[] {
    return this.describeColumns((columnNumber, output) =>
      this.odbc.SQLColAttributeW(
        this.handle,
        columnNumber,
        SQL_DESC_AUTO_UNIQUE_VALUE,
        null,
        0,
        null,
        output,
      ),
    );
  }

  free(): void {
    this.odbc.SQLFreeHandle(HandleType.statement, this.handle);
  }

  private getColumnTypes(): number[] {
    // The name is unused, but PostgreSQL's driver requires a buffer for it.
    const name = [Buffer.alloc(1_024), 512, new Int16Array(1)];
    return this.describeColumns((columnNumber, output) =>
      this.odbc.SQLDescribeColW(this.handle, columnNumber, ...name, output, null, null, null),
    );
  }

  /** Collects the small integer that `describeColumn` writes for each result column. */
  private describeColumns(
    describeColumn: (columnNumber: number, output: Int16Array) => number,
  ): number[] {
    const columnCount = new Int16Array(1);
    this.check(this.odbc.SQLNumResultCols(this.handle, columnCount));
    return Array.from({ length: columnCount[0] ?? 0 }, (_, index) => {
      const output = new Int16Array(4);
      this.check(describeColumn(index + 1, output));
      return output[0] ?? 0;
    });
  }

  private readValue(index: number, format: keyof typeof TRANSFER_FORMATS): SqlValue {
    const { cType, terminatorSize } = TRANSFER_FORMATS[format];
    const capacity = chunk.length - terminatorSize;
    const parts: Buffer[] = [];
    for (let isComplete = false; !isComplete;) {
      const returnCode = this.odbc.SQLGetData(
        this.handle,
        index + 1,
        cType,
        chunk,
        chunk.length,
        indicator,
      );
      if (this.check(returnCode) === SQL_NO_DATA) break;
      // The bytes left before this call, or a negative SQL_NO_TOTAL.
      const remainingSize = Number(indicator[0]);
      if (remainingSize === SQL_NULL_DATA) return null;
      isComplete = remainingSize >= 0 && remainingSize <= capacity;
      // Nearly every text fits one call, and a search reads millions of them.
      if (isComplete && parts.length === 0 && format === 'text') {
        return chunk.toString('utf16le', 0, remainingSize);
      }
      parts.push(Buffer.from(chunk.subarray(0, isComplete ? remainingSize : capacity)));
    }
    const content = Buffer.concat(parts);
    return format === 'binary' ? content : content.toString('utf16le');
  }
}
