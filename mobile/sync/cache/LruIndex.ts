import { ignoreFailure } from '../async/ignoreFailure';
import type { DocumentCollection } from '../storage/DocumentCollection';
import type { CacheUsage } from '../storage/formats';

export interface CacheLimits {
  maxByteCount: number;
  maxItemCount: number;
}

/** The size and last use of cached items. Evicts the least recently used past the limits. */
export class LruIndex {
  byteCount = 0;
  /** Least recently used first. */
  private readonly usageById = new Map<string, CacheUsage>();
  private useSequence = 0;

  constructor(
    private readonly documents: DocumentCollection<CacheUsage>,
    private readonly limits: CacheLimits,
    private readonly removeItems: (ids: string[]) => Promise<void>,
  ) {}

  /** Removes any of `storedIds` without a usage document, and the reverse. */
  async load(storedIds: readonly string[]): Promise<void> {
    const { documents } = await this.documents.read(storedIds);
    const entries = [...documents].sort(
      ([, left], [, right]) => left.useSequence - right.useSequence,
    );
    for (const [id, usage] of entries) this.setUsage(id, usage);
    await this.remove([...storedIds, ...this.documents.listIds()].filter((id) => !this.has(id)));
  }

  has(id: string): boolean {
    return this.usageById.has(id);
  }

  listIds(): string[] {
    return [...this.usageById.keys()];
  }

  /** Never evicts the item `id` itself, and never rejects. */
  async add(id: string, byteCount: number): Promise<void> {
    const usage = { byteCount, useSequence: this.useSequence + 1 };
    this.setUsage(id, usage);
    await Promise.all([ignoreFailure(this.documents.write(id, usage)), this.evictItems(id)]);
  }

  markUsed(id: string): void {
    const usage = this.usageById.get(id);
    if (usage && usage.useSequence < this.useSequence) void this.add(id, usage.byteCount);
  }

  /** Never rejects. */
  async remove(ids: string[] = this.listIds()): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) this.deleteUsage(id);
    await ignoreFailure(Promise.all([this.removeItems(ids), this.documents.remove(ids)]));
  }

  private setUsage(id: string, usage: CacheUsage): void {
    this.deleteUsage(id);
    this.usageById.set(id, usage);
    this.byteCount += usage.byteCount;
    this.useSequence = usage.useSequence;
  }

  private deleteUsage(id: string): void {
    this.byteCount -= this.usageById.get(id)?.byteCount ?? 0;
    this.usageById.delete(id);
  }

  private evictItems(keptId: string): Promise<void> {
    const { maxByteCount, maxItemCount } = this.limits;
    const evictedIds: string[] = [];
    for (const id of this.usageById.keys()) {
      const isWithinLimits = this.byteCount <= maxByteCount && this.usageById.size <= maxItemCount;
      if (isWithinLimits || id === keptId) break;
      this.deleteUsage(id);
      evictedIds.push(id);
    }
    return this.remove(evictedIds);
  }
}
