import type { Clock, Unsubscribe } from '@/device/types';
import type { Draft } from '@/models/RecordEdit';
import type { ConnectionSession } from '@/sync/types';

/** The longest that typed input stays in memory only. */
export const DRAFT_WRITE_INTERVAL_MS = 500;

interface DraftWriterOptions {
  draftId: string;
  session: Pick<ConnectionSession, 'saveDraft' | 'discardDraft' | 'drafts'>;
  clock: Clock;
  /** The editor's current input, or null if it has none worth keeping. */
  getDraft(): Draft | null;
  onWriteSettled(isStored: boolean): void;
}

/** Keeps the stored draft equal to the editor's input, with throttled writes in a fixed order. */
export class DraftWriter {
  private readonly options: DraftWriterOptions;
  private lastWrite = Promise.resolve();
  private cancelTimer: Unsubscribe | undefined;
  private hasUnwrittenInput = false;

  constructor(options: DraftWriterOptions) {
    this.options = options;
  }

  /** Writes at once, unless the last write began less than DRAFT_WRITE_INTERVAL_MS ago. */
  scheduleWrite(): void {
    this.hasUnwrittenInput = true;
    if (this.cancelTimer) return;
    void this.flush();
    this.cancelTimer = this.options.clock.startTimer(DRAFT_WRITE_INTERVAL_MS, () => {
      this.cancelTimer = undefined;
      if (this.hasUnwrittenInput) this.scheduleWrite();
    });
  }

  /** Resolves once all input so far is written. Never rejects. */
  flush(): Promise<void> {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    if (this.hasUnwrittenInput) this.lastWrite = this.lastWrite.then(() => this.writeDraft());
    this.hasUnwrittenInput = false;
    return this.lastWrite;
  }

  private async writeDraft(): Promise<void> {
    const { draftId, session, getDraft, onWriteSettled } = this.options;
    const draft = getDraft();
    const isStored = session.drafts.getState().drafts.some(({ id }) => id === draftId);
    try {
      if (draft) await session.saveDraft(draft);
      else if (isStored) await session.discardDraft(draftId);
      onWriteSettled(true);
    } catch {
      this.hasUnwrittenInput = true;
      onWriteSettled(false);
    }
  }
}
