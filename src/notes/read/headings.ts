import type { Cause } from '../note';
import { monthHeadingOf } from '../scan/dates';
import type { Scan } from '../scan/scan';
import { DATE, pattern } from '../scan/spans';
import { enterLine, type Calendar } from './calendar';
import { EVENING_SEC } from './hours';
import type { Scanned } from './scanEntries';
import { hasStrayNumber, hasWords, namesNoise, LATE_IN_DAY, yearIn } from './words';

const TITLE_WORDS = /층간|소음|발생|일지|기록|날짜|noise|log|diary|notes|date|\bof\b/gi;
const BEGINS_WITH_DATE = pattern`^[^a-z\d가-힣]*${DATE}`;

export const isOnlyDate = ({ dates, times, left }: Scan): boolean =>
  dates.length === 1 &&
  times.length === 0 &&
  !hasWords(left.replace(TITLE_WORDS, '').replace(LATE_IN_DAY, ''));

/** A line with no time gives no event, but may date the lines below. Undefined for a heading. */
export function readUntimed({ entry, body, next }: Scanned, calendar: Calendar): Cause | undefined {
  const { dates, weekdays, relativeDay, left } = body;
  if (
    isOnlyDate(body) ||
    (dates.length === 1 && BEGINS_WITH_DATE.test(left) && !hasStrayNumber(left))
  ) {
    const days = enterLine({ ...body, dates: [{ ...dates[0], isLoose: false }] }, calendar);
    if (typeof days === 'string') return days;
    if (calendar.current && LATE_IN_DAY.test(left)) calendar.current.latestSec = EVENING_SEC;
    const headsNext =
      next &&
      (next.stamp ??
        (next.body.times.length > 0 && next.body.dates.every(({ isLoose }) => isLoose)));
    const isHeading =
      headsNext && isOnlyDate(body) && !(entry.rest || entry.length || entry.details?.type);
    return isHeading ? undefined : 'noTime';
  }

  const words = /[a-z\d가-힣](?:.{0,40}[a-z\d가-힣])?/i.exec(left.replace(TITLE_WORDS, ''));
  const heading = dates.length === 0 && words ? monthHeadingOf(words[0]) : undefined;
  // It may begin another day, so the date above it no longer holds.
  const speaksOfDay = dates.length + weekdays.length > 0 || relativeDay !== undefined;
  if (heading || speaksOfDay || hasStrayNumber(left)) calendar.current = undefined;
  if (heading) {
    calendar.heading = { year: heading.year ?? calendar.heading?.year, month: heading.month };
    if (heading.year) calendar.dated = undefined;
    return undefined;
  }
  if (calendar.current && !namesNoise(left)) calendar.current.isDateUnsure = true;
  calendar.mentionedYear = yearIn(left) ?? calendar.mentionedYear;
  if (dates.length > 0) return 'noTime';
  return relativeDay === undefined ? 'noDateOrTime' : 'relativeDate';
}
