import type { FormDefinition } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';
import { useCallback, useMemo } from 'react';
import type { ViewToken } from 'react-native';

import { useRootNavigation } from '@/app/useRootNavigation';
import { refreshQuery } from '@/components/ui/useRefreshControl';
import { useConnection } from '@/store/useConnection';
import { useLiveQuery } from '@/store/useLiveQuery';
import { useSession } from '@/store/useSession';

import { findScanField } from './findScanField';
import { useListOrder } from './useListOrder';
import { useRecordSearch } from './useRecordSearch';

export function useRecordListScreen(connectionId: string, form: FormDefinition) {
  const formId = form.id;
  const navigation = useRootNavigation();
  const connection = useConnection(connectionId);
  const session = useSession(connectionId);
  const { input, search, isScanned, setInput, handleScan } = useRecordSearch();
  const { isDescending, toggleOrder } = useListOrder(connectionId, formId);
  const options = useMemo(() => ({ formId, search, isDescending }), [formId, search, isDescending]);
  const query = useMemo(() => session.createRecordListQuery(options), [session, options]);
  const listState = useLiveQuery(query);
  // Offline, a form without a cache has no data at all.
  const hasNoRecords = listState.data
    ? listState.data.records.length === 0
    : listState.errorCode === 'unreachable';
  const isScanUnmatched = isScanned && hasNoRecords;
  const scanField = isScanUnmatched ? findScanField(form) : undefined;

  const openRecord = useCallback(
    (key: string) =>
      navigation.navigate('RecordEditor', {
        connectionId,
        formId,
        target: { kind: 'existing', key, list: options },
      }),
    [navigation, connectionId, formId, options],
  );

  const reportVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const indexes = viewableItems.flatMap(({ index }) => index ?? []);
      if (indexes.length > 0) query.setVisibleRange(Math.min(...indexes), Math.max(...indexes));
    },
    [query],
  );

  function createRecord(initialValues?: FieldValues) {
    navigation.navigate('RecordEditor', {
      connectionId,
      formId,
      target: { kind: 'new', initialValues },
    });
  }

  return {
    connection,
    options,
    listState,
    searchInput: input,
    setSearchInput: setInput,
    handleScan,
    toggleOrder,
    refresh: () => refreshQuery(query),
    loadMore: () => void query.loadMore(),
    reportVisibleRows,
    openRecord,
    createRecord,
    createScannedRecord: scanField ? () => createRecord({ [scanField]: search }) : undefined,
  };
}
