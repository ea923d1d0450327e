import type { ChangeRequest } from '@rowpad/protocol/api';
import type { FormRecord } from '@rowpad/protocol/record';

import { convertToConnectorError } from '@/api/ConnectorError';

import type { SessionContext } from '../SessionContext';
import { cacheUploadedImages, uploadImages } from './changeImages';
import { isSchemaOnlyConflict, rebaseChange } from './conflicts';
import type { QueueItem } from './QueueIndex';
import { recordConflict, recordRefusal, recordSuccess, updateProgress } from './recordOutcome';
import { resolveChange } from './resolveChange';

async function sendRequest(context: SessionContext, item: QueueItem, request: ChangeRequest) {
  const { change } = item;
  const attachmentIds = await uploadImages(context, item);
  await updateProgress(context, change, { isOutcomeUnknown: true, attachmentIds });
  const isDiscarded = context.queue.index.findItem(change.id)?.change !== change;
  if (isDiscarded) return;

  const values = { ...request.values, ...attachmentIds };
  const delivery = context.channel
    .sendRequest((client) => client.sendChange({ ...request, values }))
    .then(async (record) => {
      if (record) await cacheUploadedImages(context, change, record);
      await recordSuccess(context, item, request, record);
    });
  if (change.op === 'insert') context.insertsInFlight.set(change.formId, delivery);
  await delivery.finally(() => context.insertsInFlight.delete(change.formId));
}

async function handleConflict(
  context: SessionContext,
  item: QueueItem,
  serverRecord: FormRecord | null,
): Promise<void> {
  const { index, mutex } = context.queue;
  if (!serverRecord || !isSchemaOnlyConflict(item.change, serverRecord)) {
    return recordConflict(context, item, serverRecord);
  }
  const rebasedItem = await mutex.run(async () => {
    const currentItem = index.findItem(item.change.id);
    if (currentItem?.change !== item.change) return undefined;
    await rebaseChange(context, currentItem, serverRecord);
    return index.findItem(item.change.id);
  });
  if (rebasedItem) await attemptChange(context, { ...rebasedItem });
}

/** Sends a change once and stores its outcome. Rejects with the cause if it remains queued. */
export async function attemptChange(context: SessionContext, item: QueueItem): Promise<void> {
  const { change } = item;
  const resolution = resolveChange(context.queue.index, item, context.findForm(change.formId));
  if ('outcome' in resolution) return updateProgress(context, change, resolution);

  const { isOutcomeUnknown, attachmentIds } = change.progress;
  try {
    await sendRequest(context, item, resolution.request);
  } catch (cause) {
    const error = convertToConnectorError(cause);
    if (error.code === 'conflict') return handleConflict(context, item, error.serverRecord ?? null);
    if (error.code === 'attachment_missing' && Object.keys(attachmentIds).length > 0) {
      await updateProgress(context, change, { isOutcomeUnknown: false, attachmentIds: {} });
      return attemptChange(context, item);
    }
    if (!(await recordRefusal(context, change, error, isOutcomeUnknown))) throw error;
  }
}
