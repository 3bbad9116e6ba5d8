import { z } from 'zod';
import { dateKeySchema, instantOf, toDateKey } from './localTime';
import { idSchema, recordSchema } from './record';
import { optionalText } from './text';

export const STEP_NOTE_LIMIT = 200;
/** Steps share the dispute's storage key, which must stay readable on Android. */
export const MAX_STEPS = 500;
export const STEP_KINDS = [
  'security',
  'neighbour',
  'office',
  'building_committee',
  'center',
  'visit',
  'measurement',
  'dispute_committee',
  'other',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

const stepFieldsSchema = z.object({
  date: dateKeySchema,
  kind: z.enum(STEP_KINDS),
  note: optionalText(STEP_NOTE_LIMIT),
});

export const stepFormSchema = stepFieldsSchema.refine(({ date }) => date <= toDateKey(Date.now()), {
  path: ['date'],
  error: 'futureDate',
});

/** Something the person did about the dispute. It never counts as noise. */
export const stepSchema = recordSchema.extend({ disputeId: idSchema, ...stepFieldsSchema.shape });
export type Step = z.infer<typeof stepSchema>;

/** Oldest first. */
export function compareSteps(a: Step, b: Step): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return instantOf(a.createdAt) - instantOf(b.createdAt);
}
