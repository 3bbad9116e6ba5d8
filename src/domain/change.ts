import type { NoiseEvent } from './event';
import { shiftDate, type DateKey } from './localTime';
import { eventsIn } from './log';
import { lengthInDays, overlapOf, type Period } from './period';

export const MAX_COMPARED_DAYS = 30;
export const MIN_COMPARED_DAYS = 7;

export interface DailyRate {
  days: number;
  eventsPerDay: number;
}

export interface Change {
  before: DailyRate;
  after: DailyRate;
}

/** Events a day on each side of a date, within the period. The date itself is on neither side. */
export function changeAround(
  date: DateKey,
  events: readonly NoiseEvent[],
  period: Period,
): Change | null {
  const rateIn = (first: number, last: number): DailyRate => {
    const side = overlapOf(period, { from: shiftDate(date, first), to: shiftDate(date, last) });
    const days = lengthInDays(side);
    return { days, eventsPerDay: eventsIn(events, side).length / days };
  };
  const before = rateIn(-MAX_COMPARED_DAYS, -1);
  const after = rateIn(1, MAX_COMPARED_DAYS);
  return Math.min(before.days, after.days) >= MIN_COMPARED_DAYS ? { before, after } : null;
}
