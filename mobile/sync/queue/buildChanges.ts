import type { SubForm } from '@rowpad/protocol/form';

import { ConnectorError } from '@/api/ConnectorError';
import type { LocalRecord } from '@/models/LocalRecord';
import type { RecordEdit } from '@/models/RecordEdit';

import { createId, getTemporaryKeyId } from '../ids';
import type { SessionContext } from '../SessionContext';
import {
  INITIAL_PROGRESS,
  type QueuedChange,
  type QueueEntry,
  type VersionReference,
} from './queueEntry';
import type { QueueIndex } from './QueueIndex';
import { applyChange, mergeContent } from './recordContent';

export interface BuildOptions {
  /** The entry whose unsent changes the edit replaces. */
  replacedEntry: QueueEntry | undefined;
  /** An entry that an earlier Save of the same input created. */
  earlierEntry: QueueEntry | undefined;
}

interface ParentLink {
  change: QueuedChange;
  subForm: SubForm;
}

/** The version that the user saw: that of their own pending change, or else the server's. */
export function getVersionReference(index: QueueIndex, record: LocalRecord): VersionReference {
  const { formId, key, pending } = record;
  const rowVersion =
    pending?.baseRowVersion === undefined ? record.rowVersion : pending.baseRowVersion;
  const entry = pending?.isApplied ? undefined : index.findEntry(pending?.changeId);
  const change = entry && index.findItemInEntry(entry, formId, key)?.change;
  // A record whose delete is pending is shown as it was before that delete.
  if (change?.op === 'delete') return change.baseVersion;
  return { changeId: change?.id ?? null, rowVersion };
}

function getOperation(edit: RecordEdit, isNew: boolean): QueuedChange['op'] {
  if (edit.isDeleted) return isNew ? 'none' : 'delete';
  if (isNew) return 'insert';
  return Object.keys(edit.values).length > 0 ? 'update' : 'none';
}

class ChangeBuilder {
  readonly changes: QueuedChange[] = [];
  /** Unsent changes of the replaced entry that stay, because a later entry builds on them. */
  readonly keptIds = new Set<string>();

  constructor(
    private readonly context: SessionContext,
    private readonly options: BuildOptions,
  ) {}

  addEdit(edit: RecordEdit, link?: ParentLink): void {
    const change = this.createChange(edit, link);
    const childLists = Object.entries(edit.isDeleted ? {} : edit.children);
    if (change.op !== 'none' || !link || childLists.length > 0) this.changes.push(change);
    for (const [subFormId, childEdits] of childLists) {
      if (childEdits.length === 0) continue;
      const subForm = this.context
        .findForm(edit.formId)
        ?.subForms.find(({ id }) => id === subFormId);
      if (!subForm) {
        throw new ConnectorError(
          'unknown_form',
          `form "${edit.formId}" has no sub form "${subFormId}"`,
        );
      }
      // Deletes go first, because a new child may take the unique value of a deleted one.
      const orderedEdits = [...childEdits].sort(
        (a, b) => Number(b.isDeleted) - Number(a.isDeleted),
      );
      for (const childEdit of orderedEdits) this.addEdit(childEdit, { change, subForm });
    }
  }

  private createChange(input: RecordEdit, link: ParentLink | undefined): QueuedChange {
    const { edit, baseVersion, id = createId(this.context.services.system) } = this.findBase(input);
    const { formId, key, base, lookupTexts } = edit;
    const op = getOperation(edit, base === null);
    const values = edit.isDeleted ? {} : { ...edit.values };
    if (op === 'insert' && link) {
      const { parentField, childField } = link.subForm;
      values[childField] = applyChange(link.change).values[parentField] ?? null;
    }
    // Every insert of one new record has the same id, so the connector applies at most one.
    const requestId =
      (op === 'insert' && getTemporaryKeyId(key)) || createId(this.context.services.system);
    const parent = link && {
      changeId: link.change.id,
      subFormId: link.subForm.id,
      parentField: link.subForm.parentField,
      childField: link.subForm.childField,
    };
    return {
      ...{ id, requestId, formId, key, op, values, lookupTexts, base, baseVersion },
      childVersions: null,
      parent: parent ?? null,
      progress: { ...INITIAL_PROGRESS },
    };
  }

  /** What the edit follows, and the id of the change that it replaces. */
  private findBase(edit: RecordEdit): {
    edit: RecordEdit;
    baseVersion: VersionReference;
    id?: string;
  } {
    const { index } = this.context.queue;
    const { replacedEntry, earlierEntry = replacedEntry } = this.options;
    const baseVersion = edit.base
      ? getVersionReference(index, edit.base)
      : { changeId: null, rowVersion: null };
    const earlier =
      earlierEntry && index.findItemInEntry(earlierEntry, edit.formId, edit.key)?.change;
    if (!earlier) return { edit, baseVersion };

    const isSameBase =
      earlier.baseVersion.changeId === baseVersion.changeId &&
      earlier.baseVersion.rowVersion === baseVersion.rowVersion;
    if (earlierEntry !== replacedEntry || !this.context.attempts.isUnsent(earlier)) {
      if (!isSameBase && edit.base) return { edit, baseVersion };
      const base = edit.base ?? applyChange(earlier);
      return { edit: { ...edit, base }, baseVersion: { ...baseVersion, changeId: earlier.id } };
    }
    if (baseVersion.changeId === earlier.id) {
      const mergedEdit = { ...edit, ...mergeContent(earlier, edit), base: earlier.base };
      return { edit: mergedEdit, baseVersion: earlier.baseVersion, id: earlier.id };
    }
    const predecessor = index.findItem(baseVersion.changeId);
    if (predecessor && predecessor.entry.sequence > earlierEntry.sequence) {
      this.keptIds.add(earlier.id);
      return { edit, baseVersion };
    }
    return { edit, baseVersion, id: earlier.id };
  }
}

/** The changes of a Save, parents first, after those of the replaced entry that stay. */
export function buildChanges(
  context: SessionContext,
  edit: RecordEdit,
  options: BuildOptions,
): QueuedChange[] {
  const builder = new ChangeBuilder(context, options);
  builder.addEdit(edit);
  const keptChanges = (options.replacedEntry?.changes ?? []).filter(
    (change) => !context.attempts.isUnsent(change) || builder.keptIds.has(change.id),
  );
  return [...keptChanges, ...builder.changes];
}
