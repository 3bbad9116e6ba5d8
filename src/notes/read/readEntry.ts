import type { Cause } from '../note';
import { LONGEST_ENTRY } from '../split/entry';
import { enterLine } from './calendar';
import { mayNameDay } from './doubts';
import { draftOf, type Context, type Draft, type Moment } from './draft';
import { isOnlyDate, readUntimed } from './headings';
import { secondsOf } from './hours';
import type { Scanned } from './scanEntries';
import { hasUnreadLead } from './words';

/** A line with more dates, times or lengths than this is a paragraph, to be cut up first. */
const MOST_IN_LINE = 12;

function momentOf(scanned: Scanned, context: Context): Moment | Cause {
  const { body, stamp } = scanned;
  const hasTime = body.times.length > 0;
  const sent = stamp && enterLine(stamp, context);
  if (hasTime && hasUnreadLead(body)) return 'unclear';
  // A message that gives its own date and time is read as a line is.
  if (!stamp || !sent || (hasTime && body.dates.length > 0)) {
    if (context.current && mayNameDay(scanned, context)) context.current.isDateUnsure = true;
    return enterLine(body, context);
  }

  if (typeof sent === 'string') return sent;
  if (stamp.times.length === 0) return 'noTime';
  if (hasTime && (body.relativeDay === 'unknown' || body.weekdays.length > 0))
    return 'relativeDate';
  const [sentSec] = secondsOf(stamp.times[0].from, true);
  return sentSec === undefined ? 'badTime' : { ...sent, sentSec };
}

function excessOf({ entry, body: { dates, times, lengths } }: Scanned): Cause | undefined {
  if (entry.text.length > LONGEST_ENTRY) return 'tooLong';
  return Math.max(dates.length, times.length, lengths.length) > MOST_IN_LINE
    ? 'unclear'
    : undefined;
}

/** A draft for each time in an entry, none for a heading, or why it is not read. */
export function readEntry(scanned: Scanned, context: Context): Draft[] | Cause {
  const { body, stamp } = scanned;
  const excess = excessOf(scanned);
  const isUntimed = stamp ? isOnlyDate(body) : body.times.length === 0;
  if (isUntimed && !excess) return readUntimed(scanned, context) ?? [];

  const moment = excess ?? momentOf(scanned, context);
  if (typeof moment === 'string') {
    // It may have begun another day.
    context.current = undefined;
    return moment;
  }
  const drafts: Draft[] = [];
  for (let index = 0; index < Math.max(1, body.times.length); index++) {
    const draft = draftOf(scanned, index, moment, context);
    if (typeof draft === 'string') return draft;
    drafts.push(draft);
  }
  return drafts;
}
