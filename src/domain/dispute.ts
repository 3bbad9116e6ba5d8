import { z } from 'zod';
import { dateKeySchema } from './localTime';
import { recordSchema } from './record';
import { limitedText, optionalText } from './text';

export const NAME_LIMIT = 60;
export const SOURCE_LIMIT = 100;
export const REQUEST_LIMIT = 200;
export const DISPUTE_STATUSES = ['active', 'closed'] as const;

export const disputeFieldsSchema = z.object({
  name: limitedText(NAME_LIMIT).min(1, 'required'),
  sourceDescription: optionalText(SOURCE_LIMIT),
  startDate: dateKeySchema,
  status: z.enum(DISPUTE_STATUSES),
});

export const disputeSchema = recordSchema.extend({
  ...disputeFieldsSchema.shape,
  /** What the report asks for, in the person's words. Without it, the report has its own. */
  request: limitedText(REQUEST_LIMIT).nullish(),
});
export type Dispute = z.infer<typeof disputeSchema>;
