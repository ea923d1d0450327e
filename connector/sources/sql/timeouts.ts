/** A request waits for a connection, then a lock or a statement, within the app's 15 s timeout. */

export const QUEUE_TIMEOUT_MS = 8_000;
export const CONNECT_TIMEOUT_MS = 5_000;
export const LOCK_TIMEOUT_MS = 3_000;
export const STATEMENT_TIMEOUT_MS = 10_000;
export const IDLE_TIMEOUT_MS = 60_000;
