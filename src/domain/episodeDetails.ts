import { z } from 'zod';
import { newEvent } from './editing';
import { episodeEnd, type Episode } from './episodes';
import { detailsSchema, type EventDetails, type NoiseEvent, type Timing } from './event';
import { secondsUntil } from './localTime';
import { revised } from './record';
import { endsInFuture } from './timingRules';

/** A later end is more likely a slip, such as a time just before the episode's end. */
export const MAX_CONTINUATION_HOURS = 12;

const FIELDS = ['type', 'room', 'wokeMe', 'memo'] as const;
type DetailField = (typeof FIELDS)[number];

/** These go on one event, or a report would repeat them in every row. */
const isKeptOnce = (field: DetailField): boolean => field === 'wokeMe' || field === 'memo';

const formSchema = detailsSchema.extend({
  /** The `HH:mm` that the noise went on until. */
  until: z.string().nullable(),
});
export type EpisodeFields = z.output<typeof formSchema>;

/** The details that hold for the episode as a whole. */
export function detailsOf({ events }: Episode): EventDetails {
  const shared = <F extends 'type' | 'room'>(field: F): NonNullable<NoiseEvent[F]> | null =>
    events.every((event) => event[field] === events[0][field]) ? (events[0][field] ?? null) : null;
  return {
    type: shared('type'),
    room: shared('room'),
    wokeMe: events.some(({ wokeMe }) => wokeMe),
    memo: events.find(({ memo }) => memo)?.memo ?? null,
  };
}

export interface FieldChange {
  field: DetailField;
  /** The events that have no value, and would take this one. */
  blank: NoiseEvent[];
  /** The events whose own value it would replace. */
  taken: NoiseEvent[];
}

/** What each field that the person changed would do. */
export function changesTo(episode: Episode, details: EventDetails): FieldChange[] {
  const before = detailsOf(episode);
  return FIELDS.filter((field) => details[field] !== before[field]).map((field) => {
    const value = details[field];
    const blank = value ? episode.events.filter((event) => !event[field]) : [];
    const taken = episode.events.filter((event) => event[field] && event[field] !== value);
    return {
      field,
      blank: isKeptOnce(field) ? blank.slice(0, before[field] ? 0 : 1) : blank,
      // The sheet showed only the first memo.
      taken: field === 'memo' ? taken.slice(0, 1) : taken,
    };
  });
}

export type DetailsMode = 'fillBlanks' | 'replace';

/** The events that these details change, as they would then be. */
export function withDetails(
  episode: Episode,
  details: EventDetails,
  mode: DetailsMode,
): NoiseEvent[] {
  const changed = new Map<NoiseEvent, Partial<EventDetails>>();
  for (const { field, blank, taken } of changesTo(episode, details)) {
    const replaced = mode === 'replace' ? taken : [];
    for (const event of [...replaced, ...blank]) {
      changed.set(event, { ...changed.get(event), [field]: details[field] });
    }
  }
  return Array.from(changed, ([event, changes]) => revised(event, changes));
}

/** From the episode's end until the clock next shows `until`. */
export function continuationTiming(episode: Episode, until: string): Timing {
  const startedAt = episodeEnd(episode);
  return { startedAt, durationSec: secondsUntil(startedAt, until) };
}

export function brokenContinuationRule(timing: Timing): 'untilRange' | 'untilFuture' | undefined {
  const { durationSec } = timing;
  if (durationSec < 1 || durationSec > MAX_CONTINUATION_HOURS * 3600) return 'untilRange';
  return endsInFuture(timing, Date.now()) ? 'untilFuture' : undefined;
}

/** The manual event for the time that was not measured, if the person gave an end. */
export function continuationOf(id: string, episode: Episode, fields: EpisodeFields): NoiseEvent[] {
  const { until, type, room } = fields;
  if (until === null) return [];
  const { disputeId } = episode.events[0];
  const timing = continuationTiming(episode, until);
  return [newEvent(id, { ...timing, disputeId, source: 'manual', type, room })];
}

export const episodeFormSchema = (episode: Episode): typeof formSchema =>
  formSchema.refine(
    ({ until }) => until === null || !brokenContinuationRule(continuationTiming(episode, until)),
    { path: ['until'] },
  );
