import { z } from 'zod';

/**
 * The canonical form of a column's value. Numbers are plain decimal strings, `date` is
 * YYYY-MM-DD, `datetime` is ISO 8601, and a blob is an opaque string that changes with its bytes.
 */
export const fieldValueSchema = z.union([z.string(), z.boolean(), z.null()]);
export const fieldValuesSchema = z.record(z.string(), fieldValueSchema);

export const formRecordSchema = z.object({
  formId: z.string(),
  key: z.string(),
  values: fieldValuesSchema,
  lookupTexts: z.record(z.string(), z.string()),
  updatedAt: z.string().nullable(),
  updatedBy: z.string().nullable(),
  rowVersion: z.string(),
});

export const lookupOptionSchema = z.object({
  value: z.string(),
  text: z.string(),
  copiedValues: fieldValuesSchema
    .optional()
    .describe('By field of the form. Present when the lookup has copyFields.'),
});

export type FieldValue = z.infer<typeof fieldValueSchema>;
export type FieldValues = z.infer<typeof fieldValuesSchema>;
export type FormRecord = z.infer<typeof formRecordSchema>;
export type LookupOption = z.infer<typeof lookupOptionSchema>;
