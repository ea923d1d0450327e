/** The stored formats, except those of the queue. docs/sync.md lists them all. */

import { licenceStateSchema, recordPageSchema } from '@rowpad/protocol/api';
import { formDefinitionSchema } from '@rowpad/protocol/form';
import { fieldValuesSchema, formRecordSchema, lookupOptionSchema } from '@rowpad/protocol/record';
import { z } from 'zod';

import type { LocalRecord } from '@/models/LocalRecord';
import type { Draft, RecordEdit } from '@/models/RecordEdit';

export const lookupTextsSchema = formRecordSchema.shape.lookupTexts;

export const localRecordSchema: z.ZodType<LocalRecord> = formRecordSchema.extend({
  rowVersion: z.string().nullable(),
  pending: z
    .object({
      changeId: z.string(),
      state: z.enum(['queued', 'sending', 'failed', 'conflict']),
      createdAt: z.string(),
      isApplied: z.literal(true).optional(),
      baseRowVersion: z.string().nullable().optional(),
    })
    .nullable(),
});

const recordEditSchema: z.ZodType<RecordEdit> = z.object({
  formId: z.string(),
  key: z.string(),
  base: localRecordSchema.nullable(),
  values: fieldValuesSchema,
  lookupTexts: lookupTextsSchema,
  isDeleted: z.boolean(),
  children: z.record(z.string(), z.array(z.lazy(() => recordEditSchema))),
});

const draftSchema: z.ZodType<Draft> = z.object({
  id: z.string(),
  edit: recordEditSchema,
  openChild: z.object({ subFormId: z.string(), edit: recordEditSchema }).nullable(),
  replacesChangeId: z.string().nullable(),
  decimalSeparator: z.string(),
  title: z.string(),
  updatedAt: z.string(),
});

export const CONNECTION_FORMAT = {
  name: 'connection',
  version: 1,
  schema: z.object({
    id: z.string(),
    connectorId: z.string(),
    sequence: z.number(),
    name: z.string(),
    host: z.string(),
    port: z.number(),
    user: z.string(),
    licenceState: licenceStateSchema,
    trialEndsAt: z.string().nullable(),
    lastSyncAt: z.string().nullable(),
  }),
};

export const DRAFT_FORMAT = {
  name: 'draft',
  version: 1,
  schema: z.object({ writeId: z.string(), draft: draftSchema }),
};

export const FORMS_FORMAT = {
  name: 'forms',
  version: 1,
  schema: z.object({ forms: z.array(formDefinitionSchema), fetchedAt: z.string() }),
};

export const PAGE_FORMAT = {
  name: 'page',
  version: 1,
  schema: recordPageSchema.extend({
    /** Set when the page answers a query for one key. It is empty for a deleted record. */
    key: z.string().nullable(),
    after: z.string().nullable(),
    /** Null when the page has to be read again before it can be watched. */
    etag: z.string().nullable(),
    /** Of two copies of a record, the one in the page with the higher revision is the later. */
    revision: z.number(),
    fetchedAt: z.string(),
  }),
};

export const LOOKUP_FORMAT = {
  name: 'lookup',
  version: 1,
  schema: z.object({ options: z.array(lookupOptionSchema), fetchedAt: z.string() }),
};

const usageSchema = z.object({ byteCount: z.number(), useSequence: z.number() });
export const PAGE_USAGE_FORMAT = { name: 'page-usage', version: 1, schema: usageSchema };
export const LOOKUP_USAGE_FORMAT = { name: 'lookup-usage', version: 1, schema: usageSchema };
export const IMAGE_USAGE_FORMAT = { name: 'image-usage', version: 1, schema: usageSchema };

export type StoredConnection = z.infer<typeof CONNECTION_FORMAT.schema>;
export type StoredDraft = z.infer<typeof DRAFT_FORMAT.schema>;
export type CachedForms = z.infer<typeof FORMS_FORMAT.schema>;
export type CachedPage = z.infer<typeof PAGE_FORMAT.schema>;
export type CachedLookup = z.infer<typeof LOOKUP_FORMAT.schema>;
export type CacheUsage = z.infer<typeof usageSchema>;
