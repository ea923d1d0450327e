import type { ChangeRequest } from '@rowpad/protocol/api';
import type { FormDefinition } from '@rowpad/protocol/form';
import type { FieldValues } from '@rowpad/protocol/record';

import { filterFields } from '../collections';
import { getTemporaryKeyId } from '../ids';
import {
  getResult,
  type ChangeProgress,
  type QueuedChange,
  type VersionReference,
} from './queueEntry';
import type { QueueIndex, QueueItem } from './QueueIndex';

/** A request to send, or the outcome of a change that needs none. */
type Resolution = { request: ChangeRequest } | { outcome: ChangeProgress['outcome'] };

export function getLinkValues(form: FormDefinition | undefined, values: FieldValues): FieldValues {
  return filterFields(values, (field) =>
    (form?.subForms ?? []).some(({ parentField }) => parentField === field),
  );
}

/** Null if the row does not exist. */
export function resolveVersion(index: QueueIndex, reference: VersionReference): string | null {
  const result = getResult(index.findItem(reference.changeId)?.change);
  return result === undefined ? reference.rowVersion : (result?.rowVersion ?? null);
}

function resolveChildVersions(index: QueueIndex, { childVersions }: QueuedChange) {
  if (!childVersions) return undefined;
  return Object.fromEntries(
    Object.entries(childVersions).map(([subFormId, references]) => [
      subFormId,
      references.flatMap((reference) => resolveVersion(index, reference) ?? []),
    ]),
  );
}

function resolveInsert(index: QueueIndex, { change, entry }: QueueItem): Resolution {
  const { requestId: id, formId, values, parent } = change;
  const request = { id, formId, op: 'insert' as const, values, createdAt: entry.createdAt };
  if (!parent) return { request };
  const { childField: field, parentField } = parent;
  const parentResult = getResult(index.findItem(parent.changeId)?.change);
  const linkValue = parentResult?.linkValues[parentField] ?? values[field] ?? null;
  if (linkValue === null) {
    const message = `the parent record has no value in "${parentField}"`;
    return { outcome: { state: 'failed', code: 'missing_reference', message, field } };
  }
  return { request: { ...request, values: { ...values, [field]: linkValue } } };
}

/**
 * Fills in what a change takes from its done dependencies. Their results never change, so every
 * attempt has the same payload, and a successor never adopts a version that someone else wrote.
 */
export function resolveChange(
  index: QueueIndex,
  item: QueueItem,
  form: FormDefinition | undefined,
): Resolution {
  const { change, entry } = item;
  const { requestId: id, formId, op, values } = change;
  if (op === 'insert') return resolveInsert(index, item);

  const predecessorResult = getResult(index.findItem(change.baseVersion.changeId)?.change);
  const key = predecessorResult?.key ?? change.key;
  const rowVersion = resolveVersion(index, change.baseVersion);
  if (op === 'delete' && predecessorResult === undefined && getTemporaryKeyId(key)) {
    // A discarded insert may have been applied, so the delete cannot count as done.
    const message = `the insert of "${key}" was discarded, so its row cannot be identified`;
    return { outcome: { state: 'failed', code: 'not_found', message, field: null } };
  }
  if (rowVersion === null) {
    return op === 'update'
      ? { outcome: { state: 'conflict', serverRecord: null } }
      : { outcome: { state: 'done', result: null } };
  }
  if (op === 'none') {
    const linkValues =
      predecessorResult?.linkValues ?? getLinkValues(form, change.base?.values ?? {});
    return { outcome: { state: 'done', result: { key, rowVersion, linkValues } } };
  }
  const baseChildVersions = resolveChildVersions(index, change);
  const { createdAt } = entry;
  return {
    request: {
      id,
      formId,
      key,
      op,
      values,
      baseRowVersion: rowVersion,
      baseChildVersions,
      createdAt,
    },
  };
}
