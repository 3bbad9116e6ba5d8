import { z } from 'zod';
import { detailsSchema, eventSchema } from './event';
import { idSchema } from './record';

/** What the sheet holds so far. Its memo may still be over the limit. */
const enteredSchema = z.object({
  type: detailsSchema.shape.type.unwrap().optional(),
  wokeMe: z.boolean().optional(),
  memo: z.string().optional(),
});
export type EnteredDetails = z.infer<typeof enteredSchema>;

/** What a crash would otherwise lose. It never holds samples. */
export const checkpointSchema = z.object({
  /** A running measurement so far, and events that have not been stored yet. */
  events: z.array(eventSchema),
  drafts: z.array(z.object({ eventId: idSchema, disputeId: idSchema, entered: enteredSchema })),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;
