import koffi from 'koffi';

/** Handles are opaque pointers, held as integers. Only 64-bit processes are supported. */
export type Handle = bigint;
type Argument = Handle | number | ArrayBufferView | null;
type OdbcFunction = (handle: Handle | number, ...parameters: Argument[]) => number;

export const HandleType = { environment: 1, connection: 2, statement: 3 } as const;
export const SQL_NO_DATA = 100;
export const SQL_NULL_DATA = -1;

/** Parameter types by function: h handle, s short, i int, l SQLLEN, p pointer. */
const SIGNATURES = {
  SQLAllocHandle: 'shp',
  SQLBindParameter: 'hsssslsplp',
  SQLColAttributeW: 'hsspspp',
  SQLColumnsW: 'hpspspsps',
  SQLDescribeColW: 'hspsppppp',
  SQLDisconnect: 'h',
  SQLDriverConnectW: 'hppspsps',
  SQLDriversW: 'hspsppsp',
  SQLEndTran: 'shs',
  SQLExecDirectW: 'hpi',
  SQLFetch: 'h',
  SQLForeignKeysW: 'hpspspspspsps',
  SQLFreeHandle: 'sh',
  SQLGetData: 'hssplp',
  SQLGetDiagRecW: 'shspppsp',
  SQLGetInfoW: 'hspsp',
  SQLMoreResults: 'h',
  SQLNumResultCols: 'hp',
  SQLPrimaryKeysW: 'hpspsps',
  SQLSetConnectAttrW: 'hili',
  SQLSetEnvAttr: 'hili',
  SQLStatisticsW: 'hpspspsss',
  SQLTablesW: 'hpspspsps',
};
const C_TYPES: Record<string, string> = {
  h: 'uint64_t',
  s: 'int16_t',
  i: 'int32_t',
  l: 'int64_t',
  p: 'void *',
};

export type OdbcLibrary = Record<keyof typeof SIGNATURES, OdbcFunction>;

export class OdbcError extends Error {
  constructor(
    message: string,
    readonly sqlState: string,
    readonly nativeCode = 0,
  ) {
    super(message);
  }
}

function getLibraryName(): string {
  if (process.platform === 'win32') return 'odbc32.dll';
  return process.platform === 'darwin' ? 'libodbc.2.dylib' : 'libodbc.so.2';
}

let library: OdbcLibrary | undefined;

/** Loads the system's driver manager on first use. */
export function getOdbcLibrary(): OdbcLibrary {
  if (library) return library;
  let nativeLibrary: ReturnType<typeof koffi.load>;
  try {
    nativeLibrary = koffi.load(getLibraryName());
  } catch {
    throw new OdbcError(`cannot load ${getLibraryName()}; install unixODBC`, 'IM003');
  }
  const entries = Object.entries(SIGNATURES).map(([name, signature]) => {
    const parameterTypes = [...signature].map((letter) => C_TYPES[letter] ?? letter);
    return [name, nativeLibrary.func(name, 'int16_t', parameterTypes)];
  });
  library = Object.fromEntries(entries) as OdbcLibrary;
  return library;
}

/** A null-terminated SQLWCHAR string, followed by its length argument, SQL_NTS. */
export function encodeWideText(text: string | null): [Buffer | null, number] {
  return text === null ? [null, 0] : [Buffer.from(`${text}\0`, 'utf16le'), -3];
}

export function decodeWideText(buffer: Buffer): string {
  return buffer.toString('utf16le').split('\0', 1).join('');
}

/** Throws the handle's first diagnostic if `returnCode` is an error. */
export function checkReturnCode(returnCode: number, handleType: number, handle: Handle): number {
  if (returnCode >= 0) return returnCode;
  const sqlState = Buffer.alloc(12);
  const nativeCode = new Int32Array(1);
  const message = Buffer.alloc(2_048);
  const capacity = message.length / 2;
  const length = new Int16Array(1);
  getOdbcLibrary().SQLGetDiagRecW(
    handleType,
    handle,
    1,
    sqlState,
    nativeCode,
    message,
    capacity,
    length,
  );
  throw new OdbcError(decodeWideText(message), decodeWideText(sqlState), nativeCode[0]);
}

export function allocateHandle(handleType: number, parent: Handle): Handle {
  const output = Buffer.alloc(8);
  const returnCode = getOdbcLibrary().SQLAllocHandle(handleType, parent, output);
  if (returnCode < 0) throw new OdbcError(`SQLAllocHandle(${handleType}) failed`, '08003');
  return output.readBigUInt64LE();
}

export function createEnvironment(): Handle {
  const SQL_ATTR_ODBC_VERSION = 200;
  const environment = allocateHandle(HandleType.environment, 0n);
  getOdbcLibrary().SQLSetEnvAttr(environment, SQL_ATTR_ODBC_VERSION, 3, 0);
  return environment;
}
