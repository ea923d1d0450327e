import type { SessionContext } from '../SessionContext';
import type { ChangeCommands } from '../types';
import { resolveConflict } from './conflicts';
import { getEditOfEntry } from './getEditOfEntry';
import { isDone } from './queueEntry';
import { findDependents, removeChanges } from './removeChanges';
import { createSaveCommands } from './saveCommands';
import type { Sender } from './Sender';
import { isEditable } from './summarizeEntry';

export function createChangeCommands(context: SessionContext, sender: Sender): ChangeCommands {
  const { queue, channel } = context;

  function listUnfinishedIds(entryId: string): string[] {
    const changes = queue.index.findEntry(entryId)?.changes ?? [];
    return changes.filter((change) => !isDone(change)).map(({ id }) => id);
  }

  async function clearRefusals(changeIds: string[]): Promise<void> {
    for (const item of changeIds.flatMap((id) => queue.index.findItem(id) ?? [])) {
      const { progress } = item.change;
      if (progress.outcome?.state !== 'failed') continue;
      await queue.setProgress(item, { ...progress, outcome: null });
    }
  }

  /** `changeIds` defaults to every change that waits for a retry. */
  async function restartSender(changeIds?: string[]): Promise<void> {
    const isPaused = ![null, 'offline'].includes(channel.getPauseReason());
    const statusCheck = channel.checkStatus();
    if (isPaused) await statusCheck;
    await Promise.all([sender.restart(changeIds), statusCheck]);
  }

  return {
    ...createSaveCommands(context, sender),
    getEditOfChange(entryId) {
      const entry = queue.index.findEntry(entryId);
      return entry && isEditable(context, entry) ? getEditOfEntry(context, entry) : undefined;
    },
    async retryChange(entryId) {
      await queue.mutex.run(() => clearRefusals(listUnfinishedIds(entryId)));
      await restartSender(listUnfinishedIds(entryId));
    },
    async discardChange(entryId) {
      await queue.mutex.run(() =>
        removeChanges(context, findDependents(context, listUnfinishedIds(entryId))),
      );
      void sender.resume();
    },
    countDependentChanges(entryId) {
      const dependentIds = [...findDependents(context, listUnfinishedIds(entryId))];
      const entryIds = new Set(dependentIds.map((id) => queue.index.findItem(id)?.entry.id));
      entryIds.delete(entryId);
      return entryIds.size;
    },
    async resolveConflict(changeId, choice) {
      await queue.mutex.run(() => resolveConflict(context, changeId, choice));
      void sender.resume();
    },
    syncNow: () => restartSender(),
  };
}
