import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/types';

const SETTINGS_KEY = 'settings';
const SETTINGS_VERSION = 1;

export const IMAGE_SIZES_PX = { small: 800, large: 1600 } as const;

const settingsSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']),
  imageMaxPx: z.literal([IMAGE_SIZES_PX.small, IMAGE_SIZES_PX.large]),
  imageFormat: z.enum(['jpg', 'png']),
  /** Identifies the record lists that the user has reversed. */
  newestFirstLists: z.array(z.string()),
  passwordSet: z.boolean(),
  biometrics: z.boolean(),
  failedTries: z.int().min(0),
  /** The end of the block, as Clock.getUptime(), which setting the date does not move. */
  lockedUntil: z.number().nullable(),
});
const storedSettingsSchema = settingsSchema.extend({ version: z.literal(SETTINGS_VERSION) });

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  /** Applies `changes` at once, and rejects if they could not be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export const DEFAULT_SETTINGS: Settings = {
  themeMode: 'system',
  imageMaxPx: IMAGE_SIZES_PX.large,
  imageFormat: 'jpg',
  newestFirstLists: [],
  passwordSet: false,
  biometrics: false,
  failedTries: 0,
  lockedUntil: null,
};

/** Returns undefined if the settings are absent or unreadable. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings | undefined> {
  try {
    return storedSettingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? ''));
  } catch {
    return undefined;
  }
}

export function createSettingsStore(storage: KeyValueStorage, settings: Settings): SettingsStore {
  return createStore<SettingsState>()((set, get) => ({
    ...settings,
    updateSettings(changes) {
      set(changes);
      const stored = { version: SETTINGS_VERSION, ...settingsSchema.parse(get()) };
      return storage.setItem(SETTINGS_KEY, JSON.stringify(stored));
    },
  }));
}
