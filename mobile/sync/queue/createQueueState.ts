import type { ChangeSummary, Conflict } from '@/models/ChangeSummary';

import type { SessionContext } from '../SessionContext';
import type { QueueState } from '../types';
import { describeConflict } from './conflicts';
import type { Sender } from './Sender';
import { summarizeEntries } from './summarizeEntries';

const NO_CONFLICTS: Conflict[] = [];

function listConflicts(context: SessionContext): Conflict[] {
  const { index } = context.queue;
  const conflicts: Conflict[] = [];
  for (const { changes } of index.unfinishedEntries.values()) {
    for (const { id, progress } of changes) {
      const item = progress.outcome?.state === 'conflict' ? index.findItem(id) : undefined;
      const conflict = item && describeConflict(context, item);
      if (conflict) conflicts.push(conflict);
    }
  }
  return conflicts.length > 0 ? conflicts : NO_CONFLICTS;
}

/** The lists are computed when first read, so an update costs the same in a queue of any length. */
export function createQueueState(context: SessionContext, sender: Sender): QueueState {
  const { queue, drafts, channel } = context;
  let changes: ChangeSummary[] | undefined;
  let conflicts: Conflict[] | undefined;
  return {
    get changes() {
      return (changes ??= summarizeEntries(context));
    },
    get conflicts() {
      return (conflicts ??= listConflicts(context));
    },
    unsentCount: queue.index.unfinishedEntries.size,
    progress: sender.getProgress(),
    pauseReason: channel.getPauseReason(),
    unreadableCount: queue.unreadableCount + drafts.unreadableCount,
  };
}
