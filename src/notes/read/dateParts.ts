import { isExists } from 'date-fns/isExists';
import type { DateKey } from '@/domain/localTime';
import { twoDigits } from '@/i18n/wording';
import { PASTE_ANSWERS, type DateOrder } from '../note';
import type { DateParts, WrittenDate } from '../scan/dates';

/** Notes are no older than this, so "26.11.03" is not in 2003. */
const MOST_YEARS_AGO = 5;

export function partsOfDate(date: DateKey): Required<DateParts> {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Undefined if there is no such date. */
export const dateFrom = ({ year = 0, month = 0, day }: DateParts): DateKey | undefined =>
  isExists(year, month - 1, day) ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : undefined;

/** With no year, the latest such date up to today. */
export function latestDate(parts: DateParts, today: DateKey): DateKey | undefined {
  if (parts.year !== undefined) return dateFrom(parts);
  const { year } = partsOfDate(today);
  const thisYear = dateFrom({ ...parts, year });
  return thisYear && thisYear <= today ? thisYear : dateFrom({ ...parts, year: year - 1 });
}

/** The orders that make a real and likely date of it. Both, if it reads alike either way. */
export function possibleOrders(written: WrittenDate, today: DateKey): readonly DateOrder[] {
  if (written.monthFirst === written.dayFirst) return PASTE_ANSWERS.order;
  const real = PASTE_ANSWERS.order.filter((order) => latestDate(written[order], today));
  if (written.monthFirst.year === written.dayFirst.year) return real;

  const oldest = String(partsOfDate(today).year - MOST_YEARS_AGO);
  const likely = real.filter((order) => {
    const date = dateFrom(written[order]) ?? '';
    return date >= oldest && date <= today;
  });
  return likely.length > 0 ? likely : real;
}
