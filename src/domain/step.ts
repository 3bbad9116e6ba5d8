import { z } from 'zod';
import type { Dispute } from './dispute';
import { dateKeySchema, instantOf, toDateKey } from './localTime';
import { idSchema, recordSchema } from './record';
import { optionalText } from './text';
import { timingBoundsOf } from './timingRules';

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

/** A step's date has an event's bounds. An unchanged one stays valid. */
export const stepFormSchema = (dispute: Dispute, step?: Step): typeof stepFieldsSchema =>
  stepFieldsSchema.superRefine(({ date }, context) => {
    if (date === step?.date) return;
    const refuse = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['date'], message });
    const { earliestDate, now } = timingBoundsOf(dispute);
    if (date > toDateKey(now)) refuse('futureDate');
    if (date < earliestDate) refuse('tooEarly');
  });

/** Something the person did about the dispute. It never counts as noise. */
export const stepSchema = recordSchema.extend({ disputeId: idSchema, ...stepFieldsSchema.shape });
export type Step = z.infer<typeof stepSchema>;

/** Oldest first. */
export function compareSteps(a: Step, b: Step): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return instantOf(a.createdAt) - instantOf(b.createdAt);
}
