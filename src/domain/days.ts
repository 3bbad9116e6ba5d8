import type { NoiseEvent } from './event';
import { dateOf, type DateKey } from './localTime';
import { firstIndex } from './log';

export interface Day {
  date: DateKey;
  /** Oldest first. */
  events: NoiseEvent[];
  totalSec: number;
  maxPeakDb: number | null;
}

export const emptyDay = (date: DateKey): Day => ({
  date,
  events: [],
  totalSec: 0,
  maxPeakDb: null,
});

/** Groups an ordered log by the date each event started on. */
export function groupByDay(events: readonly NoiseEvent[]): Day[] {
  const days: Day[] = [];
  for (let start = 0; start < events.length;) {
    const date = dateOf(events[start].startedAt);
    const end = firstIndex(events, ({ startedAt }) => !startedAt.startsWith(date), start);
    let totalSec = 0;
    let maxPeakDb: number | null = null;
    for (let index = start; index < end; index++) {
      const { durationSec, peakDb } = events[index];
      totalSec += durationSec;
      if (peakDb !== null && peakDb > (maxPeakDb ?? -1)) maxPeakDb = peakDb;
    }
    days.push({ date, events: events.slice(start, end), totalSec, maxPeakDb });
    start = end;
  }
  return days;
}
