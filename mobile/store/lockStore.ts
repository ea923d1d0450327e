import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/types';
import type { SyncServices } from '@/models/Services';
import { ignoreFailure } from '@/sync/async/ignoreFailure';

import { startCountdown, watchBackgroundTimeout } from './lockTimers';
import { hashPassword, matchesHash, PASSWORD_HASH_KEY } from './passwordHash';
import type { Settings, SettingsStore } from './settingsStore';

export const MAX_FAILED_TRIES = 5;
const BLOCK_MS = 60_000;

type PasswordCheck = 'correct' | 'wrong' | 'blocked';

export interface LockState {
  isLocked: boolean;
  /** Seconds until input is accepted again; 0 when it is not blocked. */
  blockedSeconds: number;
  /** Counts a wrong `password` towards the block. Rejects if the hash cannot be read. */
  checkPassword(password: string): Promise<PasswordCheck>;
  unlock(): void;
  setPassword(password: string): Promise<void>;
  removePassword(): Promise<void>;
  /** Resumes a stored block and follows the app's lifecycle. */
  start(): Unsubscribe;
}

export type LockStore = StoreApi<LockState>;

type LockServices = Pick<SyncServices, 'secureStorage' | 'clock' | 'lifecycle' | 'system'>;

export function createLockStore(services: LockServices, settings: SettingsStore): LockStore {
  const { secureStorage, clock, system } = services;
  let stopCountdown: Unsubscribe | undefined;

  /** A full disk must not keep the user out; the changes then hold until the app closes. */
  function recordLockState(changes: Partial<Settings>): Promise<void> {
    return ignoreFailure(settings.getState().updateSettings(changes));
  }

  return createStore<LockState>()((set, get) => {
    function blockUntil(endUptime: number) {
      stopCountdown = startCountdown(clock, endUptime, (blockedSeconds) => {
        set({ blockedSeconds });
        if (blockedSeconds === 0) void recordLockState({ failedTries: 0, lockedUntil: null });
      });
    }

    async function recordFailure(): Promise<PasswordCheck> {
      const failedTries = settings.getState().failedTries + 1;
      if (failedTries < MAX_FAILED_TRIES) {
        await recordLockState({ failedTries });
        return 'wrong';
      }
      const lockedUntil = clock.getUptime() + BLOCK_MS;
      await recordLockState({ failedTries, lockedUntil });
      blockUntil(lockedUntil);
      return 'blocked';
    }

    function resetFailures() {
      if (settings.getState().failedTries > 0) void recordLockState({ failedTries: 0 });
    }

    return {
      isLocked: settings.getState().passwordSet,
      blockedSeconds: 0,

      async checkPassword(password) {
        if (settings.getState().lockedUntil !== null) return 'blocked';
        const passwordHash = await secureStorage.getItem(PASSWORD_HASH_KEY);
        if (passwordHash === null) {
          // The app started locked because secure storage was unreadable, and it holds no hash.
          await recordLockState({ passwordSet: false, biometrics: false });
        } else if (!(await matchesHash(password, passwordHash))) {
          return recordFailure();
        }
        resetFailures();
        return 'correct';
      },

      unlock() {
        if (get().blockedSeconds > 0) return;
        resetFailures();
        set({ isLocked: false });
      },

      async setPassword(password) {
        const passwordHash = await hashPassword(password, system);
        // Empty storage marks a new install, whose hash is discarded, so this write comes first.
        await settings.getState().updateSettings({});
        await secureStorage.setItem(PASSWORD_HASH_KEY, passwordHash);
        await recordLockState({ passwordSet: true });
      },

      async removePassword() {
        await secureStorage.removeItem(PASSWORD_HASH_KEY);
        await recordLockState({ passwordSet: false, biometrics: false });
      },

      start() {
        const { lockedUntil } = settings.getState();
        if (lockedUntil !== null) {
          // Uptime restarts at 0 on a reboot, and the block then ends BLOCK_MS after it.
          const hasRebooted = lockedUntil > clock.getUptime() + BLOCK_MS;
          blockUntil(hasRebooted ? BLOCK_MS : lockedUntil);
        }
        const stopWatching = watchBackgroundTimeout(services, () =>
          set({ isLocked: settings.getState().passwordSet }),
        );
        return () => {
          stopWatching();
          stopCountdown?.();
        };
      },
    };
  });
}
