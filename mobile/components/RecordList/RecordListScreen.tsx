import type { FormDefinition } from '@rowpad/protocol/form';
import { findForm } from '@rowpad/protocol/formFields';

import type { RootScreenProps } from '@/app/routes';
import { CameraPermissionNotice } from '@/components/Camera/CameraPermissionNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { describeErrorCode } from '@/format/describeError';
import { getFieldLabel } from '@/format/getFieldLabel';
import { joinDetails } from '@/format/joinDetails';
import { useForms } from '@/store/useForms';
import { useSession } from '@/store/useSession';
import { text } from '@/text';

import { NoRecords } from './NoRecords';
import { RecordListFooter } from './RecordListFooter';
import { RecordListNotice } from './RecordListNotice';
import { RecordRow } from './RecordRow';
import { RecordSearchCard } from './RecordSearchCard';
import { useRecordListScreen } from './useRecordListScreen';

export function RecordListScreen({ navigation, route }: RootScreenProps<'RecordList'>) {
  const { connectionId, formId } = route.params;
  const form = findForm(useForms(useSession(connectionId)), formId);
  if (form)
    return <FormRecords connectionId={connectionId} form={form} onBack={navigation.goBack} />;
  return (
    <Screen title={text.forms.tab} onBack={navigation.goBack}>
      <ScreenScrollView>
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={describeErrorCode('unknown_form')}
          action={{ label: text.records.backToForms, onPress: navigation.goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

interface FormRecordsProps {
  connectionId: string;
  form: FormDefinition;
  onBack(): void;
}

function FormRecords({ connectionId, form, onBack }: FormRecordsProps) {
  const screen = useRecordListScreen(connectionId, form);
  const { connection, listState } = screen;
  const { search, isDescending } = screen.options;
  const refreshControl = useRefreshControl(screen.refresh);
  const isReadOnly = form.readOnly ?? false;
  const columnLabels = form.listColumns.map((field) => getFieldLabel(form, field));
  const isOfferingScannedRecord = screen.createScannedRecord !== undefined;
  const retry = () => void screen.refresh();
  // Where height is scarce, the notices scroll away with the rows.
  const { isShort } = useScreenLayout();
  const notices = (
    <>
      <RecordListNotice
        connection={connection}
        listState={listState}
        isSearching={search !== ''}
        isReadOnly={isReadOnly}
        onRetry={retry}
      />
      <CameraPermissionNotice />
    </>
  );

  return (
    <Screen
      title={form.name}
      subtitle={joinDetails(
        connection.name,
        isShort && listState.errorCode === 'unreachable' && text.common.offline,
        isDescending && text.records.newestFirst,
      )}
      onBack={onBack}
      headerActions={
        <IconButton
          variant="header"
          icon="swap-vertical"
          label={isDescending ? text.records.showOldestFirst : text.records.showNewestFirst}
          onPress={screen.toggleOrder}
        />
      }
      pinned={
        <>
          <RecordSearchCard
            columnLabels={columnLabels}
            value={screen.searchInput}
            onChange={screen.setSearchInput}
            onScan={screen.handleScan}
          />
          {!isShort && notices}
        </>
      }
    >
      <ScreenList
        // Another search or order is another list, which starts at the top.
        key={`${isDescending}:${search}`}
        testID="record-list"
        data={listState.data?.records ?? []}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <RecordRow form={form} record={item} onOpen={screen.openRecord} />
        )}
        header={isShort && notices}
        ListEmptyComponent={
          <NoRecords
            listState={listState}
            search={search}
            columnLabels={columnLabels}
            isReadOnly={isReadOnly}
            onRetry={retry}
            onShowAll={() => screen.setSearchInput('')}
            onCreateScannedRecord={screen.createScannedRecord}
          />
        }
        ListFooterComponent={
          <RecordListFooter list={listState.data} onLoadMore={screen.loadMore} />
        }
        onEndReached={screen.loadMore}
        onViewableItemsChanged={screen.reportVisibleRows}
        refreshControl={refreshControl}
        hasFloatingControl={!isReadOnly}
      />
      {!isReadOnly && !isOfferingScannedRecord && (
        <FloatingButton label={text.common.newRecord} icon="add" onPress={screen.createRecord} />
      )}
    </Screen>
  );
}
