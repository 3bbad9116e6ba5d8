import { findDates, type WrittenDate } from './dates';
import { findWeekdays, relativeDayOf, type RelativeDay, type WrittenWeekday } from './dayWords';
import { findLengths, type WrittenLength } from './lengths';
import { CLOCK, DATE, LENGTH, overwrite } from './spans';
import { findTimes, type WrittenTime } from './times';

/** What one line says of when and how long, as written and with nothing decided. */
export interface Scan {
  text: string;
  dates: WrittenDate[];
  weekdays: WrittenWeekday[];
  relativeDay?: RelativeDay;
  times: WrittenTime[];
  lengths: WrittenLength[];
  /** The text with its dates, times and lengths overwritten. */
  left: string;
}

export function scan(text: string): Scan {
  const written = /\d/.test(text) ? findDates(text) : [];
  let left = overwrite(text, written, DATE);
  const weekdays = findWeekdays(left);
  left = overwrite(
    left,
    weekdays.filter(({ isBesideDate }) => isBesideDate),
    DATE,
  );
  const times = findTimes(left, written);
  const dates = written.filter((date) => !times.some(({ endDate }) => endDate === date));
  left = overwrite(
    left,
    times.flatMap(({ spans }) => spans),
    CLOCK,
  );
  const lengths = findLengths(left);
  left = overwrite(left, lengths, LENGTH);
  return { text, dates, weekdays, relativeDay: relativeDayOf(left), times, lengths, left };
}
