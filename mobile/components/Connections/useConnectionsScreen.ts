import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useSyncEngine } from '@/context/SyncEngineContext';
import { useConnections } from '@/store/useConnection';
import { TIME_AGO_INTERVAL_MS, useNow } from '@/store/useNow';

import type { ConnectionSheetKind } from './ConnectionSheet';

export function useConnectionsScreen() {
  const engine = useSyncEngine();
  const connections = useConnections();
  const now = useNow(TIME_AGO_INTERVAL_MS);
  const [sheet, setSheet] = useState<{ connectionId: string; kind: ConnectionSheetKind }>();
  const sheetConnection = connections.find(({ id }) => id === sheet?.connectionId);

  useFocusEffect(useCallback(() => void engine.refreshStatuses(), [engine]));

  return {
    connections,
    now,
    sheet: sheet && sheetConnection && { kind: sheet.kind, connection: sheetConnection },
    showSheet: (connectionId: string, kind: ConnectionSheetKind) =>
      setSheet({ connectionId, kind }),
    closeSheet: () => setSheet(undefined),
    refreshStatuses: () => engine.refreshStatuses(),
  };
}
