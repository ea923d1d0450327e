import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/Connections/ConnectionBanner';
import { describeStatus } from '@/components/Connections/describeStatus';
import { Banner } from '@/components/ui/Banner';
import { IconHeading } from '@/components/ui/IconHeading';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { joinDetails } from '@/format/joinDetails';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

import { ChangeCard } from './ChangeCard';
import { ChangeSheet } from './ChangeSheet';
import type { SyncListItem } from './groupChanges';
import { SyncStatusCard } from './SyncStatusCard';
import { useSyncScreen } from './useSyncScreen';

export function SyncScreen({ connectionId }: { connectionId: string }) {
  const screen = useSyncScreen(connectionId);
  const { connection, queue, selectedChange } = screen;
  const refreshControl = useRefreshControl(screen.syncNow);

  function renderItem({ item }: { item: SyncListItem }) {
    if ('sectionTitle' in item) return <SectionTitle title={item.sectionTitle} />;
    const isActionable = item.state !== 'sending' && item.state !== 'done';
    return (
      <ChangeCard
        change={item}
        description={screen.describe(item)}
        onPress={isActionable ? () => screen.selectChange(item) : undefined}
      />
    );
  }

  const listHeader = (
    <>
      <SyncStatusCard
        queue={queue}
        attentionCount={screen.attentionCount}
        lastSyncAt={connection.lastSyncAt}
        isSyncing={screen.isSyncing}
        onSync={() => void screen.syncNow()}
      />
      <ConnectionBanner connection={connection} />
      {connection.status === 'offline' && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={text.common.offline}
          message={text.sync.offline}
        />
      )}
      {queue.unreadableCount > 0 && (
        <Banner
          tone="error"
          icon="warning-outline"
          message={text.sync.unreadable(queue.unreadableCount)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={text.sync.title}
      subtitle={joinDetails(connection.name, describeStatus(connection))}
      onBack={screen.goBack}
    >
      <ScreenList
        data={screen.items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        header={listHeader}
        ListEmptyComponent={
          <View style={styles.empty}>
            <IconHeading
              icon="cloud-done-outline"
              title={text.sync.emptyTitle}
              message={text.sync.emptyMessage}
            />
          </View>
        }
        refreshControl={refreshControl}
        hasFloatingControl
      />
      {selectedChange && (
        <ChangeSheet
          change={selectedChange}
          description={screen.describe(selectedChange)}
          dependentCount={screen.countDependents(selectedChange)}
          onEdit={() => screen.editChange(selectedChange)}
          onRetry={() => void screen.retryChange(selectedChange)}
          onDiscard={() => void screen.discardChange(selectedChange)}
          onClose={screen.closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.xxl, paddingTop: 2 * spacing.xxl },
});
