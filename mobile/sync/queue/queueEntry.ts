import { changeOperationSchema } from '@rowpad/protocol/api';
import type { ErrorCode } from '@rowpad/protocol/errors';
import { fieldValuesSchema, formRecordSchema } from '@rowpad/protocol/record';
import { z } from 'zod';

import { isKnownErrorCode } from '@/api/ConnectorError';

import { localRecordSchema, lookupTextsSchema } from '../storage/formats';

/** What later changes need from a done one. */
const changeResultSchema = z.object({
  key: z.string(),
  rowVersion: z.string(),
  /** The values of the fields that sub forms link by. */
  linkValues: fieldValuesSchema,
});

const outcomeSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('done'), result: changeResultSchema.nullable() }),
  z.object({ state: z.literal('conflict'), serverRecord: formRecordSchema.nullable() }),
  z.object({
    state: z.literal('failed'),
    code: z.custom<ErrorCode>(isKnownErrorCode),
    message: z.string(),
    field: z.string().nullable(),
  }),
]);

const progressSchema = z.object({
  /** Stored before a request is sent, and cleared only by an answer that settles it. */
  isOutcomeUnknown: z.boolean(),
  /** By field. */
  attachmentIds: z.record(z.string(), z.string()),
  outcome: outcomeSchema.nullable(),
});

/** A row's version: that of the result of `changeId`, or `rowVersion` without such a change. */
const versionReferenceSchema = z.object({
  changeId: z.string().nullable(),
  rowVersion: z.string().nullable(),
});

const queuedChangeSchema = z.object({
  /** Other changes refer to it by this id, which stays when it is corrected or resolved. */
  id: z.string(),
  /** The id on the wire. Its payload never changes while its outcome is unknown. */
  requestId: z.string(),
  formId: z.string(),
  key: z.string(),
  /** `none` sends nothing, and stands for a parent of which only children changed. */
  op: z.enum([...changeOperationSchema.options, 'none']),
  values: fieldValuesSchema,
  lookupTexts: lookupTextsSchema,
  /** The record as the user saw it before this change. */
  base: localRecordSchema.nullable(),
  baseVersion: versionReferenceSchema,
  /** For a delete, by sub form id: the children that the user saw. */
  childVersions: z.record(z.string(), z.array(versionReferenceSchema)).nullable(),
  parent: z
    .object({
      changeId: z.string(),
      subFormId: z.string(),
      parentField: z.string(),
      childField: z.string(),
    })
    .nullable(),
  progress: progressSchema,
});

/** One Save or Delete. */
const queueEntrySchema = z.object({
  id: z.string(),
  /** Orders the queue, whatever the clock does. */
  sequence: z.number(),
  /** Incremented by each rewrite, which makes the progress documents before it obsolete. */
  revision: z.number(),
  createdAt: z.string(),
  formId: z.string(),
  formName: z.string(),
  key: z.string(),
  recordTitle: z.string(),
  op: changeOperationSchema,
  imageCount: z.number(),
  /** The write of the draft that this entry was saved from. */
  draftWriteId: z.string().optional(),
  changes: z.array(queuedChangeSchema),
});

export const ENTRY_FORMAT = { name: 'queue', version: 1, schema: queueEntrySchema };

/** One change's progress, stored apart so that sending a child does not rewrite its siblings. */
export const PROGRESS_FORMAT = {
  name: 'progress',
  version: 1,
  schema: z.object({ entryRevision: z.number(), progress: progressSchema }),
};

export type ChangeResult = z.infer<typeof changeResultSchema>;
export type ChangeProgress = z.infer<typeof progressSchema>;
export type VersionReference = z.infer<typeof versionReferenceSchema>;
export type QueuedChange = z.infer<typeof queuedChangeSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const INITIAL_PROGRESS: ChangeProgress = {
  isOutcomeUnknown: false,
  attachmentIds: {},
  outcome: null,
};

export function isDone({ progress }: QueuedChange): boolean {
  return progress.outcome?.state === 'done';
}

export function isFinished(entry: QueueEntry): boolean {
  return entry.changes.every(isDone);
}

/** Undefined until the change is done; null if it left no row. */
export function getResult(change: QueuedChange | undefined): ChangeResult | null | undefined {
  const outcome = change?.progress.outcome;
  return outcome?.state === 'done' ? outcome.result : undefined;
}

/** The changes that have to be done before this one is sent. */
export function getDependencyIds({ baseVersion, parent, childVersions }: QueuedChange): string[] {
  const references = [baseVersion, parent, ...Object.values(childVersions ?? {}).flat()];
  return references.flatMap((reference) => reference?.changeId ?? []);
}

/** A finished entry keeps its results and no record values. */
export function compactEntry(entry: QueueEntry): QueueEntry {
  const changes = entry.changes.map((change) => ({
    ...change,
    values: {},
    lookupTexts: {},
    base: null,
    childVersions: null,
  }));
  return { ...entry, changes };
}
