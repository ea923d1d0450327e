import type { LimitFunction } from 'p-limit';

import { coalesceCalls } from './coalesceCalls';
import type { SerializedPage } from './RecordReader';

const MIN_POLL_INTERVAL_MS = 200;
/** A poll waits this many times as long as its query took. */
const POLL_INTERVAL_FACTOR = 10;
/** A page that takes longer to read is only polled, however often its table is written. */
const SLOW_READ_MS = 250;

export interface PageReader {
  readPage(signal: AbortSignal): Promise<SerializedPage>;
  readSignature(signal: AbortSignal): Promise<string>;
}

interface HeldRequest {
  resolve(changedPage: SerializedPage | undefined): void;
  reject(error: unknown): void;
}

/** One query that devices watch. All of its held requests share each read. */
export class WatchedPage {
  private readonly reader: PageReader;
  private readonly limitConcurrency: LimitFunction;
  private readonly abortController = new AbortController();
  /** Each of these has the page with `latestEtag`, and waits for a different one. */
  private readonly heldRequests = new Set<HeldRequest>();
  private readonly read = coalesceCalls(() => this.readAndNotify());
  private latestEtag: string | undefined;
  private latestSignature: string | undefined;
  private latestRecordKeys = new Set<string>();
  private lastReadDurationMs = Infinity;
  private costMs = 0;
  private pollTimer: NodeJS.Timeout | undefined;
  private isReadDue = false;
  private isReadQueued = false;
  /** Since the last read began. Such a write may change only a stamp, which no signature covers. */
  private isShownRowWritten = false;

  constructor(reader: PageReader, limitConcurrency: LimitFunction) {
    this.reader = reader;
    this.limitConcurrency = limitConcurrency;
  }

  /** Resolves with the page once its ETag is not `etag`, or with undefined once `signal` aborts. */
  async waitForChange(etag: string, signal: AbortSignal): Promise<SerializedPage | undefined> {
    // `latestEtag` may be older than the device's copy, so a mismatch needs a new read.
    if (this.latestEtag !== etag) {
      const page = await this.read();
      if (page.etag !== etag) return page;
    }
    if (signal.aborted) return undefined;
    return new Promise((resolve, reject) => {
      const heldRequest = { resolve, reject };
      this.heldRequests.add(heldRequest);
      signal.addEventListener('abort', () => {
        this.heldRequests.delete(heldRequest);
        resolve(undefined);
      });
      if (this.isReadDue) this.queueRead();
    });
  }

  /** True also while nothing has been read, since the first read may precede the write. */
  mayShowRecord(recordKey: string): boolean {
    return this.latestEtag === undefined || this.latestRecordKeys.has(recordKey);
  }

  /** An urgent read skips the queue of polls and of pages that only may have changed. */
  handleWrite({ isUrgent }: { isUrgent: boolean }): void {
    this.isShownRowWritten ||= isUrgent;
    if (this.costMs > SLOW_READ_MS) return;
    if (isUrgent && this.heldRequests.size > 0) void this.readForHeldRequests();
    else this.queueRead();
  }

  dispose(): void {
    clearTimeout(this.pollTimer);
    this.abortController.abort();
  }

  /** Without held requests the read stays due, and the next request to be held queues it. */
  private queueRead(): void {
    this.isReadDue = true;
    if (this.isReadQueued || this.heldRequests.size === 0) return;
    this.isReadQueued = true;
    void this.limitConcurrency(async () => {
      this.isReadQueued = false;
      if (this.isReadDue && this.heldRequests.size > 0) await this.pollPage();
    });
  }

  /** Reads the page unless its signature is unchanged. */
  private async pollPage(): Promise<unknown> {
    if (this.isShownRowWritten) return this.readForHeldRequests();
    this.isReadDue = false;
    const startTime = performance.now();
    try {
      const signature = await this.reader.readSignature(this.abortController.signal);
      if (signature !== this.latestSignature) return await this.readForHeldRequests();
      this.schedulePoll(performance.now() - startTime);
    } catch (error) {
      this.rejectRequests(error);
    }
  }

  /** A failure reaches the held requests through `readAndNotify`. */
  private readForHeldRequests(): Promise<unknown> {
    return this.read().catch(() => undefined);
  }

  private async readAndNotify(): Promise<SerializedPage> {
    clearTimeout(this.pollTimer);
    this.isReadDue = false;
    this.isShownRowWritten = false;
    const startTime = performance.now();
    try {
      const page = await this.reader.readPage(this.abortController.signal);
      this.latestSignature = page.getSignature();
      if (page.etag !== this.latestEtag) {
        this.latestEtag = page.etag;
        this.latestRecordKeys = new Set(page.recordKeys);
        this.releaseRequests((request) => request.resolve(page));
      }
      this.schedulePoll(performance.now() - startTime);
      return page;
    } catch (error) {
      this.rejectRequests(error);
      throw error;
    }
  }

  private rejectRequests(error: unknown): void {
    this.latestEtag = undefined;
    this.releaseRequests((request) => request.reject(error));
  }

  private releaseRequests(settleRequest: (request: HeldRequest) => void): void {
    this.heldRequests.forEach(settleRequest);
    this.heldRequests.clear();
  }

  private schedulePoll(readDurationMs: number): void {
    // The lesser of two readings, so that one stall does not make a cheap page slow to update.
    this.costMs = Math.min(readDurationMs, this.lastReadDurationMs);
    this.lastReadDurationMs = readDurationMs;
    const intervalMs = Math.max(MIN_POLL_INTERVAL_MS, this.costMs * POLL_INTERVAL_FACTOR);
    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(() => this.queueRead(), intervalMs).unref();
  }
}
