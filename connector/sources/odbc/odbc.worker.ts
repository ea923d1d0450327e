import { serveConnection } from '../workers/serveConnection';
import { classifyOdbcError } from './classifyOdbcError';
import { OdbcError } from './odbcLibrary';
import { OdbcSession } from './OdbcSession';
import { setThreadLocaleToUtf8 } from './setThreadLocale';

setThreadLocaleToUtf8();

let session: OdbcSession | undefined;

serveConnection({
  openSession: (connectionString) => (session = new OdbcSession(connectionString)),
  classifyError(error) {
    const failure =
      session && error instanceof OdbcError
        ? classifyOdbcError(error, session.dbmsName)
        : { code: 'source_unavailable' as const, detail: (error as Error).message };
    // Drivers do not report a lost connection in one way, so any outage ends this one.
    return { failure, isConnectionLost: failure.code === 'source_unavailable' };
  },
});
