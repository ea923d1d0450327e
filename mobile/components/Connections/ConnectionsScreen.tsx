import type { RootScreenProps } from '@/app/routes';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import type { Connection } from '@/models/Connection';
import { text } from '@/text';

import { ConnectionCard } from './ConnectionCard';
import { ConnectionSheet } from './ConnectionSheet';
import { NoConnections } from './NoConnections';
import { SwipeableRow } from './SwipeableRow';
import { useConnectionsScreen } from './useConnectionsScreen';

export function ConnectionsScreen({ navigation }: RootScreenProps<'Connections'>) {
  const { connections, now, sheet, showSheet, closeSheet, refreshStatuses } =
    useConnectionsScreen();
  const refreshControl = useRefreshControl(refreshStatuses);
  const strings = text.connections;
  const hasConnections = connections.length > 0;
  const openPairScreen = () => navigation.navigate('Pair');

  function renderConnection({ item: connection, index }: { item: Connection; index: number }) {
    const { id } = connection;
    return (
      <SwipeableRow
        actions={[
          {
            label: strings.rename,
            icon: 'pencil',
            tone: 'info',
            onPress: () => showSheet(id, 'rename'),
          },
          {
            label: strings.remove,
            icon: 'trash-outline',
            tone: 'error',
            onPress: () => showSheet(id, 'remove'),
          },
        ]}
      >
        <ConnectionCard
          connection={connection}
          now={now}
          isRaised={index === 0}
          onOpen={() => navigation.navigate('Connection', { connectionId: id })}
          onShowActions={() => showSheet(id, 'actions')}
        />
      </SwipeableRow>
    );
  }

  return (
    <Screen
      title={strings.title}
      subtitle={hasConnections ? strings.pairedCount(connections.length) : text.common.appName}
      headerActions={
        <IconButton
          variant="header"
          icon="settings-outline"
          label={strings.openSettings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScreenList
        data={connections}
        renderItem={renderConnection}
        ListEmptyComponent={<NoConnections onAdd={openPairScreen} />}
        refreshControl={refreshControl}
        hasFloatingControl={hasConnections}
      />
      {hasConnections && <FloatingButton label={strings.add} icon="add" onPress={openPairScreen} />}
      {sheet && (
        <ConnectionSheet
          {...sheet}
          onShow={(kind) => showSheet(sheet.connection.id, kind)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
