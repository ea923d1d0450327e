import { ConnectionBanner } from '@/components/Connections/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/context/FormatterContext';
import { describeErrorCode } from '@/format/describeError';
import type { Connection } from '@/models/Connection';
import type { QueryState, RecordList } from '@/sync/types';
import { text } from '@/text';

interface RecordListNoticeProps {
  connection: Connection;
  listState: QueryState<RecordList>;
  isSearching: boolean;
  isReadOnly: boolean;
  onRetry(): void;
}

/** At most one banner, so that the rows keep their room: the first of these that applies. */
export function RecordListNotice({
  connection,
  listState: { data, errorCode, fetchedAt },
  isSearching,
  isReadOnly,
  onRetry,
}: RecordListNoticeProps) {
  const { formatTimestamp } = useFormatter();
  if (connection.needsPairing) return <ConnectionBanner connection={connection} />;
  if (data && errorCode === 'unreachable') {
    const cacheDescription = fetchedAt
      ? text.records.offlineSince(formatTimestamp(fetchedAt))
      : text.records.offlineUncached;
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={text.common.offline}
        message={isSearching ? text.records.offlineSearch : cacheDescription}
      />
    );
  }
  if (data && errorCode) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={describeErrorCode(errorCode)}
        action={{ label: text.common.tryAgain, onPress: onRetry }}
      />
    );
  }
  if (!isReadOnly) return <ConnectionBanner connection={connection} />;
  return (
    <Banner
      tone="info"
      icon="eye-outline"
      title={text.common.readOnly}
      message={text.records.readOnly}
    />
  );
}
