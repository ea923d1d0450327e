import { z } from 'zod';

import { formDefinitionSchema } from './form';
import {
  DEFAULT_PAGE_SIZE,
  MAX_DEVICE_NAME_LENGTH,
  MAX_KEY_LENGTH,
  MAX_LOOKUP_PAGE_SIZE,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_SEARCH_LENGTH,
} from './limits';
import { fieldValueSchema, formRecordSchema, lookupOptionSchema } from './record';

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const keySchema = z.string().max(MAX_KEY_LENGTH);
const searchSchema = z.string().max(MAX_SEARCH_LENGTH);

function createLimitSchema(maximum: number) {
  return z.coerce.number<number>().int().min(1).max(maximum).default(DEFAULT_PAGE_SIZE);
}

export const licenceStateSchema = z.enum(['trial', 'licensed', 'expired']);

export const pairRequestSchema = z.object({
  code: z.string().max(32),
  deviceName: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH),
});

const connectorInfoShape = {
  connectorId: z.string().describe('Identifies the data directory, whatever its address.'),
  name: z.string(),
  user: z.string().describe("The name that the connector stamps on this device's writes."),
  licenceState: licenceStateSchema,
  trialEndsAt: z.string().nullable(),
};

export const pairResponseSchema = z.object({ deviceToken: z.string(), ...connectorInfoShape });
export const statusResponseSchema = z.object({ ...connectorInfoShape, time: z.string() });
export const formsResponseSchema = z.object({ forms: z.array(formDefinitionSchema) });

export const recordsQuerySchema = z.object({
  form: nameSchema,
  after: keySchema.optional(),
  limit: createLimitSchema(MAX_PAGE_SIZE),
  q: searchSchema.optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
  key: keySchema.optional(),
  filterField: nameSchema.optional(),
  filterValue: keySchema.optional(),
});

export const recordPageSchema = z.object({
  records: z.array(formRecordSchema),
  nextCursor: z.string().nullable(),
});

export const lookupsQuerySchema = z.object({
  form: nameSchema,
  control: nameSchema,
  after: keySchema.optional(),
  limit: createLimitSchema(MAX_LOOKUP_PAGE_SIZE),
  q: searchSchema.optional(),
});

export const lookupPageSchema = z.object({
  options: z.array(lookupOptionSchema),
  nextCursor: z.string().nullable(),
});

export const changeOperationSchema = z.enum(['insert', 'update', 'delete']);

export const changeRequestSchema = z.object({
  id: z.string().min(1).max(100),
  formId: nameSchema,
  key: keySchema.nullish(),
  op: changeOperationSchema,
  values: z.record(z.string(), z.union([...fieldValueSchema.options, z.number()])).default({}),
  baseRowVersion: z.string().max(200).nullish(),
  baseChildVersions: z
    .record(z.string(), z.array(z.string()))
    .optional()
    .describe(
      'For a delete: by sub form id, the rowVersion of each child that the user saw. ' +
        'Any other child of that sub form makes the delete a conflict.',
    ),
  createdAt: z.string().max(50),
});

export const attachmentQuerySchema = z.object({
  form: nameSchema,
  key: keySchema,
  field: nameSchema,
});

export const attachmentResponseSchema = z.object({
  attachmentId: z.string().describe('Derived from the bytes: a repeated upload has the same id.'),
});

export type LicenceState = z.infer<typeof licenceStateSchema>;
export type PairRequest = z.infer<typeof pairRequestSchema>;
export type PairResponse = z.infer<typeof pairResponseSchema>;
export type StatusResponse = z.infer<typeof statusResponseSchema>;
export type RecordsQuery = z.input<typeof recordsQuerySchema>;
export type RecordPage = z.infer<typeof recordPageSchema>;
export type LookupsQuery = z.input<typeof lookupsQuerySchema>;
export type LookupPage = z.infer<typeof lookupPageSchema>;
export type ChangeOperation = z.infer<typeof changeOperationSchema>;
export type ChangeRequest = z.infer<typeof changeRequestSchema>;
export type AttachmentQuery = z.infer<typeof attachmentQuerySchema>;
