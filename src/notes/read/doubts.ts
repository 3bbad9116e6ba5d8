import type { Doubt } from '../note';
import { COUNTED } from '../scan/numbers';
import type { Scan } from '../scan/scan';
import { CLOCK, pattern } from '../scan/spans';
import type { Calendar } from './calendar';
import type { Lengths } from './lengthsOf';
import { speaksOfOtherTime } from './messages';
import { saysWhen, type Scanned } from './scanEntries';
import { hasWords, mayBeNoNoise, namesNoise, tellsOfEnd, yearIn } from './words';

const SAME_DAY_WORDS = new RegExp(
  pattern`\d+${COUNTED}|같은 ?날|당일|오늘도?|다음 ?날|그리고|다시|또|약|윗집|위층|안방|거실|침실|주방|천장|에서
    |\b(?:(?:same|next) (?:day|night|evening|morning)|morning|afternoon|evening|and|then|also|again|more|from|at|around|about|started|woken?|up)\b`,
  'gi',
);
const OTHER_CALENDAR = /음력|작년|지난해|last year/i;
const UNREAD_LENGTH =
  /[십몇수] ?[분초]|[\d한두세네섯] ?시간|\b(?:minutes?|mins?|hours?|hrs?|seconds|secs)\b/i;

/** Words before a time with no date may name another day, as "추석" and "Christmas Eve" do. */
export function mayNameDay({ entry, body }: Scanned, { current }: Calendar): boolean {
  if (/\d(?:일(?!째)|(?:st|nd|rd|th)\b)/i.test(body.left)) return true;
  if (current?.isHeading && entry.isListed) return false;
  const lead = body.left.slice(0, body.left.indexOf(CLOCK)).replace(SAME_DAY_WORDS, '');
  return lead.split(/\s/).some((word) => hasWords(word) && !namesNoise(word));
}

/** Its length is in words that were not understood, or in the line below. */
function mayHaveOtherLength({ entry, body, next }: Scanned, lengths: Lengths): boolean {
  if (body.times.at(0)?.to) return false;
  if (entry.length !== undefined) return Boolean(lengths.hasUnread);
  if (lengths.hasUnread || UNREAD_LENGTH.test(body.left)) return true;
  if (!next || body.lengths.length > 0) return false;
  return saysWhen(next) ? tellsOfEnd(next.body.left) : next.body.lengths.length > 0;
}

function mayHaveOtherDate({ dates, left }: Scan): boolean {
  const hasYear = dates.at(0)?.monthFirst.year !== undefined;
  return OTHER_CALENDAR.test(left) || (!hasYear && yearIn(left) !== undefined);
}

interface Read {
  /** Which of the line's times it is. */
  index: number;
  memo: string;
  lengths: Lengths;
  isDateUnsure?: boolean;
  sentSec?: number;
}

/** Why a note that could be read is still not to be added unseen. */
export function doubtOf(
  scanned: Scanned,
  { index, memo, lengths, isDateUnsure, sentSec }: Read,
): Doubt | undefined {
  const { entry, body } = scanned;
  if (index > 0) return 'secondTime';
  if (sentSec !== undefined && body.times.length === 0) {
    if (speaksOfOtherTime(body, sentSec)) return 'otherTime';
    // A chat with oneself also holds shopping lists.
    if (!namesNoise(memo)) return 'notNoise';
  }
  if (!entry.details?.type && mayBeNoNoise(memo)) return 'notNoise';
  if (isDateUnsure || mayHaveOtherDate(body)) return 'unsureDate';
  return mayHaveOtherLength(scanned, lengths) ? 'unsureLength' : undefined;
}
