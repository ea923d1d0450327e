import { useMemo, useState } from 'react';

import { useRootNavigation } from '@/app/useRootNavigation';
import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useFormatter } from '@/context/FormatterContext';
import { isRecalculationBlocked, recalculateTotals } from '@/editor/recalculateFormulas';
import { describeErrorCode } from '@/format/describeError';
import type { ChangeSummary } from '@/models/ChangeSummary';
import { useConnection } from '@/store/useConnection';
import { useFocusedQueue } from '@/store/useFocusedQueue';
import { useForms } from '@/store/useForms';
import { TIME_AGO_INTERVAL_MS, useNow } from '@/store/useNow';
import { useSession } from '@/store/useSession';
import { text } from '@/text';

import { describeChange } from './describeChange';
import { groupChanges } from './groupChanges';

const COUNTDOWN_INTERVAL_MS = 1000;

export function useSyncScreen(connectionId: string) {
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const connection = useConnection(connectionId);
  const session = useSession(connectionId);
  const forms = useForms(session);
  const queue = useFocusedQueue(session);
  const [isSyncing, setIsSyncing] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const groups = useMemo(() => groupChanges(queue.changes), [queue.changes]);
  const hasCountdown = queue.changes.some(({ nextRetryAt }) => nextRetryAt !== null);
  const now = useNow(hasCountdown ? COUNTDOWN_INTERVAL_MS : TIME_AGO_INTERVAL_MS);
  const closeSheet = () => setSelectedId(null);

  async function syncNow() {
    setIsSyncing(true);
    await runStorageCommand(() => session.syncNow());
    setIsSyncing(false);
    if (session.queue.getState().pauseReason === 'offline') {
      showToast('warning', text.sync.stillOffline, describeErrorCode('unreachable'));
    }
  }

  function selectChange({ id, state }: ChangeSummary) {
    if (state === 'conflict') navigation.navigate('Conflicts', { connectionId });
    else setSelectedId(id);
  }

  function editChange({ id, formId, key, isEditable }: ChangeSummary) {
    closeSheet();
    navigation.navigate('RecordEditor', {
      connectionId,
      formId,
      target: isEditable ? { kind: 'change', changeId: id } : { kind: 'existing', key },
    });
  }

  async function retryChange({ id }: ChangeSummary) {
    closeSheet();
    await runStorageCommand(() => session.retryChange(id));
  }

  async function discardChange(change: ChangeSummary) {
    closeSheet();
    if (isRecalculationBlocked(session, change)) {
      return showToast('warning', text.sync.connectFirst, text.sync.connectFirstHelp);
    }
    const isDiscarded = await runStorageCommand(() => session.discardChange(change.id));
    if (!isDiscarded) return;
    showToast('success', text.sync.discarded);
    await runStorageCommand(() => recalculateTotals(session, change));
  }

  return {
    ...groups,
    connection,
    queue,
    isSyncing,
    selectedChange: queue.changes.find(
      (change) => change.id === selectedId && ['queued', 'failed'].includes(change.state),
    ),
    describe: (change: ChangeSummary) =>
      describeChange(change, { forms, conflicts: queue.conflicts, formatter, now }),
    countDependents: ({ id }: ChangeSummary) => session.countDependentChanges(id),
    goBack: navigation.goBack,
    syncNow,
    selectChange,
    editChange,
    retryChange,
    discardChange,
    closeSheet,
  };
}
