import { text } from '@/text';

import { showToast } from './showToast';

/** Awaits a command that only the phone's storage can fail. Reports a failure and returns false. */
export async function runStorageCommand(command: () => Promise<void>): Promise<boolean> {
  try {
    await command();
    return true;
  } catch {
    showToast('error', text.common.storageFailed, text.common.storageFailedHelp);
    return false;
  }
}
