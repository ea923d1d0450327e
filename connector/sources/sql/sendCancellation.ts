import { enforceTimeout } from './enforceTimeout';
import type { SqlConnection } from './SqlConnection';

/** Runs `sql`, which cancels another session's statement, on a connection of its own. */
export async function sendCancellation(
  openConnection: () => Promise<SqlConnection>,
  sql: string,
): Promise<void> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await enforceTimeout(connection, connection.execute({ sql }));
  } catch {
    // The statement then ends by itself or by its timeout.
  } finally {
    await connection?.close();
  }
}
