import type { ChangeSummary } from '@/models/ChangeSummary';
import { text } from '@/text';

export type SyncListItem = ChangeSummary | { id: string; sectionTitle: string };

function createSection(sectionTitle: string, changes: ChangeSummary[]): SyncListItem[] {
  return changes.length === 0 ? [] : [{ id: sectionTitle, sectionTitle }, ...changes];
}

/** Changes that need the user, then unsent ones in sending order, then done ones, latest first. */
export function groupChanges(changes: readonly ChangeSummary[]) {
  const selectByState = (...states: ChangeSummary['state'][]) =>
    changes.filter(({ state }) => states.includes(state));
  const stoppedChanges = selectByState('conflict', 'failed');
  const otherChanges = [...selectByState('sending', 'queued'), ...selectByState('done').reverse()];
  return {
    attentionCount: stoppedChanges.length,
    items: [
      ...createSection(text.sync.attentionSection, stoppedChanges),
      ...createSection(text.sync.changesSection, otherChanges),
    ],
  };
}
