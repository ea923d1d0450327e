import { EmptyState } from '@/components/ui/EmptyState';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { QueryState, RecordList } from '@/sync/types';
import { text } from '@/text';

interface NoRecordsProps {
  listState: QueryState<RecordList>;
  search: string;
  columnLabels: string[];
  isReadOnly: boolean;
  onRetry(): void;
  onShowAll(): void;
  /** Set when `search` is a scanned code that a new record can take. */
  onCreateScannedRecord: (() => void) | undefined;
}

/** Why the list of records is empty. */
export function NoRecords({
  listState: { data, errorCode, isLoading },
  search,
  columnLabels,
  isReadOnly,
  onRetry,
  onShowAll,
  onCreateScannedRecord,
}: NoRecordsProps) {
  const strings = text.records;
  // An empty cached result is no answer until the connector has confirmed it or failed to.
  if (!errorCode && (isLoading || !data)) return <SkeletonList rowCount={6} />;
  if (search !== '' && (!errorCode || errorCode === 'unreachable')) {
    return (
      <EmptyState
        icon={onCreateScannedRecord ? 'barcode-outline' : 'search-outline'}
        tone="neutral"
        title={strings.noMatchTitle(search)}
        message={errorCode ? strings.noMatchOfflineMessage : strings.noMatchMessage(columnLabels)}
        action={
          onCreateScannedRecord && {
            label: strings.createWithCode,
            icon: 'add',
            onPress: onCreateScannedRecord,
          }
        }
        secondaryAction={{ label: strings.showAll, onPress: onShowAll }}
      />
    );
  }
  if (errorCode) {
    return (
      <LoadFailure
        errorCode={errorCode}
        title={errorCode === 'unreachable' ? strings.offlineTitle : strings.loadFailed}
        offlineMessage={
          isReadOnly ? strings.offlineWithoutCacheReadOnly : strings.offlineWithoutCache
        }
        isRetrying={isLoading}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      title={strings.emptyTitle}
      message={isReadOnly ? strings.emptyReadOnlyMessage : strings.emptyMessage}
    />
  );
}
