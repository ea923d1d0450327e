import type { ConnectorErrorCode } from '@/api/ConnectorError';
import { describeErrorCode } from '@/format/describeError';
import { text } from '@/text';

import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  errorCode: ConnectorErrorCode;
  title: string;
  /** Replaces the error's description when the connector is unreachable. */
  offlineMessage: string;
  isRetrying: boolean;
  onRetry(): void;
}

/** Stands in for a list that is not cached and could not be read. */
export function LoadFailure({
  errorCode,
  title,
  offlineMessage,
  isRetrying,
  onRetry,
}: LoadFailureProps) {
  const isOffline = errorCode === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={title}
      message={isOffline ? offlineMessage : describeErrorCode(errorCode)}
      action={{
        label: text.common.tryAgain,
        icon: 'refresh',
        isBusy: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
