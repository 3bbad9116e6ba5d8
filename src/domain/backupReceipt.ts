import { z } from 'zod';
import { timestampSchema } from './localTime';

/** A shared backup is unconfirmed until the person says that they kept it. */
export type ReceiptKind = 'kept' | 'unconfirmed';

/** What a backup held, with no text of any record. */
export const receiptSchema = z.object({
  exportedAt: timestampSchema,
  /** One for each record, between spaces. Version 1 kept only the time. */
  fingerprints: z.string().optional(),
});
export type BackupReceipt = z.infer<typeof receiptSchema>;
