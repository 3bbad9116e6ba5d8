import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { ONCE_SEC } from '@/domain/event';
import type { Scan } from '../scan/scan';
import type { Ask } from './habits';
import type { Lengths } from './lengthsOf';
import { slotsAt, type Slot } from './slots';

/** Words for a part of the day, and the hours from and up to which a message agrees with them. */
const PARTS_OF_DAY = [
  [/새벽/, 0, 7],
  [/아침|오전|morning/i, 0, 12],
  [/낮에|점심|오후|afternoon/i, 11, 18],
  [/저녁|evening/i, 17, 24],
  [/밤|night/i, 20, 30],
  [
    /아까|종일|내내|주말|요즘|매일|맨날|며칠|earlier|all day|week|lately|every (?:day|night)/i,
    0,
    0,
  ],
] as const;

/** A message with no time in it may still be about another moment than its own. */
export function speaksOfOtherTime(
  { dates, weekdays, relativeDay, left }: Scan,
  sentSec: number,
): boolean {
  const hour = sentSec / secondsInHour;
  const isWithin = (from: number, to: number): boolean =>
    [hour, hour + 24].some((at) => at >= from && at < to);
  return (
    dates.length + weekdays.length > 0 ||
    Boolean(relativeDay) ||
    PARTS_OF_DAY.some(([words, from, to]) => words.test(left) && !isWithin(from, to))
  );
}

/** The readings of a message that names no time. */
export function sentSlots(sentSec: number, lengths: Lengths, { text }: Scan, ask: Ask): Slot[] {
  const slots = slotsAt(sentSec, lengths);
  const hasLength = lengths.lasted.length > 0 && lengths.soFar.length + lengths.ago.length === 0;
  if (!hasLength || ask({ topic: 'sent', example: text }) === 'atStart') return slots;
  return slots.map(({ durationSec }) => ({
    atSec: sentSec - (durationSec === ONCE_SEC ? 0 : durationSec),
    durationSec,
  }));
}

/** A time named in a message came before it was sent, and may not be the noise's at all. */
export function namedSlots(named: readonly Slot[], sentSec: number, { relativeDay }: Scan): Slot[] {
  const daysLater = (days: number): Slot[] =>
    named
      .map((slot) => ({ ...slot, atSec: slot.atSec + days * secondsInDay }))
      .filter(({ atSec }) => atSec <= sentSec);
  const lastDay = [-2, -1, 0]
    .flatMap(daysLater)
    .filter(({ atSec }) => atSec > sentSec - secondsInDay);
  const slots = [...(typeof relativeDay === 'number' ? daysLater(relativeDay) : []), ...lastDay];
  const isNow = slots.some(({ atSec }) => sentSec - atSec < 60);
  return isNow ? slots : [...slots, { atSec: sentSec, durationSec: ONCE_SEC }];
}
