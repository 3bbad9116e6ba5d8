import type { NoiseEvent } from './event';
import { dateOf, type DateKey } from './localTime';
import { firstIndex } from './log';

export interface Day {
  date: DateKey;
  /** Oldest first. */
  events: NoiseEvent[];
}

export const emptyDay = (date: DateKey): Day => ({ date, events: [] });

/** Groups an ordered log by the date each event started on, with one search for each date. */
export function groupByDay(events: readonly NoiseEvent[]): Day[] {
  const days: Day[] = [];
  for (let start = 0; start < events.length;) {
    const date = dateOf(events[start].startedAt);
    const end = firstIndex(events, ({ startedAt }) => !startedAt.startsWith(date), start);
    days.push({ date, events: events.slice(start, end) });
    start = end;
  }
  return days;
}

export const maxPeakOf = ({ events }: Pick<Day, 'events'>): number | null =>
  events.reduce<number | null>(
    (max, { peakDb }) => ((peakDb ?? -1) > (max ?? -1) ? peakDb : max),
    null,
  );
