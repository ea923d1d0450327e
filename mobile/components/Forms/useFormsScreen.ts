import { getListedForms } from '@rowpad/protocol/formFields';
import { foldSearchText } from '@rowpad/protocol/search';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRootNavigation } from '@/app/useRootNavigation';
import { describeStatus } from '@/components/Connections/describeStatus';
import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { refreshQuery } from '@/components/ui/useRefreshControl';
import { useFormatter } from '@/context/FormatterContext';
import type { Draft } from '@/models/RecordEdit';
import { useConnection } from '@/store/useConnection';
import { useFocusedQueue } from '@/store/useFocusedQueue';
import { TIME_AGO_INTERVAL_MS, useNow } from '@/store/useNow';
import { useSession } from '@/store/useSession';
import { text } from '@/text';

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_FORM_COUNT = 9;

export function useFormsScreen(connectionId: string) {
  const navigation = useRootNavigation();
  const { formatTimeAgo } = useFormatter();
  const connection = useConnection(connectionId);
  const session = useSession(connectionId);
  const formsState = useStore(session.forms.store);
  const drafts = useStore(session.drafts, (state) => state.drafts);
  const { changes } = useFocusedQueue(session);
  const [search, setSearch] = useState('');
  const listedForms = useMemo(() => getListedForms(formsState.data ?? []), [formsState.data]);
  const foldedSearch = foldSearchText(search.trim());
  const status = describeStatus(connection);
  // Renders again as the subtitle's time ages.
  useNow(TIME_AGO_INTERVAL_MS);

  useEffect(() => {
    void session.forms.refresh();
  }, [session]);

  return {
    connection,
    subtitle: connection.lastSyncAt
      ? text.forms.status(status, formatTimeAgo(connection.lastSyncAt))
      : status,
    formsState,
    forms: listedForms.filter(({ name }) => foldSearchText(name).includes(foldedSearch)),
    isSearchable: listedForms.length >= MIN_SEARCHABLE_FORM_COUNT || search !== '',
    search,
    setSearch,
    drafts,
    countUnsentChanges: (formId: string) =>
      changes.filter((change) => change.formId === formId && change.state !== 'done').length,
    refresh: () => refreshQuery(session.forms),
    goBack: navigation.goBack,
    openForm: (formId: string) => navigation.navigate('RecordList', { connectionId, formId }),
    continueDraft: ({ id, edit }: Draft) =>
      navigation.navigate('RecordEditor', {
        connectionId,
        formId: edit.formId,
        target: { kind: 'draft', draftId: id },
      }),
    discardDraft: ({ id }: Draft) => void runStorageCommand(() => session.discardDraft(id)),
  };
}
