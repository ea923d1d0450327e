import { z } from 'zod';

import { MAX_CONTROL_COUNT, MAX_EXPRESSION_LENGTH, MAX_NAME_LENGTH } from './limits';

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const expressionSchema = z.string().min(1).max(MAX_EXPRESSION_LENGTH);
const boundSchema = z.union([z.string(), z.number()]);

const dataTypeSchema = z.enum(['string', 'int', 'decimal', 'date', 'datetime', 'bool', 'blob']);

const lookupSchema = z.object({
  table: nameSchema,
  valueField: nameSchema,
  textField: nameSchema,
  extraTextFields: z
    .array(nameSchema)
    .optional()
    .describe('Columns appended to textField, separated by spaces, such as a last name.'),
  copyFields: z
    .record(nameSchema, nameSchema)
    .optional()
    .describe('Maps a field of this form to the lookup column that fills it on selection.'),
});

const defaultValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.object({ from: z.enum(['today', 'now', 'user']) }),
]);

export const controlSchema = z.object({
  id: nameSchema,
  type: z.enum([
    'label',
    'text',
    'button',
    'checkbox',
    'radio',
    'combo',
    'page',
    'formula',
    'location',
    'image',
    'signature',
  ]),
  field: nameSchema.optional().describe('The column that the control reads and writes.'),
  label: z.string().default(''),
  hint: z.string().optional().describe('Help text under the control.'),
  required: z.boolean().default(false),
  readOnly: z.boolean().optional(),
  dataType: dataTypeSchema.default('string'),
  maxLength: z.int().positive().optional().describe('In Unicode code points.'),
  scale: z.int().min(0).max(100).optional().describe('Decimal places that the column stores.'),
  hasOffset: z.boolean().optional().describe('The datetime column stores an instant.'),
  multiline: z.boolean().optional(),
  keyboard: z.enum(['email', 'phone', 'url']).optional(),
  scannable: z.boolean().optional().describe('Shows a scan icon inside a text control.'),
  options: z
    .array(z.string())
    .optional()
    .describe('For a checkbox on a text column: the stored texts of ticked and unticked.'),
  lookup: lookupSchema.optional(),
  expression: expressionSchema.optional(),
  action: z.enum(['save', 'delete', 'next', 'prev', 'scan']).optional(),
  latitudeField: nameSchema.optional(),
  longitudeField: nameSchema.optional(),
  visibleWhen: expressionSchema.optional(),
  requiredWhen: expressionSchema.optional(),
  min: boundSchema.optional(),
  max: boundSchema.optional(),
  defaultValue: defaultValueSchema.optional(),
  pageIndex: z.int().min(0).default(0),
});

const subFormSchema = z.object({
  id: nameSchema.describe('The name that formulas use: [id.Field].'),
  formId: nameSchema,
  parentField: nameSchema,
  childField: nameSchema,
  label: z.string().optional().describe("Defaults to the child form's name."),
  pageIndex: z.int().min(0).optional().describe('Defaults to 0.'),
});

export const formDefinitionSchema = z.object({
  id: nameSchema,
  name: nameSchema,
  recordName: nameSchema.optional().describe('What one record is called, such as "Order".'),
  table: nameSchema,
  keyField: nameSchema,
  keyFields: z.array(nameSchema).min(1).optional().describe('All columns of a composite key.'),
  orientation: z.enum(['portrait', 'landscape']).default('portrait'),
  version: z.int().min(0).default(1),
  readOnly: z.boolean().optional(),
  listed: z
    .boolean()
    .optional()
    .describe("Whether the Forms tab shows it. Defaults to true, except for another form's child."),
  updatedAtField: nameSchema.optional(),
  updatedByField: nameSchema.optional(),
  listColumns: z.array(nameSchema),
  controls: z.array(controlSchema).max(MAX_CONTROL_COUNT),
  subForms: z.array(subFormSchema).default([]),
});

export type DataType = z.infer<typeof dataTypeSchema>;
export type Lookup = z.infer<typeof lookupSchema>;
export type Control = z.infer<typeof controlSchema>;
export type SubForm = z.infer<typeof subFormSchema>;
export type FormDefinition = z.infer<typeof formDefinitionSchema>;
/** A design before defaults are applied. */
export type FormDesign = z.input<typeof formDefinitionSchema>;
