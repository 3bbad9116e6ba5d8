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
export function firstIndex<T>(
  items: readonly T[],
  passes: (item: T) => boolean,
  start: number = 0,
): number {
  let low = start;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle])) high = middle;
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

/** Merges one ordered list into another, in place. It costs only as much as the two overlap. */
export function mergeInto(events: NoiseEvent[], added: readonly NoiseEvent[]): NoiseEvent[] {
  if (added.length === 0) return events;
  const tail = events.splice(firstIndex(events, (other) => compareEvents(other, added[0]) > 0));
  let next = 0;
  for (const event of added) {
    if (next < tail.length) {
      const place = firstIndex(tail, (other) => compareEvents(other, event) > 0, next);
      while (next < place) events.push(tail[next++]);
    }
    events.push(event);
  }
  while (next < tail.length) events.push(tail[next++]);
  return events;
}

export const eventsSince = (events: readonly NoiseEvent[], since: DateKey | null): NoiseEvent[] =>
  events.slice(firstIndex(events, (event) => dateOf(event.startedAt) >= (since ?? '')));

export function logWith(log: EventLog, saved: readonly NoiseEvent[]): EventLog {
  const ids = new Set(saved.map(({ id }) => id));
  const kept = log.events.filter(({ id }) => !ids.has(id));
  return {
    ...log,
    events: mergeInto(kept, eventsSince([...saved].sort(compareEvents), log.since)),
  };
}

export function logWithout(log: EventLog, ids: ReadonlySet<string>): EventLog {
  return { ...log, events: log.events.filter(({ id }) => !ids.has(id)) };
}
