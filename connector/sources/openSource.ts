import { extname } from 'node:path';

import { findAccessConnectionString } from './odbc/findAccessConnectionString';
import { parseConnectionString } from './odbc/parseConnectionString';
import type { Source, SourceOptions } from './Source';
import { SourceError } from './SourceError';

const ODBC_PREFIX_PATTERN = /^odbc:/i;
const URL_SCHEME_PATTERN = /^([a-z][a-z\d+.-]+):\/\//i;
const PUBLIC_ODBC_ATTRIBUTE_PATTERN = /^(?:dsn|filedsn|driver|server(?:name)?|port|database|dbq)$/i;

export function isFileSource(sourceText: string): boolean {
  return !ODBC_PREFIX_PATTERN.test(sourceText) && !URL_SCHEME_PATTERN.test(sourceText);
}

/** `sourceText` without its credentials and options, for messages. */
export function describeSource(sourceText: string): string {
  if (ODBC_PREFIX_PATTERN.test(sourceText)) {
    const connectionString = sourceText.replace(ODBC_PREFIX_PATTERN, '');
    const attributes = parseConnectionString(connectionString)
      .filter(({ name }) => PUBLIC_ODBC_ATTRIBUTE_PATTERN.test(name))
      .map(({ name, value }) => `${name}=${value}`);
    return `odbc:${attributes.join(';')}`;
  }
  // A connection string that lacks its prefix is taken for a path.
  if (isFileSource(sourceText)) return sourceText.replace(/((?:pwd|password)\s*=).*/is, '$1…');
  // Not parsed as a URL, because an unescaped password can make it invalid or end it early.
  return sourceText
    .replace(/[?&][^?&=]*password=.*/is, '')
    .replace(/\/\/.*@/s, '//')
    .replace(/[?#].*/s, '');
}

async function openServerSource(url: string): Promise<Source> {
  const scheme = URL_SCHEME_PATTERN.exec(url)?.[1]?.toLowerCase();
  if (scheme === 'postgres' || scheme === 'postgresql') {
    return (await import('./postgres/openPostgresSource')).openPostgresSource(url);
  }
  if (scheme === 'mysql' || scheme === 'mariadb') {
    return (await import('./mysql/openMysqlSource')).openMysqlSource(url);
  }
  const message = `Unsupported scheme ${scheme}://; use postgres://, mysql://, odbc: or a file path`;
  throw new SourceError('source_refused', message);
}

async function openAccessSource(path: string): Promise<Source> {
  const connectionString = await findAccessConnectionString(path);
  if (connectionString !== undefined) return openSource(`odbc:${connectionString}`);
  return (await import('./access/openAccessFileSource')).openAccessFileSource(path);
}

async function openFileSource(path: string, options: SourceOptions): Promise<Source> {
  const extension = extname(path).toLowerCase();
  switch (extension) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return (await import('./csv/openCsvSource')).openCsvSource(path, options);
    case '.xlsx':
    case '.xlsm':
      return (await import('./xlsx/openXlsxSource')).openXlsxSource(path, options);
    case '.mdb':
    case '.accdb':
      return openAccessSource(path);
    case '.xls':
    case '.xlsb':
    case '.ods':
      throw new SourceError('source_refused', `${extension} is not supported; save it as .xlsx`);
    default:
      // Programs give their SQLite files any extension.
      if (describeSource(path) !== path) {
        throw new SourceError('source_refused', 'A connection string must start with odbc:');
      }
      return (await import('./sqlite/openSqliteSource')).openSqliteSource(path);
  }
}

/** Opens a URL, `odbc:` connection string or file. It loads one driver, and connects on first use. */
export async function openSource(sourceText: string, options: SourceOptions = {}): Promise<Source> {
  if (isFileSource(sourceText)) return openFileSource(sourceText, options);
  if (!ODBC_PREFIX_PATTERN.test(sourceText)) return openServerSource(sourceText);
  const { openOdbcSource } = await import('./odbc/openOdbcSource');
  return openOdbcSource(sourceText.replace(ODBC_PREFIX_PATTERN, ''));
}
