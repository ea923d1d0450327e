import { text } from '@/text';

import { showToast } from './showToast';

export function showStorageFailure(): void {
  showToast('error', text.common.storageFailed, text.common.storageFailedHelp);
}

/** Awaits a command that only the phone's storage can fail. Reports a failure and returns false. */
export async function runStorageCommand(command: () => Promise<void>): Promise<boolean> {
  try {
    await command();
    return true;
  } catch {
    showStorageFailure();
    return false;
  }
}
