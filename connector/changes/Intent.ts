import { z } from 'zod';

const rowStateSchema = z.object({ key: z.array(z.string()), rowVersion: z.string() });

export const intentSchema = z.object({
  table: z.string(),
  keyColumns: z.array(z.string()),
  /** Null for an insert, and for a delete that found no row. */
  before: rowStateSchema.nullable(),
  /** Null for a delete. */
  after: rowStateSchema.nullable(),
  transactionId: z.string().nullable(),
  updatedAt: z.string(),
  updatedBy: z.string(),
});

/** What a transaction is about to commit. It identifies the row and holds none of its values. */
export type Intent = z.infer<typeof intentSchema>;
export type RowState = z.infer<typeof rowStateSchema>;
