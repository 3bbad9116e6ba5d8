import { findClocks, TO, type Clock } from './clocks';
import type { WrittenDate } from './dates';
import { ANY_UNIT } from './lengths';
import { COUNTED } from './numbers';
import { DATE, pattern, textAfter, textBefore, type Span } from './spans';

/** A time of day, or a range of two. */
export interface WrittenTime {
  from: Clock;
  to?: Clock;
  /** The 40 of "23:10~40", which may be a minute, an hour or a length. */
  toNumber?: { value: number; isMinutes: boolean };
  /** The date written before `to`. */
  endDate?: WrittenDate;
  /** "11시~12시 사이" may be the whole hour, or a moment in it. */
  isBetween?: boolean;
  /** "23:40까지", with no start. */
  isEnd?: boolean;
  /** Where it is written. Words may stand between a start and its end. */
  spans: Span[];
}

const ROUGHLY = '(?: ?(?:경|쯤|께|즈음|무렵|정도|넘어서?|-?ish))?';
const ABOUT = '(?:(?:about|around|approx|at least|nearly|almost|약|거의) ?)?';

const JOINS = pattern`^${ROUGHLY}\s?(?:${TO}|(?:부터|에서)(?: ?~)?)\s?${ABOUT}(?:같은 ?날|익일|다음 ?날|담날)?[\s,()${DATE}]*$`;
const ENDS_BEFORE = pattern`\b(?:until|till?|(?:stopped|ended|finished|ends?)(?: at| by|:)?)\s${ABOUT}$`;
const ENDS_AFTER = pattern`^${ROUGHLY}(?: ?까지|에?야? (?:종료|끝(?!없)|멈|그침|그쳤))`;
const TO_NUMBER = pattern`^(?:(?! -) ?${TO}|부터) ?(\d{1,2})(?:( ?분)(?! ?(?:간|동안|정도|가량))|(?![\d:.]|${ANY_UNIT}|${COUNTED}))`;

function alone(from: Clock, text: string): WrittenTime {
  const after = textAfter(text, from);
  const [tail, value, minutes] = TO_NUMBER.exec(after) ?? [];
  // "11시부터 20분" is a length, and "11시 10분부터 40분까지" a range.
  if (!tail || (tail.startsWith('부터') && !after.startsWith('까지', tail.length)))
    return { from, spans: [from] };
  return {
    from,
    toNumber: { value: Number(value), isMinutes: Boolean(minutes) },
    spans: [{ start: from.start, end: from.end + tail.length }],
  };
}

/** In text whose dates and their weekdays are overwritten. */
export function findTimes(text: string, dates: readonly WrittenDate[]): WrittenTime[] {
  const times: WrittenTime[] = [];
  for (const clock of findClocks(text)) {
    const after = textAfter(text, clock);
    const isEnd = ENDS_BEFORE.test(textBefore(text, clock)) || ENDS_AFTER.test(after);
    const last = times.at(-1);
    if (last && !last.to && !last.isEnd) {
      const { from } = last;
      const gap = text.slice(from.end, clock.start);
      const isBetween = /between $/i.test(textBefore(text, from)) || /^ ?사이/.test(after);
      const isJoined = JOINS.test(gap) || (isBetween && /^(?: and|[와과]) $/i.test(gap));
      if (isJoined || isEnd) {
        const spans = isJoined ? [{ start: from.start, end: clock.end }] : [from, clock];
        const endDate = dates.find(({ start }) => start > from.start && start < clock.start);
        times[times.length - 1] = { from, to: clock, endDate, isBetween, spans };
        continue;
      }
    }
    times.push({ ...alone(clock, text), isEnd });
  }
  return times;
}
