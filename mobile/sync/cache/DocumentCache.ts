import { Emitter } from '../async/Emitter';
import { ignoreFailure } from '../async/ignoreFailure';
import type { ConnectionScope } from '../ConnectionScope';
import {
  serializeDocument,
  type DocumentCollection,
  type DocumentFormat,
} from '../storage/DocumentCollection';
import type { CacheUsage } from '../storage/formats';
import { LruIndex, type CacheLimits } from './LruIndex';

/** Stored documents within limits. An unreadable one is dropped, and a failed write is ignored. */
export class DocumentCache<Data> {
  readonly index: LruIndex;
  readonly removals = new Emitter<string>();
  private readonly documents: DocumentCollection<Data>;

  constructor(
    scope: ConnectionScope,
    private readonly format: DocumentFormat<Data>,
    usageFormat: DocumentFormat<CacheUsage>,
    limits: CacheLimits,
  ) {
    this.documents = scope.openCollection(format);
    this.index = new LruIndex(scope.openCollection(usageFormat), limits, (ids) => {
      for (const id of ids) this.removals.emit(id);
      return this.documents.remove(ids);
    });
  }

  load(): Promise<void> {
    return this.index.load(this.documents.listIds());
  }

  async read(ids: string[]): Promise<Map<string, Data>> {
    const { documents, unreadableIds } = await this.documents.read(ids);
    await this.index.remove(unreadableIds);
    return documents;
  }

  async write(id: string, data: Data): Promise<void> {
    const text = serializeDocument(this.format, data);
    await Promise.all([
      ignoreFailure(this.documents.writeText(id, text)),
      this.index.add(id, text.length),
    ]);
  }
}
