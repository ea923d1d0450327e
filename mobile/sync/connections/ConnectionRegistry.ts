import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { SecureStorage } from '@/device/types';
import type { Connection } from '@/models/Connection';

import { ignoreFailure } from '../async/ignoreFailure';
import type { ChunkedStorage } from '../storage/ChunkedStorage';
import { DocumentCollection } from '../storage/DocumentCollection';
import { CONNECTION_FORMAT, type StoredConnection } from '../storage/formats';

export type RegisteredConnection = Connection & StoredConnection;

function getTokenKey(connectionId: string): string {
  return `deviceToken.${connectionId}`;
}

/** The paired connectors, in the order of pairing, and their tokens. */
export class ConnectionRegistry {
  readonly store = createStore<{ connections: RegisteredConnection[] }>(() => ({
    connections: [],
  }));
  private readonly documents: DocumentCollection<StoredConnection>;

  constructor(
    storage: ChunkedStorage,
    private readonly secureStorage: SecureStorage,
  ) {
    this.documents = new DocumentCollection(storage, 'device', CONNECTION_FORMAT);
  }

  async readConnections(): Promise<RegisteredConnection[]> {
    const { documents } = await this.documents.read();
    return [...documents.values()].map((stored) => ({
      ...stored,
      status: 'checking',
      needsPairing: false,
    }));
  }

  getConnections(): RegisteredConnection[] {
    return this.store.getState().connections;
  }

  findConnection(connectionId: string | undefined): RegisteredConnection | undefined {
    return this.getConnections().find(({ id }) => id === connectionId);
  }

  /** Stores, then publishes. Rejects if it cannot store. */
  async saveConnection(connection: RegisteredConnection): Promise<void> {
    await this.documents.write(connection.id, CONNECTION_FORMAT.schema.parse(connection));
    this.publishConnection(connection);
  }

  async renameConnection(connectionId: string, name: string): Promise<void> {
    const connection = this.findConnection(connectionId);
    if (!connection) return;
    await this.documents.write(
      connectionId,
      CONNECTION_FORMAT.schema.parse({ ...connection, name }),
    );
    this.updateConnection(connectionId, { name });
  }

  /** Publishes at once what a response told about the connector. */
  updateConnection(connectionId: string, changes: Partial<RegisteredConnection>): void {
    const previous = this.findConnection(connectionId);
    const connection = previous && { ...previous, ...changes };
    if (!connection || shallow(connection, previous)) return;
    this.publishConnection(connection);
    const stored = CONNECTION_FORMAT.schema.parse(connection);
    if (shallow(stored, CONNECTION_FORMAT.schema.parse(previous))) return;
    void ignoreFailure(this.documents.write(connectionId, stored));
  }

  async removeConnection(connectionId: string): Promise<void> {
    await this.secureStorage.removeItem(getTokenKey(connectionId));
    await this.documents.remove([connectionId]);
    this.store.setState({
      connections: this.getConnections().filter(({ id }) => id !== connectionId),
    });
  }

  /** A token that the system cannot read, as after a restore to another phone, is absent. */
  async readToken(connectionId: string): Promise<string | undefined> {
    const token = await this.secureStorage.getItem(getTokenKey(connectionId)).catch(() => null);
    return token ?? undefined;
  }

  writeToken(connectionId: string, deviceToken: string): Promise<void> {
    return this.secureStorage.setItem(getTokenKey(connectionId), deviceToken);
  }

  publishConnection(connection: RegisteredConnection): void {
    const connections = [
      ...this.getConnections().filter(({ id }) => id !== connection.id),
      connection,
    ];
    this.store.setState({
      connections: connections.sort((left, right) => left.sequence - right.sequence),
    });
  }
}
