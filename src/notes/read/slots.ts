import { secondsInDay } from 'date-fns/constants';
import { ONCE_SEC } from '@/domain/event';
import type { Clock } from '../scan/clocks';
import type { WrittenTime } from '../scan/times';
import { NOON_SEC, secondsOf, startsOf, type Surroundings } from './hours';
import type { Lengths } from './lengthsOf';

/** One reading of a note's time, in seconds from its date's midnight. */
export interface Slot {
  atSec: number;
  durationSec: number;
  /** Its end was read off a clock, which may have been changed meanwhile. */
  isRange?: boolean;
}

const until = (atSec: number, endSec: number): number =>
  (((endSec - atSec) % secondsInDay) + secondsInDay) % secondsInDay;

function shortest(atSec: number, end: Clock): number[] {
  const lengths = secondsOf(end, false).map((endSec) => until(atSec, endSec));
  return lengths.length > 0 ? [Math.min(...lengths)] : [];
}

/** How long a range may last from one reading of its start. */
function rangeLengths({ from, to, toNumber }: WrittenTime, atSec: number): number[] {
  if (to) {
    // Whoever writes "11-12pm" may mean midnight, and "오후 09:00~09:30" says 오후 only once.
    const isOpen = from.part ? !to.part : to.hour === 12 && to.part === 'pm';
    if (isOpen && to.hour > 0) return shortest(atSec, { ...to, part: undefined, style: 'spoken' });
    const isOn24HourClock = !to.part && from.hour > 12;
    return [
      ...shortest(atSec, to),
      ...(isOn24HourClock ? shortest(atSec, { ...to, style: 'padded' }) : []),
    ];
  }
  if (!toNumber) return [];
  const { value, isMinutes } = toNumber;
  const asMinute =
    from.minute > 0 && value > from.minute && value < 60 ? [(value - from.minute) * 60] : [];
  if (isMinutes)
    return asMinute.length > 0 && from.style === 'spoken' ? asMinute : [...asMinute, value * 60];
  const asHour = shortest(atSec, {
    ...from,
    hour: value,
    minute: 0,
    second: 0,
    part: undefined,
    style: 'spoken',
  });
  const lengths = [...asMinute, ...asHour.filter((length) => length <= NOON_SEC)];
  return lengths.length > 0 ? lengths : [value * 60, ONCE_SEC];
}

function rangeSlots(time: WrittenTime, lengths: Lengths, around: Surroundings): Slot[] {
  const { from, to } = time;
  const endsLate = !from.part && to !== undefined && to.hour > 12;
  const slots = startsOf(endsLate ? { ...from, style: 'padded' } : from, around).flatMap((atSec) =>
    rangeLengths(time, atSec).map((durationSec): Slot => ({ atSec, durationSec, isRange: true })),
  );
  // The end settles the start of "11:10-11:40pm".
  const short = slots.filter(({ durationSec }) => durationSec < NOON_SEC);
  const likely = slots.filter(
    ({ atSec }) => short.length === 0 || short.some((slot) => slot.atSec === atSec),
  );
  const isUnsure =
    short.length === 0 || time.isBetween || (time.spans.length > 1 && lengths.isAboutOther);
  const others = [...lengths.lasted, ...(isUnsure ? [ONCE_SEC] : [])];
  return likely.flatMap((slot) => [
    slot,
    ...others.map((durationSec) => ({ atSec: slot.atSec, durationSec })),
  ]);
}

/** The readings of a moment and the lengths written beside it. */
export function slotsAt(atSec: number, { lasted, soFar, ago, later }: Lengths): Slot[] {
  const durations = lasted.length + soFar.length > 0 ? [...lasted, ...soFar] : [ONCE_SEC];
  const starts = [...ago.map((back) => atSec - back), atSec, ...later.map((on) => atSec + on)];
  return [
    ...soFar.map((durationSec) => ({ atSec: atSec - durationSec, durationSec })),
    ...starts.flatMap((start) => durations.map((durationSec) => ({ atSec: start, durationSec }))),
    // What came ten minutes later may be the noise, or its end.
    ...later.map((durationSec) => ({ atSec, durationSec })),
  ];
}

/** `next` is another time in the same line, which may be this one's end. */
export function slotsOf(
  time: WrittenTime,
  lengths: Lengths,
  around: Surroundings,
  next?: WrittenTime,
): Slot[] {
  if (time.to ?? time.toNumber) return rangeSlots(time, lengths, around);
  const { tailSec } = time.from;
  return startsOf(time.from, around).flatMap((atSec) => {
    if (time.isEnd)
      return lengths.lasted.map((durationSec) => ({ atSec: atSec - durationSec, durationSec }));
    const slots = slotsAt(atSec, lengths);
    if (lengths.lasted.length > 0) return slots;
    if (tailSec) slots.push({ atSec: atSec - tailSec, durationSec: tailSec });
    const [durationSec] = next ? rangeLengths({ ...time, to: next.from }, atSec) : [];
    return durationSec < NOON_SEC ? [...slots, { atSec, durationSec, isRange: true }] : slots;
  });
}
