import { showStorageFailure } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import type { Haptics } from '@/device/types';
import type { CommandResult } from '@/editor/editorCommands';
import { text } from '@/text';

export function isLicenceRefusal(result: CommandResult): boolean {
  return result.state === 'queued' && result.reason === 'licence_expired';
}

/** Whether the change reached the database, or will without the user's help. */
export function isAccepted(result: CommandResult): boolean {
  return ['done', 'queued', 'unchanged'].includes(result.state) && !isLicenceRefusal(result);
}

export function showCommandResult(
  command: 'save' | 'delete',
  result: CommandResult,
  haptics: Haptics,
): void {
  const { results } = text.editor;
  const isSave = command === 'save';
  if (result.state === 'ignored') return;
  if (isAccepted(result)) haptics.signalSuccess();
  else haptics.signalError();

  switch (result.state) {
    case 'done':
      return showToast('success', isSave ? results.saved : results.deleted);
    case 'queued': {
      if (isLicenceRefusal(result))
        return showToast('warning', results.notSent, results.keptInQueue);
      const help =
        result.reason === 'needs_pairing' ? results.willSendAfterPairing : results.willSend;
      return showToast('info', isSave ? results.savedLocally : results.deletedLocally, help);
    }
    case 'unchanged':
      return showToast('info', results.unchanged);
    case 'conflict':
      return showToast('warning', results.notSent, text.errors.byCode.conflict);
    case 'refused':
      return showToast('error', results.refused, isSave ? results.refusedHelp : undefined);
    case 'storage_failed':
      return showStorageFailure();
    case 'invalid':
      return undefined;
  }
}
