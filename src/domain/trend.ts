import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { NoiseEvent } from './event';
import { dateOf, noonOf, shiftDate, toDateKey, weekdayOf, type DateKey } from './localTime';
import { eventsIn } from './log';
import { earlierOf, lengthInDays, type Period } from './period';

const MAX_DAYS = 21;
const MAX_WEEKS = 52;
const DECADE_DAYS = 3653;

type TrendUnit = 'day' | 'week' | 'month';

const LAST_DATE_OF: Record<TrendUnit, (date: DateKey) => DateKey> = {
  day: (date) => date,
  week: (date) => toDateKey(endOfISOWeek(noonOf(date))),
  month: (date) => toDateKey(endOfMonth(noonOf(date))),
};

export interface Trend {
  unit: TrendUnit;
  /** Oldest first. The first and last are cut to the period. */
  bars: (Period & { count: number })[];
}

function unitFor(period: Period): TrendUnit {
  const days = lengthInDays(period);
  if (days <= MAX_DAYS) return 'day';
  return weekdayOf(period.from) + days <= MAX_WEEKS * 7 ? 'week' : 'month';
}

/** The period's events by day, by Monday-to-Sunday week or by month, as its length suits. */
export function trendOf(events: readonly NoiseEvent[], period: Period): Trend {
  const trend: Trend = { unit: unitFor(period), bars: [] };
  if (events.length === 0) return trend;
  // A start date in the wrong century would make thousands of empty bars.
  let from = lengthInDays(period) > DECADE_DAYS ? dateOf(events[0].startedAt) : period.from;
  while (from <= period.to) {
    const to = earlierOf(LAST_DATE_OF[trend.unit](from), period.to);
    trend.bars.push({ from, to, count: eventsIn(events, { from, to }).length });
    from = shiftDate(to, 1);
  }
  return trend;
}
