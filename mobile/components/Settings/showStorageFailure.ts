import { showToast } from '@/components/ui/showToast';
import { text } from '@/text';

export function showStorageFailure(): void {
  showToast('error', text.common.storageFailed, text.common.storageFailedHelp);
}
