import { secondsInDay } from 'date-fns/constants';
import { MEMO_LIMIT } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import { cleanText, textLength } from '@/domain/text';
import type { TimingBounds } from '@/domain/timingRules';
import type { Cause, Note } from '../note';
import type { Scan } from '../scan/scan';
import type { WrittenTime } from '../scan/times';
import { daysOfDate, type Calendar, type Days } from './calendar';
import { doubtOf } from './doubts';
import { EVENING_SEC, NOON_SEC, secondsOf, type Surroundings } from './hours';
import { lengthsOf, type Lengths } from './lengthsOf';
import { dateSpans, textWithout } from './memo';
import { namedSlots, sentSlots } from './messages';
import type { Scanned } from './scanEntries';
import { slotsOf, type Slot } from './slots';
import { timingsOf } from './timings';
import { LATE_IN_DAY, typeOf } from './words';

export interface Context extends Calendar {
  bounds: TimingBounds;
  is24Hour: boolean;
}

/** When a note was written: its dates, and the time that it was sent if it is a message. */
export interface Moment extends Days {
  sentSec?: number;
}

/** A note, with the date that it was written under. */
export type Draft = Pick<Note, 'timings' | 'question' | 'doubt' | 'details'> & { date: DateKey };

function surroundingsOf(
  { text, left }: Scan,
  { from }: WrittenTime,
  context: Context,
): Surroundings {
  const { isHeading, latestSec = 0 } = context.current ?? {};
  const isEarly = secondsOf(from, true)[0] < NOON_SEC;
  // Times under a heading may come in any order, but one after the evening may be past midnight.
  const aboveSec = !isHeading || (isEarly && latestSec >= EVENING_SEC) ? latestSec : 0;
  const isNight = isEarly && LATE_IN_DAY.test(from.part ? left.slice(0, from.start) : left);
  const isMachineForm = /\d{4}-\d\d-\d\d[ T]\d\d$/.test(text.slice(0, from.start + 2));
  return {
    is24Hour: context.is24Hour || isMachineForm,
    afterSec: Math.max(aboveSec, isNight ? EVENING_SEC : 0),
  };
}

function slotsIn(
  body: Scan,
  index: number,
  lengths: Lengths,
  { sentSec }: Moment,
  context: Context,
): Slot[] | Cause {
  const [time, next] = body.times.slice(index);
  if (sentSec !== undefined && !time) return sentSlots(sentSec, lengths, body, context.ask);
  const slots = slotsOf(time, lengths, surroundingsOf(body, time, context), next);
  if (slots.length === 0) return time.isEnd ? 'onlyEnd' : 'badTime';
  if (sentSec !== undefined) return namedSlots(slots, sentSec, body);

  const { current } = context;
  const latestSec = Math.min(secondsInDay, Math.max(...slots.map(({ atSec }) => atSec)));
  if (current) current.latestSec = Math.max(current.latestSec, latestSec);
  return slots;
}

/** The note for one of an entry's times. */
export function draftOf(
  scanned: Scanned,
  index: number,
  moment: Moment,
  context: Context,
): Draft | Cause {
  const { entry, body } = scanned;
  const lengths = lengthsOf(scanned, index, context.ask);
  if (!lengths) return 'badLength';
  const slots = slotsIn(body, index, lengths, moment, context);
  if (typeof slots === 'string') return slots;
  const { spans = [], endDate } = body.times.at(index) ?? {};
  const endDates = endDate && daysOfDate(endDate, body.text, context).dates;
  const read = timingsOf(moment, slots, context.bounds, endDates);
  if (typeof read === 'string') return read;

  // A message keeps the time that it names, which may turn out not to be the noise's.
  const when = moment.sentSec === undefined ? [...dateSpans(body), ...spans] : [];
  const words = textWithout(body.text, lengths.span ? [...when, lengths.span] : when);
  const parts = [words, lengths.remark, entry.rest].filter(Boolean);
  const memo = cleanText(parts.join(entry.kind === 'row' ? ' · ' : '\n'));
  if (textLength(memo) > MEMO_LIMIT) return 'tooLong';

  const details = { type: typeOf(memo), memo: memo || null, ...entry.details };
  const doubt = doubtOf(scanned, { ...moment, index, memo, lengths });
  return { ...read, date: moment.dates[0], details, doubt };
}
