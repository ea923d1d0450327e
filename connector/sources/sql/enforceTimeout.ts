import { createUnavailableError } from './DriverError';
import type { SqlConnection } from './SqlConnection';
import { STATEMENT_TIMEOUT_MS } from './timeouts';

/** Closes `connection` if `operation` does not settle in time, as after a silent network failure. */
export function enforceTimeout<Result>(
  connection: SqlConnection,
  operation: Promise<Result>,
  timeoutMs = STATEMENT_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      void connection.close();
      reject(createUnavailableError(`no response within ${timeoutMs} ms`));
    }, timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
