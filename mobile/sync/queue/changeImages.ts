import type { FormRecord } from '@rowpad/protocol/record';

import { ConnectorError } from '@/api/ConnectorError';

import { ignoreFailure } from '../async/ignoreFailure';
import type { SessionContext } from '../SessionContext';
import type { QueuedChange } from './queueEntry';
import type { QueueItem } from './QueueIndex';

export function listLocalImages({ localImages }: SessionContext, { values }: QueuedChange) {
  return Object.entries(values).flatMap(([field, value]) => {
    const path = localImages.getPath(value);
    return path === undefined ? [] : [{ field, path }];
  });
}

/** Uploads the images that have no attachment id yet, and returns all ids by field. */
export async function uploadImages(
  context: SessionContext,
  { change, entry }: QueueItem,
): Promise<Record<string, string>> {
  const { attempts, channel, localImages, queue } = context;
  const attachmentIds = { ...change.progress.attachmentIds };
  const images = listLocalImages(context, change).filter(({ field }) => !attachmentIds[field]);
  for (const [index, { field, path }] of images.entries()) {
    const image = await localImages.readImage(path).catch(() => {
      throw new ConnectorError('attachment_missing', `file "${path}" cannot be read`, { field });
    });
    const reportProgress = (fraction: number) => {
      attempts.uploadProgress = (index + fraction) / images.length;
      queue.updates.emit(entry.id);
    };
    reportProgress(0);
    attachmentIds[field] = await channel.sendRequest((client) =>
      client.uploadAttachment(image, reportProgress),
    );
  }
  attempts.uploadProgress = null;
  return attachmentIds;
}

/** Lets the saved record's images open offline without a download. Never rejects. */
export async function cacheUploadedImages(
  context: SessionContext,
  change: QueuedChange,
  { formId, key, values }: FormRecord,
): Promise<void> {
  for (const { field, path } of listLocalImages(context, change)) {
    const value = values[field];
    if (typeof value !== 'string') continue;
    await ignoreFailure(
      context.localImages
        .readImage(path)
        .then((image) => context.cachedImages.putImage({ formId, key, field, value }, image)),
    );
  }
}
