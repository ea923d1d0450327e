import type { SyncServices } from '@/models/Services';

import { ConnectionScope } from '../ConnectionScope';
import { createManagedSession, type ManagedSession } from '../createManagedSession';
import type { ChunkedStorage } from '../storage/ChunkedStorage';
import type { ConnectionRegistry, RegisteredConnection } from './ConnectionRegistry';

/** One session for each connection. */
export class SessionPool {
  private readonly sessionsById = new Map<string, ManagedSession>();
  private isDisposed = false;

  constructor(
    private readonly services: SyncServices,
    private readonly storage: ChunkedStorage,
    private readonly registry: ConnectionRegistry,
  ) {}

  find(connectionId: string): ManagedSession | undefined {
    return this.sessionsById.get(connectionId);
  }

  list(): ManagedSession[] {
    return [...this.sessionsById.values()];
  }

  /**
   * Gives the connection's session its address and token, and creates the session if needed.
   * The session exists before `publish` lists the connection, and sends nothing until after it.
   */
  async connect(
    connection: RegisteredConnection,
    publish: () => void | Promise<void>,
  ): Promise<void> {
    const { id, host, port } = connection;
    const deviceToken = await this.registry.readToken(id);
    const client = this.services.createConnectorClient({ host, port }, deviceToken);
    const existing = this.find(id);
    if (existing) {
      await publish();
      return existing.setClient(client);
    }
    const session = createManagedSession(
      new ConnectionScope(id, this.services, this.storage),
      this.registry,
    );
    await session.load();
    this.sessionsById.set(id, session);
    try {
      await publish();
    } catch (error) {
      this.sessionsById.delete(id);
      throw error;
    }
    if (!this.isDisposed) session.start(client);
  }

  async remove(connectionId: string): Promise<void> {
    await this.find(connectionId)?.removeData();
    await this.registry.removeConnection(connectionId);
    this.sessionsById.delete(connectionId);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const session of this.list()) session.stop();
  }
}
