import type { ChangeRequest } from '@rowpad/protocol/api';
import type { FieldValues } from '@rowpad/protocol/record';

import type { UploadStore } from '../attachments/UploadStore';
import { ApiError } from '../http/ApiError';
import type { Device } from '../http/ServerDependencies';
import type { FormBinding } from '../records/FormBinding';
import type { CatalogSnapshot } from '../records/FormCatalog';
import { decodeRowKey } from '../records/rowKey';
import type { RowKey, WriteValues } from '../sources/Source';
import { findAttachmentIds, parseChangeValues } from './changeValues';

/** A change that has passed every check that needs no row. */
export interface PreparedChange {
  request: ChangeRequest;
  device: Device;
  snapshot: CatalogSnapshot;
  binding: FormBinding;
  /** Null for an insert. */
  key: RowKey | null;
  values: FieldValues;
  attachmentIds: string[];
  /** The staged bytes of each attachment id in `values`, by field. */
  imageValues: WriteValues;
}

function parseKey({ selection }: FormBinding, request: ChangeRequest): RowKey | null {
  const { op, key, baseRowVersion } = request;
  if (op === 'insert') return null;
  if (typeof key !== 'string' || !baseRowVersion) {
    throw new ApiError('malformed_request', `op "${op}" needs key and baseRowVersion`);
  }
  return decodeRowKey(key, selection.keyColumns.length, 'key');
}

async function readImageValues(
  uploads: UploadStore,
  device: Device,
  attachmentIdsByField: Map<string, string>,
): Promise<WriteValues> {
  const imageValues: WriteValues = {};
  for (const [field, attachmentId] of attachmentIdsByField) {
    const bytes = await uploads.readUpload(device.id, attachmentId);
    if (!bytes) {
      const message = `the attachment in field "${field}" is not staged; upload it again`;
      throw new ApiError('attachment_missing', message, { field });
    }
    imageValues[field] = bytes;
  }
  return imageValues;
}

export async function prepareChange(
  uploads: UploadStore,
  snapshot: CatalogSnapshot,
  request: ChangeRequest,
  device: Device,
): Promise<PreparedChange> {
  const binding = snapshot.getBinding(request.formId);
  const key = parseKey(binding, request);
  if (binding.isReadOnly) throw new ApiError('read_only', `form "${request.formId}" is read-only`);

  const values = request.op === 'delete' ? {} : parseChangeValues(binding, request);
  const attachmentIdsByField = findAttachmentIds(binding, values);
  const imageValues = await readImageValues(uploads, device, attachmentIdsByField);
  const attachmentIds = [...attachmentIdsByField.values()];
  return { request, device, snapshot, binding, key, values, attachmentIds, imageValues };
}
