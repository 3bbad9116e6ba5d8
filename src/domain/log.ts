import { compareEvents, type NoiseEvent } from './event';
import { dateOf, type DateKey } from './localTime';
import type { Period } from './period';

/** A dispute's events, or the newest of them. */
export interface EventLog {
  /** In `compareEvents` order. */
  events: readonly NoiseEvent[];
  /** It holds every event from this date on, and none before. Null for the whole log. */
  since: DateKey | null;
  /** How many stored events in that span could not be read. */
  unreadable: number;
}

/** The first index from `start` that passes a test which, once true, stays true. */
export function firstIndex(
  events: readonly NoiseEvent[],
  passes: (event: NoiseEvent) => boolean,
  start: number = 0,
): number {
  let low = start;
  let high = events.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(events[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function eventsIn(events: readonly NoiseEvent[], { from, to }: Period): NoiseEvent[] {
  return events.slice(
    firstIndex(events, (event) => dateOf(event.startedAt) >= from),
    firstIndex(events, (event) => dateOf(event.startedAt) > to),
  );
}

/** Puts events into an ordered list, in place of any with the same id, without sorting it anew. */
export function withEvents(
  events: readonly NoiseEvent[],
  saved: readonly NoiseEvent[],
): NoiseEvent[] {
  const ids = new Set(saved.map(({ id }) => id));
  const kept = events.filter(({ id }) => !ids.has(id));
  const merged: NoiseEvent[] = [];
  let next = 0;
  for (const event of [...saved].sort(compareEvents)) {
    const place = firstIndex(kept, (other) => compareEvents(other, event) > 0, next);
    while (next < place) merged.push(kept[next++]);
    merged.push(event);
  }
  return merged.concat(kept.slice(next));
}

export function logWith(log: EventLog, saved: readonly NoiseEvent[]): EventLog {
  const events = withEvents(log.events, saved);
  const first = firstIndex(events, (event) => dateOf(event.startedAt) >= (log.since ?? ''));
  return { ...log, events: events.slice(first) };
}

export function logWithout(log: EventLog, eventId: string): EventLog {
  return { ...log, events: log.events.filter(({ id }) => id !== eventId) };
}
