import { ONCE_SEC, type Timing } from '@/domain/event';
import {
  clockOf,
  dateOf,
  hourOf,
  shiftTimestamp,
  toTimestamp,
  type DateKey,
} from '@/domain/localTime';
import { brokenTimingRule, type TimingBounds } from '@/domain/timingRules';
import type { Cause, Note, RowQuestion } from '../note';
import type { Days } from './calendar';
import { partsOfDate } from './dateParts';
import type { Slot } from './slots';

/** With more readings than this, rewriting the line is quicker than choosing. */
const MOST_CHOICES = 8;

function timingOf(date: DateKey, { atSec, durationSec, isRange }: Slot): Timing {
  const { year, month, day } = partsOfDate(date);
  const instant = (seconds: number): number =>
    new Date(year, month - 1, day, 0, 0, seconds).getTime();
  const start = instant(atSec);
  const elapsed = isRange ? (instant(atSec + durationSec) - start) / 1000 : durationSec;
  return { startedAt: toTimestamp(start), durationSec: Math.max(ONCE_SEC, elapsed) };
}

function questionOf(timings: readonly Timing[], { isWeekdayWrong }: Days): RowQuestion {
  const differIn = (part: (at: string) => unknown): boolean =>
    new Set(timings.map(({ startedAt }) => part(startedAt))).size > 1;
  if (isWeekdayWrong) return 'weekday';
  if (differIn((at) => (hourOf(at) % 12) + at.slice(13, 19))) return 'start';
  if (differIn(clockOf)) return 'halfDay';
  return differIn(dateOf) ? 'date' : 'length';
}

/** Each slot on each date, less those that a manual event's rules or a written end date refuse. */
export function timingsOf(
  days: Days,
  slots: readonly Slot[],
  bounds: TimingBounds,
  endDates?: readonly DateKey[],
): Pick<Note, 'timings' | 'question'> | Cause {
  if (days.dates.length > MOST_CHOICES || slots.length > MOST_CHOICES * 2) return 'unclear';
  const each = days.dates
    .flatMap((date) => slots.map((slot) => timingOf(date, slot)))
    .filter(
      ({ startedAt, durationSec }) =>
        endDates?.includes(dateOf(shiftTimestamp(startedAt, durationSec))) ?? true,
    );
  const all = [
    ...new Map(each.map((timing) => [timing.startedAt + timing.durationSec, timing])).values(),
  ];
  const timings = all.filter((timing) => !brokenTimingRule(timing, bounds));
  if (timings.length === 0) return (all[0] && brokenTimingRule(all[0], bounds)) ?? 'unclear';
  if (timings.length > MOST_CHOICES) return 'unclear';
  // One that is left over is still asked about: the person may have meant one that was refused.
  return { timings, question: all.length > 1 ? questionOf(all, days) : undefined };
}
