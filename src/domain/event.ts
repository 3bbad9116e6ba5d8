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

export const ROOMS = ['bedroom', 'living_room', 'kitchen', 'bathroom', 'other'] as const;
export type Room = (typeof ROOMS)[number];

const sourceSchema = z.enum(['measured', 'no_mic', 'manual']);
export type EventSource = z.infer<typeof sourceSchema>;

export const maxDurationOf = (source: EventSource): number =>
  source === 'manual' ? MAX_MANUAL_SEC : MAX_MEASURED_SEC;

/** What the person adds to an event. None of it marks the event as edited. */
export const detailsSchema = z.object({
  type: z.enum(NOISE_TYPES).nullable().default(null),
  memo: optionalText(MEMO_LIMIT),
  wokeMe: z.boolean().optional(),
  room: z.enum(ROOMS).nullish(),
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
    /** How a manual event came in. Without it, it was typed into the form. */
    entry: z.enum(['tapped', 'pasted']).optional(),
    /** A digest of the note that a pasted event came from, so that the note is not added twice. */
    noteKey: idSchema.optional(),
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

/** A noise with no known length is stored as a manual event of this many seconds. */
export const ONCE_SEC = 1;
export const isOnce = (event: Pick<NoiseEvent, 'source' | 'durationSec'>): boolean =>
  event.source === 'manual' && event.durationSec === ONCE_SEC;

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** The log's order, oldest first: by each event's own date, then by instant. */
export function compareEvents(a: NoiseEvent, b: NoiseEvent): number {
  return (
    compareText(dateOf(a.startedAt), dateOf(b.startedAt)) ||
    instantOf(a.startedAt) - instantOf(b.startedAt) ||
    compareText(a.id, b.id)
  );
}
