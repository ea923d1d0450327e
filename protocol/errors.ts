import { z } from 'zod';

import { formRecordSchema } from './record';

export const HTTP_STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthorized: 401,
  licence_expired: 402,
  device_limit_reached: 402,
  pairing_code_incorrect: 403,
  unknown_form: 404,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  not_an_image: 415,
  // A value breaks a rule of the form or of its column.
  value_required: 422,
  value_invalid: 422,
  value_too_long: 422,
  value_out_of_range: 422,
  // The database refused the row.
  duplicate_value: 422,
  missing_reference: 422,
  still_referenced: 422,
  source_refused: 422,
  // The change does not fit the form as it is now.
  unknown_field: 422,
  read_only: 422,
  attachment_missing: 422,
  change_id_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  source_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  code: z.string().describe('An ErrorCode. A later connector may add codes.'),
  message: z.string(),
  field: z.string().optional(),
  serverRecord: formRecordSchema
    .nullable()
    .optional()
    .describe('With 409: the current row, or null if it was deleted.'),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
