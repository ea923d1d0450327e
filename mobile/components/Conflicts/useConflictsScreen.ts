import { useState } from 'react';
import { useStore } from 'zustand';

import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/ServicesContext';
import {
  isRecalculationBlocked,
  recalculateOwnFormulas,
  recalculateTotals,
} from '@/editor/recalculateFormulas';
import type { Conflict } from '@/models/ChangeSummary';
import { useForms } from '@/store/useForms';
import { useSession } from '@/store/useSession';
import { text } from '@/text';

export function useConflictsScreen(connectionId: string) {
  const { haptics } = useServices();
  const session = useSession(connectionId);
  const forms = useForms(session);
  const conflicts = useStore(session.queue, (queue) => queue.conflicts);
  const [isResolving, setIsResolving] = useState(false);

  async function resolveConflict(conflict: Conflict, choice: 'mine' | 'server') {
    const { changeId, summaryId, recordTitle } = conflict;
    const change = session.queue.getState().changes.find(({ id }) => id === summaryId);
    const keptConflict = choice === 'mine' ? conflict : undefined;
    if (change && isRecalculationBlocked(session, change, keptConflict)) {
      return showToast('warning', text.sync.connectFirst, text.sync.connectFirstHelp);
    }
    setIsResolving(true);
    const isResolved = await runStorageCommand(() => session.resolveConflict(changeId, choice));
    setIsResolving(false);
    if (!isResolved) return;
    haptics.signalSuccess();
    showToast('success', text.conflicts.kept[choice], recordTitle);
    await runStorageCommand(async () => {
      if (keptConflict) await recalculateOwnFormulas(session, keptConflict);
      if (change) await recalculateTotals(session, change);
    });
  }

  return { session, forms, conflicts, isResolving, resolveConflict };
}
