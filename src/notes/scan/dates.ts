import type { DateOrder } from '../note';
import { WEEKDAY } from './dayWords';
import { ANY_UNIT } from './lengths';
import { COUNTED } from './numbers';
import { DATE, findAll, form, pattern, type Span } from './spans';

export interface DateParts {
  year?: number;
  month?: number;
  day: number;
}

/** Only a date in figures differs between the two orders. */
interface DateReadings extends Record<DateOrder, DateParts> {
  /** It may be no date at all, like "8/10" in a memo. */
  isLoose?: boolean;
}
export type WrittenDate = DateReadings & Span;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = String.raw`(?<![a-z])(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?`;
const YEAR = String.raw`(?:19|20)\d\d`;
const ORDINAL = '(?:st|nd|rd|th)';
const FRESH = String.raw`(?<!\d|\d[:./])`;
/** The number before this is no hour, length or count. */
const ENDS = String.raw`(?!\d|:\d|시| 시(?![끄작])|[분초주]| (?:of )?an hour| ?[ap]\.?m\b(?! ?\d\d?:\d)|(?! )${COUNTED}|(?! [가-힣])${ANY_UNIT})`;
const DAY_SIGN = '(?:[일日](?!요일)| 일(?![가-힣]))';

const LINE_START = pattern`^[^a-z\d가-힣]*(?:${WEEKDAY}[\s,.)]*)?(?:the )?$`;
const BEFORE_CLOCK = pattern`^[\s,.(]*(?:${WEEKDAY}\)?)?[\s,@-]*(?:at |[가-힣]{1,2} ?)?\d{1,2}(?::\d| ?시| ?[ap]m)`;
/** "11.30-11.45pm" begins like a date. */
const BEFORE_RANGE_END = /^ ?(?:[-~]|to) ?\d{1,2}\.\d\d/i;

const yearOf = (written?: string): number | undefined =>
  written === undefined ? undefined : Number(written) + (written.length > 2 ? 0 : 2000);
const monthOf = (written: string = ''): number =>
  MONTHS.indexOf(written.slice(0, 3).toLowerCase()) + 1 || Number(written);
const partsOf = (year?: string, month?: string, day?: string): DateParts => ({
  year: yearOf(year),
  month: month === undefined ? undefined : monthOf(month),
  day: Number(day),
});

function oneWay(year?: string, month?: string, day?: string): DateReadings {
  const parts = partsOf(year, month, day);
  return { monthFirst: parts, dayFirst: parts };
}

const FORMS = [
  // 2026-11-03, 2026. 11. 3., 2026 Nov 3
  form(
    pattern`(?<!\d)(${YEAR})(?: ?[-./년] ?| )(?:(\d{1,2})(?: ?[-./] ?| )|${MONTH}[ -])(\d{1,2})${ENDS}(?:\.|T(?=\d)|${DAY_SIGN})?`,
    ({ groups: [year, month, name, day] }) => oneWay(year, month ?? name, day),
  ),
  // 26년 11월 3일, 11월 3일
  form(
    pattern`(?<!\d)(?:(${YEAR})[ .년年]{1,3}|['’]?(\d\d) ?년 ?)?(\d{1,2}) ?[월月] ?(\d{1,2})(?:${DAY_SIGN}|${ENDS})`,
    ({ groups: [year, short, month, day], before }) =>
      // In "11/2 월 23시", 월 is Monday.
      /\d[/.]$/.test(before) ? undefined : oneWay(year ?? short, month, day),
  ),
  // 3rd of November 2026, 03-Nov-26
  form(
    pattern`${FRESH}(\d{1,2})${ORDINAL}?(?: of |[ /-]?)${MONTH}
      (?:(?:,? ?|[/-])(${YEAR})${ENDS}|(?:[/-]| ?['’])(\d\d)${ENDS})?`,
    ({ groups: [day, month, year, short] }) => oneWay(year ?? short, month, day),
  ),
  // Nov 3rd, 2026
  form(
    pattern`${MONTH}[ /-]?(?:the )?(\d{1,2})${ENDS}${ORDINAL}?
      (?:(?:,? ?|[/-])(${YEAR})${ENDS}|,? ?['’](\d\d)${ENDS})?`,
    ({ groups: [month, day, year, short] }) => oneWay(year ?? short, month, day),
  ),
  // 20261103, 261103
  form(
    pattern`(?<!\d)((?:20)?[2-9]\d)([01]\d)([0-3]\d)${ENDS}`,
    ({ groups: [year, month, day], before }) =>
      LINE_START.test(before) ? oneWay(year, month, day) : undefined,
  ),
  // 11/3/2026, 3.11.26, 26. 11. 3.
  form(
    pattern`${FRESH}['’]?(\d{1,2})([-/]|\. ?| / )(\d{1,2})\2(${YEAR}|\d{1,2})${ENDS}\.?`,
    ({ groups: [first, , second, last = ''] }): DateReadings => {
      const isYearFirst = Number(first) > 12 && last.length <= 2;
      return {
        monthFirst: isYearFirst ? partsOf(first, second, last) : partsOf(last, first, second),
        dayFirst: partsOf(last, second, first),
      };
    },
  ),
  // 11/3, 11.3, 11-3
  form(
    pattern`${FRESH}(\d{1,2})( ?/ ?|\. ?|-)(\d{1,2})${ENDS}(?![./]\d)(?:\.|${DAY_SIGN})?`,
    ({ groups: [first, separator = '', second], before, after }): DateReadings | undefined => {
      const isLoose = !LINE_START.test(before) && !BEFORE_CLOCK.test(after);
      if (!separator.includes('/') && (isLoose || BEFORE_RANGE_END.test(after))) return undefined;
      return {
        monthFirst: partsOf(undefined, first, second),
        dayFirst: partsOf(undefined, second, first),
        isLoose,
      };
    },
  ),
  // 3일, the 3rd
  form(
    pattern`${FRESH}(\d{1,2})(?:(일)(?! ?(?:째|간|동안|연속|내내|만에|[전후뒤차](?![가-힣])|[전후뒤]에))|${ORDINAL}\b(?! (?!at\b)[a-z]))`,
    ({ groups: [day, isKorean], before }): DateReadings | undefined =>
      LINE_START.test(before)
        ? { ...oneWay(undefined, undefined, day), isLoose: !isKorean && before === '' }
        : undefined,
  ),
];

export const findDates = (text: string): WrittenDate[] => findAll(text, FORMS, DATE);

const MONTH_HEADING = pattern`^(?:(${YEAR}|\d\d(?= ?년))[ 년./-]{0,3})?(?:(\d{1,2}) ?월|(?<=\d[./-] ?)(\d{1,2})\.?|${MONTH},? ?(${YEAR})?)?$`;

/** A line that is only a year, a month or both. */
export function monthHeadingOf(text: string): Omit<DateParts, 'day'> | undefined {
  const [whole, year, korean, figures, name, lastYear] = MONTH_HEADING.exec(text) ?? [];
  return whole ? partsOf(year ?? lastYear, korean ?? figures ?? name) : undefined;
}
