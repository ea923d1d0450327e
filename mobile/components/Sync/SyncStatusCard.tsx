import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/context/FormatterContext';
import type { QueueState } from '@/sync/types';
import { text } from '@/text';

interface SyncStatusCardProps {
  queue: QueueState;
  attentionCount: number;
  lastSyncAt: string | null;
  isSyncing: boolean;
  onSync(): void;
}

function describeQueue({ progress, unsentCount }: QueueState, attentionCount: number): string {
  if (progress) {
    const { sentCount, totalCount } = progress;
    return text.sync.sending(Math.min(sentCount + 1, totalCount), totalCount);
  }
  if (attentionCount > 0) return text.sync.needingAttention(attentionCount);
  return unsentCount > 0 ? text.sync.waiting(unsentCount) : text.sync.allSynced;
}

export function SyncStatusCard({
  queue,
  attentionCount,
  lastSyncAt,
  isSyncing,
  onSync,
}: SyncStatusCardProps) {
  const { formatTimestamp } = useFormatter();
  const { progress } = queue;
  return (
    <Card isRaised>
      <View accessible aria-live="polite">
        <AppText variant="cardTitle">{describeQueue(queue, attentionCount)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {lastSyncAt
            ? text.sync.lastSynced(formatTimestamp(lastSyncAt))
            : text.connections.neverSynced}
        </AppText>
      </View>
      {progress && (
        <ProgressBar
          label={text.sync.progress}
          // The change under way counts as half sent.
          fraction={Math.min(1, (progress.sentCount + 0.5) / progress.totalCount)}
        />
      )}
      <Button label={text.sync.syncNow} icon="sync-outline" isBusy={isSyncing} onPress={onSync} />
    </Card>
  );
}
