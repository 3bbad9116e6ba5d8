import type { NoiseEvent } from './event';
import { dateOf, type DateKey } from './localTime';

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
  let day: Day | undefined;
  for (const event of events) {
    if (!day || !event.startedAt.startsWith(day.date)) {
      day = emptyDay(dateOf(event.startedAt));
      days.push(day);
    }
    day.events.push(event);
    day.totalSec += event.durationSec;
    if (event.peakDb !== null && event.peakDb > (day.maxPeakDb ?? -1)) day.maxPeakDb = event.peakDb;
  }
  return days;
}
