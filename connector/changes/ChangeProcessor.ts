import { hash } from 'node:crypto';

import type { ChangeRequest } from '@rowpad/protocol/api';
import type { FormRecord } from '@rowpad/protocol/record';

import { ApiError } from '../http/ApiError';
import type { ApiServices } from '../http/ApiServices';
import { assertLicenceIsActive } from '../http/assertions';
import type { Device } from '../http/ServerDependencies';
import { createRecord } from '../records/RecordReader';
import { encodeRowKey } from '../records/rowKey';
import { JournalledWriter } from './JournalledWriter';
import { prepareChange, type PreparedChange } from './prepareChange';
import { replayChange } from './replayChange';
import { writeChange } from './writeChange';

interface Execution {
  payloadHash: string;
  result: Promise<FormRecord | null>;
}

function sortEntries(object: Record<string, unknown> = {}): unknown[] {
  return Object.keys(object)
    .sort()
    .map((name) => [name, object[name]]);
}

/** Independent of property order, and of the device: a re-paired phone resends under a new token. */
function computePayloadHash(request: ChangeRequest): string {
  const { formId, op, key, baseRowVersion, createdAt, values, baseChildVersions } = request;
  const header = [formId, op, key, baseRowVersion, createdAt];
  const payload = JSON.stringify([header, sortEntries(values), sortEntries(baseChildVersions)]);
  return hash('sha256', payload, 'base64url');
}

/** Applies each change once, however often and from whichever device it arrives. */
export class ChangeProcessor {
  private readonly services: ApiServices;
  private readonly writer: JournalledWriter;
  private readonly executionsByChangeId = new Map<string, Execution>();
  private recovery = Promise.resolve();

  constructor(services: ApiServices) {
    this.services = services;
    this.writer = new JournalledWriter(services.dependencies.source, services.journal);
  }

  /** Resolves with the stored record, or with null for a delete. */
  async processChange(request: ChangeRequest, device: Device): Promise<FormRecord | null> {
    const payloadHash = computePayloadHash(request);
    const runningExecution = this.executionsByChangeId.get(request.id);
    if (runningExecution?.payloadHash === payloadHash) return runningExecution.result;
    if (runningExecution) {
      // If the other payload is refused, its id is free again.
      await Promise.allSettled([runningExecution.result]);
      return this.processChange(request, device);
    }
    const result = this.executeChange(request, device, payloadHash).finally(() => {
      this.executionsByChangeId.delete(request.id);
    });
    this.executionsByChangeId.set(request.id, { payloadHash, result });
    return result;
  }

  /**
   * Resolves open intents without waiting for the next write, since a desktop edit in the meantime
   * could make their outcome uncertain. If the source is unavailable, that write tries again.
   */
  startRecovery(): void {
    this.recovery = Promise.allSettled([this.recovery, this.resolveIntents()]).then(
      () => undefined,
    );
  }

  async waitUntilIdle(): Promise<void> {
    while (this.executionsByChangeId.size > 0) {
      await Promise.allSettled([...this.executionsByChangeId.values()].map(({ result }) => result));
    }
    await this.recovery;
  }

  private async resolveIntents(): Promise<void> {
    if (!this.writer.hasUnresolvedIntents) return;
    // A source reads rows by the schema that it last listed.
    await this.services.catalog.getSnapshot();
    await this.writer.resolveIntents();
  }

  private async executeChange(
    request: ChangeRequest,
    device: Device,
    payloadHash: string,
  ): Promise<FormRecord | null> {
    await this.resolveIntents();
    const entry = this.services.journal.findEntry(request.id);
    if (entry) {
      if (entry.payloadHash !== payloadHash) {
        throw new ApiError('change_id_reused', 'this id was already applied with another payload');
      }
      const record = await replayChange(this.services, request.formId, entry);
      await this.deleteUploads(device, Object.values(request.values));
      return record;
    }
    const { dependencies, catalog, uploads } = this.services;
    assertLicenceIsActive(dependencies.getLicenceStatus());
    try {
      return await catalog.withSnapshot(async (snapshot) => {
        const change = await prepareChange(uploads, snapshot, request, device);
        return this.commitChange(change, payloadHash);
      });
    } catch (error) {
      this.startRecovery();
      throw error;
    }
  }

  private async commitChange(change: PreparedChange, payloadHash: string) {
    const { intent, row, childTables } = await this.writer.runTransaction(
      { changeId: change.request.id, payloadHash },
      (transaction) => writeChange(this.services, transaction, change),
    );
    const [keyBefore, keyAfter] = [intent.before, intent.after].map((state) =>
      state ? encodeRowKey(state.key) : undefined,
    );
    this.services.watcher.handleWrite({ table: intent.table, keyBefore, keyAfter });
    for (const table of childTables) this.services.watcher.handleWrite({ table });
    await this.deleteUploads(change.device, change.attachmentIds);
    return row ? createRecord(change.binding, row, intent) : null;
  }

  /** Ignores any value that is not the id of one of the device's uploads. */
  private async deleteUploads(device: Device, values: unknown[]): Promise<void> {
    for (const value of values) {
      if (typeof value === 'string') await this.services.uploads.deleteUpload(device.id, value);
    }
  }
}
