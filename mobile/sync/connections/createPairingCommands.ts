import type { ConnectorAddress } from '@rowpad/protocol/address';
import type { PairResponse } from '@rowpad/protocol/api';

import { ConnectorError } from '@/api/ConnectorError';
import type { SyncServices } from '@/models/Services';

import { Semaphore } from '../async/Semaphore';
import { createId, deriveId } from '../ids';
import type { PairingRequest, SyncEngine } from '../types';
import type { ConnectionRegistry, RegisteredConnection } from './ConnectionRegistry';
import type { SessionPool } from './SessionPool';

function createMismatchError(): ConnectorError {
  return new ConnectorError('different_connector', 'connectorId differs from the paired one');
}

export function createPairingCommands(
  services: SyncServices,
  registry: ConnectionRegistry,
  sessions: SessionPool,
): Pick<SyncEngine, 'pairConnection' | 'changeAddress'> {
  const mutex = new Semaphore();
  /** A code is valid once, so a pairing that waits for confirmation keeps its response. */
  let unconfirmed: { requestText: string; response: PairResponse } | undefined;

  function checkNetwork(): void {
    if (!services.network.isConnected())
      throw new ConnectorError('unreachable', 'the device has no network');
  }

  async function requestPairing({ address, code, deviceName }: PairingRequest) {
    const requestText = JSON.stringify([address, code]);
    if (unconfirmed?.requestText !== requestText) {
      checkNetwork();
      const response = await services
        .createConnectorClient(address)
        .pairDevice({ code, deviceName });
      unconfirmed = { requestText, response };
    }
    return unconfirmed.response;
  }

  /** The id follows from the connector's, so that a queue is found again by pairing again. */
  function createIdentity({ connectorId, name }: PairResponse) {
    const derivedId = deriveId(connectorId);
    return {
      id: registry.findConnection(derivedId) ? createId(services.system) : derivedId,
      sequence: (registry.getConnections().at(-1)?.sequence ?? 0) + 1,
      name,
      lastSyncAt: null,
    };
  }

  async function pairConnection(request: PairingRequest): Promise<RegisteredConnection> {
    const response = await requestPairing(request);
    const { deviceToken, connectorId, user, licenceState, trialEndsAt } = response;
    const sameConnector = registry.getConnections().find((it) => it.connectorId === connectorId);
    const existing = sameConnector ?? registry.findConnection(request.connectionId);
    const transferred = existing && !sameConnector ? sessions.find(existing.id) : undefined;
    if (transferred?.hasUnsentWork() && !request.isTransferConfirmed) throw createMismatchError();

    const connection: RegisteredConnection = {
      ...(existing ?? createIdentity(response)),
      ...request.address,
      ...{ connectorId, user, licenceState, trialEndsAt },
      status: 'online',
      needsPairing: false,
    };
    await transferred?.clearCache();
    await registry.writeToken(connection.id, deviceToken);
    await sessions.connect(connection, () => registry.saveConnection(connection));
    unconfirmed = undefined;
    return connection;
  }

  async function changeAddress(connectionId: string, address: ConnectorAddress): Promise<void> {
    checkNetwork();
    const deviceToken = await registry.readToken(connectionId);
    const status = await services.createConnectorClient(address, deviceToken).getStatus();
    const existing = registry.findConnection(connectionId);
    if (status.connectorId !== existing?.connectorId) throw createMismatchError();
    const connection: RegisteredConnection = {
      ...existing,
      ...address,
      status: 'online',
      needsPairing: false,
    };
    await sessions.connect(connection, () => registry.saveConnection(connection));
  }

  return {
    pairConnection: (request) => mutex.run(() => pairConnection(request)),
    changeAddress,
  };
}
