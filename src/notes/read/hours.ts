import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Clock } from '../scan/clocks';

export const NOON_SEC = 12 * secondsInHour;
export const EVENING_SEC = 18 * secondsInHour;

/** Hours from the midnight that begins the line's date, so 25 is one in the next morning. */
function hoursOf({ hour, part, style }: Clock, is24Hour: boolean): number[] {
  if (hour > 24 || (hour > 12 && hour < 24 && part === 'am')) return [];
  if (hour > 12) return [hour];
  const early = hour % 12;
  switch (part) {
    case 'am':
      return [early];
    case 'pm':
      return [early + 12];
    case 'day':
      return [early < 8 ? early + 12 : early];
    case 'evening':
    case 'night':
      if (hour === 12) return [24];
      // People date "밤 1시" both by the evening before it and by the calendar.
      return early >= (part === 'night' ? 6 : 4) ? [early + 12] : [early + 24, early];
    default:
      if (style === 'padded' || (style === 'digital' && is24Hour)) return [hour];
      return hour === 12 ? [0, 12, 24] : [hour, hour + 12];
  }
}

/** The seconds from midnight that a clock may mean. None if there is no such time. */
export function secondsOf(clock: Clock, is24Hour: boolean): number[] {
  const { minute, second } = clock;
  if (Math.abs(minute) > 59 || second > 59) return [];
  return hoursOf(clock, is24Hour).map((hour) => hour * secondsInHour + minute * 60 + second);
}

/** What stands around a time. */
export interface Surroundings {
  is24Hour: boolean;
  /** The latest time above it on the same date. An earlier one may be on the next. */
  afterSec: number;
}

export function startsOf(clock: Clock, { is24Hour, afterSec }: Surroundings): number[] {
  const starts = secondsOf(clock, is24Hour);
  const [first] = starts;
  if (starts.length === 0 || starts.some((atSec) => atSec >= afterSec)) return starts;
  // Below "23:10", "11:30" may be twenty minutes later, and "01:30" on the next date.
  const mayBeLate =
    !clock.part && first < NOON_SEC && first + NOON_SEC >= Math.min(afterSec, EVENING_SEC);
  const sameDate = mayBeLate ? [first, first + NOON_SEC] : starts;
  return [...sameDate, ...starts.map((atSec) => atSec + secondsInDay)];
}
