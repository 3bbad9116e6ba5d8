import { z } from 'zod';
import { dateKeySchema, toDateKey } from './localTime';
import { recordSchema } from './record';
import { limitedText, optionalText } from './text';

export const NAME_LIMIT = 60;
export const SOURCE_LIMIT = 100;
export const REQUEST_LIMIT = 200;
export const DISPUTE_STATUSES = ['active', 'closed'] as const;

const disputeFieldsSchema = z.object({
  name: limitedText(NAME_LIMIT).min(1, 'required'),
  sourceDescription: optionalText(SOURCE_LIMIT),
  startDate: dateKeySchema,
  status: z.enum(DISPUTE_STATUSES),
});

/** Anything but spaces, marks, and fillers such as U+3164 that people use for a blank name. */
const VISIBLE = /[^\s\p{Cc}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Stricter than the stored form, which must go on opening what was accepted before. */
export const disputeFormSchema = disputeFieldsSchema.extend({
  name: disputeFieldsSchema.shape.name.regex(VISIBLE, 'invisible'),
  startDate: dateKeySchema.refine((date) => date <= toDateKey(Date.now()), 'futureDate'),
});

export const disputeSchema = recordSchema.extend({
  ...disputeFieldsSchema.shape,
  /** What the report asks for, in the person's words. Without it, the report has its own. */
  request: limitedText(REQUEST_LIMIT).nullish(),
});
export type Dispute = z.infer<typeof disputeSchema>;
