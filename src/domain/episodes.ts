import type { NoiseEvent } from './event';
import { instantOf, shiftTimestamp, type Timestamp } from './localTime';

export const EPISODE_GAP_MINUTES = 15;
const GAP_MS = EPISODE_GAP_MINUTES * 60_000;

/** A run of events with no long pause. It is derived, and belongs to its first event's date. */
export interface Episode {
  /** Oldest first, and never empty. */
  events: NoiseEvent[];
  /** From the first start to the latest end. The noise was on and off, so it is no duration. */
  spanSec: number;
  /** The time that its events cover, with overlaps counted once. */
  heardSec: number;
  /** Any of its events has "Woke me up". */
  wokeMe: boolean;
}

const byStart = (a: NoiseEvent, b: NoiseEvent): number =>
  instantOf(a.startedAt) - instantOf(b.startedAt);

/** A new episode begins with an event that starts over 15 minutes after the latest end so far. */
export function episodesOf(events: readonly NoiseEvent[]): Episode[] {
  const episodes: Episode[] = [];
  let episode: Episode | undefined;
  let firstStart = 0;
  let lastStart = -Infinity;
  let latestEnd = -Infinity;
  let heardMs = 0;
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const start = instantOf(event.startedAt);
    // A log is in order of local dates, which travel can set against the order of instants.
    if (start < lastStart) return episodesOf([...events].sort(byStart));
    lastStart = start;
    if (!episode || start - latestEnd > GAP_MS) {
      episodes.push((episode = { events: [], spanSec: 0, heardSec: 0, wokeMe: false }));
      firstStart = start;
      heardMs = 0;
    }
    episode.events.push(event);
    if (event.wokeMe) episode.wokeMe = true;
    const end = start + event.durationSec * 1000;
    if (end <= latestEnd) continue;
    heardMs += end - (start > latestEnd ? start : latestEnd);
    latestEnd = end;
    episode.spanSec = (end - firstStart) / 1000;
    episode.heardSec = heardMs / 1000;
  }
  return episodes;
}

export const episodeStart = ({ events }: Episode): Timestamp => events[0].startedAt;

export const episodeEnd = (episode: Episode): Timestamp =>
  shiftTimestamp(episodeStart(episode), episode.spanSec);
