import { IDLE_TIMEOUT_MS, LOCK_TIMEOUT_MS } from '../sql/timeouts';

/**
 * Without strict mode the server truncates a value instead of refusing it. wait_timeout releases
 * the locks of a connection that was lost silently. time_zone is left as it is: defaults and
 * triggers that use NOW() depend on it.
 */
export const MYSQL_SESSION_SETUP = `set session autocommit = 1,
  sql_mode = concat_ws(',', nullif(@@sql_mode, ''), 'STRICT_ALL_TABLES'),
  innodb_lock_wait_timeout = ${LOCK_TIMEOUT_MS / 1000},
  lock_wait_timeout = ${LOCK_TIMEOUT_MS / 1000},
  wait_timeout = ${(2 * IDLE_TIMEOUT_MS) / 1000}`;
