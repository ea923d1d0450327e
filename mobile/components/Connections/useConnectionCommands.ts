import { parseConnectorAddress } from '@rowpad/protocol/address';

import { useRootNavigation } from '@/app/useRootNavigation';
import { runStorageCommand } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useSyncEngine } from '@/context/SyncEngineContext';
import { describeError } from '@/format/describeError';
import type { Connection } from '@/models/Connection';
import { text } from '@/text';

/** `rename` and `changeAddress` resolve with the message to show at the field, if any. */
export function useConnectionCommands({ id: connectionId, name }: Connection) {
  const engine = useSyncEngine();
  const navigation = useRootNavigation();

  async function rename(input: string): Promise<string | undefined> {
    if (input.trim() === '') return text.connections.nameMissing;
    return engine.renameConnection(connectionId, input.trim()).then(
      () => undefined,
      () => text.common.storageFailed,
    );
  }

  async function changeAddress(input: string): Promise<string | undefined> {
    const address = parseConnectorAddress(input);
    if (!address) return text.pair.addressInvalid;
    try {
      await engine.changeAddress(connectionId, address);
    } catch (error) {
      return describeError(error);
    }
    showToast('success', text.connections.addressChanged);
    return undefined;
  }

  async function remove(): Promise<void> {
    const isRemoved = await runStorageCommand(() => engine.removeConnection(connectionId));
    if (isRemoved) showToast('success', text.connections.removed(name));
  }

  return {
    rename,
    changeAddress,
    remove,
    pairAgain: () => navigation.navigate('Pair', { connectionId }),
    reviewChanges: () => navigation.navigate('Connection', { connectionId, screen: 'Sync' }),
  };
}
