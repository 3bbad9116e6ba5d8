import { daysBetween, shiftDate, weekdayOf, type DateKey } from '@/domain/localTime';
import type { Cause, PasteQuestion } from '../note';
import type { DateParts, WrittenDate } from '../scan/dates';
import type { Scan } from '../scan/scan';
import { dateFrom, latestDate, partsOfDate, possibleOrders } from './dateParts';
import type { Ask } from './habits';

/** A date this close to the one above may well be in its year. */
const NEARBY_DAYS = 92;
const HALF_MONTH = 15;

/** The dates that a line may mean. */
export interface Days {
  dates: DateKey[];
  isWeekdayWrong?: boolean;
  /** The line may be about a date that is not among them. */
  isDateUnsure?: boolean;
  /** Lines that take their date from this one wait for the same answer. */
  question?: PasteQuestion & { topic: 'order' };
}

/** What the lines above say of the lines below. */
export interface Calendar {
  today: DateKey;
  ask: Ask;
  /** From a heading such as "2026년 11월". */
  heading?: Omit<DateParts, 'day'>;
  /** A year in a title or a remark, which may or may not be that of the notes. */
  mentionedYear?: number;
  /** The last date whose year was written down. */
  dated?: DateKey;
  /** The date for lines that have none, and the latest time of day under it so far. */
  current?: Days & { isHeading: boolean; latestSec: number };
}

const distinct = (dates: (DateKey | undefined)[]): DateKey[] => [
  ...new Set(dates.filter((date) => date !== undefined)),
];

function withYear(parts: DateParts, { today, heading, mentionedYear, dated }: Calendar): DateKey[] {
  if (parts.year !== undefined) return distinct([dateFrom(parts)]);
  const nearby = dated
    ? distinct(
        [-1, 0, 1].map((step) => dateFrom({ ...parts, year: partsOfDate(dated).year + step })),
      ).filter((date) => Math.abs(daysBetween(dated, date)) <= NEARBY_DAYS)
    : [];
  const mentioned = dateFrom({ ...parts, year: heading?.year ?? mentionedYear });
  const dates = distinct([
    latestDate({ ...parts, year: heading?.year }, today),
    mentioned,
    ...nearby,
  ]);
  const past = dates.filter((date) => date <= today);
  return past.length > 0 ? past : dates;
}

/** "4일" is in the month of the date above it, unless the month may have turned since. */
function withMonth(day: number, calendar: Calendar): DateKey[] {
  const { current, heading, today } = calendar;
  if (!current) return withYear({ month: heading?.month, day }, calendar);
  return distinct(
    current.dates.flatMap((date) => {
      const above = partsOfDate(date);
      const isNext = above.day - day > (heading?.month ? HALF_MONTH : 0);
      const isPrevious = day - above.day > HALF_MONTH && !heading?.month;
      const turned = partsOfDate(
        shiftDate(date, isNext ? 32 - above.day : isPrevious ? -above.day : 0),
      );
      const other = dateFrom({ ...turned, day });
      return [dateFrom({ ...above, day }), other && other <= today ? other : undefined];
    }),
  );
}

export function daysOfDate(written: WrittenDate, text: string, calendar: Calendar): Days {
  const { today, ask } = calendar;
  const { month, day } = written.monthFirst;
  if (month === undefined) return { dates: withMonth(day, calendar) };

  const orders = possibleOrders(written, today);
  const [monthFirst, dayFirst = monthFirst] = orders.map((order) =>
    latestDate(written[order], today),
  );
  if (!monthFirst || !dayFirst) return { dates: [] };
  if (monthFirst === dayFirst) return { dates: withYear(written[orders[0]], calendar) };

  const example = text.slice(written.start, written.end);
  const question = { topic: 'order', example, dates: { monthFirst, dayFirst } } as const;
  return { dates: withYear(written[ask(question)], calendar), question };
}

/** Adds the dates that "어젯밤" or a weekday that does not fit may mean instead. */
function withDayWords(days: Days, line: Scan): Days {
  const { weekdays, relativeDay } = line;
  const [first] = days.dates;
  const shifted = typeof relativeDay === 'number' ? [shiftDate(first, relativeDay)] : [];
  const dates = distinct([...days.dates, ...shifted]);
  const weekday = weekdays.at(0)?.weekday;
  if (weekday === undefined || dates.some((date) => weekdayOf(date) === weekday))
    return { ...days, dates };

  const ahead = (weekday - weekdayOf(first) + 7) % 7;
  const closest = shiftDate(first, ahead > 3 ? ahead - 7 : ahead);
  const parts = partsOfDate(first);
  const yearBefore = dateFrom({ ...parts, year: parts.year - 1 });
  const others = distinct([closest, line.dates.length > 0 ? yearBefore : shiftDate(first, ahead)]);
  return {
    ...days,
    dates: [...dates, ...others.filter((date) => weekdayOf(date) === weekday)],
    isWeekdayWrong: true,
  };
}

function inherited(line: Scan, { current, ask }: Calendar): Days | Cause {
  const { relativeDay } = line;
  if (!current) return relativeDay === undefined ? 'noDate' : 'relativeDate';
  // "어제" counts from the day of writing, which only a heading tells.
  if (relativeDay === 'unknown' || (!current.isHeading && (relativeDay ?? 1) <= 0))
    return 'relativeDate';
  if (current.question) ask(current.question);
  return current;
}

function written(line: Scan, dates: readonly WrittenDate[], calendar: Calendar): Days | Cause {
  const each = dates.map((date) => daysOfDate(date, line.text, calendar));
  const [{ isLoose, monthFirst }] = dates;
  const above = isLoose ? (calendar.current?.dates ?? []) : [];
  if (each[0].dates.length + above.length === 0)
    return monthFirst.month === undefined ? 'noDate' : 'badDate';
  const all = distinct([...each.flatMap((days) => days.dates), ...above]);
  return { ...each[0], dates: all, isDateUnsure: isLoose && above.length === 0 };
}

/** The dates of a line, which the calendar then holds for the lines below. */
export function enterLine(line: Scan, calendar: Calendar): Days | Cause {
  const firm = line.dates.filter(({ isLoose }) => !isLoose);
  const own = firm.length > 0 ? firm : line.dates;

  const found = own.length > 0 ? written(line, own, calendar) : inherited(line, calendar);
  if (typeof found === 'string') {
    calendar.current = undefined;
    return found;
  }
  const days = withDayWords(found, line);
  const fresh = { isHeading: line.times.length === 0, latestSec: 0 };
  if (firm.length > 0) calendar.current = { ...days, ...fresh };
  else if (own.length === 0) calendar.current = { ...fresh, ...calendar.current, ...days };
  const hasYear = own[0]?.monthFirst.year ?? calendar.heading?.year ?? calendar.dated;
  if (hasYear && days.dates.length === 1) calendar.dated = days.dates[0];
  return days;
}
