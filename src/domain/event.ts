import { z } from 'zod';
import { dateOf, instantOf, timestampSchema } from './localTime';
import { dbOffsetSchema, dbSchema } from './loudness';
import { idSchema, recordSchema } from './record';
import { optionalText } from './text';

export const MEMO_LIMIT = 500;
export const MAX_MEASURED_SEC = 300;
export const MAX_MANUAL_SEC = 86_400;

export const NOISE_TYPES = [
  'footsteps',
  'impact',
  'furniture',
  'voices',
  'music_tv',
  'appliance',
  'pet',
  'other',
] as const;
export type NoiseType = (typeof NOISE_TYPES)[number];

const sourceSchema = z.enum(['measured', 'no_mic', 'manual']);
export type EventSource = z.infer<typeof sourceSchema>;

export const maxDurationOf = (source: EventSource): number =>
  source === 'manual' ? MAX_MANUAL_SEC : MAX_MEASURED_SEC;

/** What the person adds to an event. None of it marks the event as edited. */
export const detailsSchema = z.object({
  type: z.enum(NOISE_TYPES).nullable().default(null),
  memo: optionalText(MEMO_LIMIT),
  wokeMe: z.boolean().optional(),
});
export type EventDetails = z.infer<typeof detailsSchema>;

const timingSchema = z.object({
  startedAt: timestampSchema,
  durationSec: z.int().min(1).max(MAX_MANUAL_SEC),
});
export type Timing = z.infer<typeof timingSchema>;

const eventRules = recordSchema
  .extend({
    disputeId: idSchema,
    ...timingSchema.shape,
    peakDb: dbSchema.nullable().default(null),
    avgDb: dbSchema.nullable().default(null),
    ...detailsSchema.shape,
    source: sourceSchema,
    edited: z.boolean(),
    /** The calibration that the levels were taken with. */
    dbOffset: dbOffsetSchema.optional(),
    /** The start and duration before the first edit. */
    original: timingSchema.optional(),
  })
  .refine((event) => event.durationSec <= maxDurationOf(event.source), {
    path: ['durationSec'],
    error: 'measuredDuration',
  })
  .refine((event) => event.source === 'measured' || (event.peakDb ?? event.avgDb) === null, {
    path: ['peakDb'],
    error: 'levelWithoutMeasurement',
  });
/** Compiled, since every stored or restored event passes through it. */
export const eventSchema = z.compile(eventRules);
export type NoiseEvent = z.infer<typeof eventSchema>;

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** The log's order, oldest first: by each event's own date, then by instant. */
export function compareEvents(a: NoiseEvent, b: NoiseEvent): number {
  return (
    compareText(dateOf(a.startedAt), dateOf(b.startedAt)) ||
    instantOf(a.startedAt) - instantOf(b.startedAt) ||
    compareText(a.id, b.id)
  );
}
