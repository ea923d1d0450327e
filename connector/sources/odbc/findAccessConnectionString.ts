import { resolve } from 'node:path';

const ACCESS_DRIVER_NAME = 'Microsoft Access Driver (*.mdb, *.accdb)';
const SQL_FETCH_NEXT = 1;

export async function listOdbcDrivers(): Promise<string[]> {
  const { createEnvironment, decodeWideText, getOdbcLibrary, HandleType, SQL_NO_DATA } =
    await import('./odbcLibrary');
  const odbc = getOdbcLibrary();
  const environment = createEnvironment();
  const driverNames: string[] = [];
  for (;;) {
    const name = Buffer.alloc(1_024);
    const output = [name, name.length / 2, new Int16Array(1), null, 0, new Int16Array(1)];
    const returnCode = odbc.SQLDriversW(environment, SQL_FETCH_NEXT, ...output);
    if (returnCode < 0 || returnCode === SQL_NO_DATA) break;
    driverNames.push(decodeWideText(name));
  }
  odbc.SQLFreeHandle(HandleType.environment, environment);
  return driverNames;
}

/** Returns undefined unless Microsoft's driver, which exists only for Windows, is installed. */
export async function findAccessConnectionString(path: string): Promise<string | undefined> {
  const hasDriver =
    process.platform === 'win32' && (await listOdbcDrivers()).includes(ACCESS_DRIVER_NAME);
  if (!hasDriver) return undefined;
  const absolutePath = resolve(path);
  const value = absolutePath.includes(';')
    ? `{${absolutePath.replaceAll('}', '}}')}}`
    : absolutePath;
  return `Driver={${ACCESS_DRIVER_NAME}};DBQ=${value}`;
}
