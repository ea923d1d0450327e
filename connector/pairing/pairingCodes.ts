import { randomInt } from 'node:crypto';

import { PAIRING_CODE_LENGTH } from '@rowpad/protocol/limits';

import type { StateDatabase } from '../state/openStateDatabase';

export const PAIRING_CODE_LIFETIME_MINUTES = 10;
const LIFETIME_MS = PAIRING_CODE_LIFETIME_MINUTES * 60_000;
const MAX_WRONG_GUESS_COUNT = 5;

export interface PairingCode {
  code: string;
  expiresAt: string;
}

export function insertPairingCode(
  state: StateDatabase,
  user: string | undefined,
  now: Date,
): PairingCode {
  const expiresAt = new Date(now.getTime() + LIFETIME_MS);
  const insert = state.prepare(
    'INSERT OR IGNORE INTO pairing_codes (code, user, expires_at) VALUES (?, ?, ?)',
  );
  let code: string;
  do {
    code = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, '0');
  } while (insert.run(code, user ?? null, expiresAt.getTime()).changes === 0);
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Returns the code if it is valid. A wrong guess counts against every outstanding code. */
export function checkPairingCode(
  state: StateDatabase,
  code: string,
  now: Date,
): { user: string | null } | undefined {
  state
    .prepare('DELETE FROM pairing_codes WHERE expires_at <= ? OR wrong_guess_count >= ?')
    .run(now.getTime(), MAX_WRONG_GUESS_COUNT);
  const match = state
    .prepare<[string], { user: string | null }>('SELECT user FROM pairing_codes WHERE code = ?')
    .get(code);
  if (!match) state.exec('UPDATE pairing_codes SET wrong_guess_count = wrong_guess_count + 1');
  return match;
}

export function deletePairingCode(state: StateDatabase, code: string): void {
  state.prepare('DELETE FROM pairing_codes WHERE code = ?').run(code);
}
