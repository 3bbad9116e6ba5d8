import type { Day } from './days';
import { shiftDate, weekdayOf } from './localTime';
import { holdsDate, type Period } from './period';

const MAX_WEEKS = 52;

export interface Week extends Period {
  count: number;
}

/** Events in each Monday-to-Sunday week, cut to the period, for its last 52 weeks at most. */
export function weeklyTrend(days: readonly Day[], period: Period): Week[] {
  const weeks: Week[] = [];
  let next = days.length - 1;
  for (let { to } = period; to >= period.from && weeks.length < MAX_WEEKS;) {
    const monday = shiftDate(to, -weekdayOf(to));
    const week = { from: monday < period.from ? period.from : monday, to, count: 0 };
    while (next >= 0 && holdsDate(week, days[next].date)) week.count += days[next--].events.length;
    weeks.unshift(week);
    to = shiftDate(monday, -1);
  }
  return weeks;
}
