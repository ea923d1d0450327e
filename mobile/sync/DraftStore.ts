import { compareText } from '@rowpad/protocol/values/compareValues';
import { createStore } from 'zustand/vanilla';

import type { Draft, RecordEdit } from '@/models/RecordEdit';

import { ignoreFailure } from './async/ignoreFailure';
import { Semaphore } from './async/Semaphore';
import type { ConnectionScope } from './ConnectionScope';
import { createId } from './ids';
import type { LocalImageStore } from './LocalImageStore';
import type { DocumentCollection } from './storage/DocumentCollection';
import { DRAFT_FORMAT, type StoredDraft } from './storage/formats';

function flattenEdit(edit: RecordEdit): RecordEdit[] {
  return [edit, ...Object.values(edit.children).flat().flatMap(flattenEdit)];
}

function listEdits({ edit, openChild }: Draft): RecordEdit[] {
  return [...flattenEdit(edit), ...(openChild ? flattenEdit(openChild.edit) : [])];
}

export class DraftStore {
  /** Most recently changed first. */
  readonly store = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  unreadableCount = 0;
  private readonly documents: DocumentCollection<StoredDraft>;
  private readonly draftsById = new Map<string, StoredDraft>();
  private readonly mutex = new Semaphore();

  constructor(
    private readonly scope: ConnectionScope,
    private readonly images: LocalImageStore,
  ) {
    this.documents = scope.openCollection(DRAFT_FORMAT);
  }

  /** A draft in `savedWriteIds` became a change just before the app was killed, and is removed. */
  async load(savedWriteIds: ReadonlySet<string | undefined>): Promise<void> {
    const { documents, unreadableIds } = await this.documents.read();
    this.unreadableCount = unreadableIds.length;
    for (const [id, stored] of documents) {
      if (savedWriteIds.has(stored.writeId)) {
        await ignoreFailure(this.documents.remove([id]));
      } else {
        this.draftsById.set(id, stored);
        this.retainImages(stored.draft);
      }
    }
    this.publishDrafts();
  }

  /** Identifies the stored content of a draft, once the writes in progress have ended. */
  getWriteId(draftId: string): Promise<string | null> {
    return this.mutex.run(() => this.draftsById.get(draftId)?.writeId ?? null);
  }

  listReferencedEntryIds(): string[] {
    return this.store
      .getState()
      .drafts.flatMap((draft) => [
        draft.replacesChangeId,
        ...listEdits(draft).map(({ base }) => base?.pending?.changeId),
      ])
      .filter((id) => typeof id === 'string');
  }

  saveDraft(draft: Draft): Promise<void> {
    this.retainImages(draft);
    return this.mutex.run(async () => {
      const stored = { writeId: createId(this.scope.services.system), draft };
      await this.documents.write(draft.id, stored);
      this.draftsById.set(draft.id, stored);
      this.publishDrafts();
    });
  }

  discardDraft(draftId: string): Promise<void> {
    return this.mutex.run(async () => {
      if (this.draftsById.delete(draftId)) {
        this.publishDrafts();
        await this.documents.remove([draftId]);
      }
      await this.images.releaseImages(`draft/${draftId}`);
    });
  }

  private retainImages(draft: Draft): void {
    const values = listEdits(draft).flatMap((edit) => [
      ...Object.values(edit.values),
      ...Object.values(edit.base?.values ?? {}),
    ]);
    this.images.retainImages(`draft/${draft.id}`, values);
  }

  private publishDrafts(): void {
    const drafts = [...this.draftsById.values()].map(({ draft }) => draft);
    drafts.sort((left, right) => compareText(right.updatedAt, left.updatedAt));
    this.store.setState({ drafts });
  }
}
