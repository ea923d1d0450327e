import { formatConnectorAddress, parseConnectorAddress } from '@rowpad/protocol/address';
import { MAX_DEVICE_NAME_LENGTH } from '@rowpad/protocol/limits';
import { parsePairingLink } from '@rowpad/protocol/pairingLink';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ConnectorError, type ConnectorErrorCode } from '@/api/ConnectorError';
import { useRootNavigation } from '@/app/useRootNavigation';
import { showStorageFailure } from '@/components/ui/runStorageCommand';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/ServicesContext';
import { useSyncEngine } from '@/context/SyncEngineContext';
import { describeErrorCode } from '@/format/describeError';
import type { Connection } from '@/models/Connection';
import { useConnections } from '@/store/useConnection';
import { text } from '@/text';

export interface PairValues {
  address: string;
  code: string;
  deviceName: string;
}

export function usePairScreen(connectionId: string | undefined) {
  const engine = useSyncEngine();
  const { haptics, system } = useServices();
  const navigation = useRootNavigation();
  const connections = useConnections();
  const connection = connections.find(({ id }) => id === connectionId);
  const [errorCode, setErrorCode] = useState<ConnectorErrorCode | null>(null);
  const knownName = (connection ?? connections.at(-1))?.user ?? system.deviceName;
  const form = useForm<PairValues>({
    defaultValues: {
      address: connection ? formatConnectorAddress(connection) : '',
      code: '',
      deviceName: knownName.slice(0, MAX_DEVICE_NAME_LENGTH),
    },
  });

  function handleSuccess({ id, name }: Connection) {
    haptics.signalSuccess();
    showToast('success', text.pair.paired(name));
    // The user may have gone back while the request was under way.
    if (!navigation.isFocused()) return;
    if (connectionId) navigation.goBack();
    else navigation.replace('Connection', { connectionId: id });
  }

  function handleFailure(error: unknown) {
    haptics.signalError();
    if (!(error instanceof ConnectorError)) {
      showStorageFailure();
    } else if (error.code === 'pairing_code_incorrect') {
      form.setError('code', { message: describeErrorCode(error.code) }, { shouldFocus: true });
    } else {
      setErrorCode(error.code);
    }
  }

  function submit({ isTransferConfirmed = false } = {}) {
    if (form.formState.isSubmitting) return;
    setErrorCode(null);
    void form.handleSubmit(async ({ code, deviceName, ...values }) => {
      const address = parseConnectorAddress(values.address);
      if (!address) throw new Error('address passed validation but does not parse');
      Keyboard.dismiss();
      await engine
        .pairConnection({
          address,
          code,
          deviceName: deviceName.trim(),
          connectionId,
          isTransferConfirmed,
        })
        .then(handleSuccess, handleFailure);
    })();
  }

  /** Returns the scanner's rejection message for any other code. */
  function handleScan(scannedText: string): string | undefined {
    const link = parsePairingLink(scannedText);
    if (!link) return text.pair.notPairingCode;
    form.setValue('address', formatConnectorAddress(link.address));
    form.setValue('code', link.code);
    submit();
    return undefined;
  }

  return {
    connection,
    form,
    errorCode,
    isPairing: form.formState.isSubmitting,
    submit,
    handleScan,
    clearError: () => setErrorCode(null),
  };
}
