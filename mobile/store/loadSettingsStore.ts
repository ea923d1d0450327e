import type { SyncServices } from '@/models/Services';

import { PASSWORD_HASH_KEY } from './passwordHash';
import {
  createSettingsStore,
  DEFAULT_SETTINGS,
  readSettings,
  type SettingsStore,
} from './settingsStore';

type Storages = Pick<SyncServices, 'storage' | 'secureStorage'>;

async function hasPassword({ storage, secureStorage }: Storages): Promise<boolean> {
  if ((await secureStorage.getItem(PASSWORD_HASH_KEY)) === null) return false;
  if ((await storage.getAllKeys()).length > 0) return true;
  // The iOS keychain outlives an uninstall. A new install has no data for that password to protect.
  await secureStorage.removeItem(PASSWORD_HASH_KEY);
  return false;
}

/**
 * Never rejects. The hash in secure storage decides whether a password is set, so damaged settings
 * cannot remove it. If neither can be read, the app starts locked.
 */
export async function loadSettingsStore(storages: Storages): Promise<SettingsStore> {
  const settings = await readSettings(storages.storage);
  const passwordSet = await hasPassword(storages).catch(() => settings?.passwordSet ?? true);
  return createSettingsStore(storages.storage, { ...DEFAULT_SETTINGS, ...settings, passwordSet });
}
