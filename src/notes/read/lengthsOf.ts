import { ONCE_SEC } from '@/domain/event';
import { findLengths, type WrittenLength } from '../scan/lengths';
import { COUNTED, NAMING } from '../scan/numbers';
import { scan } from '../scan/scan';
import { CLOCK, LENGTH, overwrite, pattern, type Span } from '../scan/spans';
import { plainText } from '../split/plainText';
import type { Ask } from './habits';
import { textWithout } from './memo';
import type { Scanned } from './scanEntries';
import { hasStrayNumber, isAboutOther } from './words';

/** The seconds that a note's lengths may stand for. */
export interface Lengths extends Record<'lasted' | 'soFar' | 'ago' | 'later', number[]> {
  /** The note also speaks of sleep or a call, which may be what lasted. */
  isAboutOther?: boolean;
  /** Where the body gives the one sure length, which is then no part of the memo. */
  span?: Span;
  /** It has no length, and something that was not understood may be one. */
  hasUnread?: boolean;
  /** What a duration cell says besides, such as "3회". */
  remark?: string;
}

const BARE_NUMBER = pattern`(?<=${CLOCK}[\s,;|/-]{1,3}|[\t,;|/] ?)\d{1,3}(?:\.\d+)?(?!${COUNTED})(?= ?[\t,;|/]|$| [가-힣])
  |(?<= )(?<!${NAMING})\d{1,3}$`;

function sorted(written: readonly WrittenLength[], mayBeOther: boolean): Lengths {
  const secondsOf = (wanted: WrittenLength['sense']): number[] =>
    written.filter(({ sense }) => sense === wanted).flatMap(({ seconds }) => seconds);
  const lasted = secondsOf('lasted');
  const isUnsure = lasted.length > 0 && (mayBeOther || written.some(({ isLoose }) => isLoose));
  if (isUnsure) lasted.push(ONCE_SEC);
  return {
    lasted,
    soFar: secondsOf('soFar'),
    ago: secondsOf('ago'),
    later: secondsOf('later'),
    isAboutOther: mayBeOther,
  };
}

/** Reads words that end in a number by the unit that the person names. */
function inAskedUnit(example: string, ask: Ask): WrittenLength[] {
  const unit = ask({ topic: 'unit', example });
  return unit === 'none' ? [] : findLengths(`${example} ${unit}`);
}

function ofCell(cell: string, ask: Ask): Lengths | undefined {
  const [, first, second, third] = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/.exec(cell) ?? [];
  if (first) {
    // "1:30" is minutes and seconds, or hours and minutes.
    const count = Number(first) * 60 + Number(second);
    return {
      ...sorted([], false),
      lasted: third ? [count * 60 + Number(third)] : [count * 60, count],
    };
  }
  const isBare = /^[^\d-]*[\d.,~ -]*\d$/.test(cell) && hasStrayNumber(cell);
  const written = isBare ? inAskedUnit(cell, ask) : findLengths(cell);
  const isUnclear = /^-/.test(cell) || hasStrayNumber(overwrite(cell, written, LENGTH));
  if (isUnclear && !(isBare && written.length === 0)) return undefined;
  const lengths = sorted(written, false);
  const remark = lengths.lasted.length === 1 ? textWithout(cell, written) : cell;
  return {
    ...lengths,
    remark,
    hasUnread: written.length === 0 && !/\d|[회번]|once|times/i.test(cell),
  };
}

/** The lengths that go with one of an entry's times. Undefined if its cell for them is unclear. */
export function lengthsOf({ entry, body }: Scanned, index: number, ask: Ask): Lengths | undefined {
  if (entry.length !== undefined) return ofCell(entry.length, ask);
  const { rest = '' } = entry;
  const hasRange = body.times.some(({ to, toNumber }) => to ?? toNumber);
  const start = index > 0 ? body.times[index].from.start : 0;
  const end = body.times.at(index + 1)?.from.start ?? Infinity;
  let own = body.lengths.filter((length) => length.start >= start && length.start < end);
  const further = rest && !hasRange ? scan(plainText(rest)).lengths : [];

  const mayBeBare = own.length + further.length === 0 && body.times.length === 1 && !hasRange;
  const bare = mayBeBare ? BARE_NUMBER.exec(body.left) : null;
  if (bare) {
    const span = { start: bare.index, end: bare.index + bare[0].length };
    own = inAskedUnit(bare[0], ask).map((length) => ({ ...length, ...span }));
  }
  const lengths = sorted([...own, ...further], isAboutOther(body.left + rest));
  const span =
    lengths.lasted.length === 1 ? own.find(({ sense }) => sense === 'lasted') : undefined;
  const tail = body.left.slice(body.left.indexOf(CLOCK));
  return { ...lengths, span, hasUnread: mayBeBare && !bare && hasStrayNumber(tail) };
}
