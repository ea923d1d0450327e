import type { ChangeRequest } from '@rowpad/protocol/api';
import { HTTP_STATUS_BY_ERROR_CODE } from '@rowpad/protocol/errors';
import { getReadableFields } from '@rowpad/protocol/formFields';
import type { FormRecord } from '@rowpad/protocol/record';

import { isKnownErrorCode, type ConnectorError } from '@/api/ConnectorError';

import type { SessionContext } from '../SessionContext';
import type { ChangeProgress, QueuedChange } from './queueEntry';
import type { QueueItem } from './QueueIndex';
import { applyChange, mergeContent } from './recordContent';
import { getLinkValues } from './resolveChange';

/** The connector gives these after its journal shows that the change was not applied. */
const SETTLING_STATUSES = [402, 409, 422];
const PAUSING_STATUSES = [401, 402, 429];
const FIRST_SERVER_ERROR_STATUS = 500;
const OUTDATED_FORM_CODES = ['unknown_form', 'unknown_field', 'read_only'];

/** `updateCache` runs in the same tick as the update, so that readers see both or neither. */
export function updateProgress(
  { queue }: SessionContext,
  change: QueuedChange,
  update: Partial<ChangeProgress>,
  updateCache?: () => void,
): Promise<void> {
  return queue.mutex.run(async () => {
    updateCache?.();
    const item = queue.index.findItem(change.id);
    if (item?.change === change) await queue.setProgress(item, { ...change.progress, ...update });
    else queue.updates.emit(null);
  });
}

/** The replay of a change whose row has changed since holds only the key and the link values. */
function isPartialRecord(context: SessionContext, { formId, values }: FormRecord): boolean {
  const form = context.findForm(formId);
  const fields = form ? getReadableFields(form, context.getForms()) : [];
  return fields.some((field) => !Object.hasOwn(values, field));
}

function cacheResponse(
  context: SessionContext,
  { change }: QueueItem,
  { key, baseRowVersion }: ChangeRequest,
  response: FormRecord | null,
): void {
  const { records } = context;
  const { formId } = change;
  if (key && response?.key !== key) records.putWrittenRecord(formId, key, null);
  if (!response) return;

  if (!isPartialRecord(context, response)) {
    records.putWrittenRecord(formId, response.key, response);
    const form = context.findForm(formId);
    if (form && change.op === 'insert') records.putEmptyChildLists(form, response);
    return;
  }
  const copy = records.getFormCache(formId).findCopy(response.key);
  const isCopyLater = copy !== undefined && copy.record?.rowVersion !== baseRowVersion;
  if (isCopyLater) return;
  const content = mergeContent(applyChange(change), response);
  records.putWrittenRecord(formId, response.key, { ...response, ...content });
}

export async function recordSuccess(
  context: SessionContext,
  item: QueueItem,
  request: ChangeRequest,
  response: FormRecord | null,
): Promise<void> {
  const { change } = item;
  const form = context.findForm(change.formId);
  const result = response && {
    key: response.key,
    rowVersion: response.rowVersion,
    linkValues: getLinkValues(form, response.values),
  };
  await context.records.loadFormCaches(change.formId, form);
  const outcome = { state: 'done' as const, result };
  await updateProgress(context, change, { isOutcomeUnknown: false, outcome }, () =>
    cacheResponse(context, item, request, response),
  );
  if (form) context.lookups.handleTableWrite(form.table);
}

export async function recordConflict(
  context: SessionContext,
  { change, key }: QueueItem,
  serverRecord: FormRecord | null,
): Promise<void> {
  const outcome = { state: 'conflict' as const, serverRecord };
  await context.records.getFormCache(change.formId).load();
  await updateProgress(context, change, { isOutcomeUnknown: false, outcome }, () =>
    context.records.putWrittenRecord(change.formId, serverRecord?.key ?? key, serverRecord),
  );
}

/** Returns false for an error after which the change stays queued. */
export async function recordRefusal(
  context: SessionContext,
  change: QueuedChange,
  { code, message, field }: ConnectorError,
  wasOutcomeUnknown: boolean,
): Promise<boolean> {
  if (!isKnownErrorCode(code)) return false;
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= FIRST_SERVER_ERROR_STATUS) return false;
  const isOutcomeUnknown =
    code === 'change_id_reused' || (wasOutcomeUnknown && !SETTLING_STATUSES.includes(status));
  const outcome = PAUSING_STATUSES.includes(status)
    ? null
    : { state: 'failed' as const, code, message, field: field ?? null };

  // The editor corrects the change against the current design, so that is read first.
  if (OUTDATED_FORM_CODES.includes(code)) await context.forms.refresh();
  await updateProgress(context, change, { isOutcomeUnknown, outcome });
  return outcome !== null;
}
