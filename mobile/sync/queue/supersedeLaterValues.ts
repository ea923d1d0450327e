import { filterFields } from '../collections';
import type { SessionContext } from '../SessionContext';
import type { QueuedChange, QueueEntry } from './queueEntry';

function omitFields(change: QueuedChange, fields: string[]): QueuedChange {
  const isKept = (field: string) => !fields.includes(field);
  const values = filterFields(change.values, isKept);
  const op = Object.keys(values).length > 0 ? 'update' : 'none';
  return { ...change, op, values, lookupTexts: filterFields(change.lookupTexts, isKept) };
}

/**
 * A correction keeps the refused entry's position in the queue, but is the user's latest input.
 * The updates that wait behind it therefore lose the fields that it corrected.
 */
export async function supersedeLaterValues(
  { queue, attempts }: SessionContext,
  refusedEntry: QueueEntry,
  correctedEntry: QueueEntry,
): Promise<void> {
  for (const { id, formId, key, values } of correctedEntry.changes) {
    const refusedValues = refusedEntry.changes.find((change) => change.id === id)?.values ?? {};
    const fields = Object.keys(values).filter((field) => values[field] !== refusedValues[field]);
    const currentKey = queue.index.findItem(id)?.key ?? key;

    for (const { change, entry } of queue.index.listRecordItems(formId, currentKey)) {
      const isLaterUpdate = entry.sequence > correctedEntry.sequence && change.op === 'update';
      const isSuperseded = fields.some((field) => Object.hasOwn(change.values, field));
      if (!isLaterUpdate || !isSuperseded || !attempts.isUnsent(change)) continue;
      const changes = entry.changes.map((it) => (it === change ? omitFields(it, fields) : it));
      await queue.writeEntry({ ...entry, changes });
    }
  }
}
